/* What can be done with one photo or with many, the same in the grid and in the viewer. */
import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { countOf, errorWords } from '@/lib/base/text';
import { deletePhotos, deleteRuns } from '@/lib/capture/photoStore';
import { listPhotosById } from '@/lib/db/galleryPhotos';
import { photosFile } from '@/lib/report/archive';
import { type PhotoLibrary, photoLibrary } from '@/platform/photoLibrary';
import { shareFile } from '@/platform/sharing';
import { storage } from '@/store/stored';
import { showToast } from '@/store/toasts';

import type { Glyph } from '../ui/Icon';
import { confirm, tell } from '../ui/overlays/confirm';

export interface PhotoAction {
  name: 'share' | 'save' | 'delete';
  label: string;
  icon: Glyph;
  /** False where the user called it off. */
  perform(ids: readonly string[]): Promise<boolean>;
}

async function share(ids: readonly string[]): Promise<boolean> {
  await shareFile(await photosFile(storage(), await listPhotosById(storage().db, ids)));
  return true;
}

async function save(library: PhotoLibrary, ids: readonly string[]): Promise<boolean> {
  if (!(await library.askToAdd())) {
    await tell(
      'Not saved to your photos',
      'This app is not allowed to add to your photos. Everything stays here in the app, and Share still works. You can allow it in the phone’s settings.',
    );
    return false;
  }
  const photos = await listPhotosById(storage().db, ids);
  for (const [savedCount, { filePath }] of photos.entries()) {
    await library.add(filePath).catch((error: unknown) => {
      throw new Error(`${savedCount} of ${photos.length} saved. ${errorWords(error)}`);
    });
  }
  showToast({ text: `Saved ${countOf(photos.length, 'photo')} to your photos` });
  return true;
}

async function remove(ids: readonly string[]): Promise<boolean> {
  const isConfirmed = await confirm({
    title: `Delete ${countOf(ids.length, 'photo')}?`,
    message: 'Notes on them are deleted too. This cannot be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (isConfirmed) await deletePhotos(storage(), ids);
  return isConfirmed;
}

function waysOut(library: PhotoLibrary | null): PhotoAction[] {
  if (!library) return [{ name: 'share', label: 'Download', icon: Download, perform: share }];
  return [
    { name: 'share', label: 'Share', icon: Share, perform: share },
    { name: 'save', label: 'Save', icon: ImageDown, perform: (ids) => save(library, ids) },
  ];
}

export const PHOTO_ACTIONS: readonly PhotoAction[] = [
  ...waysOut(photoLibrary),
  { name: 'delete', label: 'Delete', icon: Trash, perform: remove },
];

/** `contents` says what goes with them. */
export async function askToDeleteRuns(runIds: readonly string[], contents: string): Promise<void> {
  const runs = countOf(runIds.length, 'run');
  const isConfirmed = await confirm({
    title: `Delete ${runs}?`,
    message: `This deletes the results and ${contents}. This cannot be undone.`,
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await deleteRuns(storage(), runIds);
  showToast({ text: `Deleted ${runs}` });
}
