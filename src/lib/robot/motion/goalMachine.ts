/* The life of one action goal, as a pure function. docs/goals.md has the diagram. */
import type { GoalEnd } from '../../link/robotLink';
import { goalEnding, type GoalEnding, type GoalList, liveIdsOf } from '../../ros/actions';
import { failureOf, reportsSteadily } from '../../ros/navigation';
import {
  CANCELED,
  NOT_CONNECTED,
  type Outcome,
  outcomeOfRefusal,
  outcomeOfResult,
  REPLACED_BY_US,
} from '../outcome';

/**
 * - `queued`: it waits for earlier goals and cancels to end.
 * - `requested`: its result will come on the socket that sent it.
 * - `orphaned`: no result can be counted on, so the status list is followed until nothing is live.
 *   That is so after an outage or a restart, and for another client's goal.
 * - `ending`: its result has come, and the status list has yet to catch up.
 * - `abandoned`: it is not running and nobody waits for it, but it may still start late.
 */
type Phase = 'queued' | 'requested' | 'orphaned' | 'ending' | 'abandoned' | 'ended';

/** A cancel for Stop is taken back where the user chooses not to send that Stop. */
export type CancelCause = 'caller' | 'replacement' | 'stop';

export interface Goal {
  phase: Phase;
  /** When the phase began, the link returned, or the goal was last seen live. */
  sinceMs: number;
  sentAtMs: number;
  /** `doubtful`: it is open, and may be stalled with the request or the result still in it. */
  socket: 'sound' | 'doubtful' | 'gone';
  /** Whether the server took it. `likely`: a goal has shown, which in a race could be another's. */
  start: 'unseen' | 'likely' | 'certain';
  /** Of its latest feedback on this connection. */
  reportedAtMs: number | null;
  /** The listed goal whose end an orphan may report as its own. It never decides what is canceled. */
  lastLiveId: string | null;
  result: { kind: GoalEnding; values: unknown } | null;
  cancel: { sinceMs: number; cause: CancelCause } | null;
  /** The caller gets the first one. The screen shows the latest. */
  outcome: Outcome | null;
}

/** What is known around a goal at this moment. */
export interface Evidence {
  nowMs: number;
  type: string;
  isExternal: boolean;
  /** The listed goals that count as this one. Null until a list is heard on this connection. */
  listed: GoalList | null;
  /** `heard` once this action has ever shown a list. `none` on a bridge that sends only results. */
  statusTopic: 'heard' | 'expected' | 'none';
  /** Whether the robot stands at the goal's pose. Null for a goal that has no pose. */
  isAtGoal: boolean | null;
  /** Another client's goal runs on the other navigator, and Nav2 allows only one. */
  isNav2Busy: boolean;
}

export type GoalEvent =
  | { kind: 'sent' | 'linkDown' | 'linkUp' | 'stopTakenBack' }
  | { kind: 'withdrawn'; outcome: Outcome }
  | { kind: 'cancel'; cause: CancelCause }
  | { kind: 'feedback'; via: 'socket' | 'topic' }
  | { kind: 'replied'; end: GoalEnd }
  /** The list has changed, or time has passed with the link answering. */
  | { kind: 'look' }
  /** `deadlineMs` has passed, and nothing is held up on the link. */
  | { kind: 'silence' }
  /** The server has answered a cancel, and does not have this goal. */
  | { kind: 'absent' };

/** A slow server can take this long to accept a goal, so until then its absence proves nothing. */
export const ACCEPT_MS = 4000;
/** The list, the result and the pose come by different ways, so each waits this long for another. */
const CATCH_UP_MS = 1000;
const PRESUMED_RUNNING_MS = 250;
const FEEDBACK_GAP_MS = 5000;
const CANCEL_PATIENCE_MS = 5000;
const LATE_START_MS = 60_000;

