import { z } from 'zod';

import {
  type Database,
  listValues,
  putRow,
  type SqlReader,
  type SqlValue,
  type SqlWriter,
  type StoredRow,
} from './database';
import { flagColumn, jsonColumn, parseRows } from './parseStored';
import {
  type CapturedImage,
  type PhotoFiling,
  type PhotoReview,
  photoSchema,
} from '../model/photo';

/** By the time first, since a backup can bring an earlier photo back after its retake. */
export const IS_REPLACED = `(photos.kind = 'step' AND EXISTS (
  SELECT 1 FROM photos AS later INDEXED BY photos_by_lap
  WHERE later.run_id = photos.run_id AND later.lap = photos.lap AND later.step_id = photos.step_id
    AND later.kind = 'step' AND (later.taken_at, later.rowid) > (photos.taken_at, photos.rowid)
))`;

/** For `withReading`. */
export const READING_COLUMNS = `verdict, note, coalesce(reading, reading_state) AS reading,
  reading_unit AS unit, reading_low AS low, reading_high AS high, reading_expected AS expected, answer`;

export const readingRowSchema = z.looseObject({ answer: jsonColumn(z.unknown()).nullable() });

export function withReading(row: z.output<typeof readingRowSchema>): Record<string, unknown> {
  const { unit, low, high, expected, answer } = row;
  return { ...row, readingScale: { unit, low, high, expected }, answer: answer ?? undefined };
}

const COLUMNS = `id, profile_id AS profileId, mission_id AS missionId, run_id AS runId, kind, lap,
  step_id AS stepId, step_label AS stepLabel, waypoint_id AS waypointId,
  waypoint_number AS waypointNumber, waypoint_label AS waypointLabel, file_path AS filePath,
  thumbnail_path AS thumbnailPath, format, byte_count AS byteCount, width, height, topic, place,
  flags, subject_box AS subjectBox, is_searched AS isSearched, dial, ${READING_COLUMNS},
  ${IS_REPLACED} AS isReplaced, taken_at AS takenAt`;

export const OLDEST_FIRST = 'ORDER BY taken_at, rowid';
export const NEWEST_FIRST = 'ORDER BY taken_at DESC, rowid DESC';

const rowSchema = readingRowSchema
  .extend({
    dial: jsonColumn(z.unknown()).nullable(),
    place: jsonColumn(z.looseObject({})),
    flags: jsonColumn(z.unknown()),
    subjectBox: jsonColumn(z.unknown()).nullable(),
    isSearched: flagColumn,
    isReplaced: flagColumn.transform((isReplaced) => isReplaced || undefined),
  })
  .transform(
    ({ waypointId: id, waypointNumber: number, waypointLabel: label, ...row }): unknown => {
      const { pose, offset, taughtPose } = row.place;
      return {
        ...withReading(row),
        dial: row.dial ?? undefined,
        pose,
        offset,
        waypoint: id === null ? null : { id, number, label, taughtPose },
      };
    },
  )
  .pipe(photoSchema);

/** `clauses` is the SQL that follows `FROM photos`. */
export async function selectPhotos(
  sql: SqlReader,
  clauses: string,
  params: readonly SqlValue[],
): Promise<CapturedImage[]> {
  const rows = await sql.all<{ id: string }>(`SELECT ${COLUMNS} FROM photos ${clauses}`, params);
  return parseRows('photo', rowSchema, rows);
}

export async function newestPhoto(
  sql: SqlReader,
  condition: string,
  params: readonly SqlValue[],
): Promise<CapturedImage | null> {
  const [photo] = await selectPhotos(sql, `WHERE ${condition} ${NEWEST_FIRST} LIMIT 1`, params);
  return photo ?? null;
}

export function findPhoto(sql: SqlReader, id: string): Promise<CapturedImage | null> {
  return newestPhoto(sql, 'id = ?', [id]);
}

export function listRunPhotos(sql: SqlReader, runId: string): Promise<CapturedImage[]> {
  return selectPhotos(sql, `WHERE run_id = ? ${OLDEST_FIRST}`, [runId]);
}

export function listRunPhotoIds(sql: SqlReader, runId: string): Promise<string[]> {
  return listValues(sql, `SELECT id FROM photos WHERE run_id = ? ${OLDEST_FIRST}`, [runId]);
}

export function listLapPhotos(
  sql: SqlReader,
  runId: string,
  lap: number,
): Promise<CapturedImage[]> {
  return selectPhotos(sql, `WHERE run_id = ? AND lap = ? ${OLDEST_FIRST}`, [runId, lap]);
}

/** The newest of the capture step's references. */
export function findCaptureReference(
  sql: SqlReader,
  profileId: string,
  stepId: string,
): Promise<CapturedImage | null> {
  const condition = `profile_id = ? AND step_id = ? AND kind = 'reference'`;
  return newestPhoto(sql, condition, [profileId, stepId]);
}

