import { Unzlib } from 'fflate';

import type { Grey } from './grey';
import type { Sliced } from '../../base/time/slices';

/** By PNG colour type. Palettes are left out: an image manipulator writes none. */
const CHANNELS: Record<number, number> = { 0: 1, 2: 3, 4: 2, 6: 4 };
const PACKED_SLICE_BYTES = 4096;

export function lumaOf(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue + 128) >> 8;
}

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

function* unpack(png: Uint8Array, into: Uint8Array): Sliced<void> {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  let filled = 0;
  const inflater = new Unzlib((bytes) => {
    into.set(bytes, filled);
    filled += bytes.length;
  });
  for (let at = 8; at < png.length; at += view.getUint32(at) + 12) {
    if (String.fromCharCode(...png.subarray(at + 4, at + 8)) !== 'IDAT') continue;
    const end = at + 8 + view.getUint32(at);
    for (let start = at + 8; start < end; start += PACKED_SLICE_BYTES) {
      inflater.push(png.subarray(start, Math.min(end, start + PACKED_SLICE_BYTES)));
      yield;
    }
  }
  if (filled < into.length) throw new Error('The PNG ends early');
}

/** In slices, which no decoding library offers. It takes what an image manipulator writes. */
export function* greyOfPng(png: Uint8Array): Sliced<Grey> {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const [width, height] = [view.getUint32(16), view.getUint32(20)];
  const [bits = 0, colourType = 0, , , interlace] = png.subarray(24, 29);
  const channels = CHANNELS[colourType];
  if (!channels || bits < 8 || interlace) throw new Error('Not a plain PNG');
  const [sampleBytes, pixelBytes] = [bits / 8, (channels * bits) / 8];
  const stride = width * pixelBytes + 1;
  // The filters take a row of zeros to lie above the first.
  const rows = new Uint8Array(stride * (height + 1));
  yield* unpack(png, rows.subarray(stride));

  const [green, blue] = channels < 3 ? [0, 0] : [sampleBytes, 2 * sampleBytes];
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const start = (y + 1) * stride + 1;
    const end = start + stride - 1;
    const predict = PREDICTORS[rows[start - 1]! - 1];
    // Each byte of a pixel is filtered by itself, so alpha and low bytes are left as they are.
    for (const offset of predict ? new Set([0, green, blue]) : []) {
      for (let at = start + offset, left = 0, corner = 0; at < end; at += pixelBytes) {
        const above = rows[at - stride]!;
        rows[at] = left = (rows[at]! + predict!(left, above, corner)) & 0xff;
        corner = above;
      }
    }
    for (let at = start, to = y * width; at < end; at += pixelBytes) {
      values[to++] = lumaOf(rows[at]!, rows[at + green]!, rows[at + blue]!);
    }
    yield;
  }
  return { width, height, values };
}
