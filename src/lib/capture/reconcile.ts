/* Finishes, at the next start, whatever a kill cut short between a photo's file and its record. */
import { strFromU8 } from 'fflate';

import { pendingFolder } from './photoPaths';
import { removeDiscardedPhotoFiles } from './photoStore';
import { logError } from '../base/diagnostics';
import type { FileStore } from '../base/files';
import { isRunRecorded } from '../db/photoFiles';
import { putPhoto } from '../db/photos';
import { listProfiles } from '../db/profiles';
import type { Storage } from '../db/storage';
import { type CapturedImage, photoSchema } from '../model/photo';

async function isReadable(files: FileStore, path: string): Promise<boolean> {
  return (await files.read(path).catch(() => null)) !== null;
}

/** Null where a power cut has left the file short. */
function parsePending(bytes: Uint8Array): CapturedImage | null {
  try {
    return photoSchema.parse(JSON.parse(strFromU8(bytes)));
  } catch (error) {
    logError('storage', 'read a pending photo', error);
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

/**
 * Run before a photo is taken. It removes nothing that the user did not delete: a photo whose file
 * cannot be read keeps its record, and says so wherever it is shown.
 */
export async function reconcilePhotos(storage: Storage): Promise<void> {
  await removeDiscardedPhotoFiles(storage);
  for (const { id } of await listProfiles(storage.db)) await filePendingPhotos(storage, id);
}
