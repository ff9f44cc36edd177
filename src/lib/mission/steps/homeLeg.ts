/* The legs to and from Home. None moves a robot that is where the leg would leave it. */
import { dockKind, undockKind } from './docking';
import type { StepContext, StepKind } from './stepKind';
import { waypointKind } from './waypoint';
import { distanceM } from '../../base/geometry/pose';
import type { Home } from '../../model/home';
import type { StepOf } from '../../model/mission';
import { poseOf } from '../../robot/localization/localization';
import { isPluggedIn } from '../../robot/power/powerState';
import type { Robot } from '../../robot/robot';
import type { AttemptOutcome } from '../events';
import type { DockSign, HomeLeg } from '../homeLegs';

const BY_THE_DOCK_M = 1;
const ALREADY_HOME: AttemptOutcome = {
  kind: 'succeeded',
  message: 'Already there',
  wasSpared: true,
};

const isCharging = ({ power }: Robot): boolean => isPluggedIn(power.state.getState().supply);

export function seeDock(robot: Robot, home: Home | null): DockSign {
  if (!home || home.dock === 'none') return 'off';
  const pose = poseOf(robot.localization.estimate.getState());
  if (pose && distanceM(pose, home.pose) > BY_THE_DOCK_M) return 'off';
  return isCharging(robot) ? 'on' : 'maybe';
}

function isPluggedInAtHome({ robot, run: { plan } }: StepContext): boolean {
  const pose = poseOf(robot.localization.estimate.getState());
  if (!pose || !plan.home) return false;
  return isCharging(robot) && distanceM(pose, plan.home.pose) <= robot.profile.arrivalToleranceM;
}

const driveKind: StepKind<StepOf<'waypoint'>> = {
  ...waypointKind,
  perform: async (step, context) =>
    isPluggedInAtHome(context) ? ALREADY_HOME : waypointKind.perform(step, context),
};

export const HOME_LEG_KINDS: Record<HomeLeg['homeLeg'], StepKind> = {
  undock: undockKind,
  drive: driveKind,
  dock: dockKind,
};
