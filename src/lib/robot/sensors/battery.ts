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

export function followBattery(context: PartContext): Live<Battery | null> {
  const { profile } = context;
  const battery = createExpiring<Battery | null>(context, null);
  let percentPerUnit = 100;

  const topic = inNamespace(profile, profile.batteryTopic);
  const throttleMs = THROTTLE_MS;
  listenTo(context, { topic, type: BATTERY_TYPE, delivery: 'stream', throttleMs }, (message) => {
    const { data } = batterySchema.safeParse(message);
    if (!data || (data.charge === null && data.volts === null)) return;
    const { charge, volts, isCharging } = data;
    if (charge !== null && charge > LARGEST_FRACTION) percentPerUnit = 1;
    const percent = charge === null ? null : Math.min(100, Math.round(charge * percentPerUnit));
    battery.set({ percent, volts, isCharging }, LIFETIME_MS);
  });

  return battery.value;
}
