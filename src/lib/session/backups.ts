/* A robot on its way out to a file, and back in. The long work ends as soon as a robot moves. */
import { requireRest } from './atRest';
import type { Sessions } from './sessions';
import { importFile, type ImportOptions, type ImportReport } from '../backup/importFile';
import { archiveFile } from '../backup/writeArchive';
import { logError } from '../base/diagnostics';
import { type IncomingFile, type OutgoingFile, safeFileName } from '../base/files';
import { countOf } from '../base/text';
import type { OnProgress } from '../base/time/progress';
import { removeDiscardedPhotoFiles } from '../capture/photoStore';
import { findProfile } from '../db/profiles';
import { type Decision, decideConflicts } from '../merge/conflicts';
import type { RecordCounts } from '../merge/mergeChanges';
import { RECORD_TABLES, type RecordTable, RULES } from '../merge/recordTables';
import type { RobotProfile } from '../model/profile';
import { fileStamp } from '../report/photoWords';

function whileAtRest({ current }: Sessions, onProgress?: OnProgress): OnProgress {
  return async (fraction) => {
    await requireRest(current.getState());
    await onProgress?.(fraction);
  };
}

/** `setup` is an export. `onUnread` is told the photos and maps that went without their files. */
export function backupOf(
  sessions: Sessions,
  profile: RobotProfile,
  extent: 'everything' | 'setup' = 'everything',
  onUnread?: (titles: string[]) => void,
): OutgoingFile {
  const { storage } = sessions;
  const ending = extent === 'setup' ? '.robot' : ` backup ${fileStamp(storage.clock.now())}`;
  const name = safeFileName(profile.name) + ending;
  const file = archiveFile(storage, name, { profileId: profile.id, extent }, onUnread);
  return {
    ...file,
    writeTo: (append, onProgress) => file.writeTo(append, whileAtRest(sessions, onProgress)),
  };
}

/** "its settings, 2 missions and 40 photos". */
export function listWords(counts: RecordCounts): string {
  const parts = RECORD_TABLES.filter((table) => counts[table]).map((table) =>
    table === 'profiles' ? 'its settings' : countOf(counts[table]!, RULES[table].noun!),
  );
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

function armedMissionIds({ current }: Sessions): string[] {
  const entries = current.getState()?.scheduler.entries.getState() ?? [];
  return entries.filter(({ nextAt }) => nextAt).map(({ missionId }) => missionId);
}

/** The robot in use takes up what a merge changed. Gives whether that disarmed a schedule. */
async function takeUp(
  sessions: Sessions,
  profileId: string,
  tables: readonly RecordTable[],
  armed: readonly string[],
): Promise<boolean> {
  const { storage, current } = sessions;
  await removeDiscardedPhotoFiles(storage).catch((error: unknown) =>
    logError('storage', 'remove the deleted photos', error),
  );
  const session = current.getState();
  if (session?.profile.id !== profileId) return false;
  session.photographer.catchUp();
  // A schedule was armed for the routes and the Home that this device had.
  if (!tables.some((table) => ['profiles', 'bookmarks', 'missions'].includes(table))) return false;
  for (const missionId of armed) await session.scheduler.disarm(missionId);
  if (tables.includes('profiles'))
    await sessions.switchTo(await findProfile(storage.db, profileId));
  return armed.length > 0;
}

function reportWords({ profile, added, changed, removed, newFileCount }: ImportReport): string {
  const { profiles: isNew, ...others } = added;
  const addedWords = listWords(others);
  if (isNew) return `Added ${profile.name}${addedWords && `, with ${addedWords}`}`;
  const effects = Object.entries({ added, updated: changed, removed })
    .filter(([, counts]) => listWords(counts))
    .map(([verb, counts]) => `${verb} ${listWords(counts)}`);
  const otherwise = newFileCount > 0 ? `restored ${countOf(newFileCount, 'file')}` : 'nothing new';
  return `${profile.name}: ${effects.join('; ') || otherwise}`;
}

/** An export, a backup or a run's ZIP. Rejects with the reason where it cannot be imported. */
export async function importRobotFile(
  sessions: Sessions,
  file: IncomingFile,
  { restores, onProgress }: Omit<ImportOptions, 'follows'> = {},
): Promise<ImportReport & { text: string }> {
  const options = { restores, onProgress: whileAtRest(sessions, onProgress) };
  const armed = armedMissionIds(sessions);
  const report = await importFile(sessions.storage, file, options);
  const { added, changed, removed, profile } = report;
  const tables = RECORD_TABLES.filter(
    // A new bookmark may be a new Home.
    (table) => changed[table] || removed[table] || (table === 'bookmarks' && added[table]),
  );
  const isDisarmed = await takeUp(sessions, profile.id, tables, armed);
  const text = reportWords(report) + (isDisarmed ? '. Its schedule is now off' : '');
  return { ...report, text };
}

/** Gives whether that disarmed a schedule. */
export async function keepVersions(
  sessions: Sessions,
  decisions: readonly Decision[],
): Promise<boolean> {
  await requireRest(sessions.current.getState());
  const armed = armedMissionIds(sessions);
  await decideConflicts(sessions.storage.db, decisions);
  const profileId = sessions.current.getState()?.profile.id ?? '';
  const tables = decisions
    .filter(({ conflict }) => conflict.profileId === profileId)
    .filter(({ conflict, digest }) => digest !== conflict.choices[0]?.digest)
    .map(({ conflict }) => conflict.table);
  return takeUp(sessions, profileId, tables, armed);
}
