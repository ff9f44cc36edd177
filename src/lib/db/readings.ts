/* A capture's readings across runs. One on a photo that was retaken since is left out. */
import type { z } from 'zod';

import { IN_LIST, listValues, type SqlReader } from './database';
import { jsonColumn, parseRows } from './parseStored';
import {
  IS_REPLACED,
  OLDEST_FIRST,
  READING_COLUMNS,
  readingRowSchema,
  selectPhotos,
  withReading,
} from './photos';
import { type CapturedImage, photoSchema } from '../model/photo';
import type { Reading } from '../model/reading';

const COUNTS = `photos.kind = 'step' AND NOT ${IS_REPLACED}`;

/** What `readingOf` gives, as JSON. A long trend would take too long to read as whole photos. */
const READINGS = `SELECT json_set(
    iif(coalesce(reading, reading_state) IS NULL,
      json_set(answer -> 'scale', '$.reader', 'app', '$.value', answer -> '$.outcome.value'),
      json_object('reader', 'person', 'value', coalesce(reading, reading_state), 'unit', reading_unit,
        'low', reading_low, 'high', reading_high, 'expected', reading_expected)),
    '$.photoId', id, '$.takenAt', taken_at
  ) AS json FROM photos INDEXED BY photos_with_reading
  WHERE coalesce(reading, reading_state, answer) IS NOT NULL AND verdict IS NOT 'retake'
    AND coalesce(reading, reading_state, iif(json_valid(answer), answer ->> '$.outcome.value', NULL)) IS NOT NULL
    AND ${COUNTS}`;

/** The latest `limit`, oldest first. */
export async function listReadings(
  sql: SqlReader,
  profileId: string,
  stepId: string,
  limit = -1,
): Promise<Reading[]> {
  const query = `${READINGS} AND profile_id = ? AND step_id = ? ORDER BY taken_at DESC LIMIT ?`;
  const rows = await listValues(sql, query, [profileId, stepId, limit]);
  return rows.map((json) => JSON.parse(json) as Reading).reverse();
}

/** By photo id: the last `limit` readings of its capture before it, oldest first. */
export async function listEarlierReadings(
  sql: SqlReader,
  photoIds: readonly string[],
  limit: number,
): Promise<Map<string, Reading[]>> {
  const rows = await sql.all<{ id: string; readings: string }>(
    `SELECT id, (
       SELECT json_group_array(json(json)) FROM (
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
  return selectPhotos(sql, `WHERE run_id = ? AND ${COUNTS} ${OLDEST_FIRST}`, [runId]);
}

const PAGE_ROWS = 400;
const { flags, offset, waypoint } = photoSchema.shape;

/** What a table of readings shows of a photo. Whole photos take twice as long to read. */
const tabledSchema = photoSchema
  .pick({ id: true, lap: true, stepId: true, stepLabel: true, takenAt: true })
  .extend({
    ...photoSchema.pick({
      reading: true,
      readingScale: true,
      answer: true,
      verdict: true,
      note: true,
    }).shape,
    flags: jsonColumn(flags),
    offset: jsonColumn(offset),
    waypoint: jsonColumn(waypoint),
  });

const tabledRowSchema = readingRowSchema
  .transform((row): unknown => withReading(row))
  .pipe(tabledSchema);

export type TabledPhoto = z.output<typeof tabledSchema>;

/** Gives `take` a run's counting photos, a page at a time, oldest first. The last may be empty. */
export async function readRunPhotos(
  sql: SqlReader,
  runId: string,
  take: (photos: TabledPhoto[], isLast: boolean) => Promise<void>,
): Promise<void> {
  const query = `SELECT id, lap, step_id AS stepId, step_label AS stepLabel,
      taken_at AS takenAt, ${READING_COLUMNS}, flags,
      iif(json_valid(place), place -> 'offset', '') AS offset,
      iif(json_valid(place) AND waypoint_id NOT NULL, json_object(
        'id', waypoint_id, 'number', waypoint_number, 'label', waypoint_label,
        'taughtPose', place -> 'taughtPose'
      ), 'null') AS waypoint
    FROM photos INDEXED BY photos_by_run
    WHERE run_id = ? AND (taken_at, id) > (?, ?) AND ${COUNTS}
    ORDER BY taken_at, id LIMIT ${PAGE_ROWS}`;
  for (let last: { takenAt: number; id: string } | undefined = { takenAt: -1, id: '' }; last;) {
    const rows: { takenAt: number; id: string }[] = await sql.all(query, [
      runId,
      last.takenAt,
      last.id,
    ]);
    last = rows[PAGE_ROWS - 1];
    await take(parseRows('photo', tabledRowSchema, rows), last === undefined);
  }
}
