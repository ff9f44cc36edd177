/* Turns "0,0,-1,100," into cells. Long stretches of one value, most of any map, are not parsed. */
import { GridError } from './gridFaults';

/** Whatever is not a number and still converts to one: a string, a list, null, true or false. */
const NOT_A_NUMBER = ['"', '[', 'u', 'f'];
const STRETCH_CELLS = 32;
/** "100, " */
const LONGEST_CELL = 5;

const badCells = (): GridError => new GridError("The map's cells are not numbers from -1 to 100.");

function parseNumbers(piece: string): number[] {
  if (NOT_A_NUMBER.some((mark) => piece.includes(mark))) throw badCells();
  let values: number[];
  try {
    values = JSON.parse(`[${piece.endsWith(',') ? piece.slice(0, -1) : piece}]`) as number[];
  } catch {
    throw badCells();
  }
  const fitsAByte = Math.min.apply(null, values) >= -128 && Math.max.apply(null, values) <= 127;
  if (!fitsAByte || values.length === 0) throw badCells();
  return values;
}

/** Each cell is followed by its comma, but for the last of a whole list. */
export function parseCells(piece: string): Int8Array {
  const cells = new Int8Array((piece.length + 1) >> 1);
  let cellCount = 0;
  let parsedTo = 0;
  let stretch = '';
  const parseUpTo = (end: number): void => {
    const values = parseNumbers(piece.slice(parsedTo, end));
    cells.set(values, cellCount);
    cellCount += values.length;
  };
  for (let at = 0, cellEnd; (cellEnd = piece.indexOf(',', at) + 1) > 0;) {
    const cell = piece.slice(at, cellEnd);
    if (cell.length <= LONGEST_CELL && !stretch.startsWith(cell))
      stretch = cell.repeat(STRETCH_CELLS);
    at = cellEnd;
    // Once optimized, V8's `startsWith` goes character by character, which is far slower.
    if (stretch.startsWith(cell))
      while (piece.slice(at, at + stretch.length) === stretch) at += stretch.length;
    if (at === cellEnd) {
      at = piece.indexOf(',', at + 2 * STRETCH_CELLS) + 1 || piece.length;
      continue;
    }
    parseUpTo(cellEnd);
    cells.fill(cells[cellCount - 1]!, cellCount, (cellCount += (at - cellEnd) / cell.length));
    parsedTo = at;
  }
  if (parsedTo < piece.length || cellCount === 0) parseUpTo(piece.length);
  return cells.subarray(0, cellCount);
}
