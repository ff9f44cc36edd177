import { useEffect, useState } from 'react';

import { systemClock } from '@/lib/base/time/clock';

/** The time, refreshed at this period. Keep it in a small component. */
export function useNow(periodMs: number): number {
  const [now, setNow] = useState(systemClock.now);
  useEffect(() => systemClock.every(periodMs, () => setNow(systemClock.now())), [periodMs]);
  return now;
}
