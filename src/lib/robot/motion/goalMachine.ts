/* The life of one action goal, as a pure function. docs/goals.md has the diagram. */
import type { GoalEnd } from '../../link/robotLink';
import { goalEnding, type GoalEnding, type GoalList, liveIdsOf } from '../../ros/actions';
import { failureOf, reportsSteadily } from '../../ros/navigation';
import { NOT_CONNECTED, type Outcome, outcomeOfRefusal, outcomeOfResult } from '../outcome';

/**
 * - `queued`: it waits for earlier goals and cancels to end.
 * - `sent`: it has left the phone, and nothing has been heard of it.
 * - `running`: it is listed, or reports, or the bridge would not tell either way.
 * - `ending`: its result or its listed end has come, and waits for the other.
 * - `lost`: its caller has been told "unknown", and it may be running.
 * - `unacknowledged`: it is not running, but a stalled socket or a slow server may still start it.
 */
type Phase = 'queued' | 'sent' | 'running' | 'ending' | 'lost' | 'unacknowledged' | 'ended';

export interface Goal {
  type: string;
  isExternal: boolean;
  phase: Phase;
  /** When the phase began or last had news. Silence is measured from here. */
  sinceMs: number;
  /** Its result can come only on the socket that sent it. */
  hasSocket: boolean;
  /** False on a bridge that sends nothing but the result. */
  expectsStatus: boolean;
  /** The link has been down, so news of it may have been missed, and its socket may be stalled. */
  hasOutage: boolean;
  isReporting: boolean;
  /** The server's status list. Null until heard on this connection. */
  list: GoalList | null;
  /** A bridge never says which id it gave a goal, so each id that is new to the list may be it. */
  candidateIds: readonly string[];
  otherIds: ReadonlySet<string> | null;
  firstListedAtMs: number | null;
  id: string | null;
  /** It stood alone for `RACE_MS`, so it holds wherever no result can decide. */
  firstId: string | null;
  result: { kind: GoalEnding; values: unknown } | null;
  cancel: { sinceMs: number; isReplacement: boolean } | null;
  /** The caller gets the first one. The screen shows the latest. */
  outcome: Outcome | null;
}

export type GoalEvent =
  | { kind: 'sent'; expectsStatus: boolean }
  /** It was on the robot before this connection. A young id may yet prove to be another's. */
  | { kind: 'adopted'; id: string | null; ageMs: number }
  | { kind: 'withdrawn'; outcome: Outcome }
  | { kind: 'cancel'; isReplacement: boolean }
  /** `takenIds` are known to be other goals'. */
  | { kind: 'listed'; list: GoalList; takenIds: readonly string[] }
  | { kind: 'replied'; end: GoalEnd }
  /** `silence`: `deadlineMs` has passed, and nothing is held up on the link. */
  | { kind: 'feedback' | 'linkDown' | 'linkUp' | 'tick' | 'silence' }
  /** The server has shown that it is not running this goal. */
  | { kind: 'absent' }
  /** The bridge knows no cancel service: the server is gone, or the bridge does not offer it. */
  | { kind: 'unserved' };

export type GoalEffect =
  /** Start the cancel loop, or start it afresh as there is something new to aim at. */
  | 'sendCancel'
  /** The navigator may have died without canceling the path that it started. */
  | 'cancelLeftovers'
  /** A server runs one goal at a time, so one that is heard of has ended those before it. */
  | 'endEarlier'
  /** It is over, though the list may go on showing it as live. */
  | 'strikeId'
  | 'tellId'
  | 'tellOutcome'
  | 'release';

/** A goal listed this close to ours could as well be ours. Where a result can decide, `ACCEPT_MS`. */
const RACE_MS = 500;
/** The list and the result come on different sockets, so each waits this long for the other. */
const OTHER_SOCKET_MS = 1000;
const PRESUMED_RUNNING_MS = 250;
/** A slow server can take this long, so a cancel that finds nothing sooner proves nothing. */
export const ACCEPT_MS = 4000;
const FEEDBACK_GAP_MS = 5000;
const CANCEL_PATIENCE_MS = 5000;
const OWN_ANSWER_MS = 1250;
const LATE_START_MS = 60_000;

