import { distanceM, type Point } from '../../base/geometry/pose';

const POINT_EVERY_M = 0.25;
/** A longer jump is an outage or a new pose estimate, and nobody saw the way between. */
const BREAK_M = 1.5;
const POINTS_KEPT = 2000;

/** The same trail where the robot has not moved far enough. The oldest points make room. */
export function extendTrail(trail: readonly Point[], { x, y }: Point): readonly Point[] {
  const last = trail.at(-1);
  if (last && distanceM(last, { x, y }) < POINT_EVERY_M) return trail;
  return [...trail.slice(1 - POINTS_KEPT), { x, y }];
}

/** A line for each unbroken stretch. */
export function trailLines(trail: readonly Point[]): Point[][] {
  const lines: Point[][] = [];
  trail.forEach((point, index) => {
    const last = trail[index - 1];
    if (last && distanceM(last, point) <= BREAK_M) lines.at(-1)?.push(point);
    else lines.push([point]);
  });
  return lines;
}
