/* How much of a lap is done, and how long the rest should take. */
import { activityOfStep, fractionOf, isLeg, type StepActivity } from './activity';
import { type StepTimes, usualMs } from './stepTimes';
import { distanceM, type Point } from '../../base/geometry/pose';
import type { MissionStep } from '../../model/mission';
import type { LiveRun } from '../runner/runner';
import { kindOf } from '../steps/kinds';

/** A route between two points is this much longer than the straight line, as a rule. */
const DETOUR = 1.25;
const UNKNOWN_LEG_M = 5;
const PACE_KNOWN_AFTER_M = 2;

/** A step's expected time: what is known of it, and the straight metres that no run has timed. */
interface Work {
  knownMs: number;
  untimedM: number;
}

/** The part of a forecast that changes only with the run's events. */
export interface Outlook {
  current: Work;
  later: Work;
  /** The time for each straight metre between waypoints, once some legs have been timed. */
  paceMsPerM: number | null;
  speedMps: number;
  /** Shares of the lap, weighed once for the whole run so that the bar never falls back. */
  doneShare: number;
  currentShare: number;
}

const NO_WORK: Work = { knownMs: 0, untimedM: 0 };

function workOf(
  steps: readonly (MissionStep | null)[],
  times: StepTimes,
  start: Point | null,
): Work[] {
  let from = start;
  return steps.map((step) => {
    if (!step) return NO_WORK;
    const usual = usualMs(times, step, from);
    const knownMs = usual ?? kindOf(step).guessMs(step);
    if (step.type !== 'waypoint') return { knownMs, untimedM: 0 };
    const legM = from ? distanceM(from, step.pose) : UNKNOWN_LEG_M;
    from = step.pose;
    return { knownMs, untimedM: usual === null ? legM : 0 };
  });
}

function total(works: readonly Work[]): Work {
  return {
    knownMs: works.reduce((sum, { knownMs }) => sum + knownMs, 0),
    untimedM: works.reduce((sum, { untimedM }) => sum + untimedM, 0),
  };
}

const timeOf = (work: Work, paceMsPerM: number): number =>
  work.knownMs + work.untimedM * paceMsPerM;
const paceAt = (speedMps: number): number => (DETOUR * 1000) / speedMps;

function measuredPace({ plan, times }: LiveRun): number | null {
  let travelMs = 0;
  let straightM = 0;
  for (const step of plan.mission.steps) {
    for (const { leg, durationMs } of times.get(step.id) ?? []) {
      if (!leg) continue;
      travelMs += Math.max(durationMs / 2, durationMs - kindOf(step).guessMs(step));
      straightM += distanceM(leg.from, leg.to);
    }
  }
  return straightM >= PACE_KNOWN_AFTER_M ? travelMs / straightM : null;
}

/** `speedMps` is assumed until the robot has been seen to drive. */
export function outlookOf(run: LiveRun, speedMps: number): Outlook {
  const { plan, state } = run;
  const steps = plan.mission.steps.map((step, index) => (state.results[index] ? step : null));
  const [current = NO_WORK, ...later] = workOf(steps.slice(state.index), run.times, state.restPose);
  const weights = workOf(steps, run.earlierTimes, null);
  const weigh = (start: number, end: number): number =>
    timeOf(total(weights.slice(start, end)), paceAt(speedMps));
  const lapWeight = Math.max(1, weigh(0, steps.length));
  return {
    current,
    later: total(later),
    paceMsPerM: measuredPace(run),
    speedMps,
    doneShare: weigh(0, state.index) / lapWeight,
    currentShare: weigh(state.index, state.index + 1) / lapWeight,
  };
}

export interface Forecast {
  /** Of this lap, from 0 to 1. */
  fraction: number;
  leftMs: number;
}

export function forecast(
  run: LiveRun,
  outlook: Outlook,
  liveActivity: StepActivity | null,
  now: number,
): Forecast {
  const { attempt } = run.state;
  const activity = activityOfStep(run, liveActivity);
  const leg = isLeg(activity) ? activity : null;
  const paceMsPerM = outlook.paceMsPerM ?? paceAt(leg?.speedMps ?? outlook.speedMps);
  const stepFraction = fractionOf(activity, now) ?? 0;
  const expectedMs = timeOf(outlook.current, paceMsPerM);
  const elapsedMs = attempt && !attempt.isReturn ? Math.max(0, now - attempt.startedAt) : 0;

  function currentLeftMs(): number {
    if (leg?.distanceM && outlook.current.untimedM > 0) {
      return outlook.current.knownMs * (1 - stepFraction) + (leg.distanceM * paceMsPerM) / DETOUR;
    }
    const isMeasured = stepFraction > 0 || Boolean(leg?.distanceM);
    return isMeasured ? expectedMs * (1 - stepFraction) : Math.max(0, expectedMs - elapsedMs);
  }

  return {
    fraction: outlook.doneShare + outlook.currentShare * stepFraction,
    leftMs: currentLeftMs() + timeOf(outlook.later, paceMsPerM),
  };
}
