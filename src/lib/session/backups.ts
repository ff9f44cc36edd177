/* A robot on its way out to a file, and back in. The long work ends as soon as a robot moves. */
import { requireRest } from './atRest';
import type { Sessions } from './sessions';
import { addProfileFrom, readExport } from '../backup/backupStore';
import { carryOutImport, planImport, type RecordCounts } from '../backup/importArchive';
import { archiveFile } from '../backup/writeArchive';
import { type IncomingFile, type OutgoingFile, safeFileName } from '../base/files';
import { countOf } from '../base/text';
import type { OnProgress } from '../base/time/progress';
import { isZip } from '../base/zip/readZip';
import { findProfile } from '../db/profiles';
import type { RobotProfile } from '../model/profile';
import { fileStamp } from '../report/photoWords';

function whileAtRest({ current }: Sessions, onProgress?: OnProgress): OnProgress {
  return async (fraction) => {
    await requireRest(current.getState());
    await onProgress?.(fraction);
  };
}

export function backupOf(
  sessions: Sessions,
  profile: RobotProfile,
  onUnread?: (count: number) => void,
): OutgoingFile {
  const { storage } = sessions;
  const name = `${safeFileName(profile.name)} backup ${fileStamp(storage.clock.now())}`;
  const file = archiveFile(storage, name, { profileId: profile.id, runIds: null }, onUnread);
  return {
    ...file,
    writeTo: (append, onProgress) => file.writeTo(append, whileAtRest(sessions, onProgress)),
  };
}

/** "its settings, 2 missions and 40 photos". */
function listWords({ profiles, ...counts }: RecordCounts): string {
  const parts = [
    ...(profiles ? ['its settings'] : []),
    ...Object.entries(counts)
      .filter(([table]) => table !== 'known_maps')
      .map(([plural, count]) => countOf(count, plural.slice(0, -1))),
  ];
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function addedWords({ name }: RobotProfile): string {
  return `Added ${name}, with its bookmarks and missions`;
}

export interface CheckedImport {
  /** Where the file and this device disagree, the user says which to keep. */
  question: string | null;
  /** Gives what came of it, in words. */
  proceed(differences: 'keep' | 'replace', onProgress?: OnProgress): Promise<string>;
}

/** An export or an archive. Rejects with the reason where it cannot be imported. */
export async function checkImport(
  sessions: Sessions,
  file: IncomingFile,
  onProgress?: OnProgress,
): Promise<CheckedImport> {
  const { storage } = sessions;
  if (!(await isZip(file))) {
    const backup = await readExport(file);
    return {
      question: null,
      proceed: async () => addedWords(await addProfileFrom(storage, backup)),
    };
  }
  const plan = await planImport(storage, file, whileAtRest(sessions, onProgress));
  const { profileId, isPartial } = plan.archive.manifest;
  const differing = isPartial ? '' : listWords(plan.differing);
  const here = await findProfile(storage.db, profileId);
  // A schedule was armed for the routes and the Home that this device had.
  const armed = (): readonly { missionId: string }[] => {
    const session = sessions.current.getState();
    const { profiles, missions, bookmarks } = plan.differing;
    const isTouched = session?.profile.id === profileId && (profiles || missions || bookmarks);
    return isTouched ? session.scheduler.entries.getState().filter(({ nextAt }) => nextAt) : [];
  };
  const scheduleWords = armed().length > 0 ? ' Using the backup switches its schedule off.' : '';
  return {
    question: differing
      ? `${here?.name ?? 'This robot'} is here already, and differs from the backup in ${differing}. Whatever is missing here is added either way.${scheduleWords}`
      : null,
    async proceed(differences, onImportProgress) {
      const profile = await carryOutImport(
        storage,
        plan,
        differences,
        whileAtRest(sessions, onImportProgress),
      );
      const replaces = differences === 'replace';
      for (const { missionId } of replaces ? armed() : [])
        await sessions.current.getState()?.scheduler.disarm(missionId);
      const isInUse = sessions.current.getState()?.profile.id === profileId;
      if (isInUse && replaces && plan.differing.profiles) await sessions.switchTo(profile);

      const { profiles: isNew, ...counts } = plan.added;
      const added = listWords(counts);
      if (isNew) return `Added ${profile.name}${added && `, with ${added}`}`;
      const changes = [added && `added ${added}`, replaces && differing && `replaced ${differing}`];
      const otherwise =
        plan.newFiles.length > 0
          ? `restored ${countOf(plan.newFiles.length, 'file')}`
          : 'nothing new';
      return `${profile.name}: ${changes.filter(Boolean).join('; ') || otherwise}`;
    },
  };
}
