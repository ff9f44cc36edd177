/* What pauses a run, and how it goes on. */
import { interrupt } from './attempts';
import { armTimeout, goOn } from './cursor';
import { addEntry, type Draft, pauseFor } from './draft';
import { enter, leaveDock, resumeAtHome } from './home';
import { type PauseReason, reason, type ReasonCode } from '../../model/run';
import type { ResumeChoice } from '../events';
import { isWatched, presentStep, type RunState } from '../state';
import { kindOf } from '../steps/kinds';
import type { Interruption } from '../steps/stepKind';

/** A request can fail some seconds before the heartbeat shows that the link was the cause. */
const LOSS_NOTICED_WITHIN_MS = 10_000;

const INTERRUPTION_CODES: Record<Interruption, ReasonCode> = {
  pause: 'paused',
  takeover: 'takenOver',
  outage: 'interrupted',
};

export function cancelAttempt(draft: Draft, code: ReasonCode): void {
  draft.effects.push({ type: 'cancel' });
  if (draft.state.attempt) interrupt(draft, draft.state.attempt, reason(code));
}

function disturbAttempt(draft: Draft, interruption: Interruption): void {
  const { state } = draft;
  if (!state.attempt) return;
  if (kindOf(presentStep(draft)).isEndedBy.includes(interruption)) {
    cancelAttempt(draft, INTERRUPTION_CODES[interruption]);
  } else if (interruption === 'outage') state.attempt = { ...state.attempt, sawOutage: true };
}

export function pause(draft: Draft, cause: PauseReason): void {
  const isTakeover = cause === 'stick' || cause === 'goal';
  if (isTakeover) draft.state.wasTakenOver = true;
  disturbAttempt(draft, isTakeover ? 'takeover' : 'pause');
  pauseFor(draft, cause);
}

/**
 * The interlock holds the next step when its turn comes. A capture is ended now, since its photo would
 * be of some other place. Whoever drives a robot off its dock has taken it over for good.
 */
export function yieldToOtherDriver(draft: Draft): void {
  const { state } = draft;
  state.wasTakenOver = true;
  if (state.phase.kind === 'atHome') pauseFor(draft, 'batteryLow');
  if (!state.attempt || presentStep(draft).type !== 'capture') return;
  cancelAttempt(draft, 'interrupted');
  pauseFor(draft, 'otherDriver');
}

export function canResume(state: RunState): boolean {
  return state.status === 'paused' && isWatched(state) && state.doubt !== 'mayHaveRun';
}

function applyChoice(draft: Draft, choice: ResumeChoice): void {
  const { state } = draft;
  // A Wait is the only step that means the same from another place.
  if (state.attempt && (choice === 'return' || presentStep(draft).type !== 'wait'))
    cancelAttempt(draft, 'interrupted');
  if (choice === 'stay') state.place = 'away';
  enter(draft, choice === 'return' ? 'returning' : 'steps');
}

/** What paused the run has been seen or waited out, so the count of misses starts again. */
export function resume(draft: Draft, choice: ResumeChoice | null): void {
  const { state } = draft;
  const { phase, pause: ended } = state;
  state.status = 'running';
  state.pause = null;
  state.missedWaypointsInARow = 0;
  if (phase.kind === 'atHome') resumeAtHome(draft, ended!.reason);
  if (state.pause) return;
  if (choice) applyChoice(draft, choice);
  if (state.attempt) return armTimeout(draft);
  leaveDock(draft, phase.kind === 'atHome' || phase.kind === 'undocking');
  goOn(draft);
}

/** When the outage or the spell off the screen began. `now` where there is none. */
export function openSince(
  { openEntries }: RunState,
  kind: 'outage' | 'offScreen',
  now: number,
): number {
  return openEntries.find((entry) => entry.kind === kind)?.startedAt ?? now;
}

/** An outage is the reason for a pause only where there was no other before it. */
export function pauseForOutage(draft: Draft, cause: 'linkLost' | 'leftScreen'): void {
  disturbAttempt(draft, 'outage');
  const { reason: before = 'linkLost', at = draft.at } = draft.state.pause ?? {};
  const mayBeTheLink = before === 'notSent' || before === 'outcomeUnknown';
  if (before === 'linkLost' || (mayBeTheLink && draft.at - at < LOSS_NOTICED_WITHIN_MS))
    pauseFor(draft, cause);
}

export function restart(draft: Draft, closedAt: number): void {
  const { plan, state, at } = draft;
  state.isLinkUp = false;
  state.isOnScreen = true;
  if (state.attempt && kindOf(presentStep(draft)).rejoin) {
    state.attempt = { ...state.attempt, sawOutage: true };
    draft.effects.push({ type: 'rejoin', attempt: state.attempt, step: presentStep(draft) });
  } else if (state.attempt) {
    interrupt({ ...draft, at: closedAt }, state.attempt, reason('appClosed'));
  }
  if (state.doubt === 'mayHaveRun') draft.effects.push({ type: 'reclaim', index: state.index });
  if (state.pause?.reason === 'robotClosed') return;
  if (!(plan.isUnattended && state.phase.kind === 'atHome')) pauseFor(draft, 'restarted');
  addEntry(draft, { kind: 'appClosed', startedAt: closedAt, endedAt: at });
}
