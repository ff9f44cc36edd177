/* A run in progress. All but its results is stored as its checkpoint, so a new field needs a default. */
import { z } from 'zod';

import { type HomeLeg, homeLegStep, legHome } from './homeLegs';
import { homeInUse, isLooping, stepAt, waypointIndexOf } from './plan';
import { consentSchema, NO_CONSENT } from '../model/consent';
import { measuredPoseSchema, pointSchema } from '../model/fields';
import type { MissionStep } from '../model/mission';
import {
  type HomeLegName,
  type LapResults,
  pauseReasonSchema,
  reasonCodeSchema,
  type RunPlan,
  stepResultSchema,
  timelineEntrySchema,
} from '../model/run';
import { type RunStatus, runSummarySchema, runTotalsSchema } from '../model/runSummary';

/** One try at the present step, from the moment that it may be sent. */
const attemptSchema = z.object({
  /** Unique in its pass, so that a late answer to an earlier attempt is told apart. */
  serial: z.number(),
  /** The mission's step. For a leg to or from Home, the one that comes after it. */
  index: z.number(),
  startedAt: z.number(),
  from: pointSchema.nullable(),
  /** Nobody was watching for a part of it, so its end may have been seen late. */
  sawOutage: z.boolean(),
});

export type Attempt = z.output<typeof attemptSchema>;

const endingSchema = z.object({
  status: z.enum(['succeeded', 'failed', 'aborted']),
  code: reasonCodeSchema.nullable(),
  message: z.string(),
});

export type Ending = z.output<typeof endingSchema>;

const ownStep = { result: stepResultSchema };

/**
 * Where the run is. A phase with a `result` is one step that the run has added by itself, and the
 * mission's steps wait meanwhile. A run can be paused in any phase.
 */
const phaseSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('steps') }),
  z.object({ kind: z.literal('undocking'), ...ownStep, next: z.enum(['steps', 'returning']) }),
  /** Back to a waypoint that it had reached, for the rest of that waypoint's steps. */
  z.object({ kind: z.literal('returning'), ...ownStep }),
  z.object({ kind: z.literal('toCharge'), ...ownStep }),
  /** Paused there until it has charged. */
  z.object({ kind: z.literal('atHome') }),
  /** `ending` is how the run ends, once it is Home. */
  z.object({ kind: z.literal('toEnd'), ...ownStep, ending: endingSchema }),
  z.object({ kind: z.literal('ended') }),
]);

export type Phase = z.output<typeof phaseSchema>;

