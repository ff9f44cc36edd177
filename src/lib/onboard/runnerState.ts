/* What a runner says of itself, on each change and each second. It is never latched. */
import { z } from 'zod';

import { idSchema } from './callFrames';
import { scheduleSchema } from '../model/schedule';

export const SILENT_AFTER_MS = 5000;
const MOST_RUNNERS = 8;

/** It brings a view from `since`, or from any later serial, up to `serial`. */
export const viewPatchSchema = z.object({
  since: z.number(),
  serial: z.number(),
  slots: z.record(z.string(), z.unknown()),
});

export type ViewPatch = z.output<typeof viewPatchSchema>;

export const runnerStateSchema = z.object({
  /** The same for as long as its folder is kept. */
  runner: idSchema,
  boot: idSchema,
  /** Its own counter, which is never compared with a phone's. */
  uptimeMs: z.number(),
  /** By the clock of its run. */
  runNow: z.number(),
  chargePercent: z.number().nullable(),
  /** What it is doing or is stuck on, in a line. Empty at rest. */
  doing: z.string(),
  /** It grows whenever its records change. */
  changeNumber: z.number(),
  armed: z.array(
    z.object({
      missionId: z.string(),
      schedule: scheduleSchema,
      nextAt: z.number(),
      owedAt: z.number().nullable(),
    }),
  ),
  countdown: z.object({ what: z.string(), leftMs: z.number() }).nullable(),
  view: viewPatchSchema,
});

export type RunnerState = z.output<typeof runnerStateSchema>;

/**
 * Gives the function that takes each message of the state topic. A new listener is first handed an
 * old state, perhaps a dead runner's, so a runner counts only from its second.
 */
export function hearStates(onState: (state: RunnerState) => void): (json: unknown) => void {
  const latest = new Map<string, RunnerState>();
  return (json) => {
    const state = runnerStateSchema.safeParse(json).data;
    if (!state) return;
    const before = latest.get(state.runner);
    const isSameBoot = before?.boot === state.boot;
    if (isSameBoot && state.uptimeMs <= before.uptimeMs) return;
    if (!before && latest.size >= MOST_RUNNERS) latest.clear();
    latest.set(state.runner, state);
    if (isSameBoot) onState(state);
  };
}