const unknown = (message: string): Outcome => ({ kind: 'unknown', message });
const NO_TRACE = unknown('The link dropped, and nothing shows how the goal ended');
const NOT_TAKEN = unknown('The link dropped before the robot took the goal, so it is called off');
const NOT_LISTED = unknown('The robot no longer has this goal, so how it ended is unknown');
const WENT_QUIET = unknown('The goal is lost: Nav2 stopped reporting on it, and may have crashed');
const UNCONFIRMED = unknown('The robot has not confirmed the cancel, and may still be moving');
const REPLACED: Outcome = { kind: 'replaced', by: 'anotherClient' };
const NOT_ACCEPTED = 'The robot did not accept the goal. Check that its action server is active';

export function newGoal(type: string, isExternal: boolean, list: GoalList | null): Goal {
  const link = { hasSocket: false, expectsStatus: true, hasOutage: false, isReporting: false };
  const ids = { candidateIds: [], otherIds: null, firstListedAtMs: null, id: null, firstId: null };
  const ending = { result: null, cancel: null, outcome: null };
  return { type, isExternal, list, phase: 'queued', sinceMs: 0, ...link, ...ids, ...ending };
}

export function advance(goal: Goal, event: GoalEvent, nowMs: number): [Goal, GoalEffect[]] {
  if (goal.phase === 'ended') return [goal, []];
  const next = transition(goal, event, nowMs);
  const { phase, id, cancel, isExternal } = next;
  const told = next.outcome === goal.outcome ? null : next.outcome;
  const isAsked = phase !== 'unacknowledged' && ['cancel', 'linkUp'].includes(event.kind);
  const hasShown = !isHeardOf(goal) && isHeardOf(next);
  const hasNewAim = hasShown || next.candidateIds.length > goal.candidateIds.length;
  const isUnexplained = told?.kind === 'failed' && told.code === 'aborted' && !told.errorCode;
  const isGivenUp = told?.kind === 'unknown' && cancel !== null && id !== null;
  const isAbsent = event.kind === 'absent' || event.kind === 'unserved';
  const isOver = isAbsent || next.result || (isExternal && event.kind === 'silence');
  const effects: (GoalEffect | false)[] = [
    !!cancel && phase !== 'ended' && (!goal.cancel || isAsked || hasNewAim) && 'sendCancel',
    !isExternal && (isUnexplained || isGivenUp) && 'cancelLeftovers',
    hasShown && 'endEarlier',
    phase === 'ended' && id !== null && !!isOver && 'strikeId',
    id !== null && id !== goal.id && 'tellId',
    told !== null && 'tellOutcome',
    phase === 'ended' && 'release',
  ];
  return [next, effects.filter((effect) => effect !== false)];
}