export const checkpointSchema = z.object({
  status: runSummarySchema.shape.status,
  phase: phaseSchema,
  pause: z.object({ reason: pauseReasonSchema, at: z.number(), detail: z.string() }).nullable(),
  endedAt: z.number().nullable(),
  endCode: reasonCodeSchema.nullable(),
  endMessage: z.string(),
  notHome: runSummarySchema.shape.notHome,
  lastEventAt: z.number(),
  pass: z.number(),
  passStartedAt: z.number(),
  earlierPassesMs: z.number(),
  /** In a redo, how the pass before it ended. That stands if the redo is aborted. */
  earlierEnding: endingSchema.nullable().default(null),
  lap: z.number(),
  lapStartedAt: z.number(),
  /** What all laps but the present one add up to. */
  otherLaps: runTotalsSchema.extend({ count: z.number() }),
  /** The mission's step that runs now or next. It is the step count once all are done. */
  index: z.number(),
  attempt: attemptSchema.nullable(),
  attemptCount: z.number(),
  /** What the present try has used of its timeout. Paused time is left out. */
  spentMs: z.number(),
  /** Nothing shows how the last attempt ended. For `mayHaveRun`, the operator must choose. */
  doubt: stepResultSchema.shape.doubt,
  /** Whether the robot stands at the waypoint that the present step belongs to. */
  place: z.enum(['atWaypoint', 'away']),
  /** Where the run itself last left the robot. */
  restPose: measuredPoseSchema.nullable(),
  wasTakenOver: z.boolean(),
  consent: consentSchema,
  /** Null while its schedule is armed, or its program runs. */
  consentEndsAt: z.number().nullable(),
  rejectedGoalsInARow: z.number(),
  missedWaypointsInARow: z.number(),
  /** How often it has resumed by itself since the last waypoint that it reached. */
  triesAlone: z.number().default(0),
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
  /** This lap's latest attempts at legs to and from Home. */
  homeAttempts: z.array(timelineEntrySchema).default([]),
  /** The last that was known. */
  chargePercent: z.number().nullable().default(null),
  usedPercent: z.number().default(0),
  /** The operator has sent it on with a low battery. */
  isLowAccepted: z.boolean().default(false),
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

/** A test of one step stays where it ends. */
export function goesHome({ plan }: Run): boolean {
  return homeInUse(plan) !== null && plan.scope.kind !== 'oneStep';
}

export function isHomeward({ phase }: RunState): boolean {
  return phase.kind === 'toCharge' || phase.kind === 'toEnd';
}

/** False once the mission's steps are all done, unless the run has added one of its own. */
export function hasPresentStep({ phase, index, results }: RunState): boolean {
  return phase.kind !== 'steps' || index < results.length;
}

/** The app hears the robot, and is on the screen. */
export function isWatched({ isLinkUp, isOnScreen }: RunState): boolean {
  return isLinkUp && isOnScreen;
}

export function presentHomeLeg({ plan, state }: Run): HomeLegName | null {
  if (state.phase.kind === 'undocking') return 'undock';
  return plan.home && isHomeward(state) ? legHome(plan.home) : null;
}

/** The index of the mission's step that the present one is, or comes before. */
export function presentIndex({ plan, state: { phase, index, results } }: Run): number {
  if (phase.kind === 'returning') return waypointIndexOf(plan, index)!;
  return phase.kind === 'toEnd' ? results.length : index;
}

/** The step that runs now or next: the mission's, or a leg to or from Home. Throws where none is left. */
export function presentStep(run: Run): MissionStep | HomeLeg {
  const leg = presentHomeLeg(run);
  return leg ? homeLegStep(run.plan.home!, leg) : stepAt(run.plan, presentIndex(run));
}

/** The present step drives to a waypoint, or Home. */
export function navigates(run: Run): boolean {
  return isHomeward(run.state) || presentStep(run).type === 'waypoint';
}

/** The state before the first event. */
export function initialState(plan: RunPlan, results: LapResults, at: number): RunState {
  return {
    status: 'running',
    phase: { kind: 'steps' },
    pause: null,
    endedAt: null,
    endCode: null,
    endMessage: '',
    notHome: null,
    lastEventAt: at,
    pass: 1,
    passStartedAt: at,
    earlierPassesMs: 0,
    earlierEnding: null,
    lap: 1,
    lapStartedAt: at,
    otherLaps: { count: 0, waypointsReached: 0, waypointsMissed: 0, stepsNotDone: 0, stepsAway: 0 },
    index: results.findIndex((result) => result?.state === 'pending'),
    results,
    earlierResults: null,
    attempt: null,
    attemptCount: 0,
    spentMs: 0,
    doubt: null,
    place: 'away',
    restPose: null,
    wasTakenOver: false,
    consent: NO_CONSENT,
    consentEndsAt: null,
    rejectedGoalsInARow: 0,
    missedWaypointsInARow: 0,
    triesAlone: 0,
    carriesOn: plan.mission.carryOnAfterLinkLoss || plan.isUnattended,
    isLinkUp: true,
    isOnScreen: true,
    watchedSince: 0,
    outagePoints: [],
    openEntries: [],
    entryCount: 0,
    homeAttempts: [],
    chargePercent: null,
    usedPercent: 0,
    isLowAccepted: false,
  };
}
