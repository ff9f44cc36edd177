/* A capture's marked subject, and the photos that have yet to be searched for it. */
import { type Database, listValues, type SqlReader, type SqlWriter } from './database';
import { NEWEST_FIRST, selectPhotos } from './photos';
import type { Dial } from '../model/dial';
import type { Box, CapturedImage } from '../model/photo';

type CaptureKey = Pick<CapturedImage, 'profileId' | 'stepId'>;

const STEP_PHOTOS = `profile_id = ? AND step_id = ? AND kind = 'step'`;

/** Without a box, what was found or missed in the capture's photos is forgotten too. */
export async function saveSubject(
  sql: SqlWriter,
  reference: CapturedImage,
  box: Box | null,
  dial: Dial | null = null,
): Promise<void> {
  const capture = [reference.profileId, reference.stepId];
  await sql.run('UPDATE photos SET subject_box = ?, dial = ? WHERE id = ?', [
    box && JSON.stringify(box),
    dial && JSON.stringify(dial),
    reference.id,
  ]);
  const forgetting = `, subject_box = NULL, flags = (SELECT json_group_array(value) FROM json_each(flags)
    WHERE value NOT IN ('subjectCutOff', 'subjectUnconfirmed', 'blurred'))`;
  await sql.run(
    `UPDATE photos SET is_searched = 0 ${box ? '' : forgetting} WHERE ${STEP_PHOTOS}`,
    capture,
  );
}

/** A photo whose file has only now come may have had its turn without it. */
export async function searchArrived(sql: SqlWriter, photoId: string): Promise<void> {
  await sql.run(
    `UPDATE photos SET is_searched = 0
     WHERE id = ? AND kind = 'step' AND is_searched AND coalesce(answer ->> 'isLate', true)
       AND EXISTS (SELECT 1 FROM photos AS marked WHERE marked.profile_id = photos.profile_id
         AND marked.step_id = photos.step_id AND marked.kind = 'reference'
         AND marked.subject_box IS NOT NULL AND (marked.dial IS NOT NULL OR photos.subject_box IS NULL))`,
    [photoId],
  );
}

/** Those that have a subject, or had one before they were taught again. */
export function listMarkedCaptureIds(sql: SqlReader, profileId: string): Promise<string[]> {
  const query = `SELECT DISTINCT step_id FROM photos INDEXED BY photos_marked
    WHERE profile_id = ? AND kind = 'reference' AND subject_box IS NOT NULL AND step_id IS NOT NULL`;
  return listValues(sql, query, [profileId]);
}

/** The robot's newest reference that has a dial. */
export async function findLastDial(
  sql: SqlReader,
  profileId: string,
): Promise<CapturedImage | null> {
  const clauses = `INDEXED BY photos_marked WHERE profile_id = ? AND kind = 'reference'
    AND subject_box IS NOT NULL AND dial IS NOT NULL ${NEWEST_FIRST} LIMIT 1`;
  return (await selectPhotos(sql, clauses, [profileId]))[0] ?? null;
}

export function listUnsearchedPhotos(
  sql: SqlReader,
  { profileId, stepId }: CaptureKey,
  limit: number,
): Promise<CapturedImage[]> {
  const clauses = `INDEXED BY photos_not_searched WHERE ${STEP_PHOTOS} AND is_searched = 0 ${NEWEST_FIRST} LIMIT ?`;
  return selectPhotos(sql, clauses, [profileId, stepId, limit]);
}

/** Nothing is saved where the subject has been marked anew meanwhile. */
export function saveSearches(
  db: Database,
  reference: CapturedImage,
  photos: readonly CapturedImage[],
): Promise<void> {
  return db.write(['photos'], async (sql) => {
    for (const { id, flags, subjectBox, answer } of photos) {
      await sql.run(
        `UPDATE photos SET flags = ?, subject_box = ?, answer = coalesce(?, answer), is_searched = 1
         WHERE id = ? AND (SELECT json(subject_box) = json(?) AND json(dial) IS json(?) FROM photos WHERE id = ?)`,
        [
          JSON.stringify(flags),
          subjectBox && JSON.stringify(subjectBox),
          answer ? JSON.stringify(answer) : null,
          id,
          JSON.stringify(reference.subjectBox),
          reference.dial ? JSON.stringify(reference.dial) : null,
          reference.id,
        ],
      );
    }
  });
}
