import { z } from 'zod';

import { answerSchema } from './answer';
import { dialSchema } from './dial';
import { idField, measuredPoseSchema, offsetSchema } from './fields';
import { NO_SCALE, readingValueSchema, scaleSchema } from './scale';

/** In shares of a photo's width and height, from its top left corner. */
const boxSchema = z
  .object({ left: z.number(), top: z.number(), right: z.number(), bottom: z.number() })
  .refine(({ left, top, right, bottom }) => left < right && top < bottom);

export type Box = z.output<typeof boxSchema>;

const waypointSchema = z.object({
  /** The waypoint's step id. */
  id: idField,
  number: z.number(),
  label: z.string(),
  taughtPose: measuredPoseSchema,
});

export type PhotoWaypoint = z.output<typeof waypointSchema>;

const filingSchema = z.object({
  /**
   * - `step`: a capture step's photo. Only this kind counts as its waypoint's photo.
   * - `notAtWaypoint`: a capture step's photo, taken after its waypoint was missed or left.
   * - `failure`: what the robot saw when a waypoint failed.
   * - `reference`: what its capture step should show.
   * - `manual`: taken with the capture button.
   */
  kind: z.enum(['step', 'notAtWaypoint', 'failure', 'reference', 'manual']),
  missionId: idField.nullable(),
  runId: idField.nullable(),
  /** Counts from 1. */
  lap: z.number().nullable(),
  /** A capture is known across runs by this id, which its references carry too. */
  stepId: idField.nullable(),
  /** The capture step's label at the time. Empty where it had none. */
  stepLabel: z.string().default(''),
  waypoint: waypointSchema.nullable(),
});

/** Where a photo belongs. */
export type PhotoFiling = z.output<typeof filingSchema>;
export type PhotoKind = PhotoFiling['kind'];

const reviewSchema = z.object({
  verdict: z.enum(['ok', 'flagged', 'retake']).nullable(),
  /** As a person entered it. */
  reading: readingValueSchema.nullable().default(null),
  /** Its capture's unit and limits when the reading was entered. */
  readingScale: scaleSchema.default(NO_SCALE),
  note: z.string(),
});

/** All that a person enters for a photo. */
export type PhotoReview = z.output<typeof reviewSchema>;

export const NO_REVIEW: PhotoReview = {
  verdict: null,
  reading: null,
  readingScale: NO_SCALE,
  note: '',
};

export const isReviewed = ({ verdict, reading }: PhotoReview): boolean =>
  verdict !== null || reading !== null;

export const VERDICT_WORDS = { ok: 'OK', flagged: 'Flagged', retake: 'To retake' } as const;

const flagSchema = z.enum([
  'offPose',
  'frozen',
  'sameAsPrevious',
  'freshnessUnverified',
  'dark',
  'subjectCutOff',
  'subjectUnconfirmed',
  'blurred',
  'sample',
]);

export type PhotoFlag = z.output<typeof flagSchema>;

/** The defaults are for a photo of the first release. */
export const photoSchema = z.object({
  ...filingSchema.shape,
  ...reviewSchema.shape,
  id: idField,
  profileId: idField,
  /** Relative to the document folder, which can move on an iOS update. */
  filePath: z.string(),
  thumbnailPath: z.string().nullable(),
  format: z.enum(['jpeg', 'png']),
  byteCount: z.number(),
  width: z.number(),
  height: z.number(),
  topic: z.string(),
  pose: measuredPoseSchema.nullable(),
  /** From the waypoint's taught pose. */
  offset: offsetSchema.nullable(),
  flags: z.array(flagSchema),
  /** On a reference, as it was marked. On a step's photo, where it was found, whole. */
  subjectBox: boxSchema.nullable().default(null),
  /** Whether it has been searched for the subject as that is marked now. */
  isSearched: z.boolean().default(false),
  /** On a step's photo of a taught instrument. */
  answer: answerSchema.nullish(),
  /** On a reference whose subject is a taught dial. */
  dial: dialSchema.nullish(),
  /** A later pass over its lap took this capture again. Worked out as it is read. */
  isReplaced: z.boolean().optional(),
  takenAt: z.number(),
});

export type CapturedImage = z.output<typeof photoSchema>;

/** Taken at its waypoint, and not retaken since. */
export const isCounting = ({ kind, isReplaced }: CapturedImage): boolean =>
  kind === 'step' && !isReplaced;
