import { pointOfCell, UNKNOWN_CELL } from './cells';
import type { Grid } from './grid';
import { endOfRun, wordsOf } from '../base/bytes/words';
import type { Point } from '../base/geometry/pose';

/** A box of cells. The ends are exclusive. */
export interface CellBox {
  firstColumn: number;
  endColumn: number;
  firstRow: number;
  endRow: number;
}

function scanForKnownCells({ cells, width, height }: Grid): CellBox | null {
  const words = wordsOf(cells);
  const box = { firstColumn: width, endColumn: 0, firstRow: height, endRow: 0 };
  for (let row = 0; row < height; row++) {
    const start = row * width;
    const end = start + width;
    let known = endOfRun(cells, words, UNKNOWN_CELL, start, end);
    if (known === end) continue;
    box.firstRow = Math.min(box.firstRow, row);
    box.endRow = row + 1;
    box.firstColumn = Math.min(box.firstColumn, known - start);
    while (known < end) {
      box.endColumn = Math.max(box.endColumn, known + 1 - start);
      known = endOfRun(cells, words, UNKNOWN_CELL, start + box.endColumn, end);
    }
  }
  return box.endRow === 0 ? null : box;
}

const boxes = new WeakMap<Grid, CellBox | null>();

/** Null where every cell is unknown. */
export function knownCells(grid: Grid): CellBox | null {
  if (!boxes.has(grid)) boxes.set(grid, scanForKnownCells(grid));
  return boxes.get(grid) ?? null;
}

/** The lower left and upper right corners of the known area, or of the grid where none is known. */
export function knownBounds(grid: Grid): [Point, Point] {
  const whole = { firstColumn: 0, endColumn: grid.width, firstRow: 0, endRow: grid.height };
  const box = knownCells(grid) ?? whole;
  return [
    pointOfCell(grid, box.firstColumn, box.firstRow),
    pointOfCell(grid, box.endColumn, box.endRow),
  ];
}
