import type { Unsubscribe } from '../../base/time/clock';
import type { Sample } from '../graph/topic';
import type { Timers } from '../timers';
import type { Subscribe } from './operations';

/** A bridge counts its first gap from the robot's boot, so a long enough throttle passes nothing. */
const ROBOT_UPTIME_MS = 3_600_000;

/** One socket's hold on one topic. Of several requests, the most demanding settings win. */
export class Subscription {
  readonly requests = new Map<Subscribe['id'], Subscribe>();
  private queue: Sample[] = [];
  private sentMs: number;
  private cancelWait: Unsubscribe | null = null;

  constructor(
    private readonly timers: Timers,
    private readonly send: (sample: Sample, compressions: string[]) => void,
  ) {
    this.sentMs = timers.nowMs - ROBOT_UPTIME_MS;
  }

  /** `throttle_rate` is a least gap. Without a queue, what comes sooner is dropped. */
  readonly offer = (sample: Sample): void => {
    const queueLength = this.least('queue_length');
    if (this.queue.length === 0 && this.waitMs() <= 0) return this.emit(sample);
    if (queueLength === 0) return;
    this.queue = [...this.queue, sample].slice(-queueLength);
    this.drainLater();
  };

  close(): void {
    this.cancelWait?.();
  }

  private drainLater(): void {
    this.cancelWait ??= this.timers.after(this.waitMs(), () => {
      this.cancelWait = null;
      this.emit(this.queue.shift()!);
      if (this.queue.length > 0) this.drainLater();
    });
  }

  private emit(sample: Sample): void {
    this.sentMs = this.timers.nowMs;
    const compressions = [...this.requests.values()].map(({ compression }) => compression);
    this.send(sample, compressions);
  }

  private waitMs(): number {
    return this.sentMs + this.least('throttle_rate') - this.timers.nowMs;
  }

  private least(setting: 'throttle_rate' | 'queue_length'): number {
    return Math.min(...[...this.requests.values()].map((request) => request[setting]));
  }
}
