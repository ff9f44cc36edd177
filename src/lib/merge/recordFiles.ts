/* Photos and maps travel apart from their records, by id. A record can do without its file. */
import { readHeld, versionsOf } from './heldRecords';
import { RULES, thumbnailOf } from './recordTables';
import { folderOf } from '../base/files';
import type { StoredRow } from '../db/database';
import { searchArrived } from '../db/photoSubjects';
import { saveThumbnailPath } from '../db/photos';
import type { Storage } from '../db/storage';

export interface FileKey {
  kind: 'photo' | 'thumbnail' | 'map';
  id: string;
}

function pathOf(kind: FileKey['kind'], row: StoredRow): string {
  if (kind === 'thumbnail') return thumbnailOf(row);
  return RULES[kind === 'map' ? 'maps' : 'photos'].file!.pathOf(row);
}

async function findRow(
  { db }: Storage,
  profileId: string,
  { kind, id }: FileKey,
): Promise<StoredRow | null> {
  const [held] = await readHeld(db, kind === 'map' ? 'maps' : 'photos', [id]);
  return (held?.profileId === profileId && versionsOf(held).find(({ row }) => row)?.row) || null;
}

/** Null where this device lacks the record, or its file. */
export async function readRecordFile(
  storage: Storage,
  profileId: string,
  key: FileKey,
): Promise<Uint8Array | null> {
  const row = await findRow(storage, profileId, key);
  return row && storage.files.read(pathOf(key.kind, row)).catch(() => null);
}

/** False where no record wants these bytes. A file that is here is never written over. */
export async function storeRecordFile(
  storage: Storage,
  profileId: string,
  key: FileKey,
  bytes: Uint8Array,
): Promise<boolean> {
  const { db, files } = storage;
  const row = await findRow(storage, profileId, key);
  if (!row || (key.kind === 'photo' && row.byte_count !== bytes.length)) return false;
  const path = pathOf(key.kind, row);
  if (!(await files.read(path).catch(() => null))) await files.write(path, bytes);
  if (key.kind === 'thumbnail') await saveThumbnailPath(db, key.id, path);
  else if (key.kind === 'photo') await db.write(['photos'], (sql) => searchArrived(sql, key.id));
  // For the screens that show it as missing.
  else await db.write(['maps'], async () => undefined);
  return true;
}

/** Of the references, and then the newest `limit` photos or maps, those whose files are not here. */
export async function listMissingFiles(
  { db, files }: Storage,
  profileId: string,
  kind: 'photo' | 'map',
  limit: number,
): Promise<string[]> {
  const query =
    kind === 'map'
      ? 'SELECT id, profile_id FROM maps WHERE profile_id = ? ORDER BY created_at DESC LIMIT ?'
      : `SELECT id, profile_id, format FROM photos INDEXED BY photos_taught
         WHERE profile_id = ?1 AND kind = 'reference'
         UNION ALL SELECT * FROM (SELECT id, profile_id, format FROM photos
           WHERE profile_id = ?1 AND kind <> 'reference' ORDER BY taken_at DESC LIMIT ?2)`;
  return withoutFile(files, kind, await db.all<StoredRow>(query, [profileId, limit]));
}

/** The references, and the photos whose state a person has confirmed. The reader needs both. */
export async function listMissingTaughtPhotos(
  { db, files }: Storage,
  profileId: string,
): Promise<string[]> {
  const query = `SELECT id, profile_id, format FROM photos INDEXED BY photos_taught
    WHERE profile_id = ? AND (kind = 'reference' OR reading_state IS NOT NULL)`;
  return withoutFile(files, 'photo', await db.all<StoredRow>(query, [profileId]));
}

async function withoutFile(
  files: Storage['files'],
  kind: 'photo' | 'map',
  rows: readonly StoredRow[],
): Promise<string[]> {
  if (!rows[0]) return [];
  const folder = folderOf(pathOf(kind, rows[0]));
  const here = new Set((await files.list(folder)).map((name) => `${folder}/${name}`));
  return rows.filter((row) => !here.has(pathOf(kind, row))).map(({ id }) => String(id));
}
