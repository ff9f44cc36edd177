import { Unzlib } from 'fflate';

import type { Pixels } from './pixels';
import type { Sliced } from '../base/time/slices';

/** By PNG colour type. */
const CHANNELS: Record<number, number> = { 0: 1, 2: 3, 3: 1, 4: 2, 6: 4 };
const PACKED_SLICE_BYTES = 4096;

function paeth(left: number, above: number, corner: number): number {
  const toLeft = Math.abs(above - corner);
  const toAbove = Math.abs(left - corner);
  const toCorner = Math.abs(left + above - 2 * corner);
  if (toLeft <= toAbove && toLeft <= toCorner) return left;
  return toAbove <= toCorner ? above : corner;
}

/** By PNG filter type, from 1. */
const PREDICTORS: ((left: number, above: number, corner: number) => number)[] = [
  (left) => left,
  (_, above) => above,
  (left, above) => (left + above) >> 1,
  paeth,
];

/** One byte of each pixel of a row. The byte before the row names its filter. */
function unfilter(
  rows: Uint8Array,
  { start, end, offset, pixelBytes }: Record<'start' | 'end' | 'offset' | 'pixelBytes', number>,
): void {
  const predict = PREDICTORS[rows[start - 1]! - 1];
  if (!predict) return;
  const stride = end - start + 1;
  for (let at = start + offset, left = 0, corner = 0; at < end; at += pixelBytes) {
    const above = rows[at - stride]!;
    rows[at] = left = (rows[at]! + predict(left, above, corner)) & 0xff;
    corner = above;
  }
}

function chunksOf(png: Uint8Array, type: string): Uint8Array[] {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const chunks: Uint8Array[] = [];
  for (let at = 8; at < png.length; at += view.getUint32(at) + 12) {
    if (String.fromCharCode(...png.subarray(at + 4, at + 8)) === type)
      chunks.push(png.subarray(at + 8, at + 8 + view.getUint32(at)));
  }
  return chunks;
}

function* unpack(png: Uint8Array, into: Uint8Array): Sliced<void> {
  let filled = 0;
  const inflater = new Unzlib((bytes) => {
    into.set(bytes, filled);
    filled += bytes.length;
  });
  for (const chunk of chunksOf(png, 'IDAT')) {
    for (let start = 0; start < chunk.length; start += PACKED_SLICE_BYTES) {
      inflater.push(chunk.subarray(start, start + PACKED_SLICE_BYTES));
      yield;
    }
  }
  if (filled < into.length) throw new Error('The PNG ends early');
}

/** The colours of a PNG with one channel of up to 8 bits: its palette, or else even greys. */
function paletteOf(png: Uint8Array, bits: number): Uint8Array {
  const greyAt = (_: unknown, at: number): number => (Math.floor(at / 3) * 255) / (2 ** bits - 1);
  return chunksOf(png, 'PLTE')[0] ?? Uint8Array.from({ length: 3 * 2 ** bits }, greyAt);
}

function copyIndexed(row: Uint8Array, bits: number, palette: Uint8Array, into: Uint8Array): void {
  const mask = 2 ** bits - 1;
  for (let to = 0, bit = 0; to < into.length; to += 4, bit += bits) {
    const at = 3 * ((row[bit >> 3]! >> (8 - bits - (bit & 7))) & mask);
    into[to] = palette[at]!;
    into[to + 1] = palette[at + 1]!;
    into[to + 2] = palette[at + 2]!;
  }
}

/** In slices, which no decoding library offers. It takes all but interlaced files. */
export function* pixelsOfPng(png: Uint8Array): Sliced<Pixels> {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const [bits = 0, colourType = 0, , , interlace] = png.subarray(24, 29);
  const channels = CHANNELS[colourType];
  if (!channels || interlace) throw new Error('Not a plain PNG');
  const pixelBytes = Math.ceil((channels * bits) / 8);
  const stride = Math.ceil((width * channels * bits) / 8) + 1;
  // The filters take a row of zeros to lie above the first.
  const rows = new Uint8Array(stride * (height + 1));
  yield* unpack(png, rows.subarray(stride));

  const palette = pixelBytes === 1 && paletteOf(png, bits);
  const [green, blue] = channels < 3 ? [0, 0] : [bits / 8, bits / 4];
  const data = new Uint8Array(4 * width * height);
  for (let y = 0; y < height; y++) {
    const start = (y + 1) * stride + 1;
    const end = start + stride - 1;
    // Each byte of a pixel is filtered by itself, so alpha and low bytes are left as they are.
    for (const offset of new Set([0, green, blue]))
      unfilter(rows, { start, end, offset, pixelBytes });
    const into = data.subarray(4 * y * width, 4 * (y + 1) * width);
    if (palette) copyIndexed(rows.subarray(start, end), bits, palette, into);
    else {
      for (let at = start, to = 0; at < end; at += pixelBytes, to += 4) {
        into[to] = rows[at]!;
        into[to + 1] = rows[at + green]!;
        into[to + 2] = rows[at + blue]!;
      }
    }
    yield;
  }
  return { width, height, data };
}
