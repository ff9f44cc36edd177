/*
 * Finds a flat face, such as a dial's, by its own print, whatever the light and the angle of view:
 * a coarse search, then Lucas-Kanade for a homography, both on detail images.
 */
import { findPeaks, searchable, type Template, templateOf } from './correlate';
import { type Detail, detailOf, NO_DETAIL } from './detail';
import type { Pyramid } from './grey';
import { bestOf, dot, invert, times } from './numbers';
import { boxWarp, compose, project, turnWarp, unitPx, type Warp, warped } from './warp';
import { clamp, type Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';

const SEARCH_SIDE = 16;
const LEAST_SEARCH_SCORE = 0.15;
/** Coarse to fine. The finer leave out the rim, which stands before the face and shifts against it. */
const STAGES = [
  { side: 22, extent: 1.05, iterations: 12, perspectiveDamping: 0.3 },
  { side: 38, extent: 0.92, iterations: 9, perspectiveDamping: 0.02 },
  { side: 64, extent: 0.86, iterations: 4, perspectiveDamping: 0.02 },
];
const DAMPING = 0.004;
/** In a stage's own pixels. */
const STEP = { settled: 0.08, most: 1.5 };
const LEAST_GAIN = 0.4;
const ROLLS_RAD = [0, -0.1, 0.1, -0.2, 0.2, -0.3, 0.3];
/** Correlations at the first stage and the second. Above `sure`, no other start is tried. */
const HOPELESS = 0.3;
const SURE = 0.72;
/** A print score that no wrong roll reaches. */
const UPRIGHT = 0.6;
const MOST_ROLL_RAD = 0.45;
const MOST_STRETCH = 1.8;

const ORIGIN: Point = { x: 0, y: 0 };

/** The pixels of the face that count, and how each changes under each of the eight parameters. */
interface Stage {
  side: number;
  extent: number;
  iterations: number;
  pixels: Int32Array;
  values: Int16Array;
  energy: number;
  contrast: number;
  slopes: Int16Array[];
  inverseHessian: number[][];
}

export interface Face {
  template: Template;
  stages: Stage[];
}

export interface FaceFit {
  /** From the face's square, -1 to 1, to the photo. */
  warp: Warp;
  /** How well the print matches. Rings, which all dials have, do not count. */
  printScore: number;
  /** The photo's contrast over the reference's. */
  gain: number;
  /** The photo's face, as the finest stage saw it. */
  detail: Uint8Array;
}

const widened = (warp: Warp, by: number): Warp => compose(warp, boxWarp(ORIGIN, by, by));

export const spotOf = (at: number, side: number): Point => ({
  x: (2 * (at % side) + 1) / side - 1,
  y: (2 * Math.floor(at / side) + 1) / side - 1,
});

function picked(detail: Uint8Array, pixels: Int32Array): Int16Array {
  const values = new Int16Array(pixels.length);
  for (let at = 0; at < pixels.length; at++) values[at] = detail[pixels[at]!]! - NO_DETAIL;
  return values;
}

function* stageOf(
  { values: detail, contrast }: Detail,
  { side, extent, iterations, perspectiveDamping }: (typeof STAGES)[number],
  isSteady: (spot: Point) => boolean,
): Sliced<Stage> {
  const counted: number[] = [];
  for (let at = 0; at < detail.length; at++) {
    const { x, y } = spotOf(at, side);
    if (Math.hypot(x, y) < 1 - 1.5 / side && isSteady({ x: x * extent, y: y * extent }))
      counted.push(at);
  }
  yield;
  const pixels = Int32Array.from(counted);
  const slopes = Array.from({ length: 8 }, () => new Int16Array(pixels.length));
  pixels.forEach((at, to) => {
    const { x, y } = spotOf(at, side);
    const dx = detail[at + 1]! - detail[at - 1]!;
    const dy = detail[at + side]! - detail[at - side]!;
    const outwards = dx * x + dy * y;
    const each = [dx * x, dx * y, dx, dy * x, dy * y, dy, -outwards * x, -outwards * y];
    for (let index = 0; index < each.length; index++) slopes[index]![to] = each[index]!;
  });
  const hessian = slopes.map(() => slopes.map(() => 0));
  for (const [row, one] of slopes.entries()) {
    yield;
    for (let column = 0; column <= row; column++)
      hessian[row]![column] = hessian[column]![row] = dot(one, slopes[column]!);
  }
  const size = hessian[2]![2]! + hessian[5]![5]! + 1;
  hessian.forEach((row, at) => (row[at]! += size * (at < 6 ? DAMPING : perspectiveDamping)));
  const values = picked(detail, pixels);
  const energy = dot(values, values);
  return {
    side,
    extent,
    iterations,
    pixels,
    values,
    energy,
    contrast,
    slopes,
    inverseHessian: invert(hessian),
  };
}

/** `isSteady` is asked of spots in the face's square, and leaves out what moves, as a needle does. */
export function* studyFace(
  reference: Pyramid,
  place: Warp,
  isSteady: (spot: Point) => boolean = () => true,
): Sliced<Face> {
  const detailAt = (side: number, extent: number): Detail =>
    detailOf(warped(reference, widened(place, extent), side, side));
  const stages: Stage[] = [];
  for (const stage of STAGES) {
    // Finer than the reference's own pixels, there is only noise.
    const side = clamp(Math.round(2 * unitPx(place) * stage.extent), SEARCH_SIDE, stage.side);
    stages.push(yield* stageOf(detailAt(side, stage.extent), { ...stage, side }, isSteady));
  }
  const coarse = Array.from(detailAt(SEARCH_SIDE, 1).values, (value, at) => {
    const spot = spotOf(at, SEARCH_SIDE);
    return Math.hypot(spot.x, spot.y) < 1.1 && isSteady(spot) ? value : NaN;
  });
  return { template: templateOf(coarse, SEARCH_SIDE), stages };
}

interface Aligned {
  warp: Warp;
  score: number;
  /** The photo's detail as the last step saw it. */
  detail: Detail;
}

function* alignStage(stage: Stage, photo: Pyramid, start: Warp): Sliced<Aligned> {
  const { side, extent, pixels, values, energy, slopes, inverseHessian } = stage;
  let warp = widened(start, extent);
  for (let count = 1; ; count++) {
    const detail = detailOf(warped(photo, warp, side, side));
    const seen = picked(detail.values, pixels);
    const shared = dot(seen, values);
    const score = shared / Math.sqrt(energy * dot(seen, seen)) || 0;
    const gain = Math.round(256 / Math.max(LEAST_GAIN, shared / energy || 0));
    for (let at = 0; at < seen.length; at++) seen[at] = ((seen[at]! * gain) >> 8) - values[at]!;
    // A slope spans two pixels.
    const stepPx = times(
      inverseHessian,
      slopes.map((slope) => 2 * dot(slope, seen)),
    );
    const sizePx = Math.hypot(...stepPx);
    const by = (-2 / side) * Math.min(1, STEP.most / sizePx);
    const part = (index: number): number => by * stepPx[index]!;
    warp = compose(warp, [
      ...([1 + part(0), part(1), part(2)] as const),
      ...([part(3), 1 + part(4), part(5)] as const),
      ...([part(6), part(7), 1] as const),
    ]);
    yield;
    if (sizePx < STEP.settled || count === stage.iterations)
      return { warp: widened(warp, 1 / extent), score, detail };
  }
}

/** The correlation of how the two change on the way round the middle. */
function printScoreOf({ side, pixels, slopes }: Stage, detail: Uint8Array): number {
  const [taught, seen] = [new Int16Array(pixels.length), new Int16Array(pixels.length)];
  const middle = (side - 1) / 2;
  for (let to = 0; to < pixels.length; to++) {
    const at = pixels[to]!;
    const x = (at % side) - middle;
    const y = ((at / side) | 0) - middle;
    const radius = Math.sqrt(x * x + y * y) + 1;
    const dx = detail[at + 1]! - detail[at - 1]!;
    const dy = detail[at + side]! - detail[at - side]!;
    seen[to] = (dy * x - dx * y) / radius;
    taught[to] = (slopes[5]![to]! * x - slopes[2]![to]! * y) / radius;
  }
  return dot(taught, seen) / Math.sqrt(dot(taught, taught) * dot(seen, seen)) || 0;
}

/** A dial's rings fit at any roll, and can hold the alignment there. */
function* bestRoll(stage: Stage, photo: Pyramid, warp: Warp): Sliced<Warp> {
  const rolled: { warp: Warp; score: number }[] = [];
  for (const roll of ROLLS_RAD) {
    const turned = compose(warp, turnWarp(roll));
    const { values } = detailOf(
      warped(photo, widened(turned, stage.extent), stage.side, stage.side),
    );
    rolled.push({ warp: turned, score: printScoreOf(stage, values) });
    if (rolled[0]!.score >= UPRIGHT) break;
    yield;
  }
  return bestOf(rolled, ({ score }) => score).warp;
}

/** Where to look: around a place, at these sizes of it, as far as `reach` in the photo's pixels. */
export interface FaceSearch {
  centre: Point;
  halfSizes: Point[];
  reach: Point;
}

/** Where the face may be, the likeliest first. */
export function* findStarts(face: Face, photo: Pyramid, search: FaceSearch): Sliced<Warp[]> {
  const { centre, halfSizes, reach } = search;
  const starts: { warp: Warp; score: number }[] = [];
  for (const half of halfSizes) {
    const [stepX, stepY] = [(2 * half.x) / SEARCH_SIDE, (2 * half.y) / SEARCH_SIDE];
    const middle = {
      x: SEARCH_SIDE / 2 + Math.ceil(reach.x / stepX),
      y: SEARCH_SIDE / 2 + Math.ceil(reach.y / stepY),
    };
    const area = boxWarp(centre, middle.x * stepX, middle.y * stepY);
    const canvas = warped(photo, area, 2 * middle.x, 2 * middle.y);
    yield;
    const peaks = yield* findPeaks(yield* searchable(detailOf(canvas)), face.template, {
      around: middle,
      reach: middle,
      leastScore: LEAST_SEARCH_SCORE,
    });
    for (const { x, y, score } of peaks.slice(0, 2)) {
      const at = project(area, { x: x / middle.x - 1, y: y / middle.y - 1 });
      starts.push({ warp: boxWarp(at, half.x, half.y), score });
    }
  }
  starts.sort((one, other) => other.score - one.score);
  return starts.map(({ warp }) => warp);
}

function isInShape(warp: Warp, start: Warp): boolean {
  const [a, b, , c, d] = warp;
  const stretch = Math.hypot(a, c) / start[0] / (Math.hypot(b, d) / start[4]);
  const growth = unitPx(warp) / unitPx(start);
  return (
    Math.abs(Math.atan2(c - b, a + d)) < MOST_ROLL_RAD &&
    Math.max(stretch, 1 / stretch, growth, 1 / growth) < MOST_STRETCH
  );
}

/** The best fit that these starts lead to, however poor. Null where nothing is even like it. */
export function* fitFace(
  face: Face,
  photo: Pyramid,
  starts: readonly Warp[],
): Sliced<FaceFit | null> {
  const [coarse, middle, fine] = face.stages as [Stage, Stage, Stage];
  const fits: Aligned[] = [];
  for (const start of starts) {
    const rough = yield* alignStage(coarse, photo, start);
    if (rough.score < HOPELESS) continue;
    const fit = yield* alignStage(middle, photo, yield* bestRoll(middle, photo, rough.warp));
    if (!isInShape(fit.warp, start)) continue;
    fits.push(fit);
    if (fit.score >= SURE) break;
  }
  if (fits.length === 0) return null;
  const { warp, detail } = yield* alignStage(fine, photo, bestOf(fits, ({ score }) => score).warp);
  return {
    warp,
    printScore: printScoreOf(fine, detail.values),
    gain: detail.contrast / fine.contrast,
    detail: detail.values,
  };
}
