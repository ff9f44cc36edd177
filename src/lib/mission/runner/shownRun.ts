import type { LiveRun } from './runner';
import { createLive, type Live } from '../../base/live';
import type { Unsubscribe, Clock } from '../../base/time/clock';
import type { StepActivity } from '../progress/activity';

export interface ShownRun {
  run: LiveRun | null;
  activity: StepActivity | null;
}

/** Time for the next step to be stored and sent before the one thread is busy drawing. */
const DRAW_AFTER_MS = 60;

/** Follows a run for the screens: a moment behind while it goes, and at once when it halts. */
export function followForScreens(
  run: Live<LiveRun | null>,
  activity: Live<StepActivity | null>,
  clock: Clock,
): Live<ShownRun> {
  const shown = createLive<ShownRun>({ run: null, activity: null });
  let cancelDelay: Unsubscribe | null = null;

  function show(): void {
    cancelDelay?.();
    cancelDelay = null;
    shown.set({ run: run.getState(), activity: activity.getState() });
  }

  function onChange(): void {
    const runs = [run.getState(), shown.getState().run];
    if (runs.every((one) => one?.state.status === 'running')) {
      cancelDelay ??= clock.after(DRAW_AFTER_MS, show);
    } else show();
  }

  run.subscribe(onChange);
  activity.subscribe(onChange);
  return shown;
}
