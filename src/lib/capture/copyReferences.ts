import { photoPath } from './photoPaths';
import { storePhoto } from './photoStore';
import { readPhotoFile } from './readPhotoFile';
import { findCaptureReference } from '../db/photos';
import type { Storage } from '../db/storage';

interface StepsOfMission {
  profileId: string;
  steps: readonly { id: string }[];
}

/**
 * Gives each copied capture its original's reference, with the subject and dial that are marked on
 * it. The two lists of steps are in the same order.
 */
export async function copyReferences(
  storage: Storage,
  original: StepsOfMission,
  copy: StepsOfMission & { id: string },
): Promise<void> {
  const { db, files, newId } = storage;
  const copyIds = new Map(original.steps.map(({ id }, index) => [id, copy.steps[index]?.id]));
  for (const [id, stepId = null] of copyIds) {
    const reference = await findCaptureReference(db, original.profileId, id);
    const bytes = reference && (await readPhotoFile(files, reference.filePath));
    if (!bytes) continue;
    const { waypoint, format } = reference;
    const key = { id: newId(), profileId: copy.profileId };
    const filing = {
      missionId: copy.id,
      stepId,
      waypoint: waypoint && { ...waypoint, id: copyIds.get(waypoint.id) ?? waypoint.id },
    };
    const paths = { filePath: photoPath(key, format), thumbnailPath: null };
    await storePhoto(storage, { ...reference, ...key, ...filing, ...paths }, bytes);
  }
}
