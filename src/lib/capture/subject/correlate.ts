/* Normalized cross-correlation: 1 for the same pattern, whatever its brightness and contrast. */
import type { Grey } from './grey';
import type { Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';

/** Whole numbers, which an engine without a JIT multiplies without allocating. Their mean is about 0. */
export interface Template {
  width: number;
  height: number;
  weights: Int16Array;
  sum: number;
  /** The root of the sum of squares about the mean. */
  spread: number;
}

export function templateOf(values: ArrayLike<number>, width: number): Template {
  const known = Array.from(values).filter((value) => !Number.isNaN(value));
  const mean = known.reduce((total, value) => total + value, 0) / known.length;
  const weights = Int16Array.from(values, (value) => Math.round(value - mean));
  const sum = weights.reduce((total, weight) => total + weight, 0);
  const squares = weights.reduce((total, weight) => total + weight * weight, 0);
  const spread = Math.sqrt(squares - (sum * sum) / weights.length);
  return { width, height: weights.length / width, weights, sum, spread };
}

/** With the running totals that give the mean and contrast of any rectangle in four look-ups. */
export interface Searchable extends Grey {
  sums: Float64Array;
  squares: Float64Array;
}

export function* searchable(grey: Grey): Sliced<Searchable> {
  const { width, height, values } = grey;
  const stride = width + 1;
  const sums = new Float64Array(stride * (height + 1));
  const squares = new Float64Array(sums.length);
  for (let y = 0, from = 0; y < height; y++) {
    for (let x = 0, at = (y + 1) * stride + 1, sum = 0, square = 0; x < width; x++, at++) {
      const value = values[from++]!;
      sums[at] = sums[at - stride]! + (sum += value);
      squares[at] = squares[at - stride]! + (square += value * value);
    }
    if (y % 32 === 31) yield;
  }
  return { ...grey, sums, squares };
}

/** Where the template's centre lies, in the pixels of what was searched. */
export interface Peak extends Point {
  score: number;
}

interface Search {
  around: Point;
  reach: Point;
  leastScore: number;
}

/** Below this variance a rectangle holds noise alone. */
const LEAST_VARIANCE = 2;

function scoreRow(
  { width, values, sums, squares }: Searchable,
  template: Template,
  start: Point,
  scores: Float32Array,
): void {
  const { weights, width: columns, sum: weightSum, spread } = template;
  const count = weights.length;
  const [skip, down] = [width - columns, template.height * (width + 1)];
  for (let index = 0; index < scores.length; index++) {
    const corner = start.y * (width + 1) + start.x + index;
    const far = corner + down;
    const sum = sums[far + columns]! - sums[far]! - sums[corner + columns]! + sums[corner]!;
    const square =
      squares[far + columns]! - squares[far]! - squares[corner + columns]! + squares[corner]!;
    const variation = square - (sum * sum) / count;
    if (variation < LEAST_VARIANCE * count) continue;
    let product = 0;
    for (let weight = 0, at = start.y * width + start.x + index; weight < count; at += skip) {
      for (const end = weight + columns; weight < end;)
        product += weights[weight++]! * values[at++]!;
    }
    scores[index] = (product - (sum * weightSum) / count) / (Math.sqrt(variation) * spread);
  }
}

/** The top of the parabola through three neighbouring scores, from the middle one. */
function summit(before: number, score: number, after: number): number {
  return (before - after) / (2 * (before - 2 * score + after)) || 0;
}

/** The local maxima, best first. */
export function* findPeaks(
  image: Searchable,
  template: Template,
  { around, reach, leastScore }: Search,
): Sliced<Peak[]> {
  const half = { x: template.width / 2, y: template.height / 2 };
  const left = Math.max(0, Math.round(around.x - half.x - reach.x));
  const top = Math.max(0, Math.round(around.y - half.y - reach.y));
  const columns =
    Math.min(image.width - template.width, Math.round(around.x - half.x + reach.x)) - left + 1;
  const rows =
    Math.min(image.height - template.height, Math.round(around.y - half.y + reach.y)) - top + 1;
  if (columns < 1 || rows < 1) return [];

  // A border of zeros gives every score eight neighbours.
  const stride = columns + 2;
  const scores = new Float32Array(stride * (rows + 2));
  for (let row = 0; row < rows; row++) {
    const start = (row + 1) * stride + 1;
    scoreRow(image, template, { x: left, y: top + row }, scores.subarray(start, start + columns));
    yield;
  }
  const neighbours = [-stride - 1, -stride, -stride + 1, -1, 1, stride - 1, stride, stride + 1];
  const peaks: Peak[] = [];
  for (let at = stride; at < scores.length - stride; at++) {
    const score = scores[at]!;
    if (!(score >= leastScore) || neighbours.some((step) => scores[at + step]! > score)) continue;
    const [column, row] = [(at % stride) - 1, Math.floor(at / stride) - 1];
    peaks.push({
      x: left + column + half.x + summit(scores[at - 1]!, score, scores[at + 1]!),
      y: top + row + half.y + summit(scores[at - stride]!, score, scores[at + stride]!),
      score,
    });
  }
  return peaks.sort((one, other) => other.score - one.score);
}

/** The first `count` that are at least `gap` from each one before them. */
export function spacedOut<Item extends Point>(
  items: readonly Item[],
  gap: number,
  count: number,
): Item[] {
  const kept: Item[] = [];
  for (const item of items) {
    if (kept.length === count) break;
    if (kept.every(({ x, y }) => Math.hypot(x - item.x, y - item.y) >= gap)) kept.push(item);
  }
  return kept;
}
