import { strToU8 } from 'fflate';

import {
  ARCHIVE_FORMAT,
  ARCHIVE_VERSION,
  archivePath,
  CARRIED_TABLES,
  type CarriedTable,
  type Manifest,
  MANIFEST_PATH,
  piecePath,
  refuseOversizedEntry,
} from './archiveFormat';
import { readRobotRows, type Selection } from './robotRows';
import { logError } from '../base/diagnostics';
import { type OutgoingFile, profileFolder } from '../base/files';
import type { OnProgress } from '../base/time/progress';
import { writeZip } from '../base/zip/writeZip';
import type { StoredRow } from '../db/database';
import type { Storage } from '../db/storage';
import { RECORD_TABLES, type RecordTable, RULES } from '../merge/recordTables';
import { recordTitle } from '../merge/recordWords';
import { stampChanges } from '../merge/stampChanges';
import type { Version } from '../merge/versions';

/** Packed or parsed in one go, so it bounds both the memory and the wait for Cancel. */
const PIECE_CHARACTERS = 256 * 1024;

interface WaitingPiece {
  columns: string[];
  lines: string[];
  length: number;
}

/** The photo or map that a row stands for, if it does. */
function recordWithFile(
  carried: CarriedTable,
  row: StoredRow,
): { table: RecordTable; row: StoredRow } | null {
  const isSpare = carried === 'spare_versions';
  const table = RECORD_TABLES.find((name) => name === (isSpare ? row.table_name : carried));
  if (!table || !RULES[table].file) return null;
  const own = isSpare ? (JSON.parse(String(row.content)) as Version | null)?.row : row;
  return own ? { table, row: own } : null;
}

/** Gives the titles of the photos and maps whose files could not be read. Their records go all the same. */
async function writeArchive(
  { db, files, clock }: Storage,
  selection: Selection,
  append: (bytes: Uint8Array) => Promise<void>,
  onProgress?: OnProgress,
): Promise<string[]> {
  const { profileId, extent } = selection;
  const zip = writeZip(append);
  const at = clock.now();
  const waiting = new Map<CarriedTable, WaitingPiece>();
  const addedPaths = new Set<string>();
  const unread: string[] = [];
  let pieceCount = 0;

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
    return true;
  }

  async function addFilesOf(table: CarriedTable, row: StoredRow): Promise<void> {
    const record = recordWithFile(table, row);
    const path = record && RULES[record.table].file!.pathOf(record.row);
    if (!path || addedPaths.has(path)) return;
    addedPaths.add(path);
    if (!(await addFile(path))) unread.push(recordTitle(record.table, record.row));
    if (row.thumbnail_path) await addFile(String(row.thumbnail_path));
  }

  /** All at once and in this order, so that no row comes before one that it refers to. */
  async function flush(): Promise<void> {
    for (const table of CARRIED_TABLES.filter((name) => waiting.has(name))) {
      const { columns, lines } = waiting.get(table)!;
      const text = `{"table":"${table}","columns":${JSON.stringify(columns)},"rows":[\n${lines.join(',\n')}\n]}\n`;
      await addText(piecePath(pieceCount++), text);
    }
    waiting.clear();
  }

  async function addRow(table: CarriedTable, row: StoredRow, done: number): Promise<void> {
    const piece = waiting.get(table) ?? { columns: Object.keys(row), lines: [], length: 0 };
    const line = JSON.stringify(piece.columns.map((column) => row[column]));
    piece.lines.push(line);
    piece.length += line.length;
    waiting.set(table, piece);
    if (piece.length > PIECE_CHARACTERS) await flush();
    await addFilesOf(table, row);
    await onProgress?.(done);
  }

  await stampChanges(db, async () => onProgress?.(0));
  await readRobotRows(db, selection, addRow);
  await flush();
  // The map last seen has no record.
  const folder = profileFolder(profileId);
  for (const name of await files.list(folder)) await addFile(`${folder}/${name}`);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    version: ARCHIVE_VERSION,
    profileId,
    isPartial: typeof extent === 'object',
    pieceCount,
  };
  await addText(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  await zip.end();
  return unread;
}

/** `onUnread` is told which photos and maps went without their files, where any did. */
export function archiveFile(
  storage: Storage,
  name: string,
  selection: Selection,
  onUnread?: (titles: string[]) => void,
): OutgoingFile {
  return {
    name: `${name}.zip`,
    mimeType: 'application/zip',
    async writeTo(append, onProgress) {
      const unread = await writeArchive(storage, selection, append, onProgress);
      if (unread.length > 0) onUnread?.(unread);
    },
  };
}
