/* Fits a box to what it shows in a photo: affine Lucas-Kanade, in its inverse compositional form. */
import { type Placement, type Pyramid, sample, scaled } from './grey';
import { dot, invert, times } from './numbers';
import { clamp } from '../../base/geometry/pose';
import type { Sliced } from '../../base/time/slices';

const GRID_SIDES = [12, 24];
const MOST_ITERATIONS = 8;
/** Of the box's half size. A smaller step ends the fit. */
const SETTLED_STEP = 0.01;
/** Holds back what the pattern leaves open, such as the roll of a round dial. */
const DAMPING = 0.02;
const LEAST_CORE_CONTRAST = 0.6;
const HOPELESS_CORRELATION = 0.5;
const PARAMETERS = 6;
/** A camera on a robot hardly rolls, and a dial must not be turned to follow its needle. */
const MOST_SKEW = 0.1;

/** With less of a box inside the photo, any pattern would fit. */
const LEAST_SHARE_IN_VIEW = 0.4;

/** The marked box on a square grid, with how each sample changes under each of the six parameters. */
interface Grid {
  side: number;
  values: Float32Array;
  slopes: Float32Array[];
  inverseHessian: number[][];
}

export interface Pattern {
  /** Coarse to fine. */
  grids: Grid[];
  /** The part of the box that a fit is scored on, as a share of its size, and what that shows. */
  core: { share: number; side: number; values: Float32Array };
}

function* gridOf(reference: Pyramid, box: Placement, side: number): Sliced<Grid> {
  const values = sample(reference, box, side, side);
  const slopes = Array.from({ length: PARAMETERS }, () => new Float32Array(values.length));
  for (let row = 1; row < side - 1; row++) {
    for (let column = 1; column < side - 1; column++) {
      const at = row * side + column;
      const [u, v] = [(2 * column + 1) / side - 1, (2 * row + 1) / side - 1];
      const du = ((values[at + 1]! - values[at - 1]!) * side) / 4 || 0;
      const dv = ((values[at + side]! - values[at - side]!) * side) / 4 || 0;
      [du, dv, du * u, dv * u, du * v, dv * v].forEach(
        (slope, index) => (slopes[index]![at] = slope),
      );
    }
  }
  yield;
  const hessian = slopes.map((one) => slopes.map((other) => dot(one, other)));
  const damping = DAMPING * (hessian[0]![0]! + hessian[1]![1]!) + 1;
  hessian.forEach((row, index) => (row[index]! += index < 2 ? damping / 10 : damping));
  return { side, values, slopes, inverseHessian: invert(hessian) };
}

/** The margin helps to place the box. It is scored only where the box itself is nearly blank. */
export function* patternOf(
  reference: Pyramid,
  box: Placement,
  markedShare: number,
): Sliced<Pattern> {
  const grids: Grid[] = [];
  for (const side of GRID_SIDES) grids.push(yield* gridOf(reference, box, side));
  const { side, values: padded } = grids.at(-1)!;
  const marked = sample(reference, scaled(box, markedShare), side, side);
  const isBlank = compare(marked, padded).gain < LEAST_CORE_CONTRAST;
  return {
    grids,
    core: {
      side,
      ...(isBlank ? { share: 1, values: padded } : { share: markedShare, values: marked }),
    },
  };
}

interface Comparison {
  correlation: number;
  shareInView: number;
  /** `seen * gain + bias` has the brightness and contrast of the marked box. */
  gain: number;
  bias: number;
}

function compare(marked: Float32Array, seen: Float32Array): Comparison {
  let [count, sumM, sumS, sumMM, sumSS, sumMS] = [0, 0, 0, 0, 0, 0];
  for (let at = 0; at < seen.length; at++) {
    const m = marked[at]!;
    const s = seen[at]!;
    // Only NaN, which is outside the photo, differs from itself.
    if (s !== s || m !== m) continue;
    count++;
    sumM += m;
    sumS += s;
    sumMM += m * m;
    sumSS += s * s;
    sumMS += m * s;
  }
  const spreadM = Math.sqrt(sumMM - (sumM * sumM) / count);
  const spreadS = Math.sqrt(sumSS - (sumS * sumS) / count);
  const gain = spreadM / spreadS;
  return {
    correlation: (sumMS - (sumM * sumS) / count) / (spreadM * spreadS) || 0,
    shareInView: count / seen.length,
    gain,
    bias: (sumM - gain * sumS) / count,
  };
}

/** Two round things of a size have much the same greys, and different edges. */
function edgeCorrelation({ side, values }: Pattern['core'], seen: Float32Array): number {
  let [both, ofMarked, ofSeen] = [0, 0, 0];
  for (const step of [1, side]) {
    for (let at = 0; at < seen.length - step; at++) {
      const seenSlope = seen[at + step]! - seen[at]!;
      const markedSlope = values[at + step]! - values[at]!;
      if (Number.isNaN(seenSlope + markedSlope) || (step === 1 && at % side === side - 1)) continue;
      both += markedSlope * seenSlope;
      ofMarked += markedSlope * markedSlope;
      ofSeen += seenSlope * seenSlope;
    }
  }
  return both / Math.sqrt(ofMarked * ofSeen) || 0;
}

/** The change that would take the marked box to what is seen, in halves of the box's size. */
function nextStep(grid: Grid, seen: Float32Array, { gain, bias }: Comparison): number[] {
  const errors = new Float32Array(seen.length);
  for (let at = 0; at < seen.length; at++)
    errors[at] = seen[at]! * gain + bias - grid.values[at]! || 0;
  const pulls = grid.slopes.map((slope) => dot(slope, errors));
  return times(grid.inverseHessian, pulls);
}

/** Applies the inverse of the step, to first order. */
function undo({ x, y, acrossX, acrossY, downX, downY }: Placement, step: number[]): Placement {
  const [u = 0, v = 0, uu = 0, vu = 0, uv = 0, vv = 0] = step;
  return {
    x: x - acrossX * u - downX * v,
    y: y - acrossY * u - downY * v,
    acrossX: acrossX - acrossX * uu - downX * vu,
    acrossY: clamp(acrossY - acrossY * uu - downY * vu, -MOST_SKEW * acrossX, MOST_SKEW * acrossX),
    downX: clamp(downX - acrossX * uv - downX * vv, -MOST_SKEW * downY, MOST_SKEW * downY),
    downY: downY - acrossY * uv - downY * vv,
  };
}

export interface Fit extends Placement {
  greyScore: number;
  edgeScore: number;
}

/** Null where the box has left the photo, or is plainly on something else. */
export function* align(
  { grids, core }: Pattern,
  photo: Pyramid,
  start: Placement,
): Sliced<Fit | null> {
  let place = start;
  for (const grid of grids) {
    let correlation = 0;
    for (
      let count = 0, stepSize = Infinity;
      count < MOST_ITERATIONS && stepSize > SETTLED_STEP;
      count++
    ) {
      const seen = sample(photo, place, grid.side, grid.side);
      const comparison = compare(grid.values, seen);
      if (comparison.shareInView < LEAST_SHARE_IN_VIEW) return null;
      const step = nextStep(grid, seen, comparison);
      [place, stepSize, correlation] = [
        undo(place, step),
        Math.hypot(...step),
        comparison.correlation,
      ];
      yield;
    }
    if (correlation < HOPELESS_CORRELATION) return null;
  }
  const seen = sample(photo, scaled(place, core.share), core.side, core.side);
  return {
    ...place,
    greyScore: compare(core.values, seen).correlation,
    edgeScore: edgeCorrelation(core, seen),
  };
}
