import { followLaser, type Laser } from './laser';
import { followPlan } from './plan';
import type { Point } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { FramedLocalization } from '../localization/localization';
import type { NavGoal } from '../motion/motion';
import type { PartContext } from '../partContext';
import type { Planner } from '../planner';

/** Points are in the map frame. All of these empty when their data stops or the link is lost. */
export interface Sensors extends Laser {
  /** Emptied when the goal ends, which Nav2 does not do. */
  plan: Live<readonly Point[]>;
}

interface SensorParts {
  localization: FramedLocalization;
  goal: Live<NavGoal | null>;
  planner: Pick<Planner, 'wasJustAsked'>;
}

export function createSensors(
  context: PartContext,
  { localization, goal, planner }: SensorParts,
): Sensors {
  return {
    ...followLaser(context, localization),
    plan: followPlan(context, localization, goal, planner),
  };
}
