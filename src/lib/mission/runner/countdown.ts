/* The warning before the robot sets off by itself. */
import { type Preemption, onPreemption } from './preemption';
import { createLive, type Live } from '../../base/live';
import type { Clock } from '../../base/time/clock';
import { firstValue } from '../../base/time/waiting';
import type { Robot } from '../../robot/robot';

export const COUNTDOWN_MS = 10_000;

export type CountdownEnd = 'passed' | 'canceled' | 'withdrawn' | 'otherDriver' | Preemption;

export interface Counting {
  /** Such as "Gauge round starts". */
  what: string;
  endsAtUptimeMs: number;
  cancel(): void;
}

export interface Countdown {
  shown: Live<Counting | null>;
  run(what: string, signal: AbortSignal): Promise<CountdownEnd>;
}

export function createCountdown(robot: Robot, clock: Clock): Countdown {
  const shown = createLive<Counting | null>(null);
  return {
    shown,
    async run(what, signal) {
      // Stop also withdraws the start, and is the better reason to give.
      let preemption: Preemption | undefined;
      const end = await firstValue<CountdownEnd>(clock, { signal }, (report) => {
        const endsAtUptimeMs = clock.uptimeMs() + COUNTDOWN_MS;
        const counting = { what, endsAtUptimeMs, cancel: () => report('canceled') };
        const stops = [
          onPreemption(robot, (cause) => report((preemption = cause))),
          // The checks before and after could both fall between another client's goals.
          robot.motion.mover.subscribe((now) => now === 'externalGoal' && report('otherDriver')),
          clock.after(COUNTDOWN_MS, () => report('passed')),
        ];
        shown.set(counting);
        return () => {
          stops.forEach((stop) => stop());
          if (shown.getState() === counting) shown.set(null);
        };
      });
      return end ?? preemption ?? 'withdrawn';
    },
  };
}