function transition(goal: Goal, event: GoalEvent, nowMs: number): Goal {
  const { phase, cancel } = goal;
  switch (event.kind) {
    case 'sent': {
      const otherIds = goal.list && new Set(goal.list.keys());
      const { expectsStatus } = event;
      return enter('sent', { ...goal, hasSocket: true, expectsStatus, otherIds }, nowMs);
    }
    case 'adopted': {
      const { id, ageMs } = event;
      const known = id !== null && { id, candidateIds: [id], firstListedAtMs: nowMs - ageMs };
      return enter('running', { ...goal, ...known, hasOutage: true }, nowMs);
    }
    case 'withdrawn':
      return end(goal, event.outcome);
    case 'cancel': {
      const isReplacement = event.isReplacement || cancel?.isReplacement === true;
      return { ...goal, cancel: { sinceMs: cancel?.sinceMs ?? nowMs, isReplacement } };
    }
    case 'listed':
      return onListed(goal, event, nowMs);
    case 'replied':
      return onReply(goal, event.end, nowMs);
    case 'feedback': {
      const sinceMs = isContested(goal) || goal.result ? goal.sinceMs : nowMs;
      return { ...goal, phase: phase === 'ending' ? phase : 'running', isReporting: true, sinceMs };
    }
    case 'linkDown': {
      const firstListedAtMs = idAgeMs(goal, nowMs) < RACE_MS ? null : goal.firstListedAtMs;
      const down = { ...keepFirstId(goal), firstListedAtMs, isReporting: false, hasOutage: true };
      const known = listedEnding(down) && !goal.result ? onEnd(down, nowMs) : down;
      // Whoever asked for it will not expect the robot to set off when the link returns.
      return { ...(phase === 'sent' ? giveUp('lost', down, NOT_TAKEN, nowMs) : known), list: null };
    }
    case 'linkUp':
      return { ...goal, sinceMs: nowMs, cancel: cancel && { ...cancel, sinceMs: nowMs } };
    case 'tick': {
      const isOverdue = cancel !== null && nowMs - cancel.sinceMs >= CANCEL_PATIENCE_MS;
      return isOverdue && !goal.outcome ? settle(goal, UNCONFIRMED) : goal;
    }
    case 'silence':
      return onSilence(goal, nowMs);
    case 'unserved': {
      const newsAtMs = Math.max(cancel?.sinceMs ?? nowMs, goal.isReporting ? goal.sinceMs : 0);
      return nowMs - newsAtMs < OWN_ANSWER_MS ? goal : transition(goal, { kind: 'absent' }, nowMs);
    }
    case 'absent':
      return phase === 'ending' || phase === 'unacknowledged' ? goal : onAbsent(goal, nowMs);
  }
}

function onListed(before: Goal, event: GoalEvent & { kind: 'listed' }, nowMs: number): Goal {
  if (before.phase === 'queued') return { ...before, list: event.list };
  const goal = identify(before, event, nowMs);
  const { phase, id, candidateIds } = goal;
  const isLive = liveIds(goal).length > 0;
  if (listedEnding(goal)) {
    // The result says more than the list, so it gets its chance.
    if (!goal.hasSocket) return onEnd(goal, nowMs);
    return phase === 'ending' ? goal : enter('ending', goal, nowMs);
  }
  if ((phase === 'ending' && !awaitsResult(goal)) || candidateIds.length === 0) return goal;
  if (isLive && id !== null) return phase === 'running' ? goal : enter('running', goal, nowMs);
  if (phase !== 'lost' && phase !== 'unacknowledged') return enter('running', goal, nowMs);
  return isLive ? enter('lost', goal, nowMs) : onAbsent(goal, nowMs);
}

/** A sole new id is taken to be the goal's, unless others could have come and gone unseen. */
function identify(goal: Goal, event: GoalEvent & { kind: 'listed' }, nowMs: number): Goal {
  const { list, takenIds } = event;
  if (idAgeMs(goal, nowMs) >= (awaitsResult(goal) ? ACCEPT_MS : RACE_MS)) return { ...goal, list };
  const ids = [...list.keys()];
  const isEarlier = (id: string): boolean => id !== goal.id && !!goalEnding(list.get(id)!);
  const losers = goal.id === null ? [] : goal.candidateIds.filter(isEarlier);
  const otherIds = new Set([...(goal.otherIds ?? ids.filter(isEarlier)), ...takenIds, ...losers]);
  const candidateIds = ids.filter((id) => !otherIds.has(id));
  if (candidateIds.length === 0) return { ...goal, list, otherIds };
  const sole = candidateIds.length === 1 ? candidateIds[0]! : null;
  const id = goal.hasOutage && sole !== goal.id ? null : sole;
  const firstListedAtMs = goal.firstListedAtMs ?? nowMs;
  const firstId = goal.firstId ?? (idAgeMs(goal, nowMs) >= RACE_MS ? goal.id : null);
  return { ...goal, list, otherIds, candidateIds, id, firstId, firstListedAtMs };
}

