/* What the simulator reads. As in rosbridge, a missing field takes its default and an unknown one fails. */
import { z } from 'zod';

import type { Pose2D } from '../../base/geometry/pose';

export function fields<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodType<z.output<z.ZodObject<Shape>>> {
  return z.strictObject(shape).prefault({} as never);
}

export const number = z.number().default(0);
export const text = z.string().default('');
export const flag = z.boolean().default(false);
export const time = fields({ sec: z.int().default(0), nanosec: z.int().default(0) });
export const nothing = fields({});

export const vector = fields({ x: number, y: number, z: number });
const header = fields({ stamp: z.union([time, z.literal('now')]).optional(), frame_id: text });
const pose = fields({
  position: vector,
  orientation: fields({ x: number, y: number, z: number, w: z.number().default(1) }),
});

export const twist = fields({ linear: vector, angular: vector });
export const twistStamped = fields({ header, twist });
export const poseStamped = fields({ header, pose });
export const path = fields({ header, poses: z.array(poseStamped).default([]) });
export const poseWithCovariance = fields({
  header,
  pose: fields({ pose, covariance: z.array(z.number()).length(36).optional() }),
});

export function flatPose({ position, orientation }: z.output<typeof pose>, frame: string): Pose2D {
  const { x, y, z: k, w } = orientation;
  const theta = Math.atan2(2 * (w * k + x * y), 1 - 2 * (y * y + k * k));
  return { x: position.x, y: position.y, theta, frame };
}

export function targetOf(stamped: z.output<typeof poseStamped>): Pose2D {
  return flatPose(stamped.pose, stamped.header.frame_id);
}

export function msOf({ sec, nanosec }: z.output<typeof time>): number {
  return sec * 1000 + nanosec / 1e6;
}

/** rosbridge takes `pkg/Name` for `pkg/msg/Name`, and writes the short form in its errors. */
export function shortType(type: string): string {
  return type.replace(/\/(msg|srv|action)\//, '/');
}

function pythonClass(value: unknown): string {
  if (value === null) return 'NoneType';
  if (typeof value === 'number') return Number.isInteger(value) ? 'int' : 'float';
  if (typeof value === 'object') return Array.isArray(value) ? 'list' : 'dict';
  return typeof value === 'string' ? 'str' : 'bool';
}

export type Reading<Value> = { value: Value; error?: undefined } | { error: string };

/** Narrows a message, or says what is wrong with it in rosbridge's words. */
export function read<Value>(
  schema: z.ZodType<Value>,
  type: string,
  given: unknown,
): Reading<Value> {
  const parsed = schema.safeParse(given, { reportInput: true });
  if (parsed.success) return { value: parsed.data };
  const issue = parsed.error.issues[0]!;
  const name = shortType(type);
  if (issue.code === 'unrecognized_keys') {
    const field = [...issue.path, issue.keys[0]].join('.');
    return { error: `Message type ${name} does not have a field ${field}` };
  }
  const expected = issue.code === 'invalid_type' ? issue.expected : 'valid value';
  return {
    error: `${name} message requires a ${expected} for field ${issue.path.join('.')}, but got a <class '${pythonClass(issue.input)}'>`,
  };
}
