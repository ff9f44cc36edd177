import { useEffect, useMemo } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import { createStickHold, type StickHold, type StickMode } from '@/lib/robot/stickHold';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';

const SLOW_SHARE = 0.4;

function readMode(isHolonomic: boolean): StickMode {
  const { isDrivingSlowly, isStrafing } = usePreferences.getState();
  return { speedShare: isDrivingSlowly ? SLOW_SHARE : 1, isStrafing: isHolonomic && isStrafing };
}

/** A hold on the stick that lets go when its control is disabled or leaves the screen. */
export function useStickHold(isEnabled: boolean): StickHold {
  const { motion, profile } = useSession().robot;
  const hold = useMemo(
    () => createStickHold(motion, systemClock, () => readMode(profile.isHolonomic)),
    [motion, profile],
  );
  useEffect(() => hold.end, [hold, isEnabled]);
  return hold;
}
