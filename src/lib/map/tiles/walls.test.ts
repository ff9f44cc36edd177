import { expect, test } from 'vitest';

import { coarseWalls, wallCells } from './walls';
import { runWhole } from '../../base/time/slices';

const origin = { x: 0, y: 0, theta: 0, frame: 'map' };
const info = { width: 9, height: 5, resolution: 0.05, origin };

test('a wall one cell thick is kept in the coarse grid, and unknown cells are no wall', () => {
  const cells = new Int8Array(45).fill(-1, 0, 9);
  cells[9 + 5] = 100;
  cells[44] = 80;
  const walls = runWhole(coarseWalls({ ...info, cells }, 4));
  expect(walls).toMatchObject({ width: 3, height: 2, resolution: 0.2 });
  expect([...walls.cells]).toEqual([0, 100, 0, 0, 0, 100]);
});

test('walls are thickened only where a cell is too small to see', () => {
  expect([40, 12, 10, 2].map((pointsPerM) => wallCells(info, pointsPerM))).toEqual([1, 1, 2, 8]);
});