const unknown = (message: string): Outcome => ({ kind: 'unknown', message });
const NO_TRACE = unknown('The link dropped, and nothing shows how the goal ended');
const NOT_TAKEN = unknown('The link dropped before the robot took the goal, so it is called off');
const NOT_LISTED = unknown('The robot no longer has this goal, so how it ended is unknown');
const WENT_QUIET = unknown('The goal is lost: Nav2 stopped reporting on it, and may have crashed');
const UNCONFIRMED = unknown('The robot has not confirmed the cancel, and may still be moving');
const OTHER_GOAL_SEEN: Outcome = {
  kind: 'unknown',
  message: 'The goal failed or was replaced while the link was down',
  sawOtherGoal: true,
};
const aborted = (message: string): Outcome => ({ kind: 'failed', code: 'aborted', message });
const REASON_LOST = aborted('The robot gave up on the goal, and the reason was lost with the link');
const THEIRS_ABORTED = aborted('The robot gave up on it, and tells only its sender why');
export const NAV2_BUSY = aborted("Nav2 refused the goal, as it is busy with another client's");
const NOT_ACCEPTED = outcomeOfRefusal(
  'The robot did not accept the goal. Check that its action server is active',
);

export const QUEUED: Goal = {
  phase: 'queued',
  sinceMs: 0,
  sentAtMs: -Infinity,
  socket: 'gone',
  start: 'unseen',
  reportedAtMs: null,
  lastLiveId: null,
  result: null,
  cancel: null,
  outcome: null,
};

export function advance(goal: Goal, event: GoalEvent, evidence: Evidence): Goal {
  const { nowMs } = evidence;
  switch (event.kind) {
    case 'sent': {
      const socket = evidence.statusTopic === 'none' ? 'doubtful' : 'sound';
      return enter('requested', { ...goal, socket, sentAtMs: nowMs }, nowMs);
    }
    case 'withdrawn':
      return end(goal, event.outcome);
    case 'cancel':
      return withCancel(goal, event.cause, nowMs);
    case 'stopTakenBack':
      return onStopTakenBack(goal);
    case 'feedback':
      return onFeedback(goal, event.via, nowMs);
    case 'replied':
      return onReply(goal, event.end, evidence);
    case 'linkDown':
      return onLinkDown(goal, nowMs);
    case 'linkUp':
      return { ...goal, sinceMs: nowMs, cancel: goal.cancel && { ...goal.cancel, sinceMs: nowMs } };
    case 'look':
      return onLook(goal, evidence);
    case 'silence':
      return onSilence(goal, evidence);
    case 'absent':
      return isUnderWay(goal) ? endOrAbandon(goal, NOT_LISTED, nowMs) : goal;
  }
}

/** When silence comes to mean something. Infinity while it does not. */
export function deadlineMs(goal: Goal, { listed, type }: Evidence): number {
  const { phase, sinceMs, socket, start, reportedAtMs } = goal;
  const liveCount = liveIdsOf(listed).length;
  if (phase === 'queued') return Infinity;
  // Where one listed goal has ended, it is likely ours, and a round trip is enough to be sure.
  if (phase === 'ending')
    return listed && listed.size > liveCount ? sinceMs : sinceMs + CATCH_UP_MS;
  if (liveCount > 0) {
    return reportedAtMs !== null && reportsSteadily(type)
      ? reportedAtMs + FEEDBACK_GAP_MS
      : Infinity;
  }
  if (phase === 'abandoned') return watchEndMs(goal);
  // With no list, only the result or the answer to a cancel can end it.
  if (!listed && (socket !== 'gone' || goal.outcome)) return Infinity;
  return sinceMs + (phase === 'requested' || start === 'unseen' ? ACCEPT_MS : CATCH_UP_MS);
}

/** It has left the phone, and has not been seen to end. */
export const isUnderWay = ({ phase }: Goal): boolean => ['requested', 'orphaned'].includes(phase);

/** The screen and the caller take it to be on its way, or about to be. */
export const isAwaited = ({ phase, outcome }: Goal): boolean => !outcome || phase === 'requested';

/** Also while a socket that may have stalled could still deliver it. */
export const mayMoveRobot = (goal: Goal, isLive: boolean): boolean =>
  isLive || isUnderWay(goal) || (goal.phase === 'abandoned' && goal.socket === 'doubtful');

/** A navigator that ends like this may have left its controller driving. */
export function mayLeavePathRunning({ outcome, cancel, lastLiveId }: Goal): boolean {
  if (outcome?.kind === 'failed') return outcome.code === 'aborted' && !outcome.errorCode;
  return outcome?.kind === 'unknown' && cancel !== null && lastLiveId !== null;
}

