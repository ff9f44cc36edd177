import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { check, lock } from 'proper-lockfile';

/** Its holder touches it each second, so that one left by a kill goes stale. */
const TIMING = { update: 1000, stale: 10_000 };
const LOOK_PERIOD_MS = 200;

/** Gives what releases it. It waits out a lock that nobody touches, and refuses a live one. */
export async function lockFolder(
  folder: string,
  onLost: (error: Error) => void,
): Promise<() => Promise<void>> {
  const options = { ...TIMING, lockfilePath: join(folder, 'lock') };
  const touchedAt = (): number | undefined =>
    statSync(options.lockfilePath, { throwIfNoEntry: false })?.mtimeMs;
  const taken = new Error('Another run is using this folder.');
  const firstTouchedAt = touchedAt();
  while (await check(folder, options)) {
    await setTimeout(LOOK_PERIOD_MS);
    if (touchedAt() !== firstTouchedAt) throw taken;
  }
  return lock(folder, { ...options, onCompromised: onLost }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ELOCKED' ? taken : error;
    },
  );
}
