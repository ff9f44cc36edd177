import { followBattery } from './battery';
import { followLaser } from './laser';
import { followPlan } from './plan';
import type { Sensors } from './sensors';
import type { Live } from '../../base/live';
import type { FramedLocalization } from '../localization/createLocalization';
import type { NavGoal } from '../motion/motion';
import type { PartContext } from '../robot';

export function createSensors(
  context: PartContext,
  { localization, goal }: { localization: FramedLocalization; goal: Live<NavGoal | null> },
): Sensors {
  return {
    ...followLaser(context, localization),
    plan: followPlan(context, localization, goal),
    battery: followBattery(context),
  };
}
