import { EventEmitter } from 'eventemitter3';

import { ActionClient, type ClientOwner, type GoalFacts, type TrackedGoal } from './actionClient';
import { liveIds, mayMoveRobot } from './goalMachine';
import { waitUntil } from './waitUntil';
import type { Live } from '../../base/live';
import { sleep } from '../../base/time/waiting';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import {
  BASE_ACTIONS,
  CONTROLLER,
  NAVIGATOR,
  navigationFeedbackSchema,
} from '../../ros/navigation';
import type { Catalog } from '../discovery/discovery';
import { whileConnected } from '../listening';
import { NOT_CONNECTED, type Outcome } from '../outcome';
import type { PartContext } from '../robot';

/** Long enough for the link to have tried its fallback for a latched topic. */
const FIRST_LIST_WAIT_MS = 600;
const LATCH_DELAY_MS = 200;
const CLEARING_MS = 3000;
/** An outer goal gets this long to end its own parts. It may count one that we end as done. */
const OUTER_FIRST_MS = 250;
/** A controller that was held up can take the path of an aborted goal this much later. */
const LEFTOVER_WATCH_MS = 10_000;
/** Old bridges cannot carry a feedback topic's type. One that echoes a message here can. */
const FEEDBACK_PROBE_TOPIC = '/robot_nav_control/feedback_probe';
const STILL_CANCELING = 'The robot has not confirmed the last cancel, so no new goal was sent';
const LEFT: Outcome = {
  kind: 'unknown',
  message: 'The app left this robot before the goal was seen to end',
};

export interface GoalOrder {
  action: string;
  type: string;
  facts: GoalFacts;
  signal?: AbortSignal;
}

const isOwn = ({ state }: TrackedGoal): boolean => !state.isExternal;
const depthOf = ({ client }: TrackedGoal): number => client.action.depth ?? NaN;

