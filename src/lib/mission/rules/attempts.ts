/* What the end of an attempt means for its step and for the run. */
import { closeStep, proceed, skipToNextWaypoint } from './cursor';
import { addEntry, changeResult, type Draft, dropConsent, pauseFor, presentResult } from './draft';
import { failOwnStep, finish, passOwnStep } from './home';
import { offsetBetween } from '../../base/geometry/pose';
import { type PauseReason, type Reason, reason, type StepResult } from '../../model/run';
import { stepTitle } from '../../model/stepTitle';
import type { AttemptOutcome } from '../events';
import { stepTimeOf } from '../progress/stepTimes';
import { type Attempt, isWatched, navigates, presentHomeLeg, presentStep } from '../state';
import { kindOf } from '../steps/kinds';

const RETRY_DELAY_MS = 1000;
const HOME_ATTEMPTS_KEPT = 30;

/** An end reported this soon after an outage may have come at any time during it. */
const CAUGHT_UP_AFTER_MS = 3000;

type OutcomeOf<Kind> = Extract<AttemptOutcome, { kind: Kind }>;

/** Puts the attempt on the timeline, and its time and reason into its step's result. */
function retire(
  draft: Draft,
  { index, startedAt }: Attempt,
  ending: 'succeeded' | 'failed' | 'interrupted',
  why: Reason,
): void {
  const { state, at } = draft;
  const { durationMs, attemptNumber } = presentResult(state);
  const endedAt = Math.max(at, startedAt);
  const homeLeg = presentHomeLeg(draft) ?? undefined;
  const isReturn = state.phase.kind === 'returning';
  const span = { lap: state.lap, index, isReturn, homeLeg, attemptNumber, startedAt, endedAt };
  const entry = addEntry(draft, { ...span, ...why, kind: 'attempt', ending });
  if (homeLeg) state.homeAttempts = [...state.homeAttempts, entry].slice(-HOME_ATTEMPTS_KEPT);
  if (state.phase.kind !== 'steps') state.spentMs = 0;
  state.attempt = null;
  // Leave to take the robot from another driver is for one step.
  dropConsent(draft, ['otherDriver', 'notAtRest']);
  changeResult(draft, { ...why, durationMs: durationMs + endedAt - startedAt });
}

/** Ends an attempt without a verdict. A command that may have run leaves the step in doubt. */
export function interrupt(draft: Draft, attempt: Attempt, why: Reason): void {
  retire(draft, attempt, 'interrupted', why);
  const wasSent = why.code !== 'notSent' && why.code !== 'held';
  if (wasSent && !kindOf(presentStep(draft)).isRepeatable) draft.state.doubt = 'mayHaveRun';
  else if (why.code === 'unknown') draft.state.doubt = 'mayHaveDrivenOn';
}

function offsetFromTarget(draft: Draft): StepResult['offset'] {
  const [step, { estimate }] = [presentStep(draft), draft.seen];
  return step.type === 'waypoint' && estimate ? offsetBetween(step.pose, estimate.pose) : null;
}

/** Only a step that went through at its first try, and was seen to end, sets its usual time. */
function noteStepTime(draft: Draft, attempt: Attempt): void {
  const { plan, state, at } = draft;
  const isCaughtUp = isWatched(state) && at - state.watchedSince > CAUGHT_UP_AFTER_MS;
  if (presentResult(state).durationMs > 0 || (attempt.sawOutage && !isCaughtUp)) return;
  const time = stepTimeOf(plan, attempt, Math.max(at, attempt.startedAt));
  if (time) draft.log.times.push(time);
}

function succeed(draft: Draft, attempt: Attempt, outcome: OutcomeOf<'succeeded'>): void {
  const { message, reply = null, photoId = null } = outcome;
  const why = reason(null, { message });
  if (draft.state.phase.kind === 'steps') {
    noteStepTime(draft, attempt);
    retire(draft, attempt, 'succeeded', why);
    closeStep(draft, { state: 'succeeded', reply, photoId, offset: offsetFromTarget(draft) });
  } else {
    retire(draft, attempt, 'succeeded', why);
    passOwnStep(draft);
  }
  proceed(draft);
}

/** A mission's step has no retries left, so its own rule decides. */
function applyFailureRule(draft: Draft, message: string): void {
  const { state } = draft;
  const step = presentStep(draft);
  if (step.type === 'waypoint') {
    state.missedWaypointsInARow += 1;
    draft.effects.push({ type: 'photographFailure', index: state.index, lap: state.lap });
  }
  const endsRun = step.onFailure === 'stop';
  closeStep(draft, { offset: offsetFromTarget(draft), state: endsRun ? 'failed' : 'skipped' });
  const why = `${stepTitle(step)}: ${message}`;
  if (endsRun) finish(draft, { status: 'failed', code: 'stepFailed', message: why });
  if (step.onFailure === 'skipWithSteps') skipToNextWaypoint(draft);
}

