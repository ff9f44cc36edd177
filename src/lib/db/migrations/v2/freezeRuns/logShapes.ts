/* A run as database 1 stored it, and as its rules held it in memory. */
import { z } from 'zod';

const pose = z.object({ x: z.number(), y: z.number(), theta: z.number(), frame: z.string() });

export const planSchema = z.object({
  startedAt: z.number(),
  mission: z.object({
    loop: z.boolean(),
    carryOnAfterLinkLoss: z.boolean(),
    steps: z.array(
      z.object({
        id: z.string(),
        type: z.enum(['waypoint', 'service', 'publish', 'action', 'wait', 'capture']),
        label: z.string(),
        timeoutSec: z.number(),
        retries: z.number(),
        onFailure: z.string(),
        pose: pose.optional(),
        target: z.string().optional(),
        durationSec: z.number().optional(),
      }),
    ),
  }),
  scope: z.object({
    kind: z.enum(['whole', 'fromStep', 'waypoints', 'oneStep']),
    stepId: z.string().optional(),
    waypointIds: z.array(z.string()).optional(),
  }),
});

const outcomeSchema = z.object({
  kind: z.enum(['succeeded', 'failed', 'canceled', 'replaced', 'notSent', 'unknown']),
  code: z.string().optional(),
  message: z.string().default(''),
  reply: z.string().optional(),
  photoId: z.string().optional(),
  sawOtherGoal: z.boolean().optional(),
});

/** Each type has some of the fields. */
export const eventSchema = z.object({
  type: z.string(),
  at: z.number(),
  pose: pose.nullable().default(null),
  serial: z.number().optional(),
  goalId: z.string().optional(),
  outcome: outcomeSchema.optional(),
  reason: z.string().optional(),
  offWaypoint: z.string().nullish(),
  choice: z.string().optional(),
  isOn: z.boolean().optional(),
  by: z.string().optional(),
});

export type Pose = z.output<typeof pose>;
export type Plan = z.output<typeof planSchema>;
export type Step = Plan['mission']['steps'][number];
export type Outcome = z.output<typeof outcomeSchema>;
export type LoggedEvent = z.output<typeof eventSchema>;

export const NO_REASON = { code: null as string | null, message: '', errorCode: null, doubt: null };

export const PENDING = {
  ...NO_REASON,
  state: 'pending',
  startedAt: null as number | null,
  endedAt: null as number | null,
  durationMs: 0,
  attemptNumber: 1,
  reply: null as string | null,
  offset: null as { distanceM: number; turnRad: number } | null,
  photoId: null as string | null,
  isCutShort: false,
  isAway: false,
};

export type Result = typeof PENDING;

export interface Attempt {
  serial: number;
  index: number;
  isReturn: boolean;
  startedAt: number;
  from: Pose | null;
  goalId: string | null;
  sawOutage: boolean;
}

export interface Entry {
  kind: string;
  position: number;
  startedAt: number;
  endedAt: number | null;
}

/** Under the names that a checkpoint of database 2 has. */
export const FIRST_STATE = {
  status: 'running',
  pause: null as { reason: string; at: number; detail: string } | null,
  endedAt: null as number | null,
  endCode: null,
  endMessage: '',
  lastEventAt: 0,
  pass: 1,
  passStartedAt: 0,
  earlierPassesMs: 0,
  lap: 1,
  lapStartedAt: 0,
  otherLaps: { count: 0, waypointsReached: 0, waypointsMissed: 0, stepsNotDone: 0, stepsAway: 0 },
  index: 0,
  attempt: null as Attempt | null,
  attemptCount: 0,
  spentMs: 0,
  isInDoubt: false,
  isUnaccountedFor: false,
  place: 'away',
  restPose: null as Pose | null,
  wasTakenOver: false,
  mayOverrule: false,
  rejectedGoalsInARow: 0,
  missedWaypointsInARow: 0,
  carriesOn: false,
  isLinkUp: true,
  isOnScreen: true,
  watchedSince: 0,
  outagePoints: [] as Pose[],
  openEntries: [] as Entry[],
  entryCount: 0,
};
