import { requireRest } from './atRest';
import { type Checked, ready } from './checked';
import type { Session } from './session';
import type { OutgoingFile } from '../base/files';
import { countOf } from '../base/text';
import { deletePhotos, deleteRuns } from '../capture/photoStore';
import { listPhotosById } from '../db/galleryPhotos';
import { photosFile } from '../report/archive';

/** Deleting more at once can hold the thread that Stop runs on. */
const FEW_PHOTOS = 20;
const DELETE = { confirmLabel: 'Delete', isDestructive: true };

export async function fileOfPhotos(
  { storage }: Session,
  ids: readonly string[],
): Promise<OutgoingFile> {
  return photosFile(storage, await listPhotosById(storage.db, ids));
}

export async function pathsOfPhotos(
  { storage }: Session,
  ids: readonly string[],
): Promise<string[]> {
  return (await listPhotosById(storage.db, ids)).map(({ filePath }) => filePath);
}

export function checkDeletePhotos(session: Session, ids: readonly string[]): Checked {
  const title = `Delete ${countOf(ids.length, 'photo')}?`;
  const message = 'Notes on them are deleted too. This cannot be undone.';
  return ready([{ ...DELETE, title, message }], async () => {
    if (ids.length > FEW_PHOTOS) await requireRest(session);
    await deletePhotos(session.storage, ids);
  });
}

/** `contents` says what goes with them. */
export function checkDeleteRuns(
  session: Session,
  runIds: readonly string[],
  contents: string,
): Checked {
  const title = `Delete ${countOf(runIds.length, 'run')}?`;
  const message = `This deletes the results and ${contents}. This cannot be undone.`;
  return ready([{ ...DELETE, title, message }], async () => {
    if (runIds.length > 1) await requireRest(session);
    await deleteRuns(session.storage, runIds);
  });
}
