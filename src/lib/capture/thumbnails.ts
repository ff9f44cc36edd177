import type { Imaging } from './imaging';
import { thumbnailPath } from './photoPaths';
import { logError } from '../base/diagnostics';
import { createSerialQueue } from '../base/time/serialQueue';
import { listPhotosWithoutThumbnail, saveThumbnailPath } from '../db/photos';
import type { Storage } from '../db/storage';
import type { CapturedImage } from '../model/photo';

export const THUMBNAIL_SIDE_PX = 400;
const BATCH_SIZE = 20;

/**
 * Returns a function that starts making the profile's missing thumbnails, one at a time and behind
 * the captures. A photo whose thumbnail fails is shown from its original, and tried again later.
 */
export function createThumbnailer(
  { db, files }: Storage,
  profileId: string,
  imaging: Imaging,
): () => void {
  const failedIds = new Set<string>();
  const enqueue = createSerialQueue();

  async function addThumbnail(photo: CapturedImage): Promise<void> {
    const path = thumbnailPath(photo);
    await files.write(path, await imaging.makeThumbnail(photo.filePath, THUMBNAIL_SIDE_PX));
    if (!(await saveThumbnailPath(db, photo.id, path))) await files.remove(path);
  }

  async function addMissing(): Promise<void> {
    for (const photo of await listPhotosWithoutThumbnail(db, profileId, BATCH_SIZE)) {
      if (failedIds.has(photo.id)) continue;
      await addThumbnail(photo).catch((error: unknown) => {
        failedIds.add(photo.id);
        logError('storage', 'make a thumbnail', error);
      });
    }
  }

  return () =>
    void enqueue(addMissing).catch((error: unknown) =>
      logError('storage', 'add thumbnails', error),
    );
}
