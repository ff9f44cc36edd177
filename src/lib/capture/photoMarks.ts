import type { PoseOffset } from '../geometry/pose';
import type { CapturedImage, PhotoKind } from '../model/photo';
import { formatDistance, toDegrees } from '../text/format';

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

function offPoseWords(offset: PoseOffset): string {
  const isFar = offset.distanceM > MOST_OFFSET.distanceM;
  return `${isFar ? formatDistance(offset.distanceM) : `${toDegrees(offset.turnRad)}°`} off pose`;
}

/** A photo's kind and flags in words, the gravest first. */
export function photoMarks(photo: Pick<CapturedImage, 'kind' | 'flags' | 'offset'>): PhotoMark[] {
  const { kind, flags, offset } = photo;
  return [
    KIND_MARKS[kind],
    flags.includes('offPose') && offset && { words: offPoseWords(offset), isWarning: true },
    flags.includes('sameAsPrevious') && { words: 'Same as previous', isWarning: true },
    flags.includes('freshnessUnverified') && { words: 'Freshness unverified', isWarning: false },
  ].filter((mark) => !!mark);
}
