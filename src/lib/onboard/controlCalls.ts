/* The arguments and replies of the calls on the control lane. */
import { z } from 'zod';

import type { Objection } from '../mission/interlock';
import type { Notice } from '../mission/preflight/warnings';
import type { CommandReply, RunCommand } from '../mission/view/runSource';
import { consentSchema } from '../model/consent';
import { poseSchema } from '../model/fields';
import { missionContentSchema } from '../model/mission';
import { runPlanSchema, stepResultSchema } from '../model/run';
import { scheduleSchema } from '../model/schedule';

const recordIdSchema = z.string().max(200);
const commandSchema = z.strictObject({ runId: recordIdSchema, turn: z.string().max(100) });

export const runCommandSchema: z.ZodType<RunCommand> = z.discriminatedUnion('type', [
  commandSchema.extend({ type: z.literal(['pause', 'abort', 'skip', 'confirmPrompt']) }),
  commandSchema.extend({
    type: z.literal('resume'),
    choice: z.enum(['return', 'stay']).nullable(),
    consent: consentSchema.optional(),
  }),
  commandSchema.extend({ type: z.literal('settleDoubt'), choice: z.enum(['retry', 'markDone']) }),
  commandSchema.extend({ type: z.literal('setCarryOn'), isOn: z.boolean() }),
]);

/** Home and consent are the runner's to work out. */
export const runRequestSchema = z.strictObject({
  missionId: recordIdSchema.nullable(),
  mission: missionContentSchema,
  scope: runPlanSchema.shape.scope,
  redo: z
    .strictObject({
      runId: recordIdSchema,
      lap: z.number().int().positive(),
      results: z.array(stepResultSchema.nullable()),
      deleted: z.array(z.string()),
    })
    .optional(),
});

export const missionIdSchema = z.strictObject({ missionId: recordIdSchema });
export const armingSchema = missionIdSchema.extend({ schedule: scheduleSchema });

const refusalSchema = z.object({ kind: z.literal('refused'), message: z.string() });

const objectionSchema = z.custom<Objection>(
  (objection) =>
    z.object({ code: z.string(), names: z.array(z.string()).optional() }).safeParse(objection)
      .success,
);

export const commandReplySchema: z.ZodType<CommandReply> = z.discriminatedUnion('kind', [
  refusalSchema,
  z.object({ kind: z.literal('done') }),
  z.object({
    kind: z.literal('asked'),
    question: z.object({
      waypoint: z
        .object({ id: z.string(), number: z.number(), label: z.string(), taughtPose: poseSchema })
        .nullable(),
      warnings: z.array(objectionSchema),
      consent: consentSchema,
    }),
  }),
]);

export const startResultSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('started'), runId: z.string() }),
  refusalSchema.extend({ objections: z.array(objectionSchema).optional() }),
]);

export const noticeSchema = z.object({
  code: z.custom<Notice['code']>((code) => typeof code === 'string'),
  kind: z.enum(['warning', 'note']),
  title: z.string(),
  hint: z.string(),
});

export const questionSchema = z.object({
  title: z.string(),
  message: z.string(),
  confirmLabel: z.string(),
});

export type CheckReply<Asked> =
  | z.output<typeof refusalSchema>
  /** The call `proceed` takes the ticket, once. */
  | { kind: 'ready'; questions: readonly Asked[]; ticket: string };

export function checkReplySchema<Asked>(asked: z.ZodType<Asked>): z.ZodType<CheckReply<Asked>> {
  return z.union([
    refusalSchema,
    z.object({ kind: z.literal('ready'), questions: z.array(asked), ticket: z.string() }),
  ]);
}
