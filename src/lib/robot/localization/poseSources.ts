import type { Lookup } from '../../base/geometry/frameTree';
import type { Pose2D } from '../../base/geometry/pose';
import { poseOfTransform } from '../../base/geometry/transform';
import { inNamespace, type RobotProfile } from '../../model/profile';
import type { PoseReport } from '../../ros/poseMessages';

/** AMCL reports every 0.25 m and slam_toolbox every 0.5 m, so past this the topic has stopped. */
const MAX_UNREPORTED_TRAVEL_M = 2;

/** One standard deviation of the position, as an ellipse. */
export interface Uncertainty {
  majorM: number;
  minorM: number;
  angleRad: number;
}

export interface Evidence {
  robotOnMap: Lookup | null;
  /** The pose topic's last message. It does not age, since a parked robot sends no other. */
  reported: Pose2D | null;
  /** How far odometry has moved since that message. */
  movedM: number;
}

export type Finding = { pose: Pose2D; source: 'tf' | 'poseTopic' } | { reason: string };

function tfFault(profile: RobotProfile, lookup: Lookup | null): string {
  if (!lookup || lookup.kind === 'found') return `Nothing on ${inNamespace(profile, '/tf')}`;
  const link = `transform from ${lookup.parent} to ${lookup.child}`;
  if (lookup.kind === 'stale') return `The ${link} has stopped`;
  return lookup.parent === profile.mapFrame
    ? `It has not been placed on the map (no ${link})`
    : `No ${link}`;
}

/** A message that names no frame is taken to be in the map's, as the profile says it is. */
export function isOnMap(profile: RobotProfile, { frame }: Pose2D): boolean {
  return frame === profile.mapFrame || frame === '';
}

export function findPose(profile: RobotProfile, evidence: Evidence): Finding {
  const { robotOnMap, reported, movedM } = evidence;
  const { mapFrame } = profile;
  if (robotOnMap?.kind === 'found') {
    return { pose: poseOfTransform(robotOnMap.transform, mapFrame), source: 'tf' };
  }
  const topic = inNamespace(profile, profile.poseTopic);
  const lacking = (words: string): Finding => ({
    reason: `${tfFault(profile, robotOnMap)}, and ${words}`,
  });
  if (!reported) return lacking(`no pose on ${topic}`);
  if (!isOnMap(profile, reported)) {
    return lacking(`${topic} is in the ${reported.frame} frame, not ${mapFrame}`);
  }
  if (movedM > MAX_UNREPORTED_TRAVEL_M) return lacking(`${topic} has not followed the robot`);
  return { pose: { ...reported, frame: mapFrame }, source: 'poseTopic' };
}

export function uncertaintyOf({ covariance }: PoseReport): Uncertainty | null {
  if (!covariance) return null;
  const { xx, xy, yy } = covariance;
  const mean = (xx + yy) / 2;
  const spread = Math.hypot((xx - yy) / 2, xy);
  return {
    majorM: Math.sqrt(Math.max(0, mean + spread)),
    minorM: Math.sqrt(Math.max(0, mean - spread)),
    angleRad: Math.atan2(2 * xy, xx - yy) / 2,
  };
}
