import type { Clock } from '@/lib/base/time/clock';

interface Timer {
  dueMs: number;
  action: () => void;
  periodMs?: number;
}

/** Lets every promise chain that can go on do so. */
export const settle = () => new Promise<void>((resolve) => setImmediate(resolve));

/** A clock that moves only when told to. */
export class ManualClock implements Clock {
  private elapsedMs = 0;
  private timers = new Set<Timer>();

  constructor(private startedAt = Date.UTC(2027, 0, 6, 1, 0, 0)) {}

  now = () => this.startedAt + Math.round(this.elapsedMs);
  uptimeMs = () => this.elapsedMs;
  after = (delayMs: number, action: () => void) =>
    this.add({ dueMs: this.elapsedMs + Math.max(0, delayMs), action });
  every = (periodMs: number, action: () => void) =>
    this.add({ dueMs: this.elapsedMs + periodMs, action, periodMs });

  get pendingTimers() {
    return this.timers.size;
  }

  /** Sets the wall time forward or back, as a phone does when it syncs. */
  jump(byMs: number) {
    this.startedAt += byMs;
  }

  /** Runs the timers that fall due, in order, letting promises settle after each. */
  async advance(durationMs: number) {
    const endMs = this.elapsedMs + durationMs;
    await settle();
    while (this.runNext(endMs)) await settle();
    this.elapsedMs = endMs;
  }

  /** Advances until the condition holds, and throws where it does not within the limit. */
  async advanceUntil(condition: () => unknown, limitMs = 60_000) {
    const endMs = this.elapsedMs + limitMs;
    await settle();
    while (!condition()) {
      if (!this.runNext(endMs)) throw new Error(`Not within ${limitMs} ms: ${String(condition)}`);
      await settle();
    }
  }

  /** Advances until the promise settles, and returns it. */
  async advanceThrough<T>(promise: Promise<T>, limitMs?: number) {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.advanceUntil(() => isSettled, limitMs);
    return promise;
  }

  private add(timer: Timer) {
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  }

  private runNext(endMs: number) {
    let next: Timer | undefined;
    for (const timer of this.timers) if (!next || timer.dueMs < next.dueMs) next = timer;
    if (!next || next.dueMs > endMs) return false;
    this.elapsedMs = next.dueMs;
    if (next.periodMs === undefined) this.timers.delete(next);
    else next.dueMs += next.periodMs;
    next.action();
    return true;
  }
}
