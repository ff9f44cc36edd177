/*
 * A backup as a ZIP: `backup.json`, the robot's rows in `records/<n>.json`, and its folder in
 * `files/`. Everything here treats the archive as a stranger's.
 */
import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { type IncomingFile, profileFolder } from '../base/files';
import { formatBytes } from '../base/text';
import {
  damagedZipError,
  listZip,
  readingAhead,
  readZipEntry,
  type ZipEntry,
} from '../base/zip/readZip';
import { MOST_ZIP_GROWTH } from '../base/zip/writeZip';
import type { SqlReader, StoredRow } from '../db/database';
import { MIGRATIONS } from '../db/migrations/migrations';
import { jsonColumn } from '../db/parseStored';
import {
  CARRIED_TABLES,
  filesOf,
  isRecordTable,
  listColumns,
  ownerColumn,
  type Rows,
} from '../db/robotRows';
import { LIMITS } from '../model/limits';
import { profileSettingsSchema } from '../model/profile';

export const MANIFEST_PATH = 'backup.json';
export const ARCHIVE_FORMAT = 'robot-navigation-control backup';
/** The rows are the database's own, so they share its version. */
export const ARCHIVE_VERSION = MIGRATIONS.length;

/** Ids name files and folders. */
const SAFE_ID = /^[\w-]{1,64}$/;
const SAFE_PATH = /^([\w-]+\/)?[\w-]+\.\w+$/;
const LEAVES_FOLDER = /^\/|^\w:|(^|\/)\.\.(\/|$)/;
const NOT_A_BACKUP = 'This archive is not a robot backup. Choose one made with Back up.';

const versionSchema = z.looseObject({ format: z.literal(ARCHIVE_FORMAT), version: z.number() });

const manifestSchema = versionSchema.extend({
  profileId: z.string().regex(SAFE_ID),
  /** Some runs only. Its settings and missions are there to explain them, and replace nothing. */
  isPartial: z.boolean(),
  pieceCount: z.number().int().positive(),
  fileCount: z.number().int(),
});

export type Manifest = z.output<typeof manifestSchema>;

const pieceSchema = z.object({
  table: z.enum(CARRIED_TABLES),
  columns: z.array(z.string()),
  rows: z.custom<unknown[]>(Array.isArray),
});

export const piecePath = (index: number): string => `records/${index + 1}.json`;

/** Where a stored file lies in an archive. Null for one that is not in the robot's folder. */
export function archivePath(profileId: string, storedPath: string): string | null {
  const folder = `${profileFolder(profileId)}/`;
  const inside = storedPath.slice(folder.length);
  return storedPath.startsWith(folder) && SAFE_PATH.test(inside) ? `files/${inside}` : null;
}

export function refuseOversizedEntry(path: string, byteCount: number): void {
  if (byteCount <= LIMITS.backupEntryBytes) return;
  const limit = `${LIMITS.backupEntryBytes / 1024 ** 2} MB`;
  throw new Error(
    `A file in a backup can be ${limit} at most, and ${path} is ${formatBytes(byteCount)}.`,
  );
}

function refuseUnsafe(file: IncomingFile, entries: readonly ZipEntry[]): void {
  let unpackedBytes = 0;
  for (const { path, byteCount, packedByteCount } of entries) {
    if (LEAVES_FOLDER.test(path)) {
      throw new Error(`This archive has a path that leaves its folder: ${path.slice(0, 80)}`);
    }
    refuseOversizedEntry(path.slice(0, 80), Math.max(byteCount, packedByteCount));
    unpackedBytes += byteCount;
  }
  if (unpackedBytes > file.byteCount * MOST_ZIP_GROWTH) {
    throw new Error(
      `A backup can unpack to ${MOST_ZIP_GROWTH} times its size at most, and this one claims ${formatBytes(unpackedBytes)}.`,
    );
  }
}

