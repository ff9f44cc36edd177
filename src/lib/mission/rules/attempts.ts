/* What the end of an attempt means for its step and for the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { addEntry, changeResult, type Draft, pauseFor } from './draft';
import { failLeg, finish, passLeg, tripPlace } from './trips';
import { offsetBetween, type Pose2D } from '../../base/geometry/pose';
import { type PauseReason, type Reason, reason, type StepResult } from '../../model/run';
import { stepTitle } from '../../model/stepTitle';
import type { AttemptOutcome } from '../events';
import { isHomeLeg } from '../homeLegs';
import { stepAt } from '../plan';
import { stepTimeOf } from '../progress/stepTimes';
import type { Attempt } from '../state';
import { kindOf } from '../steps/kinds';

const RETRY_DELAY_MS = 1000;
const HOME_ATTEMPTS_KEPT = 30;

/** An end reported this soon after an outage may have come at any time during it. */
const CAUGHT_UP_AFTER_MS = 3000;

type OutcomeOf<Kind> = Extract<AttemptOutcome, { kind: Kind }>;

interface Circumstances {
  pose: Pose2D | null;
  robotWarnings?: readonly string[];
}

function retire(
  draft: Draft,
  attempt: Attempt,
  ending: 'succeeded' | 'failed' | 'interrupted',
  why: Reason,
): void {
  const { plan, state, at } = draft;
  const { index, isReturn, startedAt } = attempt;
  const { durationMs = 0, attemptNumber = state.trip?.attemptNumber ?? 1 } =
    state.results[index] ?? {};
  const endedAt = Math.max(at, startedAt);
  const entry = { lap: state.lap, index, isReturn, attemptNumber, startedAt, endedAt, ending };
  const place = isHomeLeg(index) && { beforeIndex: tripPlace(draft) };
  const added = addEntry(draft, { ...entry, ...place, ...why, kind: 'attempt' });
  if (place) state.homeAttempts = [...state.homeAttempts, added].slice(-HOME_ATTEMPTS_KEPT);
  state.attempt = null;
  state.mayOverrule = false;
  state.isUnaccountedFor = why.code === 'unknown';
  if (isReturn || place) {
    state.spentMs = 0;
    return;
  }
  changeResult(draft, index, { ...why, durationMs: durationMs + endedAt - startedAt });
  const isCaughtUp =
    state.isLinkUp && state.isOnScreen && at - state.watchedSince > CAUGHT_UP_AFTER_MS;
  const isTypical =
    ending === 'succeeded' && durationMs === 0 && (!attempt.sawOutage || isCaughtUp);
  const time = isTypical && stepTimeOf(plan, attempt, endedAt);
  if (time) draft.log.times.push(time);
}

/** Ends an attempt without a verdict. A command that may have run leaves the step in doubt. */
export function interrupt(draft: Draft, attempt: Attempt, why: Reason): void {
  retire(draft, attempt, 'interrupted', why);
  const mayHaveRun = why.code !== 'notSent' && why.code !== 'held';
  draft.state.isInDoubt = mayHaveRun && !kindOf(stepAt(draft.plan, attempt.index)).isRepeatable;
}

function hold(draft: Draft, attempt: Attempt, cause: PauseReason, message: string): void {
  interrupt(draft, attempt, reason('held', { message }));
  pauseFor(draft, cause, message);
}

function measure(draft: Draft, index: number, pose: Pose2D | null): StepResult['offset'] {
  const step = stepAt(draft.plan, index);
  return step.type === 'waypoint' && pose ? offsetBetween(step.pose, pose) : null;
}

