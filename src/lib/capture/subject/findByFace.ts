/* The search for a subject by its print alone, as for a dial on a bare wall in changing light. */
import { type Face, type FaceFit, findStarts, fitFace } from './face';
import type { Placement, Pyramid } from './grey';
import { project, unitPx, type Warp } from './warp';
import type { Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';

const SIZES = [0.62, 0.73, 0.86, 1, 1.17, 1.37];
/** A view from aside narrows the face, and one from above or below flattens it. */
const SHAPES = [
  { x: 1, y: 1 },
  { x: 0.75, y: 1 },
  { x: 1, y: 0.78 },
];
/** In heights of the photo: a robot's camera hardly tilts. */
const REACH_UP = 0.25;
const MOST_STARTS = { subject: 10, second: 2 };
const PRINT_SCORES = { likely: 0.3, sure: 0.55 };

const centreOf = (warp: Warp): Point => project(warp, { x: 0, y: 0 });

const isMatch = (fit: FaceFit | null): fit is FaceFit =>
  fit !== null && fit.printScore >= PRINT_SCORES.likely;

/** Without `reach` the photo's whole width is searched. Null also where two faces match. */
export function* findByFace(
  face: Face,
  photo: Pyramid,
  { x, y, acrossX, downY }: Placement,
  reach?: Point,
): Sliced<(Placement & { isSure: boolean }) | null> {
  const { width, height } = photo[0];
  const starts = yield* findStarts(face, photo, {
    centre: { x: reach ? x : width / 2, y },
    halfSizes: SIZES.flatMap((size) =>
      SHAPES.map((shape) => ({ x: size * shape.x * acrossX, y: size * shape.y * downY })),
    ),
    reach: reach ?? { x: Math.max(width / 2 - acrossX / 2, width / 8), y: REACH_UP * height },
  });
  const fit = yield* fitFace(face, photo, starts.slice(0, MOST_STARTS.subject));
  if (!isMatch(fit)) return null;
  const centre = centreOf(fit.warp);
  const isApart = (warp: Warp): boolean =>
    Math.hypot(centreOf(warp).x - centre.x, centreOf(warp).y - centre.y) > unitPx(fit.warp);
  const second = yield* fitFace(face, photo, starts.filter(isApart).slice(0, MOST_STARTS.second));
  if (isMatch(second) && isApart(second.warp)) return null;
  const [a, b, , c, d, , , , depth] = fit.warp;
  const [halfWidth, halfHeight] = [Math.hypot(a, b) / depth, Math.hypot(c, d) / depth];
  const isSure = fit.printScore >= PRINT_SCORES.sure;
  return { ...centre, isSure, acrossX: halfWidth, acrossY: 0, downX: 0, downY: halfHeight };
}
