/* The rules by which evidence about a goal becomes its outcome. */
import type { Listing } from './goalIdentity';
import type { GoalEnd } from '../../link/robotLink';
import { isRecord } from '../../model/payload';
import type { GoalEnding } from '../../ros/frames';
import { failureWords, replyText } from '../../ros/navigation';
import type { Outcome } from '../outcome';

/** The list and the result come on different sockets, so each waits this long for the other. */
const OTHER_SOCKET_MS = 1000;
export const ACCEPT_DEADLINE_MS = 4000;

export interface Evidence {
  actionType: string;
  /** What came on the goal's own socket. */
  end: GoalEnd | null;
  listing: Listing;
  /** How long all of this has stood unchanged, with the link up and the list given its chance. */
  steadyMs: number;
  isListExpected: boolean;
  /** Goals listed since ours was sent. */
  newGoalCount: number;
  hasOutage: boolean;
  /** The robot lists some goal as live. */
  isRobotBusy: boolean;
  feedback: 'never' | 'fresh' | 'stale';
  /** A cancel of every goal has found none, well after ours was sent. */
  isServerIdle: boolean;
}

export interface Verdict {
  outcome: Outcome;
  /**
   * - `over`: it is not running.
   * - `lost`: it may be running.
   * - `stray`: it never showed, but a stalled socket or a frozen server may still start it.
   */
  fate: 'over' | 'lost' | 'stray';
}

export const NOT_CONNECTED: Outcome = { kind: 'notSent', message: 'The robot is not connected' };

const REFUSAL_WORDS = new Map([
  ['Action goal was rejected', 'The robot rejected the goal. Check that Nav2 is active'],
  ['No action server available', 'No action server available. Check that it is running'],
]);

const over = (outcome: Outcome): Verdict => ({ outcome, fate: 'over' });
const REPLACED = over({ kind: 'replaced', by: 'anotherClient' });
const unknown = (message: string, fate: Verdict['fate']): Verdict => ({
  outcome: { kind: 'unknown', message },
  fate,
});

/** An answer that carries `success: false` is a failure, whatever the bridge made of it. */
export function outcomeOfReply(reply: unknown, successWords: string): Outcome {
  if (!isRecord(reply) || reply.success !== false) {
    return { kind: 'succeeded', message: replyText(reply) || successWords, reply };
  }
  const message = replyText(reply) || 'The robot replied with success: false';
  return { kind: 'failed', code: 'refused', message, reply };
}

function judgeAbort(evidence: Evidence, reply: unknown): Verdict | null {
  const { listing, steadyMs, isListExpected, newGoalCount, hasOutage } = evidence;
  const cause = failureWords(evidence.actionType, reply);
  if (cause === null) {
    // A replaced goal is aborted too, and only the list tells the two apart.
    const isEnded = listing.kind === 'ended';
    if (!isEnded && isListExpected && steadyMs < OTHER_SOCKET_MS) return null;
    if (isEnded ? listing.hasSuccessor : newGoalCount > 1) {
      if (evidence.isRobotBusy || (isEnded ? listing.wasWatched : !hasOutage)) return REPLACED;
      const message = 'The goal failed or was replaced while the link was down';
      return over({ kind: 'unknown', message, sawOtherGoal: true });
    }
  }
  const message = cause ?? 'The robot gave up on the goal without saying why';
  return over({ kind: 'failed', code: 'aborted', message, reply });
}

function judgeEnding(evidence: Evidence, ending: GoalEnding, reply?: unknown): Verdict | null {
  if (ending === 'aborted') return judgeAbort(evidence, reply);
  if (ending === 'canceled') return over({ kind: 'canceled' });
  const outcome = outcomeOfReply(reply, 'Succeeded');
  if (outcome.kind !== 'failed') return over(outcome);
  return over({ ...outcome, message: failureWords(evidence.actionType, reply) ?? outcome.message });
}

function judgeUnlisted(evidence: Evidence, hasSocket: boolean): Verdict | null {
  const { listing, steadyMs, newGoalCount, hasOutage, feedback, isServerIdle } = evidence;
  const noTrace = 'The link dropped, and nothing shows how the goal ended';
  if (feedback === 'fresh' || steadyMs === 0) return null;
  if (listing.kind === 'unheard') {
    if (isServerIdle) return unknown('The robot is not running this goal', 'stray');
    return hasSocket ? null : unknown(noTrace, 'lost');
  }
  if (steadyMs < (hasSocket ? ACCEPT_DEADLINE_MS : OTHER_SOCKET_MS)) return null;
  if (newGoalCount > 0) return hasSocket && !hasOutage ? null : unknown(noTrace, 'lost');
  if (!hasSocket || hasOutage || feedback !== 'never') return unknown(noTrace, 'stray');
  const message = 'The robot did not accept the goal. Check that its action server is active';
  return { outcome: { kind: 'failed', code: 'rejected', message }, fate: 'stray' };
}

/** Null while the goal is running, or more evidence may come. */
export function judge(evidence: Evidence): Verdict | null {
  const { end, listing, steadyMs, feedback } = evidence;
  if (end?.kind === 'notSent') return over(NOT_CONNECTED);
  if (end?.kind === 'refused') {
    const message = REFUSAL_WORDS.get(end.message) ?? end.message;
    return over({ kind: 'failed', code: 'rejected', message, reply: end.message });
  }
  if (end && end.kind !== 'socketLost') return judgeEnding(evidence, end.kind, end.values);

  // The result says more than the list, so it gets its chance while its socket is open.
  const hasSocket = end === null;
  const isResultDue = hasSocket && (steadyMs < OTHER_SOCKET_MS || feedback === 'fresh');
  switch (listing.kind) {
    case 'live':
      return null;
    case 'ended':
      return isResultDue ? null : judgeEnding(evidence, listing.ending);
    case 'missing':
      if (isResultDue || steadyMs === 0) return null;
      if (evidence.isRobotBusy) return REPLACED;
      return unknown('The robot no longer lists this goal, so how it ended is unknown', 'over');
    default:
      return judgeUnlisted(evidence, hasSocket);
  }
}