function onStopTakenBack(goal: Goal): Goal {
  return goal.cancel?.cause === 'stop' && !goal.outcome ? { ...goal, cancel: null } : goal;
}

function onFeedback(goal: Goal, via: 'socket' | 'topic', nowMs: number): Goal {
  const reporting = { ...goal, reportedAtMs: nowMs };
  if (via === 'topic') return reporting;
  const phase = goal.phase === 'abandoned' ? 'orphaned' : goal.phase;
  return { ...reporting, phase, start: 'certain' };
}

function onReply(goal: Goal, reply: GoalEnd, evidence: Evidence): Goal {
  const { nowMs, type } = evidence;
  if (reply.kind === 'notSent') return end(goal, NOT_CONNECTED);
  if (reply.kind === 'refused') return end(goal, outcomeOfRefusal(reply.message));
  if (reply.kind === 'socketLost') return orphan({ ...goal, socket: 'gone' }, nowMs);
  const ending = enter(
    'ending',
    { ...goal, result: reply, start: 'certain', outcome: null },
    nowMs,
  );
  if (evidence.statusTopic === 'none') return conclude(ending, evidence);
  // A goal that was replaced is aborted too, and only the list tells the two apart.
  if (isUnexplainedAbort(ending, type)) return onLook(ending, evidence);
  return onLook(settle(ending, outcomeOfResult(type, reply.kind, reply.values)), evidence);
}

function onLinkDown(before: Goal, nowMs: number): Goal {
  const socket = before.socket === 'gone' ? 'gone' : 'doubtful';
  const goal = orphan({ ...before, socket, reportedAtMs: null }, nowMs);
  // Whoever asked for it will not expect the robot to set off when the link returns.
  return goal.start === 'unseen' && !goal.outcome ? giveUp(goal, NOT_TAKEN, nowMs) : goal;
}

function onLook(goal: Goal, evidence: Evidence): Goal {
  const { nowMs, listed } = evidence;
  const liveId = liveIdsOf(listed).at(-1);
  if (goal.phase === 'ending') return listed?.size && !liveId ? conclude(goal, evidence) : goal;
  if (!isUnderWay(goal)) return goal;
  const isOverdue = goal.cancel && nowMs - goal.cancel.sinceMs >= CANCEL_PATIENCE_MS;
  if (isOverdue && !goal.outcome) return settle(goal, UNCONFIRMED);
  return liveId ? seeLive(goal, liveId, nowMs) : seeNothingLive(goal, evidence);
}

function seeLive(goal: Goal, liveId: string, nowMs: number): Goal {
  const isWatched = goal.phase === 'requested';
  const isCertain = goal.start === 'certain' || (isWatched && nowMs - goal.sentAtMs >= ACCEPT_MS);
  const lastLiveId = isWatched ? liveId : (goal.lastLiveId ?? liveId);
  return { ...goal, sinceMs: nowMs, start: isCertain ? 'certain' : 'likely', lastLiveId };
}

function seeNothingLive(goal: Goal, evidence: Evidence): Goal {
  const { nowMs, statusTopic } = evidence;
  if (goal.start === 'unseen') {
    const isPresumed = statusTopic === 'none' && nowMs - goal.sentAtMs >= PRESUMED_RUNNING_MS;
    return isPresumed ? { ...goal, start: 'likely' } : goal;
  }
  // An open socket may yet bring the result, and a pose that is late may yet show an arrival.
  const outcome = outcomeByList(goal, evidence);
  const isDecided = goal.socket === 'gone' && outcome.kind !== 'unknown';
  return isDecided ? endOrAbandon(goal, outcome, nowMs) : goal;
}

function onSilence(goal: Goal, evidence: Evidence): Goal {
  const { nowMs, listed, isExternal, statusTopic } = evidence;
  const isLive = liveIdsOf(listed).length > 0;
  if (goal.phase === 'ending') return conclude(goal, evidence);
  if (isLive) return giveUp({ ...goal, reportedAtMs: null }, WENT_QUIET, nowMs);
  if (goal.phase === 'abandoned') return { ...goal, phase: 'ended' };
  if (goal.start === 'unseen') {
    const outcome = goal.socket === 'sound' ? NOT_ACCEPTED : NOT_TAKEN;
    return listed ? endOrAbandon(goal, outcome, nowMs) : giveUp(goal, outcome, nowMs);
  }
  if (goal.phase === 'requested') return endOrAbandon(goal, NOT_LISTED, nowMs);
  if (listed || isExternal) return endOrAbandon(goal, outcomeByList(goal, evidence), nowMs);
  // A server whose list has gone has restarted, and its answer to a cancel will prove that.
  return statusTopic === 'heard' ? giveUp(goal, NO_TRACE, nowMs) : settle(goal, NO_TRACE);
}

