import { useEffect, useState } from 'react';

import { systemClock } from '@/lib/base/time/clock';

/** The time, refreshed at this period. Keep it in a small component. */
export function useNow(periodMs: number, readClock = systemClock.now): number {
  const [now, setNow] = useState(readClock);
  useEffect(() => systemClock.every(periodMs, () => setNow(readClock())), [periodMs, readClock]);
  return now;
}