function fail(draft: Draft, attempt: Attempt, outcome: OutcomeOf<'failed'>): void {
  const { state, seen } = draft;
  const { code, message, errorCode = null, reply = null } = outcome;
  const step = presentStep(draft);
  const warnings = step.type === 'waypoint' ? seen.robotWarnings : [];
  retire(draft, attempt, 'failed', reason(code, { message, errorCode, warnings }));
  changeResult(draft, { reply });
  const { attemptNumber } = presentResult(state);
  if (attemptNumber <= step.retries && state.phase.kind !== 'returning') {
    changeResult(draft, { attemptNumber: attemptNumber + 1 });
    state.spentMs = 0;
    return proceed(draft, RETRY_DELAY_MS);
  }
  if ('result' in state.phase) failOwnStep(draft, state.phase, { code, message });
  else applyFailureRule(draft, message);
  proceed(draft);
}

/** A run that has been sent on since the outage repeats a waypoint that the outage lost. */
function repeatOrPause(draft: Draft, attempt: Attempt, cause: PauseReason, detail: string): void {
  if (draft.state.status !== 'running') return;
  if (attempt.sawOutage && draft.state.doubt !== 'mayHaveRun') proceed(draft);
  else pauseFor(draft, cause, detail);
}

function noteWhereRobotIs(draft: Draft, attempt: Attempt): void {
  const { state, seen } = draft;
  const step = presentStep(draft);
  const isDrive = navigates(draft);
  if (isDrive && state.status === 'running') state.wasTakenOver = false;
  // Nobody saw who moved the robot during an outage, so where it stands then proves nothing.
  const isOwnDoing = kindOf(step).canMoveRobot && !state.wasTakenOver && !attempt.sawOutage;
  if (isOwnDoing) state.restPose = seen.estimate?.pose ?? null;
  else if (isDrive) state.restPose = null;
}

/** Some failures are not the step's, and would fail every step after it too. */
function reinterpret(draft: Draft, attempt: Attempt, outcome: AttemptOutcome): AttemptOutcome {
  if (outcome.kind !== 'failed') return outcome;
  const { code, message } = outcome;
  const step = presentStep(draft);
  if (code === 'storage') return { kind: 'held', reason: 'photoStorage', message };
  if (code === 'rejected' && step.type === 'waypoint' && draft.state.rejectedGoalsInARow > 0) {
    return { kind: 'held', reason: 'goalsRejected', message };
  }
  // When a suspended app wakes, its timers fire before it has read the reply that is waiting.
  if (code === 'timeout' && attempt.sawOutage && !kindOf(step).isRepeatable) {
    return { kind: 'unknown', message: 'Its time ran out while the app was away. It may have run' };
  }
  return outcome;
}

function endWithVerdict(
  draft: Draft,
  attempt: Attempt,
  outcome: OutcomeOf<'succeeded' | 'failed'>,
): void {
  const { state } = draft;
  noteWhereRobotIs(draft, attempt);
  if (presentStep(draft).type === 'waypoint') {
    const isRejected = outcome.kind === 'failed' && outcome.code === 'rejected';
    state.rejectedGoalsInARow = isRejected ? state.rejectedGoalsInARow + 1 : 0;
  }
  if (outcome.kind === 'failed') fail(draft, attempt, outcome);
  else succeed(draft, attempt, outcome);
}

export function endAttempt(draft: Draft, attempt: Attempt, reported: AttemptOutcome): void {
  const outcome = reinterpret(draft, attempt, reported);
  if (outcome.kind === 'succeeded' || outcome.kind === 'failed')
    return endWithVerdict(draft, attempt, outcome);
  const message = 'message' in outcome ? outcome.message : '';
  interrupt(draft, attempt, reason(outcome.kind, { message }));
  switch (outcome.kind) {
    case 'held':
      return pauseFor(draft, outcome.reason, message);
    case 'canceled':
      return pauseFor(draft, 'goalCanceled');
    case 'replaced':
      return pauseFor(draft, 'goalReplaced');
    case 'unknown':
      if (outcome.sawOtherGoal) return pauseFor(draft, 'goalReplaced');
      return repeatOrPause(draft, attempt, 'outcomeUnknown', message);
    case 'notSent':
      return repeatOrPause(draft, attempt, 'notSent', message);
  }
}
