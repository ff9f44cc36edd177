/* What the app itself made of a photo of a taught instrument. */
import { z } from 'zod';

import { declineReasonSchema, needleSchema } from './dial';
import { readingValueSchema, scaleSchema } from './scale';

const outcomeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('read'), value: readingValueSchema }),
  z.object({ kind: z.literal('offScale'), side: z.enum(['high', 'low']) }),
  z.object({ kind: z.literal('declined'), why: declineReasonSchema }),
]);

export type Outcome = z.output<typeof outcomeSchema>;

export const answerSchema = z.object({
  outcome: outcomeSchema,
  /** Its capture's, when the photo was read. */
  scale: scaleSchema,
  needle: needleSchema.nullable(),
  /** On a photo that was taken once more before the robot left: what the first one gave. */
  firstTake: outcomeSchema.nullable(),
  /** Read long after it was taken. It adds to the trend, and raises no alarm. */
  isLate: z.boolean(),
});

export type Answer = z.output<typeof answerSchema>;
