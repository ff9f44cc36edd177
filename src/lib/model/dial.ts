/* A dial as it was taught, and what the reader answers about a photo of an instrument. */
import { z } from 'zod';

/** In shares of a photo's width and height, from its top left corner. */
const spotSchema = z.object({ x: z.number(), y: z.number() });

export type Spot = z.output<typeof spotSchema>;

/** All of it is on the reference photo, whose subject box goes round the dial. */
export const dialSchema = z.object({
  hub: spotSchema,
  /** Points on the scale and the values printed there, in any order. */
  marks: z.array(spotSchema.extend({ value: z.number() })).min(3),
  /** What the needle shows. */
  value: z.number(),
});

export type Dial = z.output<typeof dialSchema>;

/** On the photo that was read: from beside the hub to where the needle points on the scale. */
export const needleSchema = z.object({ from: spotSchema, to: spotSchema });

export type Needle = z.output<typeof needleSchema>;

/**
 * - `noFace`: the taught instrument is not in the photo, or too little of it shows.
 * - `noNeedle`: the face is there, and its needle is hidden or too faint.
 * - `unsure`: more than one needle or state would fit.
 * - `tooFewExamples`: a person has not yet confirmed photos of two states.
 * - `failed`: the photo or its reference could not be opened.
 */
export const declineReasonSchema = z.enum([
  'noFace',
  'noNeedle',
  'unsure',
  'tooFewExamples',
  'failed',
]);

export type DeclineReason = z.output<typeof declineReasonSchema>;

export interface Declined {
  kind: 'declined';
  reason: DeclineReason;
}

export type DialAnswer =
  /** The value is rounded to the digits that the scale can give. */
  | { kind: 'value'; value: number; needle: Needle }
  | { kind: 'offScale'; side: 'above' | 'below'; needle: Needle }
  | Declined;

/** Of a lamp or a lever. */
export type StateAnswer = { kind: 'state'; state: string } | Declined;
