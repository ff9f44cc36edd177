/* Whether the robot is where a step expects it, and the run's to command. */
import { distanceM, offsetBetween, type Pose2D } from '../../base/geometry/pose';
import { formatDistance } from '../../base/text';
import { isOffPose } from '../../capture/photoMarks';
import type { PhotoWaypoint } from '../../model/photo';
import type { LivePose } from '../../robot/localization/localization';
import type { AttemptOutcome } from '../events';
import { stepAt, waypointIndexOf, waypointOf } from '../plan';
import type { Attempt, Run } from '../state';
import { kindOf } from '../steps/kinds';

/** The robot as it is seen now. */
export interface Sighting {
  estimate: LivePose | null;
  /** `unknown`: the wheels turn with no goal in sight, as they also do while the robot brakes. */
  driver: 'operator' | 'externalGoal' | 'unknown' | null;
  toleranceM: number;
}

export type ResumeQuestion =
  | { kind: 'leftWaypoint'; waypoint: PhotoWaypoint; hasOtherDriver: boolean }
  | { kind: 'otherDriver' };

export function isAtPose(pose: Pose2D | null, target: Pose2D | null): boolean {
  return pose !== null && target !== null && !isOffPose(offsetBetween(target, pose));
}

/** A Wait can do no harm. Before the first waypoint, only an action could take the robot from anyone. */
export function needsSighting({ plan }: Run, { index }: Attempt): boolean {
  const { type } = stepAt(plan, index);
  return (
    type === 'action' ||
    type === 'waypoint' ||
    (type !== 'wait' && waypointIndexOf(plan, index) !== null)
  );
}

/**
 * How far off its waypoint the robot is shown to be, other than by the run's own doing. A pose topic
 * is slow, so one that has only come nearer shows nothing.
 */
function strayedM({ plan, state }: Run, index: number, sighting: Sighting): number | null {
  const { estimate, toleranceM } = sighting;
  const target = waypointOf(plan, index)?.taughtPose;
  if (!estimate || !target || state.place !== 'atWaypoint') return null;
  const rest = state.restPose ?? target;
  const offM = distanceM(estimate.pose, target);
  const isShown = estimate.source === 'tf' || offM > distanceM(rest, target);
  return isShown && Math.min(offM, distanceM(estimate.pose, rest)) > toleranceM ? offM : null;
}

/** The last word before a step is sent, however the run came to it. */
export function objectionTo(run: Run, attempt: Attempt, sighting: Sighting): AttemptOutcome | null {
  const isLeg = stepAt(run.plan, attempt.index).type === 'waypoint';
  // The operator's own goal is theirs to give up, by resuming.
  const isDriven = sighting.driver !== null && !(isLeg && sighting.driver === 'operator');
  if (isDriven && !run.state.mayOverrule) {
    return { kind: 'held', reason: 'otherDriver', message: 'Held for another driver' };
  }
  if (isLeg || waypointIndexOf(run.plan, attempt.index) === null) return null;
  if (!sighting.estimate && run.state.wasTakenOver && run.state.place === 'atWaypoint') {
    return { kind: 'held', reason: 'leftWaypoint', message: 'The robot was driven meanwhile' };
  }
  const offM = strayedM(run, attempt.index, sighting);
  if (offM === null) return null;
  const message = `The robot is ${formatDistance(offM)} from its waypoint`;
  return { kind: 'held', reason: 'leftWaypoint', message };
}

/** The operator can be asked, so even a small move counts here. */
function waypointLeft(
  { plan, state }: Run,
  sighting: Sighting,
  isDriven: boolean,
): PhotoWaypoint | null {
  const nextStep = plan.mission.steps[state.index];
  if (!nextStep || nextStep.type === 'waypoint' || state.place === 'away') return null;
  const waypoint = waypointOf(plan, state.index);
  if (!waypoint || state.place === 'returning' || isDriven) return waypoint;
  const pose = sighting.estimate?.pose;
  const isThere = pose
    ? isAtPose(pose, state.restPose) || isAtPose(pose, waypoint.taughtPose)
    : !state.wasTakenOver;
  return isThere && strayedM({ plan, state }, state.index, sighting) === null ? null : waypoint;
}

export function resumeQuestion(run: Run, sighting: Sighting): ResumeQuestion | null {
  const { plan, state } = run;
  const { driver } = sighting;
  // What moves the robot then is the run's own step.
  const isMoving = state.attempt && kindOf(stepAt(plan, state.attempt.index)).canMoveRobot;
  if (state.status !== 'paused' || isMoving) return null;
  const hasOtherDriver =
    driver === 'externalGoal' || (driver !== null && state.pause?.reason === 'otherDriver');
  const waypoint = waypointLeft(run, sighting, hasOtherDriver || driver === 'operator');
  if (waypoint) return { kind: 'leftWaypoint', waypoint, hasOtherDriver };
  return hasOtherDriver ? { kind: 'otherDriver' } : null;
}
