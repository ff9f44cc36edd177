import { type ReactNode, useEffect } from 'react';
import { useStore } from 'zustand';

import { systemClock } from '@/lib/base/time/clock';
import type { Counting } from '@/lib/mission/runner/countdown';
import { alertOperator } from '@/platform/alerts';
import { useSession } from '@/store/session';
import { useNow } from '@/store/useNow';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const SOUND_EVERY_MS = 3000;

function Counter({ what, endsAtUptimeMs, cancel }: Counting): ReactNode {
  const nowMs = useNow(250, systemClock.uptimeMs);
  useEffect(() => {
    const sound = (): void => void alertOperator('trouble');
    sound();
    return systemClock.every(SOUND_EVERY_MS, sound);
  }, []);
  const leftSec = Math.max(1, Math.ceil((endsAtUptimeMs - nowMs) / 1000));
  return (
    <Notice testID="countdown" tone="warning" text={`${what} in ${leftSec} s`}>
      <Button label="Cancel" variant="danger" testID="countdown-cancel" onPress={cancel} />
    </Notice>
  );
}

/** The robot is about to set off by itself. */
export function CountdownNotice(): ReactNode {
  const counting = useStore(useSession().runs.countdown);
  return counting && <Counter {...counting} />;
}
