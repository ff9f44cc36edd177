/* What photos take up, and making room by deleting old runs. */
import { type Database, IN_LIST, listValues, type SqlReader } from './database';

export interface PhotoUsage {
  photoCount: number;
  byteCount: number;
  readingCount: number;
  /** By a reviewer. */
  flaggedCount: number;
}

const USAGE = `SELECT count(*) AS photoCount, total(byte_count) AS byteCount,
  count(coalesce(reading, reading_state)) AS readingCount, count(*) FILTER (WHERE verdict = 'flagged') AS flaggedCount
  FROM photos`;
const NO_USAGE: PhotoUsage = { photoCount: 0, byteCount: 0, readingCount: 0, flaggedCount: 0 };

export async function readPhotoUsage(sql: SqlReader, profileId: string): Promise<PhotoUsage> {
  return (await sql.all<PhotoUsage>(`${USAGE} WHERE profile_id = ?`, [profileId]))[0] ?? NO_USAGE;
}

export async function readRunUsage(sql: SqlReader, runIds: readonly string[]): Promise<PhotoUsage> {
  const query = `${USAGE} WHERE run_id ${IN_LIST}`;
  return (await sql.all<PhotoUsage>(query, [JSON.stringify(runIds)]))[0] ?? NO_USAGE;
}

export interface OldRuns extends PhotoUsage {
  runIds: string[];
}

/** Those that ended before that time. An unfinished run is never among them, however old. */
export async function findOldRuns(
  sql: SqlReader,
  profileId: string,
  endedBefore: number,
): Promise<OldRuns> {
  const query = 'SELECT id FROM runs WHERE profile_id = ? AND ended_at < ?';
  const runIds = await listValues(sql, query, [profileId, endedBefore]);
  return { runIds, ...(await readRunUsage(sql, runIds)) };
}

/** Their photos' records go with them, and the files are then listed as discarded. */
export function deleteEndedRuns(db: Database, runIds: readonly string[]): Promise<void> {
  return db.write(['runs', 'photos'], (sql) =>
    sql.run(`DELETE FROM runs WHERE id ${IN_LIST} AND ended_at IS NOT NULL`, [
      JSON.stringify(runIds),
    ]),
  );
}
