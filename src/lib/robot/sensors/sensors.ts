import { followLaser } from './laser';
import { followPlan } from './plan';
import type { Point } from '../../base/geometry/pose';
import type { Live } from '../../base/live';
import type { FramedLocalization } from '../localization/localization';
import type { NavGoal } from '../motion/motion';
import type { Planner } from '../planner';
import type { PartContext } from '../robot';

/** Points are in the map frame. All of these empty when their data stops or the link is lost. */
export interface Sensors {
  /** Changes 10 times a second at most. */
  laser: Live<readonly Point[]>;
  /** Scans are arriving, whether or not they can be placed on the map. */
  isLaserHeard: Live<boolean>;
  /** The scan's frame where TF does not place it, so that it is drawn from the robot's centre. */
  unplacedLaserFrame: Live<string | null>;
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
