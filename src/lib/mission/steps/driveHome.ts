/* The drive to a Home that is no dock. A robot that is plugged in there is left where it is. */
import type { StepContext, StepKind } from './stepKind';
import { waypointKind } from './waypoint';
import { distanceM } from '../../base/geometry/pose';
import type { StepOf } from '../../model/mission';
import { poseOf } from '../../robot/localization/localization';
import { isPluggedIn } from '../../robot/power/powerState';

function isPluggedInThere(step: StepOf<'waypoint'>, { robot }: StepContext): boolean {
  const pose = poseOf(robot.localization.estimate.getState());
  const isThere = pose !== null && distanceM(pose, step.pose) <= robot.profile.arrivalToleranceM;
  return isThere && isPluggedIn(robot.power.state.getState().supply);
}

export const driveHomeKind: StepKind<StepOf<'waypoint'>> = {
  ...waypointKind,
  perform: async (step, context) =>
    isPluggedInThere(step, context)
      ? { kind: 'succeeded', message: 'Already there' }
      : waypointKind.perform(step, context),
};
