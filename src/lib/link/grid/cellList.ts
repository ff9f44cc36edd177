/* Reads a JSON list of millions of cells in pieces, and only the pieces that have changed. */
import { parseCells } from './cellValues';
import { wrongCellCount } from './gridFaults';
import type { Sliced } from '../../base/time/slices';

const PIECE_CHARACTERS = 16 * 1024;

/** What lies between the brackets. It is not cut out, since on Hermes that is a copy. */
interface ListText {
  text: string;
  start: number;
  end: number;
}

/** Whole cells, with the comma that follows them. */
interface Piece {
  text: string;
  endCell: number;
}

export interface CellList {
  cells: Int8Array;
  pieces: Piece[];
}

/** Just past the comma that lies `count` commas on from `from`, or back from it. */
function skipCommas({ text, end }: ListText, from: number, count: number): number {
  let at = from;
  for (let left = count; left < 0; left++) at = text.lastIndexOf(',', at - 2) + 1;
  for (let left = count; left > 0; left--) at = text.indexOf(',', at) + 1 || end;
  return Math.min(at, end);
}

/** A changed piece is cut at the same cell as before, so that those after it can still match. */
function readPiece(
  list: ListText,
  start: number,
  earlier: { length: number; cellCount: number } | undefined,
): { text: string; values: Int8Array } {
  const end = skipCommas(list, start + (earlier?.length ?? PIECE_CHARACTERS) - 1, 1);
  const values = parseCells(list.text.slice(start, end));
  const missing = earlier ? earlier.cellCount - values.length : 0;
  const alignedEnd = skipCommas(list, end, missing);
  const text = list.text.slice(start, alignedEnd);
  if (alignedEnd > end) return { text, values: parseCells(text) };
  return { text, values: values.subarray(0, values.length + Math.min(0, missing)) };
}

/** It holds the new slice, since the old one would hold the whole of the old message. */
function unchangedPiece(list: ListText, at: number, before: Piece): Piece | null {
  const text = list.text.slice(at, Math.min(list.end, at + before.text.length));
  const isWhole = text.endsWith(',') || at + text.length === list.end;
  return isWhole && text === before.text ? { text, endCell: before.endCell } : null;
}

/** An unchanged list gives the same cells again. */
export function* readCellList(
  list: ListText,
  size: { width: number; height: number },
  previous: CellList | null,
): Sliced<CellList> {
  const cellCount = size.width * size.height;
  const earlier = previous?.cells.length === cellCount ? previous : null;
  const cells = earlier?.cells.slice() ?? new Int8Array(cellCount);
  const pieces: Piece[] = [];
  let hasChanged = false;
  let cell = 0;
  for (let at = list.start; at < list.end;) {
    const before = earlier?.pieces[pieces.length];
    const unchanged = before && unchangedPiece(list, at, before);
    if (unchanged) pieces.push(unchanged);
    else {
      yield;
      const piece = readPiece(
        list,
        at,
        before && { length: before.text.length, cellCount: before.endCell - cell },
      );
      if (cell + piece.values.length > cellCount) throw wrongCellCount(size, 'more');
      cells.set(piece.values, cell);
      pieces.push({ text: piece.text, endCell: cell + piece.values.length });
      hasChanged = true;
    }
    const last = pieces[pieces.length - 1]!;
    at += last.text.length;
    cell = last.endCell;
  }
  if (cell !== cellCount) throw wrongCellCount(size, cell);
  return { cells: earlier && !hasChanged ? earlier.cells : cells, pieces };
}
