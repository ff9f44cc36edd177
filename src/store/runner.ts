/* The runner on the robot's computer, as this device stands with it. */
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { systemClock } from '@/lib/base/time/clock';
import { SILENT_AFTER_MS } from '@/lib/onboard/runnerState';
import { isJoined, type RunnerStanding } from '@/lib/session/onboard/runnerLink';
import type { SyncStatus } from '@/lib/session/onboard/sync/sync';

import { useIsConnected, useSession } from './session';

export function useRunnerStanding(): RunnerStanding {
  return useStore(useSession().runnerLink.standing);
}

/** Whether the robot keeps this device's schedules, heard or not. */
export function useHasJoinedRunner(): boolean {
  return isJoined(useRunnerStanding());
}

/** Without a link the badge says enough, and with a new one a runner takes a moment to be heard. */
export function useIsRunnerMissed(): boolean {
  const isConnected = useIsConnected();
  const [hasListened, setHasListened] = useState(false);
  useEffect(() => {
    if (!isConnected) return;
    const cancel = systemClock.after(SILENT_AFTER_MS, () => setHasListened(true));
    return () => {
      cancel();
      setHasListened(false);
    };
  }, [isConnected]);
  return useRunnerStanding().kind === 'silent' && hasListened;
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSession().sync.status);
}

export function useIsUnsent(missionId: string): boolean {
  return useStore(useSession().sync.unsentMissionIds, (ids) => ids.includes(missionId));
}
