import type { Grey } from './grey';

/** A detail image's value where the picture is blank. */
export const NO_DETAIL = 128;
const SPREAD = 36;
const REACH = { mean: 2, contrast: 3 };
/** Of the whole picture's contrast. It keeps the noise of a blank part from being made into detail. */
const LEAST_CONTRAST = 0.4;

/** Sums each row's values within `reach`, and writes the rows as columns. The edge goes on for ever. */
function sumAcross(from: ArrayLike<number>, width: number, reach: number): Int32Array {
  const height = from.length / width;
  const sums = new Int32Array(from.length);
  for (let y = 0; y < height; y++) {
    const first = y * width;
    const last = first + width - 1;
    let sum = (reach + 1) * from[first]!;
    for (let at = first; at < first + reach; at++) sum += from[at]!;
    for (let ahead = first + reach, behind = first - reach - 1, to = y; ahead <= last + reach;) {
      sum += from[ahead > last ? last : ahead]! - from[behind < first ? first : behind]!;
      sums[to] = sum;
      to += height;
      ahead++;
      behind++;
    }
  }
  return sums;
}

const sumAround = (values: ArrayLike<number>, width: number, reach: number): Int32Array =>
  sumAcross(sumAcross(values, width, reach), values.length / width, reach);

export interface Detail extends Grey {
  /** How much detail the picture had. */
  contrast: number;
}

/** What is left of a picture without its light: each pixel against those around it, at one contrast. */
export function detailOf({ width, height, values }: Grey): Detail {
  const count = values.length;
  const area = (2 * REACH.mean + 1) ** 2;
  const steps = sumAround(values, width, REACH.mean);
  const sizes = new Int32Array(count);
  let total = 0;
  for (let at = 0; at < count; at++) {
    const step = (steps[at] = area * values[at]! - steps[at]!);
    total += sizes[at] = step < 0 ? -step : step;
  }
  const contrasts = sumAround(sizes, width, REACH.contrast);
  const contrastArea = (2 * REACH.contrast + 1) ** 2;
  const least = Math.ceil(contrastArea * ((LEAST_CONTRAST * total) / count + area / 4));
  const gain = SPREAD * contrastArea;
  const detail = new Uint8ClampedArray(count);
  for (let at = 0; at < count; at++) {
    detail[at] = NO_DETAIL + (gain * steps[at]!) / (contrasts[at]! + least);
  }
  return { width, height, values: new Uint8Array(detail.buffer), contrast: total / count };
}
