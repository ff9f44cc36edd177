import { z } from 'zod';

import type { Payload } from '../model/payload';

export const VELOCITY_TYPES = {
  twist: 'geometry_msgs/msg/Twist',
  twistStamped: 'geometry_msgs/msg/TwistStamped',
} as const;

export type VelocityKind = keyof typeof VELOCITY_TYPES;

/** Metres a second forward, and radians a second to the left. */
export interface Velocity {
  linear: number;
  angular: number;
  /** Metres a second to the left. It is there only while a holonomic base strafes. */
  lateral?: number;
}

export const groundSpeedMps = ({ linear, lateral = 0 }: Velocity): number =>
  Math.hypot(linear, lateral);

export const isStill = (velocity: Velocity): boolean =>
  groundSpeedMps(velocity) === 0 && velocity.angular === 0;

export function velocityKindOf(type: string | null): VelocityKind | null {
  const fullType = type?.replace(/^geometry_msgs\/(?!msg\/)/, 'geometry_msgs/msg/');
  if (fullType === VELOCITY_TYPES.twist) return 'twist';
  return fullType === VELOCITY_TYPES.twistStamped ? 'twistStamped' : null;
}

/** Nav2's velocity smoother as nav2_bringup wires it. From Jazzy on, the collision monitor follows. */
export const SMOOTHER = {
  node: '/velocity_smoother',
  input: '/cmd_vel_nav',
  output: '/cmd_vel',
  lastNodes: ['/velocity_smoother', '/collision_monitor'],
};

/** `stampMs` is on the robot's clock. Null gives a zero stamp, which a controller reads as now. */
export function velocityMessage(
  kind: VelocityKind,
  { linear, angular, lateral = 0 }: Velocity,
  { frame, stampMs }: { frame: string; stampMs: number | null },
): Payload {
  // Rounded down, as it must never be ahead, and whole, as a fraction kills the bridge.
  const wholeMs = Math.floor(stampMs ?? 0);
  const stamp = { sec: Math.floor(wholeMs / 1000), nanosec: (wholeMs % 1000) * 1e6 };
  const twist = { linear: { x: linear, y: lateral, z: 0 }, angular: { x: 0, y: 0, z: angular } };
  return kind === 'twist' ? twist : { header: { stamp, frame_id: frame }, twist };
}

const speed = z.number().default(0);
const none = z.literal(0).optional();

const twistSchema = z
  .strictObject({
    linear: z.strictObject({ x: speed, y: none, z: none }).prefault({}),
    angular: z.strictObject({ x: none, y: none, z: speed }).prefault({}),
  })
  .transform(({ linear, angular }): Velocity => ({ linear: linear.x, angular: angular.z }));

const stampedSchema = z
  .strictObject({ header: z.unknown().optional(), twist: twistSchema.prefault({}) })
  .transform(({ twist }) => twist);

/** Null unless it is a Twist or a TwistStamped that sets only `linear.x` and `angular.z`. */
export function readVelocity(message: unknown): Velocity | null {
  return z.union([twistSchema, stampedSchema]).safeParse(message).data ?? null;
}
