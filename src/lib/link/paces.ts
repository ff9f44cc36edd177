import type { Clock } from '../base/time/clock';

const WINDOW_MS = 60_000;
/** Leaves room, under 30 a minute, for the subscribes that a capture or a dip cannot do without. */
const MOST_BEFORE_SPEEDING_UP = 12;
/** Captures can use up those for a whole run, so each topic may speed up this often regardless. */
const OWN_TURN_MS = 20_000;

/** The pace found for each topic, which outlives its sockets, and what finding them has cost. */
export class Paces {
  readonly gapsMs = new Map<string, number>();
  private readonly turnTakenAtMs = new Map<string, number>();
  private subscribedAtMs: number[] = [];

  constructor(private readonly clock: Clock) {}

  /** Each subscribe is a line on the robot's console, and work for a bridge that others share. */
  noteSubscribe(): void {
    this.subscribedAtMs = [...this.subscribedAtMs, this.clock.uptimeMs()].slice(
      -MOST_BEFORE_SPEEDING_UP,
    );
  }

  /** Whether the topic may subscribe again for a quicker pace. A yes must be acted on. */
  claimSpeedUp(topic: string): boolean {
    const nowMs = this.clock.uptimeMs();
    const oldestMs = this.subscribedAtMs.at(-MOST_BEFORE_SPEEDING_UP) ?? -Infinity;
    if (nowMs - oldestMs > WINDOW_MS) return true;
    if (nowMs - (this.turnTakenAtMs.get(topic) ?? -Infinity) < OWN_TURN_MS) return false;
    this.turnTakenAtMs.set(topic, nowMs);
    return true;
  }
}
