/*
 * Finds the box that was marked on a reference in a later photo. The surroundings predict its place,
 * and the subject confirms it. Where the two disagree it declines, since a wrong crop is a wrong gauge.
 */
import { align, type Fit, type Pattern, patternOf } from './align';
import { findPeaks, searchable, spacedOut, templateOf } from './correlate';
import { type Face, studyFace } from './face';
import { findByFace } from './findByFace';
import {
  type Grey,
  type Placement,
  type Pyramid,
  resize,
  sample,
  scaled,
  SEARCH_WIDTH_PX,
} from './grey';
import { chooseLandmarks, type Landmark, type Prediction, predictPlaces } from './landmarks';
import { boxWarp } from './warp';
import { clamp, type Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { Box } from '../../model/photo';

/** The least correlations of greys and of edges. */
const SCORES = {
  lookAlike: { grey: 0.7, edge: 0.4 },
  whereExpected: { grey: 0.8, edge: 0.3 },
  /** On a bare wall there is nothing but the subject to go by. */
  withoutLandmarks: { grey: 0.85, edge: 0.5 },
  /** Higher than another gauge of the same make reaches. */
  anywhere: { grey: 0.9, edge: 0.8 },
};
type Scores = (typeof SCORES)['anywhere'];

/** The box is searched for with a margin, since a tight one has half its outline outside it. */
const PADDED = 1.15;
const TEMPLATE_SIDE_PX = 11;
const TEMPLATE_SCALES = [0.82, 1, 1.22];
const LEAST_TEMPLATE_SCORE = 0.45;
/** `reach` is up and down, in heights of the photo: a robot's camera hardly tilts. */
const IN_PHOTO = { candidates: 5, reach: 0.25 };
const IN_REFERENCE = { candidates: 12, reach: 0.5 };
const SIZES = { least: 0.6, most: 1.7, mostStretch: 1.4 };

const LEAST_VOTES = 5;
const SURE_VOTES = 10;
/** How far a near subject can shift against its surroundings. Few votes can be chance, and get less. */
const MISS = { leastPx: 10, mostPx: 42, fullVotes: 16 };
const BESIDE_LOOK_ALIKE = { leadOverRival: 1.5, mostMissOfGap: 0.3 };
/** A fit with edges this much more alike than a look-alike's is something else than that. */
const CLEAR_EDGE_LEAD = 0.15;
/** Where the best fit was declined, one this much worse is no safer. */
const MOST_EDGE_LAG = 0.2;
const LEAST_SHARE_IN_VIEW = 0.87;
const LEAST_FACE_PX = 40;
const LEAST_SHARPNESS = 0.6;

/** All that is worked out once from a reference. */
export interface Subject {
  reference: Pyramid;
  box: Placement;
  pattern: Pattern;
  /** Null where the subject is too small for its print to show. */
  face: Face | null;
  landmarks: Landmark[];
  /** What else in the reference could be taken for it, the most alike first. */
  lookAlikes: Fit[];
  /** From the subject to the most alike, unless it has another on its other side. A pair is no row. */
  twin: (Point & { isPair: boolean }) | null;
}

export type Finding =
  | { kind: 'found'; box: Box; isBlurred: boolean }
  | { kind: 'cutOff' }
  /** `expectedBox` is where the surroundings, or a faint match of its print, put it. */
  | { kind: 'unconfirmed'; expectedBox: Box | null };

const gapPx = (one: Point, other: Point): number => Math.hypot(one.x - other.x, one.y - other.y);

const sidePx = ({ acrossX, acrossY, downX, downY }: Placement): number =>
  2 * Math.sqrt(Math.abs(acrossX * downY - acrossY * downX));

function placedAt(box: Placement, { x, y }: Point, scale: number): Placement {
  return { ...scaled(box, scale), x, y };
}

const reaches = (fit: Fit, { grey, edge }: Scores): boolean =>
  fit.greyScore >= grey && fit.edgeScore >= edge;

const bestFirst = (one: Fit, other: Fit): number =>
  other.greyScore + other.edgeScore - one.greyScore - one.edgeScore;

/** Null where only a box bent out of shape fits there. */
function* fitAt(subject: Subject, photo: Pyramid, start: Placement): Sliced<Fit | null> {
  const fit = yield* align(subject.pattern, photo, start);
  if (!fit) return null;
  const scales = [fit.acrossX / subject.box.acrossX, fit.downY / subject.box.downY];
  const [least, most] = [Math.min(...scales), Math.max(...scales)];
  const isInShape = least >= SIZES.least && most <= Math.min(SIZES.most, least * SIZES.mostStretch);
  return isInShape ? fit : null;
}

/** The places that look most like the subject, at about this scale. */
function* fitCandidates(
  subject: Subject,
  photo: Pyramid,
  scale: number,
  { candidates, reach }: typeof IN_PHOTO,
): Sliced<Fit[]> {
  const { reference, box } = subject;
  const width = Math.round(
    clamp((SEARCH_WIDTH_PX * TEMPLATE_SIDE_PX) / (sidePx(box) * scale), 16, SEARCH_WIDTH_PX / 2),
  );
  const shrink = width / SEARCH_WIDTH_PX;
  const level = photo.findLast((grey) => grey.width >= width)!;
  const image = yield* searchable(yield* resize(level, width));
  const starts: (Placement & { score: number })[] = [];
  for (const factor of TEMPLATE_SCALES) {
    const pixelsFor = (halfPx: number): number =>
      Math.max(3, Math.round(2 * halfPx * scale * factor * shrink));
    const columns = pixelsFor(box.acrossX);
    const template = templateOf(sample(reference, box, columns, pixelsFor(box.downY)), columns);
    const peaks = yield* findPeaks(image, template, {
      around: { x: 0, y: box.y * shrink },
      reach: { x: width, y: reach * image.height },
      leastScore: LEAST_TEMPLATE_SCORE,
    });
    for (const { x, y, score } of peaks) {
      starts.push({ ...placedAt(box, { x: x / shrink, y: y / shrink }, scale * factor), score });
    }
  }
  starts.sort((one, other) => other.score - one.score);
  const fits: (Fit | null)[] = [];
  for (const start of spacedOut(starts, sidePx(box) / 3, candidates)) {
    fits.push(yield* fitAt(subject, photo, start));
  }
  return fits.filter((fit) => fit !== null).sort(bestFirst);
}

export function* studySubject(reference: Pyramid, marked: Box): Sliced<Subject> {
  const { width, height } = reference[0];
  const box: Placement = {
    x: ((marked.left + marked.right) * width) / 2,
    y: ((marked.top + marked.bottom) * height) / 2,
    acrossX: ((marked.right - marked.left) * width * PADDED) / 2,
    acrossY: 0,
    downX: 0,
    downY: ((marked.bottom - marked.top) * height * PADDED) / 2,
  };
  const pattern = yield* patternOf(reference, box, 1 / PADDED);
  const landmarks = yield* chooseLandmarks(reference, box);
  const face =
    sidePx(box) < LEAST_FACE_PX
      ? null
      : yield* studyFace(reference, boxWarp(box, box.acrossX / PADDED, box.downY / PADDED));
  const alone: Subject = { reference, box, pattern, face, landmarks, lookAlikes: [], twin: null };
  const lookAlikes = (yield* fitCandidates(alone, reference, 1, IN_REFERENCE)).filter(
    (fit) => reaches(fit, SCORES.lookAlike) && gapPx(fit, box) > sidePx(box) / 3,
  );
  const [twin] = lookAlikes;
  if (!twin) return alone;
  const toTwin = { x: twin.x - box.x, y: twin.y - box.y };
  const isBeside = gapPx(twin, box) >= (2 * Math.min(box.acrossX, box.downY)) / PADDED;
  if (!isBeside || (yield* hasNeighbour(alone, reference, box, toTwin, -1))) {
    return { ...alone, lookAlikes };
  }
  let isPair = true;
  for (const other of lookAlikes) {
    isPair &&= !(yield* hasNeighbour(alone, reference, other, toTwin, 1));
  }
  return { ...alone, lookAlikes, twin: { ...toTwin, isPair } };
}

function beside(subject: Subject, place: Placement, { x, y }: Point, direction: 1 | -1): Placement {
  const scale = (direction * sidePx(place)) / sidePx(subject.box);
  return { ...place, x: place.x + scale * x, y: place.y + scale * y };
}

function* hasNeighbour(
  subject: Subject,
  photo: Pyramid,
  place: Placement,
  offset: Point,
  direction: 1 | -1,
): Sliced<boolean> {
  const start = beside(subject, place, offset, direction);
  const fit = yield* fitAt(subject, photo, start);
  return fit !== null && reaches(fit, SCORES.lookAlike) && gapPx(fit, start) < sidePx(place) / 3;
}

/** Whether the surroundings tell this place from that of each look-alike. */
function isSingledOut(subject: Subject, fit: Fit, predictions: readonly Prediction[]): boolean {
  const { leadOverRival, mostMissOfGap } = BESIDE_LOOK_ALIKE;
  const [best] = predictions;
  return subject.lookAlikes.every((lookAlike) => {
    if (!best) return false;
    const apartPx = gapPx(lookAlike, subject.box) * best.scale;
    if (fit.edgeScore >= lookAlike.edgeScore + CLEAR_EDGE_LEAD)
      return gapPx(fit, best) <= apartPx / 2;
    const rival = predictions.find((other) => gapPx(other, best) > apartPx / 2);
    const isSure = best.votes >= Math.max(SURE_VOTES, leadOverRival * (rival?.votes ?? 0));
    return isSure && gapPx(fit, best) <= mostMissOfGap * apartPx;
  });
}

/** Whether the fit is where the surroundings say that the subject is. */
function isWhereExpected(fit: Fit, best: Prediction): boolean {
  const trust = reaches(fit, SCORES.anywhere) ? 1 : (best.votes / MISS.fullVotes) ** 2;
  return gapPx(fit, best) <= clamp(trust * MISS.mostPx, MISS.leastPx, MISS.mostPx);
}

/** Anywhere else it needs a better score, and surroundings that are not sure of another place. */
function fitsElsewhere(subject: Subject, fit: Fit, best: Prediction | undefined): boolean {
  const isBare = subject.landmarks.length < 2 * LEAST_VOTES;
  const least = isBare ? SCORES.withoutLandmarks : SCORES.anywhere;
  return reaches(fit, least) && (best?.votes ?? 0) < SURE_VOTES;
}

function* isTheSubject(
  subject: Subject,
  photo: Pyramid,
  fit: Fit,
  predictions: readonly Prediction[],
): Sliced<boolean> {
  const [best] = predictions;
  const isExpected = !!best && isWhereExpected(fit, best);
  const fits = isExpected ? reaches(fit, SCORES.whereExpected) : fitsElsewhere(subject, fit, best);
  if (!fits) return false;
  const { twin } = subject;
  if (!twin) return isSingledOut(subject, fit, predictions);
  // Of a pair, the subject has its twin on one side and nothing like it on the other. That holds
  // also where the surroundings are far behind, and so have shifted against it.
  if (yield* hasNeighbour(subject, photo, fit, twin, -1)) return false;
  if (isSingledOut(subject, fit, predictions)) return true;
  if (!twin.isPair) return false;
  const otherSide = beside(subject, fit, twin, -1);
  const isOtherSideRuledOut =
    shareInView(otherSide, photo[0]) >= LEAST_SHARE_IN_VIEW ||
    (isExpected && gapPx(best, fit) < gapPx(best, otherSide));
  return isOtherSideRuledOut && (yield* hasNeighbour(subject, photo, fit, twin, 1));
}

function shareInView({ x, y, acrossX, downY }: Placement, { width, height }: Grey): number {
  const along = (centre: number, half: number, end: number): number =>
    (clamp(centre + half, 0, end) - clamp(centre - half, 0, end)) / (2 * half);
  return along(x, acrossX, width) * along(y, downY, height);
}

/** The finest detail against the next coarser, so that light and contrast do not count. */
function sharpness(
  [{ width, height, values }]: Pyramid,
  { x, y, acrossX, downY }: Placement,
): number {
  const [left, right] = [Math.max(2, Math.round(x - acrossX)), Math.min(width - 2, x + acrossX)];
  const rowStep = Math.ceil(downY / 16);
  let [fine, coarse] = [0, 1];
  for (
    let row = Math.max(0, Math.round(y - downY));
    row < Math.min(height, y + downY);
    row += rowStep
  ) {
    for (let at = row * width + left; at < row * width + right; at++) {
      fine += (values[at - 1]! - 2 * values[at]! + values[at + 1]!) ** 2;
      coarse += (values[at + 2]! - values[at - 2]!) ** 2;
    }
  }
  return Math.sqrt(fine / coarse);
}

/** Null where too little of it is in the photo. */
function markedBoxAt(place: Placement, photo: Grey): Box | null {
  const marked = scaled(place, 1 / PADDED);
  if (shareInView(marked, photo) < LEAST_SHARE_IN_VIEW) return null;
  const { x, y, acrossX, downY } = marked;
  return {
    left: (x - acrossX) / photo.width,
    top: (y - downY) / photo.height,
    right: (x + acrossX) / photo.width,
    bottom: (y + downY) / photo.height,
  };
}

function findingOf(subject: Subject, photo: Pyramid, place: Placement): Finding {
  const box = markedBoxAt(place, photo[0]);
  if (!box) return { kind: 'cutOff' };
  const isBlurred =
    sharpness(photo, place) < LEAST_SHARPNESS * sharpness(subject.reference, subject.box);
  return { kind: 'found', box, isBlurred };
}

/** Light changes a subject's greys, and not its print. A look-alike has the same print, though. */
function* findingByFace(
  subject: Subject,
  photo: Pyramid,
  sure: Placement | undefined,
): Sliced<Finding | null> {
  const { face, box, lookAlikes } = subject;
  if (!face || lookAlikes.length > 0) return null;
  const reach = sure && { x: MISS.mostPx, y: MISS.mostPx };
  const place = yield* findByFace(face, photo, scaled(sure ?? box, 1 / PADDED), reach);
  if (!place) return null;
  const padded = scaled(place, PADDED);
  if (place.isSure) return findingOf(subject, photo, padded);
  return { kind: 'unconfirmed', expectedBox: markedBoxAt(padded, photo[0]) };
}

function missing(photo: Grey, expected?: Placement, sure?: Placement): Finding {
  if (expected && !markedBoxAt(expected, photo)) return { kind: 'cutOff' };
  return { kind: 'unconfirmed', expectedBox: sure ? markedBoxAt(sure, photo) : null };
}

export function* findSubject(subject: Subject, photo: Pyramid): Sliced<Finding> {
  const { box, landmarks } = subject;
  const predictions = yield* predictPlaces(landmarks, box, photo);
  const best = predictions.find(({ votes }) => votes >= LEAST_VOTES);
  const expected = best && placedAt(box, best, best.scale);
  const fits = yield* fitCandidates(subject, photo, best?.scale ?? 1, IN_PHOTO);
  const expectedFit = expected && (yield* fitAt(subject, photo, expected));
  if (expectedFit) fits.push(expectedFit);
  fits.sort(bestFirst);
  for (const fit of fits) {
    if (fit.edgeScore < fits[0]!.edgeScore - MOST_EDGE_LAG) continue;
    if (yield* isTheSubject(subject, photo, fit, best ? predictions : []))
      return findingOf(subject, photo, fit);
  }
  const sure = best && best.votes >= SURE_VOTES ? expected : undefined;
  return (yield* findingByFace(subject, photo, sure)) ?? missing(photo[0], expected, sure);
}
