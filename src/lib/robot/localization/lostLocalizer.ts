import { createLive, type Live } from '../../base/live';
import type { Clock } from '../../base/time/clock';

/** One standard deviation, so a variance of 4 m². */
const LOST_BEYOND_M = 2;
/** A single unsure report may be an outlier, or an old latched one, so they must span this long. */
const LOST_FOR_MS = 1000;
/** AMCL is silent while the robot stands, so a report grows old mostly by the robot's driving on. */
const OLD_AFTER = { ms: 5 * 60_000, m: 1 };

export interface LostWatch {
  isLost: Live<boolean>;
  /** Null for a report without a covariance, or for none at all. */
  hear(deviationM: number | null): void;
  age(movedSinceReportM: number): void;
}

/** A localizer is lost while its reports stay unsure, and the last of them is not old. */
export function watchForLost(clock: Clock): LostWatch {
  const isLost = createLive(false);
  let unsure: { firstMs: number; lastMs: number } | null = null;

  function hear(deviationM: number | null): void {
    const lastMs = clock.uptimeMs();
    const isUnsure = deviationM !== null && deviationM > LOST_BEYOND_M;
    unsure = isUnsure ? { firstMs: unsure?.firstMs ?? lastMs, lastMs } : null;
    isLost.set(unsure !== null && lastMs - unsure.firstMs >= LOST_FOR_MS);
  }

  return {
    isLost,
    hear,
    age(movedM) {
      if (unsure && (movedM > OLD_AFTER.m || clock.uptimeMs() - unsure.lastMs > OLD_AFTER.ms))
        hear(null);
    },
  };
}
