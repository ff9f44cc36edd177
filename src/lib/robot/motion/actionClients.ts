import { EventEmitter } from 'eventemitter3';

import { ActionClient, type GoalFacts, type TrackedGoal } from './actionClient';
import { liveIds, mayMoveRobot } from './goalMachine';
import type { Live } from '../../base/live';
import { sleep, waitUntil } from '../../base/time/waiting';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import { BASE_ACTIONS, type BaseAction, CONTROLLER, NAVIGATOR } from '../../ros/navigation';
import type { Catalog } from '../discovery/discovery';
import { whileConnected } from '../listening';
import { NOT_CONNECTED } from '../outcome';
import type { PartContext } from '../robot';

/** Long enough for the link to have tried its fallback for a latched topic. */
const FIRST_LIST_WAIT_MS = 600;
const LATCH_DELAY_MS = 200;
const CLEARING_MS = 3000;
/** An outer goal gets this long to end its own parts. It may count one that we end as done. */
const OUTER_FIRST_MS = 250;
/** A controller that was held up can take the path of an aborted goal this much later. */
const LEFTOVER = { watchMs: 10_000, repeatMs: 1000 };
/** Old bridges cannot carry a feedback topic's type. One that echoes a message here can. */
const FEEDBACK_PROBE_TOPIC = '/robot_nav_control/feedback_probe';
const STILL_CANCELING = 'The robot has not confirmed the last cancel, so no new goal was sent';

type Target = Pick<BaseAction, 'name' | 'type'>;

const isOwn = ({ state }: TrackedGoal): boolean => !state.isExternal;
const depthOf = ({ client }: TrackedGoal): number => client.action.depth ?? NaN;

/** A client for each action that moves the base or that this app has used, and rules between them. */
export class ActionClients extends EventEmitter<{ change: []; sending: [] }> {
  /** Every status list has had its chance on this connection. */
  isSettled = false;
  readonly navigator: ActionClient;
  private readonly controller: ActionClient;
  private readonly clients: ActionClient[] = [];
  private leftover: { untilMs: number; nextAtMs: number } | null = null;

  constructor(
    private readonly context: PartContext,
    readonly catalog: Live<Catalog>,
  ) {
    super();
    this.navigator = this.clientOf({ ...NAVIGATOR, name: context.profile.navActionName });
    this.navigator.watchFeedback(FEEDBACK_PROBE_TOPIC);
    for (const action of BASE_ACTIONS) this.clientOf(action);
    this.controller = this.clientOf(CONTROLLER);
    whileConnected(context, (lost) => {
      void this.awaitLists(lost);
      return () => void (this.isSettled = false);
    });
  }

  get goals(): TrackedGoal[] {
    return this.clients.flatMap(({ goals }) => goals);
  }

  get running(): TrackedGoal[] {
    return this.goals.filter(({ state }) => mayMoveRobot(state));
  }

  get isCancelingAll(): boolean {
    return this.clients.some((client) => client.isCancelingAll);
  }

  clientOf(action: Target & { depth?: number }): ActionClient {
    const fullName = inNamespace(this.context.profile, action.name);
    const known = this.clients.find((client) => client.fullName === fullName);
    if (!known) this.clients.push(new ActionClient(this.context, this, action));
    return known ?? this.clients.at(-1)!;
  }

  /** Cancels our earlier goals, and sends this one once they have ended. */
  launch(action: Target, args: Payload, facts: GoalFacts): TrackedGoal {
    this.cancelOwn(true);
    const goal = this.clientOf(action).queue(facts);
    this.noteChange();
    void this.sendWhenClear(goal, action.type, args);
    return goal;
  }

  cancelOwn(isReplacement = false): void {
    for (const goal of this.goals.filter(isOwn)) goal.client.cancel(goal, isReplacement);
  }

