/* Whether the robot is where a waypoint's steps expect it. */
import { offsetBetween, type Pose2D } from '../../base/geometry/pose';
import { isOffPose } from '../../capture/photoMarks';
import type { PhotoFiling, PhotoKind, PhotoWaypoint } from '../../model/photo';
import { type RunPlan, stepAt, waypointOf } from '../plan';
import type { Run } from '../state';

export function isAtPose(pose: Pose2D | null, target: Pose2D | null): boolean {
  return pose !== null && target !== null && !isOffPose(offsetBetween(target, pose));
}

/** The waypoint that the robot has been driven off while some of its steps remain. */
export function waypointLeft(
  { plan, state }: Run,
  robot: { pose: Pose2D | null; isDrivingElsewhere: boolean },
): PhotoWaypoint | null {
  const nextStep = plan.mission.steps[state.index];
  if (!nextStep || nextStep.type === 'waypoint' || state.place === 'away') return null;
  if (state.attempt?.isReturn) return null;
  const waypoint = waypointOf(plan, state.index);
  if (!waypoint || state.place === 'returning' || robot.isDrivingElsewhere) return waypoint;
  const isThere = robot.pose
    ? isAtPose(robot.pose, state.restPose) || isAtPose(robot.pose, waypoint.taughtPose)
    : !state.wasTakenOver;
  return isThere ? null : waypoint;
}

export function filingFor(plan: RunPlan, lap: number, index: number, kind: PhotoKind): PhotoFiling {
  const waypoint = waypointOf(plan, index);
  const step = stepAt(plan, index);
  return {
    kind: kind === 'notAtWaypoint' && !waypoint ? 'step' : kind,
    missionId: plan.missionId,
    runId: plan.id,
    lap,
    stepId: step.id,
    stepLabel: step.type === 'capture' ? step.label : '',
    waypoint,
  };
}
