import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import type { BridgeTraits } from './kinds';
import type { Subscribe } from './operations';
import { absolute } from '../graph/graph';
import { shortType } from '../graph/schemas';
import { type Sample, sampleOf, type Topic } from '../graph/topic';

type Member = (sample: Sample) => void;

/** The one ROS subscription that all clients of a name share. Its QoS is chosen once. */
interface Feed {
  type: string;
  isDurable: boolean;
  members: Set<Member>;
  stop: Unsubscribe | undefined;
}

/** The one ROS publisher that all clients of a name share. Its type is chosen once. */
interface Publisher {
  type: string;
  clients: Set<object>;
  lastLeftMs: number;
}

const PUBLISHER_LINGERS_MS = 10_000;
const isSameType = (one: string, other: string): boolean => shortType(one) === shortType(other);
const longType = (type: string): string => type.replace(/^(\w+)\/(\w+)$/, '$1/msg/$2');

/** The bridge's side of every topic. Methods that can fail return the reason. */
export class TopicHub {
  private readonly feeds = new Map<string, Feed>();
  private readonly publishers = new Map<string, Publisher>();

  constructor(
    private readonly context: SimContext,
    private readonly traits: BridgeTraits,
  ) {}

  /** As in ROS, a topic is listed even where the bridge's own subscription is all there is. */
  types(): Map<string, string> {
    const types = new Map<string, string>();
    for (const [name, { type }] of this.feeds) types.set(absolute(name), type);
    for (const [name, topic] of this.context.graph.topics.list()) {
      if (topic.exists) types.set(name, topic.type);
    }
    for (const name of [...this.publishers.keys()]) {
      const publisher = this.publisherOf(name);
      if (publisher) types.set(name, publisher.type);
    }
    return types;
  }

  isSubscribed(name: string): boolean {
    return this.feeds.has(name) || this.feeds.has(name.slice(1));
  }

  isAdvertised(name: string): boolean {
    return this.publisherOf(name) !== undefined;
  }

  join(request: Subscribe, member: Member): string | undefined {
    const { topic: name } = request;
    const knownType = this.feeds.get(name)?.type ?? this.typeOf(name);
    const type = request.type ?? knownType;
    if (type === undefined) return `Cannot infer the type of ${name}`;
    if (knownType && !isSameType(type, knownType)) return `${name} is ${knownType}, not ${type}`;
    if (this.traits.isMinimal && !this.robotTopic(name)) return `${name} is not served`;
    if (!this.traits.servesFeedbackTopic && type.endsWith('_FeedbackMessage')) {
      return `Unable to import ${type}`;
    }
    this.addMember(request, type, member);
    return undefined;
  }

  private addMember(request: Subscribe, type: string, member: Member): void {
    const { topic: name } = request;
    const topic = this.robotTopic(name);
    const latched = topic?.exists ? (topic.spec.latched?.() ?? null) : null;
    const isFirst = !this.feeds.has(name);
    const feed = this.feeds.get(name) ?? this.openFeed(request, longType(type), latched !== null);
    feed.members.add(member);
    // A later subscriber gets one latched message, however many publishers there are.
    if (feed.isDurable) (isFirst ? latched : latched?.slice(0, 1))?.forEach(member);
  }

  leave(name: string, member: Member): void {
    const feed = this.feeds.get(name);
    feed?.members.delete(member);
    if (feed?.members.size !== 0) return;
    feed.stop?.();
    this.feeds.delete(name);
    this.context.recorder.add('destroyedSubscriptions', { topic: name });
  }

  advertise(client: object, name: string, type: string): string | undefined {
    const knownType = this.publisherOf(name)?.type ?? this.typeOf(name) ?? longType(type);
    if (!isSameType(knownType, type)) return `${name} is ${knownType}, not ${type}`;
    const publisher = this.publisherOf(name) ?? {
      type: knownType,
      clients: new Set(),
      lastLeftMs: 0,
    };
    publisher.clients.add(client);
    this.publishers.set(absolute(name), publisher);
    return undefined;
  }

  /** Without a name, ends all of the client's. */
  unadvertise(client: object, name?: string): void {
    for (const [path, publisher] of this.publishers) {
      if (name !== undefined && path !== absolute(name)) continue;
      if (publisher.clients.delete(client)) publisher.lastLeftMs = this.context.timers.nowMs;
    }
  }

  publish(client: object, name: string, message: unknown): string | undefined {
    const type = this.publisherOf(name)?.type ?? this.typeOf(name);
    if (type === undefined) return `Cannot infer the type of ${name}`;
    this.advertise(client, name, type);
    const topic = this.robotTopic(name);
    if (topic?.exists) {
      if (!isSameType(type, topic.type)) return `${name} is ${topic.type}, not ${type}`;
      const error = topic.spec.receive?.(message);
      if (error !== undefined) return error;
    }
    const sample = sampleOf(() => message);
    for (const alias of [absolute(name), absolute(name).slice(1)]) {
      const feed = this.feeds.get(alias);
      if (feed && isSameType(feed.type, type)) feed.members.forEach((member) => member(sample));
    }
    return undefined;
  }

  private openFeed(request: Subscribe, type: string, isLatched: boolean): Feed {
    const topic = this.robotTopic(request.topic);
    const durability = this.traits.readsQos ? request.qos?.durability : undefined;
    const isDurable =
      this.traits.isMinimal || (durability ? durability === 'transient_local' : isLatched);
    const members = new Set<Member>();
    const stop = topic?.subscribe((sample, isLatchedOnly) => {
      const needsLatch = durability === 'transient_local' && !this.traits.isMinimal;
      if (needsLatch && !topic.spec.latched?.()) return;
      if ((isLatchedOnly && !isDurable) || !isSameType(type, topic.type)) return;
      for (const member of members) member(sample);
    });
    const feed = { type, isDurable, members, stop };
    this.feeds.set(request.topic, feed);
    return feed;
  }

  private robotTopic(name: string): Topic | undefined {
    const topic = this.context.graph.topics.find(name);
    return this.traits.isMinimal && !topic?.spec.isBasic ? undefined : topic;
  }

  private typeOf(name: string): string | undefined {
    const topic = this.robotTopic(name);
    if (topic?.exists) return topic.type;
    return this.publisherOf(name)?.type ?? this.feeds.get(name)?.type;
  }

  private publisherOf(name: string): Publisher | undefined {
    const publisher = this.publishers.get(absolute(name));
    const idleMs = this.context.timers.nowMs - (publisher?.lastLeftMs ?? 0);
    if (publisher?.clients.size !== 0 || idleMs < PUBLISHER_LINGERS_MS) return publisher;
    this.publishers.delete(absolute(name));
    return undefined;
  }
}
