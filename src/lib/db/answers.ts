/* What the app has read from the photos of taught instruments, and what people made of it. */
import { type Database, IN_LIST, type SqlReader } from './database';
import { NEWEST_FIRST, selectPhotos } from './photos';
import type { CapturedImage } from '../model/photo';

/** A choice's newest photos in that state, as a person chose it: never the app's own guesses. */
export function listPhotosInState(
  sql: SqlReader,
  { profileId, stepId }: Pick<CapturedImage, 'profileId' | 'stepId'>,
  state: string,
  limit: number,
): Promise<CapturedImage[]> {
  const clauses = `WHERE profile_id = ? AND step_id = ? AND reading_state = ?
    AND verdict IS NOT 'retake' ${NEWEST_FIRST} LIMIT ?`;
  return selectPhotos(sql, clauses, [profileId, stepId, state, limit]);
}

/** The newest of a capture's photos that the app has read since this reference was taken. */
export function listAnsweredPhotos(
  sql: SqlReader,
  { profileId, stepId, takenAt }: CapturedImage,
  limit: number,
): Promise<CapturedImage[]> {
  const clauses = `WHERE profile_id = ? AND step_id = ? AND kind = 'step' AND taken_at >= ?
    AND answer IS NOT NULL ${NEWEST_FIRST} LIMIT ?`;
  return selectPhotos(sql, clauses, [profileId, stepId, takenAt, limit]);
}

/** The readings stay the app's. A verdict that was given meanwhile stands. */
export function acceptAnswers(db: Database, photoIds: readonly string[]): Promise<void> {
  return db.write(['photos'], (sql) =>
    sql.run(`UPDATE photos SET verdict = 'ok' WHERE id ${IN_LIST} AND verdict IS NULL`, [
      JSON.stringify(photoIds),
    ]),
  );
}
