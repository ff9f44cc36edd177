/* An import's files are noted before they are written, so that they can be taken back until it commits. */
import type { Archive } from './archiveFormat';
import { type FileStore, folderOf } from '../base/files';
import { formatBytes } from '../base/text';
import type { OnProgress } from '../base/time/progress';
import { listValues, putRows } from '../db/database';
import type { Storage } from '../db/storage';

/** A browser spends most of a write's time waiting for another process, whatever its size. */
const BYTES_PER_WRITE = 2 * 1024 ** 2;
const FILES_PER_REMOVAL = 200;

export async function missingOf(files: FileStore, paths: readonly string[]): Promise<Set<string>> {
  const missing = new Set(paths);
  for (const folder of new Set(paths.map(folderOf))) {
    for (const name of await files.list(folder)) missing.delete(`${folder}/${name}`);
  }
  return missing;
}

/** Also run at start, for an import that a kill cut short. */
export async function undoUnfinishedImport({ db, files }: Storage): Promise<void> {
  const paths = await listValues(db, 'SELECT path FROM incoming_files');
  if (paths.length === 0) return;
  while (paths.length > 0) await files.remove(...paths.splice(-FILES_PER_REMOVAL));
  await db.write([], (sql) => sql.run('DELETE FROM incoming_files'));
}

/** The archive has all of `paths`, and the device none. */
export async function copyFiles(
  { db, files }: Storage,
  archive: Archive,
  paths: readonly string[],
  onProgress: OnProgress,
): Promise<void> {
  const entries = paths
    .map((path) => ({ path, entry: archive.files.get(path)! }))
    .sort((a, b) => a.entry.offset - b.entry.offset);
  const neededBytes = entries.reduce((sum, { entry }) => sum + entry.byteCount, 0);
  const freeBytes = await files.freeBytes();
  if (freeBytes !== null && neededBytes > freeBytes) {
    throw new Error(
      `This backup needs ${formatBytes(neededBytes)}, and ${formatBytes(freeBytes)} is free.`,
    );
  }
  const rows = paths.map((path) => ({ path }));
  await db.write([], (sql) => putRows(sql, 'incoming_files', rows));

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
