import { useEffect, useState } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import type { HealthReport } from '@/lib/robot/health/health';
import { watchHealth } from '@/lib/robot/health/watchHealth';
import type { Robot } from '@/lib/robot/robot';

/** Questions the robot for as long as the caller is shown. */
export function useHealth(robot: Robot): HealthReport | null {
  const [report, setReport] = useState<HealthReport | null>(null);
  useEffect(() => watchHealth(robot, systemClock, setReport), [robot]);
  return report;
}
