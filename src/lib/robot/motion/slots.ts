import { EventEmitter } from 'eventemitter3';

import { type Action, ActionClient } from './actionClient';
import { ACCEPT_MS, type CancelCause, isAwaited, isUnderWay } from './goalMachine';
import { mayMoveRobot, QUEUED } from './goalMachine';
import { Slot, type Surroundings } from './slot';
import { type GoalFacts, isOwn, type TrackedGoal } from './trackedGoal';
import type { Pose2D } from '../../base/geometry/pose';
import { sleep, waitUntil } from '../../base/time/waiting';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import { BASE_ACTIONS, CONTROLLER, NAVIGATOR } from '../../ros/navigation';
import type { Discovery } from '../discovery/discovery';
import { whileConnected } from '../listening';
import { hasMoved, type Localization, poseOf } from '../localization/localization';
import { NOT_CONNECTED } from '../outcome';
import type { PartContext } from '../partContext';

/** Long enough for the link to have tried its fallback for a latched topic. */
const FIRST_LIST_WAIT_MS = 600;
const LATCH_DELAY_MS = 200;
const CLEARING_MS = 3000;
/** An outer goal gets this long to end its own parts. It may count one that we end as done. */
const OUTER_FIRST_MS = 250;
/** A controller that was held up can take the path of an aborted goal this much later. */
const LEFTOVER = { watchMs: 10_000, repeatMs: 1000 };
/** Twice Nav2's stock goal tolerance, since a pose topic lags by about as much again. */
const ARRIVED = { distanceM: 0.5, turnRad: 0.5 };
/** Old bridges cannot carry a feedback topic's type. One that echoes a message here can. */
const FEEDBACK_PROBE_TOPIC = '/robot_nav_control/feedback_probe';
const STILL_CANCELING = 'The robot has not confirmed the last cancel, so no new goal was sent';

/** Every comparison with NaN is false, so an action of the user's own is neither outer nor inner. */
const depthOf = ({ action }: TrackedGoal): number => action.depth ?? NaN;

/** A slot for each action that moves the base or that this app has used, and rules between them. */
export class Slots extends EventEmitter<{ change: []; sending: [] }> implements Surroundings {
  isSettled = false;
  readonly navigator: Slot;
  private readonly controller: Slot;
  private readonly slots: Slot[] = [];
  private leftover: { untilMs: number; nextAtMs: number } | null = null;

  constructor(
    private readonly context: PartContext,
    private readonly parts: { discovery: Discovery; localization: Localization },
  ) {
    super();
    this.navigator = this.slotOf({ ...NAVIGATOR, name: context.profile.navActionName });
    this.navigator.client.watchFeedback(FEEDBACK_PROBE_TOPIC);
    for (const action of BASE_ACTIONS) this.slotOf(action);
    this.controller = this.slotOf(CONTROLLER);
    whileConnected(context, (lost) => {
      void this.awaitLists(lost);
      return () => void (this.isSettled = false);
    });
  }

  get goals(): TrackedGoal[] {
    return this.slots.flatMap(({ goals }) => goals);
  }

  /** The goals that move the robot, or may. */
  get running(): TrackedGoal[] {
    return this.goals.filter((goal) => mayMoveRobot(goal.state, this.isLive(goal)));
  }

  get isCancelingAll(): boolean {
    return this.slots.some((slot) => slot.isCancelingAll);
  }

  slotOf(action: Action): Slot {
    const { context, parts } = this;
    const fullName = inNamespace(context.profile, action.name);
    const known = this.slots.find(({ client }) => client.fullName === fullName);
    if (known) return known;
    const slot = new Slot(
      context,
      this,
      new ActionClient(context, parts.discovery.catalog, action),
    );
    this.slots.push(slot);
    return slot;
  }

  isLive(goal: TrackedGoal): boolean {
    return this.slotOf(goal.action).liveIds(goal).length > 0;
  }

  /** Whether the goal is on its way, as far as anything shows. */
  isActive(goal: TrackedGoal): boolean {
    return isAwaited(goal.state) || (!goal.state.result && this.isLive(goal));
  }

  /** Cancels our earlier goals, and sends this one once they have ended. */
  launch(action: Action, args: Payload, facts: GoalFacts): TrackedGoal {
    this.cancelOwn('replacement');
    const goal = this.slotOf(action).add(facts, QUEUED);
    this.noteChange();
    void this.sendWhenClear(goal, action.type, args);
    return goal;
  }

  cancel(goal: TrackedGoal, cause: CancelCause = 'caller'): void {
    this.slotOf(goal.action).cancel(goal, cause);
  }

  cancelOwn(cause: CancelCause = 'caller', askedBy = Infinity): void {
    const own = this.goals.filter((goal) => isOwn(goal) && goal.askedAt <= askedBy);
    for (const goal of own) this.cancel(goal, cause);
  }

  takeBackStop(): void {
    for (const slot of this.slots) slot.takeBackStop();
  }

