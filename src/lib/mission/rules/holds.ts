/* What holds a run, and what lets it go on. */
import { interrupt } from './attempts';
import { armTimeout, goOn, proceed } from './cursor';
import { addEntry, type Draft, pauseFor } from './draft';
import { leaveDockOnResume } from './trips';
import { reason, type ReasonCode } from '../../model/run';
import type { PauseRequest, ResumeChoice } from '../events';
import type { DockSign } from '../homeLegs';
import { stepAt } from '../plan';
import type { RunState } from '../state';
import { kindOf } from '../steps/kinds';
import type { Interruption } from '../steps/stepKind';

/** A request can fail some seconds before the heartbeat shows that the link was the cause. */
const LOSS_NOTICED_WITHIN_MS = 10_000;

/** After a longer outage, nobody near an unattended robot expects it to set off without a warning. */
const CARRIES_ON_WITHIN_MS = 60_000;

const INTERRUPTION_CODES: Record<Interruption, ReasonCode> = {
  pause: 'paused',
  takeover: 'takenOver',
  outage: 'interrupted',
};

export function cancelAttempt(draft: Draft, code: ReasonCode): void {
  draft.effects.push({ type: 'cancel' });
  if (draft.state.attempt) interrupt(draft, draft.state.attempt, reason(code));
}

function disturb(draft: Draft, interruption: Interruption): void {
  const { plan, state } = draft;
  if (!state.attempt) return;
  if (kindOf(stepAt(plan, state.attempt.index)).isEndedBy.includes(interruption)) {
    cancelAttempt(draft, INTERRUPTION_CODES[interruption]);
  } else if (interruption === 'outage') state.attempt = { ...state.attempt, sawOutage: true };
}

export function pause(draft: Draft, request: PauseRequest): void {
  const isTakeover = request === 'stick' || request === 'goal';
  if (isTakeover) draft.state.wasTakenOver = true;
  disturb(draft, isTakeover ? 'takeover' : 'pause');
  pauseFor(draft, request);
}

/** The next step is held when its turn comes. A capture would by then be of some other place. */
export function yieldToOther(draft: Draft): void {
  const { plan, state } = draft;
  state.wasTakenOver = true;
  if (state.pause?.reason === 'charging') pauseFor(draft, 'batteryLow');
  if (!state.attempt || stepAt(plan, state.attempt.index).type !== 'capture') return;
  cancelAttempt(draft, 'interrupted');
  pauseFor(draft, 'otherDriver');
}

export function canResume(state: RunState): boolean {
  return state.status === 'paused' && state.isLinkUp && state.isOnScreen && !state.isInDoubt;
}

function release(draft: Draft): void {
  draft.state.status = 'running';
  draft.state.pause = null;
  draft.state.isHeldByPerson = false;
  armTimeout(draft);
}

/** The operator has seen what held the run, so it is not held for the same again. */
export function resume(draft: Draft, choice: ResumeChoice | null, dock: DockSign): void {
  const { plan, state } = draft;
  if (choice === 'stay') state.place = 'away';
  if (choice === 'return') state.place = 'returning';
  const busyWith = state.attempt && stepAt(plan, state.attempt.index);
  // A Wait is the only step that means the same from another place.
  const isInTheWay = choice === 'return' || (choice === 'stay' && busyWith?.type !== 'wait');
  if (busyWith && isInTheWay) cancelAttempt(draft, 'interrupted');
  state.mayOverrule = choice !== null && !state.attempt;
  state.missedWaypointsInARow = 0;
  release(draft);
  if (state.attempt) return;
  leaveDockOnResume(draft, dock);
  goOn(draft);
}

export function openSince(
  { openEntries }: RunState,
  kind: 'pause' | 'outage' | 'offScreen',
  now: number,
): number {
  return openEntries.find((entry) => entry.kind === kind)?.startedAt ?? now;
}

/** Only a run that link loss alone has held goes on by itself. */
export function carryOnIfAllowed(draft: Draft): void {
  const { plan, state, at } = draft;
  if (plan.isUnattended && at - openSince(state, 'pause', at) > CARRIES_ON_WITHIN_MS) return;
  if (!state.carriesOn || state.pause?.reason !== 'linkLost' || !canResume(state)) return;
  release(draft);
  proceed(draft);
}

function isHeldByLinkAlone({ state: { pause }, at }: Draft): boolean {
  if (!pause || pause.reason === 'linkLost') return true;
  const mayBeTheLink = pause.reason === 'notSent' || pause.reason === 'outcomeUnknown';
  return mayBeTheLink && at - pause.at < LOSS_NOTICED_WITHIN_MS;
}

export function loseLink(draft: Draft): void {
  draft.state.isLinkUp = false;
  disturb(draft, 'outage');
  if (isHeldByLinkAlone(draft)) pauseFor(draft, 'linkLost');
}

export function leaveScreen(draft: Draft): void {
  draft.state.isOnScreen = false;
  disturb(draft, 'outage');
  if (isHeldByLinkAlone(draft)) pauseFor(draft, 'leftScreen');
}

export function restart(draft: Draft, closedAt: number): void {
  const { plan, state, at } = draft;
  state.isLinkUp = false;
  state.isOnScreen = true;
  if (state.attempt && kindOf(stepAt(plan, state.attempt.index)).rejoin) {
    state.attempt = { ...state.attempt, sawOutage: true };
    draft.effects.push({ type: 'rejoin', attempt: state.attempt });
  } else if (state.attempt) {
    interrupt({ ...draft, at: closedAt }, state.attempt, reason('appClosed'));
  }
  if (state.isInDoubt) draft.effects.push({ type: 'reclaim', index: state.index });
  if (state.pause?.reason === 'robotClosed') return;
  if (!(plan.isUnattended && state.trip?.isWaiting)) pauseFor(draft, 'restarted');
  addEntry(draft, { kind: 'appClosed', startedAt: closedAt, endedAt: at });
}
