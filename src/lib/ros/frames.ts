/* The rosbridge frames that this app sends and reads. */
import { z } from 'zod';

/** Unset fields are left out: a null in the wrong place leaves the bridge's socket unresponsive. */
export type OutgoingFrame = { op: string } & Record<string, unknown>;

const incomingFrameSchema = z.discriminatedUnion('op', [
  z.object({ op: z.literal('publish'), topic: z.string(), msg: z.unknown() }),
  z.object({
    op: z.literal('service_response'),
    id: z.string(),
    result: z.boolean().optional(),
    values: z.unknown().optional(),
  }),
  z.object({ op: z.literal('action_feedback'), id: z.string(), values: z.unknown() }),
  z.object({
    op: z.literal('action_result'),
    id: z.string(),
    result: z.boolean().optional(),
    status: z.number().nullish(),
    values: z.unknown().optional(),
  }),
  z.object({ op: z.literal('status'), id: z.string(), level: z.string(), msg: z.string() }),
  z.object({
    op: z.literal('fragment'),
    id: z.unknown().optional(),
    data: z.string(),
    num: z.number(),
    total: z.number(),
  }),
]);

export type IncomingFrame = z.output<typeof incomingFrameSchema>;

/** Null for anything else, such as a frame with a bare NaN in it, which is not JSON. */
export function parseFrame(text: string): IncomingFrame | null {
  try {
    return incomingFrameSchema.safeParse(JSON.parse(text)).data ?? null;
  } catch {
    return null;
  }
}
