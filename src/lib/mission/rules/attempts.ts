/* What the end of an attempt means for its step and for the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { changeResult, type Draft, endRun, pauseFor } from './draft';
import { offsetBetween, type Pose2D } from '../../base/geometry/pose';
import { stepTitle } from '../../model/stepTitle';
import type { AttemptOutcome } from '../events';
import { stepAt } from '../plan';
import type { Attempt, EndedAttempt, PauseReason, StepResult } from '../state';
import { kindOf } from '../steps/kinds';

const RETRY_DELAY_MS = 1000;

/** An end reported this soon after an outage may have come at any time during it. */
const CAUGHT_UP_AFTER_MS = 3000;

type OutcomeOf<Kind> = Extract<AttemptOutcome, { kind: Kind }>;

function retire(
  draft: Draft,
  attempt: Attempt,
  ending: EndedAttempt['ending'],
  message: string,
): void {
  const { state, at } = draft;
  const { durationMs = 0, attemptNumber = 1 } = state.results[attempt.index] ?? {};
  const isCaughtUp =
    state.isLinkUp && state.isOnScreen && at - state.watchedSince > CAUGHT_UP_AFTER_MS;
  const isWhole = durationMs === 0 && !attempt.isReturn && (!attempt.sawOutage || isCaughtUp);
  state.attempt = null;
  state.lastAttempt = {
    ...attempt,
    lap: state.lap,
    attemptNumber,
    endedAt: Math.max(at, attempt.startedAt),
    ending,
    message,
    isTypical: isWhole && ending === 'succeeded',
  };
  if (attempt.isReturn) state.spentMs = 0;
  else {
    const tookMs = Math.max(0, at - attempt.startedAt);
    changeResult(draft, attempt.index, { durationMs: durationMs + tookMs });
  }
}

/** Ends an attempt without a verdict. A command that may have run leaves the step in doubt. */
export function interrupt(draft: Draft, attempt: Attempt, message: string): void {
  retire(draft, attempt, 'interrupted', message);
  if (attempt.isReturn) return;
  changeResult(draft, attempt.index, { message });
  draft.state.isInDoubt = !kindOf(stepAt(draft.plan, attempt.index)).isRepeatable;
}

function measure(draft: Draft, index: number, pose: Pose2D | null): StepResult['offset'] {
  const step = stepAt(draft.plan, index);
  return step.type === 'waypoint' && pose ? offsetBetween(step.pose, pose) : null;
}

function succeed(
  draft: Draft,
  attempt: Attempt,
  { message, reply, photoId }: OutcomeOf<'succeeded'>,
  pose: Pose2D | null,
): void {
  retire(draft, attempt, 'succeeded', message);
  if (attempt.isReturn) draft.state.place = 'atWaypoint';
  else {
    closeStep(draft, {
      state: 'succeeded',
      message,
      reply: reply ?? null,
      photoId: photoId ?? null,
      offset: measure(draft, attempt.index, pose),
    });
  }
  proceed(draft);
}

function fail(
  draft: Draft,
  attempt: Attempt,
  { message, reply }: OutcomeOf<'failed'>,
  pose: Pose2D | null,
): void {
  const { plan, state } = draft;
  retire(draft, attempt, 'failed', message);
  if (attempt.isReturn) {
    pauseFor(draft, 'returnFailed', message);
    return;
  }
  const step = stepAt(plan, attempt.index);
  const evidence = { message, reply: reply ?? null };
  const attemptNumber = state.results[attempt.index]?.attemptNumber ?? 1;
  if (attemptNumber <= step.retries) {
    changeResult(draft, attempt.index, { ...evidence, attemptNumber: attemptNumber + 1 });
    state.spentMs = 0;
    proceed(draft, RETRY_DELAY_MS);
    return;
  }
  if (step.type === 'waypoint') {
    draft.effects.push({ type: 'photographFailure', index: attempt.index, lap: state.lap });
  }
  const offset = measure(draft, attempt.index, pose);
  if (step.onFailure === 'stop') {
    closeStep(draft, { ...evidence, offset, state: 'failed' });
    endRun(draft, 'failed', `${stepTitle(step)}: ${message}`);
    return;
  }
  closeStep(draft, { ...evidence, offset, state: 'skipped' });
  if (step.onFailure === 'skipWithSteps') skipToNextWaypoint(draft);
  proceed(draft);
}

/**
 * A run that is going again after an outage has been told to carry on, so it sends a waypoint that
 * the outage lost once more. Anything else waits for the operator.
 */
function repeatOrHold(draft: Draft, attempt: Attempt, reason: PauseReason, detail: string): void {
  if (draft.state.status !== 'running') return;
  if (attempt.sawOutage && !draft.state.isInDoubt) proceed(draft);
  else pauseFor(draft, reason, detail);
}

function noteWhereRobotIs(draft: Draft, attempt: Attempt, pose: Pose2D | null): void {
  const { state } = draft;
  const step = stepAt(draft.plan, attempt.index);
  if (step.type === 'waypoint' && state.status === 'running') state.wasTakenOver = false;
  if (kindOf(step).canMoveRobot && !state.wasTakenOver) state.restPose = pose;
}

/** When a suspended app wakes, its timers fire before it has read the reply that is waiting. */
function weigh({ plan }: Draft, attempt: Attempt, outcome: AttemptOutcome): AttemptOutcome {
  const isTimeout = outcome.kind === 'failed' && outcome.code === 'timeout';
  if (!isTimeout || !attempt.sawOutage || kindOf(stepAt(plan, attempt.index)).isRepeatable) {
    return outcome;
  }
  return { kind: 'unknown', message: 'Its time ran out while the app was away. It may have run' };
}

export function endAttempt(
  draft: Draft,
  attempt: Attempt,
  reported: AttemptOutcome,
  pose: Pose2D | null,
): void {
  const { plan, state } = draft;
  const outcome = weigh(draft, attempt, reported);
  const isWaypoint = stepAt(plan, attempt.index).type === 'waypoint';
  if (outcome.kind === 'succeeded' || outcome.kind === 'failed') {
    noteWhereRobotIs(draft, attempt, pose);
    const isRejected = outcome.kind === 'failed' && ['rejected', 'refused'].includes(outcome.code);
    if (isWaypoint) state.rejectedGoalsInARow = isRejected ? state.rejectedGoalsInARow + 1 : 0;
  }
  switch (outcome.kind) {
    case 'succeeded':
      return succeed(draft, attempt, outcome, pose);
    case 'failed':
      return fail(draft, attempt, outcome, pose);
    case 'canceled':
      interrupt(draft, attempt, 'Canceled before it finished');
      return pauseFor(draft, 'goalCanceled');
    case 'replaced':
      interrupt(draft, attempt, 'Another goal took its place');
      return pauseFor(draft, 'goalReplaced');
    case 'unknown':
      interrupt(draft, attempt, outcome.message);
      state.lastAttempt &&= { ...state.lastAttempt, isUnaccountedFor: true };
      if (outcome.sawOtherGoal) return pauseFor(draft, 'goalReplaced');
      return repeatOrHold(draft, attempt, 'outcomeUnknown', outcome.message);
    case 'notSent':
      interrupt(draft, attempt, outcome.message);
      state.isInDoubt = false;
      return repeatOrHold(draft, attempt, 'notSent', outcome.message);
  }
}
