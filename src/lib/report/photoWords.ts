/* How a photo is named, on screen, in a report and as a file. */
import dayjs from 'dayjs';

import { safeFileName } from '../base/files';
import { PHOTO_FORMATS } from '../capture/photoPaths';
import type { CapturedImage, PhotoKind } from '../model/photo';
import { photoTitle } from '../model/photoTitle';

/** A file travels without its marks, so its name says what it is not. */
const NAME_SUFFIXES: Partial<Record<PhotoKind, string>> = {
  notAtWaypoint: ' NOT AT WAYPOINT',
  failure: ' FAILED',
  reference: ' reference',
};

/** Filed under a waypoint, but taken somewhere else. */
export function isStray({ kind }: Pick<CapturedImage, 'kind'>): boolean {
  return kind === 'notAtWaypoint' || kind === 'failure';
}

export function fileStamp(at: number): string {
  return dayjs(at).format('YYYY-MM-DD HH.mm.ss');
}

/** "07 Pump 3 2027-01-06 02.14.09.jpg". `copy` tells apart photos that would share a name. */
export function photoFileName(photo: CapturedImage, copy = 1): string {
  const number = photo.waypoint ? `${String(photo.waypoint.number).padStart(2, '0')} ` : '';
  const suffix =
    NAME_SUFFIXES[photo.kind] ??
    (photo.isReplaced ? ' RETAKEN SINCE' : photo.flags.includes('offPose') ? ' OFF POSE' : '');
  const name = `${number}${safeFileName(photoTitle(photo))}${suffix}`;
  const ending = `${copy > 1 ? ` (${copy})` : ''}.${PHOTO_FORMATS[photo.format].extension}`;
  return `${name} ${fileStamp(photo.takenAt)}${ending}`;
}
