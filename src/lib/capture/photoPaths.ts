import { profileFolder } from '../base/files';
import type { CapturedImage } from '../model/photo';

type PhotoKey = Pick<CapturedImage, 'id' | 'profileId'>;

export const PHOTO_FORMATS = {
  jpeg: { extension: 'jpg', mimeType: 'image/jpeg' },
  png: { extension: 'png', mimeType: 'image/png' },
} as const;

const photoFolder = (profileId: string): string => `${profileFolder(profileId)}/photos`;

/** Holds the record of each photo that is being saved, until the database has it. */
export const pendingFolder = (profileId: string): string =>
  `${profileFolder(profileId)}/pending-photos`;

export function photoPath({ id, profileId }: PhotoKey, format: CapturedImage['format']): string {
  return `${photoFolder(profileId)}/${id}.${PHOTO_FORMATS[format].extension}`;
}

export function pendingPath({ id, profileId }: PhotoKey): string {
  return `${pendingFolder(profileId)}/${id}.json`;
}

export function thumbnailPath({ id, profileId }: PhotoKey): string {
  return `${profileFolder(profileId)}/thumbnails/${id}.jpg`;
}
