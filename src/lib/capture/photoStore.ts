/*
 * A photo is a file and a record, and the app can be killed between the two. So its record is
 * first put beside it as a pending file, and a deleted one is noted in the database until its
 * files are gone. Either way the next start finishes the job.
 */
import { strFromU8, strToU8 } from 'fflate';

import { pendingFolder, pendingPath, photoFolder, thumbnailPath } from './photoPaths';
import {
  deletePhotoRecords,
  forgetDiscardedPhotos,
  isRunRecorded,
  listDiscardedPhotos,
  listPhotoFiles,
} from '../db/photoFiles';
import { findPhoto, putPhoto } from '../db/photos';
import { listProfiles } from '../db/profiles';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';
import { sleep } from '../time/waiting';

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
    if (await findPhoto(db, photo.id)) return;
    await files.remove(photo.filePath);
    await files.remove(pendingPath(photo));
    throw error;
  }
  await files.remove(pendingPath(photo)).catch(() => undefined);
}

/** Removes the files of every photo whose record is gone. Call it after deleting runs. */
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

export async function deletePhotos(storage: Storage, ids: readonly string[]): Promise<void> {
  await deletePhotoRecords(storage.db, ids);
  await removeDiscardedPhotoFiles(storage);
}

async function reconcileProfile(storage: Storage, profileId: string): Promise<void> {
  const { db, files } = storage;
  const recorded = await listPhotoFiles(db, profileId);
  const folder = photoFolder(profileId);
  const present = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));

  for (const name of await files.list(pendingFolder(profileId))) {
    const path = `${pendingFolder(profileId)}/${name}`;
    if (name.endsWith('.json')) {
      const photo = JSON.parse(strFromU8(await files.read(path))) as CapturedImage;
      const runId =
        photo.runId !== null && (await isRunRecorded(db, photo.runId)) ? photo.runId : null;
      if (present.has(photo.filePath)) {
        await db.write(['photos'], (sql) => putPhoto(sql, { ...photo, runId }));
      }
    }
    await files.remove(path);
  }

  const lostIds = recorded.filter(({ filePath }) => !present.has(filePath)).map(({ id }) => id);
  if (lostIds.length > 0) await deletePhotos(storage, lostIds);
}

/** Run at start, before a photo is taken. It removes no picture that the user did not delete. */
export async function reconcilePhotos(storage: Storage): Promise<void> {
  await removeDiscardedPhotoFiles(storage);
  for (const { id } of await listProfiles(storage.db)) await reconcileProfile(storage, id);
}
