/* Taught instruments, and what the app has read from their photos. */
import { type Database, IN_LIST, type SqlReader, type SqlWriter } from './database';
import { NEWEST_FIRST, selectPhotos } from './photos';
import type { Answer } from '../model/answer';
import type { Dial } from '../model/dial';
import type { CapturedImage } from '../model/photo';

/** Null forgets the dial. What was read with it stays. */
export function saveDial(sql: SqlWriter, referenceId: string, dial: Dial | null): Promise<void> {
  return sql.run('UPDATE photos SET dial = ? WHERE id = ?', [
    dial && JSON.stringify(dial),
    referenceId,
  ]);
}

/** A person's reading is left as it is. */
export function saveAnswers(
  db: Database,
  answers: readonly { photoId: string; answer: Answer }[],
): Promise<void> {
  return db.write(['photos'], async (sql) => {
    for (const { photoId, answer } of answers)
      await sql.run('UPDATE photos SET answer = ? WHERE id = ?', [JSON.stringify(answer), photoId]);
  });
}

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
