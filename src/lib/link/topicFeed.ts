import type { Subscription } from './robotLink';
import type { Unsubscribe, Clock } from '../base/time/clock';
import type { OutgoingFrame } from '../ros/frames';

const FIRST_FALLBACK_MS = 400;
/** Time for every publisher's latched message to come. */
const GATHERING_MS = 3000;
const LONGEST_RETRY_MS = 30_000;
const LATCHED_QOS = {
  durability: 'transient_local',
  reliability: 'reliable',
  history: 'keep_last',
  depth: 100,
};
/** Several nodes latch these, and a bridge replays only one message to a second subscriber. */
const MANY_PUBLISHERS_TYPE = 'tf2_msgs/msg/TFMessage';

/**
 * One topic and type on the telemetry socket, for all who want it.
 *
 * A bridge picks a topic's QoS at the first subscribe, and shares that subscription among all its
 * clients, so a latched message can stay hidden. The name without its slash gets a subscription
 * of its own, which is the fallback here.
 */
export class TopicFeed {
  readonly wishes = new Set<Subscription>();
  /** The names under which messages have come, in the order first heard. */
  private readonly heardNames = new Set<string>();
  private hasFallback = false;
  private cancelFallback: Unsubscribe | undefined;

  constructor(
    readonly first: Subscription,
    private readonly clock: Clock,
    private readonly send: (frame: OutgoingFrame) => boolean,
  ) {}

  /** Repeating a subscribe updates its throttle, and brings the latched message again. */
  request(): void {
    const { topic } = this.first;
    if (!this.subscribeAs(topic)) return;
    this.cancelFallback?.();
    if (![...this.wishes].some(({ delivery }) => delivery === 'latched')) return;
    if (this.hasManyPublishers || this.hasFallback) this.subscribeAs(this.bareName, LATCHED_QOS);
    this.hasFallback ||= this.hasManyPublishers;
    this.fallBackAfter(this.hasManyPublishers ? GATHERING_MS : FIRST_FALLBACK_MS);
  }

  /** Whether to pass on a message. Two names would deliver each twice, and out of order. */
  accepts(name: string): boolean {
    const [firstName] = this.heardNames.add(name);
    return name === firstName || this.hasManyPublishers;
  }

  /** The socket is gone, and the bridge has forgotten this topic. */
  reset(): void {
    this.cancelFallback?.();
    this.heardNames.clear();
    this.hasFallback = false;
  }

  end(): void {
    this.unsubscribeAs(this.first.topic);
    if (this.hasFallback) this.unsubscribeAs(this.bareName);
    this.reset();
  }

  private get bareName(): string {
    return this.first.topic.slice(1);
  }

  private get hasManyPublishers(): boolean {
    return this.first.type === MANY_PUBLISHERS_TYPE;
  }

  /** Old releases ignore `qos`, and find a late publisher only through a new subscription. */
  private fallBackAfter(delayMs: number): void {
    this.cancelFallback = this.clock.after(delayMs, () => {
      if (this.heardNames.size > 0) return this.freeBareName();
      if (this.hasFallback) this.unsubscribeAs(this.bareName);
      this.hasFallback = this.subscribeAs(this.bareName, LATCHED_QOS);
      this.fallBackAfter(Math.min(delayMs * 5, LONGEST_RETRY_MS));
    });
  }

  /** Held on to, it would give the next phone, or this one after a dead socket, one message only. */
  private freeBareName(): void {
    if (!this.hasManyPublishers || !this.heardNames.has(this.first.topic)) return;
    this.unsubscribeAs(this.bareName);
    this.hasFallback = false;
  }

  private subscribeAs(name: string, qos?: typeof LATCHED_QOS): boolean {
    // A fraction fails the subscribe, and without a queue a throttle drops the end of a burst.
    const gapMs = Math.round(Math.min(...[...this.wishes].map((wish) => wish.throttleMs ?? 0)));
    const throttle = gapMs > 0 && { throttle_rate: gapMs, queue_length: 1 };
    const { type } = this.first;
    return this.send({ op: 'subscribe', id: this.idOf(name), topic: name, type, ...throttle, qos });
  }

  private unsubscribeAs(name: string): void {
    this.send({ op: 'unsubscribe', id: this.idOf(name), topic: name });
  }

  private idOf(name: string): string {
    return `${name} ${this.first.type}`;
  }
}
