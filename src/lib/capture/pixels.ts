import type { Grey } from './subject/grey';
import type { Sliced } from '../base/time/slices';

/** Red, green, blue and one unused byte for each pixel, row by row from the top left. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

/** How much red, green and blue count. Their sizes add up to 1, and a negative one counts darkness. */
export type Mix = readonly [number, number, number];

export const BRIGHTNESS: Mix = [77 / 256, 150 / 256, 29 / 256];

export function* greyOf({ width, height, data }: Pixels, mix = BRIGHTNESS): Sliced<Grey> {
  const [red = 0, green = 0, blue = 0] = mix.map((share) => Math.trunc(256 * share));
  const base = 128 - 255 * (Math.min(0, red) + Math.min(0, green) + Math.min(0, blue));
  const values = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let to = y * width, end = to + width, at = 4 * to; to < end; to++, at += 4) {
      values[to] = (red * data[at]! + green * data[at + 1]! + blue * data[at + 2]! + base) >> 8;
    }
    if (y % 16 === 15) yield;
  }
  return { width, height, values };
}
