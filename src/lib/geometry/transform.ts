import type { Pose2D } from './pose';

export interface Quaternion {
  x: number;
  y: number;
  z: number;
  w: number;
}

/** A child frame's place in its parent: a shift in metres, and a unit quaternion. */
export interface Transform {
  x: number;
  y: number;
  z: number;
  rotation: Quaternion;
}

export const IDENTITY: Transform = { x: 0, y: 0, z: 0, rotation: { x: 0, y: 0, z: 0, w: 1 } };

export function quaternionOfYaw(yawRad: number): Quaternion {
  return { x: 0, y: 0, z: Math.sin(yawRad / 2), w: Math.cos(yawRad / 2) };
}

/** Where the rotated x axis points, seen from above. The quaternion may have any length. */
export function yawOf({ x, y, z, w }: Quaternion): number {
  return Math.atan2(2 * (w * z + x * y), w * w + x * x - y * y - z * z);
}

/** `inner` is given in the frame that `outer` places. */
export function compose(outer: Transform, inner: Transform): Transform {
  const { x, y, z, w } = outer.rotation;
  const turn = inner.rotation;
  const crossX = 2 * (y * inner.z - z * inner.y);
  const crossY = 2 * (z * inner.x - x * inner.z);
  const crossZ = 2 * (x * inner.y - y * inner.x);
  return {
    x: outer.x + inner.x + w * crossX + y * crossZ - z * crossY,
    y: outer.y + inner.y + w * crossY + z * crossX - x * crossZ,
    z: outer.z + inner.z + w * crossZ + x * crossY - y * crossX,
    rotation: {
      x: w * turn.x + x * turn.w + y * turn.z - z * turn.y,
      y: w * turn.y - x * turn.z + y * turn.w + z * turn.x,
      z: w * turn.z + x * turn.y - y * turn.x + z * turn.w,
      w: w * turn.w - x * turn.x - y * turn.y - z * turn.z,
    },
  };
}

export function invert({ x, y, z, rotation }: Transform): Transform {
  const back = { x: -rotation.x, y: -rotation.y, z: -rotation.z, w: rotation.w };
  return compose({ ...IDENTITY, rotation: back }, { ...IDENTITY, x: -x, y: -y, z: -z });
}

export function transformOfPose({ x, y, theta }: Pose2D): Transform {
  return { x, y, z: 0, rotation: quaternionOfYaw(theta) };
}

export function poseOfTransform({ x, y, rotation }: Transform, frame: string): Pose2D {
  return { x, y, theta: yawOf(rotation), frame };
}
