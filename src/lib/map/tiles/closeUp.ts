/*
 * Phones only enlarge pictures smoothly, which blurs cells. So when zoomed in, what is on screen is
 * drawn again over the tiles, in patches that hold several pixels for each cell.
 */
import type { TileBox } from './tilePng';
import { tileBox } from './tileSet';
import { clamp } from '../../base/geometry/pose';
import { toWorld, type Viewport } from '../../base/geometry/viewport';
import type { GridInfo } from '../grid';

const PATCH_PIXELS = 512;
const LEAST_POINTS_PER_CELL = 1.5;
const LARGEST_SCALE = 64;

export interface Patch extends TileBox {
  scale: number;
}

/** None where the cells are too small on screen to look blurred. */
export function closeUpPatches(grid: GridInfo, viewport: Viewport): Patch[] {
  const pointsPerCell = viewport.pointsPerM * grid.resolution;
  if (pointsPerCell < LEAST_POINTS_PER_CELL) return [];
  const scale = Math.min(LARGEST_SCALE, 2 ** Math.round(Math.log2(pointsPerCell * 2)));
  const side = PATCH_PIXELS / scale;
  const cellUnder = (x: number, y: number): { left: number; top: number } => {
    const point = toWorld(viewport, { x, y });
    return {
      left: clamp((point.x - grid.origin.x) / grid.resolution, 0, grid.width),
      top: clamp(grid.height - (point.y - grid.origin.y) / grid.resolution, 0, grid.height),
    };
  };
  const first = cellUnder(0, 0);
  const end = cellUnder(viewport.width, viewport.height);
  const patches: Patch[] = [];
  for (let top = Math.floor(first.top / side) * side; top < end.top; top += side) {
    for (let left = Math.floor(first.left / side) * side; left < end.left; left += side) {
      patches.push({ ...tileBox(grid, left, top, { side, overlap: 1 }), scale });
    }
  }
  return patches;
}
