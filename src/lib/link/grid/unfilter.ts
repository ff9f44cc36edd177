/*
 * Undoes PNG's row filters on 3-byte pixels. A map's text repeats itself, so most filtered bytes
 * are zero, and a stretch of zeros is one copy instead of a step for each byte.
 */
import { endOfRun } from '../../base/bytes/words';

export const PIXEL_BYTES = 3;
const FILTERS = { none: 0, sub: 1, up: 2, average: 3, paeth: 4 } as const;
/** A shorter stretch costs less byte by byte than a call does. */
const SHORTEST_COPY = 12;

/** One filtered row, padded to whole words, and the image that it is written into. */
export interface Rows {
  filtered: Uint8Array;
  filteredWords: Int32Array;
  rowBytes: number;
  /** Starts with a row of zeros, which the filters take to lie above the first. */
  image: Uint8Array;
}

function repeatLastPixel(image: Uint8Array, start: number, end: number): void {
  const from = start - PIXEL_BYTES;
  for (let at = start; at < end; at += at - from) {
    image.copyWithin(at, from, Math.min(at, from + end - at));
  }
}

function undoSub({ filtered, filteredWords, rowBytes, image }: Rows, start: number): void {
  image.set(filtered.subarray(0, PIXEL_BYTES), start);
  for (let column = PIXEL_BYTES; column < rowBytes;) {
    const runEnd = endOfRun(filtered, filteredWords, 0, column, rowBytes);
    if (runEnd - column >= SHORTEST_COPY) {
      repeatLastPixel(image, start + column, start + runEnd);
      column = runEnd;
    }
    do image[start + column] = filtered[column]! + image[start + column - PIXEL_BYTES]!;
    while (++column < rowBytes && (column < runEnd || filteredWords[column >> 2] !== 0));
  }
}

function undoUp({ filtered, filteredWords, rowBytes, image }: Rows, start: number): void {
  image.copyWithin(start, start - rowBytes, start);
  const wordCount = filteredWords.length;
  for (let word = 0; word < wordCount; word++) {
    if (filteredWords[word] === 0) continue;
    const column = word << 2;
    const at = start + column;
    image[at]! += filtered[column]!;
    image[at + 1]! += filtered[column + 1]!;
    image[at + 2]! += filtered[column + 2]!;
    image[at + 3]! += filtered[column + 3]!;
  }
}

function undoAverage({ filtered, rowBytes, image }: Rows, start: number): void {
  for (let column = 0, at = start; column < rowBytes; column++, at++) {
    const left = column < PIXEL_BYTES ? 0 : image[at - PIXEL_BYTES]!;
    image[at] = filtered[column]! + ((left + image[at - rowBytes]!) >> 1);
  }
}

function undoPaeth({ filtered, filteredWords, rowBytes, image }: Rows, start: number): void {
  for (let at = start; at < start + PIXEL_BYTES; at++) {
    image[at] = filtered[at - start]! + image[at - rowBytes]!;
  }
  let sameAsAbove = 0;
  for (let column = PIXEL_BYTES; column < rowBytes; column++) {
    const at = start + column;
    // After a pixel equal to the one above it, zeros go on copying the row above.
    if (sameAsAbove >= PIXEL_BYTES && filtered[column] === 0) {
      const runEnd = endOfRun(filtered, filteredWords, 0, column, rowBytes);
      image.copyWithin(at, at - rowBytes, start + runEnd - rowBytes);
      column = runEnd - 1;
      continue;
    }
    const left = image[at - PIXEL_BYTES]!;
    const above = image[at - rowBytes]!;
    const corner = image[at - rowBytes - PIXEL_BYTES]!;
    let predicted = left;
    if (above !== corner) {
      const toLeft = above > corner ? above - corner : corner - above;
      const toAbove = left > corner ? left - corner : corner - left;
      const sum = left + above - 2 * corner;
      const toCorner = sum < 0 ? -sum : sum;
      if (toLeft > toAbove || toLeft > toCorner) predicted = toAbove <= toCorner ? above : corner;
    }
    const value = (filtered[column]! + predicted) & 0xff;
    image[at] = value;
    sameAsAbove = value === above ? sameAsAbove + 1 : 0;
  }
}

/** Writes the row at `start`, below the row before it. */
export function unfilterRow(filter: number, rows: Rows, start: number): void {
  switch (filter) {
    case FILTERS.none:
      return rows.image.set(rows.filtered.subarray(0, rows.rowBytes), start);
    case FILTERS.sub:
      return undoSub(rows, start);
    case FILTERS.up:
      return undoUp(rows, start);
    case FILTERS.average:
      return undoAverage(rows, start);
    case FILTERS.paeth:
      return undoPaeth(rows, start);
    default:
      throw new Error(`Unknown PNG filter ${filter}`);
  }
}
