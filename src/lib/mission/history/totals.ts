/* What a run's results add up to. */
import type { RunRecord } from '../../db/runRecords';
import type { RunChange } from '../../db/runUpdates';
import type { Finding } from '../../model/finding';
import {
  hasVerdict,
  joinPasses,
  type LapResults,
  type RunPlan,
  type StepResult,
} from '../../model/run';
import type { RunSummary } from '../../model/runSummary';
import { lapFindings } from '../findings/findingsOf';
import { initialState, type Run, type RunState } from '../state';

type Laps = RunState['otherLaps'];

/** The steps' own totals, which need no photo. */
export function addLap(laps: Laps, plan: RunPlan, results: LapResults): Laps {
  const findings = lapFindings({ plan, lap: 1, results, photos: [], hasAllPhotos: false });
  const count = (code: Finding['code']): number =>
    findings.filter((finding) => finding.code === code).length;
  const reached = plan.mission.steps.filter(
    ({ type }, index) => type === 'waypoint' && results[index]?.state === 'succeeded',
  );
  return {
    count: laps.count + 1,
    waypointsReached: laps.waypointsReached + reached.length,
    waypointsMissed: laps.waypointsMissed + count('missed'),
    stepsNotDone: laps.stepsNotDone + count('notDone'),
    stepsAway: laps.stepsAway + count('notAtWaypoint'),
  };
}

export function summaryOf({ plan, state }: Run): RunSummary {
  const { status, endedAt, endCode, endMessage, notHome, otherLaps } = state;
  const results = joinPasses(state.earlierResults, state.results);
  const { count, ...totals } = addLap(otherLaps, plan, results);
  const isLapEmpty = endedAt !== null && !results.some((result) => result && hasVerdict(result));
  const inScope = plan.mission.steps.filter(({ type }, at) => type === 'waypoint' && results[at]);
  return {
    ...totals,
    id: plan.id,
    profileId: plan.profileId,
    missionId: plan.missionId,
    missionName: plan.mission.name,
    scope: plan.scope.kind,
    status,
    startedAt: plan.startedAt,
    endedAt,
    durationMs: state.earlierPassesMs + state.lastEventAt - state.passStartedAt,
    endCode,
    endMessage,
    notHome,
    lap: isLapEmpty ? Math.max(1, otherLaps.count) : count,
    passes: state.pass,
    currentStep: state.index,
    waypointCount: count > 1 ? totals.waypointsReached + totals.waypointsMissed : inScope.length,
  };
}

/** What is stored of a run that no runner went through: a start that was missed, or a sample. */
export function endedRun(
  plan: RunPlan,
  results: readonly StepResult[],
  ending: Pick<RunState, 'status' | 'endCode' | 'endMessage'>,
): RunChange {
  const endedAt = results.at(-1)?.endedAt ?? plan.startedAt;
  const atEnd = { ...ending, endedAt, lastEventAt: endedAt, index: results.length };
  const state = { ...initialState(plan, results, plan.startedAt), ...atEnd };
  return {
    plan,
    summary: summaryOf({ plan, state }),
    results: results.map((result, index) => ({ lap: 1, pass: 1, index, result })),
    timeline: [],
    times: [],
    checkpoint: null,
  };
}

/** A record, brought up to a run that storage may have fallen behind. */
export function withLatest(record: RunRecord, run: Run): RunRecord {
  const { lap, earlierResults, results } = run.state;
  const summary = summaryOf(run);
  const laps = Array.from({ length: summary.lap }, (_, index) =>
    index === lap - 1 ? joinPasses(earlierResults, results) : (record.laps[index] ?? []),
  );
  return { ...record, plan: run.plan, summary, laps };
}
