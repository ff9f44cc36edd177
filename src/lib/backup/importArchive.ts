/* Files first, then every record in one transaction. Until that commits, the files can be taken back. */
import { type Archive, openArchive } from './archiveFormat';
import { findOwnIds } from './backupStore';
import { logError, logEvent } from '../base/diagnostics';
import { type FileStore, type IncomingFile, profileFolder } from '../base/files';
import { formatBytes } from '../base/text';
import type { OnProgress } from '../base/time/progress';
import { damagedZipError } from '../base/zip/readZip';
import { relinkWaypoints } from '../db/bookmarks';
import { RECORD_KINDS } from '../db/database';
import {
  forgetIncomingFiles,
  listIncomingFiles,
  noteIncomingFiles,
  sortRows,
  startMerge,
} from '../db/mergeRows';
import { findProfile } from '../db/profiles';
import { filesOf, isRecordTable, type RecordTable } from '../db/robotRows';
import type { Storage } from '../db/storage';
import type { RobotProfile } from '../model/profile';

/** A browser spends most of a write's time waiting for another process, whatever its size. */
const BYTES_PER_WRITE = 2 * 1024 ** 2;
const FILES_PER_REMOVAL = 200;
/** Of the bar, where there are files to copy. */
const FILES_SHARE = 0.8;

export type RecordCounts = Partial<Record<RecordTable, number>>;

/** What an archive would change. Nothing has been written yet. */
export interface ImportPlan {
  archive: Archive;
  added: RecordCounts;
  /** Here already, and not the same. */
  differing: RecordCounts;
  missionIds: string[];
  /** No file that is here is written over. */
  newFiles: string[];
}

const folderOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

async function missingOf(files: FileStore, paths: readonly string[]): Promise<string[]> {
  const missing = new Set(paths);
  for (const folder of new Set(paths.map(folderOf))) {
    for (const name of await files.list(folder)) missing.delete(`${folder}/${name}`);
  }
  return [...missing];
}

export async function planImport(
  { db, files }: Storage,
  file: IncomingFile,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const archive = await openArchive(file, (profileId) => findOwnIds(db, profileId));
  const { profileId, pieceCount } = archive.manifest;
  const wanted = [...archive.files.keys()].filter(
    (path) => folderOf(path) === profileFolder(profileId),
  );
  const plan: ImportPlan = { archive, added: {}, differing: {}, missionIds: [], newFiles: [] };
  for (let index = 0; index < pieceCount; index++) {
    await onProgress?.(index / pieceCount);
    const { table, rows } = await archive.readPiece(db, index);
    if (index === 0 && (table !== 'profiles' || rows.length === 0))
      throw damagedZipError('it has no robot');
    if (!isRecordTable(table)) continue;
    const sorted = await sortRows(db, table, rows);
    for (const kind of ['added', 'differing'] as const) {
      if (sorted[kind].length > 0)
        plan[kind][table] = (plan[kind][table] ?? 0) + sorted[kind].length;
    }
    for (const row of rows) {
      if (table === 'missions') plan.missionIds.push(String(row.id));
      wanted.push(...filesOf(row).filter((path) => archive.files.has(path)));
    }
  }
  plan.newFiles = await missingOf(files, wanted);
  const neededBytes = plan.newFiles.reduce(
    (sum, path) => sum + archive.files.get(path)!.byteCount,
    0,
  );
  const freeBytes = await files.freeBytes();
  if (freeBytes !== null && neededBytes > freeBytes) {
    throw new Error(
      `This backup needs ${formatBytes(neededBytes)}, and ${formatBytes(freeBytes)} is free.`,
    );
  }
  return plan;
}

/** Also run at start, for an import that a kill cut short. */
export async function undoUnfinishedImport({ db, files }: Storage): Promise<void> {
  const paths = await listIncomingFiles(db);
  if (paths.length === 0) return;
  while (paths.length > 0) await files.remove(...paths.splice(-FILES_PER_REMOVAL));
  await forgetIncomingFiles(db);
}

async function copyFiles(
  files: FileStore,
  { archive, newFiles }: ImportPlan,
  onProgress: OnProgress,
): Promise<void> {
  const entries = newFiles
    .map((path) => ({ path, entry: archive.files.get(path)! }))
    .sort((a, b) => a.entry.offset - b.entry.offset);
  const batch: [string, Uint8Array][] = [];
  let batchBytes = 0;
  for (const [index, { path, entry }] of entries.entries()) {
    await onProgress(index / entries.length);
    const bytes = await archive.readFile(entry);
    if (!files.writeAll) {
      await files.write(path, bytes);
      continue;
    }
    batch.push([path, bytes]);
    batchBytes += bytes.length;
    if (batchBytes < BYTES_PER_WRITE && index < entries.length - 1) continue;
    await files.writeAll(batch.splice(0));
    batchBytes = 0;
  }
}

/** All or nothing. `differences` says which side is kept of a record that is not the same on both. */
export async function carryOutImport(
  storage: Storage,
  plan: ImportPlan,
  differences: 'keep' | 'replace',
  onProgress?: OnProgress,
): Promise<RobotProfile> {
  const { db, files } = storage;
  const { archive, newFiles } = plan;
  const { profileId, pieceCount } = archive.manifest;
  const filesShare = newFiles.length > 0 ? FILES_SHARE : 0;
  try {
    await noteIncomingFiles(db, newFiles);
    await copyFiles(files, plan, async (done) => onProgress?.(filesShare * done));
    const profile = await db.write(RECORD_KINDS, async (sql) => {
      const merge = startMerge(sql, profileId, differences === 'replace');
      for (let index = 0; index < pieceCount; index++) {
        await onProgress?.(filesShare + ((1 - filesShare) * index) / pieceCount);
        await merge.put(await archive.readPiece(sql, index));
      }
      await merge.end();
      await relinkWaypoints(sql, profileId);
      const merged = await findProfile(sql, profileId);
      if (!merged)
        throw new Error(
          'This robot is damaged on this device. Import it again, and use the backup.',
        );
      return merged;
    });
    logEvent('storage', `Imported a backup with ${newFiles.length} new files`);
    return profile;
  } catch (error) {
    await undoUnfinishedImport(storage).catch((cause: unknown) =>
      logError('storage', 'undo an import', cause),
    );
    throw error;
  }
}
