import type { Grid, GridInfo } from './grid';
import { haveSameBytes } from '../base/bytes/words';
import type { Point } from '../base/geometry/pose';

export const UNKNOWN_CELL = -1;
export const OCCUPIED_CELL = 100;
/** Nav2's own thresholds for saving a map. What lies between them counts as unknown. */
const MOST_FREE = 25;
export const LEAST_OCCUPIED = 65;

export type CellKind = 'free' | 'occupied' | 'unknown';

export function kindOfCell(value: number): CellKind {
  if (value >= 0 && value <= MOST_FREE) return 'free';
  return value >= LEAST_OCCUPIED && value <= OCCUPIED_CELL ? 'occupied' : 'unknown';
}

export function cellAt(grid: Grid, point: Point): CellKind | 'outside' {
  const column = Math.floor((point.x - grid.origin.x) / grid.resolution);
  const row = Math.floor((point.y - grid.origin.y) / grid.resolution);
  const value = column >= 0 && column < grid.width ? grid.cells[row * grid.width + column] : null;
  return typeof value === 'number' ? kindOfCell(value) : 'outside';
}

/** Where a place counted in cells from the origin lies in the map frame. */
export function pointOfCell(grid: GridInfo, column: number, row: number): Point {
  return {
    x: grid.origin.x + column * grid.resolution,
    y: grid.origin.y + row * grid.resolution,
  };
}

export function isSameGrid(left: Grid, right: Grid): boolean {
  return (
    left.width === right.width &&
    left.resolution === right.resolution &&
    left.origin.x === right.origin.x &&
    left.origin.y === right.origin.y &&
    left.origin.theta === right.origin.theta &&
    left.origin.frame === right.origin.frame &&
    haveSameBytes(left.cells, right.cells)
  );
}