function onReply(before: Goal, reply: GoalEnd, nowMs: number): Goal {
  const isFirst = reply.kind === 'socketLost' || (reply.kind === 'aborted' && isContested(before));
  const goal = { ...(isFirst ? keepFirstId(before) : before), hasSocket: false, sinceMs: nowMs };
  if (reply.kind === 'notSent') return end(goal, NOT_CONNECTED);
  if (reply.kind === 'refused') return end(goal, outcomeOfRefusal(reply.message));
  if (reply.kind === 'socketLost') return listedEnding(goal) ? onEnd(goal, nowMs) : goal;
  const answered = { ...goal, result: reply };
  if (!goal.expectsStatus || listedEnding(goal)) return conclude(answered);
  // A replaced goal is aborted too, and only the list tells the two apart.
  if (isUnexplainedAbort(answered)) return enter('ending', { ...answered, outcome: null }, nowMs);
  // Its id must show before it is let go, or it would pass for another goal's.
  return goal.id === null ? { ...conclude(answered), phase: 'ending' } : conclude(answered);
}

function onSilence(goal: Goal, nowMs: number): Goal {
  const live = liveIds(goal);
  switch (goal.phase) {
    case 'sent':
      if (!goal.expectsStatus) return enter('running', goal, nowMs);
      if (!goal.hasSocket) return giveUp('lost', goal, NOT_TAKEN, nowMs);
      return giveUp('unacknowledged', goal, outcomeOfRefusal(NOT_ACCEPTED), nowMs);
    case 'running':
      // Had ours lost the race, its result would have come by now.
      if (isContested(goal) && awaitsResult(goal) && (live.length <= 1 || goal.firstId)) {
        if (!live[0]) return enter('sent', forgetIds(goal), nowMs);
        return enter('running', { ...goal, id: live[0] }, nowMs);
      }
      if (goal.list && goal.id !== null && live.length === 0) {
        return end(goal, isServerBusy(goal) ? REPLACED : NOT_LISTED);
      }
      if (goal.isExternal && !goal.cancel) return end(goal, goal.list ? WENT_QUIET : NO_TRACE);
      if (goal.isReporting) return giveUp('lost', goal, WENT_QUIET, nowMs);
      return enter('lost', settle(goal, goal.outcome ?? NO_TRACE), nowMs);
    case 'ending':
      return onEnd(goal, nowMs);
    case 'lost':
      return onAbsent(goal, nowMs);
    default:
      return end(goal, goal.outcome ?? NO_TRACE);
  }
}

function onAbsent(goal: Goal, nowMs: number): Goal {
  const outcome = goal.outcome ?? NOT_LISTED;
  return goal.id === null ? endOrWatch(goal, outcome, nowMs) : end(goal, outcome);
}

/** Without a result, the goal that has ended may be another's, and ours still on its way. */
function onEnd(goal: Goal, nowMs: number): Goal {
  // A race's winner that outlives our result was not ours: the result was only late.
  const id = goal.candidateIds[1] && liveIds(goal)[0] ? null : goal.id;
  if (goal.result) return conclude({ ...goal, id });
  if (awaitsResult(goal)) return enter('sent', forgetIds(goal), nowMs);
  return endOrWatch(goal, conclude(goal).outcome!, nowMs);
}

/** An unwanted goal could still start, behind others' goals that were taken for it. */
function endOrWatch(goal: Goal, outcome: Outcome, nowMs: number): Goal {
  const mayComeYet = idAgeMs(goal, nowMs) < ACCEPT_MS || (goal.id === null && goal.hasSocket);
  if (!goal.cancel || !mayComeYet) return end(goal, outcome);
  return giveUp('unacknowledged', forgetIds(goal), outcome, nowMs);
}

function forgetIds(goal: Goal): Goal {
  const otherIds = goal.otherIds && new Set([...goal.otherIds, ...goal.candidateIds]);
  return { ...goal, otherIds, candidateIds: [], firstListedAtMs: null, id: null, firstId: null };
}

function conclude(goal: Goal): Goal {
  const { type, result, list, id } = goal;
  const kind = result?.kind ?? listedEnding(goal) ?? 'aborted';
  const hasSuccessor = id === null ? isContested(goal) : [...(list?.keys() ?? [id])].at(-1) !== id;
  if (kind === 'aborted' && !failureOf(type, result?.values) && hasSuccessor) {
    if (!goal.hasOutage || isServerBusy(goal)) return end(goal, REPLACED);
    const message = 'The goal failed or was replaced while the link was down';
    return end(goal, { kind: 'unknown', message, sawOtherGoal: true });
  }
  return end(goal, outcomeOfResult(type, kind, result?.values));
}

