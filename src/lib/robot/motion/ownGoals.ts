import { EventEmitter } from 'eventemitter3';

import { Canceller } from './canceller';
import { GoalBoard } from './goalBoard';
import { NOT_CONNECTED } from './goalVerdict';
import type { PendingMotion } from './motion';
import { type ActionServer, TrackedGoal } from './trackedGoal';
import { waitUntil } from './waitUntil';
import type { Payload } from '../../model/payload';
import { inNamespace } from '../../model/profile';
import { NAVIGATE_TYPE } from '../../ros/navigation';
import type { Outcome } from '../outcome';
import type { PartContext } from '../robot';

const CLEARING_MS = 3000;
const STILL_CANCELING = 'The robot has not confirmed the last cancel, so no new goal was sent';

export interface GoalOrder {
  action: string;
  type: string;
  args: Payload;
  signal?: AbortSignal;
}

/** Every action goal that this app has started. Only one of them runs at a time. */
export class OwnGoals extends EventEmitter<{ change: []; sending: [] }> {
  readonly navigator: ActionServer;
  private readonly servers = new Map<string, ActionServer>();
  private readonly goals = new Set<TrackedGoal>();

  constructor(private readonly context: PartContext) {
    super();
    const { profile, closed } = context;
    this.navigator = this.serverOf(inNamespace(profile, profile.navActionName), NAVIGATE_TYPE);
    closed.addEventListener('abort', () => {
      const message = 'The app left this robot before the goal was seen to end';
      for (const goal of [...this.goals]) {
        goal.finish(goal.latestOutcome ?? { kind: 'unknown', message });
      }
    });
  }

  get running(): TrackedGoal[] {
    return [...this.goals].filter((goal) => goal.mayBeRunning);
  }

  /** The running goals whose ids are known, by which any connection can cancel them. */
  get identified(): PendingMotion['goals'] {
    return this.running.flatMap(({ server: { board }, witness }) => {
      const goalId = witness?.identity.firmId;
      const facts = { owner: 'mission', pose: null, label: '', isCanceling: true } as const;
      return goalId ? { action: board.action, type: board.type, id: goalId, ...facts } : [];
    });
  }

  get hasGoalHeldUp(): boolean {
    return [...this.goals].some((goal) => goal.isHeldUp);
  }

  /** Cancels our earlier goals, and sends this one once they have ended. */
  launch({ action, type, args, signal }: GoalOrder): TrackedGoal {
    const earlier = [...this.goals];
    const goal = this.track(this.serverOf(action, type));
    goal.cancelWith(signal);
    for (const other of earlier) other.supersede();
    void this.sendWhenClear(goal, type, args);
    return goal;
  }

  rejoin(
    { action, type }: Pick<GoalOrder, 'action' | 'type'>,
    goalId: string | null,
    signal?: AbortSignal,
  ): TrackedGoal {
    const goal = this.track(this.serverOf(action, type));
    goal.adopt(goalId);
    goal.cancelWith(signal);
    return goal;
  }

  cancel(): void {
    for (const goal of [...this.goals]) goal.cancel();
  }

  cancelAfresh(): void {
    for (const goal of [...this.goals]) goal.cancelAfresh();
  }

  withdrawUnsent(outcome: Outcome): void {
    for (const goal of [...this.goals]) if (goal.isUnsent) goal.finish(outcome);
  }

  private serverOf(action: string, type: string): ActionServer {
    const known = this.servers.get(action);
    if (known) return known;
    const board = new GoalBoard(this.context, action, type);
    const server = { board, canceller: new Canceller(this.context, board) };
    this.servers.set(action, server);
    return server;
  }

  private track(server: ActionServer): TrackedGoal {
    const goal = new TrackedGoal(this.context, server);
    this.goals.add(goal);
    goal.on('change', () => {
      if (goal.phase === 'over') this.goals.delete(goal);
      this.emit('change');
    });
    return goal;
  }

  /** Nav2's cancel takes a just-sent goal down with it, so each cancel is seen through first. */
  private async sendWhenClear(goal: TrackedGoal, type: string, args: Payload): Promise<void> {
    const { link } = this.context;
    const { board, canceller } = goal.server;
    const isCancelInTheWay = (): boolean =>
      canceller.isSweeping ||
      board.hasCancelingGoal ||
      this.running.some(
        ({ liveIds, server }) => liveIds.length > 0 || server.canceller.isHeldByServer,
      );
    const isClear = (): boolean =>
      (board.isSettled || goal.server !== this.navigator) &&
      !board.isCatchingUp &&
      !isCancelInTheWay() &&
      link.health.isResponsive &&
      this.running.every((earlier) => earlier.phase === 'lost');
    const isDecided = (): boolean =>
      goal.phase !== 'waiting' || link.status !== 'connected' || isClear();

    if (!isDecided()) await waitUntil(this.context, isDecided, CLEARING_MS);
    if (goal.phase !== 'waiting') return;
    if (!link.health.isResponsive) return goal.finish(NOT_CONNECTED);
    if (isCancelInTheWay()) return goal.finish({ kind: 'notSent', message: STILL_CANCELING });
    this.emit('sending');
    for (const earlier of this.running) earlier.giveWayTo(goal);
    if (goal.phase === 'waiting') goal.send(type, args);
  }
}
