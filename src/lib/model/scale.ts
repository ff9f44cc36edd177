import { z } from 'zod';

export const scaleSchema = z.object({
  unit: z.string(),
  low: z.number().nullable(),
  high: z.number().nullable(),
  /** The state that a choice should be in. Empty where any will do. */
  expected: z.string(),
});

/** What a reading is given in, and held against. */
export type Scale = z.output<typeof scaleSchema>;

/** The part of it that a number has. */
export type Limits = Pick<Scale, 'unit' | 'low' | 'high'>;

export const NO_SCALE: Scale = { unit: '', low: null, high: null, expected: '' };

export function hasScale({ unit, low, high, expected }: Scale): boolean {
  return unit !== '' || low !== null || high !== null || expected !== '';
}

/** A copy for a reading to keep, of a capture or a capture step. */
export function scaleOf({ unit, low, high, expected }: Scale): Scale {
  return { unit, low, high, expected };
}

/** A number, or the state of a choice such as "Open". */
export const readingValueSchema = z.union([z.number(), z.string()]);

export type ReadingValue = z.output<typeof readingValueSchema>;
