import type { Storage } from '@/lib/db/storage';

import { type Session, sessionStore } from './session';
import { attempt } from './toasts';

const LOOK_EVERY_MS = 3000;

function isAtRest({ robot: { motion }, isBusy }: Session): boolean {
  const { linear, angular } = motion.velocity.getState();
  return !isBusy() && linear === 0 && angular === 0 && motion.stopState.getState() === 'idle';
}

/** Upkeep shares its thread with velocity and Stop, so it waits until nothing is being commanded. */
export function tidyWhileAtRest({ db, clock }: Storage): void {
  clock.every(LOOK_EVERY_MS, () => {
    const { session } = sessionStore.getState();
    if (!session || isAtRest(session)) void attempt('tidy the stored data', db.tidy);
  });
}
