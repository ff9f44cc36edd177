/* What holds a run, and what lets it go on. */
import { interrupt } from './attempts';
import { armTimeout, proceed } from './cursor';
import { type Draft, pauseFor } from './draft';
import type { Pose2D } from '../../base/geometry/pose';
import type { PauseRequest, ReturnChoice } from '../events';
import { stepAt } from '../plan';
import type { RunState } from '../state';
import { kindOf } from '../steps/kinds';
import type { Interruption } from '../steps/stepKind';

const OUTAGE_POINTS_KEPT = 20;

/** A request can fail some seconds before the heartbeat shows that the link was the cause. */
const LOSS_NOTICED_WITHIN_MS = 10_000;

const INTERRUPTION_WORDS: Record<Interruption, string> = {
  pause: 'Paused on the way',
  takeover: 'Canceled when you took over',
  outage: 'Interrupted',
};

export function cancelAttempt(draft: Draft, message: string): void {
  draft.effects.push({ type: 'cancel' });
  if (draft.state.attempt) interrupt(draft, draft.state.attempt, message);
}

function disturb(draft: Draft, interruption: Interruption): void {
  const { plan, state } = draft;
  if (!state.attempt) return;
  if (kindOf(stepAt(plan, state.attempt.index)).isEndedBy.includes(interruption)) {
    cancelAttempt(draft, INTERRUPTION_WORDS[interruption]);
  } else if (interruption === 'outage') state.attempt = { ...state.attempt, sawOutage: true };
}

export function pause(draft: Draft, reason: PauseRequest): void {
  const isTakeover = reason === 'stick' || reason === 'goal';
  if (isTakeover) draft.state.wasTakenOver = true;
  disturb(draft, isTakeover ? 'takeover' : 'pause');
  pauseFor(draft, reason);
}

export function canResume(state: RunState): boolean {
  return state.status === 'paused' && state.isLinkUp && state.isOnScreen && !state.isInDoubt;
}

export function resume(draft: Draft, offWaypoint: ReturnChoice | null): void {
  const { plan, state } = draft;
  state.status = 'running';
  state.pause = null;
  state.rejectedGoalsInARow = 0;
  if (offWaypoint === 'stay') state.place = 'away';
  if (offWaypoint === 'return') {
    state.place = 'returning';
    const busyWith = state.attempt && stepAt(plan, state.attempt.index);
    if (busyWith && kindOf(busyWith).isRepeatable) cancelAttempt(draft, 'Interrupted');
  }
  if (state.attempt) armTimeout(draft);
  else proceed(draft);
}

/** Only a run that link loss alone has held goes on by itself. */
export function carryOnIfAllowed(draft: Draft): void {
  const { state } = draft;
  if (state.carriesOn && state.pause?.reason === 'linkLost' && canResume(state)) {
    resume(draft, null);
  }
}

function isHeldByLinkAlone({ state: { pause }, at }: Draft): boolean {
  if (!pause || pause.reason === 'linkLost') return true;
  const mayBeTheLink = pause.reason === 'notSent' || pause.reason === 'outcomeUnknown';
  return mayBeTheLink && Math.abs(at - pause.at) < LOSS_NOTICED_WITHIN_MS;
}

export function loseLink(draft: Draft, pose: Pose2D | null): void {
  const { state } = draft;
  state.isLinkUp = false;
  if (pose) state.outagePoints = [...state.outagePoints, pose].slice(-OUTAGE_POINTS_KEPT);
  disturb(draft, 'outage');
  if (isHeldByLinkAlone(draft)) pauseFor(draft, 'linkLost');
}

export function leaveScreen(draft: Draft): void {
  draft.state.isOnScreen = false;
  disturb(draft, 'outage');
  if (isHeldByLinkAlone(draft)) pauseFor(draft, 'leftScreen');
}

export function restart(draft: Draft): void {
  const { plan, state } = draft;
  state.isLinkUp = false;
  state.isOnScreen = true;
  if (state.pause?.reason !== 'robotClosed') pauseFor(draft, 'restarted');
  if (state.attempt && kindOf(stepAt(plan, state.attempt.index)).rejoin) {
    state.attempt = { ...state.attempt, sawOutage: true };
    draft.effects.push({ type: 'rejoin', attempt: state.attempt });
  } else if (state.attempt) {
    interrupt(
      { ...draft, at: state.lastEventAt },
      state.attempt,
      'The app closed during this step',
    );
  }
  if (state.isInDoubt) draft.effects.push({ type: 'reclaim', index: state.index });
}
