/* Whether the robot is still where a waypoint's steps expect it. */
import { distanceM, offsetBetween, type Pose2D } from '../../base/geometry/pose';
import { formatDistance } from '../../base/text';
import { isOffPose } from '../../capture/photoMarks';
import type { PhotoWaypoint } from '../../model/photo';
import type { AttemptOutcome } from '../events';
import type { Observation } from '../observation';
import { waypointOf } from '../plan';
import { presentStep, type Run } from '../state';
import { kindOf } from '../steps/kinds';

export function isAtPose(pose: Pose2D | null, target: Pose2D | null): boolean {
  return pose !== null && target !== null && !isOffPose(offsetBetween(target, pose));
}

/** The waypoint that the robot had reached, where the mission's next step is one of its steps. */
function waypointOwed({ plan, state }: Run): PhotoWaypoint | null {
  const { type = 'waypoint' } = plan.mission.steps[state.index] ?? {};
  return type === 'waypoint' || state.place === 'away' ? null : waypointOf(plan, state.index);
}

/**
 * How far off its waypoint the robot is shown to be, other than by the run's own doing. A pose topic
 * is slow, so one that has only come nearer shows nothing.
 */
function strayedM({ state }: Run, waypoint: PhotoWaypoint, seen: Observation): number | null {
  const { estimate, arrivalToleranceM } = seen;
  const target = waypoint.taughtPose;
  if (!estimate || !target) return null;
  const rest = state.restPose ?? target;
  const offM = distanceM(estimate.pose, target);
  const isShown = estimate.source === 'tf' || offM > distanceM(rest, target);
  return isShown && Math.min(offM, distanceM(estimate.pose, rest)) > arrivalToleranceM
    ? offM
    : null;
}

/** Holds a waypoint's step that would run somewhere else. */
export function holdIfElsewhere(run: Run, seen: Observation): AttemptOutcome | null {
  const waypoint = run.state.phase.kind === 'steps' && waypointOwed(run);
  if (!waypoint) return null;
  const held = { kind: 'held', reason: 'leftWaypoint' } as const;
  if (!seen.estimate && run.state.wasTakenOver)
    return { ...held, message: 'The robot was driven meanwhile' };
  const offM = strayedM(run, waypoint, seen);
  if (offM === null) return null;
  return { ...held, message: `The robot is ${formatDistance(offM)} from its waypoint` };
}

/** Whatever moves the robot is then the run's own step, which a pause has left to finish. */
export function isMovingItself(run: Run): boolean {
  return run.state.attempt !== null && kindOf(presentStep(run)).canMoveRobot;
}

/** The waypoint that a paused run could return to. That does no harm, so even a small move counts. */
export function waypointLeft(run: Run, seen: Observation): PhotoWaypoint | null {
  const { phase, restPose, wasTakenOver } = run.state;
  const waypoint = waypointOwed(run);
  if (!waypoint || isMovingItself(run)) return null;
  const isDriven = seen.driver === 'externalGoal' || seen.driver === 'operator';
  if (phase.kind !== 'steps' || isDriven) return waypoint;
  const pose = seen.estimate?.pose;
  const isThere = pose
    ? isAtPose(pose, restPose) || isAtPose(pose, waypoint.taughtPose)
    : !wasTakenOver;
  return isThere && strayedM(run, waypoint, seen) === null ? null : waypoint;
}
