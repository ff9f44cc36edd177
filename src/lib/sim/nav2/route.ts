/* A route is its corners. The robot turns on the spot at each, and drives straight between. */
import { clamp, distanceM, type Point, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { Move } from '../robot/base';
import { mapPose } from '../world/world';

const bearing = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

function legsOf(corners: Point[]): [from: Point, to: Point][] {
  return corners
    .slice(1)
    .map((to, index): [Point, Point] => [corners[index]!, to])
    .filter(([from, to]) => distanceM(from, to) > 1e-6);
}

export function lengthM(corners: Point[]): number {
  return legsOf(corners).reduce((total, [from, to]) => total + distanceM(from, to), 0);
}

export function turn(radians: number, turnRadps: number): Move {
  const durationMs = (1000 * Math.abs(radians)) / turnRadps;
  return { linear: 0, angular: Math.sign(radians) * turnRadps, durationMs };
}

export function movesAlong(
  corners: Point[],
  headings: { start: number; end: number; slackRad: number },
  pace: { speedMps: number; turnRadps: number },
): Move[] {
  let heading = headings.start;
  const moves: Move[] = [];
  for (const [from, to] of legsOf(corners)) {
    const durationMs = (1000 * distanceM(from, to)) / pace.speedMps;
    moves.push(turn(wrapAngle(bearing(from, to) - heading), pace.turnRadps));
    moves.push({ linear: pace.speedMps, angular: 0, durationMs });
    heading = bearing(from, to);
  }
  const lastRad = wrapAngle(headings.end - heading);
  const madeRad = lastRad - clamp(lastRad, -headings.slackRad, headings.slackRad);
  return [...moves, turn(madeRad, pace.turnRadps)];
}

/** The last `keptM` of the route. */
export function tailOf(corners: Point[], keptM: number): Point[] {
  const tail = corners.slice(-1);
  let leftM = keptM;
  for (const [from, to] of legsOf(corners).reverse()) {
    if (leftM <= 0) break;
    const share = Math.min(1, leftM / distanceM(from, to));
    tail.unshift({ x: to.x + (from.x - to.x) * share, y: to.y + (from.y - to.y) * share });
    leftM -= distanceM(from, to);
  }
  return tail;
}

export function cutShort(corners: Point[], byM: number): Point[] {
  return tailOf([...corners].reverse(), lengthM(corners) - byM).reverse();
}

export function posesAlong(corners: Point[], spacingM: number, endHeading: number): Pose2D[] {
  const poses = legsOf(corners).flatMap(([from, to]) => {
    const count = Math.ceil(distanceM(from, to) / spacingM);
    return Array.from({ length: count }, (_, step) =>
      mapPose(
        from.x + ((to.x - from.x) * step) / count,
        from.y + ((to.y - from.y) * step) / count,
        bearing(from, to),
      ),
    );
  });
  const { x, y } = corners.at(-1)!;
  return [...poses, mapPose(x, y, endHeading)];
}
