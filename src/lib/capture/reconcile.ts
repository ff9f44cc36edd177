/* Finishes, at the next start, whatever a kill cut short between a photo's file and its record. */
import { strFromU8 } from 'fflate';

import { pendingFolder, photoFolder } from './photoPaths';
import { deletePhotos, removeDiscardedPhotoFiles } from './photoStore';
import type { FileStore } from '../base/files';
import { isRunRecorded, listUnreviewedPhotoFiles } from '../db/photoFiles';
import { putPhoto } from '../db/photos';
import { listProfiles } from '../db/profiles';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';

async function isReadable(files: FileStore, path: string): Promise<boolean> {
  return (await files.read(path).catch(() => null)) !== null;
}

/** Null where a power cut has left the file short. */
function parsePending(bytes: Uint8Array): CapturedImage | null {
  try {
    return JSON.parse(strFromU8(bytes)) as CapturedImage;
  } catch {
    return null;
  }
}

async function filePendingPhotos({ db, files }: Storage, profileId: string): Promise<void> {
  const folder = pendingFolder(profileId);
  for (const name of await files.list(folder)) {
    const path = `${folder}/${name}`;
    const photo = parsePending(await files.read(path));
    if (photo && (await isReadable(files, photo.filePath))) {
      const hasRun = photo.runId !== null && (await isRunRecorded(db, photo.runId));
      await db.write(['photos'], (sql) =>
        putPhoto(sql, hasRun ? photo : { ...photo, runId: null }),
      );
    }
    await files.remove(path);
  }
}

/** A listing that fails can come back empty, so it only says which files to try. */
async function forgetLostPhotos(storage: Storage, profileId: string): Promise<void> {
  const { db, files } = storage;
  const folder = photoFolder(profileId);
  const listed = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));
  const lostIds: string[] = [];
  for (const { id, filePath } of await listUnreviewedPhotoFiles(db, profileId)) {
    if (!listed.has(filePath) && !(await isReadable(files, filePath))) lostIds.push(id);
  }
  if (lostIds.length > 0) await deletePhotos(storage, lostIds);
}

/** Run before a photo is taken. It removes no picture or review that the user did not delete. */
export async function reconcilePhotos(storage: Storage): Promise<void> {
  await removeDiscardedPhotoFiles(storage);
  for (const { id } of await listProfiles(storage.db)) {
    await forgetLostPhotos(storage, id);
    await filePendingPhotos(storage, id);
  }
}
