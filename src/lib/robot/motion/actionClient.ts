import { EventEmitter } from 'eventemitter3';

import type { Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import * as ros from '../../ros/actions';
import { CONTROLLER, NAVIGATOR } from '../../ros/navigation';
import type { Catalog } from '../discovery/catalog';
import { listenTo, whileConnected } from '../listening';
import type { PartContext } from '../partContext';

export const CANCEL_REPEAT_MS = 1000;
const FEEDBACK_PERIOD_MS = 200;
/** By then a cancel has taken effect, and a goal that is sent cannot overtake it. */
const OVERTAKING_MS = 300;

/** Only an action that is known to move the base has a `depth`. */
export interface Action {
  name: string;
  type: string;
  depth?: number;
}

/** `absent`: the server does not have the goal. `unserved`: the bridge finds no cancel service. */
export interface CancelAnswer {
  kind: 'absent' | 'unserved';
  /** Null for a cancel of every goal. */
  id: string | null;
  askedAtMs: number;
}

interface ActionEvents {
  list: [];
  feedback: [id: string, values: unknown];
  /** Null where the answer shows only that the server is awake. */
  cancelAnswer: [answer: CancelAnswer | null];
}

/** The status topic, the feedback topic and the cancel service of one action. */
export class ActionClient extends EventEmitter<ActionEvents> {
  readonly fullName: string;
  /** Null until heard on this connection. */
  list: ros.GoalList | null = null;
  hasEverListed = false;
  /** The list of a server that has died shows its goals as live for ever, so these are left out. */
  private readonly deadIds = new Set<string>();
  private readonly openCancels = new Map<string | null, { atMs: number; stop: AbortController }>();
  private blindHitAtMs = -Infinity;
  private isFeedbackTopicProven = false;
  private isFeedbackWatched = false;

  constructor(
    private readonly context: PartContext,
    private readonly catalog: Live<Catalog>,
    readonly action: Action,
  ) {
    super();
    this.fullName = inNamespace(context.profile, action.name);
    whileConnected(context, () => () => void (this.list = null));
    // Its list gains a goal at each replan, and Humble keeps 15 minutes of them: 100 kB a message.
    if (action === CONTROLLER) return;
    const status = { topic: `${this.fullName}/_action/status`, type: ros.GOAL_LIST_TYPE };
    listenTo(context, { ...status, delivery: 'latched' }, (message) => this.readList(message));
  }

  get isAdvertised(): boolean {
    return Boolean(this.catalog.getState().actions?.includes(this.fullName));
  }

  get hasEcho(): boolean {
    return this.context.link.health.roundTripMs !== null;
  }

  /** Feedback on a goal's own socket cannot be throttled, so the topic is read where it can be. */
  watchFeedback(topic: string): void {
    const type = `${this.action.type}_FeedbackMessage`;
    const stream = { topic, type, delivery: 'stream', throttleMs: FEEDBACK_PERIOD_MS } as const;
    listenTo(this.context, stream, (message) => {
      this.isFeedbackTopicProven = true;
      const read = ros.feedbackMessageSchema.safeParse(message).data;
      if (read) this.emit('feedback', read.goal_id, read.feedback);
    });
  }

  /** Ask once for each goal. The topic must prove itself anew, or the next goal uses its socket. */
  relyOnFeedbackTopic(): boolean {
    const isUsable = this.isFeedbackTopicProven && (this.list !== null || this.isAdvertised);
    this.isFeedbackTopicProven = false;
    return isUsable;
  }

  markDead(id: string): void {
    this.deadIds.add(id);
    this.list &&= this.withoutDead(this.list);
  }

  /** Whether a cancel of every goal is on its way, held by a frozen server, or taking effect. */
  isCancelingAll(hasSentGoal: boolean): boolean {
    const nowMs = this.context.clock.uptimeMs();
    if (!this.list && nowMs - this.blindHitAtMs < OVERTAKING_MS) return true;
    const call = this.openCancels.get(null);
    const wouldAnswer = !!this.list || (this.hasEcho && (hasSentGoal || this.isAdvertised));
    return call !== undefined && (wouldAnswer || nowMs - call.atMs < OVERTAKING_MS);
  }

  /** A null id cancels every goal. A call that is still open is repeated only after `againMs`. */
  async cancel(id: string | null, againMs: number): Promise<void> {
    const { link, clock, closed } = this.context;
    const earlier = this.openCancels.get(id);
    const call = { atMs: clock.uptimeMs(), stop: new AbortController() };
    if (earlier && call.atMs - earlier.atMs < againMs) return;
    this.openCancels.set(id, call);
    const replying = link.callService(ros.cancelCall(this.fullName, id), call.stop.signal);
    earlier?.stop.abort();
    const reply = await replying;
    if (this.openCancels.get(id) === call) this.openCancels.delete(id);
    if (closed.aborted || reply.kind === 'notSent' || reply.kind === 'unanswered') return;
    // An answer shows that the link is back, and that much older calls went to a dead server.
    link.retry();
    this.dropCancels(call.atMs - CANCEL_REPEAT_MS);
    const kind = ros.readCancelReply(reply, id);
    if (kind === 'canceling') this.blindHitAtMs = clock.uptimeMs();
    const isAbsence = kind === 'absent' || kind === 'unserved';
    this.emit('cancelAnswer', isAbsence ? { kind, id, askedAtMs: call.atMs } : null);
  }

  /** Gives up the calls made until then. One that still waits for a socket is never sent. */
  dropCancels(untilMs = Infinity): void {
    for (const call of this.openCancels.values()) if (call.atMs <= untilMs) call.stop.abort();
  }

  private readList(message: unknown): void {
    const list = ros.goalListSchema.safeParse(message).data;
    if (!list) return;
    // No sooner: rosapi lists an action as served once both of its topics have a subscriber.
    if (!this.isFeedbackWatched && this.action.type === NAVIGATOR.type) {
      this.isFeedbackWatched = true;
      this.watchFeedback(`${this.fullName}/_action/feedback`);
    }
    this.hasEverListed = true;
    this.list = this.withoutDead(list);
    this.emit('list');
  }

  private withoutDead(list: ros.GoalList): ros.GoalList {
    return new Map([...list].filter(([id]) => !this.deadIds.has(id)));
  }
}
