import type { GoalBoard } from './goalBoard';
import { CANCEL_TYPE, cancelReplySchema, cancelRequest } from '../../ros/actions';
import type { PartContext } from '../robot';

/** A frozen server takes the cancel when it thaws, as long as the bridge has not given up. */
const CANCEL_TIMEOUT_SEC = 15;
const OVERTAKING_MS = 300;

interface OpenCall {
  sentAtMs: number;
  controller: AbortController;
}

/** An action's `cancel_goal` service, which works on every release and from any socket. */
export class Canceller {
  /** When the latest cancel of every goal that found none was sent. */
  foundIdleAtMs = -Infinity;
  private readonly openCalls = new Map<string | null, OpenCall>();

  constructor(
    private readonly context: PartContext,
    private readonly board: GoalBoard,
  ) {}

  /** Whether a goal sent now could be hit by a cancel that is still on its way. */
  get isSweeping(): boolean {
    const call = this.openCalls.get(null);
    if (!call) return false;
    const isServerSilent = this.board.list !== null && this.board.heardAtMs <= call.sentAtMs;
    return isServerSilent || this.context.clock.uptimeMs() - call.sentAtMs < OVERTAKING_MS;
  }

  /** A bridge that echoes would answer a cancel too, unless the server behind it is frozen. */
  get isHeldByServer(): boolean {
    return this.openCalls.size > 0 && this.context.link.health.roundTripMs !== null;
  }

  /** Null cancels every goal. A call that is still open is not repeated. */
  cancel(goalId: string | null): void {
    if (!this.openCalls.has(goalId)) void this.call(goalId);
  }

  /** For a pressed Stop, which does not rely on an earlier call whose socket may be stalled. */
  cancelAllAfresh(): void {
    const earlier = this.openCalls.get(null);
    void this.call(null);
    earlier?.controller.abort();
  }

  private async call(goalId: string | null): Promise<void> {
    const { link, clock } = this.context;
    const call = { sentAtMs: clock.uptimeMs(), controller: new AbortController() };
    this.openCalls.set(goalId, call);
    const request = {
      service: `${this.board.action}/_action/cancel_goal`,
      type: CANCEL_TYPE,
      args: cancelRequest(goalId),
      timeoutSec: CANCEL_TIMEOUT_SEC,
      isUrgent: true,
    };
    const reply = await link.callService(request, call.controller.signal);
    if (this.openCalls.get(goalId) === call) this.openCalls.delete(goalId);

    const answer =
      reply.kind === 'answered' ? cancelReplySchema.safeParse(reply.values).data : null;
    const isServerGone = reply.kind === 'refused' && reply.message.endsWith('does not exist');
    if (goalId === null && answer?.foundNothing) this.foundIdleAtMs = call.sentAtMs;
    if (goalId !== null && (answer?.isGoalGone || isServerGone)) this.board.strike(goalId);
  }
}
