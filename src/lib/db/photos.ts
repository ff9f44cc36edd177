import type { Database, SqlReader, SqlValue, SqlWriter } from './database';
import type { Pose2D } from '../base/geometry/pose';
import type { CapturedImage, PhotoFlag, PhotoReview } from '../model/photo';

type PhotoRow = Omit<CapturedImage, 'waypoint' | 'pose' | 'offset' | 'flags'> & {
  waypointId: string | null;
  waypointNumber: number;
  waypointLabel: string;
  place: string;
  flags: string;
};

type Place = Pick<CapturedImage, 'pose' | 'offset'> & { taughtPose: Pose2D };

const COLUMNS = `id, profile_id AS profileId, mission_id AS missionId, run_id AS runId, kind, lap,
  step_id AS stepId, waypoint_id AS waypointId, waypoint_number AS waypointNumber,
  waypoint_label AS waypointLabel, file_path AS filePath, thumbnail_path AS thumbnailPath, format,
  byte_count AS byteCount, width, height, topic, place, flags, verdict, note, taken_at AS takenAt`;

const NEWEST_FIRST = 'ORDER BY taken_at DESC, rowid DESC';

function fromRow(row: PhotoRow): CapturedImage {
  const { waypointId: id, waypointNumber: number, waypointLabel: label, place, ...rest } = row;
  const { pose, offset, taughtPose } = JSON.parse(place) as Place;
  const waypoint = id === null ? null : { id, number, label, taughtPose };
  return { ...rest, waypoint, pose, offset, flags: JSON.parse(row.flags) as PhotoFlag[] };
}

/** `clauses` is the SQL that follows `FROM photos`. */
export async function selectPhotos(
  sql: SqlReader,
  clauses: string,
  params: readonly SqlValue[],
): Promise<CapturedImage[]> {
  return (await sql.all<PhotoRow>(`SELECT ${COLUMNS} FROM photos ${clauses}`, params)).map(fromRow);
}

async function newestPhoto(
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

/** In the order they were taken. */
export function listRunPhotos(sql: SqlReader, runId: string): Promise<CapturedImage[]> {
  return selectPhotos(sql, 'WHERE run_id = ? ORDER BY taken_at, rowid', [runId]);
}

/** The one from when the waypoint was last taught. */
export function findReferencePhoto(
  sql: SqlReader,
  profileId: string,
  waypointId: string,
): Promise<CapturedImage | null> {
  const condition = `profile_id = ? AND waypoint_id = ? AND kind = 'reference'`;
  return newestPhoto(sql, condition, [profileId, waypointId]);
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

/** A photo that is already recorded is left as it is. */
export function putPhoto(sql: SqlWriter, photo: CapturedImage): Promise<void> {
  const { waypoint, pose, offset } = photo;
  const values = {
    id: photo.id,
    profile_id: photo.profileId,
    mission_id: photo.missionId,
    run_id: photo.runId,
    kind: photo.kind,
    lap: photo.lap,
    step_id: photo.stepId,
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
    verdict: photo.verdict,
    note: photo.note,
    taken_at: photo.takenAt,
  };
  const columns = Object.keys(values);
  return sql.run(
    `INSERT INTO photos (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO NOTHING`,
    Object.values(values),
  );
}

export function savePhotoReview(db: Database, id: string, review: PhotoReview): Promise<void> {
  return db.write(['photos'], (sql) =>
    sql.run('UPDATE photos SET verdict = ?, note = ? WHERE id = ?', [
      review.verdict,
      review.note,
      id,
    ]),
  );
}

/** False where the photo has been deleted meanwhile. */
export function saveThumbnailPath(db: Database, id: string, path: string): Promise<boolean> {
  return db.write(['photos'], async (sql) => {
    const query = 'UPDATE photos SET thumbnail_path = ? WHERE id = ? RETURNING id';
    return (await sql.all(query, [path, id])).length > 0;
  });
}
