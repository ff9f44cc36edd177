/* Learns a dial from its reference, and reads later photos of it. It declines rather than guess. */
import type { Cutout, CutoutSize } from './cutout';
import { findNeedle } from './findNeedle';
import { isOnNeedle, learnNeedle, strongestLine, type TaughtNeedle } from './learnNeedle';
import { hasTaughtLettering } from './lettering';
import type { Line } from './rays';
import { angleOf, type DialScale, pointingAt, scaleOf } from './scale';
import type { Point } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';
import type { DeclineReason, Dial, DialAnswer, Needle } from '../../model/dial';
import { greyOf } from '../pixels';
import { type Face, findStarts, fitFace, studyFace } from '../subject/face';
import { levelsOf } from '../subject/grey';
import { compose, inverseOf, project, turnWarp, unitPx, type Warp } from '../subject/warp';

export const DIAL_CUTOUT: CutoutSize = { margin: 0.22, boxSidePx: 170 };

/** How far the needle may be from where the typed reading puts it. */
const TYPED_WITHIN_RAD = 0.2;
const LEAST_RADIUS_PX = 12;
const LEAST_PRINT_SCORE = 0.45;
/** The box that a search gives is rough. */
const BOX_SIZES = [1, 0.87, 1.15];
const MOST_STARTS = 4;
const BOX_REACH = 0.35;

export interface TaughtDial {
  scale: DialScale;
  needle: TaughtNeedle;
  face: Face;
  /** From the dial's plane to the face's square. */
  planeOnFace: Warp;
  /** The box's width over its height. */
  aspect: number;
}

/**
 * - `marks`: they make no scale around the hub.
 * - `tooSmall`: the dial has too few pixels.
 * - `noNeedle`: none that is long and clear enough points at the given reading.
 * - `ambiguous`: its ends look alike, or something else looks like it.
 */
export type DialTrouble = 'marks' | 'tooSmall' | 'noNeedle' | 'ambiguous';

function scaleIn(
  { fromPhoto }: Pick<Cutout, 'fromPhoto'>,
  { hub, marks }: Pick<Dial, 'hub' | 'marks'>,
): DialScale | null {
  const placed = marks.map((mark) => ({ ...project(fromPhoto, mark), value: mark.value }));
  return scaleOf(project(fromPhoto, hub), placed);
}

/**
 * A needle's direction is right where it stands above the face and is seen from aside. Where it
 * crosses the scale is right where the hub was tapped a little off. Half of each serves both.
 */
const pointedRad = ({ angleRad, miss }: Line): number => angleRad + Math.asin(miss) / 2;

function answerFor(scale: DialScale, line: Line, plane: Warp, cutout: Cutout): DialAnswer {
  const alongLine = compose(plane, turnWarp(line.angleRad));
  const spotAt = (x: number): Point =>
    project(inverseOf(cutout.fromPhoto), project(alongLine, { x, y: line.miss }));
  const needle: Needle = { from: spotAt(0), to: spotAt(1) };
  return { ...pointingAt(scale, pointedRad(line)), needle };
}

/** What the reference seems to show, for a person to confirm. Nothing is known of the needle yet. */
export function* proposeReading(
  reference: Cutout,
  dial: Pick<Dial, 'hub' | 'marks'>,
): Sliced<number | null> {
  const scale = scaleIn(reference, dial);
  if (!scale) return null;
  const isOnScale = (angleRad: number): boolean => pointingAt(scale, angleRad).kind === 'value';
  const { line } = yield* strongestLine(reference.pixels, scale.plane, isOnScale);
  const pointing = pointingAt(scale, pointedRad(line));
  return pointing.kind === 'value' ? pointing.value : null;
}

export function* learnDial(reference: Cutout, dial: Dial): Sliced<TaughtDial | DialTrouble> {
  const { pixels, box } = reference;
  const scale = scaleIn(reference, dial);
  if (!scale) return 'marks';
  if (unitPx(scale.plane) < LEAST_RADIUS_PX) return 'tooSmall';
  const near = { angleRad: angleOf(scale, dial.value), withinRad: TYPED_WITHIN_RAD };
  const needle = yield* learnNeedle(pixels, scale.plane, near);
  if (!needle) return 'noNeedle';
  const faceOnPlane = compose(inverseOf(scale.plane), box);
  const isNeedle = isOnNeedle(needle);
  const levels = yield* levelsOf(yield* greyOf(pixels));
  const face = yield* studyFace(levels, box, (spot) => !isNeedle(project(faceOnPlane, spot)));
  return { scale, needle, face, planeOnFace: inverseOf(faceOnPlane), aspect: box[0] / box[4] };
}

interface Sighted {
  /** From the dial's plane to the cutout. */
  plane: Warp;
  line: Line;
}

function* sight(taught: TaughtDial, { pixels, box }: Cutout): Sliced<Sighted | DeclineReason> {
  const [halfWidth, , x, , halfHeight, y] = box;
  const half = unitPx(box);
  const upright = Math.sqrt(taught.aspect);
  const levels = yield* levelsOf(yield* greyOf(pixels));
  const starts = yield* findStarts(taught.face, levels, {
    centre: { x, y },
    halfSizes: BOX_SIZES.flatMap((by) => [
      { x: by * halfWidth, y: by * halfHeight },
      { x: by * half * upright, y: (by * half) / upright },
    ]),
    reach: { x: BOX_REACH * half, y: BOX_REACH * half },
  });
  const fit = yield* fitFace(taught.face, levels, [box, ...starts.slice(0, MOST_STARTS)]);
  if (!fit || fit.printScore < LEAST_PRINT_SCORE) return 'noFace';
  const plane = compose(fit.warp, taught.planeOnFace);
  const ink = yield* greyOf(pixels, taught.needle.mix);
  const line = yield* findNeedle(taught.needle, { ink, plane }, fit);
  if (typeof line === 'string') return line;
  yield;
  const isNeedle = isOnNeedle({ ...taught.needle, line });
  return hasTaughtLettering(taught.face, fit, inverseOf(taught.planeOnFace), isNeedle)
    ? { plane, line }
    : 'noFace';
}

export function* readDial(taught: TaughtDial, photo: Cutout): Sliced<DialAnswer> {
  const seen = yield* sight(taught, photo);
  if (typeof seen === 'string') return { kind: 'declined', reason: seen };
  return answerFor(taught.scale, seen.line, seen.plane, photo);
}

/** The same dial as a new reference shows it. Null where that cannot be read. */
export function* carryDial(taught: TaughtDial, photo: Cutout): Sliced<Dial | null> {
  const seen = yield* sight(taught, photo);
  if (typeof seen === 'string') return null;
  const pointing = pointingAt(taught.scale, pointedRad(seen.line));
  if (pointing.kind !== 'value') return null;
  const toPhoto = compose(inverseOf(photo.fromPhoto), seen.plane);
  const marks = taught.scale.marks.map(({ angleRad, value }) => ({
    ...project(toPhoto, { x: Math.cos(angleRad), y: Math.sin(angleRad) }),
    value,
  }));
  return { hub: project(toPhoto, { x: 0, y: 0 }), marks, value: pointing.value };
}
