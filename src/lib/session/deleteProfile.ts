import { forgetLog, logEvent } from '../base/diagnostics';
import { profileFolder } from '../base/files';
import { deleteEvenIfFull } from '../db/fullDisk';
import { deleteProfileRecords, forgetDeletedProfile, listDeletedProfiles } from '../db/profiles';
import type { Storage } from '../db/storage';

/** Also run at start, to finish a deletion that a kill cut short. */
export async function removeOrphanedProfileFiles({ db, files }: Storage): Promise<void> {
  for (const id of await listDeletedProfiles(db)) {
    await files.removeFolder(profileFolder(id));
    await forgetDeletedProfile(db, id);
  }
}

export async function deleteProfile(storage: Storage, id: string): Promise<void> {
  await deleteEvenIfFull(
    () => deleteProfileRecords(storage.db, id),
    () => storage.files.removeFolder(profileFolder(id)),
  );
  await removeOrphanedProfileFiles(storage);
  // The log is stored, and can name the robot's places and missions.
  forgetLog();
  logEvent('storage', 'Deleted a robot');
}
