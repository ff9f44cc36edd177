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
import { MIGRATIONS } from '../db/migrations/migrations';
import { jsonColumn } from '../db/parseStored';
import { SAFE_ID } from '../merge/parseChanges';
import { RECORD_TABLES, RUN_PART_TABLES } from '../merge/recordTables';
import { LIMITS } from '../model/limits';

export const MANIFEST_PATH = 'backup.json';
export const ARCHIVE_FORMAT = 'robot-navigation-control backup';
/** The rows are the database's own, so they share its version. */
export const ARCHIVE_VERSION = MIGRATIONS.length;

const FIRST_VERSION = 2;

/** No row comes before one that it refers to. */
export const CARRIED_TABLES = [
  ...RECORD_TABLES,
  ...RUN_PART_TABLES,
  'record_versions',
  'spare_versions',
] as const;
export type CarriedTable = (typeof CARRIED_TABLES)[number];

const SAFE_PATH = /^([\w-]+\/)?[\w-]+\.\w+$/;
const LEAVES_FOLDER = /^\/|^\w:|(^|\/)\.\.(\/|$)/;
const NOT_A_BACKUP = 'This archive is not a robot backup. Choose one made with Export or Back up.';

const versionSchema = z.looseObject({ format: z.literal(ARCHIVE_FORMAT), version: z.number() });

const manifestSchema = versionSchema.extend({
  version: z.number().int().min(FIRST_VERSION),
  profileId: z.string().regex(SAFE_ID),
  /** One run. Its settings and missions are for a device that lacks the robot. */
  isPartial: z.boolean(),
  pieceCount: z.number().int().positive(),
});

export type Manifest = z.output<typeof manifestSchema>;

const pieceSchema = z.object({
  table: z.enum(CARRIED_TABLES),
  columns: z.array(z.string()),
  rows: z.custom<unknown[][]>((rows) => Array.isArray(rows) && rows.every(Array.isArray)),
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

export interface Piece {
  table: CarriedTable;
  /** Their columns and values are still to be checked. */
  rows: Record<string, unknown>[];
}

function readRows(text: string): Piece | null {
  const piece = jsonColumn(pieceSchema).safeParse(text).data;
  if (!piece) return null;
  const rows = piece.rows.map((values) =>
    Object.fromEntries(piece.columns.map((column, index) => [column, values[index]])),
  );
  return { table: piece.table, rows };
}

export interface Archive {
  manifest: Manifest;
  /** By the path that each has on the device. */
  files: ReadonlyMap<string, ZipEntry>;
  /** Quickest in the order of their offsets. */
  readFile(entry: ZipEntry): Promise<Uint8Array>;
  readPiece(index: number): Promise<Piece>;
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

  const ahead = readingAhead(file);
  return {
    manifest,
    files,
    readFile: (entry) => readZipEntry(ahead, entry),
    async readPiece(index) {
      const entry = pieces.get(root + piecePath(index));
      const text = entry && withOwnIds(strFromU8(await readZipEntry(file, entry)));
      const rows = text && readRows(text);
      if (!rows)
        throw damagedZipError(`${piecePath(index)} ${entry ? 'cannot be read' : 'is missing'}`);
      return rows;
    },
  };
}
