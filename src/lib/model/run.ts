/* What is kept of a run: what it was asked to do, and what came of it. No rule is needed to read it. */
import { z } from 'zod';

import { measuredPoseSchema, offsetSchema, pointSchema } from './fields';
import { homeSchema } from './home';
import { missionContentSchema } from './mission';

/** Which of a mission's steps to run. Only the first two kinds loop. */
const scopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('whole') }),
  z.object({ kind: z.literal('fromStep'), stepId: z.string() }),
  z.object({ kind: z.literal('oneStep'), stepId: z.string() }),
  /** Found only in runs from database 1. */
  z.object({ kind: z.literal('waypoints') }),
]);

export type RunScope = z.output<typeof scopeSchema>;

export const runPlanSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  /** Null for a mission that was never saved. */
  missionId: z.string().nullable(),
  /** The run's own copy, and whole, so that waypoints keep their numbers in a partial run. */
  mission: missionContentSchema,
  scope: scopeSchema,
  startedAt: z.number(),
  /** Null where the robot has none, or the mission has opted out. */
  home: homeSchema.nullable().default(null),
  /** Started by a schedule or a program, so there is nobody to ask. */
  isUnattended: z.boolean().default(false),
  /** The map that the robot had at the start, where that was known. */
  mapId: z.string().nullish(),
});

export type RunPlan = z.output<typeof runPlanSchema>;

export const reasonCodeSchema = z.enum([
  // What came from the robot, the link or the camera. The message tells the rest.
  'rejected',
  'aborted',
  'refused',
  'timeout',
  'wrongType',
  'noImage',
  'storage',
  'notArrived',
  'notSent',
  'unknown',
  'stepFailed',
  'homeNotReached',
  // What the run or its operator did.
  'held',
  'paused',
  'takenOver',
  'interrupted',
  'canceled',
  'replaced',
  'appClosed',
  'markedDone',
  'skippedByOperator',
  'skippedWithWaypoint',
  'deleted',
  'notRepeated',
  'abortedByOperator',
  'stop',
  'remoteStop',
  'nobodyToAsk',
  'notStarted',
  'killed',
  'signal',
  'endLost',
  'damaged',
  'imported',
  'underWay',
]);

export type ReasonCode = z.output<typeof reasonCodeSchema>;

/** Why a step or an attempt ended as it did. */
const reasonSchema = z.object({
  code: reasonCodeSchema.nullable().default(null),
  /** As the robot or its driver put it. */
  message: z.string().default(''),
  /** The `error_code` of an action's result. */
  errorCode: z.number().nullable().default(null),
  /** What the robot had logged on its way to a waypoint that it missed. */
  warnings: z.array(z.string()).readonly().default([]),
  /** What may have happened out of sight. */
  doubt: z.enum(['mayHaveRun', 'mayHaveDrivenOn']).nullable().default(null),
});

export type Reason = z.output<typeof reasonSchema>;

export function reason(code: ReasonCode | null, details: Partial<Reason> = {}): Reason {
  return { code, message: '', errorCode: null, doubt: null, warnings: [], ...details };
}

export const stepResultSchema = reasonSchema.extend({
  /** A step that fails and is set to skip is `skipped`, with its failure as the reason. */
  state: z.enum(['pending', 'active', 'succeeded', 'failed', 'skipped']),
  startedAt: z.number().nullable().default(null),
  endedAt: z.number().nullable().default(null),
  /** The time of its ended attempts, without the pauses between them. */
  durationMs: z.number(),
  /** Counts from 1, and grows with each retry. */
  attemptNumber: z.number(),
  /** The robot's own answer, as JSON text. */
  reply: z.string().nullable().default(null),
  /** Where a waypoint lay in this pass. The plan has its latest place, since a redo can mend it. */
  target: measuredPoseSchema.optional(),
  /** How far from a waypoint's target the robot ended. */
  offset: offsetSchema.nullable().default(null),
  photoId: z.string().nullable().default(null),
  /** The run was aborted during this step, which says nothing about the step itself. */
  isCutShort: z.boolean().default(false),
  /** It ran while the robot was not at its waypoint. */
  isAway: z.boolean().default(false),
});

export type StepResult = z.output<typeof stepResultSchema>;
export type StepState = StepResult['state'];

