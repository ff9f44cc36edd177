import type { Sliced } from '../../base/time/slices';

/** Brightness from 0 to 255, row by row from the top left. */
export interface Grey {
  width: number;
  height: number;
  values: Uint8Array;
}

/** All sizes and places in the search are in pixels of a photo this wide. */
export const SEARCH_WIDTH_PX = 320;
const MOST_HEIGHT_OVER_WIDTH = 4;

/** Each pixel is the mean of those that it covers, so that fine patterns leave no false ones. */
export function* resize(source: Grey, width: number): Sliced<Grey> {
  if (source.width === width) return source;
  const step = source.width / width;
  const height = Math.max(1, Math.round(source.height / step));
  const values = new Uint8Array(width * height);
  const { values: from, width: fromWidth, height: fromHeight } = source;
  const columns = new Float32Array(fromWidth + 1);
  for (let y = 0; y < height; y++) {
    const top = Math.min(y * step, fromHeight - 1);
    const bottom = Math.min(top + step, fromHeight);
    columns.fill(0);
    for (let row = Math.floor(top); row < bottom; row++) {
      const share = (Math.min(row + 1, bottom) - Math.max(row, top)) / (bottom - top);
      for (let x = 0, at = row * fromWidth; x < fromWidth; x++) columns[x]! += share * from[at++]!;
    }
    for (let x = 0, column = 0, sum = 0, sumBefore = 0; x < width; x++) {
      const right = (x + 1) * step;
      while (column + 1 <= right) sum += columns[column++]!;
      const sumSoFar = sum + (right - column) * columns[column]!;
      values[y * width + x] = (sumSoFar - sumBefore) / step + 0.5;
      sumBefore = sumSoFar;
    }
    if (y % 8 === 7) yield;
  }
  return { width, height, values };
}

function halve({ width: fromWidth, height: fromHeight, values: from }: Grey): Grey {
  const [width, height] = [fromWidth >> 1, fromHeight >> 1];
  const values = new Uint8Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * fromWidth; x < width; x++, at += 2) {
      const below = at + fromWidth;
      values[to++] = (from[at]! + from[at + 1]! + from[below]! + from[below + 1]! + 2) >> 2;
    }
  }
  return { width, height, values };
}

/** A picture, and the same at a half, a quarter and an eighth of its width. */
export type Pyramid = readonly [Grey, Grey, Grey, Grey];

/** From the search's width down. */
export function* pyramidOf(photo: Grey): Sliced<Pyramid> {
  if (photo.height > MOST_HEIGHT_OVER_WIDTH * photo.width)
    throw new Error('The photo is too narrow');
  return yield* levelsOf(yield* resize(photo, SEARCH_WIDTH_PX));
}

export function* levelsOf(full: Grey): Sliced<Pyramid> {
  const half = halve(full);
  yield;
  const quarter = halve(half);
  return [full, half, quarter, halve(quarter)];
}

/** The 98th percentile: a lit gauge in a dark room counts, and a few hot pixels do not. */
export function highlightOf({ values }: Grey): number {
  const counts = new Uint32Array(256);
  for (let at = 0; at < values.length; at++) counts[values[at]!]!++;
  let level = 255;
  for (let brighter = counts[255]!; brighter < values.length * 0.02;) brighter += counts[--level]!;
  return level;
}

/** A box that may be turned and skewed: its centre, and the steps from there to two of its edges. */
export interface Placement {
  x: number;
  y: number;
  acrossX: number;
  acrossY: number;
  downX: number;
  downY: number;
}

/** About its centre. */
export function scaled({ x, y, acrossX, acrossY, downX, downY }: Placement, by: number): Placement {
  return {
    x,
    y,
    acrossX: acrossX * by,
    acrossY: acrossY * by,
    downX: downX * by,
    downY: downY * by,
  };
}

/** An even grid of values from inside the placement. Those outside the photo are NaN. */
export function sample(
  pyramid: Pyramid,
  { x, y, acrossX, acrossY, downX, downY }: Placement,
  columns: number,
  rows: number,
): Float32Array {
  const stepPx = 2 * Math.sqrt(Math.abs(acrossX * downY - acrossY * downX) / (columns * rows));
  const level = Math.max(0, Math.min(pyramid.length - 1, Math.round(Math.log2(stepPx) || 0)));
  const { width, height, values } = pyramid[level]!;
  const shrink = 2 ** -level;
  const [lastX, lastY] = [width - 1.001, height - 1.001];
  const [stepX, stepY] = [(2 * acrossX * shrink) / columns, (2 * acrossY * shrink) / columns];
  const samples = new Float32Array(columns * rows);
  for (let row = 0, to = 0; row < rows; row++) {
    const [u, v] = [1 / columns - 1, (2 * row + 1) / rows - 1];
    let atX = (x + u * acrossX + v * downX) * shrink - 0.5;
    let atY = (y + u * acrossY + v * downY) * shrink - 0.5;
    for (let column = 0; column < columns; column++, to++, atX += stepX, atY += stepY) {
      if (!(atX >= -0.5 && atY >= -0.5 && atX <= width - 0.5 && atY <= height - 0.5)) {
        samples[to] = NaN;
        continue;
      }
      const inX = atX < 0 ? 0 : atX > lastX ? lastX : atX;
      const inY = atY < 0 ? 0 : atY > lastY ? lastY : atY;
      const shareX = inX - (inX | 0);
      const at = (inY | 0) * width + (inX | 0);
      const above = values[at]! + shareX * (values[at + 1]! - values[at]!);
      const below = values[at + width]! + shareX * (values[at + width + 1]! - values[at + width]!);
      samples[to] = above + (inY - (inY | 0)) * (below - above);
    }
  }
  return samples;
}
