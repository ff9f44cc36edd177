/* The parts that ROS messages share. As in ROS itself, a field left out is zero. */
import { z } from 'zod';

import type { Pose2D } from '../base/geometry/pose';
import { type Quaternion, quaternionOfYaw, yawOf } from '../base/geometry/transform';

const zeroByDefault = z.number().default(0);

export const stampSchema = z.object({ sec: zeroByDefault, nanosec: zeroByDefault });

export type Stamp = z.output<typeof stampSchema>;

/** Null for a zero stamp, which says nothing about when. */
export function stampToMs({ sec, nanosec }: Stamp): number | null {
  return sec === 0 && nanosec === 0 ? null : sec * 1000 + nanosec / 1e6;
}

/** tf2 knows `/map` as `map`. */
export function bareFrame(frameId: string): string {
  return frameId.startsWith('/') ? frameId.slice(1) : frameId;
}

export const headerSchema = z
  .object({
    stamp: stampSchema.prefault({}),
    frame_id: z.string().default('').transform(bareFrame),
  })
  .prefault({});

export type Header = z.output<typeof headerSchema>;

/** Zero means "the latest" to tf2 and "now" to controllers, whatever clock the robot runs on. */
export function zeroStampHeader(frame: string): Header {
  return { stamp: { sec: 0, nanosec: 0 }, frame_id: frame };
}

const vectorShape = { x: zeroByDefault, y: zeroByDefault, z: zeroByDefault };

const quaternionSchema = z.object({ ...vectorShape, w: z.number().default(1) });

export const rosPoseSchema = z.object({
  position: z.object(vectorShape),
  orientation: quaternionSchema.prefault({}),
});

export interface RosPose {
  position: { x: number; y: number; z: number };
  orientation: Quaternion;
}

export function poseFromRos({ position, orientation }: RosPose, frame: string): Pose2D {
  return { x: position.x, y: position.y, theta: yawOf(orientation), frame };
}

export function poseToRos({ x, y, theta }: Pose2D): RosPose {
  return { position: { x, y, z: 0 }, orientation: quaternionOfYaw(theta) };
}

/** A PoseStamped, as goals take it. */
export function stampedPose(pose: Pose2D): { header: Header; pose: RosPose } {
  return { header: zeroStampHeader(pose.frame), pose: poseToRos(pose) };
}
