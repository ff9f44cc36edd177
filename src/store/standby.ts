import { create } from 'zustand';

import { systemClock } from '@/lib/base/time/clock';

/** How far what is lit has drifted, in points, so that it burns into no screen. Null unless standby is dim. */
export const useDimDrift = create<{ x: number; y: number } | null>(() => null);

let usedAtMs = 0;

export const idleMs = (): number => systemClock.uptimeMs() - usedAtMs;

/** For the root view. It sees each touch begin, and takes none. */
export function noteUse(): boolean {
  usedAtMs = systemClock.uptimeMs();
  useDimDrift.setState(null, true);
  return false;
}
