/* The run in progress, wherever it runs. What is stored of runs is in runRecords.ts. */
import { useStore } from 'zustand';

import type { Point } from '@/lib/base/geometry/pose';
import type { Travel } from '@/lib/mission/progress/travel';
import type { RunOutline, RunProgress, RunView } from '@/lib/mission/view/runView';

import { useSession } from './session';
import { useNow } from './useNow';

function unfinished(view: RunView | null): RunOutline | null {
  return view?.outline.summary.endedAt === null ? view.outline : null;
}

/** The run that is going or paused. */
export function useUnfinishedRun(): RunOutline | null {
  return useStore(useSession().runs.view, unfinished);
}

/** The same, for a component that should not render at each step. */
export function useUnfinishedRunId(): string | null {
  return useStore(useSession().runs.view, (view) => unfinished(view)?.plan.id ?? null);
}

/** Whether it is the latest of the robot's runner, and that is heard. */
export function useIsRunOnRobot(id: string): boolean {
  return useStore(
    useSession().runs.view,
    (view) => view?.outline.plan.id === id && view.outline.place.kind === 'robot',
  );
}

/** Renders its component several times a second, so keep that small. */
export function useRunProgress(): RunProgress | null {
  return useStore(useSession().runs.view, (view) => view?.progress ?? null);
}

/** What the step under way is doing. */
export function useAttemptActivity(): RunProgress['activity'] {
  return useStore(useSession().runs.view, (view) => view?.progress.activity ?? null);
}

/** The time by the run's own clock, refreshed at this period. */
export function useRunNow(periodMs: number): number {
  return useNow(periodMs, useSession().runs.now);
}

export function useRunTrail(): readonly Point[] {
  return useStore(useSession().runs.trail);
}

export function useTravel(): Travel {
  return useStore(useSession().routes.travel);
}
