import { cellAt, LEAST_OCCUPIED, pointOfCell } from './cells';
import type { Grid } from './grid';
import { knownCells } from './knownBounds';
import type { Point } from '../base/geometry/pose';

/** A few points on a map's walls, in metres. Plain JSON, for storing. */
export interface MapFingerprint {
  walls: Point[];
}

const MOST_WALLS = 64;
const WALL_TOLERANCE_M = 0.1;
const MOST_CELLS_ASIDE = 10;
const LEAST_SHARE_KEPT = 0.75;
/** Steps of this size spread the samples evenly across the map's width. */
const GOLDEN_RATIO = 0.618_034;

const toMillimetre = (metres: number): number => Math.round(metres * 1000) / 1000 + 0;

export function fingerprintOf(grid: Grid): MapFingerprint {
  const { cells, width } = grid;
  const box = knownCells(grid);
  const walls: Point[] = [];
  if (!box) return { walls };
  const end = box.endRow * width;
  let index = 0;
  for (let sample = 0; sample < MOST_WALLS; sample++) {
    const row = box.firstRow + ((box.endRow - box.firstRow) * sample) / MOST_WALLS;
    const across = (box.endColumn - box.firstColumn) * ((sample * GOLDEN_RATIO) % 1);
    index = Math.max(index, Math.floor(row) * width + box.firstColumn + Math.floor(across));
    while (index < end && cells[index]! < LEAST_OCCUPIED) index++;
    if (index >= end) break;
    const { x, y } = pointOfCell(grid, (index % width) + 0.5, Math.floor(index / width) + 0.5);
    walls.push({ x: toMillimetre(x), y: toMillimetre(y) });
    index++;
  }
  return { walls };
}

function hasWallNear(grid: Grid, { x, y }: Point, withinM: number): boolean {
  const reach = Math.min(MOST_CELLS_ASIDE, Math.round(withinM / grid.resolution));
  for (let up = -reach; up <= reach; up++) {
    for (let right = -reach; right <= reach; right++) {
      const point = { x: x + right * grid.resolution, y: y + up * grid.resolution };
      if (cellAt(grid, point) === 'occupied') return true;
    }
  }
  return false;
}

/**
 * Whether poses taught on the earlier map still mean the same places: its walls are where they
 * were. A map that has grown under SLAM is the same; one that has shifted or begun afresh is not.
 */
export function isSameMap(
  earlier: MapFingerprint,
  grid: Grid,
  withinM = WALL_TOLERANCE_M,
): boolean {
  const kept = earlier.walls.filter((wall) => hasWallNear(grid, wall, withinM));
  return kept.length >= earlier.walls.length * LEAST_SHARE_KEPT;
}
