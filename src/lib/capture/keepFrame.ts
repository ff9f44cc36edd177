import { isOffPose } from './photoMarks';
import { photoPath } from './photoPaths';
import { storePhoto } from './photoStore';
import type { CaptureResult, Sighting } from './photographer';
import type { Examination } from './subjects';
import type { WholeFrame } from './wholeFrame';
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

/** A whole frame that has been looked at. */
export interface Shot extends Omit<Sighting, 'frame'> {
  frame: WholeFrame;
  assessment: Examination;
}

/** The stored photo also speaks for what the camera sent before the app was started. */
async function repeatFlags(
  { db, files }: Storage,
  profileId: string,
  shot: Shot,
): Promise<PhotoFlag[]> {
  if (shot.isFrozen) return ['frozen'];
  const { topic, bytes } = shot.frame;
  const previous = await findLatestPhoto(db, profileId, topic);
  if (previous?.byteCount !== bytes.length) return [];
  const before = await files
    .read(previous.filePath)
    .catch((error: unknown) => logError('storage', 'read the previous photo', error));
  if (!before || !haveSameBytes(before, bytes)) return [];
  const hasMoved = previous.pose && shot.pose && isOffPose(offsetBetween(previous.pose, shot.pose));
  return [hasMoved ? 'frozen' : 'sameAsPrevious'];
}

/** A frozen camera shows the instrument as it was at some other time. */
function withoutValue(answer: CapturedImage['answer']): CapturedImage['answer'] {
  return answer && { ...answer, outcome: { kind: 'declined', why: 'unsure' }, needle: null };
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
  shot: Shot,
): Promise<CaptureResult> {
  const { frame, assessment, isVerifiedFresh, filing, pose } = shot;
  const { topic, format, bytes, width, height } = frame;
  const takenAt = storage.clock.now();
  const offset = pose && filing.waypoint && offsetBetween(filing.waypoint.taughtPose, pose);
  try {
    const flags = await repeatFlags(storage, profileId, shot);
    if (offset && isOffPose(offset)) flags.unshift('offPose');
    if (!isVerifiedFresh) flags.push('freshnessUnverified');
    // A new reference takes over the subject where it shows it, and is not at fault where it does not.
    flags.push(
      ...assessment.flags.filter((flag) => filing.kind !== 'reference' || flag === 'dark'),
    );
    const key = { id: storage.newId(), profileId };
    const photo: CapturedImage = {
      ...key,
      ...filing,
      filePath: photoPath(key, format),
      thumbnailPath: null,
      format,
      byteCount: bytes.length,
      width,
      height,
      topic,
      pose,
      offset,
      flags,
      subjectBox: assessment.subjectBox,
      isSearched: assessment.isSearched,
      answer: flags.includes('frozen') ? withoutValue(assessment.answer) : assessment.answer,
      dial: assessment.dial,
      ...NO_REVIEW,
      takenAt,
    };
    await storePhoto(storage, photo, bytes);
    return { kind: 'saved', photo };
  } catch (error) {
    return storageFailure(storage, error, bytes.length);
  }
}
