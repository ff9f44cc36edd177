/* What is read from a photo: whose counts, how it is typed and worded, and when it is flagged. */
import { optionalNumberField } from './fields';
import type { CapturedImage } from './photo';
import type { ReadingValue, Scale } from './scale';

/** With the unit and limits that it was made under. */
export interface Reading<Value extends ReadingValue = ReadingValue> extends Scale {
  photoId: string;
  takenAt: number;
  value: Value;
  reader: 'person' | 'app';
}

export type ReadPhoto = Pick<
  CapturedImage,
  'id' | 'takenAt' | 'verdict' | 'reading' | 'readingScale' | 'answer'
>;

/** A person's wins over the app's. A photo that is to be retaken has none that counts. */
export function readingOf(photo: ReadPhoto): Reading | null {
  const { id: photoId, takenAt, verdict, reading, readingScale, answer } = photo;
  if (verdict === 'retake') return null;
  if (reading !== null)
    return { photoId, takenAt, value: reading, reader: 'person', ...readingScale };
  if (answer?.outcome.kind !== 'read') return null;
  return { photoId, takenAt, value: answer.outcome.value, reader: 'app', ...answer.scale };
}

/** Who read it. Empty without a reading. */
export function readerWords(photo: ReadPhoto): string {
  const reader = readingOf(photo)?.reader;
  if (reader === 'app') return photo.verdict === 'ok' ? 'App, accepted by a person' : 'App';
  return reader ? 'Person' : '';
}

export const isNumeric = (reading: Reading): reading is Reading<number> =>
  typeof reading.value === 'number';

export interface Alert {
  kind: 'high' | 'low' | 'unexpected' | 'jump';
  /** "Above its limit of 6 bar". */
  words: string;
}

export const ALERT_LABELS: Record<Alert['kind'], string> = {
  high: 'Above limit',
  low: 'Below limit',
  unexpected: 'Not as expected',
  jump: 'Unusual',
};

/** Beyond this a number no longer holds all its digits. */
const readingField = optionalNumberField({ min: -1e15, max: 1e15 });

export type TypedReading = { value: number | null } | { error: string };

/** Takes `4,2`, `-18`, `.5`, and `4.2 bar` where that is the unit. Empty is no reading. */
export function parseReading(typed: string, unit: string): TypedReading {
  const text = typed.trim();
  const number = text.slice(0, text.length - unit.length);
  const hasUnit = number !== '' && text.toLowerCase().endsWith(unit.toLowerCase());
  const { data, error } = readingField.safeParse(hasUnit ? number : text);
  if (!error) return { value: data === null ? null : data + 0 };
  const ambiguity = error.issues.find(({ message }) => message.includes('two ways'));
  return { error: ambiguity?.message ?? 'Enter a number, such as 4.2' };
}

/** "4.2 bar". */
export function quantityWords(value: number | string, unit: string): string {
  return unit === '' ? String(value) : `${value} ${unit}`;
}

/** "4.2 bar" or "Open". */
export function readingWords({ value, unit }: Pick<Reading, 'value' | 'unit'>): string {
  return typeof value === 'string' ? value : quantityWords(value, unit);
}

/** "2 to 6 bar", "up to 6 bar" or "from 2 bar". Empty without limits. */
export function limitWords({ low, high, unit }: Scale): string {
  if (low !== null && high !== null) return `${low} to ${quantityWords(high, unit)}`;
  if (high !== null) return `up to ${quantityWords(high, unit)}`;
  return low === null ? '' : `from ${quantityWords(low, unit)}`;
}

function decimalsOf(value: number): number {
  const [digits = '', exponent] = value.toExponential().split('e');
  return Math.max(0, (digits.split('.')[1]?.length ?? 0) - Number(exponent));
}

/** With no more decimals than the two have. */
export function changeBetween(before: number, after: number): number {
  const decimals = Math.min(100, Math.max(decimalsOf(before), decimalsOf(after)));
  return Number((after - before).toFixed(decimals)) + 0;
}

/** "+0.2", "-3" or "0". */
export const changeWords = (change: number): string => (change > 0 ? `+${change}` : `${change}`);

/** A reading entered under another unit is not compared. */
export function isInUnit({ unit }: Scale, scale: Scale): boolean {
  return unit === '' || scale.unit === '' || unit.toLowerCase() === scale.unit.toLowerCase();
}

export function limitAlert(
  value: ReadingValue,
  scale: Scale,
): (Alert & { kind: 'high' | 'low' | 'unexpected' }) | null {
  const { low, high, unit, expected } = scale;
  if (typeof value === 'string') {
    const isUnexpected = expected !== '' && value !== expected;
    return isUnexpected ? { kind: 'unexpected', words: `Should be ${expected}` } : null;
  }
  if (high !== null && value > high)
    return { kind: 'high', words: `Above its limit of ${quantityWords(high, unit)}` };
  if (low !== null && value < low)
    return { kind: 'low', words: `Below its limit of ${quantityWords(low, unit)}` };
  return null;
}

/** Of two middle values, the lower: always one that was read. */
const median = (values: readonly number[]): number =>
  [...values].sort((a, b) => a - b)[(values.length - 1) >> 1] ?? 0;

export const RECENT_COUNT = 5;
const JUMP = { shareOfSize: 0.25, timesItsScatter: 5, lastDigits: 2.5 };

/** What only a meter counts in. */
const METER_UNIT = /^([kmg]?wh|m[3³]|h|hrs?|hours|km|cycles)$/i;

/**
 * A meter rises by about as much each time. One earlier reading shows no pace yet, and 9.9 after 4.1
 * is a jump, so there the unit has to say that it is one.
 */
function isCountingUp(value: number, recent: readonly number[], unit: string): boolean {
  const rises = [...recent.slice(1), value].map((each, index) => each - recent[index]!);
  const rise = rises.pop()!;
  if (rises.length === 0) return METER_UNIT.test(unit) && rise > 0 && rise <= (recent[0] || rise);
  const pace = median(rises);
  return rises.every((each) => each > 0) && rise >= pace / 2 && rise <= pace * 2;
}

/**
 * A jump is large beside all three: the value or the room between its limits, how much it scatters
 * anyway, and its last digit. Medians keep one odd night from hiding or raising the next.
 */
function jumpAlert(value: number, earlier: readonly number[], scale: Scale): Alert | null {
  const recent = earlier.slice(-RECENT_COUNT);
  if (recent.length === 0) return null;
  const usual = median(recent);
  const room = (scale.high ?? Infinity) - (scale.low ?? -Infinity);
  const off = Math.abs(value - usual);
  if (
    off <= JUMP.shareOfSize * Math.min(Math.abs(usual), room) ||
    off <= JUMP.timesItsScatter * median(recent.map((each) => Math.abs(each - usual))) ||
    off <= JUMP.lastDigits * 10 ** -Math.max(...[value, ...recent].map(decimalsOf)) ||
    isCountingUp(value, recent, scale.unit)
  )
    return null;
  return { kind: 'jump', words: `Far from its usual ${quantityWords(usual, scale.unit)}` };
}

/** Why a reading is flagged by itself. `earlier` is oldest first. */
export function alertFor(
  value: ReadingValue,
  earlier: readonly number[],
  scale: Scale,
): Alert | null {
  const outside = limitAlert(value, scale);
  return outside ?? (typeof value === 'number' ? jumpAlert(value, earlier, scale) : null);
}
