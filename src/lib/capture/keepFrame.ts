import { toByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import { isOffPose } from './photoMarks';
import { photoPath } from './photoPaths';
import { storePhoto } from './photoStore';
import type { CaptureResult, Shot } from './photographer';
import { haveSameBytes } from '../base/bytes/words';
import { logError } from '../base/diagnostics';
import { offsetBetween } from '../base/geometry/pose';
import { errorWords } from '../base/text';
import { isFullDiskError } from '../db/fullDisk';
import { findLatestPhoto } from '../db/photos';
import type { Storage } from '../db/storage';
import { type CapturedImage, NO_REVIEW, type PhotoFlag } from '../model/photo';

/** With less room than this beside the photo, a failed write is put down to a full disk. */
const WORKING_ROOM_BYTES = 1024 * 1024;

async function isSameAsPrevious(
  { db, files }: Storage,
  key: { profileId: string; topic: string },
  bytes: Uint8Array,
): Promise<boolean> {
  const previous = await findLatestPhoto(db, key.profileId, key.topic);
  if (previous?.byteCount !== bytes.length) return false;
  const before = await files
    .read(previous.filePath)
    .catch((error: unknown) => logError('storage', 'read the previous photo', error));
  return before !== undefined && haveSameBytes(before, bytes);
}

async function storageFailure(
  { files }: Storage,
  error: unknown,
  byteCount: number,
): Promise<CaptureResult> {
  const freeBytes =
    (await files
      .freeBytes()
      .catch((fault: unknown) => logError('storage', 'measure the free space', fault))) ?? Infinity;
  const isFull = freeBytes < byteCount + WORKING_ROOM_BYTES || isFullDiskError(error);
  const cause = isFull
    ? 'this device’s storage is full. Delete old runs in the Gallery, or free some space.'
    : errorWords(error);
  return { kind: 'failed', code: 'storage', message: `The photo could not be saved: ${cause}` };
}

/** Stores the camera's own bytes, with what is known of where and when. It never rejects. */
export async function keepFrame(
  storage: Storage,
  profileId: string,
  { frame, isVerifiedFresh, filing, pose }: Shot,
): Promise<CaptureResult> {
  const { topic, format, base64 } = frame;
  const takenAt = storage.clock.now();
  const bytes = base64.length % 4 === 0 ? toByteArray(base64) : new Uint8Array();
  const size = imageDimensionsFromData(bytes);
  if (!size)
    return { kind: 'failed', code: 'noImage', message: `The image on ${topic} is damaged` };

  const offset = pose && filing.waypoint && offsetBetween(filing.waypoint.taughtPose, pose);
  try {
    const flags: PhotoFlag[] = [];
    if (offset && isOffPose(offset)) flags.push('offPose');
    if (await isSameAsPrevious(storage, { profileId, topic }, bytes)) flags.push('sameAsPrevious');
    if (!isVerifiedFresh) flags.push('freshnessUnverified');
    const key = { id: storage.newId(), profileId };
    const photo: CapturedImage = {
      ...key,
      ...filing,
      filePath: photoPath(key, format),
      thumbnailPath: null,
      format,
      byteCount: bytes.length,
      width: size.width,
      height: size.height,
      topic,
      pose,
      offset,
      flags,
      subjectBox: null,
      isSearched: false,
      ...NO_REVIEW,
      takenAt,
    };
    await storePhoto(storage, photo, bytes);
    return { kind: 'saved', photo };
  } catch (error) {
    return storageFailure(storage, error, bytes.length);
  }
}
