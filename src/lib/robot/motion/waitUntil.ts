import { firstValue } from '../../base/time/waiting';
import type { PartContext } from '../robot';

const LOOK_MS = 20;

/** For short waits on a condition that has many causes. Ends early when the robot closes. */
export async function waitUntil(
  { clock, closed }: PartContext,
  condition: () => boolean,
  timeoutMs: number,
): Promise<void> {
  if (condition()) return;
  await firstValue<true>(clock, { timeoutMs, signal: closed }, (report) =>
    clock.every(LOOK_MS, () => condition() && report(true)),
  );
}
