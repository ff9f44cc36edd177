import type { ActionClients } from './actionClients';
import { ACCEPT_MS, advance, deadlineMs, liveIds, newGoal } from './goalMachine';
import type { Goal, GoalEvent } from './goalMachine';
import type { GoalProgress, GoalRequest, NavGoal, PendingMotion } from './motion';
import { logEvent } from '../../base/diagnostics';
import type { Unsubscribe } from '../../base/time/clock';
import type { SentGoal } from '../../link/robotLink';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import * as ros from '../../ros/actions';
import { CONTROLLER, NAVIGATOR, navigationFeedbackSchema } from '../../ros/navigation';
import { listenTo, whileConnected } from '../listening';
import { CANCELED, NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../robot';

const TICK_MS = 250;
const FEEDBACK_PERIOD_MS = 200;
const CANCEL_REPEAT_MS = 1000;
/** Enough to outlast `ACCEPT_MS`. With nothing to show whether a goal runs, more prove nothing. */
const MOST_BLIND_CANCELS = 8;
/** A server that has restarted never answers a call that was made to the one before. */
const CALL_AGAIN_MS = 5000;
/** By then a cancel has taken effect, and a goal that is sent cannot overtake it. */
const OVERTAKING_MS = 300;
const LEFT = 'The app left this robot before the goal was seen to end';

export type GoalFacts = Pick<NavGoal, 'owner' | 'pose' | 'label'> &
  Pick<GoalRequest, 'signal' | 'onProgress'>;

export interface TrackedGoal {
  readonly client: ActionClient;
  readonly facts: GoalFacts;
  readonly outcome: Promise<Outcome>;
  readonly tellOutcome: (outcome: Outcome) => void;
  readonly atMs: number;
  readonly cleanUps: Unsubscribe[];
  state: Goal;
  sent?: SentGoal;
  /** Wall time, since it outlives a restart. */
  identifiedAt?: number;
  /** Not yet read: it can come a hundred times a second. */
  feedback?: { values: unknown };
  progress?: GoalProgress;
  cancels?: { count: number; nextAtMs: number };
  /** The outer goal that this one is taken to be a part of, as a spin is of a navigation. */
  parent?: TrackedGoal;
}

/** One action: its status list, its goals whoever sent them, one cancel loop and one timer. */
export class ActionClient {
  readonly fullName: string;
  /** The oldest first. */
  goals: TrackedGoal[] = [];
  list: ros.GoalList | null = null;
  /** Goals known to be over, which a late list, or that of a dead server, shows as live. */
  private endedIds: string[] = [];
  private readonly openCancels = new Map<
    string | null,
    { atMs: number; aborter: AbortController }
  >();
  private blindHitAtMs = -Infinity;
  private hasHeardList = false;
  private isFeedbackTopicReadable = false;
  private isDraining = false;
  private stopTimer: Unsubscribe | undefined;

  /** Only an action that is known to move the base has a `depth`. */
  constructor(
    private readonly context: PartContext,
    private readonly owner: ActionClients,
    readonly action: { name: string; type: string; depth?: number },
  ) {
    this.fullName = inNamespace(context.profile, action.name);
    context.closed.addEventListener('abort', () => {
      this.stopTimer?.();
      for (const goal of this.goals) goal.tellOutcome({ kind: 'unknown', message: LEFT });
    });
    whileConnected(context, () => {
      this.tell(this.goals, { kind: 'linkUp' });
      return () => {
        this.list = null;
        for (const goal of this.goals) this.withdrawIfUnsent(goal, NOT_CONNECTED);
        this.tell(this.goals, { kind: 'linkDown' });
      };
    });
    // Its list gains a goal at each replan, and Humble keeps 15 minutes of them: 100 kB a message.
    if (action === CONTROLLER) return;
    const status = { topic: `${this.fullName}/_action/status`, type: ros.GOAL_LIST_TYPE };
    listenTo(context, { ...status, delivery: 'latched' }, (message) => this.readList(message));
  }

  /** Feedback on a goal's own socket cannot be throttled, so the topic is read where it can be. */
  watchFeedback(topic: string): void {
    const type = `${this.action.type}_FeedbackMessage`;
    const wish = { topic, type, delivery: 'stream', throttleMs: FEEDBACK_PERIOD_MS } as const;
    listenTo(this.context, wish, (message) => {
      this.isFeedbackTopicReadable = true;
      const read = ros.feedbackMessageSchema.safeParse(message).data;
      const goal = read && this.goals.find(({ state }) => state.id === read.goal_id);
      if (goal) this.noteFeedback(goal, read.feedback);
    });
  }

  get isAdvertised(): boolean {
    return this.owner.catalog.getState().actions?.includes(this.fullName) ?? false;
  }

  /** Whether a cancel of every goal is on its way, held by a frozen server, or taking effect. */
  get isCancelingAll(): boolean {
    if (!this.list && this.nowMs - this.blindHitAtMs < OVERTAKING_MS) return true;
    const call = this.openCancels.get(null);
    const hasSent = this.goals.some(({ state }) => state.phase !== 'queued');
    const wouldAnswer = !!this.list || (this.hasEcho && (hasSent || this.isAdvertised));
    return call !== undefined && (wouldAnswer || this.nowMs - call.atMs < OVERTAKING_MS);
  }

  /** Its signal holds beyond its outcome, for as long as the goal is followed. */
  queue(facts: GoalFacts): TrackedGoal {
    let tellOutcome!: TrackedGoal['tellOutcome'];
    const outcome = new Promise<Outcome>((resolve) => (tellOutcome = resolve));
    const state = newGoal(this.action.type, facts.owner === 'external', this.list);
    const cancel = (): void => this.cancel(goal);
    const cleanUps = [() => facts.signal?.removeEventListener('abort', cancel)];
    const goal = { client: this, facts, outcome, tellOutcome, atMs: this.nowMs, cleanUps, state };
    facts.signal?.addEventListener('abort', cancel);
    if (!this.goals[0]) this.stopTimer = this.context.clock.every(TICK_MS, () => this.tick());
    this.goals = [...this.goals, goal];
    return goal;
  }

  send(goal: TrackedGoal, type: string, args: Payload): void {
    // The topic must prove itself anew with each goal, or the next one falls back to its socket.
    const hasTopic = this.isFeedbackTopicReadable && (this.list !== null || this.isAdvertised);
    const order = { action: this.fullName, type, args, wantsFeedback: !hasTopic };
    this.isFeedbackTopicReadable = false;
    goal.sent = this.context.link.sendGoal(order, {
      onFeedback: (values) => this.noteFeedback(goal, values),
      onEnd: (end) => this.tell([goal], { kind: 'replied', end }),
    });
    this.tell([goal], { kind: 'sent', expectsStatus: this.list !== null || this.hasEcho });
  }

  /** Follows a goal that is on the robot already, in place of any that was taken for it. */
  adopt(id: string | null, facts: GoalFacts, left?: PendingMotion['goals'][0]): TrackedGoal {
    const twin = this.goals.find(({ state }) => id !== null && state.id === id);
    const goal = this.queue(facts);
    goal.identifiedAt = (left ?? twin)?.identifiedAt ?? 0;
    const ageMs = Math.abs(this.context.clock.now() - goal.identifiedAt);
    this.apply(goal, { kind: 'adopted', id, ageMs });
    if (twin) this.apply(twin, { kind: 'withdrawn', outcome: { kind: 'replaced', by: 'us' } });
    this.showList(goal);
    if (left?.isCanceling || twin?.state.cancel || facts.signal?.aborted) this.cancel(goal);
    this.review();
    return goal;
  }

  withdrawIfUnsent(goal: TrackedGoal, outcome: Outcome): void {
    const isUnsent = goal.state.phase === 'queued' || goal.sent?.hasLeft === false;
    if (isUnsent) this.tell([goal], { kind: 'withdrawn', outcome });
  }

  cancel(goal: TrackedGoal, isReplacement = false): void {
    this.withdrawIfUnsent(goal, isReplacement ? { kind: 'replaced', by: 'us' } : CANCELED);
    this.tell([goal], { kind: 'cancel', isReplacement });
  }

  /** Reaches goals that no list shows. It does not rely on an old call, whose socket may stall. */
  cancelAll(): void {
    void this.callCancel(null, CANCEL_REPEAT_MS);
  }

  private get nowMs(): number {
    return this.context.clock.uptimeMs();
  }

  private get hasEcho(): boolean {
    return this.context.link.health.roundTripMs !== null;
  }

  private tell(goals: TrackedGoal[], event: GoalEvent): void {
    if (goals.length === 0 || this.context.closed.aborted) return;
    for (const goal of goals) this.apply(goal, event);
    this.review();
  }

  /** Moves one goal's machine, and carries out its effects. */
  private apply(goal: TrackedGoal, event: GoalEvent): void {
    const { facts, state: before } = goal;
    const [state, effects] = advance(before, event, this.nowMs);
    goal.state = state;
    // What it reported before its listed end must not pass for a late start.
    if (before.id !== null && state.phase === 'unacknowledged') goal.feedback = undefined;
    if (state.phase !== before.phase && !goal.parent) {
      const change = `${this.fullName} (${facts.owner}) ${state.phase} on ${event.kind}`;
      const outcome = state.outcome ? JSON.stringify({ ...state.outcome, reply: undefined }) : '';
      logEvent('goal', `${change} ${outcome}`);
    }
    for (const effect of effects) {
      if (effect === 'sendCancel') {
        if (!goal.cancels) goal.cleanUps.push(this.context.link.keepTrying());
        goal.cancels = { count: 0, nextAtMs: 0 };
      }
      if (effect === 'cancelLeftovers') this.owner.noteAbandoned(goal);
      if (effect === 'tellId') goal.identifiedAt ??= this.context.clock.now();
      if (effect === 'tellOutcome') goal.tellOutcome(state.outcome!);
      if (effect === 'strikeId') this.endedIds.push(state.id!);
      if (effect === 'endEarlier') this.endUnlisted(goal.atMs - 1, 'absent');
      if (effect !== 'release') continue;
      this.goals = this.goals.filter((other) => other !== goal);
      for (const cleanUp of goal.cleanUps) cleanUp();
      goal.sent?.forget();
      if (!this.goals[0]) this.stopTimer?.();
    }
  }

  /** The server has shown that it runs none of our unwanted goals from up to then. */
  private endUnlisted(untilMs: number, kind: 'absent' | 'unserved'): void {
    for (const goal of this.goals.filter(({ atMs, state }) => atMs <= untilMs && state.cancel)) {
      // A bridge that runs goals and has no status list may have no cancel service either.
      const isBelieved = kind === 'absent' || this.hasHeardList || (this.hasEcho && !goal.progress);
      if (isBelieved && !liveIds(goal.state)[0]) this.apply(goal, { kind });
    }
  }

  private review(): void {
    const known = [...this.endedIds, ...this.goals.flatMap(({ state }) => state.candidateIds)];
    const id = ros.liveIdsOf(this.list).find((each) => !known.includes(each));
    if (id && this.action.depth !== undefined) {
      return void this.adopt(id, { owner: 'external', pose: null, label: this.fullName });
    }
    for (const goal of this.goals) this.repeatCancel(goal);
    if (this.silentAt(this.nowMs)[0] && !this.isDraining) void this.confirmSilence();
    this.owner.noteChange();
  }

  private readList(message: unknown): void {
    const list = ros.goalListSchema.safeParse(message).data;
    if (!list) return;
    this.list = list;
    // No sooner: rosapi lists an action as served once both of its topics have a subscriber.
    const isFeedbackDue = !this.hasHeardList && this.action.type === NAVIGATOR.type;
    if (isFeedbackDue) this.watchFeedback(`${this.fullName}/_action/feedback`);
    this.hasHeardList = true;
    const live = ros.liveIdsOf(list);
    this.endedIds = this.endedIds.filter((id) => live.includes(id));
    // The newest first: a new id is more likely the goal just sent than one given up on.
    for (const goal of [...this.goals].reverse()) this.showList(goal);
    this.review();
  }

  private showList(goal: TrackedGoal): void {
    const others = this.goals.filter((other) => other !== goal);
    const takenIds = [...this.endedIds, ...others.flatMap(({ state }) => state.id ?? [])];
    if (this.list) this.apply(goal, { kind: 'listed', list: this.list, takenIds });
  }

  private noteFeedback(goal: TrackedGoal, values: unknown): void {
    goal.feedback = { values };
    if (!goal.state.isReporting) this.tell([goal], { kind: 'feedback' });
  }

  private tick(): void {
    for (const goal of this.goals.filter(({ feedback }) => feedback)) {
      goal.progress = navigationFeedbackSchema.safeParse(goal.feedback!.values).data;
      goal.feedback = undefined;
      this.apply(goal, { kind: 'feedback' });
      if (goal.progress) goal.facts.onProgress?.(goal.progress);
    }
    if (this.context.link.health.isResponsive) this.tell(this.goals, { kind: 'tick' });
    else this.review();
  }

  private silentAt(atMs: number): TrackedGoal[] {
    if (!this.context.link.health.isResponsive) return [];
    return this.goals.filter((goal) => !goal.feedback && atMs >= deadlineMs(goal.state));
  }

  /** Silence counts only once all that the bridge had queued by the deadline has arrived. */
  private async confirmSilence(): Promise<void> {
    const askedAtMs = this.nowMs;
    this.isDraining = true;
    const isCurrent =
      (await this.context.link.drainTelemetry(this.context.closed)) || !this.hasEcho;
    this.isDraining = false;
    if (isCurrent) this.tell(this.silentAt(askedAtMs), { kind: 'silence' });
  }

  /** A cancel right behind its goal can miss, and Humble reads only the service. */
  private repeatCancel({ state, cancels, sent }: TrackedGoal): void {
    const { phase, id, firstId, hasSocket, isReporting } = state;
    const isOnline = this.context.link.status === 'connected';
    // A cancel that meets the goal's end makes Jazzy's bridge use an action client that is gone.
    if (!cancels || phase === 'ending' || this.nowMs < cancels.nextAtMs) return;
    // A socket that is still open means a radio hole, whose end a cancel must not wait to notice.
    if (!isOnline && !hasSocket) return;
    cancels.nextAtMs = this.nowMs + (cancels.count++ < 2 ? TICK_MS : CANCEL_REPEAT_MS);
    const isEarly = cancels.count <= (phase === 'unacknowledged' ? 1 : MOST_BLIND_CANCELS);
    if (hasSocket || (id === null && isEarly)) sent?.cancel();
    const ids = id ? [id] : firstId ? [firstId] : liveIds(state);
    for (const each of ids) void this.callCancel(each, CALL_AGAIN_MS);

    // With no id, every goal is canceled, but only where that would hit no other.
    const isOwnCancelDue =
      !state.outcome && hasSocket && this.nowMs - state.cancel!.sinceMs < TICK_MS;
    const isOtherWanted = this.goals.some(
      (other) => !other.cancels && other.state.phase !== 'queued',
    );
    const isListHeard = !isOnline || this.list !== null || this.owner.isSettled;
    const isAlone = isReporting || ((isEarly || !isOnline) && isListHeard && !isOtherWanted);
    if (!ids[0] && !isOwnCancelDue && isAlone) void this.callCancel(null, CALL_AGAIN_MS);
  }

  /** A null id cancels every goal. A call that is still open is repeated only after `againMs`. */
  private async callCancel(id: string | null, againMs: number): Promise<void> {
    const { link, closed } = this.context;
    const earlier = this.openCancels.get(id);
    if (earlier && this.nowMs - earlier.atMs < againMs) return;
    const call = { atMs: this.nowMs, aborter: new AbortController() };
    this.openCancels.set(id, call);
    const replying = link.callService(ros.cancelCall(this.fullName, id), call.aborter.signal);
    earlier?.aborter.abort();
    const reply = await replying;
    if (this.openCancels.get(id) === call) this.openCancels.delete(id);
    if (closed.aborted || reply.kind === 'notSent' || reply.kind === 'unanswered') return;
    // An answer shows that the link is back, and that much older calls went to a dead server.
    link.retry();
    for (const other of this.openCancels.values()) {
      if (call.atMs - other.atMs >= CANCEL_REPEAT_MS) other.aborter.abort();
    }
    const kind = ros.readCancelReply(reply, id);
    const goal = this.goals.find(({ state }) => state.id === id);
    if (kind === 'canceling') this.blindHitAtMs = this.nowMs;
    else if (kind && id === null) this.endUnlisted(call.atMs - ACCEPT_MS, kind);
    else if (kind && goal) this.apply(goal, { kind });
    this.review();
  }
}