function succeed(
  draft: Draft,
  attempt: Attempt,
  { message, reply, photoId, wasSpared }: OutcomeOf<'succeeded'>,
  pose: Pose2D | null,
): void {
  retire(draft, attempt, 'succeeded', reason(null, { message }));
  if (draft.state.trip) passLeg(draft, draft.state.trip, wasSpared === true);
  else if (attempt.isReturn) draft.state.place = 'atWaypoint';
  else {
    closeStep(draft, {
      state: 'succeeded',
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
  { code, message, errorCode, reply }: OutcomeOf<'failed'>,
  { pose, robotWarnings = [] }: Circumstances,
): void {
  const { plan, state } = draft;
  const step = stepAt(plan, attempt.index);
  const warnings = step.type === 'waypoint' ? robotWarnings : [];
  retire(
    draft,
    attempt,
    'failed',
    reason(code, { message, errorCode: errorCode ?? null, warnings }),
  );
  if (attempt.isReturn) return pauseFor(draft, 'returnFailed', message);
  if (state.trip) {
    failLeg(draft, state.trip, step.retries, message);
    return proceed(draft, RETRY_DELAY_MS);
  }
  const attemptNumber = state.results[attempt.index]?.attemptNumber ?? 1;
  if (attemptNumber <= step.retries) {
    changeResult(draft, attempt.index, { reply: reply ?? null, attemptNumber: attemptNumber + 1 });
    state.spentMs = 0;
    return proceed(draft, RETRY_DELAY_MS);
  }
  if (step.type === 'waypoint') {
    state.missedWaypointsInARow += 1;
    draft.effects.push({ type: 'photographFailure', index: attempt.index, lap: state.lap });
  }
  const evidence = { reply: reply ?? null, offset: measure(draft, attempt.index, pose) };
  closeStep(draft, { ...evidence, state: step.onFailure === 'stop' ? 'failed' : 'skipped' });
  if (step.onFailure === 'stop') {
    finish(draft, {
      status: 'failed',
      code: 'stepFailed',
      message: `${stepTitle(step)}: ${message}`,
    });
  }
  if (step.onFailure === 'skipWithSteps') skipToNextWaypoint(draft);
  proceed(draft);
}

/**
 * A run that is going again after an outage has been told to carry on, so it sends a waypoint that
 * the outage lost once more. Anything else waits for the operator.
 */
function repeatOrHold(draft: Draft, attempt: Attempt, cause: PauseReason, detail: string): void {
  if (draft.state.status !== 'running') return;
  if (attempt.sawOutage && !draft.state.isInDoubt) proceed(draft);
  else pauseFor(draft, cause, detail);
}

function noteWhereRobotIs(draft: Draft, attempt: Attempt, pose: Pose2D | null): void {
  const { state } = draft;
  const step = stepAt(draft.plan, attempt.index);
  if (step.type === 'waypoint' && state.status === 'running') state.wasTakenOver = false;
  // Nobody saw who moved the robot during an outage, so where it stands then proves nothing.
  if (kindOf(step).canMoveRobot && !state.wasTakenOver && !attempt.sawOutage) state.restPose = pose;
  else if (step.type === 'waypoint') state.restPose = null;
}

/** Some failures are not the step's, and would fail every step after it too. */
function weigh({ plan, state }: Draft, attempt: Attempt, outcome: AttemptOutcome): AttemptOutcome {
  if (outcome.kind !== 'failed') return outcome;
  const { code, message } = outcome;
  const step = stepAt(plan, attempt.index);
  if (code === 'storage') return { kind: 'held', reason: 'photoStorage', message };
  if (code === 'rejected' && step.type === 'waypoint' && state.rejectedGoalsInARow > 0) {
    return { kind: 'held', reason: 'goalsRejected', message };
  }
  // When a suspended app wakes, its timers fire before it has read the reply that is waiting.
  if (code === 'timeout' && attempt.sawOutage && !kindOf(step).isRepeatable) {
    return { kind: 'unknown', message: 'Its time ran out while the app was away. It may have run' };
  }
  return outcome;
}

export function endAttempt(
  draft: Draft,
  attempt: Attempt,
  reported: AttemptOutcome,
  circumstances: Circumstances,
): void {
  const { pose } = circumstances;
  const { plan, state } = draft;
  const outcome = weigh(draft, attempt, reported);
  if (outcome.kind === 'succeeded' || outcome.kind === 'failed') {
    noteWhereRobotIs(draft, attempt, pose);
    if (stepAt(plan, attempt.index).type === 'waypoint') {
      const isRejected = outcome.kind === 'failed' && outcome.code === 'rejected';
      state.rejectedGoalsInARow = isRejected ? state.rejectedGoalsInARow + 1 : 0;
    }
  }
  switch (outcome.kind) {
    case 'succeeded':
      return succeed(draft, attempt, outcome, pose);
    case 'failed':
      return fail(draft, attempt, outcome, circumstances);
    case 'held':
      return hold(draft, attempt, outcome.reason, outcome.message);
    case 'canceled':
      interrupt(draft, attempt, reason('canceled'));
      return pauseFor(draft, 'goalCanceled');
    case 'replaced':
      interrupt(draft, attempt, reason('replaced'));
      return pauseFor(draft, 'goalReplaced');
    case 'unknown':
      interrupt(draft, attempt, reason('unknown', { message: outcome.message }));
      if (outcome.sawOtherGoal) return pauseFor(draft, 'goalReplaced');
      return repeatOrHold(draft, attempt, 'outcomeUnknown', outcome.message);
    case 'notSent':
      interrupt(draft, attempt, reason('notSent', { message: outcome.message }));
      return repeatOrHold(draft, attempt, 'notSent', outcome.message);
  }
}
