import { LIMITS } from '../../model/limits';

/** A map message that arrived whole and cannot be used. Its message is for the operator. */
export class GridError extends Error {}

const LIMIT_WORDS = `the limit of ${LIMITS.gridCells / 1e6} million cells`;
/** The largest grid with "100, " for every cell, and room for the rest of its message. */
const LONGEST_TEXT = LIMITS.gridCells * 5 + 64 * 1024;

export function refuseOversizedGrid(width: number, height: number): void {
  if (width * height <= LIMITS.gridCells) return;
  throw new GridError(`The map is ${width} × ${height} cells, over ${LIMIT_WORDS}.`);
}

export const wrongCellCount = (
  { width, height }: { width: number; height: number },
  held: number | string,
): GridError => new GridError(`The map says it is ${width} × ${height} cells, but holds ${held}.`);

export function refuseOversizedText(length: number): void {
  if (length > LONGEST_TEXT) throw new GridError(`The map is over ${LIMIT_WORDS}.`);
}

/** A message names its size before its cells, so its start is enough to refuse it. */
export function refuseOversizedStart(start: string): void {
  const side = (name: string): number =>
    Number(new RegExp(`"${name}"\\s*:\\s*(\\d+)\\D`).exec(start)?.[1] ?? 0);
  refuseOversizedGrid(side('width'), side('height'));
}
