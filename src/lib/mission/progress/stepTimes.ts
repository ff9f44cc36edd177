/* How long steps have taken before. */
import { distanceM, type Point } from '../../base/geometry/pose';
import type { MissionStep } from '../../model/mission';
import { stepAt } from '../plan';
import type { Run } from '../state';

export interface StepTime {
  stepId: string;
  durationMs: number;
  /** A waypoint's time holds for this leg alone: not after a move, a reorder or a miss. */
  leg: { from: Point; to: Point } | null;
}

/** By step id, the latest first. */
export type StepTimes = ReadonlyMap<string, readonly StepTime[]>;

const TIMES_KEPT_PER_STEP = 7;
const SAME_END_M = 1;

/** The time of the attempt that has just ended, where it says how long that step takes. */
export function typicalTimeOf({ plan, state: { lastAttempt } }: Run): StepTime | null {
  if (!lastAttempt?.isTypical) return null;
  const { index, from, startedAt, endedAt } = lastAttempt;
  const step = stepAt(plan, index);
  const time = { stepId: step.id, durationMs: endedAt - startedAt };
  if (step.type !== 'waypoint') return { ...time, leg: null };
  const start = from ?? previousWaypointPose(plan.mission.steps, index);
  return start && { ...time, leg: { from: start, to: step.pose } };
}

function previousWaypointPose(steps: readonly MissionStep[], index: number): Point | null {
  for (let before = index - 1; before >= 0; before--) {
    const step = steps[before];
    if (step?.type === 'waypoint') return step.pose;
  }
  return null;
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
