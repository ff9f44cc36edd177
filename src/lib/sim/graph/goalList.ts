import { fromByteArray } from 'base64-js';

import type { SimContext } from '../context';
import { type Random, seededRandom } from '../random';
import type { GoalClient } from './graph';
import type { Stamp } from './messages';
import { type Sample, sampleOf, type Topic } from './topic';

export const STATUS = {
  accepted: 1,
  executing: 2,
  canceling: 3,
  succeeded: 4,
  canceled: 5,
  aborted: 6,
} as const;

export interface Goal<Args> {
  uuid: string;
  stamp: Stamp;
  status: number;
  args: Args;
  client: GoalClient;
  /** `server` is one of the robot's own, and `nobody` one that has since lost track of it. */
  owner: 'client' | 'server' | 'nobody';
  endedMs?: number;
}

const MOST_LISTED_GOALS = 40;

export const infoOf = (goal: Goal<unknown>): object => ({
  goal_id: { uuid: goal.uuid },
  stamp: goal.stamp,
});

/** An action's goals, live and lately ended, and the status topic that lists them. */
export class GoalList<Args> {
  all: Goal<Args>[] = [];
  private readonly random: Random;
  private readonly topic: Topic;

  constructor(
    private readonly context: SimContext,
    private readonly spec: { name: string; memoryMs?: number },
    exists: () => boolean,
  ) {
    const { graph, settings } = context;
    const action = spec.name;
    const seed = settings.seed + context.stamp().sec;
    this.random = seededRandom(
      seed + [...action].reduce((sum, letter) => sum + letter.charCodeAt(0), 0),
    );
    this.topic = graph.addTopic(`${action}/_action/status`, {
      type: 'action_msgs/msg/GoalStatusArray',
      exists,
      latched: () => (this.all.length > 0 ? [this.sample()] : []),
    });
  }

  get live(): Goal<Args>[] {
    return this.all.filter((goal) => goal.endedMs === undefined);
  }

  /** A goal is listed from its first status on. */
  create(args: Args, client: GoalClient, owner: Goal<Args>['owner']): Goal<Args> {
    const uuid = fromByteArray(Uint8Array.from({ length: 16 }, () => this.random() * 256));
    return { uuid, stamp: this.context.stamp(), status: STATUS.accepted, args, client, owner };
  }

  setStatus(goal: Goal<Args>, status: number): void {
    const { timers, settings } = this.context;
    if (!this.all.includes(goal)) this.all.push(goal);
    goal.status = status;
    if (status >= STATUS.succeeded) goal.endedMs = timers.nowMs;
    const firstKept = this.all.length - MOST_LISTED_GOALS;
    this.all = this.all.filter(
      ({ endedMs }, index) =>
        endedMs === undefined ||
        (index >= firstKept &&
          timers.nowMs - endedMs <= (this.spec.memoryMs ?? settings.goalMemoryMs)),
    );
    this.topic.publish(this.sample());
  }

  private sample(): Sample {
    const [goals, statuses] = [[...this.all], this.all.map(({ status }) => status)];
    return sampleOf(() => ({
      status_list: goals.map((goal, at) => ({ goal_info: infoOf(goal), status: statuses[at] })),
    }));
  }
}
