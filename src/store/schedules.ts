import { useStore } from 'zustand';

import type { ScheduleEntry } from '@/lib/session/unattended/scheduleStore';
import { nextScheduled } from '@/lib/session/unattended/scheduler';

import { useMissionSummaries } from './missions';
import { useSession } from './session';

export function useScheduleOf(missionId: string): ScheduleEntry | undefined {
  return useStore(useSession().runs.schedules, (entries) =>
    entries.find((entry) => entry.missionId === missionId),
  );
}

/** On this device, which then has to stay awake. */
export function useIsArmed(): boolean {
  return useStore(useSession().scheduler.entries, (entries) => nextScheduled(entries) !== null);
}

export interface NextStart {
  missionId: string;
  missionName: string;
  at: number;
}

export function useNextStart(): NextStart | null {
  const next = nextScheduled(useStore(useSession().runs.schedules));
  const mission = useMissionSummaries().data?.find(({ id }) => id === next?.missionId);
  return (
    next && {
      missionId: next.missionId,
      missionName: mission?.name ?? '',
      at: next.owedAt ?? next.nextAt,
    }
  );
}
