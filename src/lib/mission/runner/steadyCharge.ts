import { createLive, type Live } from '../../base/live';
import type { Battery } from '../../robot/sensors/sensors';

/** The middle one of the last three readings, so that one wild reading changes nothing. */
export function followSteadyCharge(battery: Live<Battery | null>): Live<number | null> {
  const steady = createLive<number | null>(null);
  let latest: number[] = [];
  battery.subscribe((reading) => {
    const percent = reading?.percent ?? null;
    latest = percent === null ? [] : [...latest.slice(-2), percent];
    steady.set(latest.length < 3 ? null : ([...latest].sort((a, b) => a - b)[1] ?? null));
  });
  return steady;
}
