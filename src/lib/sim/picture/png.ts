import { strToU8, Zlib, zlibSync } from 'fflate';

import { crc32 } from '../../base/bytes/crc32';
import { joinBytes } from '../../base/bytes/words';
import type { Sliced } from '../../base/time/slices';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);
const COLOR_TYPE = { rgb: 2, palette: 3 };

const SLICE_BYTES = 16 * 1024;

export type Painter = (palette: Uint8Array) => Uint8Array;

/** The signature and the IHDR chunk. */
export const PNG_HEAD_BYTES = 33;

const word = (value: number): Uint8Array =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);

export function pngChunk(name: string, data: Uint8Array): Uint8Array {
  const body = joinBytes([strToU8(name), data]);
  return joinBytes([word(data.length), body, word(crc32(body))]);
}

function png(
  width: number,
  height: number,
  colorType: number,
  ...chunks: Uint8Array[]
): Uint8Array {
  const head = joinBytes([word(width), word(height), Uint8Array.of(8, colorType, 0, 0, 0)]);
  return joinBytes([
    SIGNATURE,
    pngChunk('IHDR', head),
    ...chunks,
    pngChunk('IEND', Uint8Array.of()),
  ]);
}

/**
 * Compresses once, and then makes a PNG from any palette. Each of `rows` is a zero (no filter)
 * followed by a palette index for each pixel.
 */
export function* palettePng(width: number, rows: Uint8Array): Sliced<Painter> {
  const packed: Uint8Array[] = [];
  // Without `mem`, it makes a hash table of 2 MB for each frame.
  const deflater = new Zlib({ level: 1, mem: 3 }, (bytes) => packed.push(bytes));
  for (let at = 0; at < rows.length; at += SLICE_BYTES) {
    deflater.push(rows.subarray(at, at + SLICE_BYTES));
    // It would otherwise save up the work of several slices.
    deflater.flush();
    yield;
  }
  deflater.push(new Uint8Array(), true);
  const pixels = pngChunk('IDAT', joinBytes(packed));
  const height = rows.length / (width + 1);
  return (palette) => png(width, height, COLOR_TYPE.palette, pngChunk('PLTE', palette), pixels);
}

function paeth(left: number, up: number, upLeft: number): number {
  const toLeft = Math.abs(up - upLeft);
  const toUp = Math.abs(left - upLeft);
  const toUpLeft = Math.abs(left + up - 2 * upLeft);
  if (toLeft <= toUp && toLeft <= toUpLeft) return left;
  return toUp <= toUpLeft ? up : upLeft;
}

/** Tries Up, Sub and Paeth on each row and keeps the smallest sum, so that clients meet all three. */
export function rgbPng(width: number, height: number, pixels: Uint8Array): Uint8Array {
  const stride = width * 3;
  const rows = new Int8Array((stride + 1) * height);
  const tries = [2, 1, 4].map((filter) => new Int8Array(stride + 1).fill(filter, 0, 1));
  const [byUp, bySub, byPaeth] = tries as [Int8Array, Int8Array, Int8Array];
  let above: Uint8Array = new Uint8Array(stride);
  for (let y = 0; y < height; y++) {
    const row = pixels.subarray(y * stride, (y + 1) * stride);
    let [upSum, subSum, paethSum] = [0, 0, 0];
    for (let x = 0; x < stride; x++) {
      const left = x < 3 ? 0 : row[x - 3]!;
      byUp[x + 1] = row[x]! - above[x]!;
      bySub[x + 1] = row[x]! - left;
      byPaeth[x + 1] = row[x]! - paeth(left, above[x]!, x < 3 ? 0 : above[x - 3]!);
      upSum += Math.abs(byUp[x + 1]!);
      subSum += Math.abs(bySub[x + 1]!);
      paethSum += Math.abs(byPaeth[x + 1]!);
    }
    const sums = [upSum, subSum, paethSum];
    rows.set(tries[sums.indexOf(Math.min(...sums))]!, y * (stride + 1));
    above = row;
  }
  const compressed = zlibSync(new Uint8Array(rows.buffer));
  return png(width, height, COLOR_TYPE.rgb, pngChunk('IDAT', compressed));
}
