/* What a paused run does when nobody resumes it. */
import { abort, cutShort } from './choices';
import { closeStep } from './cursor';
import { type Draft, endRun } from './draft';
import { openSince, resume } from './holds';
import { endShortOfHome, finish, goesHome } from './trips';
import { reason } from '../../model/run';
import type { DockSign } from '../homeLegs';
import { stepAt } from '../plan';
import { pauseWords } from '../progress/pauseWords';
import type { Run } from '../state';

const TRIES = 3;
const MINUTE_MS = 60_000;

/**
 * How long an unattended run may be kept from going on, before it ends where it stands. A round is
 * never taken up long after its time.
 */
const PATIENCE_MS = {
  driven: 4 * MINUTE_MS,
  appAway: 5 * MINUTE_MS,
  noLink: 30 * MINUTE_MS,
  programWithNoLink: 3 * MINUTE_MS,
  charging: 720 * MINUTE_MS,
};

export type AloneStep = 'resume' | 'goHome' | 'end';

/** Null where it waits for Resume, however long that takes. */
export function aloneStep(run: Run): AloneStep | null {
  const { plan, state } = run;
  if (!state.pause || state.isHeldByPerson) return null;
  if (state.pause.reason === 'charging') return 'resume';
  if (!plan.isUnattended) return null;
  const isLost = state.isInDoubt && stepAt(plan, state.index).onFailure === 'stop';
  if (!isLost && state.triesAlone < TRIES) return 'resume';
  return goesHome(run) && !state.trip ? 'goHome' : 'end';
}

function giveUp(draft: Draft): void {
  const { trip } = draft.state;
  const message = pauseWords(draft)?.title ?? '';
  cutShort(draft, 'nobodyToAsk');
  if (trip?.ending) endShortOfHome(draft, trip.ending, message);
  else if (trip) endRun(draft, 'failed', 'nobodyToAsk', message);
  else finish(draft, { status: 'failed', code: 'nobodyToAsk', message });
}

/** It never takes the robot from another driver, and never repeats a command that may have run. */
export function goOnAlone(draft: Draft, hasLeftWaypoint: boolean, dock: DockSign): void {
  const { state } = draft;
  const isResuming = aloneStep(draft) === 'resume';
  if (!isResuming) giveUp(draft);
  if (state.status !== 'paused') return;
  if (state.isInDoubt) {
    draft.effects.push({ type: 'cancel' });
    closeStep(draft, { ...reason('notRepeated', { doubt: 'mayHaveRun' }), state: 'skipped' });
  }
  if (state.pause?.reason !== 'charging') state.triesAlone += 1;
  resume(draft, isResuming && hasLeftWaypoint ? 'return' : null, dock);
  state.mayOverrule = false;
}

export function endIfLongAway(draft: Draft, awaySince: number): void {
  const isStale = draft.plan.isUnattended && draft.at - awaySince > PATIENCE_MS.appAway;
  if (isStale && !draft.state.isHeldByPerson) abort(draft, 'nobodyToAsk');
}

export function hasWaitedTooLong({ plan, state }: Run, now: number): boolean {
  const { pause, isLinkUp, watchedSince } = state;
  if (!plan.isUnattended || !pause) return false;
  if (pause.reason === 'charging') return now - pause.at > PATIENCE_MS.charging;
  if (!isLinkUp) return now - pause.at > PATIENCE_MS.noLink;
  return now - Math.max(pause.at, watchedSince) > PATIENCE_MS.driven;
}

/** A program has no Resume, and whatever started it is waiting for its end. */
export function strandsProgram({ state }: Run, now: number): boolean {
  const noLinkMs = now - openSince(state, 'outage', now);
  return state.isHeldByPerson || noLinkMs > PATIENCE_MS.programWithNoLink;
}
