/* Any file of any release is first made into a database of today's version, and merged from there. */
import { type Archive, openArchive, type Piece, piecePath } from './archiveFormat';
import { readBackup, refuseOversizedBackup } from './backupFormat';
import { asNewRobot, findOwnIds, identify, putBackup } from './backupStore';
import type { IncomingFile } from '../base/files';
import type { OnProgress } from '../base/time/progress';
import { damagedZipError, isZip } from '../base/zip/readZip';
import {
  createDatabase,
  type Database,
  inTransaction,
  putRows,
  type SqlDriver,
  type SqlWriter,
  type StoredRow,
} from '../db/database';
import { MIGRATIONS } from '../db/migrations/migrations';
import { migrate } from '../db/openDatabase';
import type { Storage } from '../db/storage';
import { listColumns } from '../merge/recordTables';

const FIRST_WITH_VERSIONS = 3;

export interface Source {
  db: Database;
  profileId: string;
  /** Null for a JSON export, which has no files. */
  archive: Archive | null;
  isUnversioned: boolean;
}

async function putPiece(sql: SqlWriter, { table, rows }: Piece): Promise<void> {
  const known = new Set((await listColumns(sql, table)).map(({ name }) => name));
  const isStorable = ([column, value]: [string, unknown]): boolean =>
    known.has(column) && (value === null || typeof value === 'string' || typeof value === 'number');
  if (!rows.every((row) => Object.entries(row).every(isStorable)))
    throw new Error(`The rows do not fit ${table}`);
  await putRows(sql, table, rows as StoredRow[]);
}

async function loadArchive(
  driver: SqlDriver,
  archive: Archive,
  onProgress: OnProgress,
): Promise<void> {
  const { version, pieceCount } = archive.manifest;
  await migrate(driver, 0, MIGRATIONS.slice(0, version));
  for (let index = 0; index < pieceCount; index++) {
    await onProgress(index / pieceCount);
    const piece = await archive.readPiece(index);
    await inTransaction(driver, (sql) => putPiece(sql, piece)).catch((cause: unknown) => {
      throw damagedZipError(`${piecePath(index)} cannot be read`, cause);
    });
  }
  await migrate(driver, version, MIGRATIONS);
}

/** A JSON export can be written by hand, so `keepsIds` says whether it may stand for a robot that is here. */
export async function openSource(
  storage: Storage,
  scratch: SqlDriver,
  file: IncomingFile,
  keepsIds: boolean,
  onProgress: OnProgress,
): Promise<Source> {
  const db = createDatabase(scratch);
  if (await isZip(file)) {
    const archive = await openArchive(file, (profileId) => findOwnIds(storage.db, profileId));
    await loadArchive(scratch, archive, onProgress);
    const { profileId, version } = archive.manifest;
    return { db, profileId, archive, isUnversioned: version < FIRST_WITH_VERSIONS };
  }
  refuseOversizedBackup(file.byteCount);
  const backup = readBackup(await file.read());
  const robot = keepsIds ? identify(backup) : await asNewRobot(storage.db, backup, storage.newId);
  await migrate(scratch, 0, MIGRATIONS);
  await db.write([], (sql) => putBackup(sql, robot, storage.clock.now()));
  return { db, profileId: robot.profileId, archive: null, isUnversioned: true };
}
