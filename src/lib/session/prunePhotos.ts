/* Making room on a robot's computer. Only files go: every record stays, and so no phone hears of it. */
import { folderOf } from '../base/files';
import { photoPath, thumbnailPath } from '../capture/photoPaths';
import { listPhotoSizes, type PhotoSize } from '../db/photoFiles';
import type { Storage } from '../db/storage';
import { readNeedsAttention } from '../mission/findings/needsAttention';

async function photoIdsOfOpenFindings(storage: Storage, profileId: string): Promise<Set<unknown>> {
  for (;;) {
    const { listed, isComplete } = await readNeedsAttention(storage, profileId, 2 ** 30);
    if (isComplete) return new Set(listed.map(({ finding }) => finding.place?.photoId));
  }
}

/**
 * Removes the oldest photos that have a copy elsewhere, until the rest fit `mostBytes`. It spares
 * references, open findings and the states that the app learns from. False where that is not enough.
 */
export async function prunePhotoFiles(
  storage: Storage,
  profileId: string,
  mostBytes: number,
  hasCopy: (photo: PhotoSize) => boolean,
): Promise<boolean> {
  const { db, files } = storage;
  const names = await files.list(folderOf(photoPath({ id: '', profileId }, 'jpeg')));
  const ids = names.map((name) => name.slice(0, name.lastIndexOf('.')));
  const photos = await listPhotoSizes(db, ids);
  let excessBytes = photos.reduce((sum, { byteCount }) => sum + byteCount, -mostBytes);
  if (excessBytes <= 0) return true;
  const needed = await photoIdsOfOpenFindings(storage, profileId);
  for (const photo of photos) {
    if (photo.isTaught || needed.has(photo.id) || !hasCopy(photo)) continue;
    await files.remove(thumbnailPath(photo), photo.filePath);
    excessBytes -= photo.byteCount;
    if (excessBytes <= 0) return true;
  }
  return false;
}
