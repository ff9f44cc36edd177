import type { RunPlan } from '../plan';
import type { Attempt, PauseReason, RunState, RunStatus, StepResult } from '../state';

export type RunEffect =
  /** Ends whatever the run has going on the robot. It never waits for storage. */
  | { type: 'cancel' }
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
}

/** A plain copy is many times quicker than `map`, and a summary does this for every stored event. */
export function changeResult({ state }: Draft, index: number, changes: Partial<StepResult>): void {
  const results = state.results.slice();
  if (results[index]) results[index] = { ...results[index], ...changes };
  state.results = results;
}

export function pauseFor({ state, at }: Draft, reason: PauseReason, detail = ''): void {
  state.status = 'paused';
  state.pause = { reason, at, detail };
}

export function endRun({ state, at }: Draft, status: RunStatus, message = ''): void {
  state.status = status;
  state.pause = null;
  state.endedAt = at;
  state.endMessage = message;
  state.isInDoubt = false;
}
