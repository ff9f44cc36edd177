import { z } from 'zod';

const id = z.union([z.string(), z.number()]).optional();
const topic = z.string();

const subscribe = z.object({
  op: z.literal('subscribe'),
  id,
  topic,
  type: z.string().optional(),
  throttle_rate: z.int().default(0),
  queue_length: z.int().default(0),
  compression: z.string().default('none'),
  qos: z.object({ durability: z.string().optional() }).optional(),
});

const call = z.object({
  op: z.literal('call_service'),
  id,
  service: z.string(),
  args: z.unknown().optional(),
  timeout: z.number().optional(),
});

const goal = z.object({
  op: z.literal('send_action_goal'),
  id,
  action: z.string(),
  action_type: z.string(),
  args: z.unknown().optional(),
  feedback: z.boolean().default(false),
});

const operation = z.discriminatedUnion('op', [
  subscribe,
  call,
  goal,
  z.object({ op: z.literal('unsubscribe'), id, topic }),
  z.object({ op: z.literal('advertise'), topic, type: z.string() }),
  z.object({ op: z.literal('unadvertise'), topic }),
  z.object({ op: z.literal('publish'), topic, msg: z.unknown().default({}) }),
  z.object({ op: z.literal('cancel_action_goal'), id, action: z.string() }),
]);

export type Operation = z.output<typeof operation>;
export type Subscribe = z.output<typeof subscribe>;
export type Call = z.output<typeof call>;
export type SendGoal = z.output<typeof goal>;

export function parseOperation(text: string): Operation | null {
  try {
    return operation.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
