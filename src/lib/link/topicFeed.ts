import type { Subscription } from './robotLink';
import type { Unsubscribe, Clock } from '../base/time/clock';
import type { OutgoingFrame } from '../ros/frames';

/** A bridge counts the first gap from its boot or from 1970, so this throttle lets nothing through. */
export const MUTED_MS = 1e13;
const HEAVY_CHARACTERS = 50_000;
/** Under each of two names, a latched message and the first may pass any throttle. */
const MOST_PASSING_THROTTLE = 4;
/** Not at once, since the whole link may be closing. */
const MUTE_AFTER_MS = 1000;
export const LATCHED_QOS = {
  durability: 'transient_local',
  reliability: 'reliable',
  history: 'keep_last',
  depth: 100,
};
/** Several nodes latch these, and a bridge replays only one message to a second subscriber. */
const MANY_PUBLISHERS_TYPE = 'tf2_msgs/msg/TFMessage';

/**
 * One topic and type on the telemetry socket, for all who want it. While nobody does, it is muted
 * and stays subscribed.
 *
 * A bridge picks a topic's QoS at the first subscribe, and shares that subscription among all its
 * clients, so a latched message can stay hidden. The name without its slash gets a subscription
 * of its own, which is the fallback here.
 */
export class TopicFeed {
  private readonly subscriptions = new Set<Subscription>();
  /** The name under which messages first came on this socket. */
  private heardName: string | null = null;
  private heardCount = 0;
  private heavyCount = 0;
  private hasFallback = false;
  private cancelMute: Unsubscribe | undefined;
  /** Never wanted on this socket, so whatever arrives has come through the throttle. */
  isOnlyHeld = true;
  /** What several publishers have latched, oldest first, for a later subscriber. */
  readonly latched = new Map<string, unknown>();

  constructor(
    readonly topic: string,
    readonly type: string | null,
    private readonly clock: Clock,
    private readonly send: (frame: OutgoingFrame) => boolean,
  ) {}

  want(subscription: Subscription): Unsubscribe {
    const entry = { ...subscription };
    this.isOnlyHeld = false;
    this.subscriptions.add(entry);
    this.request();
    return () => {
      if (!this.subscriptions.delete(entry) || this.subscriptions.size > 0) return;
      this.cancelMute = this.clock.after(MUTE_AFTER_MS, () => this.request());
    };
  }

  /** Repeating a subscribe updates its throttle, and brings the latched message again. */
  request(): void {
    this.cancelMute?.();
    if (this.subscribeAs(this.topic) && this.hasFallback)
      this.subscribeAs(this.bareName, LATCHED_QOS);
  }

  /** Where it is not needed, the fallback is left for another phone. */
  get needsFallback(): boolean {
    const hasAll = this.hasManyPublishers ? this.heardCount > 1 : this.heardName !== null;
    return !hasAll && this.isLatched;
  }

  fallBack(): void {
    if (this.hasFallback) return;
    this.hasFallback = true;
    this.subscribeAs(this.bareName, LATCHED_QOS);
  }

  /** Whether to pass on a message. Two names would deliver each twice, and out of order. */
  accepts({ topic: name, msg }: { topic: string; msg?: unknown }, characters: number): boolean {
    if (this.hasManyPublishers && this.isLatched) this.keep(msg);
    if (characters > HEAVY_CHARACTERS) this.heavyCount++;
    this.heardName ??= name;
    this.heardCount++;
    return this.subscriptions.size > 0 && (name === this.heardName || this.hasManyPublishers);
  }

  /** The bridge ignores the throttle, so holding this topic puts heavy messages ahead of the pose. */
  get isFlooding(): boolean {
    return this.isOnlyHeld && this.heavyCount > MOST_PASSING_THROTTLE;
  }

  /** The socket is gone. */
  reset(): void {
    this.cancelMute?.();
    this.heardName = null;
    this.heavyCount = 0;
  }

  release(): void {
    for (const topic of this.hasFallback ? [this.topic, this.bareName] : [this.topic]) {
      this.send({ op: 'unsubscribe', id: this.idOf(topic), topic });
    }
  }

  private keep(message: unknown): void {
    const key = JSON.stringify(message);
    this.latched.delete(key);
    this.latched.set(key, message);
    const [oldest] = this.latched.keys();
    if (this.latched.size > LATCHED_QOS.depth) this.latched.delete(oldest!);
  }

  private get isLatched(): boolean {
    return [...this.subscriptions].some(({ delivery }) => delivery === 'latched');
  }

  private get bareName(): string {
    return this.topic.slice(1);
  }

  private get hasManyPublishers(): boolean {
    return this.type === MANY_PUBLISHERS_TYPE;
  }

  private subscribeAs(topic: string, qos?: typeof LATCHED_QOS): boolean {
    const gapsMs = [...this.subscriptions].map((each) => each.throttleMs ?? 0);
    // A fraction fails the subscribe, and without a queue a throttle drops the end of a burst.
    const gapMs = Math.round(Math.min(MUTED_MS, ...gapsMs));
    const throttle = gapMs > 0 && { throttle_rate: gapMs, queue_length: gapMs < MUTED_MS ? 1 : 0 };
    const type = this.type ?? undefined;
    return this.send({ op: 'subscribe', id: this.idOf(topic), topic, type, ...throttle, qos });
  }

  private idOf(name: string): string {
    return `${name} ${this.type}`;
  }
}
