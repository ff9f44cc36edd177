import type { Unsubscribe, Clock } from '../base/time/clock';

const FIRST_DELAY_MS = 1000;
const FIRST_DELAY_IN_ERROR_MS = 8000;
const LONGEST_DELAY_MS = 10_000;
const FAILURES_TO_ERROR = 3;

/** When to dial again: after 1, 2 and 4 s, then only while something needs the link. */
export class Backoff {
  private failures = 0;
  private delayMs = FIRST_DELAY_MS;
  private cancelWait: Unsubscribe | undefined;
  private isResting = false;

  constructor(
    private readonly clock: Clock,
    private readonly dial: () => void,
    private readonly isNeeded: () => boolean,
  ) {}

  get hasGivenUp(): boolean {
    return this.failures >= FAILURES_TO_ERROR;
  }

  reset(): void {
    this.cancel();
    this.failures = 0;
    this.delayMs = FIRST_DELAY_MS;
  }

  /** Losing a link that worked is not a failed dial. */
  schedule(after: 'failure' | 'loss'): void {
    if (after === 'failure') this.failures++;
    if (this.hasGivenUp) this.delayMs = Math.max(this.delayMs, FIRST_DELAY_IN_ERROR_MS);
    this.isResting = this.hasGivenUp && !this.isNeeded();
    if (this.isResting) return;
    this.cancelWait = this.clock.after(this.delayMs, () => {
      this.isResting = this.hasGivenUp && !this.isNeeded();
      if (!this.isResting) this.dial();
    });
    this.delayMs = Math.min(this.delayMs * 2, LONGEST_DELAY_MS);
  }

  /** Call it when the link becomes needed. */
  wake(): void {
    if (!this.isResting) return;
    this.isResting = false;
    this.dial();
  }

  cancel(): void {
    this.cancelWait?.();
    this.isResting = false;
  }
}
