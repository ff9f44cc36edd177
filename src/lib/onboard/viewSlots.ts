/* A RunView in pieces, so that a state carries only those that have changed. */
import { z } from 'zod';

import type { StepActivity } from '../mission/progress/activity';
import type { RunOutline, RunView } from '../mission/view/runView';
import { pointSchema } from '../model/fields';
import { stepSchema } from '../model/mission';
import { type HomeLegName, runPlanSchema, stepResultSchema } from '../model/run';
import { runSummarySchema } from '../model/runSummary';

export type Slots = Record<string, unknown>;

const RESULT = 'result ';

/** These are only put into words, and an unknown one gives none. */
const nameSchema = <Name extends string>(): z.ZodType<Name> =>
  z.custom<Name>((name) => typeof name === 'string');

const activitySchema = z.custom<StepActivity>(
  (activity) =>
    z.record(z.string(), z.union([z.string(), z.number(), z.null()])).safeParse(activity).success,
);

const headSchema = z.object({
  summary: runSummarySchema,
  turn: z.string(),
  lap: z.number(),
  isLooping: z.boolean(),
  passStartedAt: z.number(),
  attempt: z.object({ startedAt: z.number(), isReturn: z.boolean() }).nullable(),
  pause: z
    .object({
      title: z.string(),
      hint: z.string(),
      choice: z
        .discriminatedUnion('kind', [
          z.object({ kind: z.literal('doubt'), canRetry: z.boolean() }),
          z.object({ kind: z.literal('carryOn'), isOn: z.boolean() }),
        ])
        .nullable(),
      canResume: z.boolean(),
    })
    .nullable(),
  canSkip: z.boolean(),
});

const SLOT_SCHEMAS = {
  head: headSchema,
  plan: runPlanSchema,
  usualTimes: z.record(z.string(), z.number()),
  outagePoints: z.array(pointSchema),
  homeSteps: z.array(
    z.object({
      leg: nameSchema<HomeLegName>(),
      index: z.number(),
      beforeIndex: z.number(),
      step: stepSchema,
      result: stepResultSchema,
    }),
  ),
  progress: z.object({
    line: z.object({
      position: z.string(),
      name: z.string(),
      distance: z.string(),
      finish: z.string(),
    }),
    fraction: z.number(),
    activity: activitySchema.nullable(),
    goalNote: z.string(),
  }),
  alert: z
    .object({
      serial: z.number(),
      kind: nameSchema<NonNullable<RunView['alert']>['kind']>(),
      attention: z.enum(['done', 'trouble']),
      words: z.string(),
    })
    .nullable(),
};

type NamedSlots = { [Name in keyof typeof SLOT_SCHEMAS]: z.output<(typeof SLOT_SCHEMAS)[Name]> };

export function slotsOf({ outline, progress, alert }: RunView): Slots {
  const { plan, usualTimes, outagePoints, homeSteps, results, place: _, ...head } = outline;
  const resultSlots = Object.fromEntries(results.map((result, at) => [RESULT + at, result]));
  return { head, plan, usualTimes, outagePoints, homeSteps, progress, alert, ...resultSlots };
}

/** Null where any of them is not understood. */
export function parseSlots(slots: Slots): Slots | null {
  const schemas: Record<string, z.ZodType> = SLOT_SCHEMAS;
  const parsed: Slots = {};
  for (const [name, value] of Object.entries(slots)) {
    const named = Object.hasOwn(schemas, name) ? schemas[name] : undefined;
    const slot = (name.startsWith(RESULT) ? stepResultSchema.nullable() : named)?.safeParse(value);
    if (!slot?.success) return null;
    parsed[name] = slot.data;
  }
  return parsed;
}

/** True where a change to these leaves the outline as it was. */
export function areFleeting(slots: Slots): boolean {
  return Object.keys(slots).every((name) => name === 'progress' || name === 'alert');
}

/** Of slots that have been parsed. Null where the runner has had no run. */
export function viewFrom(slots: Slots, place: RunOutline['place']): RunView | null {
  if (!Object.keys(SLOT_SCHEMAS).every((name) => name in slots)) return null;
  const { head, plan, usualTimes, outagePoints, homeSteps, progress, alert } = slots as NamedSlots;
  const results = plan.mission.steps.map(
    (_, at) => (slots[RESULT + at] ?? null) as RunOutline['results'][number],
  );
  const outline = { ...head, plan, usualTimes, outagePoints, homeSteps, results, place };
  return { outline, progress, alert };
}