  /**
   * Cancels others' goals, outermost first, and with `isBlind` also what no list shows. Call what
   * it returns again and again: each call goes on, and says whether it has reached the controller.
   */
  cancelInTurn(beganAtMs: number, isBlind = true): () => boolean {
    const unreached = new Set(isBlind ? [this.navigator, this.controller] : []);
    return () => {
      const isOuterFirst = this.context.clock.uptimeMs() - beganAtMs < OUTER_FIRST_MS;
      for (let depth = 0; depth <= CONTROLLER.depth; depth++) {
        const clients = this.clients.filter(({ action }) => action.depth === depth);
        for (const client of clients) if (unreached.delete(client)) client.cancelAll();
        const goals = this.running.filter((goal) => depthOf(goal) === depth);
        for (const goal of goals) if (!goal.state.cancel && !isOwn(goal)) goal.client.cancel(goal);
        if (isOuterFirst && (goals[0] || clients.some((client) => client.isCancelingAll))) break;
      }
      return unreached.size === 0;
    };
  }

  /** For a robot that drives on after Stop, perhaps by an action whose list is not heard. */
  cancelUnlisted(): void {
    for (const client of this.clients.filter(({ action }) => action.depth !== undefined)) {
      if (client === this.controller || (!client.list && client.isAdvertised)) client.cancelAll();
    }
  }

  /** Cancels what a navigation that ended without a word has left running. */
  noteAbandoned(goal: TrackedGoal): void {
    const parts = this.running.filter((other) => other !== goal);
    if (!(depthOf(goal) <= NAVIGATOR.depth) || parts.some(({ parent }) => parent !== goal)) return;
    this.leftover = { untilMs: this.context.clock.uptimeMs() + LEFTOVER.watchMs, nextAtMs: 0 };
    for (const part of parts) part.client.cancel(part);
    this.cancelLeftover();
  }

  /** Call it while the wheels turn with no goal known. True where our last goal may be the cause. */
  cancelLeftover(): boolean {
    const { leftover } = this;
    const nowMs = this.context.clock.uptimeMs();
    if (!leftover || nowMs < leftover.nextAtMs || nowMs > leftover.untilMs) return false;
    leftover.nextAtMs = nowMs + LEFTOVER.repeatMs;
    this.controller.cancelAll();
    return true;
  }

  noteChange(): void {
    const { running } = this;
    const outer = running.filter(({ state }) => ['sent', 'running'].includes(state.phase));
    for (const goal of running.filter((each) => !isOwn(each))) {
      goal.parent ??= outer.find((other) => depthOf(other) < depthOf(goal));
    }
    this.emit('change');
  }

  private async awaitLists(lost: AbortSignal): Promise<void> {
    const { link, clock } = this.context;
    await sleep(clock, FIRST_LIST_WAIT_MS, lost);
    if (await link.drainTelemetry(lost)) {
      void link.publish(FEEDBACK_PROBE_TOPIC, `${NAVIGATOR.type}_FeedbackMessage`, {}, lost);
    }
    if (await sleep(clock, LATCH_DELAY_MS, lost)) this.isSettled = true;
  }

  /** Nav2's cancel takes a just-sent goal down with it, so each cancel is seen through first. */
  private async sendWhenClear(goal: TrackedGoal, type: string, args: Payload): Promise<void> {
    const { link, clock, closed } = this.context;
    const { client } = goal;
    const isBlocked = (): boolean =>
      this.isCancelingAll || this.running.some(({ state }) => state.cancel && liveIds(state)[0]);
    const isUndecided = ({ state: { phase, id, isExternal, hasSocket } }: TrackedGoal): boolean =>
      !isExternal && (phase === 'ending' ? hasSocket || !id : ['sent', 'running'].includes(phase));
    const isHeard = (): boolean => link.health.isResponsive && (this.isSettled || !!client.list);
    const isClear = (): boolean => isHeard() && !isBlocked() && !this.goals.some(isUndecided);
    const isQueued = (): boolean => goal.state.phase === 'queued';
    const isDue = (): boolean => !isQueued() || link.status !== 'connected' || isClear();

    if (!isDue()) await waitUntil(clock, { timeoutMs: CLEARING_MS, signal: closed }, isDue);
    if (!link.health.isResponsive || closed.aborted) client.withdrawIfUnsent(goal, NOT_CONNECTED);
    if (isBlocked()) client.withdrawIfUnsent(goal, { kind: 'notSent', message: STILL_CANCELING });
    if (isQueued()) this.emit('sending');
    if (!isQueued()) return;
    this.leftover = null;
    client.send(goal, type, args);
  }
}
