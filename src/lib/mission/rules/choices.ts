/* The operator's verdicts on the present step and on the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { changeResult, type Draft, endRun, pauseFor } from './draft';
import { cancelAttempt } from './holds';
import { reason } from '../../model/run';
import type { AbortCause, DoubtChoice } from '../events';
import { stepAt } from '../plan';

/** With the link back, only the doubt kept this run from carrying on, so a later outage must not. */
function holdForResume(draft: Draft): void {
  const { isInDoubt, isLinkUp, carriesOn, pause } = draft.state;
  if (isInDoubt && isLinkUp && carriesOn && pause?.reason === 'linkLost')
    pauseFor(draft, 'operator');
}

/**
 * A waypoint's steps are meant for that place, so they go with it unless its own rule is to skip
 * it alone. During a return, only that drive is skipped. A paused run stays paused.
 */
export function skip(draft: Draft): void {
  const { plan, state } = draft;
  const step = stepAt(plan, state.index);
  const isReturning = state.attempt?.isReturn;
  holdForResume(draft);
  cancelAttempt(draft, 'skippedByOperator');
  if (isReturning) state.place = 'away';
  else {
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

export function abort(draft: Draft, cause: AbortCause): void {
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
  endRun(draft, 'aborted', cause);
}
