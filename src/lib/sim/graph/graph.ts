import type { z } from 'zod';

import { read } from './schemas';
import { Topic, type TopicSpec } from './topic';

export interface Service {
  type: string;
  /** Served by the minimal bridge too. */
  isBasic?: boolean;
  /** Returns what is wrong with a request that it cannot take. */
  call(args: unknown, respond: (values: object) => void): string | undefined;
}

export function service<Args>(
  type: string,
  request: z.ZodType<Args>,
  handle: (args: Args, respond: (values: object) => void) => void,
): Service {
  return {
    type,
    call(args, respond) {
      const reading = read(request, `${type}_Request`, args);
      if (reading.error === undefined) handle(reading.value, respond);
      return reading.error;
    },
  };
}

export interface GoalClient {
  onFeedback?(values: object): void;
  /** `errorCode` is for the robot's own clients: Humble's results carry none. */
  onResult(status: number, values: object, errorCode: number): void;
  /** `isSilent` asks that the client not be told. */
  onRejected(isSilent: boolean): void;
}

export interface Action {
  type: string;
  /** Returns a way to cancel the goal, or what is wrong with it. */
  send(args: unknown, client: GoalClient): (() => void) | string;
}

export function absolute(name: string): string {
  return name.startsWith('/') ? name : `/${name}`;
}

/** Both take plain names. */
interface Layout {
  namespaceOf(name: string): string;
  isLaunched(name: string): boolean;
}

/** Things of one kind, added by their plain names and found under the robot's namespace. */
class Names<Entry> {
  private readonly entries = new Map<string, Entry>();

  constructor(private readonly layout: Layout) {}

  add(name: string, entry: Entry): Entry {
    this.entries.set(name, entry);
    return entry;
  }

  remove(name: string): void {
    this.entries.delete(name);
  }

  find(name: string): Entry | undefined {
    const path = absolute(name);
    const plainName = [path, path.slice(this.layout.namespaceOf('/').length)].find(
      (plain) => this.layout.namespaceOf(plain) + plain === path && this.layout.isLaunched(plain),
    );
    return plainName === undefined ? undefined : this.entries.get(plainName);
  }

  list(): [name: string, entry: Entry][] {
    return [...this.entries]
      .filter(([name]) => this.layout.isLaunched(name))
      .map(([name, entry]) => [this.layout.namespaceOf(name) + name, entry]);
  }
}

/** The robot's topics, services and actions: what a bridge finds on its ROS network. */
export class Graph {
  readonly topics: Names<Topic>;
  readonly services: Names<Service>;
  readonly actions: Names<Action>;

  constructor(private readonly layout: Layout) {
    this.topics = new Names(layout);
    this.services = new Names(layout);
    this.actions = new Names(layout);
  }

  isLaunched(plainName: string): boolean {
    return this.layout.isLaunched(plainName);
  }

  nodeName(plainName: string): string {
    return this.layout.namespaceOf(plainName) + plainName;
  }

  addTopic(name: string, spec: TopicSpec): Topic {
    return this.topics.add(name, new Topic(spec));
  }
}
