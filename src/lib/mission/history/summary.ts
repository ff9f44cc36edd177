import { countOf } from '../../base/text';
import type { RunScope } from '../plan';
import type { Run, RunStatus, RunTotals } from '../state';

/** What a list shows of a run. It is stored beside the events, so no list replays them. */
export interface RunSummary extends RunTotals {
  id: string;
  profileId: string;
  /** It stays after that mission is deleted. */
  missionId: string | null;
  missionName: string;
  scope: RunScope['kind'];
  status: RunStatus;
  startedAt: number;
  endedAt: number | null;
  lap: number;
  /** Counts from 0. */
  currentStep: number;
  /** All that the run set out for. Past its first lap, a loop counts those that it came to. */
  waypointCount: number;
}

export function summaryOf({ plan, state }: Run): RunSummary {
  const { waypointsReached, waypointsMissed } = state.totals;
  const inScope = plan.mission.steps.filter(
    ({ type }, index) => type === 'waypoint' && state.results[index],
  );
  return {
    id: plan.id,
    profileId: plan.profileId,
    missionId: plan.missionId,
    missionName: plan.mission.name,
    scope: plan.scope.kind,
    status: state.status,
    startedAt: plan.startedAt,
    endedAt: state.endedAt,
    lap: state.lap,
    currentStep: state.index,
    waypointCount: state.lap > 1 ? waypointsReached + waypointsMissed : inScope.length,
    ...state.totals,
  };
}

export const RUN_STATUS_WORDS: Record<RunStatus, string> = {
  running: 'Running',
  paused: 'Paused',
  succeeded: 'Succeeded',
  failed: 'Failed',
  aborted: 'Aborted',
};

export const SCOPE_WORDS: Record<RunScope['kind'], string> = {
  whole: '',
  fromStep: 'Started part-way',
  waypoints: 'Missed waypoints only',
  oneStep: 'Test of one step',
};

/** A run can succeed and still have left things out. */
export function hasGaps({ waypointsMissed, stepsNotDone }: RunTotals): boolean {
  return waypointsMissed + stepsNotDone > 0;
}

/** "38 of 40 waypoints reached, 2 missed". Empty where there is nothing to count. */
export function tallyWords(heading: RunSummary): string {
  const { waypointCount, waypointsReached, waypointsMissed, stepsNotDone, endedAt } = heading;
  const notTried = waypointCount - waypointsReached - waypointsMissed;
  return [
    waypointCount > 0 && `${waypointsReached} of ${countOf(waypointCount, 'waypoint')} reached`,
    waypointsMissed > 0 && `${waypointsMissed} missed`,
    endedAt !== null && notTried > 0 && `${notTried} not done`,
    stepsNotDone > 0 && `${countOf(stepsNotDone, 'step')} failed or skipped`,
  ]
    .filter(Boolean)
    .join(', ');
}
