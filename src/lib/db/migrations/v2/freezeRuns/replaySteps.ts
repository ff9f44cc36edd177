/* The rules by which database 1's runs went through their steps. They never change. */
import {
  type Attempt,
  type Entry,
  FIRST_STATE,
  NO_REASON,
  type Outcome,
  PENDING,
  type Plan,
  type Pose,
  type Result,
  type Step,
} from './logShapes';

export const isCommand = ({ type }: Step): boolean =>
  ['service', 'publish', 'action'].includes(type);

export function offsetFrom(target: Pose, pose: Pose): NonNullable<Result['offset']> {
  const turn = pose.theta - target.theta;
  const turnRad = Math.abs(Math.atan2(Math.sin(turn), Math.cos(turn)));
  return { distanceM: Math.hypot(pose.x - target.x, pose.y - target.y), turnRad };
}

function titleOf({ label, type, pose, durationSec, target }: Step): string {
  if (label !== '') return label;
  if (pose) return `Point ${pose.x.toFixed(1)}, ${pose.y.toFixed(1)}`;
  if (type === 'wait') return `Wait ${durationSec} s`;
  return type === 'capture' ? 'Capture image' : (target ?? '');
}

function firstLap({ mission: { steps }, scope }: Plan): (Result | null)[] {
  let isIn = scope.kind === 'whole';
  return steps.map(({ id, type }) => {
    if (scope.kind === 'oneStep') isIn = id === scope.stepId;
    if (scope.kind === 'fromStep') isIn ||= id === scope.stepId;
    if (scope.waypointIds && type === 'waypoint') isIn = scope.waypointIds.includes(id);
    return isIn ? { ...PENDING } : null;
  });
}

export class StepReplay {
  readonly laps: (Result | null)[][];
  readonly timeline: Entry[] = [];
  readonly state: typeof FIRST_STATE;
  protected results: (Result | null)[];
  protected at = 0;
  private readonly totals = { waypointsReached: 0, waypointsMissed: 0, stepsNotDone: 0 };

  constructor(protected readonly plan: Plan) {
    this.results = firstLap(plan);
    this.laps = [this.results];
    this.state = {
      ...FIRST_STATE,
      lastEventAt: plan.startedAt,
      passStartedAt: plan.startedAt,
      lapStartedAt: plan.startedAt,
      index: this.results.findIndex(Boolean),
      carriesOn: plan.mission.carryOnAfterLinkLoss,
    };
  }

  protected step(index: number): Step {
    const step = this.plan.mission.steps[index];
    if (!step) throw new RangeError(`The mission has no step ${index + 1}`);
    return step;
  }

  protected waypointIndex(): number {
    let index = this.state.index;
    while (index >= 0 && this.plan.mission.steps[index]?.type !== 'waypoint') index -= 1;
    return index;
  }

  protected change(index: number, changes: Partial<Result>): void {
    Object.assign(this.results[index] ?? {}, changes);
  }

  protected note(kind: string, startedAt: number, endedAt: number | null, rest = {}): Entry {
    const entry = { ...rest, kind, position: this.state.entryCount++, startedAt, endedAt };
    this.timeline.push(entry);
    return entry;
  }

  protected pauseFor(reason: string, detail = ''): void {
    Object.assign(this.state, { status: 'paused', pause: { reason, at: this.at, detail } });
  }

  protected end(status: string, endMessage = ''): void {
    Object.assign(this.state, {
      status,
      pause: null,
      endedAt: this.at,
      endMessage,
      isInDoubt: false,
    });
  }

  protected proceed(delayMs = 0): void {
    const { state, plan, at } = this;
    if (state.status !== 'running' || state.attempt) return;
    if (state.index < this.results.length) return this.beginAttempt(delayMs);
    if (!plan.mission.loop || !['whole', 'fromStep'].includes(plan.scope.kind))
      return this.end('succeeded');
    if (state.rejectedGoalsInARow >= 5) return this.pauseFor('goalsRejected');
    const lapDelayMs = Math.max(0, 1000 - Math.max(0, at - state.lapStartedAt));
    state.otherLaps = { ...this.totals, stepsAway: 0, count: state.lap };
    state.lap += 1;
    state.lapStartedAt = at + lapDelayMs;
    state.index = 0;
    this.results = plan.mission.steps.map(() => ({ ...PENDING }));
    this.laps.push(this.results);
    this.note('lap', state.lapStartedAt, null, { lap: state.lap });
    this.beginAttempt(lapDelayMs);
  }

  private beginAttempt(delayMs: number): void {
    const { state } = this;
    const returnIndex = state.place === 'returning' ? this.waypointIndex() : -1;
    const isReturn = returnIndex >= 0 && returnIndex !== state.index;
    const startedAt = this.at + delayMs;
    const index = isReturn ? returnIndex : state.index;
    const from = state.wasTakenOver ? null : state.restPose;
    const serial = ++state.attemptCount;
    state.attempt = { serial, index, isReturn, startedAt, from, goalId: null, sawOutage: false };
    if (isReturn) state.spentMs = 0;
    else {
      if (this.step(index).type === 'waypoint') state.place = 'away';
      this.change(index, {
        state: 'active',
        startedAt: this.results[index]?.startedAt ?? startedAt,
      });
    }
  }

