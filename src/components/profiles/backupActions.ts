import { duplicateProfile, exportProfile } from '@/lib/backup/backupStore';
import { logError } from '@/lib/base/diagnostics';
import { countOf, errorWords } from '@/lib/base/text';
import type { RobotProfile } from '@/lib/model/profile';
import { addedWords, backupOf, checkImport } from '@/lib/session/backups';
import { forgetSavedReviews } from '@/store/photoReviews';
import { sessions } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt, showToast } from '@/store/toasts';

import { pickFile, share } from '../shell/systemSheets';
import { CANCEL, choose, MAIN, tell } from '../ui/overlays/confirm';
import { CanceledError, withProgress } from '../ui/overlays/withProgress';

export function duplicateRobot(profile: RobotProfile): Promise<boolean> {
  return attempt('duplicate the robot', async () =>
    showToast({ text: addedWords(await duplicateProfile(storage(), profile)), tone: 'success' }),
  );
}

export function exportRobot(profile: RobotProfile): Promise<boolean> {
  return attempt('export the robot', async () => share(await exportProfile(storage(), profile)));
}

/** The work is long, and a refusal names a place in a file, so a failure stays until it has been read. */
async function tellIfItFails(title: string, work: () => Promise<void>): Promise<void> {
  try {
    await work();
  } catch (error) {
    if (error instanceof CanceledError) return showToast({ text: title, tone: 'warning' });
    logError('storage', 'move a backup', error);
    await tell(title, errorWords(error));
  }
}

export function backUpRobot(profile: RobotProfile): Promise<void> {
  return tellIfItFails('No backup was made', async () => {
    let unreadCount = 0;
    const file = backupOf(sessions(), profile, (count) => (unreadCount = count));
    await share({
      ...file,
      writeTo: (append) =>
        withProgress(`Backing up ${profile.name}`, (onProgress) =>
          file.writeTo(append, onProgress),
        ),
    });
    if (unreadCount === 0) return;
    const files = countOf(unreadCount, 'photo or map file');
    await tell(
      'The backup is not whole',
      `${files} on this device could not be read. All else is in it.`,
    );
  });
}

function askWhichToKeep(message: string): Promise<'keep' | 'replace' | undefined> {
  return choose({
    title: 'Which should stay?',
    message,
    answers: [
      CANCEL,
      { label: 'Use the backup', variant: 'danger', testID: 'import-replace', value: 'replace' },
      { ...MAIN, label: 'Keep mine', value: 'keep' },
    ],
  });
}

export function importRobot(): Promise<void> {
  return tellIfItFails('Nothing was imported', async () => {
    const file = await pickFile();
    if (!file) return;
    const { question, proceed } = await withProgress('Checking the backup', (onProgress) =>
      checkImport(sessions(), file, onProgress),
    );
    const differences = question === null ? 'keep' : await askWhichToKeep(question);
    if (!differences) return;
    const text = await withProgress('Importing the backup', (onProgress) =>
      proceed(differences, onProgress),
    );
    forgetSavedReviews();
    showToast({ text, tone: 'success' });
  });
}
