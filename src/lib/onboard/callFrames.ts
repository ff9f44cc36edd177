/* A call travels in parts. The phone asks for each, and asks again until it is answered. */
import { z } from 'zod';

import { PARTS } from './topics';

export const idSchema = z.string().regex(/^[\w-]{1,64}$/);
const countSchema = z.number().int().nonnegative();

/** Enough to say whom a refusal is for. */
export const addressSchema = z.object({ runner: idSchema, phone: idSchema, call: idSchema });

/** A bridge replays its last second to a runner that restarts, which `boot` tells apart. */
const upSchema = z.strictObject({ ...addressSchema.shape, boot: idSchema, part: countSchema });

export const upFrameSchema = z.discriminatedUnion('kind', [
  upSchema.extend({
    kind: z.literal('send'),
    parts: countSchema.min(1),
    text: z.string().max(PARTS.upCharacters),
  }),
  upSchema.extend({ kind: z.literal('fetch') }),
]);

export type UpFrame = z.output<typeof upFrameSchema>;

export const answerSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('got'), part: countSchema }),
  z.object({ kind: z.literal('reply'), part: countSchema, parts: countSchema, text: z.string() }),
  z.object({ kind: z.literal('working') }),
  /** It is another phone's turn. */
  z.object({ kind: z.literal('busy') }),
  z.object({ kind: z.literal('refused'), message: z.string() }),
]);

export type Answer = z.output<typeof answerSchema>;

export const callSchema = z.strictObject({
  method: z.string().max(32),
  args: z.unknown().optional(),
  /** The runner's own counter in the latest state that the phone had heard as it made the call. */
  heardMs: z.number(),
});

export function partsOf(text: string, characters: number): string[] {
  return Array.from({ length: Math.ceil(text.length / characters) }, (_, part) =>
    text.slice(part * characters, (part + 1) * characters),
  );
}
