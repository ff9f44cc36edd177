import type { GoalBoard } from './goalBoard';
import type { GoalIdentity } from './goalIdentity';
import { ACCEPT_DEADLINE_MS, type Evidence } from './goalVerdict';
import type { Unsubscribe } from '../../base/time/clock';
import type { GoalEnd } from '../../link/robotLink';
import type { PartContext } from '../robot';

const FRESH_FEEDBACK_MS = 1000;
/** Feedback this long after the listed end cannot be a straggler of that goal. */
const OUTLIVED_MS = 3000;

/** Gathers what can be known about one goal: from its socket, the status list and the link. */
export class GoalWitness {
  end: GoalEnd | null = null;
  /** The latest, from the goal's socket or from the feedback topic. */
  feedback: unknown;
  readonly startedAtMs: number;
  hasOutage = false;
  private feedbackAtMs: number | null = null;
  private steadySinceMs: number;
  private hasCaughtUp = false;
  private stopWatchingFeedback: Unsubscribe | null = null;

  constructor(
    private readonly context: PartContext,
    private readonly board: GoalBoard,
    readonly identity: GoalIdentity,
  ) {
    this.startedAtMs = context.clock.uptimeMs();
    this.steadySinceMs = this.startedAtMs;
  }

  get isReporting(): boolean {
    const ageMs = this.context.clock.uptimeMs() - (this.feedbackAtMs ?? -Infinity);
    return this.end === null && ageMs < FRESH_FEEDBACK_MS;
  }

  /** Its result has come, or the list shows it ended. */
  get hasSeenEnd(): boolean {
    return (this.end !== null && 'values' in this.end) || this.identity.listing.kind === 'ended';
  }

  get hasShownItself(): boolean {
    return this.feedbackAtMs !== null || this.identity.id !== null;
  }

  noteFeedback(feedback: unknown): void {
    const nowMs = this.context.clock.uptimeMs();
    this.feedback = feedback;
    this.feedbackAtMs = nowMs;
    if (this.stopWatchingFeedback) this.identity.matchFeedback(null, feedback);
    if (this.identity.listing.kind === 'ended' && nowMs - this.steadySinceMs > OUTLIVED_MS) {
      this.identity.dropGuess();
    }
  }

  noteEnd(end: GoalEnd): void {
    this.end = end;
    this.steadySinceMs = this.context.clock.uptimeMs();
  }

  gather(foundIdleAtMs: number): Evidence {
    const { board, identity, end } = this;
    const { link, clock } = this.context;
    const nowMs = clock.uptimeMs();
    if (link.status !== 'connected') {
      this.hasOutage = true;
      identity.noteOutage();
    }
    const listedBefore = identity.listing.kind;
    identity.update(board.list, nowMs);
    const { listing, newIds } = identity;
    const isSteady = link.health.isResponsive && board.isSettled && listing.kind === listedBefore;
    if (!isSteady) this.steadySinceMs = nowMs;
    const steadyMs = nowMs - this.steadySinceMs;

    // Before silence is read as a refusal, make sure that the list is not merely late.
    if (listing.kind === 'unidentified' && steadyMs > ACCEPT_DEADLINE_MS / 2 && !this.hasCaughtUp) {
      this.hasCaughtUp = true;
      void board.catchUp();
    }
    const isAmbiguous = listing.kind === 'unidentified' && newIds.length > 0;
    const isCutOff = listing.kind === 'live' && (end !== null || this.hasOutage);
    if (isAmbiguous || isCutOff) this.watchFeedbackTopic();

    return {
      actionType: board.type,
      end,
      listing,
      steadyMs: board.isCatchingUp && listing.kind === 'unidentified' ? 0 : steadyMs,
      isListExpected: board.heardAtMs > -Infinity,
      newGoalCount: newIds.length,
      hasOutage: this.hasOutage,
      isRobotBusy: board.liveIds.length > 0,
      feedback: this.isReporting ? 'fresh' : this.feedbackAtMs === null ? 'never' : 'stale',
      isServerIdle: foundIdleAtMs - this.startedAtMs > ACCEPT_DEADLINE_MS / 2,
    };
  }

  close(): void {
    this.stopWatchingFeedback?.();
  }

  private watchFeedbackTopic(): void {
    this.stopWatchingFeedback ??= this.board.watchFeedback((goalId, feedback) => {
      this.identity.matchFeedback(goalId, feedback);
      if (goalId === this.identity.id && !this.isReporting) this.feedback = feedback;
    });
  }
}
