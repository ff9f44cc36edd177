import { z } from 'zod';

import { zeroStampHeader } from './geometry';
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
}

export function velocityKindOf(type: string | null): VelocityKind | null {
  const fullType = type?.replace(/^geometry_msgs\/(?!msg\/)/, 'geometry_msgs/msg/');
  if (fullType === VELOCITY_TYPES.twist) return 'twist';
  return fullType === VELOCITY_TYPES.twistStamped ? 'twistStamped' : null;
}

export function velocityMessage(kind: VelocityKind, { linear, angular }: Velocity): Payload {
  const twist = { linear: { x: linear, y: 0, z: 0 }, angular: { x: 0, y: 0, z: angular } };
  return kind === 'twist' ? twist : { header: zeroStampHeader('base_link'), twist };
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
