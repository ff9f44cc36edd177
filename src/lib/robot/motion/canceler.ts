import { type ActionClient, type CancelAnswer, CANCEL_REPEAT_MS } from './actionClient';
import { ACCEPT_MS } from './goalMachine';
import { isOwn, type TrackedGoal } from './trackedGoal';
import { type GoalList, hasCancelingGoal, liveIdsOf } from '../../ros/actions';
import type { PartContext } from '../partContext';

const FIRST_REPEATS = { count: 2, gapMs: 250 };
/** Enough to outlast `ACCEPT_MS`. With nothing to show whether a goal runs, more prove nothing. */
const MOST_BLIND_CANCELS = 8;
/** A server that has restarted never answers a call that was made to the one before. */
const CALL_AGAIN_MS = 5000;
/** With no cancel service, a goal gets this long to report, or to obey the cancel on its socket. */
const OWN_ANSWER_MS = 1250;

interface OtherSlots {
  readonly isSettled: boolean;
  isOvertaken(goal: TrackedGoal): boolean;
}

/** Delivers the cancels of one action's goals, and reads the server's answers. */
export class Canceler {
  constructor(
    private readonly context: PartContext,
    private readonly client: ActionClient,
    private readonly around: OtherSlots,
    private readonly listed: (goal: TrackedGoal) => GoalList | null,
  ) {}

  /** A cancel right behind its goal can miss, so call this at each change until the goal has ended. */
  repeat(goal: TrackedGoal): void {
    const { cancel, phase, socket } = goal.state;
    if (!cancel || phase === 'ending') return;
    // A socket that is still open means a radio hole, whose end a cancel must not wait to notice.
    if (this.isOffline && socket === 'gone') return;
    const aim = liveIdsOf(this.listed(goal)).at(-1);
    if (!goal.cancels || (aim && aim !== goal.cancels.aim)) {
      goal.cancels = { count: 0, nextAtMs: 0, aim };
    }
    const { cancels } = goal;
    const nowMs = this.context.clock.uptimeMs();
    if (nowMs < cancels.nextAtMs) return;
    const gapMs = cancels.count < FIRST_REPEATS.count ? FIRST_REPEATS.gapMs : CANCEL_REPEAT_MS;
    cancels.nextAtMs = nowMs + gapMs;
    this.send(goal, cancels.count++);
  }

  /** Whether this answer shows that the server does not have the goal. */
  isAbsent(goal: TrackedGoal, { kind, id, askedAtMs }: CancelAnswer): boolean {
    const { cancel, sentAtMs, reportedAtMs } = goal.state;
    const isAboutGoal =
      id === null
        ? this.around.isSettled && sentAtMs <= askedAtMs - ACCEPT_MS
        : liveIdsOf(this.listed(goal)).includes(id);
    if (!cancel || !isAboutGoal) return false;
    if (kind === 'absent') return true;
    // A missing cancel service means a dead server only on a bridge that would offer one.
    const wouldOffer = this.client.hasEverListed || (this.client.hasEcho && !goal.progress);
    const newsAtMs = Math.max(cancel.sinceMs, reportedAtMs ?? 0);
    return wouldOffer && this.context.clock.uptimeMs() - newsAtMs >= OWN_ANSWER_MS;
  }

  private get isOffline(): boolean {
    return this.context.link.status !== 'connected';
  }

  /** On the goal's own socket, and by the service too, since Humble reads only that. */
  private send(goal: TrackedGoal, round: number): void {
    const hasSocket = goal.state.socket !== 'gone';
    const listed = this.listed(goal);
    const live = liveIdsOf(listed);
    // A cancel that meets the goal's end makes Jazzy's bridge use an action client that is gone.
    if (listed?.size && !live[0]) return;
    if (hasSocket || round < MOST_BLIND_CANCELS) goal.sent?.cancel();
    // The socket reaches our goal alone, so it goes first where the service could hit others' goals:
    // where no list shows ours, and on a user's own server, which may run several side by side.
    const mayHitOthers = !live[0] || this.client.action.depth === undefined;
    if (hasSocket && mayHitOthers && (round === 0 || hasCancelingGoal(listed))) return;
    for (const id of live) void this.client.cancel(id, CALL_AGAIN_MS);
    if (this.needsBlindCancel(goal, round)) void this.client.cancel(null, CALL_AGAIN_MS);
  }

  /** Where no list shows our goal, every goal is canceled, unless one is known to be another's. */
  private needsBlindCancel(goal: TrackedGoal, round: number): boolean {
    const { phase, start, reportedAtMs } = goal.state;
    const { list } = this.client;
    if (!isOwn(goal) || phase === 'abandoned' || this.around.isOvertaken(goal)) return false;
    const isWorthIt = round < MOST_BLIND_CANCELS || reportedAtMs !== null || this.isOffline;
    return isWorthIt && (!list || (start === 'unseen' && !liveIdsOf(list)[0]));
  }
}
