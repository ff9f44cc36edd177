import type { Clock } from '../../base/time/clock';
import type { LastSeen } from '../../db/runRecords';

/** Tells the time of day without the jumps of the phone's clock, so that every span is true. */
export interface RunClock extends Clock {
  seen(): LastSeen;
  /** Steady time can stand still while the phone sleeps, so such a gap is taken from its clock. */
  catchUp(since: LastSeen): void;
}

export function createRunClock(clock: Clock, since: LastSeen): RunClock {
  let offsetMs = since.at - clock.uptimeMs();
  const now = (): number => Math.round(offsetMs + clock.uptimeMs());
  function catchUp({ at, wallAt }: LastSeen): void {
    offsetMs += Math.max(0, at + (clock.now() - wallAt) - now());
  }
  catchUp(since);
  return {
    now,
    uptimeMs: () => clock.uptimeMs(),
    after: (delayMs, action) => clock.after(delayMs, action),
    every: (periodMs, action) => clock.every(periodMs, action),
    seen: () => ({ at: now(), wallAt: clock.now() }),
    catchUp,
  };
}
