import { useEffect, useMemo } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import { createStickHold, type StickHold } from '@/lib/robot/stickHold';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

const SLOW_SHARE = 0.4;

const speedShare = (): number => (usePreferences.getState().isDrivingSlowly ? SLOW_SHARE : 1);

/** A hold on the stick that lets go when its control is disabled or leaves the screen. */
export function useStickHold(isEnabled: boolean): StickHold {
  const { motion } = useSession().robot;
  const hold = useMemo(() => createStickHold(motion, systemClock, speedShare), [motion]);
  useEffect(() => hold.end, [hold, isEnabled]);
  return hold;
}
