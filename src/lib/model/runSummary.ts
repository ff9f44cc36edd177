/* A run as lists and headings show it. */
import { z } from 'zod';

import { reasonCodeSchema } from './run';
import { countOf } from '../base/text';

export const runTotalsSchema = z.object({
  waypointsReached: z.number(),
  waypointsMissed: z.number(),
  /** Steps that failed or were skipped, but for those that went with a missed waypoint. */
  stepsNotDone: z.number(),
  /** Steps that ran after the robot had left a waypoint that it had reached. */
  stepsAway: z.number(),
});

export type RunTotals = z.output<typeof runTotalsSchema>;

export const runSummarySchema = runTotalsSchema.extend({
  id: z.string(),
  profileId: z.string(),
  /** It stays after that mission is deleted. */
  missionId: z.string().nullable(),
  missionName: z.string(),
  /** A sample comes with the demo, and was never driven. */
  scope: z.enum(['whole', 'fromStep', 'waypoints', 'oneStep', 'sample']),
  status: z.enum(['running', 'paused', 'succeeded', 'failed', 'aborted']),
  startedAt: z.number(),
  endedAt: z.number().nullable(),
  /** Of all its passes, without the time between them. */
  durationMs: z.number(),
  /** Why it failed or was aborted. */
  endCode: reasonCodeSchema.nullable(),
  endMessage: z.string(),
  /** Why it left the robot away from Home, where it was on its way there or ran unattended. */
  notHome: z.object({ code: reasonCodeSchema, message: z.string() }).nullable().default(null),
  /** How many laps have anything to show. */
  lap: z.number(),
  /** One, and one more for each redo. */
  passes: z.number(),
  /** Counts from 0. */
  currentStep: z.number(),
  /** All that the run set out for. Past its first lap, a loop counts those that it came to. */
  waypointCount: z.number(),
});

export type RunSummary = z.output<typeof runSummarySchema>;
export type RunStatus = RunSummary['status'];

export const RUN_STATUS_WORDS: Record<RunStatus, string> = {
  running: 'Running',
  paused: 'Paused',
  succeeded: 'Succeeded',
  failed: 'Failed',
  aborted: 'Aborted',
};

export const SCOPE_WORDS: Record<RunSummary['scope'], string> = {
  whole: '',
  fromStep: 'Started part-way',
  waypoints: 'Missed waypoints only',
  oneStep: 'Test of one step',
  sample: 'Sample',
};

/** A run can succeed and still have left things out. */
export function hasGaps({ waypointsMissed, stepsNotDone, stepsAway }: RunTotals): boolean {
  return waypointsMissed + stepsNotDone + stepsAway > 0;
}

/** "Succeeded" stands alone only for a whole round with nothing missing. */
export function statusWords(summary: RunSummary): string {
  const { status, scope, waypointCount, waypointsReached, stepsAway } = summary;
  if (scope === 'sample') return SCOPE_WORDS.sample;
  if (summary.endCode === 'notStarted') return 'Not started';
  if (summary.endCode === 'underWay') return 'On the robot';
  if (status !== 'succeeded') return RUN_STATUS_WORDS[status];
  const skipped = summary.waypointsMissed + summary.stepsNotDone;
  const reachedNone = waypointCount > 0 && waypointsReached === 0;
  return [
    reachedNone ? `Finished, 0 of ${waypointCount}` : RUN_STATUS_WORDS[status],
    !reachedNone && skipped > 0 && `${skipped} skipped`,
    stepsAway > 0 && `${stepsAway} elsewhere`,
    summary.notHome && 'not home',
    scope !== 'whole' && (scope === 'oneStep' ? 'test only' : 'part only'),
  ]
    .filter(Boolean)
    .join(', ');
}

/** "38 of 40 waypoints reached, 2 missed". Empty where there is nothing to count. */
export function tallyWords(summary: RunSummary): string {
  const { waypointCount, waypointsReached, waypointsMissed, stepsNotDone, stepsAway } = summary;
  const notTried = waypointCount - waypointsReached - waypointsMissed;
  return [
    waypointCount > 0 && `${waypointsReached} of ${countOf(waypointCount, 'waypoint')} reached`,
    waypointsMissed > 0 && `${waypointsMissed} missed`,
    summary.endedAt !== null && notTried > 0 && `${notTried} not done`,
    stepsNotDone > 0 && `${countOf(stepsNotDone, 'step')} failed or skipped`,
    stepsAway > 0 && `${countOf(stepsAway, 'step')} not at the waypoint`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** What sets a run apart from one plain round: "Started part-way", "3 laps", "2 passes". */
export function extentWords({ scope, lap, passes }: RunSummary): string[] {
  return [
    SCOPE_WORDS[scope],
    lap > 1 ? countOf(lap, 'lap') : '',
    passes > 1 ? `${passes} passes` : '',
  ].filter(Boolean);
}
