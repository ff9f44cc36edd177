/* A dial's scale: the plane in which it is a circle of radius 1 about the hub, and its values there. */
import { clamp, type Point } from '../../base/geometry/pose';
import { dot, invert, meanOf, times } from '../subject/numbers';
import { inverseOf, project, type Warp } from '../subject/warp';

const TURN_RAD = 2 * Math.PI;
/** Marks on a short arc leave the ellipse open, so it is drawn towards a circle. */
const ROUNDNESS = 0.02;
/** How far a mark may lie off the ellipse, as a share of its radius. */
const MOST_MARK_MISS = 0.25;
/** Between any two stretches of the scale, in angle for each unit. More is a slip of the finger. */
const MOST_UNEVENNESS = 6;
/** Of the scale. A needle on its rest, or on the last mark, may be seen this far beyond it. */
const MOST_OVERHANG = 0.025;

export interface DialScale {
  /** From the dial's plane to the reference's pixels. */
  plane: Warp;
  /** By rising value. The angles go one way round, without a jump. */
  marks: { angleRad: number; value: number }[];
}

const forwards = (angleRad: number): number => ((angleRad % TURN_RAD) + TURN_RAD) % TURN_RAD;

/** The ellipse about the hub that passes nearest the marks. */
function planeOf(hub: Point, marks: readonly Point[]): Warp {
  const radius = meanOf(marks.map(({ x, y }) => Math.hypot(x - hub.x, y - hub.y)));
  const spots = marks.map(({ x, y }) => ({ x: (x - hub.x) / radius, y: (y - hub.y) / radius }));
  const terms = [
    spots.map(({ x, y }) => x * x + y * y),
    spots.map(({ x, y }) => x * x - y * y),
    spots.map(({ x, y }) => 2 * x * y),
  ];
  const normal = terms.map((one, row) =>
    terms.map((other, column) => dot(one, other) + (row > 0 && row === column ? ROUNDNESS : 0)),
  );
  const sums = terms.map((term) => meanOf(term) * term.length);
  const [round = 0, wide = 0, skew = 0] = times(invert(normal), sums);
  // The square root of the ellipse's matrix takes it to a circle.
  const root = Math.sqrt(round ** 2 - wide ** 2 - skew ** 2);
  const by = 1 / (radius * Math.sqrt(2 * (round + root)));
  const [a, b, d] = [by * (round + wide + root), by * skew, by * (round - wide + root)];
  return inverseOf([a, b, -a * hub.x - b * hub.y, b, d, -b * hub.x - d * hub.y, 0, 0, 1]);
}

/** Null where the marks make no scale: out of order, of one value, or not around the hub. */
export function scaleOf(
  hub: Point,
  given: readonly (Point & { value: number })[],
): DialScale | null {
  if (given.length < 3) return null;
  const sorted = [...given].sort((one, other) => one.value - other.value);
  const plane = planeOf(hub, sorted);
  const spots = sorted.map((mark) => project(inverseOf(plane), mark));
  if (!spots.every(({ x, y }) => Math.abs(Math.hypot(x, y) - 1) < MOST_MARK_MISS)) return null;
  const angles = spots.map(({ x, y }) => Math.atan2(y, x));
  for (const direction of [1, -1]) {
    const steps = angles.slice(1).map((angle, at) => forwards(direction * (angle - angles[at]!)));
    const paces = steps.map((step, at) => step / (sorted[at + 1]!.value - sorted[at]!.value));
    const isEven = Math.max(...paces) < MOST_UNEVENNESS * Math.min(...paces);
    if (!isEven || meanOf(steps) * steps.length > 1.02 * TURN_RAD) continue;
    let angleRad = angles[0]!;
    const marks = sorted.map(({ value }, at) => ({
      value,
      angleRad: (angleRad += direction * (steps[at - 1] ?? 0)),
    }));
    return { plane, marks };
  }
  return null;
}

type Mark = DialScale['marks'][number];

/** Straight between the marks, and on beyond the ends. */
function interpolate(
  { marks }: DialScale,
  from: keyof Mark,
  to: keyof Mark,
  given: number,
): number {
  const direction = Math.sign(marks[1]![from] - marks[0]![from]);
  const passed = marks.filter((mark) => direction * (given - mark[from]) > 0).length;
  const index = clamp(passed, 1, marks.length - 1);
  const [before, after] = [marks[index - 1]!, marks[index]!];
  return (
    before[to] + ((given - before[from]) / (after[from] - before[from])) * (after[to] - before[to])
  );
}

export const angleOf = (scale: DialScale, value: number): number =>
  interpolate(scale, 'value', 'angleRad', value);

export const spanOf = ({ marks }: DialScale): number => marks.at(-1)!.value - marks[0]!.value;

export type Pointing =
  { kind: 'value'; value: number } | { kind: 'offScale'; side: 'above' | 'below' };

/** A value has the last digit that is worth about a 500th of the scale. */
export function pointingAt(scale: DialScale, angleRad: number): Pointing {
  const [first, last] = [scale.marks[0]!, scale.marks.at(-1)!];
  const opposite = (first.angleRad + last.angleRad) / 2 - Math.PI;
  const value = interpolate(scale, 'angleRad', 'value', opposite + forwards(angleRad - opposite));
  const span = spanOf(scale);
  if (value > last.value + MOST_OVERHANG * span) return { kind: 'offScale', side: 'above' };
  if (value < first.value - MOST_OVERHANG * span) return { kind: 'offScale', side: 'below' };
  const decimals = clamp(Math.round(-Math.log10(span / 500)), 0, 20);
  return { kind: 'value', value: Number(value.toFixed(decimals)) + 0 };
}
