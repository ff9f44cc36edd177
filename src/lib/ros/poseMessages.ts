import { z } from 'zod';

import {
  headerSchema,
  poseFromRos,
  poseToRos,
  rosPoseSchema,
  stampToMs,
  zeroStampHeader,
} from './geometry';
import type { Pose2D } from '../base/geometry/pose';
import type { Payload } from '../model/payload';

export const POSE_WITH_COVARIANCE_TYPE = 'geometry_msgs/msg/PoseWithCovarianceStamped';
export const ODOMETRY_TYPE = 'nav_msgs/msg/Odometry';

/** The likeliest first. */
export const POSE_TYPES: readonly string[] = [
  POSE_WITH_COVARIANCE_TYPE,
  'geometry_msgs/msg/PoseStamped',
  ODOMETRY_TYPE,
  'geometry_msgs/msg/Pose',
];

export interface PoseReport {
  /** Its frame is empty where the message names none. */
  pose: Pose2D;
  stampMs: number | null;
  /** Of the position, in square metres. */
  covariance: { xx: number; xy: number; yy: number } | null;
}

const withCovariance = z.object({
  pose: rosPoseSchema,
  covariance: z.array(z.number()).catch([]),
});
const withoutCovariance = rosPoseSchema.transform((pose) => ({ pose, covariance: [] }));

const anyPoseSchema = z.union([
  z.object({ header: headerSchema, pose: z.union([withCovariance, withoutCovariance]) }),
  withoutCovariance.transform((pose) => ({ header: zeroStampHeader(''), pose })),
]);

/** Reads a message of any of `POSE_TYPES`. */
export function readPoseReport(message: unknown): PoseReport | null {
  const { data } = anyPoseSchema.safeParse(message);
  if (!data) return null;
  const { 0: xx = 0, 1: xy = 0, 7: yy = 0 } = data.pose.covariance as number[];
  return {
    pose: poseFromRos(data.pose.pose, data.header.frame_id),
    stampMs: stampToMs(data.header.stamp),
    covariance: xx > 0 || yy > 0 ? { xx, xy, yy } : null,
  };
}

/** With RViz's spread: at zero, AMCL would stack all its particles on one spot. */
export function initialPoseMessage(pose: Pose2D): Payload {
  const covariance = new Array<number>(36).fill(0);
  covariance[0] = covariance[7] = 0.25;
  covariance[35] = 0.0685;
  return { header: zeroStampHeader(pose.frame), pose: { pose: poseToRos(pose), covariance } };
}
