import { type ActionClient, CANCEL_REPEAT_MS } from './actionClient';
import { Canceler } from './canceler';
import { advance, deadlineMs, mayLeavePathRunning, QUEUED } from './goalMachine';
import type { CancelCause, Evidence, Goal, GoalEvent } from './goalMachine';
import { type GoalFacts, isOwn, type TrackedGoal } from './trackedGoal';
import { logEvent } from '../../base/diagnostics';
import type { Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { Payload } from '../../model/payload';
import { type GoalList, hasCancelingGoal, liveIdsOf } from '../../ros/actions';
import { navigationFeedbackSchema } from '../../ros/navigation';
import { whileConnected } from '../listening';
import { CANCELED, NOT_CONNECTED, type Outcome, REPLACED_BY_US } from '../outcome';
import type { PartContext } from '../partContext';

const TICK_MS = 250;
const DISOWNED = 'Its end was not seen, and the robot now runs a mission';
const LEFT = 'The app left this robot before the goal was seen to end';

/** What a slot needs to know of the rest of the robot, and tells it. */
export interface Surroundings {
  /** Every status list has had its chance on this connection. */
  readonly isSettled: boolean;
  isAt(pose: Pose2D): boolean;
  /** Whether a later goal of ours may be the sender of what now runs on this goal's action. */
  isOvertaken(goal: TrackedGoal): boolean;
  isNav2Busy(goal: TrackedGoal): boolean;
  cancelLeftovers(goal: TrackedGoal): void;
  noteChange(): void;
}

/**
 * The goals on one action. A bridge never says which id it gave a goal, so while ours is open,
 * every goal that is new to the list counts as ours, and a cancel ends them all.
 */
export class Slot {
  /** The oldest first. Of ours, only the last can still be wanted. */
  goals: TrackedGoal[] = [];
  private readonly canceler: Canceler;
  private isDraining = false;
  private stopTimer: Unsubscribe | undefined;

  constructor(
    private readonly context: PartContext,
    private readonly around: Surroundings,
    readonly client: ActionClient,
  ) {
    this.canceler = new Canceler(context, client, around, (goal) => this.listed(goal));
    context.closed.addEventListener('abort', () => {
      this.stopTimer?.();
      for (const goal of this.goals) goal.tellOutcome({ kind: 'unknown', message: LEFT });
    });
    whileConnected(context, () => {
      for (const goal of this.goals) goal.cancels = undefined;
      this.tell(this.goals, { kind: 'linkUp' });
      return () => {
        for (const goal of this.goals) this.withdrawIfUnsent(goal, NOT_CONNECTED);
        this.tell(this.goals, { kind: 'linkDown' });
      };
    });
    client.on('list', () => {
      for (const goal of this.goals) this.apply(goal, { kind: 'look' });
      this.review();
    });
    client.on('feedback', (id, values) => {
      const senders = this.goals.filter((goal) => this.liveIds(goal).includes(id));
      for (const goal of senders) this.noteFeedback(goal, { values, via: 'topic' });
    });
    client.on('cancelAnswer', (answer) => {
      const absent = this.goals.filter((goal) => answer && this.canceler.isAbsent(goal, answer));
      if (answer?.id && absent[0]) client.markDead(answer.id);
      for (const goal of absent) if (!this.liveIds(goal)[0]) this.apply(goal, { kind: 'absent' });
      this.review();
    });
  }

  get isCancelingAll(): boolean {
    return this.client.isCancelingAll(this.goals.some(({ state }) => state.phase !== 'queued'));
  }

  liveIds(goal: TrackedGoal): string[] {
    return liveIdsOf(this.listed(goal));
  }

  isListedAsCanceling(goal: TrackedGoal): boolean {
    return hasCancelingGoal(this.listed(goal));
  }

  /** Takes in a goal that waits to be sent, or one in `state` that is on the robot already. */
  add(facts: GoalFacts, state: Goal, askedAt = this.context.clock.now()): TrackedGoal {
    let tellOutcome!: TrackedGoal['tellOutcome'];
    const outcome = new Promise<Outcome>((resolve) => (tellOutcome = resolve));
    const { action } = this.client;
    const cleanUps = [this.context.link.keepTrying()];
    const covers = (): boolean => state.phase !== 'queued';
    const goal = { action, outcome, tellOutcome, cleanUps, askedAt, facts, state, covers };
    if (!this.goals[0]) this.stopTimer = this.context.clock.every(TICK_MS, () => this.tick());
    this.goals = [...this.goals, goal];
    this.entrust(goal, facts);
    return goal;
  }

  /** Takes charge of our goal from before a restart, whether or not it was stored. */
  rejoin(facts: GoalFacts): TrackedGoal {
    const stored = this.goals.findLast(isOwn);
    if (stored) this.entrust(stored, facts);
    const goal = stored ?? this.add(facts, this.found());
    const mistaken = this.goals.filter((other) => !isOwn(other));
    for (const other of mistaken) this.apply(other, { kind: 'withdrawn', outcome: REPLACED_BY_US });
    this.tell([goal], { kind: 'look' });
    if (facts.signal?.aborted) this.cancel(goal, 'caller');
    return goal;
  }

  send(goal: TrackedGoal, type: string, args: Payload): void {
    const { fullName: action, list: earlier } = this.client;
    goal.covers = (id) => !earlier?.has(id);
    goal.sent = this.context.link.sendGoal(
      { action, type, args, wantsFeedback: !this.client.relyOnFeedbackTopic() },
      {
        onFeedback: (values) => this.noteFeedback(goal, { values, via: 'socket' }),
        onEnd: (end) => this.tell([goal], { kind: 'replied', end }),
      },
    );
    this.tell([goal], { kind: 'sent' });
  }

  withdrawIfUnsent(goal: TrackedGoal, outcome: Outcome): void {
    const isUnsent = goal.state.phase === 'queued' || goal.sent?.hasLeft === false;
    if (isUnsent) this.tell([goal], { kind: 'withdrawn', outcome });
  }

  cancel(goal: TrackedGoal, cause: CancelCause): void {
    if (goal.state.phase === 'ending') return;
    this.withdrawIfUnsent(goal, cause === 'replacement' ? REPLACED_BY_US : CANCELED);
    goal.cancels = undefined;
    this.tell([goal], { kind: 'cancel', cause });
  }

  /** Reaches goals that no list shows. It does not rely on an old call, whose socket may stall. */
  cancelBlind(): void {
    void this.client.cancel(null, CANCEL_REPEAT_MS);
  }

  /** What is live then shows as another client's. A goal that is being canceled is seen through. */
  disownOrphans(): void {
    const orphans = this.goals.filter(
      (goal) => isOwn(goal) && goal.state.phase === 'orphaned' && !goal.state.cancel,
    );
    this.tell(orphans, { kind: 'withdrawn', outcome: { kind: 'unknown', message: DISOWNED } });
  }

  takeBackStop(): void {
    this.client.dropCancels();
    this.tell(this.goals, { kind: 'stopTakenBack' });
  }

  private get nowMs(): number {
    return this.context.clock.uptimeMs();
  }

  /** The state of a goal that is first met on the robot, with no socket of ours. */
  private found(): Goal {
    return { ...QUEUED, phase: 'orphaned', start: 'certain', sinceMs: this.nowMs };
  }

  /** The signal holds beyond the outcome, for as long as the goal is followed. */
  private entrust(goal: TrackedGoal, facts: GoalFacts): void {
    const cancel = (): void => this.cancel(goal, 'caller');
    goal.facts = facts;
    facts.signal?.addEventListener('abort', cancel);
    goal.cleanUps.push(() => facts.signal?.removeEventListener('abort', cancel));
  }

  private listed(goal: TrackedGoal): GoalList | null {
    const { list } = this.client;
    const isOvertaken = this.around.isOvertaken(goal);
    return list && new Map([...list].filter(([id]) => !isOvertaken && goal.covers(id)));
  }

  private evidence(goal: TrackedGoal): Evidence {
    const { hasEverListed, hasEcho, action } = this.client;
    const { pose } = goal.facts;
    const unheard = hasEcho ? 'expected' : 'none';
    return {
      nowMs: this.nowMs,
      type: action.type,
      isExternal: !isOwn(goal),
      listed: this.listed(goal),
      statusTopic: hasEverListed ? 'heard' : unheard,
      isAtGoal: pose && this.around.isAt(pose),
      isNav2Busy: this.around.isNav2Busy(goal),
    };
  }

  private tell(goals: TrackedGoal[], event: GoalEvent): void {
    if (goals.length === 0 || this.context.closed.aborted) return;
    for (const goal of goals) this.apply(goal, event);
    this.review();
  }

  /** Moves one goal's machine, and acts on what has changed. */
  private apply(goal: TrackedGoal, event: GoalEvent): void {
    const before = goal.state;
    if (before.phase === 'ended') return;
    const state = (goal.state = advance(before, event, this.evidence(goal)));
    if (state.phase !== before.phase && !goal.parent) this.log(goal, event);
    if (state.start === 'certain' && before.start !== 'certain') {
      // A server runs one goal at a time, so it no longer has those that we sent before this one.
      for (const earlier of this.goals.slice(0, this.goals.indexOf(goal)).filter(isOwn))
        this.apply(earlier, { kind: 'absent' });
    }
    if (state.outcome && state.outcome !== before.outcome) {
      if (isOwn(goal) && mayLeavePathRunning(state)) this.around.cancelLeftovers(goal);
      goal.tellOutcome(state.outcome);
    }
    if (state.phase === 'ended') this.release(goal);
  }

  private release(goal: TrackedGoal): void {
    this.goals = this.goals.filter((other) => other !== goal);
    for (const cleanUp of goal.cleanUps) cleanUp();
    goal.sent?.forget();
    if (!this.goals[0]) this.stopTimer?.();
  }

  private log({ facts, state }: TrackedGoal, event: GoalEvent): void {
    const change = `${this.client.fullName} (${facts.owner}) ${state.phase} on ${event.kind}`;
    logEvent('goal', `${change} ${JSON.stringify({ ...state.outcome, reply: undefined })}`);
  }

  private review(): void {
    const { list, action, fullName: label } = this.client;
    const counted = this.goals.flatMap((goal) => this.liveIds(goal));
    const theirs = action.depth === undefined ? [] : liveIdsOf(list);
    for (const id of theirs.filter((each) => !counted.includes(each))) {
      const state = { ...this.found(), lastLiveId: id };
      this.add({ owner: 'external', pose: null, label }, state).covers = (each) => each === id;
    }
    for (const goal of this.goals) this.canceler.repeat(goal);
    if (this.silentAt(this.nowMs)[0] && !this.isDraining) void this.confirmSilence();
    this.around.noteChange();
  }

  private noteFeedback(
    goal: TrackedGoal,
    feedback: NonNullable<TrackedGoal['unreadFeedback']>,
  ): void {
    const isFirst = !goal.unreadFeedback && goal.state.reportedAtMs === null;
    goal.unreadFeedback = feedback;
    if (isFirst) this.tell([goal], { kind: 'feedback', via: feedback.via });
  }

  private tick(): void {
    for (const goal of this.goals.filter(({ unreadFeedback }) => unreadFeedback)) {
      const { values, via } = goal.unreadFeedback!;
      goal.progress = navigationFeedbackSchema.safeParse(values).data;
      goal.unreadFeedback = undefined;
      this.apply(goal, { kind: 'feedback', via });
      if (goal.progress) goal.facts.onProgress?.(goal.progress);
    }
    if (this.context.link.health.isResponsive) this.tell(this.goals, { kind: 'look' });
    else this.review();
  }

  private silentAt(atMs: number): TrackedGoal[] {
    if (!this.context.link.health.isResponsive) return [];
    const isDue = (goal: TrackedGoal): boolean =>
      atMs >= deadlineMs(goal.state, this.evidence(goal));
    return this.goals.filter((goal) => !goal.unreadFeedback && isDue(goal));
  }

  /** Silence counts only once all that the bridge had queued by the deadline has arrived. */
  private async confirmSilence(): Promise<void> {
    const { link, closed } = this.context;
    const askedAtMs = this.nowMs;
    this.isDraining = true;
    const isCurrent = (await link.drainTelemetry(closed)) || !this.client.hasEcho;
    this.isDraining = false;
    const silent = isCurrent ? this.silentAt(askedAtMs) : [];
    // Another client's goal that has stopped reporting is taken for dead, and is not canceled.
    for (const goal of silent.filter((each) => !isOwn(each) && !each.state.cancel))
      this.liveIds(goal).forEach((id) => this.client.markDead(id));
    this.tell(silent, { kind: 'silence' });
  }
}
