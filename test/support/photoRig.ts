import { createPhotographer } from '@/lib/capture/createPhotographer';
import type { Imaging } from '@/lib/capture/imaging';
import { type CaptureRequest, MANUAL_FILING } from '@/lib/capture/photographer';
import { selectPhotos } from '@/lib/db/photos';

import { cameraRig } from './cameraRig';
import { testImaging } from './imaging';
import { testStorage } from './storage';

/** The real photographer on a `cameraRig`, with real SQLite. */
export async function photoRig(standIns: Partial<Imaging> = {}) {
  const rig = cameraRig();
  const storage = await testStorage(rig.clock);
  const photographer = createPhotographer({
    robot: rig.robot,
    storage,
    imaging: { ...testImaging(storage), ...standIns },
  });
  const capture = (changes: Partial<CaptureRequest> = {}) =>
    rig.clock.advanceThrough(
      photographer.capture({
        filing: MANUAL_FILING,
        topic: '',
        settleSec: 0,
        timeoutSec: 10,
        ...changes,
      }),
    );
  async function savedPhoto(changes?: Partial<CaptureRequest>) {
    const result = await capture(changes);
    if (result.kind !== 'saved') throw new Error(JSON.stringify(result));
    return result.photo;
  }
  const photos = () => selectPhotos(storage.db, 'ORDER BY rowid', []);
  return { ...rig, storage, photographer, capture, savedPhoto, photos };
}
