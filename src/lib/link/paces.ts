import type { Clock } from '../base/time/clock';

const WINDOW_MS = 60_000;
/** Leaves room, under 30 a minute, for the subscribes that a capture or a dip cannot do without. */
const MOST_BEFORE_SPEEDING_UP = 12;

/** The pace found for each topic, which outlives its sockets, and what finding them has cost. */
export class Paces {
  readonly gapsMs = new Map<string, number>();
  private subscribedAtMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  /** Each subscribe is a line on the robot's console, and work for a bridge that others share. */
  noteSubscribe(): void {
    this.subscribedAtMs = [...this.subscribedAtMs, this.clock.uptimeMs()].slice(
      -MOST_BEFORE_SPEEDING_UP,
    );
  }

  get maySpeedUp(): boolean {
    const oldestMs = this.subscribedAtMs.at(-MOST_BEFORE_SPEEDING_UP) ?? -Infinity;
    return this.clock.uptimeMs() - oldestMs > WINDOW_MS;
  }
}