function readManifest(bytes: Uint8Array): Manifest {
  const known = jsonColumn(versionSchema).safeParse(strFromU8(bytes)).data;
  if (!known) throw new Error(NOT_A_BACKUP);
  if (known.version > ARCHIVE_VERSION) {
    throw new Error(
      'This backup was made by a newer version of the app. Update the app to open it.',
    );
  }
  const manifest = manifestSchema.safeParse(known).data;
  if (!manifest) throw damagedZipError(`${MANIFEST_PATH} cannot be read`);
  return manifest;
}

/** Checks what a row's place in the table and on the disk rests on. Its content is parsed as it is read. */
async function readRows(sql: SqlReader, profileId: string, text: string): Promise<Rows | null> {
  const piece = jsonColumn(pieceSchema).safeParse(text).data;
  if (!piece) return null;
  const { table } = piece;
  const known = await listColumns(sql, table);
  const columns = piece.columns.flatMap(
    (wanted) => known.find(({ name }) => name === wanted) ?? [],
  );
  if (columns.length < piece.columns.length) return null;

  const rows: StoredRow[] = [];
  for (const values of piece.rows) {
    if (!Array.isArray(values)) return null;
    const row: StoredRow = {};
    for (const [index, { name, isText, isRequired }] of columns.entries()) {
      const value: unknown = values[index];
      if (value === null ? isRequired : typeof value !== (isText ? 'string' : 'number'))
        return null;
      row[name] = value as StoredRow[string];
    }
    rows.push(row);
  }
  if (!isRecordTable(table)) return { table, rows };
  const isSound = (row: StoredRow): boolean =>
    row[ownerColumn(table)] === profileId &&
    SAFE_ID.test(String(row.id ?? '')) &&
    filesOf(row).every((path) => archivePath(profileId, path)) &&
    (table !== 'profiles' || jsonColumn(profileSettingsSchema).safeParse(row.settings).success);
  return rows.every(isSound) ? { table, rows } : null;
}

export interface Archive {
  manifest: Manifest;
  /** By the path that each has on the device. */
  files: ReadonlyMap<string, ZipEntry>;
  /** Quickest in the order of their offsets. */
  readFile(entry: ZipEntry): Promise<Uint8Array>;
  readPiece(sql: SqlReader, index: number): Promise<Rows>;
}

/** One that was unpacked and packed again has a folder around it, and strays such as `__MACOSX`. */
export async function openArchive(
  file: IncomingFile,
  findOwnIds: (profileId: string) => Promise<ReadonlyMap<string, string>>,
): Promise<Archive> {
  const entries = await listZip(file);
  refuseUnsafe(file, entries);
  const manifestEntry = entries.find(({ path }) => path.split('/').pop() === MANIFEST_PATH);
  if (!manifestEntry) throw new Error(NOT_A_BACKUP);
  const manifest = readManifest(await readZipEntry(file, manifestEntry));
  const ownIds = manifest.isPartial ? await findOwnIds(manifest.profileId) : null;
  const withOwnIds = (text: string): string =>
    ownIds?.size ? text.replace(/[\w-]+/g, (word) => ownIds.get(word) ?? word) : text;
  manifest.profileId = withOwnIds(manifest.profileId);
  const root = manifestEntry.path.slice(0, -MANIFEST_PATH.length);

  const pieces = new Map<string, ZipEntry>();
  const files = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const storedPath = entry.path.replace(`${root}files`, profileFolder(manifest.profileId));
    if (archivePath(manifest.profileId, storedPath)) files.set(storedPath, entry);
    else pieces.set(entry.path, entry);
  }
  if (entries.length - pieces.size < manifest.fileCount)
    throw damagedZipError('some of its files are missing');

  const ahead = readingAhead(file);
  return {
    manifest,
    files,
    readFile: (entry) => readZipEntry(ahead, entry),
    async readPiece(sql, index) {
      const entry = pieces.get(root + piecePath(index));
      const text = entry && withOwnIds(strFromU8(await readZipEntry(file, entry)));
      const rows = text && (await readRows(sql, manifest.profileId, text));
      if (!rows)
        throw damagedZipError(`${piecePath(index)} ${entry ? 'cannot be read' : 'is missing'}`);
      return rows;
    },
  };
}
