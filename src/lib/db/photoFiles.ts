/* What the database knows of photos' files, for keeping the two in step. */
import { type Database, IN_LIST, type SqlReader } from './database';
import type { CapturedImage } from '../model/photo';

export type PhotoFile = Pick<CapturedImage, 'id' | 'profileId' | 'filePath'>;

const FILE_COLUMNS = 'id, profile_id AS profileId, file_path AS filePath';

export function listEndedRunFiles(sql: SqlReader, runIds: readonly string[]): Promise<PhotoFile[]> {
  const runs = `SELECT id FROM runs WHERE id ${IN_LIST} AND ended_at IS NOT NULL`;
  const query = `SELECT ${FILE_COLUMNS} FROM photos WHERE run_id IN (${runs})`;
  return sql.all(query, [JSON.stringify(runIds)]);
}

/** Their files are then listed as discarded. */
export function deletePhotoRecords(db: Database, ids: readonly string[]): Promise<void> {
  return db.write(['photos'], (sql) =>
    sql.run(`DELETE FROM photos WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
  );
}

export function listDiscardedPhotos(sql: SqlReader): Promise<PhotoFile[]> {
  return sql.all(`SELECT ${FILE_COLUMNS} FROM discarded_photos`);
}

export function forgetDiscardedPhotos(db: Database, ids: readonly string[]): Promise<void> {
  return db.write([], (sql) =>
    sql.run(`DELETE FROM discarded_photos WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
  );
}

export async function isRunRecorded(sql: SqlReader, runId: string): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM runs WHERE id = ?', [runId])).length > 0;
}

export type PhotoSize = PhotoFile &
  Pick<CapturedImage, 'runId' | 'byteCount'> & { isTaught: number };

/** The oldest first. */
export function listPhotoSizes(sql: SqlReader, ids: readonly string[]): Promise<PhotoSize[]> {
  return sql.all(
    `SELECT ${FILE_COLUMNS}, run_id AS runId, byte_count AS byteCount,
       kind = 'reference' OR reading_state IS NOT NULL AS isTaught
     FROM photos WHERE id ${IN_LIST} ORDER BY taken_at`,
    [JSON.stringify(ids)],
  );
}
