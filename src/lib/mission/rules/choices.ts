/* The operator's verdicts on the present step and on the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { changeResult, type Draft, endRun, pauseFor } from './draft';
import { cancelAttempt } from './holds';
import { dropTrip } from './trips';
import { reason, type ReasonCode } from '../../model/run';
import type { AbortCause, DoubtChoice } from '../events';
import { stepAt } from '../plan';
import type { RunState } from '../state';

/** With the link back, only the doubt kept this run from carrying on, so a later outage must not. */
function holdForResume(draft: Draft): void {
  const { isInDoubt, isLinkUp, carriesOn, pause } = draft.state;
  if (isInDoubt && isLinkUp && carriesOn && pause?.reason === 'linkLost')
    pauseFor(draft, 'operator');
}

export function canSkip({ trip, index, results }: RunState): boolean {
  return trip ? trip.legs.length > 0 : index < results.length;
}

/**
 * A waypoint's steps are meant for that place, so they go with it unless its own rule is to skip
 * it alone. During a return or a trip, only that drive is skipped. A paused run stays paused.
 */
export function skip(draft: Draft): void {
  const { plan, state } = draft;
  const isReturning = state.attempt?.isReturn;
  holdForResume(draft);
  cancelAttempt(draft, 'skippedByOperator');
  if (state.trip) dropTrip(draft);
  else if (isReturning) state.place = 'away';
  else {
    const step = stepAt(plan, state.index);
    const doubt = state.isInDoubt ? 'mayHaveRun' : null;
    closeStep(draft, { ...reason('skippedByOperator', { doubt }), state: 'skipped' });
    if (step.type === 'waypoint' && step.onFailure !== 'skip') skipToNextWaypoint(draft);
  }
  proceed(draft);
}

export function settleDoubt(draft: Draft, choice: DoubtChoice): void {
  const { state } = draft;
  holdForResume(draft);
  if (choice === 'markDone') {
    closeStep(draft, { ...reason('markedDone'), state: 'succeeded' });
    return;
  }
  const attemptNumber = (state.results[state.index]?.attemptNumber ?? 1) + 1;
  changeResult(draft, state.index, { ...reason(null), attemptNumber });
  state.isInDoubt = false;
  draft.effects.push({ type: 'cancel' });
}

/** Ends the present step without a verdict. */
export function cutShort(draft: Draft, cause: ReasonCode): void {
  const { plan, state, at } = draft;
  const isGoalOutOfSight =
    plan.mission.steps[state.index]?.type === 'waypoint' &&
    (state.attempt ? !state.isLinkUp : state.isUnaccountedFor);
  cancelAttempt(draft, cause);
  if (state.results[state.index]?.state === 'active') {
    const doubt = state.isInDoubt ? 'mayHaveRun' : isGoalOutOfSight ? 'mayHaveDrivenOn' : null;
    const ending = { state: 'skipped', endedAt: at, isCutShort: true } as const;
    changeResult(draft, state.index, { ...reason(cause, { doubt }), ...ending });
  }
  state.isInDoubt = false;
}

export function abort(draft: Draft, cause: AbortCause): void {
  cutShort(draft, cause);
  endRun(draft, 'aborted', cause);
}