/** How an orphan ended, once nothing is live. A success needs the pose to bear it out. */
function outcomeByList({ lastLiveId }: Goal, evidence: Evidence): Outcome {
  const { listed, type, isAtGoal, isExternal } = evidence;
  const [newestId, status] = [...(listed ?? [])].at(-1) ?? [];
  if (status === undefined) return listed ? NOT_LISTED : NO_TRACE;
  const wasSeenLive = newestId === lastLiveId;
  if (lastLiveId && !wasSeenLive) return OTHER_GOAL_SEEN;
  const ending = goalEnding(status);
  if (ending === 'canceled') return CANCELED;
  if (ending === 'succeeded' && (isAtGoal ?? wasSeenLive)) return outcomeOfResult(type, ending, {});
  if (ending !== 'aborted' || !wasSeenLive) return NO_TRACE;
  return isExternal ? THEIRS_ABORTED : REASON_LOST;
}

function conclude(goal: Goal, { listed, type, isNav2Busy }: Evidence): Goal {
  const { kind, values } = goal.result!;
  const outcome = goal.outcome ?? outcomeOfResult(type, kind, values);
  if (!isUnexplainedAbort(goal, type)) return end(goal, outcome);
  const statuses = [...(listed?.values() ?? [])];
  const hasSuccessor = statuses.length > 1 && goalEnding(statuses.at(-1)!) !== 'aborted';
  if (!hasSuccessor) return end(goal, isNav2Busy ? NAV2_BUSY : outcome);
  const replaced: Outcome = { kind: 'replaced', by: 'anotherClient' };
  return end(goal, goal.socket === 'sound' ? replaced : OTHER_GOAL_SEEN);
}

/** With no result, the goal that was seen may have been another's, and ours still on its way. */
function endOrAbandon(goal: Goal, found: Outcome, nowMs: number): Goal {
  const outcome = found.kind === 'unknown' ? (goal.outcome ?? found) : found;
  const abandoned = enter('abandoned', giveUp(goal, outcome, nowMs), nowMs);
  return goal.start !== 'certain' && nowMs < watchEndMs(abandoned) ? abandoned : end(goal, outcome);
}

/** A request that the network may hold is watched for much longer than one that a server may. */
function watchEndMs({ start, socket, sinceMs, sentAtMs }: Goal): number {
  return start === 'unseen' || socket !== 'gone' ? sinceMs + LATE_START_MS : sentAtMs + ACCEPT_MS;
}

/** Nobody waits for it any more, so it must not drive the robot. */
function giveUp(goal: Goal, outcome: Outcome, nowMs: number): Goal {
  return settle(withCancel(goal, 'caller', nowMs), outcome);
}

function withCancel(goal: Goal, cause: CancelCause, nowMs: number): Goal {
  const first = goal.cancel ?? { sinceMs: nowMs, cause };
  return { ...goal, cancel: cause === 'replacement' ? { ...first, cause } : first };
}

function settle(goal: Goal, outcome: Outcome): Goal {
  const isReplaced = goal.cancel?.cause === 'replacement' && outcome.kind !== 'succeeded';
  return { ...goal, outcome: isReplaced ? REPLACED_BY_US : outcome };
}

const enter = (phase: Phase, goal: Goal, sinceMs: number): Goal => ({ ...goal, phase, sinceMs });
const end = (goal: Goal, outcome: Outcome): Goal => ({ ...settle(goal, outcome), phase: 'ended' });
const orphan = (goal: Goal, nowMs: number): Goal =>
  goal.phase === 'requested' ? enter('orphaned', goal, nowMs) : goal;
const isUnexplainedAbort = ({ result }: Goal, type: string): boolean =>
  result?.kind === 'aborted' && !failureOf(type, result.values);
