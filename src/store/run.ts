import { useMemo } from 'react';
import { useStore } from 'zustand';

import { summaryOf } from '@/lib/mission/history/totals';
import { activityOfStep, type StepActivity } from '@/lib/mission/progress/activity';
import { forecast, outlookOf } from '@/lib/mission/progress/forecast';
import { outlookWords, placeInRun, type RunLine } from '@/lib/mission/progress/runLine';
import type { Travel } from '@/lib/mission/progress/travel';
import type { LiveRun } from '@/lib/mission/runner/runner';
import { isUnfinished } from '@/lib/mission/state';
import type { RunSummary } from '@/lib/model/runSummary';

import { useSession } from './session';
import { useNow } from './useNow';

/** The run that is going or paused. */
export function useUnfinishedRun(): LiveRun | null {
  return useStore(useSession().runner.shown, ({ run }) =>
    run && isUnfinished(run.state.status) ? run : null,
  );
}

/** The same, for a component that should not render at each step. */
export function useUnfinishedRunId(): string | null {
  return useStore(useSession().runner.shown, ({ run }) =>
    run && isUnfinished(run.state.status) ? run.plan.id : null,
  );
}

/** What the step under way is doing, be it one of the mission's own, a return or a leg to Home. */
export function useAttemptActivity(): StepActivity | null {
  return useStore(useSession().runner.shown, ({ run, activity }) => {
    if (!run?.state.attempt) return null;
    return run.state.attempt.isReturn || run.state.trip ? activity : activityOfStep(run, activity);
  });
}

/** The time by the run's own clock, refreshed at this period. */
export function useRunNow(periodMs: number): number {
  return useNow(periodMs, useSession().runner.now);
}

export function useTravel(): Travel {
  return useStore(useSession().routes.travel);
}

/** Renders its component about three times a second, so keep that small. */
export function useRunProgress(run: LiveRun): {
  line: RunLine;
  fraction: number;
  summary: RunSummary;
} {
  const travel = useTravel();
  const activity = useStore(useSession().runner.shown, (shown) => shown.activity);
  const now = useRunNow(1000);
  const timeOfDay = useNow(1000);
  // These go through every step, so they are kept between ticks.
  const outlook = useMemo(() => outlookOf(run, travel), [run, travel]);
  const place = useMemo(() => placeInRun(run), [run]);
  const summary = useMemo(() => summaryOf(run), [run]);
  const { fraction, leftMs } = forecast(run, outlook, activity, now);
  return {
    line: { ...place, ...outlookWords(run, activity, leftMs, timeOfDay) },
    fraction,
    summary,
  };
}
