import { strToU8 } from 'fflate';
import { z } from 'zod';

import { LIMITS } from './limits';

export type Payload = Record<string, unknown>;

export function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** What is inside a string is the user's own text, and no part of the syntax. */
const withEmptyStrings = (text: string): string => text.replace(/"[^"\\]*(?:\\.[^"\\]*)*"/g, '""');

function syntaxFault(typed: string): string {
  const text = withEmptyStrings(typed);
  const count = (mark: string): number => text.split(mark).length - 1;
  if (count('"') % 2 === 1 && !/[“”„]/.test(text)) return 'A closing quote (") is missing';
  if (/[“”„‘’]/.test(text)) return 'JSON needs straight quotes ("), not curly ones';
  if (/[{,]\s*'|:\s*'/.test(text)) return 'JSON needs double quotes ("), not single ones';
  const bareName = /(?:^|[{,])\s*([A-Za-z_]\w*)\s*:/.exec(text)?.[1];
  if (bareName) return `JSON needs quotes around each name: write {"${bareName}": …}`;
  if (/,\s*[}\]]/.test(text)) return 'JSON allows no comma before a closing bracket';
  if (/:\s*(True|False)\b/.test(text)) return 'JSON writes true and false in lower case';
  if (count('[') > count(']')) return 'A closing ] is missing';
  if (count('{') > count('}')) return 'A closing } is missing';
  return 'This is not valid JSON. Check its brackets, commas and quotes';
}

/** A fraction here aborts the rosbridge process, and a larger number wraps around. */
const TIME_FIELD_RANGES = new Map<string, readonly [number, number]>([
  ['sec', [-(2 ** 31), 2 ** 31 - 1]],
  ['secs', [-(2 ** 31), 2 ** 31 - 1]],
  ['nanosec', [0, 2 ** 32 - 1]],
  ['nsecs', [0, 2 ** 32 - 1]],
]);

function valueFault(value: unknown, path: readonly string[]): string | null {
  const name = path.join('.');
  if (value === null) return `${name} is null, which ROS messages cannot hold`;
  if (typeof value === 'number') {
    if (!Number.isFinite(value)) return `${name} is too large a number`;
    const range = TIME_FIELD_RANGES.get(path.at(-1) ?? '');
    if (range && !(Number.isInteger(value) && value >= range[0] && value <= range[1])) {
      return `${name} must be a whole number up to ${range[1]}. Put fractions of a second in nanosec`;
    }
  }
  if (typeof value !== 'object') return null;
  if (path.length >= LIMITS.payloadDepth) {
    return `A payload can be nested ${LIMITS.payloadDepth} levels deep at most`;
  }
  for (const [key, child] of Object.entries(value)) {
    const fault = valueFault(child, [...path, key]);
    if (fault) return fault;
  }
  return null;
}

function payloadFault(text: string): string | null {
  if (text.length > LIMITS.payloadBytes || strToU8(text).length > LIMITS.payloadBytes) {
    return `A payload can be ${LIMITS.payloadBytes / 1024} KB at most`;
  }
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    return syntaxFault(text);
  }
  if (isRecord(value)) return valueFault(value, []);
  return `A payload is a JSON object such as {"data": true}, not ${Array.isArray(value) ? 'a list' : 'a single value'}`;
}

/** A step's JSON text, kept as typed. Empty means `{}`. */
export const payloadField = z
  .string()
  .transform((typed) => typed.trim() || '{}')
  .superRefine((text, context) => {
    const fault = payloadFault(text);
    if (fault) context.addIssue(fault);
  });

/** JSON's reader rounds a whole number past 2^53. Stored steps may hold one, so it is refused at use. */
export function roundingFault(text: string): string | null {
  const numbers = withEmptyStrings(text).match(/-?\d[\d.eE+-]*/g) ?? [];
  const rounded = numbers.find(
    (typed) => /^-?\d{16,}$/.test(typed) && `${Number(typed)}` !== typed,
  );
  return rounded ? `${rounded} has too many digits to be sent exactly. Use 15 at most` : null;
}

/** The object in a text that has passed `payloadField`. */
export function readPayload(text: string): Payload {
  return JSON.parse(text) as Payload;
}
