import { useEffect, useState } from 'react';

import { systemClock } from '@/lib/base/time/clock';
import type { RobotProfile } from '@/lib/model/profile';
import { type Glance, glanceAt } from '@/lib/session/glance';
import { dial } from '@/platform/dial';
import { keyValues } from '@/platform/keyValues';

/** Looks in on a robot that is not in use, for as long as the component shows. */
export function useGlance(profile: RobotProfile): Glance {
  const [glance, onGlance] = useState<Glance>({ kind: 'asking' });
  useEffect(() => glanceAt({ profile, keyValues, dial, clock: systemClock, onGlance }), [profile]);
  return glance;
}
