/* What a photo's own pixels say of it, beside those of its reference. */
import { findSubject, studySubject, type Subject } from './findSubject';
import { type Grey, highlightOf, pyramidOf } from './grey';
import type { Sliced } from '../../base/time/slices';
import type { Box, CapturedImage, PhotoFlag } from '../../model/photo';

/** A highlight is dark below `level`, unless the reference's was nearly as dim. */
const DARK = { level: 45, shareOfReference: 0.3, levelWithoutReference: 25 };

export interface Reference {
  highlight: number;
  subject: Subject | null;
}

export function* studyReference(grey: Grey, subjectBox: Box | null): Sliced<Reference> {
  const pyramid = yield* pyramidOf(grey);
  const subject = subjectBox && (yield* studySubject(pyramid, subjectBox));
  return { highlight: highlightOf(pyramid[2]), subject };
}

/** The flags that an assessment gives, the gravest first. */
export const ASSESSED_FLAGS: readonly PhotoFlag[] = [
  'dark',
  'subjectUnconfirmed',
  'subjectCutOff',
  'blurred',
];

export interface Assessment extends Pick<CapturedImage, 'flags' | 'subjectBox' | 'isSearched'> {
  /** Where the surroundings put a subject that was not confirmed, such as a lever that has moved. */
  expectedBox?: Box | null;
}

export function* assess(grey: Grey, reference: Reference | null): Sliced<Assessment> {
  const photo = yield* pyramidOf(grey);
  const isSearched = !!reference?.subject;
  const flagged = (...flags: PhotoFlag[]): Assessment => ({ flags, subjectBox: null, isSearched });
  const darkBelow = reference
    ? Math.min(DARK.level, reference.highlight * DARK.shareOfReference)
    : DARK.levelWithoutReference;
  if (highlightOf(photo[2]) < darkBelow) return flagged('dark');
  if (!reference?.subject) return flagged();
  const finding = yield* findSubject(reference.subject, photo);
  if (finding.kind === 'cutOff') return flagged('subjectCutOff');
  if (finding.kind === 'unconfirmed')
    return { ...flagged('subjectUnconfirmed'), expectedBox: finding.expectedBox };
  return { flags: finding.isBlurred ? ['blurred'] : [], subjectBox: finding.box, isSearched };
}
