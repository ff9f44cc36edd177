import { EventEmitter } from 'eventemitter3';

import type { Unsubscribe } from '../../base/time/clock';
import { sleep } from '../../base/time/waiting';
import {
  feedbackMessageSchema,
  GOAL_LIST_TYPE,
  type GoalList,
  goalListSchema,
} from '../../ros/actions';
import { GOAL_STATUS, goalEnding } from '../../ros/frames';
import { listenTo, whileConnected } from '../listening';
import type { PartContext } from '../robot';

/** Long enough for the link to have tried its fallback for a latched topic. */
const FIRST_LIST_WAIT_MS = 600;
const LATCH_DELAY_MS = 200;
const FEEDBACK_GAP_MS = 200;

/** What one action server says about its goals, whoever sent them. */
export class GoalBoard extends EventEmitter<{ change: [] }> {
  /** Null until heard on this connection. A new server says nothing until its first goal. */
  list: GoalList | null = null;
  heardAtMs = -Infinity;
  private hasWaited = false;
  private catchUps = 0;
  /** Goals known to be over that the list may still show as live. */
  private readonly endedIds = new Set<string>();

  constructor(
    private readonly context: PartContext,
    readonly action: string,
    readonly type: string,
  ) {
    super();
    const topic = `${action}/_action/status`;
    listenTo(context, { topic, type: GOAL_LIST_TYPE, delivery: 'latched' }, (message) => {
      const list = goalListSchema.safeParse(message).data;
      if (!list) return;
      for (const id of this.endedIds) if (!list.has(id)) this.endedIds.delete(id);
      this.list = list;
      this.heardAtMs = context.clock.uptimeMs();
      this.emit('change');
    });
    whileConnected(context, () => {
      const lost = new AbortController();
      void this.waitForFirstList(lost.signal);
      return () => {
        lost.abort();
        this.list = null;
        this.hasWaited = false;
        this.emit('change');
      };
    });
  }

  /** The list has come, or has had its chance. */
  get isSettled(): boolean {
    return this.list !== null || this.hasWaited;
  }

  /** The list may be older than what the goal sockets have already told. */
  get isCatchingUp(): boolean {
    return this.catchUps > 0;
  }

  get liveIds(): string[] {
    return [...(this.list ?? [])]
      .filter(([id, status]) => goalEnding(status) === null && !this.endedIds.has(id))
      .map(([id]) => id);
  }

  get hasCancelingGoal(): boolean {
    return this.liveIds.some((id) => this.list?.get(id) === GOAL_STATUS.canceling);
  }

  noteEnded(id: string): void {
    this.endedIds.add(id);
  }

  /** For a goal that the server no longer has. A server that has died publishes nothing. */
  strike(id: string): void {
    if (!this.list || !this.liveIds.includes(id)) return;
    this.list = new Map([...this.list].filter(([listed]) => listed !== id));
    this.emit('change');
  }

  async catchUp(): Promise<void> {
    this.catchUps++;
    await this.context.link.drainTelemetry(this.context.closed);
    this.catchUps--;
    this.emit('change');
  }

  watchFeedback(listener: (goalId: string, feedback: unknown) => void): Unsubscribe {
    const subscription = {
      topic: `${this.action}/_action/feedback`,
      type: `${this.type}_FeedbackMessage`,
      delivery: 'stream',
      throttleMs: FEEDBACK_GAP_MS,
    } as const;
    return listenTo(this.context, subscription, (message) => {
      const read = feedbackMessageSchema.safeParse(message).data;
      if (read) listener(read.goal_id, read.feedback);
    });
  }

  private async waitForFirstList(lost: AbortSignal): Promise<void> {
    const { link, clock } = this.context;
    if (!(await sleep(clock, FIRST_LIST_WAIT_MS, lost)) || this.list) return;
    await link.drainTelemetry(lost);
    if (!(await sleep(clock, LATCH_DELAY_MS, lost))) return;
    this.hasWaited = true;
    this.emit('change');
  }
}
