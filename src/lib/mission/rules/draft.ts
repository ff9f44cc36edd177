import type { WarningCode } from '../../model/consent';
import type { MissionStep } from '../../model/mission';
import type { PauseReason, RunLog, StepResult, TimelineEntry } from '../../model/run';
import type { Moment } from '../events';
import { ONLY_BY_TAP } from '../interlock';
import { isPersonsPause } from '../resumePolicy';
import type { Attempt, Ending, Run, RunState } from '../state';

export type RunEffect =
  /** Ends whatever the run has going on the robot. It never waits for storage. */
  | { type: 'cancel' }
  /** Tells a step that is left to finish that the run has been paused. */
  | { type: 'announcePause' }
  | { type: 'perform'; attempt: Attempt }
  /** Picks up an attempt from before a restart, and sends nothing. The run may end in the same event. */
  | { type: 'rejoin'; attempt: Attempt; step: MissionStep }
  /** Takes charge of a command that a restart left in doubt, so that it can be canceled. */
  | { type: 'reclaim'; index: number }
  /** Replaces any earlier timeout. */
  | { type: 'timeOutAfter'; serial: number; delayMs: number }
  | { type: 'photographFailure'; index: number; lap: number };

/** One transition under way. `state` is a shallow copy: rules assign to it, never into it. */
export interface Draft extends Run, Moment {
  effects: RunEffect[];
  log: RunLog;
}

export function presentResult({ phase, results, index }: RunState): StepResult {
  return 'result' in phase ? phase.result : results[index]!;
}

/** Of the present step, be it the mission's or the run's own. */
export function changeResult({ state, log }: Draft, changes: Partial<StepResult>): void {
  const { lap, pass, index, phase, results } = state;
  const result = { ...presentResult(state), ...changes };
  if ('result' in phase) state.phase = { ...phase, result };
  else {
    state.results = results.map((other, at) => (at === index ? result : other));
    log.results.push({ lap, pass, index, result });
  }
}

/** At the start of a lap or a pass, so that its record says which steps it takes in. */
export function logAllResults({ state: { lap, pass, results }, log }: Draft): void {
  results.forEach((result, index) => result && log.results.push({ lap, pass, index, result }));
}

type Unnumbered<Entry> = Entry extends unknown ? Omit<Entry, 'position'> : never;

export function addEntry({ state, log }: Draft, entry: Unnumbered<TimelineEntry>): TimelineEntry {
  const numbered = { ...entry, position: state.entryCount };
  state.entryCount += 1;
  log.timeline.push(numbered);
  return numbered;
}

export function dropConsent({ state }: Draft, dropped: readonly WarningCode[]): void {
  const codes = state.consent.codes.filter((code) => !dropped.includes(code));
  state.consent = { ...state.consent, codes };
}

/** A person's pause stays one, whatever else happens during it. */
export function pauseFor(draft: Draft, reason: PauseReason, detail = ''): void {
  const { state, at, effects } = draft;
  const pause = { reason, at, detail };
  if (isPersonsPause(pause) || !isPersonsPause(state.pause)) state.pause = pause;
  state.status = 'paused';
  dropConsent(draft, ONLY_BY_TAP);
  effects.push({ type: 'announcePause' });
}

export function endRun(draft: Draft, ending: Ending, notHome: RunState['notHome'] = null): void {
  const { state, at } = draft;
  const { usedPercent } = state;
  if (usedPercent > 1)
    addEntry(draft, { kind: 'battery', usedPercent, startedAt: at, endedAt: null });
  state.phase = { kind: 'ended' };
  state.status = ending.status;
  state.pause = null;
  state.endedAt = at;
  state.endCode = ending.code;
  state.endMessage = ending.message;
  state.notHome = notHome;
  state.doubt = null;
}
