import { duplicateProfile, importProfile } from '@/lib/backup/backupStore';
import { errorWords } from '@/lib/base/text';
import type { RobotProfile } from '@/lib/model/profile';
import { fileOfProfile } from '@/lib/session/profiles';
import { storage } from '@/store/stored';
import { attempt, showToast } from '@/store/toasts';

import { pickFile, share } from '../shell/systemSheets';
import { tell } from '../ui/overlays/confirm';

function announce({ name }: RobotProfile): void {
  showToast({ text: `Added ${name}, with its bookmarks and missions`, tone: 'success' });
}

export function duplicateRobot(profile: RobotProfile): Promise<boolean> {
  return attempt('duplicate the robot', async () =>
    announce(await duplicateProfile(storage(), profile)),
  );
}

export function exportRobot(profile: RobotProfile): Promise<boolean> {
  return attempt('export the robot', async () => share(await fileOfProfile(storage(), profile)));
}

/** A refusal names a place in the file, so it stays on screen until it has been read. */
export async function importRobot(): Promise<void> {
  try {
    const file = await pickFile();
    if (file) announce(await importProfile(storage(), file));
  } catch (error) {
    await tell('Nothing was imported', errorWords(error));
  }
}
