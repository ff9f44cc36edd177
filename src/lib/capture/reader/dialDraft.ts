/* A dial while it is being taught: what has been tapped and typed, and what the app makes of that. */
import { type DialScale, scaleOf } from './scale';
import type { Size } from '../../base/geometry/viewport';
import type { Dial, Spot } from '../../model/dial';
import { readingLimitField } from '../../model/mission';
import { parseReading } from '../../model/reading';
import type { Limits } from '../../model/scale';
import { wholeNumbers } from '../subject/numbers';
import { project } from '../subject/warp';

export const MARK_FIELDS = ['mark1', 'mark2', 'mark3', 'mark4', 'mark5'] as const;

export type DialField = (typeof MARK_FIELDS)[number] | 'reading' | keyof Limits;

export interface DialDraft {
  /** The hub, and then the marks from one end of the scale to the other. */
  spots: Spot[];
  typed: Record<DialField, string>;
}

export const SPOT_COUNT = 1 + MARK_FIELDS.length;

/** Of the scale: how far a tapped mark may be from the round value that is proposed for it. */
const MOST_ROUNDING = 0.02;
const ARC_STEPS = 48;

const textOf = (value: number | null | undefined): string => String(value ?? '');

/** Its own dial where it has one. Otherwise the ends of the scale that was taught before it. */
export function draftFor(
  own: Dial | null,
  before: Dial | null,
  { unit, low, high }: Limits,
): DialDraft {
  const isOwn = own?.marks.length === MARK_FIELDS.length;
  const marks = (isOwn ? own : before)?.marks ?? [];
  const inner = (index: number): string => (isOwn ? textOf(marks[index]!.value) : '');
  return {
    spots: isOwn ? [own.hub, ...marks] : [],
    typed: {
      mark1: textOf(marks[0]?.value),
      mark2: inner(1),
      mark3: inner(2),
      mark4: inner(3),
      mark5: textOf(marks.at(-1)?.value),
      reading: isOwn ? textOf(own.value) : '',
      unit,
      low: textOf(low),
      high: textOf(high),
    },
  };
}

function roundestNear(value: number, span: number): number {
  const size = 10 ** Math.floor(Math.log10(span));
  const steps = [1, 0.5, 0.2, 0.25, 0.1, 0.05, 0.02, 0.01].map((share) => share * size);
  const rounded = steps.map(
    (step) => Number((Math.round(value / step) * step).toPrecision(12)) + 0,
  );
  return rounded.find((each) => Math.abs(each - value) <= MOST_ROUNDING * span) ?? value;
}

/** The scale through the tapped marks, in the photo's pixels, as if they were numbered from 0. */
function tappedScale([hub, ...marks]: readonly Spot[], { width, height }: Size): DialScale | null {
  if (!hub || marks.length < MARK_FIELDS.length) return null;
  const inPixels = ({ x, y }: Spot): Spot => ({ x: x * width, y: y * height });
  return scaleOf(
    inPixels(hub),
    marks.map((mark, value) => ({ ...inPixels(mark), value })),
  );
}

function arcOf({ plane, marks }: DialScale, { width, height }: Size): Spot[] {
  const [first, last] = [marks[0]!.angleRad, marks.at(-1)!.angleRad];
  return wholeNumbers(0, ARC_STEPS).map((step) => {
    const angleRad = first + ((last - first) * step) / ARC_STEPS;
    const { x, y } = project(plane, { x: Math.cos(angleRad), y: Math.sin(angleRad) });
    return { x: x / width, y: y / height };
  });
}

/** Marks with no value typed get the one that an even scale would have there. */
function withProposals(given: (number | null)[], scale: DialScale | null): (number | null)[] {
  const [first = null, last = null] = [given[0], given.at(-1)];
  if (!scale || first === null || last === null || first === last) return given;
  const angles = scale.marks.map(({ angleRad }) => angleRad - scale.marks[0]!.angleRad);
  const evenAt = (index: number): number =>
    first + ((last - first) * angles[index]!) / angles.at(-1)!;
  return given.map((value, index) => value ?? roundestNear(evenAt(index), Math.abs(last - first)));
}

export interface CheckedDraft {
  /** For each mark, as typed or proposed. */
  values: (number | null)[];
  /** The scale's line on the photo. Empty until the marks make one. */
  arc: Spot[];
  fault: { field: DialField; message: string } | null;
  /** Null until all that it needs is there. */
  dial: (Omit<Dial, 'value'> & { value: number | null }) | null;
  limits: Limits;
}

export function checkDraft({ spots, typed }: DialDraft, photo: Size): CheckedDraft {
  const faults: NonNullable<CheckedDraft['fault']>[] = [];
  const unit = typed.unit.trim();
  const numberIn = (field: DialField): number | null => {
    const parsed = parseReading(typed[field], unit);
    const message =
      'error' in parsed
        ? parsed.error
        : readingLimitField.safeParse(parsed.value).error?.issues[0]?.message;
    if (message) faults.push({ field, message });
    return 'error' in parsed || message ? null : parsed.value;
  };
  const scale = tappedScale(spots, photo);
  const values = withProposals(MARK_FIELDS.map(numberIn), scale);
  const [value, low, high] = [numberIn('reading'), numberIn('low'), numberIn('high')];
  if (low !== null && high !== null && high < low)
    faults.push({ field: 'high', message: 'The high limit is below the low one' });
  const [hub, ...tapped] = spots;
  const marks = tapped.flatMap(({ x, y }, at) =>
    values[at] === null ? [] : { x, y, value: values[at]! },
  );
  // Marks that make no scale are tried all the same, so that the reader says what is wrong.
  const hasEnds = values[0] !== null && values.at(-1) !== null;
  const isComplete = hub && spots.length === SPOT_COUNT && hasEnds && faults.length === 0;
  return {
    values,
    arc: scale ? arcOf(scale, photo) : [],
    fault: faults[0] ?? null,
    dial: isComplete ? { hub, marks, value } : null,
    limits: { unit, low, high },
  };
}
