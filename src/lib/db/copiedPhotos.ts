/* On a robot's computer: the photos that a phone has confirmed storing. */
import { type Database, IN_LIST, listValues, type SqlReader } from './database';

export function noteCopiedPhotos(db: Database, ids: readonly string[]): Promise<void> {
  const query = `INSERT OR IGNORE INTO copied_photos SELECT id FROM photos WHERE id ${IN_LIST}`;
  return db.write([], (sql) => sql.run(query, [JSON.stringify(ids)]));
}

export function listCopiedPhotoIds(sql: SqlReader): Promise<string[]> {
  return listValues(sql, 'SELECT id FROM copied_photos');
}
