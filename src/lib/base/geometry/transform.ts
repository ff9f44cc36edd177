import type { Point, Pose2D } from './pose';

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

/** Part of the way from one to the other. Exact enough for the small turn between two samples. */
export function blend(from: Transform, to: Transform, share: number): Transform {
  const mix = (start: number, end: number): number => start + (end - start) * share;
  const { x, y, z, w } = from.rotation;
  const turn = to.rotation;
  // A quaternion and its negative are the same rotation: go by the nearer one.
  const sign = x * turn.x + y * turn.y + z * turn.z + w * turn.w < 0 ? -1 : 1;
  const rotation = unitQuaternion({
    x: mix(x, sign * turn.x),
    y: mix(y, sign * turn.y),
    z: mix(z, sign * turn.z),
    w: mix(w, sign * turn.w),
  });
  return {
    x: mix(from.x, to.x),
    y: mix(from.y, to.y),
    z: mix(from.z, to.z),
    rotation: rotation ?? to.rotation,
  };
}

/** Null where it is no rotation at all: zero, or not numbers. */
export function unitQuaternion({ x, y, z, w }: Quaternion): Quaternion | null {
  const length = Math.sqrt(x * x + y * y + z * z + w * w);
  if (!(length > 1e-6 && length < Infinity)) return null;
  return { x: x / length, y: y / length, z: z / length, w: w / length };
}

/** Takes a point in the frame's own x-y plane to where it lies on the floor below. */
export function floorProjection(frame: Transform): (x: number, y: number) => Point {
  const { x, y, z, w } = frame.rotation;
  const xFromX = 1 - 2 * (y * y + z * z);
  const xFromY = 2 * (x * y - w * z);
  const yFromX = 2 * (x * y + w * z);
  const yFromY = 1 - 2 * (x * x + z * z);
  return (ownX, ownY) => ({
    x: frame.x + xFromX * ownX + xFromY * ownY,
    y: frame.y + yFromX * ownX + yFromY * ownY,
  });
}
