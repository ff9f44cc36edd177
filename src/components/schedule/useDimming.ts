import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { systemClock } from '@/lib/base/time/clock';
import { dimScreen } from '@/platform/brightness';
import { useOverlay } from '@/store/overlays';
import { useRobotValue, useSession } from '@/store/session';
import { idleMs, noteUse, useDimDrift } from '@/store/standby';

const DIM_AFTER_MS = 20_000;
const LOOK_MS = 10_000;
const DRIFT_PT = 4;
/** Radians a second. The two differ, so that the path covers a patch and not a line. */
const DRIFT_RATES = { x: 0.011, y: 0.017 };

function drift(): void {
  const seconds = idleMs() / 1000;
  const along = (rate: number): number => Math.round(DRIFT_PT * Math.sin(rate * seconds));
  useDimDrift.setState({ x: along(DRIFT_RATES.x), y: along(DRIFT_RATES.y) }, true);
}

/** Dims a standby screen that is left alone, but never while the robot moves or is about to. */
export function useDimming(): void {
  const { busy, runs } = useSession();
  const isAtRest = useStore(busy) === null;
  const isCounting = useStore(runs.countdown) !== null;
  const isOnScreen = useRobotValue((robot) => robot.isInForeground);
  const hasOverlay = useOverlay(({ overlay }) => Boolean(overlay));
  const mayDim = useIsFocused() && isOnScreen && isAtRest && !isCounting && !hasOverlay;
  useEffect(() => {
    if (!mayDim) return;
    noteUse();
    const stopLooking = systemClock.every(LOOK_MS, () => idleMs() >= DIM_AFTER_MS && drift());
    return () => {
      stopLooking();
      noteUse();
    };
  }, [mayDim]);
  const isDim = useDimDrift((now) => now !== null);
  useEffect(() => (isDim ? dimScreen() : undefined), [isDim]);
}
