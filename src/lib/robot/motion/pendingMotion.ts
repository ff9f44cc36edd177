/* What a later connection to the same address must still deliver, or know as its own. */
import { z } from 'zod';

import { poseSchema } from '../../model/fields';

const storedGoalSchema = z
  .object({
    action: z.string(),
    type: z.string(),
    owner: z.enum(['operator', 'mission']),
    pose: poseSchema.nullable(),
    label: z.string(),
    isCanceling: z.boolean(),
    hasStarted: z.boolean().default(true),
    askedAt: z.number().optional(),
    /** Release 0.2 stored this in place of `askedAt`. */
    identifiedAt: z.number().default(0),
  })
  .transform(({ identifiedAt, askedAt = identifiedAt, ...goal }) => ({ ...goal, askedAt }));

/** Times are the device's wall clock. */
export const pendingMotionSchema = z.object({
  /** Of a Stop that the robot has not been seen to obey. */
  stopPressedAt: z.number().nullable(),
  hasZeros: z.boolean(),
  /** Velocity that a stalled socket holds can arrive after the zeros, and after a restart. */
  lateMotionSince: z.number().nullable().default(null),
  goals: z.array(storedGoalSchema),
  /** The Stops of the last half hour, so that ours is repeated and none is obeyed twice. */
  recentStops: z
    .array(z.object({ id: z.string(), at: z.number(), isOurs: z.boolean() }))
    .default([]),
});

export type PendingMotion = z.output<typeof pendingMotionSchema>;
export type StoredGoal = PendingMotion['goals'][number];
export type RecentStop = PendingMotion['recentStops'][number];
