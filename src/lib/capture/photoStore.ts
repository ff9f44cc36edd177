/*
 * A photo is a file and a record, and the app can be killed between the two. So its record is
 * first put beside it as a pending file, and a deleted one is noted in the database until its
 * files are gone. Either way the next start finishes the job.
 */
import { strToU8 } from 'fflate';

import { pendingPath, thumbnailPath } from './photoPaths';
import { logError } from '../base/diagnostics';
import { sleep } from '../base/time/waiting';
import { deleteEvenIfFull } from '../db/fullDisk';
import { deleteEndedRuns } from '../db/galleryCleanUp';
import { listPhotosById } from '../db/galleryPhotos';
import {
  deletePhotoRecords,
  forgetDiscardedPhotos,
  listDiscardedPhotos,
  listEndedRunFiles,
  type PhotoFile,
} from '../db/photoFiles';
import { findPhoto, putPhoto } from '../db/photos';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';

const PHOTOS_PER_REMOVAL = 50;

/** Where it rejects, nothing of the photo is left. */
export async function storePhoto(
  { db, files }: Storage,
  photo: CapturedImage,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await files.write(pendingPath(photo), strToU8(JSON.stringify(photo)));
    await files.write(photo.filePath, bytes);
    await db.write(['photos'], (sql) => putPhoto(sql, photo));
  } catch (error) {
    // A browser's commit can be made and not reach the disk. The pending file then stands for it.
    if (await findPhoto(db, photo.id)) return logError('storage', 'confirm a photo', error);
    await files.remove(photo.filePath);
    await files.remove(pendingPath(photo));
    throw error;
  }
  await files
    .remove(pendingPath(photo))
    .catch((error: unknown) => logError('storage', 'remove a pending photo file', error));
}

/** Removes the files of every photo whose record is gone. */
export async function removeDiscardedPhotoFiles({ db, files, clock }: Storage): Promise<void> {
  const discarded = await listDiscardedPhotos(db);
  if (discarded.length === 0) return;
  for (let start = 0; start < discarded.length; start += PHOTOS_PER_REMOVAL) {
    // A phone deletes on the thread that answers Stop.
    if (start > 0) await sleep(clock, 0);
    const batch = discarded.slice(start, start + PHOTOS_PER_REMOVAL);
    await files.remove(...batch.flatMap((photo) => [photo.filePath, thumbnailPath(photo)]));
  }
  await forgetDiscardedPhotos(
    db,
    discarded.map(({ id }) => id),
  );
}

async function discard(
  storage: Storage,
  deleteRecords: () => Promise<void>,
  listFiles: () => Promise<PhotoFile[]>,
): Promise<void> {
  await deleteEvenIfFull(deleteRecords, async () => {
    for (const { filePath } of await listFiles()) await storage.files.remove(filePath);
  });
  await removeDiscardedPhotoFiles(storage);
}

export function deletePhotos(storage: Storage, ids: readonly string[]): Promise<void> {
  const { db } = storage;
  return discard(
    storage,
    () => deletePhotoRecords(db, ids),
    () => listPhotosById(db, ids),
  );
}

/** With their photos. A run that has not ended is left alone. */
export function deleteRuns(storage: Storage, runIds: readonly string[]): Promise<void> {
  const { db } = storage;
  return discard(
    storage,
    () => deleteEndedRuns(db, runIds),
    () => listEndedRunFiles(db, runIds),
  );
}
