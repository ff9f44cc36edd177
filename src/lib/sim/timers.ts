import type { Unsubscribe, Clock } from '../base/time/clock';

/** A real timer that is set for longer than this fires at once. */
const LONGEST_DELAY_MS = 2 ** 31 - 1;

/** A clock whose timers can all be ended at once. */
export class Timers {
  private readonly pending = new Set<Unsubscribe>();
  private isClosed = false;

  constructor(private readonly clock: Clock) {}

  get nowMs(): number {
    return this.clock.uptimeMs();
  }

  after(delayMs: number, action: () => void): Unsubscribe {
    const cancel = this.track(() =>
      this.clock.after(Math.min(delayMs, LONGEST_DELAY_MS), () => {
        cancel();
        action();
      }),
    );
    return cancel;
  }

  /** Ticks on a beat of its own, as a sensor does, whenever it was asked. */
  atRate(hz: number, action: () => void): Unsubscribe {
    const periodMs = 1000 / hz;
    let cancel = this.after(periodMs - (this.nowMs % periodMs), () => {
      cancel = this.track(() => this.clock.every(periodMs, action));
      action();
    });
    return () => cancel();
  }

  close(): void {
    this.isClosed = true;
    for (const cancel of this.pending) cancel();
  }

  private track(start: () => Unsubscribe): Unsubscribe {
    if (this.isClosed) return () => {};
    const stop = start();
    const cancel = (): void => {
      this.pending.delete(cancel);
      stop();
    };
    this.pending.add(cancel);
    return cancel;
  }
}
