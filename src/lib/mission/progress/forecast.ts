/* How much of a lap is done, and how long the rest should take. */
import { activityOfStep, fractionOf, isLeg, type StepActivity } from './activity';
import { type StepTimes, usualMs } from './stepTimes';
import { checkedLeg, legGuess, type Travel } from './travel';
import type { Point } from '../../base/geometry/pose';
import type { MissionStep } from '../../model/mission';
import { wayHome } from '../homeLegs';
import type { LiveRun } from '../runner/liveRun';
import { goesHome, goesRound, presentStep } from '../state';
import { kindOf } from '../steps/kinds';

/** The speed that is assumed counts as this many metres, against those that have been timed. */
const ASSUMED_PACE_M = 5;
const PACE_KNOWN_AFTER_M = 2;

/** A step's expected time: what is known of it, and the metres of route that no run has timed. */
interface Work {
  knownMs: number;
  untimedM: number;
  /** The planner found no route, so the time is that of Nav2's giving up. */
  isCutOff?: true;
}

/** The part of a forecast that changes only with the run's events. */
export interface Outlook {
  current: Work;
  later: Work;
  paceMsPerM: number;
  /** Nothing but the profile's limit for the stick stands behind the pace. */
  isPaceBlind: boolean;
  /** Shares of the lap, weighed once for the whole run so that the bar never falls back. */
  doneShare: number;
  currentShare: number;
}

const NO_WORK: Work = { knownMs: 0, untimedM: 0 };

function workOf(
  steps: readonly (MissionStep | null)[],
  times: StepTimes,
  travel: Travel,
  start: Point | null,
): Work[] {
  let from = start;
  return steps.map((step) => {
    if (!step) return NO_WORK;
    const usual = usualMs(times, step, from);
    if (step.type !== 'waypoint')
      return { knownMs: usual ?? kindOf(step).guessMs(step), untimedM: 0 };
    if (from && checkedLeg(travel, from, step.pose)?.kind === 'unreachable') {
      return {
        knownMs: kindOf(step).guessMs(step) * (step.retries + 1),
        untimedM: 0,
        isCutOff: true,
      };
    }
    const { routeM, extraMs } = legGuess(travel, from, step.pose);
    from = step.pose;
    return usual === null
      ? { knownMs: extraMs, untimedM: routeM }
      : { knownMs: usual, untimedM: 0 };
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

function paceOf(
  { plan, times }: LiveRun,
  travel: Travel,
): Pick<Outlook, 'paceMsPerM' | 'isPaceBlind'> {
  let drivenMs = 0;
  let drivenM = 0;
  for (const step of plan.mission.steps) {
    for (const { leg, durationMs } of times.get(step.id) ?? []) {
      if (!leg) continue;
      const { routeM, extraMs } = legGuess(travel, leg.from, leg.to);
      drivenMs += Math.max(durationMs / 2, durationMs - extraMs);
      drivenM += routeM;
    }
  }
  const isMeasured = drivenM >= PACE_KNOWN_AFTER_M;
  const assumedM = isMeasured && !travel.isSpeedKnown ? 0 : ASSUMED_PACE_M;
  return {
    paceMsPerM: (drivenMs + (assumedM * 1000) / travel.speedMps) / (drivenM + assumedM),
    isPaceBlind: !isMeasured && !travel.isSpeedKnown,
  };
}

export function outlookOf(run: LiveRun, travel: Travel): Outlook {
  const { plan, state } = run;
  const steps = plan.mission.steps.map((step, index) => (state.results[index] ? step : null));
  const isEnding = state.phase.kind === 'toEnd';
  const leaving = state.phase.kind === 'undocking' ? [presentStep(run)] : [];
  const homeward = isEnding || (goesHome(run) && !goesRound(run)) ? wayHome(plan.home!) : [];
  const index = isEnding ? steps.length : state.index;
  const ahead = [...leaving, ...steps.slice(index), ...homeward];
  const works = workOf(ahead, run.times, travel, state.restPose);
  // The way home is one step of the run, also where it is a drive and a docking.
  const [current = NO_WORK, ...later] = isEnding ? [total(works)] : works;
  const weights = workOf([...steps, ...homeward], run.earlierTimes, travel, null);
  const weightOf = (start: number, end: number): number =>
    timeOf(total(weights.slice(start, end)), 1000 / travel.speedMps);
  const lapWeight = Math.max(1, weightOf(0, weights.length));
  return {
    current,
    later: total(later),
    ...paceOf(run, travel),
    doneShare: weightOf(0, index) / lapWeight,
    currentShare: weightOf(index, isEnding ? weights.length : index + 1) / lapWeight,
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
  const { attempt, phase } = run.state;
  const activity = phase.kind === 'toEnd' ? liveActivity : activityOfStep(run, liveActivity);
  const leg = isLeg(activity) ? activity : null;
  const paceMsPerM =
    outlook.isPaceBlind && leg?.speedMps ? 1000 / leg.speedMps : outlook.paceMsPerM;
  const stepFraction = fractionOf(activity, now) ?? 0;
  const expectedMs = timeOf(outlook.current, paceMsPerM);
  const isForecast = phase.kind !== 'returning' && phase.kind !== 'toCharge';
  const elapsedMs = attempt && isForecast ? Math.max(0, now - attempt.startedAt) : 0;

  function currentLeftMs(): number {
    const byClockMs = Math.max(0, expectedMs - elapsedMs);
    if (outlook.current.isCutOff) {
      const leftM = leg?.phase === 'driving' ? leg.distanceM : null;
      return leftM ? leftM * paceMsPerM : byClockMs;
    }
    if (leg?.distanceM && outlook.current.untimedM > 0) {
      // Until Nav2 has a plan, the distance is the straight line.
      const leftM =
        stepFraction > 0 ? leg.distanceM : Math.max(leg.distanceM, outlook.current.untimedM);
      return outlook.current.knownMs * (1 - stepFraction) + leftM * paceMsPerM;
    }
    const isMeasured = stepFraction > 0 || Boolean(leg?.distanceM);
    return isMeasured ? expectedMs * (1 - stepFraction) : byClockMs;
  }

  return {
    fraction: outlook.doneShare + outlook.currentShare * stepFraction,
    leftMs: currentLeftMs() + timeOf(outlook.later, paceMsPerM),
  };
}
