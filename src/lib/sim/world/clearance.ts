import { OCCUPIED_FROM } from './world';
import type { Point } from '../../base/geometry/pose';
import type { Grid } from '../../map/grid';

/** Planning on cells of about this size is quick, and still finds doors. */
const CELL_M = 0.1;

/** The map on coarser cells, each knowing how far it is from the nearest obstacle. */
export class ClearanceMap {
  readonly width: number;
  readonly height: number;
  readonly cellM: number;
  readonly clearanceM: Float32Array;
  readonly isUnknown: Uint8Array;
  private readonly origin: Point;

  constructor(grid: Grid, isUnknownBlocked: boolean) {
    const scale = Math.max(1, Math.floor(CELL_M / grid.resolution + 0.01));
    // A blocked rim, one cell wide, spares every search its bounds checks.
    const width = (this.width = Math.ceil(grid.width / scale) + 2);
    const height = (this.height = Math.ceil(grid.height / scale) + 2);
    this.cellM = grid.resolution * scale;
    this.origin = { x: grid.origin.x - this.cellM, y: grid.origin.y - this.cellM };
    const clearanceM = (this.clearanceM = new Float32Array(width * height));
    const isUnknown = (this.isUnknown = new Uint8Array(width * height));
    for (let row = 1; row < height - 1; row++) {
      clearanceM.fill(Infinity, row * width + 1, (row + 1) * width - 1);
    }
    const { cells } = grid;
    for (let row = 0, at = 0; row < grid.height; row++) {
      const rowStart = (Math.floor(row / scale) + 1) * width + 1;
      for (let column = 0; column < grid.width; column++, at++) {
        const value = cells[at]!;
        if (value === 0) continue;
        const cell = rowStart + Math.floor(column / scale);
        if (value < 0) isUnknown[cell] = 1;
        if (value >= OCCUPIED_FROM || (value < 0 && isUnknownBlocked)) clearanceM[cell] = 0;
      }
    }
    this.spread(0, clearanceM.length, 1);
    this.spread(clearanceM.length - 1, -1, -1);
  }

  /** Points off the map fall on the rim. */
  cellAt({ x, y }: Point): number {
    const column = Math.floor((x - this.origin.x) / this.cellM);
    const row = Math.floor((y - this.origin.y) / this.cellM);
    const isInside = column > 0 && row > 0 && column < this.width && row < this.height;
    return isInside ? row * this.width + column : 0;
  }

  centreOf(cell: number): Point {
    return {
      x: this.origin.x + ((cell % this.width) + 0.5) * this.cellM,
      y: this.origin.y + (Math.floor(cell / this.width) + 0.5) * this.cellM,
    };
  }

  /** One sweep of a chamfer distance transform. */
  private spread(from: number, to: number, step: number): void {
    const { clearanceM, cellM } = this;
    const diagonalM = cellM * Math.SQRT2;
    const rowStep = step * this.width;
    for (let cell = from; cell !== to; cell += step) {
      if (clearanceM[cell] === 0) continue;
      const before = cell - rowStep;
      clearanceM[cell] = Math.min(
        clearanceM[cell]!,
        clearanceM[cell - step]! + cellM,
        clearanceM[before]! + cellM,
        clearanceM[before - 1]! + diagonalM,
        clearanceM[before + 1]! + diagonalM,
      );
    }
  }
}
