import type {
  PauseReason,
  ReasonCode,
  RunLog,
  RunPlan,
  StepResult,
  TimelineEntry,
} from '../../model/run';
import type { RunStatus } from '../../model/runSummary';
import type { Attempt, RunState } from '../state';

export type RunEffect =
  /** Ends whatever the run has going on the robot. It never waits for storage. */
  | { type: 'cancel' }
  /** Tells a step that is left to finish that the run has been paused. */
  | { type: 'announcePause' }
  | { type: 'perform'; attempt: Attempt }
  /** Picks up an attempt from before a restart, and sends nothing. */
  | { type: 'rejoin'; attempt: Attempt }
  /** Takes charge of a command that a restart left in doubt, so that it can be canceled. */
  | { type: 'reclaim'; index: number }
  /** Replaces any earlier timeout. */
  | { type: 'timeOutAfter'; serial: number; delayMs: number }
  | { type: 'photographFailure'; index: number; lap: number };

/** One transition under way. `state` is a shallow copy: rules assign to it, never into it. */
export interface Draft {
  plan: RunPlan;
  at: number;
  state: RunState;
  effects: RunEffect[];
  log: RunLog;
}

export function changeResult(draft: Draft, index: number, changes: Partial<StepResult>): void {
  const { lap, pass, results } = draft.state;
  const before = results[index];
  if (!before) return;
  const result = { ...before, ...changes };
  draft.state.results = results.map((other, at) => (at === index ? result : other));
  draft.log.results.push({ lap, pass, index, result });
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

const PERSONS_PAUSES: readonly PauseReason[] = [
  'operator',
  'stick',
  'goal',
  'robotClosed',
  'goalCanceled',
  'batteryLow',
];

export function pauseFor({ state, at, effects }: Draft, reason: PauseReason, detail = ''): void {
  state.status = 'paused';
  state.pause = { reason, at, detail };
  state.isHeldByPerson ||= PERSONS_PAUSES.includes(reason);
  effects.push({ type: 'announcePause' });
}

export function endRun(
  draft: Draft,
  status: RunStatus,
  code: ReasonCode | null = null,
  message = '',
): void {
  const { state, at } = draft;
  const { usedPercent } = state;
  if (usedPercent > 1)
    addEntry(draft, { kind: 'battery', usedPercent, startedAt: at, endedAt: null });
  state.trip = null;
  state.status = status;
  state.pause = null;
  state.endedAt = at;
  state.endCode = code;
  state.endMessage = message;
  state.isInDoubt = false;
}
