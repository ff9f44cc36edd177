/* A computer without a battery for its clock boots in 1970, or at the time when it was switched off. */
import { execFile } from 'node:child_process';
import { uptime } from 'node:os';
import { promisify } from 'node:util';

import type { Clock } from '@/lib/base/time/clock';
import { sleep } from '@/lib/base/time/waiting';

const EARLIEST = Date.UTC(2025, 0, 1);
/** A robot may have no network, and then goes by the time that it has. */
const SYNCED_WITHIN_SEC = 120;
const LOOK_MS = 1000;

/** False on a system that has no systemd to ask. */
async function isSyncDue(): Promise<boolean> {
  if (uptime() > SYNCED_WITHIN_SEC) return false;
  return promisify(execFile)('timedatectl', ['show'], { timeout: 5000 }).then(
    ({ stdout }) => /^NTP=yes$/m.test(stdout) && /^NTPSynchronized=no$/m.test(stdout),
    () => false,
  );
}

export async function waitForClock(
  clock: Clock,
  signal: AbortSignal,
  onWait: () => void,
): Promise<void> {
  const isUnset = async (): Promise<boolean> => clock.now() < EARLIEST || isSyncDue();
  if (!(await isUnset())) return;
  onWait();
  while ((await sleep(clock, LOOK_MS, signal)) && (await isUnset()));
}
