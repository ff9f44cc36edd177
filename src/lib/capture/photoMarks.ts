import { offsetBetween, type PoseOffset } from '../base/geometry/pose';
import { formatDistance, toDegrees } from '../base/text';
import type { CapturedImage, PhotoFlag, PhotoKind, PhotoWaypoint } from '../model/photo';

/** A little over Nav2's stock goal tolerance of 0.25 m and 0.25 rad. */
const MOST_OFFSET: PoseOffset = { distanceM: 0.35, turnRad: 0.35 };

export function isOffPose({ distanceM, turnRad }: PoseOffset): boolean {
  return distanceM > MOST_OFFSET.distanceM || turnRad > MOST_OFFSET.turnRad;
}

export interface PhotoMark {
  words: string;
  /** Whether the photo may not show what its name says. */
  isWarning: boolean;
}

const KIND_MARKS: Partial<Record<PhotoKind, PhotoMark>> = {
  notAtWaypoint: { words: 'Not at waypoint', isWarning: true },
  failure: { words: 'View when it failed', isWarning: true },
  reference: { words: 'Reference', isWarning: false },
};

const FLAG_MARKS: Record<Exclude<PhotoFlag, 'offPose'>, PhotoMark> = {
  frozen: { words: 'Camera frozen', isWarning: true },
  sameAsPrevious: { words: 'Same as previous', isWarning: true },
  dark: { words: 'Dark', isWarning: true },
  subjectCutOff: { words: 'Subject cut off', isWarning: true },
  subjectUnconfirmed: { words: 'Subject not confirmed', isWarning: true },
  freshnessUnverified: { words: 'Freshness unverified', isWarning: true },
  blurred: { words: 'May be blurred', isWarning: false },
  sample: { words: 'Sample', isWarning: false },
};

function offPoseWords(offset: PoseOffset): string {
  const isFar = offset.distanceM > MOST_OFFSET.distanceM;
  return `${isFar ? formatDistance(offset.distanceM) : `${toDegrees(offset.turnRad)}°`} off pose`;
}

/** What a photo is shown under or beside: its waypoint as it is now, or as another photo knew it. */
export type PhotoSubject = Pick<PhotoWaypoint, 'label' | 'taughtPose'>;

/** A waypoint keeps its photos when it is moved, also where it is made into quite another one. */
function movedMark(own: PhotoSubject, shownAs: PhotoSubject): PhotoMark | null {
  if (!isOffPose(offsetBetween(own.taughtPose, shownAs.taughtPose))) return null;
  return own.label === shownAs.label
    ? { words: 'From another spot', isWarning: false }
    : { words: `Another place: ${own.label}`, isWarning: true };
}

export const isDoubt = (flag: PhotoFlag): boolean =>
  flag === 'offPose' || FLAG_MARKS[flag].isWarning;

export function flagMarks({ flags, offset }: Pick<CapturedImage, 'flags' | 'offset'>): PhotoMark[] {
  return [
    flags.includes('offPose') && offset && { words: offPoseWords(offset), isWarning: true },
    ...Object.entries(FLAG_MARKS).map(([flag, mark]) => flags.some((own) => own === flag) && mark),
  ].filter((mark) => !!mark);
}

/** A photo's kind and flags in words, the gravest first. */
export function photoMarks(
  photo: Pick<CapturedImage, 'kind' | 'flags' | 'offset' | 'waypoint' | 'isReplaced'>,
  shownAs?: PhotoSubject | null,
): PhotoMark[] {
  const { kind, waypoint } = photo;
  return [
    waypoint && shownAs && movedMark(waypoint, shownAs),
    KIND_MARKS[kind],
    photo.isReplaced && { words: 'Retaken since', isWarning: false },
    ...flagMarks(photo),
  ].filter((mark) => !!mark);
}
