/* How long steps have taken before. */
import { distanceM, type Point } from '../../base/geometry/pose';
import type { MissionStep } from '../../model/mission';
import type { RunPlan, StepTime } from '../../model/run';
import { stepAt, waypointOf } from '../plan';
import type { Attempt } from '../state';

/** By step id, the latest first. */
export type StepTimes = ReadonlyMap<string, readonly StepTime[]>;

/** By step id, for those that have been timed. */
export type UsualTimes = Readonly<Record<string, number>>;

const TIMES_KEPT_PER_STEP = 7;
const SAME_END_M = 1;

/** Null for a leg whose start is not known. */
export function stepTimeOf(plan: RunPlan, attempt: Attempt, endedAt: number): StepTime | null {
  const step = stepAt(plan, attempt.index);
  const time = { stepId: step.id, durationMs: endedAt - attempt.startedAt };
  if (step.type !== 'waypoint') return { ...time, leg: null };
  const previous = attempt.index > 0 ? waypointOf(plan, attempt.index - 1) : null;
  const from = attempt.from ?? previous?.taughtPose;
  return from ? { ...time, leg: { from, to: step.pose } } : null;
}

/** `times` are given oldest first. */
export function withTimes(known: StepTimes, times: readonly StepTime[]): StepTimes {
  const all = new Map(known);
  for (const time of times) {
    all.set(time.stepId, [time, ...(all.get(time.stepId) ?? [])].slice(0, TIMES_KEPT_PER_STEP));
  }
  return all;
}

function median(values: number[]): number | null {
  values.sort((a, b) => a - b);
  const low = values[Math.floor((values.length - 1) / 2)];
  const high = values[Math.floor(values.length / 2)];
  return low === undefined || high === undefined ? null : (low + high) / 2;
}

/** With `from` null, a waypoint's times count wherever they began. A Wait takes what it says. */
export function usualMs(known: StepTimes, step: MissionStep, from: Point | null): number | null {
  if (step.type === 'wait') return null;
  const isSameWork = ({ leg }: StepTime): boolean =>
    step.type !== 'waypoint' ||
    (leg !== null &&
      distanceM(leg.to, step.pose) <= SAME_END_M &&
      (from === null || distanceM(leg.from, from) <= SAME_END_M));
  return median((known.get(step.id) ?? []).filter(isSameWork).map((time) => time.durationMs));
}

export function usualTimes(known: StepTimes, { mission }: RunPlan): UsualTimes {
  return Object.fromEntries(
    mission.steps.flatMap((step) => {
      const ms = usualMs(known, step, null);
      return ms === null ? [] : [[step.id, ms]];
    }),
  );
}
