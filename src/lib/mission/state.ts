/* A run in progress. All but its results is stored as its checkpoint, so a new field needs a default. */
import { z } from 'zod';

import { isLooping } from './plan';
import { measuredPoseSchema, pointSchema } from '../model/fields';
import {
  type LapResults,
  pauseReasonSchema,
  reasonCodeSchema,
  type RunPlan,
  timelineEntrySchema,
} from '../model/run';
import { type RunStatus, runSummarySchema, runTotalsSchema } from '../model/runSummary';

/** One try at a step, from the moment that it may be sent. */
const attemptSchema = z.object({
  /** Unique in its pass, so that a late answer to an earlier attempt is told apart. */
  serial: z.number(),
  index: z.number(),
  /** A drive back to a waypoint that had been reached. It leaves that step's result alone. */
  isReturn: z.boolean(),
  startedAt: z.number(),
  from: pointSchema.nullable(),
  /** Nobody was watching for a part of it, so its end may have been seen late. */
  sawOutage: z.boolean(),
});

export type Attempt = z.output<typeof attemptSchema>;

const endingSchema = z.object({
  status: z.enum(['succeeded', 'failed']),
  code: reasonCodeSchema.nullable(),
  message: z.string(),
});

export type Ending = z.output<typeof endingSchema>;

/** Off the dock, or Home: to charge, or to end there. The mission's steps wait meanwhile. */
const tripSchema = z.object({
  purpose: z.enum(['leave', 'charge', 'end']),
  /** Those still to come. */
  legs: z.array(z.number()),
  attemptNumber: z.number(),
  /** How the run ends, once it is Home. */
  ending: endingSchema.nullable(),
  isDockedByRun: z.boolean(),
  /** Home, and paused until it has charged. */
  isWaiting: z.boolean(),
});

export type Trip = z.output<typeof tripSchema>;

export const checkpointSchema = z.object({
  status: runSummarySchema.shape.status,
  pause: z.object({ reason: pauseReasonSchema, at: z.number(), detail: z.string() }).nullable(),
  endedAt: z.number().nullable(),
  endCode: reasonCodeSchema.nullable(),
  endMessage: z.string(),
  lastEventAt: z.number(),
  pass: z.number(),
  passStartedAt: z.number(),
  earlierPassesMs: z.number(),
  lap: z.number(),
  lapStartedAt: z.number(),
  /** What all laps but the present one add up to. */
  otherLaps: runTotalsSchema.extend({ count: z.number() }),
  /** The step that runs now or next. It is the step count once all are done. */
  index: z.number(),
  attempt: attemptSchema.nullable(),
  attemptCount: z.number(),
  /** What the present try has used of its timeout. Paused time is left out. */
  spentMs: z.number(),
  /** The present step may or may not have been carried out, and the operator must choose. */
  isInDoubt: z.boolean(),
  /** The last attempt was sent, and nothing shows that it has ended. */
  isUnaccountedFor: z.boolean(),
  /** Whether a step sent now counts as the waypoint's. `returning`: it must drive back first. */
  place: z.enum(['atWaypoint', 'away', 'returning']),
  /** Where the run itself last left the robot. */
  restPose: measuredPoseSchema.nullable(),
  wasTakenOver: z.boolean(),
  /** The operator has agreed that the next step goes out over whoever else is driving. */
  mayOverrule: z.boolean(),
  rejectedGoalsInARow: z.number(),
  missedWaypointsInARow: z.number(),
  carriesOn: z.boolean(),
  isLinkUp: z.boolean(),
  isOnScreen: z.boolean(),
  /** When the link or the screen last came back. */
  watchedSince: z.number(),
  /** The latest places where the link was lost. */
  outagePoints: z.array(pointSchema),
  /** The timeline's entries that have not ended, and how many it has in all. */
  openEntries: z.array(timelineEntrySchema),
  entryCount: z.number(),
  trip: tripSchema.nullable().default(null),
  /** This lap's latest attempts at legs to and from Home. */
  homeAttempts: z.array(timelineEntrySchema).default([]),
  chargePercent: z.number().nullable().default(null),
  usedPercent: z.number().default(0),
  /** The operator has sent it on with a low battery. */
  isLowAccepted: z.boolean().default(false),
  /** It was started, or sent on, by someone who had been told that its places are of another map. */
  isOtherMapAccepted: z.boolean().default(false),
  /** Someone has halted the robot, or has to unplug it. Whatever comes after, it waits for Resume. */
  isHeldByPerson: z.boolean().default(false),
  /** Since the last waypoint that was reached. */
  triesAlone: z.number().default(0),
});

/** It holds one lap, so its size does not grow with a loop. */
export interface RunState extends z.output<typeof checkpointSchema> {
  /** Of the present pass. */
  results: LapResults;
  /** In a redo, the lap as its earlier passes left it. */
  earlierResults: LapResults | null;
}

export interface Run {
  plan: RunPlan;
  state: RunState;
}

export function isUnfinished(status: RunStatus): boolean {
  return status === 'running' || status === 'paused';
}

/** A redo goes through its lap once. */
export function goesRound({ plan, state }: Run): boolean {
  return state.pass === 1 && isLooping(plan);
}

/** The state before the first event. */
export function initialState(plan: RunPlan, results: LapResults, at: number): RunState {
  return {
    status: 'running',
    pause: null,
    endedAt: null,
    endCode: null,
    endMessage: '',
    lastEventAt: at,
    pass: 1,
    passStartedAt: at,
    earlierPassesMs: 0,
    lap: 1,
    lapStartedAt: at,
    otherLaps: { count: 0, waypointsReached: 0, waypointsMissed: 0, stepsNotDone: 0, stepsAway: 0 },
    index: results.findIndex((result) => result?.state === 'pending'),
    results,
    earlierResults: null,
    attempt: null,
    attemptCount: 0,
    spentMs: 0,
    isInDoubt: false,
    isUnaccountedFor: false,
    place: 'away',
    restPose: null,
    wasTakenOver: false,
    mayOverrule: !plan.isUnattended,
    rejectedGoalsInARow: 0,
    missedWaypointsInARow: 0,
    carriesOn: plan.mission.carryOnAfterLinkLoss || plan.isUnattended,
    isLinkUp: true,
    isOnScreen: true,
    watchedSince: 0,
    outagePoints: [],
    openEntries: [],
    entryCount: 0,
    trip: null,
    homeAttempts: [],
    chargePercent: null,
    usedPercent: 0,
    isLowAccepted: false,
    isOtherMapAccepted: false,
    isHeldByPerson: false,
    triesAlone: 0,
  };
}
