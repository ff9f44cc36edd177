import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { HealthReport } from '@/lib/robot/health/health';

import { useSession } from './session';

/** Re-renders only when what `pick` gives changes, so pick a plain value where you can. */
export function useHealth<Picked>(pick: (report: HealthReport) => Picked): Picked {
  return useStore(useSession().health.report, pick);
}

/** The whole report. The robot is asked often for as long as the caller is shown. */
export function useHealthInView(): HealthReport {
  const { health, robot } = useSession();
  useEffect(() => health.lookClosely(), [health]);
  useEffect(() => robot.doze.keepAwake(), [robot]);
  return useStore(health.report);
}
