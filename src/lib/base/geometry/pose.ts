export interface Point {
  x: number;
  y: number;
}

/** Metres and radians, counter-clockwise from +x, in the named frame. */
export interface Pose2D extends Point {
  theta: number;
  frame: string;
}

export function distanceM(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** The same direction, between -π and π. */
export function wrapAngle(radians: number): number {
  return Math.atan2(Math.sin(radians), Math.cos(radians));
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export interface PoseOffset {
  distanceM: number;
  turnRad: number;
}

export function offsetBetween(from: Pose2D, to: Pose2D): PoseOffset {
  return { distanceM: distanceM(from, to), turnRad: Math.abs(wrapAngle(to.theta - from.theta)) };
}
