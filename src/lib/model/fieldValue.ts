/* A field of a message, named as `ros2 topic echo --field` names it, and a value as people type one. */
import { isRecord } from './payload';

export const FIELD_PATH = /^[a-z_]\w*(\.\w+|\[\d+\])*$/i;

export type FieldValue = string | number | boolean | null;

/** Undefined where the message has no single value there. A list's entry may yet come, so it is null. */
export function fieldOf(message: unknown, path: string): FieldValue | undefined {
  let value = message;
  for (const name of path.match(/\w+/g) ?? []) {
    if (value === null) return null;
    if (Array.isArray(value) && /^\d+$/.test(name)) value = value[Number(name)] ?? null;
    else value = isRecord(value) && Object.hasOwn(value, name) ? value[name] : undefined;
  }
  return typeof value === 'object' && value !== null
    ? undefined
    : (value as FieldValue | undefined);
}

const FLAGS = new Map([
  ['true', true],
  ['1', true],
  ['false', false],
  ['0', false],
]);

export function hasValue(actual: FieldValue, typed: string): boolean {
  const bare = typed.replace(/^["'“‘](.*)["'”’]$/, '$1');
  if (typeof actual === 'boolean') return FLAGS.get(bare.toLowerCase()) === actual;
  if (typeof actual === 'string') return actual.trim() === bare || actual === typed;
  const wanted = bare === '' ? NaN : Number(bare.replace(',', '.'));
  // A float32 arrives as the nearest double: 0.1 as 0.10000000149.
  return actual === wanted || (actual === Math.fround(wanted) && !Number.isInteger(wanted));
}
