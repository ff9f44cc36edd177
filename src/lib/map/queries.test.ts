import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { aPose } from '@test/support/builders';
import { aGrid, anyGrid } from '@test/support/grids';

import { cellAt } from './cells';
import { knownBounds, knownCells } from './knownBounds';

test.each([
  [-0.75, 2.25, 'free'],
  [-0.25, 2.25, 'occupied'],
  [-0.75, 2.75, 'unknown'],
  [-0.25, 2.75, 'unknown'],
  [-1, 2, 'free'],
  [-1.01, 2.75, 'outside'],
  [0, 2.25, 'outside'],
  [-0.25, 1.99, 'outside'],
  [-0.75, 3, 'outside'],
  [NaN, 2.25, 'outside'],
])('the cell at %f, %f is %s, with row 0 at the bottom and the yaw ignored', (x, y, kind) => {
  const cells = Int8Array.of(0, 100, -1, 50);
  const grid = aGrid(2, 2, undefined, { cells, resolution: 0.5, origin: aPose(-1, 2, 3.14) });
  expect(cellAt(grid, { x, y })).toBe(kind);
});

describe('the known area', () => {
  test('is the box around every cell that is not -1', () => {
    fc.assert(
      fc.property(anyGrid(40), (grid) => {
        const known = [...grid.cells.keys()].filter((at) => grid.cells[at] !== -1);
        const columns = known.map((at) => at % grid.width);
        const rows = known.map((at) => Math.floor(at / grid.width));
        const box = {
          firstColumn: Math.min(...columns),
          endColumn: Math.max(...columns) + 1,
          firstRow: Math.min(...rows),
          endRow: Math.max(...rows) + 1,
        };
        expect(knownCells(grid)).toEqual(known.length > 0 ? box : null);
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('is the whole grid where nothing is known', () => {
    expect(knownBounds(aGrid(20, 40, () => -1))).toEqual([
      { x: 0, y: 0 },
      { x: 1, y: 2 },
    ]);
  });
});