/** One entry for each step of the mission: null for a step that is left out. */
export type LapResults = readonly (StepResult | null)[];

export const PENDING = stepResultSchema.parse({
  state: 'pending',
  durationMs: 0,
  attemptNumber: 1,
});

export function hasVerdict({ state, isCutShort }: StepResult): boolean {
  return state !== 'pending' && state !== 'active' && !isCutShort;
}

/** From the least to the most that a step can come to. */
const STANDINGS = ['open', 'notRun', 'notDone', 'away', 'done'] as const;

export function standingOf(result: StepResult): (typeof STANDINGS)[number] {
  if (!hasVerdict(result)) return 'open';
  if (result.state === 'succeeded') return result.isAway ? 'away' : 'done';
  return result.startedAt === null ? 'notRun' : 'notDone';
}

/** A lap after a redo: each step by its later pass, unless that got less far than the earlier. */
export function joinPasses(earlier: LapResults | null, later: LapResults): LapResults {
  if (!earlier) return later;
  const rank = (result: StepResult | null): number =>
    result ? STANDINGS.indexOf(standingOf(result)) : -1;
  return earlier.map((first, index) => {
    const second = later[index] ?? null;
    return rank(second) >= rank(first) ? second : first;
  });
}

export const pauseReasonSchema = z.enum([
  'operator',
  'stick',
  'goal',
  'storage',
  'robotClosed',
  'linkLost',
  'leftScreen',
  'restarted',
  'notSent',
  'outcomeUnknown',
  'goalCanceled',
  'goalReplaced',
  'returnFailed',
  'leftWaypoint',
  'otherDriver',
  'navigatorInactive',
  'goalsRejected',
  'waypointsMissed',
  'emptyLap',
  'photoStorage',
  'charging',
  'batteryLow',
  'homeFailed',
  'otherMap',
  'homeOnOtherMap',
  'lostLocalizer',
  'cable',
  'notCharging',
]);

export type PauseReason = z.output<typeof pauseReasonSchema>;

const homeLegNameSchema = z.enum(['undock', 'drive', 'dock']);

export type HomeLegName = z.output<typeof homeLegNameSchema>;

const spanSchema = z.object({
  /** Unique in its run. */
  position: z.number(),
  startedAt: z.number(),
  /** Null while it lasts, and for what takes no time. */
  endedAt: z.number().nullable().default(null),
});

export const timelineEntrySchema = z.discriminatedUnion('kind', [
  spanSchema.extend({
    ...reasonSchema.shape,
    kind: z.literal('attempt'),
    lap: z.number(),
    index: z.number(),
    attemptNumber: z.number(),
    isReturn: z.boolean().default(false),
    /** For a leg to or from Home. `index` is then the step that was to come next. */
    homeLeg: homeLegNameSchema.optional(),
    ending: z.enum(['succeeded', 'failed', 'interrupted']),
  }),
  spanSchema.extend({ kind: z.literal('battery'), usedPercent: z.number() }),
  spanSchema.extend({ kind: z.literal('lap'), lap: z.number() }),
  /** `deleted` names what it left out because the mission no longer has it. */
  spanSchema.extend({ kind: z.literal('redo'), deleted: z.array(z.string()) }),
  spanSchema.extend({ kind: z.literal('pause'), reason: pauseReasonSchema }),
  spanSchema.extend({ kind: z.literal('outage'), place: pointSchema.nullable().default(null) }),
  spanSchema.extend({ kind: z.literal(['offScreen', 'appClosed']) }),
]);

export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const stepTimeSchema = z.object({
  stepId: z.string(),
  durationMs: z.number(),
  /** A waypoint's time holds for this leg alone: not after a move, a reorder or a miss. */
  leg: z.object({ from: pointSchema, to: pointSchema }).nullable(),
});

export type StepTime = z.output<typeof stepTimeSchema>;

/** A step's result, and where it belongs. `pass` is 1 for the run itself and grows with each redo. */
export interface ResultRow {
  lap: number;
  pass: number;
  index: number;
  result: StepResult;
}

/** What a run adds to its record. A later row or entry replaces an earlier one in the same place. */
export interface RunLog {
  results: ResultRow[];
  timeline: TimelineEntry[];
  times: StepTime[];
}
