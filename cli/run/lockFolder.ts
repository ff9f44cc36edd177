import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { check, lock } from 'proper-lockfile';

/** Its holder touches it each second, so that one left by a kill goes stale. */
const TIMING = { update: 1000, stale: 10_000 };
const LOOK_PERIOD_MS = 200;

/** Gives what releases it. It waits out a lock that nobody touches, and refuses a live one. */
export async function lockFolder(
  folder: string,
  signal: AbortSignal,
  onLost: (error: Error) => void,
): Promise<() => Promise<void>> {
  const options = { ...TIMING, lockfilePath: join(folder, 'lock') };
  const touchedAt = (): number | undefined =>
    statSync(options.lockfilePath, { throwIfNoEntry: false })?.mtimeMs;
  const taken = new Error('Another run is using this folder.');
  const [firstTouchedAt, firstSeenMs] = [touchedAt(), performance.now()];
  while (await check(folder, options)) {
    await setTimeout(LOOK_PERIOD_MS);
    if (signal.aborted) throw new Error('It was stopped before it began.');
    if (touchedAt() !== firstTouchedAt) throw taken;
    // After a power cut the clock may be behind the lock's date, so its age is also measured here.
    if (performance.now() - firstSeenMs > TIMING.stale)
      rmSync(options.lockfilePath, { recursive: true, force: true });
  }
  return lock(folder, { ...options, onCompromised: onLost }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? taken : error;
    },
  );
}