  /**
   * Cancels others' goals, outermost first, and with `isBlind` also what no list shows. Call what
   * it returns again and again: each call goes on, and says whether it has reached the controller.
   */
  cancelInTurn(beganAtMs: number, isBlind: boolean): () => boolean {
    const unreached = new Set(isBlind ? [this.navigator, this.controller] : []);
    return () => {
      const isOuterFirst = this.context.clock.uptimeMs() - beganAtMs < OUTER_FIRST_MS;
      for (let depth = 0; depth <= CONTROLLER.depth; depth++) {
        const slots = this.slots.filter(({ client }) => client.action.depth === depth);
        for (const slot of slots) if (unreached.delete(slot)) slot.cancelBlind();
        const goals = this.running.filter((goal) => depthOf(goal) === depth);
        for (const goal of goals) if (!goal.state.cancel && !isOwn(goal)) this.cancel(goal, 'stop');
        if (isOuterFirst && (goals[0] || slots.some((slot) => slot.isCancelingAll))) break;
      }
      return unreached.size === 0;
    };
  }

  /** For a robot that drives on after Stop, perhaps by an action whose list is not heard. */
  cancelUnlisted(): void {
    const isUnheard = ({ client }: Slot): boolean =>
      client.action.depth !== undefined && !client.list && client.isAdvertised;
    for (const slot of new Set([...this.slots.filter(isUnheard), this.controller]))
      slot.cancelBlind();
  }

  /** Cancels what a navigation that ended without a word has left running. */
  cancelLeftovers(goal: TrackedGoal): void {
    const parts = this.running.filter((other) => other !== goal);
    if (!(depthOf(goal) <= NAVIGATOR.depth) || parts.some(({ parent }) => parent !== goal)) return;
    this.leftover = { untilMs: this.context.clock.uptimeMs() + LEFTOVER.watchMs, nextAtMs: 0 };
    for (const part of parts) this.cancel(part);
    this.cancelLeftoverPath();
  }

  /** Call it while the wheels turn with no goal known. True where our last goal may be the cause. */
  cancelLeftoverPath(): boolean {
    const { leftover } = this;
    const nowMs = this.context.clock.uptimeMs();
    if (!leftover || nowMs < leftover.nextAtMs || nowMs > leftover.untilMs) return false;
    leftover.nextAtMs = nowMs + LEFTOVER.repeatMs;
    this.controller.cancelBlind();
    return true;
  }

  isAt(goalPose: Pose2D): boolean {
    const pose = poseOf(this.parts.localization.estimate.getState());
    return pose !== null && !hasMoved(ARRIVED, pose, goalPose);
  }

  /** Docking, for one, navigates by a goal of its own, which an old cancel of ours must spare. */
  isOvertaken(goal: TrackedGoal): boolean {
    if (!goal.state.cancel || goal.state.result || !isOwn(goal)) return false;
    const isWanted = ({ state }: TrackedGoal): boolean =>
      isUnderWay(state) && !state.cancel && !state.outcome;
    const maySend = (later: TrackedGoal): boolean =>
      later.action === goal.action || (later.action.depth ?? -1) < depthOf(goal);
    return this.goals.some((later) => isOwn(later) && isWanted(later) && maySend(later));
  }

  isNav2Busy(goal: TrackedGoal): boolean {
    const isNavigation = (each: TrackedGoal): boolean => depthOf(each) === NAVIGATOR.depth;
    const isRival = (other: TrackedGoal): boolean => other.action !== goal.action && !isOwn(other);
    return isNavigation(goal) && this.goals.filter(isNavigation).some(isRival);
  }

  noteChange(): void {
    const { running } = this;
    const outer = running.filter((goal) => this.isActive(goal));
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

  /** Nav2's cancel takes a just-sent goal down with it, so no goal is sent while one is at work. */
  private get isCanceling(): boolean {
    const isUnended = (goal: TrackedGoal): boolean => !goal.state.result && this.isLive(goal);
    return this.isCancelingAll || this.goals.some((goal) => goal.state.cancel && isUnended(goal));
  }

  /** An earlier goal of ours has no outcome yet, or a slow server may be about to start it. */
  private get hasUndecidedGoal(): boolean {
    const acceptedIfSentByMs = this.context.clock.uptimeMs() - ACCEPT_MS;
    const sent = this.goals.filter((goal) => isOwn(goal) && goal.state.phase !== 'queued');
    return sent.some(
      ({ state }) => !state.outcome || (!state.result && state.sentAtMs > acceptedIfSentByMs),
    );
  }

  private async sendWhenClear(goal: TrackedGoal, type: string, args: Payload): Promise<void> {
    const { link, clock, closed } = this.context;
    const slot = this.slotOf(goal.action);
    const isHeard = (): boolean =>
      link.health.isResponsive && (this.isSettled || !!slot.client.list);
    const isClear = (): boolean => isHeard() && !this.isCanceling && !this.hasUndecidedGoal;
    const isQueued = (): boolean => goal.state.phase === 'queued';
    const isDue = (): boolean => !isQueued() || isClear();

    if (!isDue()) await waitUntil(clock, { timeoutMs: CLEARING_MS, signal: closed }, isDue);
    if (!link.health.isResponsive || closed.aborted) slot.withdrawIfUnsent(goal, NOT_CONNECTED);
    if (this.isCanceling)
      slot.withdrawIfUnsent(goal, { kind: 'notSent', message: STILL_CANCELING });
    // A listener may withdraw the goal.
    if (isQueued()) this.emit('sending');
    if (!isQueued()) return;
    this.leftover = null;
    slot.send(goal, type, args);
  }
}
