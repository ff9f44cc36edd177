import { deleteProfileRecords, forgetDeletedProfile, listDeletedProfiles } from '../db/profiles';
import type { Storage } from '../db/storage';
import { profileFolder } from '../files/fileStore';

/** Also run at start, to finish a deletion that a kill cut short. */
export async function removeOrphanedProfileFiles({ db, files }: Storage): Promise<void> {
  for (const id of await listDeletedProfiles(db)) {
    await files.removeFolder(profileFolder(id));
    await forgetDeletedProfile(db, id);
  }
}

/** Records go first, so that none is ever left without its file. */
export async function deleteProfile(storage: Storage, id: string): Promise<void> {
  await deleteProfileRecords(storage.db, id);
  await removeOrphanedProfileFiles(storage);
}
