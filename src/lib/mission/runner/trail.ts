import { distanceM, type Point } from '../../base/geometry/pose';

export type Trail = readonly (readonly Point[])[];

const POINT_EVERY_M = 0.25;
/** A longer jump is an outage or a new pose estimate, and nobody saw the way between. */
const BREAK_M = 1.5;
const POINTS_KEPT = 2000;

/** The same trail where the robot has not moved far enough. The oldest points make room. */
export function extendTrail(trail: Trail, { x, y }: Point): Trail {
  const stretch = trail.at(-1) ?? [];
  const last = stretch.at(-1);
  const movedM = last ? distanceM(last, { x, y }) : Infinity;
  if (movedM < POINT_EVERY_M) return trail;
  const longer =
    movedM > BREAK_M ? [...trail, [{ x, y }]] : [...trail.slice(0, -1), [...stretch, { x, y }]];
  if (longer.reduce((count, points) => count + points.length, 0) <= POINTS_KEPT) return longer;
  const [oldest = [], ...rest] = longer;
  return oldest.length > 1 ? [oldest.slice(1), ...rest] : rest;
}
