/* Looking at a flat thing in a photo as if from straight ahead. */
import type { Grey } from './grey';
import { clamp, type Point } from '../../base/geometry/pose';

/** A homography, row by row. It takes a point of a plane to a picture's pixels. */
export type Warp = readonly [
  ...[number, number, number],
  ...[number, number, number],
  ...[number, number, number],
];

/** Takes the square from -1 to 1 to a box with this centre and these half sides. */
export function boxWarp({ x, y }: Point, halfWidth: number, halfHeight: number): Warp {
  return [halfWidth, 0, x, 0, halfHeight, y, 0, 0, 1];
}

/** Clockwise, as a photo shows it. */
export function turnWarp(angleRad: number): Warp {
  const [cos, sin] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [cos, -sin, 0, sin, cos, 0, 0, 0, 1];
}

/** First `inner`, then `outer`. */
export function compose(outer: Warp, inner: Warp): Warp {
  const cell = (row: number, column: number): number =>
    outer[row]! * inner[column]! +
    outer[row + 1]! * inner[column + 3]! +
    outer[row + 2]! * inner[column + 6]!;
  const cells = (row: number): [number, number, number] => [
    cell(row, 0),
    cell(row, 1),
    cell(row, 2),
  ];
  return [...cells(0), ...cells(3), ...cells(6)];
}

/** Of a warp without perspective. */
export function inverseOf([a, b, x, c, d, y]: Warp): Warp {
  const area = a * d - b * c;
  const [p, q, r, s] = [d / area, -b / area, -c / area, a / area];
  return [p, q, -p * x - q * y, r, s, -r * x - s * y, 0, 0, 1];
}

export function project(warp: Warp, { x, y }: Point): Point {
  const depth = warp[6] * x + warp[7] * y + warp[8];
  return {
    x: (warp[0] * x + warp[1] * y + warp[2]) / depth,
    y: (warp[3] * x + warp[4] * y + warp[5]) / depth,
  };
}

/** How many pixels one unit of the plane takes up. */
export const unitPx = (warp: Warp): number =>
  Math.sqrt(Math.abs(warp[0] * warp[4] - warp[1] * warp[3])) / warp[8];

/** Fills `into` with the values at `from`, and at each `step` on. The picture's edge goes on for ever. */
export function sampleLine(
  { width, height, values }: Grey,
  warp: Warp,
  from: Point,
  step: Point,
  into: Uint8Array,
): void {
  const [lastX, lastY] = [256 * (width - 1) - 1, 256 * (height - 1) - 1];
  let depth = warp[6] * from.x + warp[7] * from.y + warp[8];
  let across = 256 * (warp[0] * from.x + warp[1] * from.y + warp[2]);
  let down = 256 * (warp[3] * from.x + warp[4] * from.y + warp[5]);
  const depthStep = warp[6] * step.x + warp[7] * step.y;
  const acrossStep = 256 * (warp[0] * step.x + warp[1] * step.y);
  const downStep = 256 * (warp[3] * step.x + warp[4] * step.y);
  for (let to = 0, end = into.length; to < end; to++) {
    // In 256ths of a pixel: an engine without a JIT works on whole numbers without allocating.
    let x = ((across / depth) | 0) - 128;
    let y = ((down / depth) | 0) - 128;
    x = x < 0 ? 0 : x > lastX ? lastX : x;
    y = y < 0 ? 0 : y > lastY ? lastY : y;
    const at = (y >> 8) * width + (x >> 8);
    const right = x & 255;
    const above = values[at]! * (256 - right) + values[at + 1]! * right;
    const below = values[at + width]! * (256 - right) + values[at + width + 1]! * right;
    into[to] = ((above << 8) + (below - above) * (y & 255) + 32768) >> 16;
    across += acrossStep;
    down += downStep;
    depth += depthStep;
  }
}

/** The plane's square from -1 to 1, from the level whose pixels are nearest to the result's in size. */
export function warped(levels: readonly Grey[], warp: Warp, width: number, height: number): Grey {
  const stepPx = (2 * unitPx(warp)) / Math.sqrt(width * height);
  const level = clamp(Math.round(Math.log2(stepPx)) || 0, 0, levels.length - 1);
  const toLevel = compose(boxWarp({ x: 0, y: 0 }, 2 ** -level, 2 ** -level), warp);
  const values = new Uint8Array(width * height);
  const step = { x: 2 / width, y: 0 };
  for (let row = 0; row < height; row++) {
    const from = { x: 1 / width - 1, y: (2 * row + 1) / height - 1 };
    sampleLine(
      levels[level]!,
      toLevel,
      from,
      step,
      values.subarray(row * width, (row + 1) * width),
    );
  }
  return { width, height, values };
}
