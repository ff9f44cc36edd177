import { usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useRobotValue, useSession } from './session';

/** Keeps the robot from dozing while the caller can be seen. Some screens stay mounted under standby. */
export function useLivePose(): void {
  const { doze } = useSession().robot;
  const isOnStandby = usePathname() === '/standby';
  const isSeen = useRobotValue((robot) => robot.isInForeground) && !isOnStandby;
  useEffect(() => (isSeen ? doze.keepAwake() : undefined), [doze, isSeen]);
}
