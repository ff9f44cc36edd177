import type { Clock } from '../base/time/clock';

/** A phone that has asked nothing for this long has finished, or left. */
const QUIET_MS = 1000;
const TURN_MS = 4000;

/** Gives the function that tells whether the phone which is asking may have the lane now. */
export function createTurns(clock: Clock): (phone: string) => boolean {
  let turn = { phone: '', sinceMs: -Infinity, lastMs: -Infinity };
  return (phone) => {
    const nowMs = clock.uptimeMs();
    const isOver = nowMs - turn.lastMs > QUIET_MS || nowMs - turn.sinceMs > TURN_MS;
    if (phone === turn.phone) turn.lastMs = nowMs;
    else if (isOver) turn = { phone, sinceMs: nowMs, lastMs: nowMs };
    return phone === turn.phone;
  };
}
