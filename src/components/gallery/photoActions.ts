/* What can be done with one photo or with many, the same in the grid and in the viewer. */
import Download from 'lucide-react-native/icons/download';
import ImageDown from 'lucide-react-native/icons/image-down';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';

import { countOf, errorWords } from '@/lib/base/text';
import { requireRest } from '@/lib/session/atRest';
import {
  checkDeletePhotos,
  checkDeleteRuns,
  fileOfPhotos,
  pathsOfPhotos,
} from '@/lib/session/gallery';
import { type PhotoLibrary, photoLibrary } from '@/platform/photoLibrary';
import { currentSession, type Session } from '@/store/session';
import { showToast } from '@/store/toasts';

import { share } from '../shell/systemSheets';
import type { Glyph } from '../ui/Icon';
import { carryOut, tell } from '../ui/overlays/confirm';

export interface PhotoAction {
  name: 'share' | 'save' | 'delete';
  label: string;
  icon: Glyph;
  /** False where the user called it off. */
  perform(session: Session, ids: readonly string[]): Promise<boolean>;
}

async function shareAll(session: Session, ids: readonly string[]): Promise<boolean> {
  await share(await fileOfPhotos(session, ids));
  return true;
}

async function save(
  library: PhotoLibrary,
  session: Session,
  ids: readonly string[],
): Promise<boolean> {
  // The system asks for its permission over Stop.
  await requireRest(session);
  if (!(await library.askToAdd())) {
    await tell(
      'Not saved to your photos',
      'This app is not allowed to add to your photos. Everything stays here in the app, and Share still works. You can allow it in the phone’s settings.',
    );
    return false;
  }
  const paths = await pathsOfPhotos(session, ids);
  for (const [savedCount, path] of paths.entries()) {
    await library.add(path).catch((error: unknown) => {
      throw new Error(`${savedCount} of ${paths.length} saved. ${errorWords(error)}`);
    });
  }
  showToast({ text: `Saved ${countOf(paths.length, 'photo')} to your photos` });
  return true;
}

function remove(session: Session, ids: readonly string[]): Promise<boolean> {
  return carryOut(`delete ${countOf(ids.length, 'photo')}`, checkDeletePhotos(session, ids));
}

function waysOut(library: PhotoLibrary | null): PhotoAction[] {
  if (!library) return [{ name: 'share', label: 'Download', icon: Download, perform: shareAll }];
  return [
    { name: 'share', label: 'Share', icon: Share, perform: shareAll },
    {
      name: 'save',
      label: 'Save',
      icon: ImageDown,
      perform: (...asked) => save(library, ...asked),
    },
  ];
}

export const PHOTO_ACTIONS: readonly PhotoAction[] = [
  ...waysOut(photoLibrary),
  { name: 'delete', label: 'Delete', icon: Trash, perform: remove },
];

export async function askToDeleteRuns(runIds: readonly string[]): Promise<void> {
  const session = currentSession();
  if (!session) return;
  const runs = countOf(runIds.length, 'run');
  if (await carryOut(`delete ${runs}`, checkDeleteRuns(session, runIds)))
    showToast({ text: `Deleted ${runs}` });
}
