import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import { nextScheduled } from '@/lib/session/unattended/scheduler';
import { useOverlay } from '@/store/overlays';
import { useUnfinishedRunId } from '@/store/run';
import { useSession } from '@/store/session';
import { idleMs, noteUse } from '@/store/standby';
import { showToast } from '@/store/toasts';

const STANDBY_AFTER_MS = 3 * 60_000;
const LOOK_MS = 5000;

/** Puts an app that is left alone on standby, and says when the last schedule goes off. */
export function WhileArmed(): null {
  const { busy, scheduler } = useSession();
  const isOnStandby = usePathname() === '/standby';
  // Watching a run takes no touch.
  const hasRun = useUnfinishedRunId() !== null;
  useEffect(() => {
    if (isOnStandby || hasRun) return;
    noteUse();
    return systemClock.every(LOOK_MS, () => {
      if (useOverlay.getState().overlay || busy.getState() !== null) noteUse();
      else if (idleMs() > STANDBY_AFTER_MS) router.push('/standby');
    });
  }, [busy, isOnStandby, hasRun]);
  useEffect(
    () =>
      scheduler.entries.subscribe((entries) => {
        if (!nextScheduled(entries)) showToast({ text: 'The schedule is off', tone: 'warning' });
      }),
    [scheduler],
  );
  return null;
}
