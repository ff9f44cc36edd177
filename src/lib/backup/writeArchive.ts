import { strToU8 } from 'fflate';

import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  archivePath,
  type Manifest,
  MANIFEST_PATH,
  piecePath,
  refuseOversizedEntry,
} from './archiveFormat';
import { logError } from '../base/diagnostics';
import { type OutgoingFile, profileFolder } from '../base/files';
import type { OnProgress } from '../base/time/progress';
import { writeZip } from '../base/zip/writeZip';
import type { StoredRow } from '../db/database';
import {
  CARRIED_TABLES,
  type CarriedTable,
  countRecords,
  filesOf,
  isRecordTable,
  readRobotRows,
  type Selection,
} from '../db/robotRows';
import type { Storage } from '../db/storage';

/** Packed or parsed in one go, so it bounds both the memory and the wait for Cancel. */
const PIECE_CHARACTERS = 256 * 1024;

interface Piece {
  columns: string[];
  lines: string[];
  length: number;
}

/** Gives the number of photos and maps whose files could not be read. Their records go all the same. */
async function writeArchive(
  { db, files, clock }: Storage,
  selection: Selection,
  append: (bytes: Uint8Array) => Promise<void>,
  onProgress?: OnProgress,
): Promise<number> {
  const { profileId, runIds } = selection;
  const zip = writeZip(append);
  const at = clock.now();
  const recordCount = await countRecords(db, selection);
  const counts = { pieceCount: 0, fileCount: 0 };
  const waiting = new Map<CarriedTable, Piece>();
  let doneCount = 0;
  let unreadCount = 0;

  async function addText(path: string, text: string): Promise<void> {
    const bytes = strToU8(text);
    refuseOversizedEntry(path, bytes.length);
    await zip.add(path, bytes, { at, isText: true });
  }

  async function addFile(storedPath: string): Promise<boolean> {
    const path = archivePath(profileId, storedPath);
    const bytes = await files
      .read(storedPath)
      .catch((error: unknown) => logError('storage', 'back up a file', error));
    if (!path || !bytes) return false;
    await zip.add(path, bytes, { at });
    counts.fileCount++;
    return true;
  }

  /** All at once and in this order, so that no row comes before one that it refers to. */
  async function flush(): Promise<void> {
    for (const table of CARRIED_TABLES.filter((name) => waiting.has(name))) {
      const { columns, lines } = waiting.get(table)!;
      const text = `{"table":"${table}","columns":${JSON.stringify(columns)},"rows":[\n${lines.join(',\n')}\n]}\n`;
      await addText(piecePath(counts.pieceCount++), text);
    }
    waiting.clear();
  }

  async function addRow(table: CarriedTable, row: StoredRow): Promise<void> {
    const piece = waiting.get(table) ?? { columns: Object.keys(row), lines: [], length: 0 };
    const line = JSON.stringify(piece.columns.map((column) => row[column]));
    piece.lines.push(line);
    piece.length += line.length;
    waiting.set(table, piece);
    if (piece.length > PIECE_CHARACTERS) await flush();
    const [original, ...thumbnails] = filesOf(row);
    if (original && !(await addFile(original))) unreadCount++;
    for (const path of thumbnails) await addFile(path);
    if (isRecordTable(table)) doneCount++;
    await onProgress?.(doneCount / recordCount);
  }

  await readRobotRows(db, selection, addRow);
  await flush();
  // The map last seen has no record.
  const folder = profileFolder(profileId);
  for (const name of await files.list(folder)) await addFile(`${folder}/${name}`);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    profileId,
    isPartial: runIds !== null,
    ...counts,
  };
  await addText(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  await zip.end();
  return unreadCount;
}

/** `onUnread` is told how many photos and maps went without their files, where any did. */
export function archiveFile(
  storage: Storage,
  name: string,
  selection: Selection,
  onUnread?: (count: number) => void,
): OutgoingFile {
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    async writeTo(append, onProgress) {
      const unreadCount = await writeArchive(storage, selection, append, onProgress);
      if (unreadCount > 0) onUnread?.(unreadCount);
    },
  };
}
