import { createExpiring } from './expiring';
import type { Battery } from './sensors';
import type { Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { BATTERY_TYPE, batterySchema } from '../../ros/sensorMessages';
import { listenTo } from '../listening';
import type { PartContext } from '../robot';

const THROTTLE_MS = 2000;
const LIFETIME_MS = 60_000;
/** The message says 0 to 1, but TurtleBot 3 sends 0 to 100. Both overshoot on a full battery. */
const LARGEST_FRACTION = 1.5;
/** A battery changes by less than this between two readings. */
const STEP_PERCENT = 5;

export function followBattery(context: PartContext): Live<Battery | null> {
  const { profile } = context;
  const battery = createExpiring<Battery | null>(context, null);
  let lastFraction: number | null = null;
  let lastPercent: number | null = null;

  /** A small number is a fraction, unless it follows on from percentages that were running out. */
  function percentOf(charge: number): number {
    const isNear = (last: number | null, by: number): boolean =>
      last !== null && Math.abs(charge - last) <= by;
    const isPercent =
      charge > LARGEST_FRACTION ||
      (isNear(lastPercent, STEP_PERCENT) && !isNear(lastFraction, STEP_PERCENT / 100));
    lastPercent = isPercent ? charge : null;
    if (!isPercent) lastFraction = charge;
    return Math.min(100, Math.round(isPercent ? charge : charge * 100));
  }

  const topic = inNamespace(profile, profile.batteryTopic);
  const throttleMs = THROTTLE_MS;
  listenTo(context, { topic, type: BATTERY_TYPE, delivery: 'stream', throttleMs }, (message) => {
    const { data } = batterySchema.safeParse(message);
    if (!data || (data.charge === null && data.volts === null)) return;
    const { charge, volts, isCharging } = data;
    const percent = charge === null ? null : percentOf(charge);
    battery.set({ percent, volts, isCharging }, LIFETIME_MS);
  });

  return battery.value;
}
