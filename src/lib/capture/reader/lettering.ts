/* Gauges of one size share their ticks, which are most of a face's print. Their numerals and words differ. */
import type { Point } from '../../base/geometry/pose';
import { NO_DETAIL } from '../subject/detail';
import { type Face, type FaceFit, spotOf } from '../subject/face';
import { dot, quantile } from '../subject/numbers';
import { project, type Warp } from '../subject/warp';

/** Between the hub and the ticks, in radii of the scale. */
const RADII = { from: 0.15, to: 0.82 };
const PATCHES_ACROSS = 5;
/** A patch with less is bare, and shows only shading and reflections. */
const LETTERED = { leastPixels: 25, leastDetail: 30 };
/** One reflection can spoil fewer than these. */
const LEAST_PATCHES = 3;
const LEAST_MEDIAN_SCORE = 0.62;

/** Whether most of the reference's lettered patches show the same in the photo, its needle aside. */
export function hasTaughtLettering(
  face: Face,
  { detail }: FaceFit,
  faceOnPlane: Warp,
  isNeedle: (spot: Point) => boolean,
): boolean {
  const { side, extent, pixels, values } = face.stages.at(-1)!;
  const patches = Array.from({ length: PATCHES_ACROSS ** 2 }, () => ({
    taught: [] as number[],
    seen: [] as number[],
  }));
  const patchOf = (at: number): number => Math.floor(((at + 1) / 2) * PATCHES_ACROSS);
  pixels.forEach((at, index) => {
    const { x, y } = spotOf(at, side);
    const spot = project(faceOnPlane, { x: x * extent, y: y * extent });
    const radius = Math.hypot(spot.x, spot.y);
    if (radius < RADII.from || radius > RADII.to || isNeedle(spot)) return;
    const { taught, seen } = patches[patchOf(y) * PATCHES_ACROSS + patchOf(x)]!;
    taught.push(values[index]!);
    seen.push(detail[at]! - NO_DETAIL);
  });
  const scores = patches
    .filter(
      ({ taught }) =>
        taught.length >= LETTERED.leastPixels &&
        dot(taught, taught) >= taught.length * LETTERED.leastDetail ** 2,
    )
    .map(
      ({ taught, seen }) =>
        dot(taught, seen) / Math.sqrt(dot(taught, taught) * dot(seen, seen)) || 0,
    );
  return scores.length < LEAST_PATCHES || quantile(scores, 0.5) >= LEAST_MEDIAN_SCORE;
}
