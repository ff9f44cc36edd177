import type { Clock } from './clock';
import { sleep } from './waiting';

/** Long work awaits this between its steps, with how much is done from 0 to 1. It ends by rejecting. */
export type OnProgress = (fraction: number) => Promise<void>;

const REPORT_PERIOD_MS = 50;

/** Reports now and then, and lets the screen draw and take touches each time. */
export function paced(clock: Clock, report: OnProgress): OnProgress {
  let lastAtMs = -Infinity;
  return async (fraction) => {
    if (clock.uptimeMs() - lastAtMs < REPORT_PERIOD_MS) return;
    await sleep(clock, 0);
    await report(fraction);
    lastAtMs = clock.uptimeMs();
  };
}
