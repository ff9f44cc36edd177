/* Moving through the steps: what starts next, and what closing a step does. */
import { changeResult, type Draft, endRun, pauseFor } from './draft';
import { clamp } from '../../base/geometry/pose';
import { isLooping, stepAt, waypointIndexOf } from '../plan';
import { type Attempt, PENDING, type StepResult } from '../state';
import { kindOf } from '../steps/kinds';

/** A loop of instant steps would otherwise flood the robot. */
export const SHORTEST_LAP_MS = 1000;

/** Each goal sent to a missing server leaks memory in the bridge, so a loop must not go on. */
const REJECTED_GOALS_THAT_END_A_LOOP = 5;

export function armTimeout({ plan, state, at, effects }: Draft): void {
  if (!state.attempt) return;
  const step = stepAt(plan, state.attempt.index);
  if (!kindOf(step).isTimedByRun) return;
  const untilStartMs = clamp(state.attempt.startedAt - at, 0, SHORTEST_LAP_MS);
  const delayMs = untilStartMs + step.timeoutSec * 1000 - state.spentMs;
  effects.push({ type: 'timeOutAfter', serial: state.attempt.serial, delayMs });
}

function beginAttempt(draft: Draft, delayMs: number): void {
  const { plan, state, at } = draft;
  const returnIndex = state.place === 'returning' ? waypointIndexOf(plan, state.index) : null;
  const isReturn = returnIndex !== null && returnIndex !== state.index;
  const attempt: Attempt = {
    serial: (state.lastAttempt?.serial ?? 0) + 1,
    index: isReturn ? returnIndex : state.index,
    isReturn,
    startedAt: at + delayMs,
    from: state.wasTakenOver ? null : state.restPose,
    goalId: null,
    sawOutage: false,
  };
  state.attempt = attempt;
  if (isReturn) state.spentMs = 0;
  else {
    if (stepAt(plan, state.index).type === 'waypoint') state.place = 'away';
    const startedAt = state.results[state.index]?.startedAt ?? attempt.startedAt;
    changeResult(draft, state.index, { state: 'active', startedAt });
  }
  draft.effects.push({ type: 'perform', attempt });
  armTimeout(draft);
}

function beginLap(draft: Draft): void {
  const { plan, state, at } = draft;
  if (state.rejectedGoalsInARow >= REJECTED_GOALS_THAT_END_A_LOOP) {
    pauseFor(draft, 'goalsRejected');
    return;
  }
  const delayMs = Math.max(0, SHORTEST_LAP_MS - Math.max(0, at - state.lapStartedAt));
  state.lap += 1;
  state.lapStartedAt = at + delayMs;
  state.previousLap = state.results;
  state.results = plan.mission.steps.map(() => PENDING);
  state.index = 0;
  beginAttempt(draft, delayMs);
}

/** Starts whatever comes next, unless the run is held or busy. */
export function proceed(draft: Draft, delayMs = 0): void {
  const { plan, state } = draft;
  if (state.status !== 'running' || state.attempt) return;
  if (state.index < state.results.length) beginAttempt(draft, delayMs);
  else if (isLooping(plan)) beginLap(draft);
  else endRun(draft, 'succeeded');
}

type Closing = Partial<StepResult> & { state: 'succeeded' | 'failed' | 'skipped' };

/** Gives the present step its verdict and moves to the next one in scope. */
export function closeStep(draft: Draft, closing: Closing): void {
  const { plan, state, at } = draft;
  changeResult(draft, state.index, { ...closing, endedAt: at });
  const isDone = closing.state === 'succeeded';
  const totals = { ...state.totals };
  if (stepAt(plan, state.index).type === 'waypoint') {
    totals[isDone ? 'waypointsReached' : 'waypointsMissed'] += 1;
    state.place = isDone ? 'atWaypoint' : 'away';
  } else if (!isDone) totals.stepsNotDone += 1;
  state.totals = totals;
  state.spentMs = 0;
  state.isInDoubt = false;
  if (closing.state !== 'failed') moveToNextPending(draft);
}

/** Leaves out what remains of the steps of a waypoint that was just missed. */
export function skipToNextWaypoint(draft: Draft): void {
  const { plan, state, at } = draft;
  const { steps } = plan.mission;
  let end = state.index;
  while (end < steps.length && steps[end]?.type !== 'waypoint') end += 1;
  const message = 'Skipped with its waypoint';
  state.results = state.results.map((result, index) =>
    result && index >= state.index && index < end
      ? { ...result, state: 'skipped', endedAt: at, message }
      : result,
  );
  moveToNextPending(draft);
}

function moveToNextPending({ state }: Draft): void {
  while (state.index < state.results.length && state.results[state.index]?.state !== 'pending') {
    state.index += 1;
  }
}
