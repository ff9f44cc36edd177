import type { Unsubscribe } from '../../base/time/clock';

/** A message as JSON text. It is worked out once, and only if it is sent. */
export interface Sample {
  (): string;
  /** Long work that has to be done before its text is asked for. */
  prepare?(): Promise<void>;
}

export function once<Value>(make: () => Value): () => Value {
  let made: { value: Value } | undefined;
  return () => (made ??= { value: make() }).value;
}

export function sampleOf(make: () => unknown): Sample {
  return once(() => JSON.stringify(make()));
}

export interface TopicSpec {
  type: string | (() => string);
  /** Served by the minimal bridge too. */
  isBasic?: boolean;
  /** The nodes on each side, by plain name, where they are not just the robot's own. */
  publishers?: string[];
  subscribers?: string[];
  exists?(): boolean;
  /** What a late subscriber gets, or null while the topic is not latched. */
  latched?(): Sample[] | null;
  /** Publishes for as long as somebody subscribes. */
  stream?(publish: (sample: Sample) => void): Unsubscribe;
  /** The robot's own subscription. Returns what is wrong with a message that it cannot take. */
  receive?(message: unknown): string | undefined;
}

/** `isLatchedOnly` marks a message that went out before a volatile subscription could match. */
type Subscriber = (sample: Sample, isLatchedOnly: boolean) => void;

export class Topic {
  private readonly subscribers = new Set<Subscriber>();
  private stopStream: Unsubscribe | undefined;

  constructor(readonly spec: TopicSpec) {}

  get type(): string {
    const { type } = this.spec;
    return typeof type === 'string' ? type : type();
  }

  get exists(): boolean {
    return this.spec.exists?.() ?? true;
  }

  publish(sample: Sample, isLatchedOnly = false): void {
    if (!this.exists) return;
    for (const subscriber of this.subscribers) subscriber(sample, isLatchedOnly);
  }

  subscribe(subscriber: Subscriber): Unsubscribe {
    this.subscribers.add(subscriber);
    this.stopStream ??= this.spec.stream?.((sample) => this.publish(sample));
    return () => {
      this.subscribers.delete(subscriber);
      if (this.subscribers.size > 0) return;
      this.stopStream?.();
      this.stopStream = undefined;
    };
  }
}
