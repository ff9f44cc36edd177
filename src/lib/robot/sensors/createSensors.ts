import { followBattery } from './battery';
import { followLaser } from './laser';
import { followPlan } from './plan';
import type { Sensors } from './sensors';
import type { Live } from '../../base/live';
import type { FramedLocalization } from '../localization/createLocalization';
import type { NavGoal } from '../motion/motion';
import type { Planner } from '../planner';
import type { PartContext } from '../robot';

export function createSensors(
  context: PartContext,
  {
    localization,
    goal,
    planner,
  }: {
    localization: FramedLocalization;
    goal: Live<NavGoal | null>;
    planner: Pick<Planner, 'wasJustAsked'>;
  },
): Sensors {
  return {
    ...followLaser(context, localization),
    plan: followPlan(context, localization, goal, planner),
    battery: followBattery(context),
  };
}
