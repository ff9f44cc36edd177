/* The surroundings of a subject, which say where it should be even when it has a twin or is hidden. */
import {
  findPeaks,
  type Peak,
  searchable,
  spacedOut,
  type Template,
  templateOf,
} from './correlate';
import { type Grey, type Placement, type Pyramid, SEARCH_WIDTH_PX } from './grey';
import type { Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';

/** Landmarks are patches of the pyramid's quarter level. */
const SHRINK = 4;
const PATCH_PX = 8;
const MOST_LANDMARKS = 24;
const MOST_TRIED = 48;
const LEAST_GAP_PX = 5;
const LEAST_CORNER_STRENGTH = 6;
const REPEAT_SCORE = 0.9;

/** As shares of the photo's size: what Nav2's goal tolerance can do to a view. */
const REACH = { x: 0.45, y: 0.17 };
const LEAST_MATCH_SCORE = 0.6;
const MATCHES_EACH = 3;
const SCALES = { least: 0.68, most: 1.47 };
const MOST_ROLL_RAD = 0.14;
const VOTE_RADIUS_PX = 0.035 * SEARCH_WIDTH_PX;
const LEAST_BASELINE_PX = 40;
/** The best matches, whose pairs each propose a view. */
const PROPOSERS = 24;

export interface Landmark extends Point {
  template: Template;
}

/** The smaller eigenvalue of the patch's gradients: high where it is fixed in both directions. */
function cornerStrength({ width, values }: Grey, left: number, top: number): number {
  let [xx, xy, yy] = [0, 0, 0];
  for (let y = top; y < top + PATCH_PX - 1; y++) {
    for (let at = y * width + left, end = at + PATCH_PX - 1; at < end; at++) {
      const [dx, dy] = [values[at + 1]! - values[at]!, values[at + width]! - values[at]!];
      xx += dx * dx;
      xy += dx * dy;
      yy += dy * dy;
    }
  }
  return (xx + yy - Math.hypot(xx - yy, 2 * xy)) / (2 * PATCH_PX ** 2);
}

function patchAt({ width, values }: Grey, { x, y }: Point): Template {
  const first = (y - PATCH_PX / 2) * width + x - PATCH_PX / 2;
  const pixel = (_: unknown, at: number): number =>
    values[first + Math.floor(at / PATCH_PX) * width + (at % PATCH_PX)]!;
  return templateOf(Array.from({ length: PATCH_PX ** 2 }, pixel), PATCH_PX);
}

/** Corners outside the subject, but for those that repeat along their row, as a rack's do. */
export function* chooseLandmarks(reference: Pyramid, subject: Placement): Sliced<Landmark[]> {
  const image = yield* searchable(reference[2]);
  const half = PATCH_PX / 2;
  const corners: Peak[] = [];
  for (let y = half; y <= image.height - half; y += 2) {
    for (let x = half; x <= image.width - half; x += 2) {
      const isOnSubject =
        Math.abs(x * SHRINK - subject.x) < subject.acrossX + PATCH_PX &&
        Math.abs(y * SHRINK - subject.y) < subject.downY + PATCH_PX;
      const score = isOnSubject ? 0 : cornerStrength(image, x - half, y - half);
      if (score >= LEAST_CORNER_STRENGTH) corners.push({ x, y, score });
    }
    yield;
  }
  corners.sort((one, other) => other.score - one.score);

  const landmarks: Landmark[] = [];
  for (const corner of spacedOut(corners, LEAST_GAP_PX, MOST_TRIED)) {
    const template = patchAt(image, corner);
    const row = { around: corner, reach: { x: image.width, y: 1 }, leastScore: REPEAT_SCORE };
    const peaks = yield* findPeaks(image, template, row);
    if (peaks.some(({ x }) => Math.abs(x - corner.x) > half)) continue;
    landmarks.push({ x: corner.x * SHRINK, y: corner.y * SHRINK, template });
    if (landmarks.length === MOST_LANDMARKS) break;
  }
  return landmarks;
}

interface Match {
  from: Landmark;
  to: Point;
  score: number;
  /** The landmark's best match counts as a whole vote, and those that come near it as most of one. */
  vote: number;
}

/** Takes (x, y) to (a·x − b·y + dx, b·x + a·y + dy): a shift, a scale and a roll. */
interface View {
  a: number;
  b: number;
  dx: number;
  dy: number;
}

/** By least squares. */
function fitView(matches: readonly Match[]): View {
  let [fromX, fromY, toX, toY] = [0, 0, 0, 0];
  for (const { from, to } of matches) {
    fromX += from.x / matches.length;
    fromY += from.y / matches.length;
    toX += to.x / matches.length;
    toY += to.y / matches.length;
  }
  let [along, across, spread] = [0, 0, 0];
  for (const { from, to } of matches) {
    along += (from.x - fromX) * (to.x - toX) + (from.y - fromY) * (to.y - toY);
    across += (from.x - fromX) * (to.y - toY) - (from.y - fromY) * (to.x - toX);
    spread += (from.x - fromX) ** 2 + (from.y - fromY) ** 2;
  }
  const [a, b] = [along / spread, across / spread];
  return { a, b, dx: toX - a * fromX + b * fromY, dy: toY - b * fromX - a * fromY };
}

function isPlausible({ a, b }: View): boolean {
  return a >= SCALES.least && a <= SCALES.most && Math.abs(b / a) <= MOST_ROLL_RAD;
}

/** One for each landmark at most. `matches` holds those of a landmark together. */
function votersFor({ a, b, dx, dy }: View, matches: readonly Match[]): Match[] {
  const voters: Match[] = [];
  let lastVoter: Landmark | null = null;
  for (let index = 0; index < matches.length; index++) {
    const { from, to } = matches[index]!;
    const missX = a * from.x - b * from.y + dx - to.x;
    if (missX > VOTE_RADIUS_PX || missX < -VOTE_RADIUS_PX || from === lastVoter) continue;
    if (Math.hypot(missX, b * from.x + a * from.y + dy - to.y) > VOTE_RADIUS_PX) continue;
    voters.push(matches[index]!);
    lastVoter = from;
  }
  return voters;
}

function* matchLandmarks(landmarks: readonly Landmark[], photo: Pyramid): Sliced<Match[]> {
  const image = yield* searchable(photo[2]);
  const reach = { x: REACH.x * image.width, y: REACH.y * image.height };
  const matches: Match[] = [];
  for (const from of landmarks) {
    const around = { x: from.x / SHRINK, y: from.y / SHRINK };
    const search = { around, reach, leastScore: LEAST_MATCH_SCORE };
    const peaks = yield* findPeaks(image, from.template, search);
    for (const { x, y, score } of spacedOut(peaks, PATCH_PX / 2, MATCHES_EACH)) {
      const vote = ((1.02 - peaks[0]!.score) / (1.02 - score)) ** 2;
      matches.push({ from, to: { x: x * SHRINK, y: y * SHRINK }, score, vote });
    }
  }
  return matches;
}

/** Where the subject's centre should be, which may lie outside the photo. */
export interface Prediction extends Point {
  scale: number;
  votes: number;
}

/** Those with the most votes first. */
export function* predictPlaces(
  landmarks: readonly Landmark[],
  subject: Point,
  photo: Pyramid,
): Sliced<Prediction[]> {
  const matches = yield* matchLandmarks(landmarks, photo);
  const proposers = [...matches].sort((one, other) => other.score - one.score).slice(0, PROPOSERS);
  const predictions: Prediction[] = [];
  for (const [index, one] of proposers.entries()) {
    for (const other of proposers.slice(0, index)) {
      const baselinePx = Math.hypot(one.from.x - other.from.x, one.from.y - other.from.y);
      const proposed = baselinePx >= LEAST_BASELINE_PX && fitView([one, other]);
      if (!proposed || !isPlausible(proposed)) continue;
      const voters = votersFor(proposed, matches);
      const fitted = fitView(voters);
      const { a, b, dx, dy } = isPlausible(fitted) ? fitted : proposed;
      const [x, y] = [a * subject.x - b * subject.y + dx, b * subject.x + a * subject.y + dy];
      const votes = voters.reduce((sum, { vote }) => sum + vote, 0);
      predictions.push({ x, y, scale: Math.hypot(a, b), votes });
    }
    yield;
  }
  return predictions.sort((one, other) => other.votes - one.votes);
}
