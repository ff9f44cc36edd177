/* Moving through the steps: what starts next, and what closing a step does. */
import {
  addEntry,
  changeResult,
  type Draft,
  logAllResults,
  pauseFor,
  presentResult,
} from './draft';
import { finish, goHomeIfLow, isSettingOut } from './home';
import { type PauseReason, PENDING, reason, type StepResult } from '../../model/run';
import { addLap } from '../history/totals';
import { stepAt, waypointIndexOf } from '../plan';
import { goesRound, presentIndex, presentStep } from '../state';
import { kindOf } from '../steps/kinds';

/** A loop of instant steps would otherwise flood the robot. */
const SHORTEST_LAP_MS = 1000;

/** After an outage, other goals and a Stop that was missed have to be heard before anything is sent. */
export const LISTEN_FIRST_MS = 1000;

const MISSES_THAT_PAUSE_A_RUN = 3;

export function armTimeout(draft: Draft): void {
  const { state, at, effects } = draft;
  if (!state.attempt) return;
  const step = presentStep(draft);
  if (!kindOf(step).isTimedByRun) return;
  const delayMs =
    Math.max(0, state.attempt.startedAt - at) + step.timeoutSec * 1000 - state.spentMs;
  effects.push({ type: 'timeOutAfter', serial: state.attempt.serial, delayMs });
}

function beginAttempt(draft: Draft, delayMs: number): void {
  const { plan, state, at } = draft;
  const { type } = presentStep(draft);
  const index = presentIndex(draft);
  const startedAt = Math.max(at + delayMs, state.watchedSince + LISTEN_FIRST_MS);
  const from = state.wasTakenOver ? null : state.restPose;
  state.attemptCount += 1;
  state.attempt = { serial: state.attemptCount, index, startedAt, from, sawOutage: false };
  state.doubt = null;
  const isMissionStep = state.phase.kind === 'steps';
  if (!isMissionStep) state.spentMs = 0;
  else if (type === 'waypoint') state.place = 'away';
  const needsPlace =
    waypointIndexOf(plan, index) !== null && type !== 'waypoint' && type !== 'wait';
  changeResult(draft, {
    state: 'active',
    startedAt: presentResult(state).startedAt ?? startedAt,
    isAway: isMissionStep && needsPlace && state.place === 'away',
  });
  draft.effects.push({ type: 'perform', attempt: state.attempt });
  armTimeout(draft);
}

function beginLap(draft: Draft): void {
  const { plan, state, at } = draft;
  const startedAt = Math.max(at, state.lapStartedAt + SHORTEST_LAP_MS);
  state.otherLaps = addLap(state.otherLaps, plan, state.results);
  state.lap += 1;
  state.lapStartedAt = startedAt;
  state.results = plan.mission.steps.map(() => PENDING);
  state.index = 0;
  state.homeAttempts = [];
  logAllResults(draft);
  addEntry(draft, { kind: 'lap', lap: state.lap, startedAt, endedAt: null });
  beginAttempt(draft, startedAt - at);
}

/** Starts whatever comes next. The run is going, and has no attempt. */
export function goOn(draft: Draft, delayMs = 0): void {
  const { state } = draft;
  goHomeIfLow(draft);
  if ('result' in state.phase || state.index < state.results.length)
    return beginAttempt(draft, delayMs);
  if (goesRound(draft)) return beginLap(draft);
  finish(draft, { status: 'succeeded', code: null, message: '' });
  if (state.status === 'running') beginAttempt(draft, 0);
}

/** Signs of a broken robot, on which going on would only use up the round. */
function troubleOf(draft: Draft): PauseReason | null {
  const { steps } = draft.plan.mission;
  const { index, results, missedWaypointsInARow } = draft.state;
  const isNewLap = index >= steps.length && goesRound(draft);
  if (isNewLap) {
    const drives = steps.some(({ type }) => type === 'waypoint');
    const counts = (at: number): boolean => !drives || steps[at]?.type === 'waypoint';
    if (!results.some((result, at) => result?.state === 'succeeded' && counts(at)))
      return 'emptyLap';
  }
  return isSettingOut(draft) && missedWaypointsInARow >= MISSES_THAT_PAUSE_A_RUN
    ? 'waypointsMissed'
    : null;
}

/** Goes on by itself, unless the run is paused or busy, or shows signs of trouble. */
export function proceed(draft: Draft, delayMs = 0): void {
  if (draft.state.status !== 'running' || draft.state.attempt) return;
  const trouble = draft.state.phase.kind === 'steps' && troubleOf(draft);
  if (trouble) pauseFor(draft, trouble);
  else goOn(draft, delayMs);
}

type Closing = Partial<StepResult> & { state: 'succeeded' | 'failed' | 'skipped' };

/** Gives the present step its verdict and moves to the next one in scope. */
export function closeStep(draft: Draft, closing: Closing): void {
  const { plan, state, at } = draft;
  const step = stepAt(plan, state.index);
  const place = step.type === 'waypoint' && { target: step.pose };
  changeResult(draft, { ...closing, ...place, endedAt: at });
  if (place) {
    const isReached = closing.state === 'succeeded';
    state.place = isReached ? 'atWaypoint' : 'away';
    if (isReached) [state.missedWaypointsInARow, state.triesAlone] = [0, 0];
  }
  state.spentMs = 0;
  state.doubt = null;
  if (closing.state !== 'failed') moveToNextPending(draft);
}

/** Leaves out what remains of the steps of a waypoint that was just missed. */
export function skipToNextWaypoint(draft: Draft): void {
  const { plan, state } = draft;
  while ((plan.mission.steps[state.index]?.type ?? 'waypoint') !== 'waypoint') {
    closeStep(draft, { ...reason('skippedWithWaypoint'), state: 'skipped' });
  }
}

function moveToNextPending({ state }: Draft): void {
  while (state.index < state.results.length && state.results[state.index]?.state !== 'pending') {
    state.index += 1;
  }
}
