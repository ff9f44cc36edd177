/* The operator's verdicts on the present step and on the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { changeResult, type Draft, endRun, pauseFor } from './draft';
import { cancelAttempt } from './holds';
import type { DoubtChoice } from '../events';
import { stepAt } from '../plan';

/** With the link back, only the doubt kept this run from carrying on, so a later outage must not. */
function holdForResume(draft: Draft): void {
  const { isInDoubt, isLinkUp, carriesOn, pause } = draft.state;
  if (isInDoubt && isLinkUp && carriesOn && pause?.reason === 'linkLost')
    pauseFor(draft, 'operator');
}

/**
 * A waypoint's steps are meant for that place, so they go with it unless its own rule is to skip
 * it alone. A paused run stays paused.
 */
export function skip(draft: Draft): void {
  const { plan, state } = draft;
  const step = stepAt(plan, state.index);
  holdForResume(draft);
  cancelAttempt(draft, 'Skipped by the operator');
  const message = `Skipped by the operator${state.isInDoubt ? '. It may have run' : ''}`;
  closeStep(draft, { state: 'skipped', message });
  if (step.type === 'waypoint' && step.onFailure !== 'skip') skipToNextWaypoint(draft);
  proceed(draft);
}

export function settleDoubt(draft: Draft, choice: DoubtChoice): void {
  const { state } = draft;
  holdForResume(draft);
  if (choice === 'markDone') {
    closeStep(draft, { state: 'succeeded', message: 'Marked done by the operator' });
    return;
  }
  const attemptNumber = (state.results[state.index]?.attemptNumber ?? 1) + 1;
  changeResult(draft, state.index, { attemptNumber, message: '' });
  state.isInDoubt = false;
  draft.effects.push({ type: 'cancel' });
}

export function abort(draft: Draft, by: 'abort' | 'stop'): void {
  const { plan, state, at } = draft;
  const words = by === 'stop' ? 'Stop was pressed' : 'Aborted by the operator';
  const isGoalOutOfSight =
    plan.mission.steps[state.index]?.type === 'waypoint' &&
    (state.attempt ? !state.isLinkUp : state.lastAttempt?.isUnaccountedFor);
  cancelAttempt(draft, words);
  if (state.results[state.index]?.state === 'active') {
    const caveat = isGoalOutOfSight ? '. The robot may have driven on' : '';
    const message = words + (state.isInDoubt ? '. It may have run' : caveat);
    changeResult(draft, state.index, { state: 'skipped', endedAt: at, message, isCutShort: true });
  }
  endRun(draft, 'aborted', words);
}
