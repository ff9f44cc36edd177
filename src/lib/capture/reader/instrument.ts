/* The reader as the app calls it: on whole photos, through the platform's image tools, and in slices. */
import { cutOut, type SubjectPhoto } from './cutout';
import {
  carryDial,
  proposeReading,
  DIAL_CUTOUT,
  type DialTrouble,
  learnDial,
  readDial,
  type TaughtDial,
} from './dial';
import { spanOf } from './scale';
import { type Example, type Look, lookOf, STATE_CUTOUT, stateOf } from './state';
import type { Clock } from '../../base/time/clock';
import { runSliced } from '../../base/time/slices';
import type { Declined, Dial, DialAnswer, Needle, StateAnswer } from '../../model/dial';
import type { Box } from '../../model/photo';
import type { Imaging, PhotoSource } from '../imaging';
import type { Assessment } from '../subject/assess';

export interface ReaderTools {
  imaging: Imaging;
  clock: Pick<Clock, 'uptimeMs' | 'after'>;
}

/** A photo, and what the search for its subject gave. */
export type SearchedPhoto = PhotoSource &
  Pick<Assessment, 'subjectBox' | 'expectedBox'> & { width: number; height: number };

const NO_FACE: Declined = { kind: 'declined', reason: 'noFace' };
/** Of a photo. A box this large leaves nothing to search. */
const WHOLE_VIEW = 0.9;
/** Of the scale. Past this, the reading or a mark's value is wrong. */
const MOST_TYPING_ERROR = 0.04;

export async function teachDial(
  { imaging, clock }: ReaderTools,
  reference: SubjectPhoto,
  dial: Dial,
): Promise<TaughtDial | DialTrouble> {
  return runSliced(clock, learnDial(await cutOut(imaging, reference, DIAL_CUTOUT), dial));
}

export async function readDialIn(
  { imaging, clock }: ReaderTools,
  taught: TaughtDial,
  photo: SearchedPhoto,
): Promise<DialAnswer> {
  // The reader checks the face itself, at a larger size than the search can.
  const subjectBox = photo.subjectBox ?? photo.expectedBox;
  if (!subjectBox) return NO_FACE;
  const cutout = await cutOut(imaging, { ...photo, subjectBox }, DIAL_CUTOUT);
  return runSliced(clock, readDial(taught, cutout));
}

export async function carryDialTo(
  { imaging, clock }: ReaderTools,
  taught: TaughtDial,
  reference: SubjectPhoto,
): Promise<Dial | null> {
  return runSliced(clock, carryDial(taught, await cutOut(imaging, reference, DIAL_CUTOUT)));
}

export type Trial =
  | { kind: 'readable'; dial: Dial; seen: number; needle: Needle }
  | { kind: 'unreadable'; trouble: DialTrouble };

/** Teaches the dial and reads its own reference with it. Without a value, the app proposes one. */
export async function tryDial(
  { imaging, clock }: ReaderTools,
  reference: SubjectPhoto,
  given: Omit<Dial, 'value'> & { value: number | null },
): Promise<Trial> {
  const cutout = await cutOut(imaging, reference, DIAL_CUTOUT);
  const value = given.value ?? (await runSliced(clock, proposeReading(cutout, given)));
  if (value === null) return { kind: 'unreadable', trouble: 'marks' };
  const dial = { ...given, value };
  const taught = await runSliced(clock, learnDial(cutout, dial));
  if (typeof taught === 'string') return { kind: 'unreadable', trouble: taught };
  const answer = await runSliced(clock, readDial(taught, cutout));
  if (answer.kind !== 'value') return { kind: 'unreadable', trouble: 'ambiguous' };
  if (Math.abs(answer.value - value) > MOST_TYPING_ERROR * spanOf(taught.scale))
    return { kind: 'unreadable', trouble: 'noNeedle' };
  return { kind: 'readable', dial, seen: answer.value, needle: answer.needle };
}

const isWholeView = ({ left, top, right, bottom }: Box): boolean =>
  (right - left) * (bottom - top) >= WHOLE_VIEW;

/** `marked` is the subject's box on the reference. Null where the photo does not show that place. */
export async function lookIn(
  { imaging, clock }: ReaderTools,
  photo: SearchedPhoto,
  marked: Box,
): Promise<Look | null> {
  const subjectBox = isWholeView(marked) ? marked : (photo.subjectBox ?? photo.expectedBox);
  if (!subjectBox) return null;
  return runSliced(clock, lookOf(await cutOut(imaging, { ...photo, subjectBox }, STATE_CUTOUT)));
}

export async function readStateIn(
  tools: ReaderTools,
  { examples, marked }: { examples: readonly Example[]; marked: Box },
  photo: SearchedPhoto,
): Promise<StateAnswer> {
  const look = await lookIn(tools, photo, marked);
  return look ? stateOf(examples, look, isWholeView(marked) || !!photo.subjectBox) : NO_FACE;
}