/** A client for each action that moves the base or that this app has used, and the rules between them. */
export class ActionClients
  extends EventEmitter<{ change: []; sending: [] }>
  implements ClientOwner
{
  isSettled = false;
  readonly navigator: ActionClient;
  private readonly controller: ActionClient;
  private readonly clients = new Map<string, ActionClient>();
  private abandonedAtMs = -Infinity;

  constructor(
    private readonly context: PartContext,
    private readonly catalog: Live<Catalog>,
  ) {
    super();
    const { profile, closed } = context;
    this.navigator = this.add({ ...NAVIGATOR, name: profile.navActionName });
    for (const action of BASE_ACTIONS) this.add(action);
    // Its list gains a goal at each replan, and Humble keeps 15 minutes of them: 100 kB a message.
    this.controller = this.add(CONTROLLER, { isWatched: false });
    this.navigator.isFeedbackDue = true;
    this.navigator.watchFeedback(FEEDBACK_PROBE_TOPIC);
    whileConnected(context, () => {
      const lost = new AbortController();
      void this.awaitLists(lost.signal);
      return () => {
        lost.abort();
        this.isSettled = false;
      };
    });
    closed.addEventListener('abort', () => {
      for (const goal of this.goals) goal.tellOutcome(LEFT);
    });
  }

  get goals(): TrackedGoal[] {
    return [...this.clients.values()].flatMap(({ goals }) => goals);
  }

  get running(): TrackedGoal[] {
    return this.goals.filter(({ state }) => mayMoveRobot(state));
  }

  get isCancelingAll(): boolean {
    return [...this.clients.values()].some((client) => client.isCancelingAll);
  }

  /** Cancels our earlier goals, and sends this one once they have ended. */
  launch({ action, type, facts, signal }: GoalOrder, args: Payload): TrackedGoal {
    for (const goal of this.goals.filter(isOwn)) goal.client.cancel(goal, true);
    const goal = this.add({ name: action, type, depth: null }).queue(facts);
    this.cancelWith(goal, signal);
    void this.sendWhenClear(goal, type, args);
    return goal;
  }

  adopt({ action, type, facts, signal }: GoalOrder, id: string | null): TrackedGoal {
    const goal = this.add({ name: action, type, depth: null }).adopt(id, facts);
    this.cancelWith(goal, signal);
    return goal;
  }

  cancelOwn(): void {
    for (const goal of this.goals.filter(isOwn)) goal.client.cancel(goal);
  }

  withdrawUnsent(outcome: Outcome): void {
    const unsent = this.goals.filter(
      ({ state, sent }) => state.phase === 'queued' || sent?.hasLeft === false,
    );
    for (const goal of unsent) goal.client.tell(goal, { kind: 'withdrawn', outcome });
  }

  /**
   * Cancels others' goals, outermost first, and with `isBlind` also what no list shows. Call what
   * it returns again and again: each call goes on, and says whether it has reached the controller.
   */
  beginCancelingExternal(isBlind: boolean): () => boolean {
    const { clock } = this.context;
    const beganAtMs = clock.uptimeMs();
    const unswept = new Set(isBlind ? [this.navigator, this.controller] : []);
    return () => {
      const isOuterFirst = clock.uptimeMs() - beganAtMs < OUTER_FIRST_MS;
      for (let depth = 0; depth <= CONTROLLER.depth; depth++) {
        const clients = [...this.clients.values()].filter(({ action }) => action.depth === depth);
        for (const client of clients) if (unswept.delete(client)) client.cancelAll();
        const goals = this.running.filter((goal) => depthOf(goal) === depth);
        for (const goal of goals) if (!goal.state.cancel && !isOwn(goal)) goal.client.cancel(goal);
        const isBusy = goals.length > 0 || clients.some((client) => client.isCancelingAll);
        if (isOuterFirst && isBusy) break;
      }
      return unswept.size === 0;
    };
  }

  /** For a robot that drives on after all that is listed has ended. */
  cancelUnlisted(): void {
    for (const client of this.clients.values()) {
      const { name, depth } = client.action;
      const isUnheard = depth !== null && client.list === null && this.isAdvertised(name);
      if (isUnheard || client === this.controller) client.cancelAll();
    }
  }

  /** Call it while the wheels turn with no goal known. */
  cancelLateLeftovers(): void {
    const sinceMs = this.context.clock.uptimeMs() - this.abandonedAtMs;
    if (sinceMs < LEFTOVER_WATCH_MS) this.controller.cancelAll();
  }

  isAdvertised(action: string): boolean {
    return this.catalog.getState().actions?.includes(action) ?? false;
  }

  onChange(): void {
    const { running } = this;
    for (const goal of running.filter((inner) => !isOwn(inner))) {
      const isOuter = (other: TrackedGoal): boolean =>
        depthOf(other) < depthOf(goal) && ['sent', 'running'].includes(other.state.phase);
      goal.parent ??= running.find(isOuter) ?? null;
    }
    this.emit('change');
  }

  onFeedback({ facts, feedback }: TrackedGoal): void {
    const progress = navigationFeedbackSchema.safeParse(feedback?.values).data;
    if (progress) facts.onProgress?.(progress);
  }

  onAbandoned(goal: TrackedGoal): void {
    const others = this.running.filter((other) => other !== goal && other.parent !== goal);
    if (!(depthOf(goal) <= NAVIGATOR.depth) || others.length > 0) return;
    this.abandonedAtMs = this.context.clock.uptimeMs();
    for (const part of this.running) if (part.parent === goal) part.client.cancel(part);
    this.controller.cancelAll();
  }

  private add(
    action: Omit<ActionClient['action'], 'target'>,
    { isWatched = true } = {},
  ): ActionClient {
    const name = inNamespace(this.context.profile, action.name);
    const known = this.clients.get(name);
    if (known) return known;
    const client = new ActionClient(this.context, this, { ...action, name, target: action.name });
    this.clients.set(name, client);
    if (isWatched) client.watchStatus();
    return client;
  }

  /** The signal holds beyond the outcome, for as long as the goal is followed. */
  private cancelWith(goal: TrackedGoal, signal: AbortSignal | undefined): void {
    const cancel = (): void => goal.client.cancel(goal);
    const letGo = (): void => {
      if (goal.state.phase !== 'ended') return;
      signal?.removeEventListener('abort', cancel);
      this.off('change', letGo);
    };
    signal?.addEventListener('abort', cancel);
    this.on('change', letGo);
    if (signal?.aborted) cancel();
    else goal.client.review();
  }

  private async awaitLists(lost: AbortSignal): Promise<void> {
    const { link, clock } = this.context;
    await sleep(clock, FIRST_LIST_WAIT_MS, lost);
    if (await link.drainTelemetry(lost)) {
      void link.publish(FEEDBACK_PROBE_TOPIC, `${NAVIGATOR.type}_FeedbackMessage`, {}, lost);
    }
    this.isSettled = await sleep(clock, LATCH_DELAY_MS, lost);
    if (this.isSettled) this.onChange();
  }

  /** Nav2's cancel takes a just-sent goal down with it, so each cancel is seen through first. */
  private async sendWhenClear(goal: TrackedGoal, type: string, args: Payload): Promise<void> {
    const { link } = this.context;
    const { client } = goal;
    const isBlocked = (): boolean =>
      this.isCancelingAll ||
      this.running.some(({ state }) => state.cancel && liveIds(state).length > 0);
    const isUndecided = ({ state: { phase, id, isExternal } }: TrackedGoal): boolean =>
      !isExternal && (phase === 'sent' || phase === 'running' || (phase === 'ending' && !id));
    const isClear = (): boolean =>
      link.health.isResponsive &&
      (this.isSettled || client.list !== null) &&
      !isBlocked() &&
      !this.goals.some(isUndecided);
    const isDecided = (): boolean =>
      goal.state.phase !== 'queued' || link.status !== 'connected' || isClear();
    const withdraw = (outcome: Outcome): void => client.tell(goal, { kind: 'withdrawn', outcome });

    if (!isDecided()) await waitUntil(this.context, isDecided, CLEARING_MS);
    if (goal.state.phase !== 'queued' || this.context.closed.aborted) return;
    if (!link.health.isResponsive) return withdraw(NOT_CONNECTED);
    if (isBlocked()) return withdraw({ kind: 'notSent', message: STILL_CANCELING });
    this.emit('sending');
    this.abandonedAtMs = -Infinity;
    if (goal.state.phase === 'queued') client.send(goal, type, args);
  }
}