/** Its reference, or its last photo where it has none or has changed to another camera since. */
export async function findPhotoToMark(
  sql: SqlReader,
  profileId: string,
  stepId: string,
): Promise<CapturedImage | null> {
  const reference = await findCaptureReference(sql, profileId, stepId);
  const last = await newestPhoto(sql, `profile_id = ? AND step_id = ? AND kind = 'step'`, [
    profileId,
    stepId,
  ]);
  if (!reference || !last) return reference ?? last;
  return last.topic !== reference.topic && last.takenAt > reference.takenAt ? last : reference;
}

/** The newest reference of any of its capture steps, or of one camera, to know the waypoint by. */
export function findWaypointReference(
  sql: SqlReader,
  profileId: string,
  waypointId: string,
  topic: string | null = null,
): Promise<CapturedImage | null> {
  const condition = `profile_id = ? AND waypoint_id = ? AND kind = 'reference' AND topic = coalesce(?, topic)`;
  return newestPhoto(sql, condition, [profileId, waypointId, topic]);
}

/** The photo that a run's step already has in this lap, unless it is to be taken again. */
export async function findFiledPhoto(
  sql: SqlReader,
  { runId, lap, stepId, kind }: PhotoFiling,
): Promise<CapturedImage | null> {
  if (runId === null || kind === 'failure') return null;
  const condition = 'run_id = ? AND lap = ? AND step_id = ? AND kind = ?';
  const photo = await newestPhoto(sql, condition, [runId, lap, stepId, kind]);
  return photo?.verdict === 'retake' ? null : photo;
}

export function findLatestPhoto(
  sql: SqlReader,
  profileId: string,
  topic: string,
): Promise<CapturedImage | null> {
  return newestPhoto(sql, 'profile_id = ? AND topic = ?', [profileId, topic]);
}

export function listPhotosWithoutThumbnail(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<CapturedImage[]> {
  const clauses = `WHERE profile_id = ? AND thumbnail_path IS NULL ${NEWEST_FIRST} LIMIT ?`;
  return selectPhotos(sql, clauses, [profileId, limit]);
}

function reviewColumns({ verdict, reading, readingScale, note }: PhotoReview): StoredRow {
  return {
    verdict,
    reading: typeof reading === 'number' ? reading : null,
    reading_state: typeof reading === 'string' ? reading : null,
    reading_unit: readingScale.unit,
    reading_low: readingScale.low,
    reading_high: readingScale.high,
    reading_expected: readingScale.expected,
    note,
  };
}

/** A photo that is already recorded is left as it is. */
export function putPhoto(sql: SqlWriter, photo: CapturedImage): Promise<void> {
  const { waypoint, pose, offset } = photo;
  return putRow(sql, 'photos', {
    id: photo.id,
    profile_id: photo.profileId,
    mission_id: photo.missionId,
    run_id: photo.runId,
    kind: photo.kind,
    lap: photo.lap,
    step_id: photo.stepId,
    step_label: photo.stepLabel,
    waypoint_id: waypoint?.id ?? null,
    waypoint_number: waypoint?.number ?? null,
    waypoint_label: waypoint?.label ?? null,
    file_path: photo.filePath,
    thumbnail_path: photo.thumbnailPath,
    format: photo.format,
    byte_count: photo.byteCount,
    width: photo.width,
    height: photo.height,
    topic: photo.topic,
    place: JSON.stringify({ pose, offset, taughtPose: waypoint?.taughtPose }),
    flags: JSON.stringify(photo.flags),
    subject_box: photo.subjectBox && JSON.stringify(photo.subjectBox),
    is_searched: Number(photo.isSearched),
    ...reviewColumns(photo),
    answer: photo.answer ? JSON.stringify(photo.answer) : null,
    dial: photo.dial ? JSON.stringify(photo.dial) : null,
    taken_at: photo.takenAt,
  });
}

export function savePhotoReview(db: Database, id: string, review: PhotoReview): Promise<void> {
  const columns = reviewColumns(review);
  const settings = Object.keys(columns).map((column) => `${column} = ?`);
  return db.write(['photos'], (sql) =>
    sql.run(`UPDATE photos SET ${settings.join()} WHERE id = ?`, [...Object.values(columns), id]),
  );
}

/** False where the photo has been deleted meanwhile. */
export function saveThumbnailPath(db: Database, id: string, path: string): Promise<boolean> {
  return db.write(['photos'], async (sql) => {
    const query = 'UPDATE photos SET thumbnail_path = ? WHERE id = ? RETURNING id';
    return (await sql.all(query, [path, id])).length > 0;
  });
}
