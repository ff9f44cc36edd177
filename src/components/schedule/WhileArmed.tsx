import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import { nextScheduled } from '@/lib/session/scheduler';
import { useOverlay } from '@/store/overlays';
import { useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

const DIM_AFTER_MS = 3 * 60_000;
const LOOK_MS = 5000;

let usedAtMs = 0;

/** For the root view. It sees each touch begin, and takes none. */
export function noteTouch(): boolean {
  usedAtMs = systemClock.uptimeMs();
  return false;
}

/** Dims an app that is left alone, and says when the last schedule goes off. */
export function WhileArmed(): null {
  const { busy, scheduler } = useSession();
  const isDim = usePathname() === '/standby';
  useEffect(() => {
    if (isDim) return;
    noteTouch();
    return systemClock.every(LOOK_MS, () => {
      const isInUse = useOverlay.getState().overlay || ![null, 'run'].includes(busy.getState());
      if (isInUse) noteTouch();
      else if (systemClock.uptimeMs() - usedAtMs > DIM_AFTER_MS) router.push('/standby');
    });
  }, [busy, isDim]);
  useEffect(
    () =>
      scheduler.entries.subscribe((entries) => {
        if (!nextScheduled(entries)) showToast({ text: 'The schedule is off', tone: 'warning' });
      }),
    [scheduler],
  );
  return null;
}
