import { fromByteArray } from 'base64-js';
import { z } from 'zod';

import type { Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import { type Goal, GoalList, infoOf, STATUS } from './goalList';
import { type Action, type GoalClient, service } from './graph';
import { fields, read, time } from './schemas';
import { once, sampleOf, type Topic } from './topic';

/** Takes one of Nav2's error codes, 0 for none. Some aborts carry 0 all the same. */
export type Finish = (errorCode: number, hasSucceeded?: boolean) => void;

export interface Execution {
  feedback?(): object;
  /** Fields of the result that only the execution knows. */
  result?(): object;
  /** Called once, however the goal ends. */
  stop(): void;
  /** Called before `stop` where the server loses track of what it has started. */
  abandon?(): void;
}

export interface ActionSpec<Args> {
  name: string;
  type: string;
  goal: z.ZodType<Args>;
  result(errorCode: number, hasSucceeded: boolean): object;
  execute(args: Args, finish: Finish): Execution;
  target?(args: Args): Pose2D;
  refusal?(): 'spoken' | 'silent' | null;
  feedbackHz?(): number;
  /** How long an ended goal stays listed, where that is not the navigator's time. */
  memoryMs?: number;
  /** Its goals move nothing, and are logged apart. */
  isQuestion?: boolean;
}

/** A goal that one of the robot's servers has given another. Neither way of leaving it reports back. */
export interface Errand {
  halt(): void;
  abandon(): void;
}

/** As long as a goal usually takes to be accepted, so that a cancel just behind it finds it. */
const CANCEL_MS = 4;
const SLOW_ACCEPT_MS = 2000;
/** Nav2 looks at cancels and new goals once per tick of its behavior tree. */
const TICK_MS = 10;
const USUAL_FEEDBACK_HZ = 10;
const ANY_GOAL = fromByteArray(new Uint8Array(16));

export const DEAF_CLIENT: GoalClient = { onResult() {}, onRejected() {} };

const bytes = z.array(z.number()).transform((list) => fromByteArray(Uint8Array.from(list)));
const uuid = z.union([z.string(), bytes]).default(ANY_GOAL);
const cancelRequest = fields({ goal_info: fields({ goal_id: fields({ uuid }), stamp: time }) });

/** Runs one goal at a time, as Nav2's servers do: a new goal aborts the one before it. */
export class ActionServer<Args> implements Action {
  readonly type: string;
  private readonly goals: GoalList<Args>;
  private readonly feedbackTopic: Topic;
  private readonly arriving = new Set<Goal<Args>>();
  private running: { goal: Goal<Args>; execution: Execution } | null = null;
  private stopFeedback: Unsubscribe | null = null;
  private isFeedbackHeard = false;
  private isAlive = false;
  private whileFrozen: (() => void)[] | null = null;

  constructor(
    private readonly context: SimContext,
    readonly spec: ActionSpec<Args>,
  ) {
    const exists = (): boolean => this.isAlive;
    const hear = (isHeard: boolean): void => {
      this.isFeedbackHeard = isHeard;
      this.paceFeedback();
    };
    this.type = spec.type;
    this.goals = new GoalList(context, spec, exists);
    this.feedbackTopic = context.graph.addTopic(`${spec.name}/_action/feedback`, {
      type: `${spec.type}_FeedbackMessage`,
      exists,
      stream() {
        hear(true);
        return () => hear(false);
      },
    });
    this.launch();
  }

  get isBusy(): boolean {
    return this.running !== null;
  }

  /** Leaves out the goals that another server is waiting for. */
  get outermostGoals(): { action: string; pose: Pose2D | null }[] {
    return this.goals.live
      .filter(({ owner }) => owner !== 'server')
      .map(({ args }) => ({ action: this.spec.name, pose: this.spec.target?.(args) ?? null }));
  }

  send(given: unknown, client: GoalClient): Unsubscribe | string {
    const { recorder, faults, settings } = this.context;
    const reading = read(this.spec.goal, `${this.type}_Goal`, given);
    if (reading.error !== undefined) return reading.error;
    const goal = this.goals.create(reading.value, client, 'client');
    const pose = this.spec.target?.(goal.args) ?? null;
    recorder.add(this.spec.isQuestion ? 'questions' : 'goals', {
      action: this.spec.name,
      args: given,
      pose,
    });
    const acceptMs = faults.has('slow-accept') ? SLOW_ACCEPT_MS : settings.acceptMs;
    this.later(acceptMs, () => this.accept(goal));
    return () => this.later(CANCEL_MS, () => this.cancel(goal.uuid));
  }

  /** A goal for a dead server ends as aborted, with no code. */
  delegate(args: Args, onEnd: (status: number, errorCode: number) => void): Errand {
    const client: GoalClient = {
      onResult: (status, _, errorCode) => onEnd(status, errorCode),
      onRejected: () => onEnd(STATUS.aborted, 0),
    };
    const goal = this.goals.create(args, client, 'server');
    this.arriving.add(goal);
    this.later(0, () => this.arriving.delete(goal) && this.accept(goal));
    // Earlier goals for the same job, which this one was to replace, go with it.
    const leave = (): Goal<Args>[] => {
      const left = [...this.goals.live, ...this.arriving].filter((each) => each.args === args);
      for (const each of left) {
        each.client = DEAF_CLIENT;
        this.arriving.delete(each);
      }
      return left;
    };
    return {
      halt: () => leave().forEach((each) => this.end(each, STATUS.canceled, 0)),
      abandon: () => leave().forEach((each) => (each.owner = 'nobody')),
    };
  }

  /** A server that has had no goal is silent on its status topic. This gives it one, long done. */
  rememberEarlierGoal(): void {
    if (this.goals.all.length > 0) return;
    const goal = this.goals.create(this.spec.goal.parse({}), DEAF_CLIENT, 'nobody');
    this.goals.setStatus(goal, STATUS.succeeded);
  }

  abortAll({ isAbandoning = false } = {}): void {
    if (isAbandoning) this.running?.execution.abandon?.();
    for (const goal of this.goals.live) this.end(goal, STATUS.aborted, 0);
  }

  /** Its goals get no result and no status, and what it has started carries on. */
  kill(): void {
    const { graph } = this.context;
    this.running?.execution.abandon?.();
    this.stopRunning();
    this.goals.all = [];
    this.isAlive = false;
    graph.actions.remove(this.spec.name);
    graph.services.remove(`${this.spec.name}/_action/cancel_goal`);
  }

  launch(): void {
    const { graph } = this.context;
    this.isAlive = true;
    graph.actions.add(this.spec.name, this);
    graph.services.add(
      `${this.spec.name}/_action/cancel_goal`,
      service('action_msgs/srv/CancelGoal', cancelRequest, ({ goal_info }, respond) =>
        this.whenAwake(() => respond(this.cancel(goal_info.goal_id.uuid))),
      ),
    );
  }

  freeze(): void {
    this.whileFrozen ??= [];
  }

  thaw(): void {
    const waiting = this.whileFrozen ?? [];
    this.whileFrozen = null;
    for (const work of waiting) work();
  }

  private accept(goal: Goal<Args>): void {
    if (!this.isAlive) return goal.client.onRejected(true);
    const refusal = goal.owner === 'client' && this.spec.refusal?.();
    if (refusal) return goal.client.onRejected(refusal === 'silent');
    this.goals.setStatus(goal, STATUS.accepted);
    this.goals.setStatus(goal, STATUS.executing);
    if (this.goals.live.length === 1) this.start(goal);
    else this.later(TICK_MS, () => this.tick());
  }

  private cancel(id: string): object {
    this.context.recorder.add('cancels', { action: this.spec.name });
    const matches = (goal: Goal<Args>): boolean => id === ANY_GOAL || goal.uuid === id;
    const canceled = this.goals.live.filter(
      (goal) => matches(goal) && goal.status !== STATUS.canceling,
    );
    for (const goal of canceled) this.goals.setStatus(goal, STATUS.canceling);
    if (canceled.length > 0) this.later(TICK_MS, () => this.tick());
    const failureCode = this.goals.all.some(matches) ? 3 : 2;
    return {
      return_code: id === ANY_GOAL || canceled.length > 0 ? 0 : failureCode,
      goals_canceling: canceled.map(infoOf),
    };
  }

  private tick(): void {
    const { live } = this.goals;
    // A cancel takes a goal that is still waiting down with it.
    const next = live.some((goal) => goal.status === STATUS.canceling) ? undefined : live.at(-1);
    for (const goal of live) if (goal !== next) this.end(goal, STATUS.aborted, 0);
    if (next && this.running?.goal !== next) this.start(next);
  }

  private start(goal: Goal<Args>): void {
    const execution = this.spec.execute(goal.args, (errorCode, hasSucceeded = errorCode === 0) =>
      this.later(0, () =>
        this.end(goal, hasSucceeded ? STATUS.succeeded : STATUS.aborted, errorCode),
      ),
    );
    this.running = { goal, execution };
    this.paceFeedback();
  }

  /** Feedback costs nothing while nobody hears it. */
  private paceFeedback(): void {
    const { timers, settings } = this.context;
    this.stopFeedback?.();
    if (!this.running) return;
    const { goal, execution } = this.running;
    if (!this.isFeedbackHeard && !goal.client.onFeedback) return;
    const hz = this.spec.feedbackHz?.() ?? Math.min(USUAL_FEEDBACK_HZ, settings.rates.feedbackHz);
    this.stopFeedback = timers.atRate(hz, () => {
      if (this.whileFrozen) return;
      const feedback = once(() => execution.feedback?.() ?? {});
      this.feedbackTopic.publish(
        sampleOf(() => ({ goal_id: { uuid: goal.uuid }, feedback: feedback() })),
      );
      goal.client.onFeedback?.(feedback());
    });
  }

  private stopRunning(): void {
    const { running } = this;
    this.running = null;
    this.paceFeedback();
    running?.execution.stop();
  }

  private end(goal: Goal<Args>, outcome: number, errorCode: number): void {
    if (!this.goals.live.includes(goal)) return;
    const isRunning = this.running?.goal === goal;
    const known = isRunning ? this.running?.execution.result?.() : undefined;
    if (isRunning) this.stopRunning();
    const status = goal.status === STATUS.canceling ? STATUS.canceled : outcome;
    this.goals.setStatus(goal, status);
    if (goal.owner === 'client' && !this.spec.isQuestion)
      this.context.recorder.add('goalEnds', { action: this.spec.name, status });
    const values = { ...this.spec.result(errorCode, status === STATUS.succeeded), ...known };
    goal.client.onResult(status, values, errorCode);
  }

  private later(delayMs: number, work: () => void): void {
    this.context.timers.after(delayMs, () => this.whenAwake(work));
  }

  private whenAwake(work: () => void): void {
    if (this.whileFrozen) this.whileFrozen.push(work);
    else work();
  }
}
