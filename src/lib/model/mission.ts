import { z } from 'zod';

import { FIELD_PATH } from './fieldValue';
import {
  idField,
  labelField,
  numberField,
  optionalNumberField,
  optionalRosNameField,
  poseSchema,
  rosNameField,
  rosTypeField,
  shortText,
} from './fields';
import { LIMITS } from './limits';
import { payloadField } from './payload';

const stepBase = {
  /** A waypoint is known across runs by this id. */
  id: idField,
  /** Empty means that the step is named after what it does. */
  label: shortText,
  timeoutSec: numberField({ min: 1, max: 3600, unit: 's' }),
  retries: numberField({ min: 0, max: 10, isWhole: true }),
  onFailure: z.enum(['stop', 'skip']),
};

const commandBase = { ...stepBase, target: rosNameField, payload: payloadField };

export const MAX_UNIT_LENGTH = 20;

export const readingLimitField = optionalNumberField({
  min: -1e9,
  max: 1e9,
  hint: 'Enter a number of up to 9 digits, such as 4.2',
});

const MOST_CHOICES = 6;

/** Typed as "Open, Closed". */
export function splitChoices(typed: string | readonly string[]): string[] {
  const states = typeof typed === 'string' ? typed.split(/[,;，、]/) : typed;
  return [...new Set(states.map((state) => state.trim()))].filter(Boolean);
}

const choicesField = z
  .union([z.string(), z.array(z.string())])
  .transform(splitChoices)
  .pipe(
    z
      .array(z.string().max(30, 'Use 30 characters at most for a state'))
      .max(MOST_CHOICES, `Enter ${MOST_CHOICES} states at most`)
      .refine(({ length }) => length !== 1, 'Enter two or more, such as Open, Closed'),
  );

export const stepSchema = z.discriminatedUnion('type', [
  z.object({
    ...stepBase,
    type: z.literal('waypoint'),
    /** While set, `pose` follows that bookmark. */
    bookmarkId: idField.nullable(),
    pose: poseSchema,
    /** Before a photo here, the robot turns back to this pose's heading. */
    facesSubject: z.boolean().default(false),
    onFailure: z.enum(['stop', 'skip', 'skipWithSteps']),
  }),
  z.object({ ...commandBase, type: z.literal('service'), msgType: rosTypeField('srv') }),
  z.object({ ...commandBase, type: z.literal('publish'), msgType: rosTypeField('msg') }),
  z.object({ ...commandBase, type: z.literal('action'), msgType: rosTypeField('action') }),
  z
    .object({
      ...stepBase,
      type: z.literal('wait'),
      /** A time is `durationSec`, and cannot fail. The others end at `timeoutSec`. */
      until: z.enum(['time', 'person', 'topic']).default('time'),
      durationSec: numberField({ min: 0.1, max: 3600, unit: 's' }),
      /** What the person is asked to do. */
      prompt: shortText.default(''),
      topic: optionalRosNameField.default(''),
      field: shortText.default('data'),
      value: shortText.default(''),
    })
    .superRefine(({ until, prompt, topic, field, value }, context) => {
      const fault = (name: string, message: string): void =>
        context.addIssue({ code: 'custom', path: [name], message });
      if (until === 'person' && prompt === '') fault('prompt', 'Enter what the person should do');
      if (until !== 'topic') return;
      if (topic === '') fault('topic', 'Enter a topic');
      if (!FIELD_PATH.test(field)) fault('field', 'Enter a field, such as data or pose.position.x');
      if (value === '') fault('value', 'Enter the value to wait for');
    }),
  z
    .object({
      ...stepBase,
      type: z.literal('capture'),
      /** The image topic. Empty means the profile's. */
      target: optionalRosNameField,
      settleSec: numberField({ min: 0, max: 60, unit: 's' }),
      /** Of the reading that is taken from its photos. Empty means none. */
      unit: z
        .string()
        .trim()
        .max(MAX_UNIT_LENGTH, `Use ${MAX_UNIT_LENGTH} characters at most`)
        .default(''),
      /** A reading outside these is flagged. */
      low: readingLimitField,
      high: readingLimitField,
      /** With any, its reading is one of these states and not a number. */
      choices: choicesField.default([]),
      /** Any other state is flagged. Empty where any will do. */
      expected: shortText.default(''),
    })
    .refine(({ choices, expected }) => expected === '' || choices.includes(expected), {
      path: ['expected'],
      message: 'Choose one of the states',
    })
    .refine(({ low, high }) => low === null || high === null || low <= high, {
      path: ['high'],
      message: 'Enter a number that is not below the low limit',
    }),
]);

export type MissionStep = z.output<typeof stepSchema>;
export type StepType = MissionStep['type'];
export type StepOf<Type extends StepType> = Extract<MissionStep, { type: Type }>;

export const STEP_DEFAULTS = {
  waypointTimeoutSec: 300,
  timeoutSec: 30,
  retries: 0,
  onFailure: 'stop',
  settleSec: 1,
} as const;

export const TOO_MANY_STEPS = 'A mission can have 2,000 steps at most';

export const missionContentSchema = z.object({
  name: labelField('a name'),
  loop: z.boolean(),
  carryOnAfterLinkLoss: z.boolean(),
  /** Its runs leave the dock, mind the battery and end at Home, where the robot has one. */
  usesHome: z.boolean().default(true),
  steps: z
    .array(stepSchema)
    .min(1, 'Add at least one step')
    .max(LIMITS.missionSteps, TOO_MANY_STEPS),
});

export type MissionContent = z.output<typeof missionContentSchema>;

export interface Mission extends MissionContent {
  id: string;
  profileId: string;
  updatedAt: number;
}
