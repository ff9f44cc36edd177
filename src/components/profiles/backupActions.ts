import { duplicateProfile } from '@/lib/backup/backupStore';
import type { ImportOptions, ImportReport } from '@/lib/backup/importFile';
import { logError } from '@/lib/base/diagnostics';
import type { IncomingFile } from '@/lib/base/files';
import { errorWords, firstFew } from '@/lib/base/text';
import type { RobotProfile } from '@/lib/model/profile';
import { backupOf, importRobotFile, listWords } from '@/lib/session/backups';
import { forgetSavedReviews } from '@/store/photoReviews';
import { sessions } from '@/store/session';
import { storage } from '@/store/stored';
import { attempt, showToast } from '@/store/toasts';

import { showConflicts } from './showConflicts';
import { pickFile, share } from '../shell/systemSheets';
import { CANCEL, choose, MAIN, tell } from '../ui/overlays/confirm';
import { CanceledError, withProgress } from '../ui/overlays/withProgress';

export function duplicateRobot(profile: RobotProfile): Promise<boolean> {
  return attempt('duplicate the robot', async () => {
    const { name } = await duplicateProfile(storage(), profile);
    showToast({ text: `Added ${name}, with its bookmarks and missions`, tone: 'success' });
  });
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

const WAYS_OUT = {
  everything: { noun: 'backup', doing: 'Backing up' },
  setup: { noun: 'export', doing: 'Exporting' },
};

export function backUpRobot(profile: RobotProfile, extent: keyof typeof WAYS_OUT): Promise<void> {
  const { noun, doing } = WAYS_OUT[extent];
  return tellIfItFails(`No ${noun} was made`, async () => {
    let unread: string[] = [];
    const file = backupOf(sessions(), profile, extent, (titles) => (unread = titles));
    await share({
      ...file,
      writeTo: (append) =>
        withProgress(`${doing} ${profile.name}`, (onProgress) => file.writeTo(append, onProgress)),
    });
    if (unread.length === 0) return;
    await tell(
      `The ${noun} is not whole`,
      `This device has no readable file for ${quoted(unread)}. All else is in it.`,
    );
  });
}

const quoted = (titles: readonly string[]): string => firstFew(titles.map((title) => `“${title}”`));

async function askToRestore(file: IncomingFile, report: ImportReport): Promise<void> {
  const [deleted, newer] = [listWords(report.deletedHere), listWords(report.newerHere)];
  const bringBack = { ...MAIN, label: 'Bring back', value: ['deletedHere'] } as const;
  const undo = {
    label: deleted ? 'Bring back and undo' : 'Undo the changes',
    variant: 'danger',
    testID: 'import-replace',
    value: ['deletedHere', 'newerHere'],
  } as const;
  const restores = await choose<ImportOptions['restores']>({
    title: 'Restore from this file?',
    message: [
      deleted && `It holds ${deleted} that you have deleted since.`,
      newer && `It can undo what has been changed since in ${newer}.`,
      'Readings and notes stay as they are.',
    ]
      .filter(Boolean)
      .join(' '),
    answers: [CANCEL, ...(newer ? [undo] : []), ...(deleted ? [bringBack] : [])],
  });
  if (restores) await tellIfItFails('Nothing was restored', () => take(file, restores));
}

function leftOutWords({ deletedHere, newerHere }: ImportReport): string {
  if (listWords(deletedHere)) return `. Left out, as deleted since: ${listWords(deletedHere)}`;
  return listWords(newerHere) && `. Newer here: ${listWords(newerHere)}`;
}

async function take(file: IncomingFile, restores?: ImportOptions['restores']): Promise<void> {
  const report = await withProgress('Importing', (onProgress) =>
    importRobotFile(sessions(), file, { restores, onProgress }),
  );
  forgetSavedReviews();
  if (report.missing.length > 0) {
    await tell(
      'The archive is not whole',
      `It has no file for ${quoted(report.missing)}. All else was imported.`,
    );
  }
  if (report.conflictCount > 0) await showConflicts();
  const leftOut = restores ? '' : leftOutWords(report);
  const link = { label: 'Restore', onPress: () => void askToRestore(file, report) };
  showToast({ text: report.text + leftOut, tone: 'success', ...(leftOut && { link }) });
}

export function importRobot(): Promise<void> {
  return tellIfItFails('Nothing was imported', async () => {
    const file = await pickFile();
    if (file) await take(file);
  });
}