  protected closeStep(closing: Partial<Result>): void {
    const { state, totals } = this;
    this.change(state.index, { code: null, ...closing, endedAt: this.at });
    const isDone = closing.state === 'succeeded';
    if (this.step(state.index).type === 'waypoint') {
      totals[isDone ? 'waypointsReached' : 'waypointsMissed'] += 1;
      state.place = isDone ? 'atWaypoint' : 'away';
    } else if (!isDone) totals.stepsNotDone += 1;
    state.spentMs = 0;
    state.isInDoubt = false;
    if (closing.state !== 'failed') this.moveToNextPending();
  }

  protected skipToNextWaypoint(): void {
    const { steps } = this.plan.mission;
    for (let index = this.state.index; (steps[index]?.type ?? 'waypoint') !== 'waypoint'; index++) {
      this.change(index, { state: 'skipped', endedAt: this.at, code: 'skippedWithWaypoint' });
    }
    this.moveToNextPending();
  }

  private moveToNextPending(): void {
    const { state, results } = this;
    while (state.index < results.length && results[state.index]?.state !== 'pending') state.index++;
  }

  private retire(
    attempt: Attempt,
    ending: string,
    message: string,
    code: string | null = null,
  ): void {
    const { state, at } = this;
    const { index, isReturn, startedAt } = attempt;
    const { durationMs = 0, attemptNumber = 1 } = this.results[index] ?? {};
    const facts = {
      ...NO_REASON,
      code,
      message,
      lap: state.lap,
      index,
      isReturn,
      attemptNumber,
      ending,
    };
    this.note('attempt', startedAt, Math.max(at, startedAt), facts);
    state.attempt = null;
    state.isUnaccountedFor = false;
    if (isReturn) state.spentMs = 0;
    else this.change(index, { durationMs: durationMs + Math.max(0, at - startedAt) });
  }

  protected interrupt(message: string): void {
    const { attempt } = this.state;
    if (!attempt) return;
    this.retire(attempt, 'interrupted', message);
    if (attempt.isReturn) return;
    this.change(attempt.index, { code: null, message });
    this.state.isInDoubt = isCommand(this.step(attempt.index));
  }

  private judge(attempt: Attempt, outcome: Outcome, pose: Pose | null): void {
    const { state } = this;
    const { kind, message, code = null, reply = null, photoId = null } = outcome;
    const step = this.step(attempt.index);
    if (step.pose && state.status === 'running') state.wasTakenOver = false;
    if ((step.pose || isCommand(step)) && !state.wasTakenOver) state.restPose = pose;
    const isRejected = code === 'rejected' || code === 'refused';
    if (step.pose) state.rejectedGoalsInARow = isRejected ? state.rejectedGoalsInARow + 1 : 0;
    this.retire(attempt, kind, message, code);
    const offset = step.pose && pose ? offsetFrom(step.pose, pose) : null;
    const attemptNumber = this.results[attempt.index]?.attemptNumber ?? 1;
    if (attempt.isReturn) {
      if (kind === 'failed') return this.pauseFor('returnFailed', message);
      state.place = 'atWaypoint';
    } else if (kind === 'succeeded') {
      const isAway = message === 'Not at waypoint';
      this.closeStep({ state: 'succeeded', message, reply, photoId, offset, isAway });
    } else if (attemptNumber <= step.retries) {
      this.change(attempt.index, { code, message, reply, attemptNumber: attemptNumber + 1 });
      state.spentMs = 0;
      return this.proceed(1000);
    } else {
      const stops = step.onFailure === 'stop';
      this.closeStep({ code, message, reply, offset, state: stops ? 'failed' : 'skipped' });
      if (stops) return this.end('failed', `${titleOf(step)}: ${message}`);
      if (step.onFailure === 'skipWithSteps') this.skipToNextWaypoint();
    }
    this.proceed();
  }

  protected endAttempt(attempt: Attempt, reported: Outcome, pose: Pose | null): void {
    const { state } = this;
    const mayHaveRun =
      reported.code === 'timeout' && attempt.sawOutage && isCommand(this.step(attempt.index));
    const outcome: Outcome = mayHaveRun
      ? { kind: 'unknown', message: 'Its time ran out while the app was away. It may have run' }
      : reported;
    const { kind, message } = outcome;
    if (kind === 'succeeded' || kind === 'failed') return this.judge(attempt, outcome, pose);
    if (kind === 'canceled' || kind === 'replaced') {
      const isCanceled = kind === 'canceled';
      this.interrupt(isCanceled ? 'Canceled before it finished' : 'Another goal took its place');
      return this.pauseFor(isCanceled ? 'goalCanceled' : 'goalReplaced');
    }
    this.interrupt(message);
    if (kind === 'notSent') state.isInDoubt = false;
    else state.isUnaccountedFor = true;
    if (outcome.sawOtherGoal) return this.pauseFor('goalReplaced');
    if (state.status !== 'running') return;
    if (attempt.sawOutage && !state.isInDoubt) this.proceed();
    else this.pauseFor(kind === 'notSent' ? 'notSent' : 'outcomeUnknown', message);
  }
}