const enter = (phase: Phase, goal: Goal, sinceMs: number): Goal => ({ ...goal, phase, sinceMs });
const end = (goal: Goal, outcome: Outcome): Goal => ({ ...settle(goal, outcome), phase: 'ended' });

function settle(goal: Goal, outcome: Outcome): Goal {
  const isReplaced = goal.cancel?.isReplacement && outcome.kind !== 'succeeded';
  return { ...goal, outcome: isReplaced ? { kind: 'replaced', by: 'us' } : outcome };
}

/** Nobody waits for it any more, so it must not drive the robot. */
function giveUp(phase: Phase, goal: Goal, outcome: Outcome, nowMs: number): Goal {
  const cancel = goal.cancel ?? { sinceMs: nowMs, isReplacement: false };
  return enter(phase, settle({ ...goal, cancel, isReporting: false }, outcome), nowMs);
}

/** When silence comes to mean something. Infinity while it does not. */
export function deadlineMs(goal: Goal): number {
  const { sinceMs, list, hasSocket, candidateIds } = goal;
  const isLive = liveIds(goal).length > 0;
  switch (goal.phase) {
    case 'sent':
      if (!goal.expectsStatus) return sinceMs + PRESUMED_RUNNING_MS;
      return list || !hasSocket ? sinceMs + ACCEPT_MS : Infinity;
    case 'running': {
      const isTraced = (isLive && goal.id !== null) || (hasSocket && !(list && candidateIds[0]));
      if (!isTraced) return sinceMs + OTHER_SOCKET_MS;
      // Whatever has no status list need not report as Nav2 does, so its goal is left to run.
      const isSteady = goal.isReporting && reportsSteadily(goal.type) && (list || goal.cancel);
      return isSteady ? sinceMs + FEEDBACK_GAP_MS : Infinity;
    }
    case 'ending':
      return goal.result && goal.outcome ? sinceMs : sinceMs + OTHER_SOCKET_MS;
    case 'lost':
      return list && !isLive ? sinceMs + ACCEPT_MS : Infinity;
    case 'unacknowledged':
      return sinceMs + LATE_START_MS;
    default:
      return Infinity;
  }
}

/** The listed live goals that are, or may be, this one. */
export function liveIds({ list, candidateIds }: Goal): string[] {
  return candidateIds.filter((id) => list?.has(id) && !goalEnding(list.get(id)!));
}

/** Also while a socket that may have stalled could still deliver it. */
export function mayMoveRobot(goal: Goal): boolean {
  const { phase, hasSocket, hasOutage, expectsStatus } = goal;
  if (phase === 'ending') return hasSocket || liveIds(goal).length > 0;
  if (phase === 'unacknowledged') return hasSocket && (hasOutage || !expectsStatus);
  return phase === 'sent' || phase === 'running' || phase === 'lost';
}

const keepFirstId = (goal: Goal): Goal =>
  goal.firstId ? { ...goal, id: goal.firstId, candidateIds: [goal.firstId] } : goal;
const idAgeMs = (goal: Goal, nowMs: number): number => nowMs - (goal.firstListedAtMs ?? nowMs);
const awaitsResult = ({ hasSocket, hasOutage }: Goal): boolean => hasSocket && !hasOutage;
const isHeardOf = ({ isReporting, result }: Goal): boolean => isReporting || result !== null;
const listedEnding = ({ list, id }: Goal): GoalEnding | null => goalEnding(list?.get(id!) ?? 0);
const isContested = ({ id, candidateIds }: Goal): boolean => id === null && candidateIds.length > 1;
const isServerBusy = ({ list }: Goal): boolean => liveIdsOf(list).length > 0;
const isUnexplainedAbort = ({ type, result }: Goal): boolean =>
  result?.kind === 'aborted' && !failureOf(type, result.values);
