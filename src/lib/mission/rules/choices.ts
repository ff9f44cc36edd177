/* The operator's verdicts on the present step and on the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { changeResult, type Draft, pauseFor, presentResult } from './draft';
import { endWhereItStands, enter, leaveDock, skipOwnStep } from './home';
import { cancelAttempt, canResume, resume } from './pauses';
import { waypointLeft } from './place';
import type { Consent } from '../../model/consent';
import { reason, type ReasonCode } from '../../model/run';
import type { AbortCause, DoubtChoice, ResumeChoice } from '../events';
import { acceptedCodes } from '../interlock';
import { PAUSE_TITLES } from '../progress/pauseWords';
import { POLICY_LIMITS, resumerOf } from '../resumePolicy';
import { type Ending, presentStep, type RunState } from '../state';

/** A tap renews the run's consent, and adds to it what the question before the tap named. */
export function resumeByHand(
  draft: Draft,
  choice: ResumeChoice | null,
  given: Consent | null,
): void {
  const { state, seen, at } = draft;
  const codes = acceptedCodes(state.consent, seen);
  state.consentEndsAt &&= at + POLICY_LIMITS.consentByHandMs;
  resume(draft, waypointLeft(draft, seen) && choice);
  if (given && state.status === 'running')
    state.consent = { codes: [...new Set([...codes, ...given.codes])], mapId: given.mapId };
}

/** With the link back, switching it on is as good as a tap on Resume. */
export function setCarryOn(draft: Draft, isOn: boolean): void {
  draft.state.carriesOn = isOn;
  if (resumerOf(draft) === 'link' && canResume(draft.state)) resumeByHand(draft, null, null);
}

/**
 * A run that would have carried on is still paused, with the link back, because of its doubt. Settling
 * the doubt must not start the robot, so the pause becomes the operator's.
 */
function keepPausedOnceSettled(draft: Draft): void {
  const { doubt, isLinkUp, carriesOn, pause } = draft.state;
  if (doubt === 'mayHaveRun' && isLinkUp && carriesOn && pause?.reason === 'linkLost')
    pauseFor(draft, 'operator');
}

/**
 * A waypoint's steps are meant for that place, so they go with it unless its own rule is to skip
 * it alone. A paused run stays paused.
 */
export function skip(draft: Draft): void {
  const { state } = draft;
  const { kind } = state.phase;
  keepPausedOnceSettled(draft);
  cancelAttempt(draft, 'skippedByOperator');
  if (kind === 'steps') {
    const step = presentStep(draft);
    const doubt = state.doubt === 'mayHaveRun' ? state.doubt : null;
    closeStep(draft, { ...reason('skippedByOperator', { doubt }), state: 'skipped' });
    if (step.type === 'waypoint' && step.onFailure !== 'skip') skipToNextWaypoint(draft);
  } else skipOwnStep(draft);
  if (kind === 'toCharge') leaveDock(draft, false);
  proceed(draft);
}

export function settleDoubt(draft: Draft, choice: DoubtChoice): void {
  const { state } = draft;
  keepPausedOnceSettled(draft);
  if (choice === 'markDone')
    return closeStep(draft, { ...reason('markedDone'), state: 'succeeded' });
  changeResult(draft, { ...reason(null), attemptNumber: presentResult(state).attemptNumber + 1 });
  state.doubt = null;
  draft.effects.push({ type: 'cancel' });
}

/** Ends the present step without a verdict, and with it any step of the mission that waits. */
export function cutShort(draft: Draft, cause: ReasonCode): void {
  const { state, at } = draft;
  const isOutOfSight = state.attempt && !state.isLinkUp && presentStep(draft).type === 'waypoint';
  cancelAttempt(draft, cause);
  const { phase } = state;
  const doubt = isOutOfSight ? 'mayHaveDrivenOn' : state.doubt;
  enter(draft, 'steps');
  if (state.results[state.index]?.state === 'active')
    changeResult(draft, {
      ...reason(cause, { doubt }),
      state: 'skipped',
      endedAt: at,
      isCutShort: true,
    });
  state.phase = phase;
  state.doubt = null;
}

/** A result that was there before stands: a failure that is on its way home, or the pass before a redo. */
function standingEnding({ phase, earlierEnding }: RunState): Ending | null {
  const stands = phase.kind === 'toEnd' && (phase.ending.code || earlierEnding);
  return stands ? phase.ending : earlierEnding;
}

export function abort(draft: Draft, cause: AbortCause, detail = ''): void {
  const { pause } = draft.state;
  const message = pause && cause === 'nobodyToAsk' ? PAUSE_TITLES[pause.reason] : detail;
  cutShort(draft, cause);
  const why = { code: cause, message };
  endWhereItStands(draft, standingEnding(draft.state) ?? { status: 'aborted', ...why }, why);
}
