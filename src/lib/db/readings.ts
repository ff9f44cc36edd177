/* A capture's readings across runs. One on a photo that was retaken since is left out. */
import { IN_LIST, type SqlReader } from './database';
import { IS_REPLACED, selectPhotos } from './photos';
import type { CapturedImage } from '../model/photo';
import type { Reading } from '../model/reading';

const COUNTS = `photos.kind = 'step' AND NOT ${IS_REPLACED}`;
const READINGS = `SELECT id AS photoId, taken_at AS takenAt, reading AS value, reading_unit AS unit
  FROM photos INDEXED BY photos_with_reading WHERE reading IS NOT NULL AND ${COUNTS}`;

/** Oldest first. */
export function listReadings(
  sql: SqlReader,
  profileId: string,
  stepId: string,
): Promise<Reading[]> {
  const query = `${READINGS} AND profile_id = ? AND step_id = ? ORDER BY taken_at`;
  return sql.all(query, [profileId, stepId]);
}

/** By photo id: the last `limit` readings of its capture before it, oldest first. */
export async function listEarlierReadings(
  sql: SqlReader,
  photoIds: readonly string[],
  limit: number,
): Promise<Map<string, Reading[]>> {
  const rows = await sql.all<{ id: string; readings: string }>(
    `SELECT id, (
       SELECT json_group_array(
         json_object('photoId', photoId, 'takenAt', takenAt, 'value', value, 'unit', unit)
       ) FROM (
         ${READINGS} AND profile_id = own.profile_id AND step_id = own.step_id
           AND taken_at < own.taken_at
         ORDER BY taken_at DESC LIMIT ?
       )
     ) AS readings FROM photos AS own WHERE id ${IN_LIST}`,
    [limit, JSON.stringify(photoIds)],
  );
  const oldestFirst = (json: string): Reading[] =>
    (JSON.parse(json) as Reading[]).sort((a, b) => a.takenAt - b.takenAt);
  return new Map(rows.map(({ id, readings }) => [id, oldestFirst(readings)]));
}

/** One for each capture in each lap, in the order they were taken. */
export function listCountingPhotos(sql: SqlReader, runId: string): Promise<CapturedImage[]> {
  return selectPhotos(sql, `WHERE run_id = ? AND ${COUNTS} ORDER BY taken_at, rowid`, [runId]);
}
