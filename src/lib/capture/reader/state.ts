/* The state of a lamp or a lever: that of the confirmed photo which it is most like, if clearly so. */
import type { Cutout, CutoutSize } from './cutout';
import { angleBetween } from './rays';
import type { Sliced } from '../../base/time/slices';
import type { StateAnswer } from '../../model/dial';
import { BRIGHTNESS, greyOf, type Mix } from '../pixels';
import { levelsOf } from '../subject/grey';
import { bestOf, dot, meanOf, quantile } from '../subject/numbers';
import { warped } from '../subject/warp';

export const STATE_CUTOUT: CutoutSize = { margin: 0.3, boxSidePx: 48 };

const SIDE = 12;
/** Red against green, and yellow against blue. */
const HUES: Mix[] = [
  [0.5, -0.5, 0],
  [0.25, 0.25, -0.5],
];
/** A look with less than this in its usual cell counts as blank, and is not made bolder. */
const FAINT = { colour: 1, shape: 4 };
/** Of a glow, in its strongest cells. */
const LEAST_GLOW = 6;
const MOST_HUE_GAP_RAD = 0.3;
/** Distances between looks run from 0 to 2. */
const MOST_DISTANCE = { colour: 0.95, shape: 0.55 };
const MOST_SHARE_OF_NEXT = 0.62;
/** Nearer than this to two states, a look differs from one of them only by noise. */
const LEAST_GAP = 0.3;

type Aspect = keyof typeof MOST_DISTANCE;
const ASPECTS: Aspect[] = ['colour', 'shape'];

export interface Look extends Record<Aspect, number[]> {
  /** Null where nothing in it has a colour of its own. */
  hueRad: number | null;
}

export interface Example {
  state: string;
  look: Look;
}

/** Each cell with those around it, so that a box found a little off does no harm. */
function softened(cells: readonly number[], side: number): number[] {
  const pass = (values: readonly number[], step: number): number[] =>
    values.map((value, at) => {
      const place = Math.floor(at / step) % side;
      const before = place > 0 ? values[at - step]! : value;
      return (before + 2 * value + (place < side - 1 ? values[at + step]! : value)) / 4;
    });
  return pass(pass(cells, 1), side);
}

function levelled(cells: readonly number[], faint: number): number[] {
  const size = Math.sqrt(dot(cells, cells) + cells.length * faint ** 2);
  return cells.map((cell) => cell / size);
}

export function* lookOf({ pixels, box }: Cutout): Sliced<Look> {
  const planes: number[][] = [];
  for (const mix of [BRIGHTNESS, ...HUES]) {
    const grey = yield* greyOf(pixels, mix);
    // The room's light tints the surroundings as it does the subject.
    const usual = quantile(grey.values, 0.5);
    const { values } = warped(yield* levelsOf(grey), box, SIDE, SIDE);
    planes.push(Array.from(values, (value) => value - usual));
  }
  const [light = [], red = [], yellow = []] = planes;
  const strengths = red.map((cell, at) => Math.hypot(cell, yellow[at]!));
  const strongest = Math.max(...strengths);
  const weights = strengths.map((strength) => (strength / strongest || 0) ** 2);
  const glow = [red, yellow].flatMap((plane) =>
    softened(
      softened(
        plane.map((cell, at) => cell * Math.sqrt(weights[at]!)),
        SIDE,
      ),
      SIDE,
    ),
  );
  const mean = meanOf(light);
  return {
    colour: levelled(glow, FAINT.colour / 4),
    shape: levelled(
      softened(
        light.map((cell) => cell - mean),
        SIDE,
      ),
      FAINT.shape,
    ),
    hueRad: strongest < LEAST_GLOW ? null : Math.atan2(dot(yellow, weights), dot(red, weights)),
  };
}

function distance(one: Look, other: Look, aspect: Aspect): number {
  const gaps = one[aspect].map((cell, at) => cell - other[aspect][at]!);
  return Math.sqrt(dot(gaps, gaps));
}

/** The state that this aspect speaks for, if it speaks clearly. */
function clearState(examples: readonly Example[], look: Look, aspect: Aspect): string | null {
  const gapTo = (example: Example): number => distance(look, example.look, aspect);
  const nearest = bestOf(examples, (example) => -gapTo(example));
  const next = Math.min(...examples.filter(({ state }) => state !== nearest.state).map(gapTo));
  const isClear = gapTo(nearest) <= Math.min(MOST_DISTANCE[aspect], MOST_SHARE_OF_NEXT * next);
  return isClear && next >= LEAST_GAP ? nearest.state : null;
}

/** Whether the photos of each state are more like each other than like another state's. */
function tellsApart(examples: readonly Example[], aspect: Aspect): boolean {
  return examples.every(({ state, look }) => {
    const others = examples.filter((example) => example.look !== look);
    const isAlone = others.every((example) => example.state !== state);
    return (
      isAlone || bestOf(others, (other) => -distance(look, other.look, aspect)).state === state
    );
  });
}

/** An amber lamp is nearer to red than to green, and is neither. */
function isTaughtHue(examples: readonly Example[], { hueRad }: Look): boolean {
  return examples.some(({ look }) =>
    hueRad === null || look.hueRad === null
      ? hueRad === look.hueRad
      : angleBetween(hueRad, look.hueRad) <= MOST_HUE_GAP_RAD,
  );
}

/**
 * `isConfirmed` is false where only its surroundings say that the subject is there. It then has to
 * have a taught shape too, since a covered lamp has the colour of one that is off.
 */
export function stateOf(
  examples: readonly Example[],
  look: Look,
  isConfirmed: boolean,
): StateAnswer {
  if (new Set(examples.map(({ state }) => state)).size < 2)
    return { kind: 'declined', reason: 'tooFewExamples' };
  const named = ASPECTS.filter((aspect) => tellsApart(examples, aspect)).flatMap(
    (aspect) => clearState(examples, look, aspect) ?? [],
  );
  const [state] = named;
  const alike = examples.filter((example) => example.state === state);
  const hasItsShape = alike.some(
    (each) => distance(look, each.look, 'shape') <= MOST_DISTANCE.shape,
  );
  const isSure =
    new Set(named).size === 1 && isTaughtHue(alike, look) && (isConfirmed || hasItsShape);
  return isSure ? { kind: 'state', state: state! } : { kind: 'declined', reason: 'unsure' };
}
