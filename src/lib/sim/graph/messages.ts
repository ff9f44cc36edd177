/* The ROS messages that the simulator writes. */
import type { Pose2D } from '../../base/geometry/pose';

export interface Stamp {
  sec: number;
  nanosec: number;
}

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

export function stampOf(ms: number): Stamp {
  const sec = Math.floor(ms / 1000);
  return { sec, nanosec: Math.floor((ms - sec * 1000) * 1e6) };
}

export function header(stamp: Stamp, frame: string): object {
  return { stamp, frame_id: frame };
}

export function turnedBy(yaw: number): Quaternion {
  return { x: 0, y: 0, z: Math.sin(yaw / 2), w: Math.cos(yaw / 2) };
}

export function poseMessage({ x, y, theta }: Pose2D): object {
  return { position: { x, y, z: 0 }, orientation: turnedBy(theta) };
}

export function stampedPose(stamp: Stamp, pose: Pose2D): object {
  return { header: header(stamp, pose.frame), pose: poseMessage(pose) };
}

/** Where `child` lies in the pose's frame. */
export function transform(
  stamp: Stamp,
  child: string,
  pose: Pose2D,
  { z = 0, rotation = turnedBy(pose.theta) } = {},
): object {
  return {
    header: header(stamp, pose.frame),
    child_frame_id: child,
    transform: { translation: { x: pose.x, y: pose.y, z }, rotation },
  };
}
