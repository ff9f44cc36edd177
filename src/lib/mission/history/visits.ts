import type { Finding } from '../../model/finding';
import type { MissionStep, StepOf } from '../../model/mission';
import {
  type LapResults,
  PENDING,
  type RunPlan,
  standingOf,
  type StepResult,
} from '../../model/run';
import { groupSteps } from '../../model/stepGroups';
import { presentIndex, type Run } from '../state';

export interface StepInLap {
  /** Into the mission's steps. */
  index: number;
  step: MissionStep;
  result: StepResult;
  finding?: Finding;
}

/** `notTried` covers a waypoint that the run ended before, or was aborted on the way to. */
export type WaypointVerdict = 'reached' | 'missed' | 'active' | 'notTried';

/** A waypoint and its steps, in one lap. */
export interface Visit {
  lap: number;
  /** Null for the steps before the first waypoint. */
  waypoint: StepOf<'waypoint'> | null;
  /** The waypoint's number in the mission, or 0. */
  number: number;
  /** The waypoint's own result. Null where the run left that step out, or there is none. */
  result: StepResult | null;
  verdict: WaypointVerdict;
  /** Those that the lap takes in, the waypoint first. */
  steps: StepInLap[];
}

const VERDICTS = {
  open: 'notTried',
  notRun: 'missed',
  notDone: 'missed',
  away: 'reached',
  done: 'reached',
} as const;

export function visitsOfLap({ mission }: RunPlan, results: LapResults, lap: number): Visit[] {
  return groupSteps(mission.steps).flatMap(({ waypoint, waypointNumber, start, end }) => {
    const steps = mission.steps.slice(start, end).flatMap((step, offset) => {
      const result = results[start + offset];
      return result ? [{ index: start + offset, step, result }] : [];
    });
    if (steps.length === 0) return [];
    const result = (waypoint && results[start]) ?? null;
    const verdict = result?.state === 'active' ? 'active' : VERDICTS[standingOf(result ?? PENDING)];
    return [{ lap, waypoint, number: waypointNumber, result, verdict, steps }];
  });
}

/** The results as a live screen shows them: a waypoint that is being driven back to is active. */
export function shownResults(run: Run): LapResults {
  const { results, phase } = run.state;
  if (phase.kind === 'steps' || phase.kind === 'ended') return results;
  const returningTo = phase.kind === 'returning' && presentIndex(run);
  return results.map((result, index) => {
    if (result && index === returningTo) return { ...PENDING, state: 'active' };
    return result?.state === 'active' ? PENDING : result;
  });
}
