import { z } from 'zod';

import { type Database, listValues, type SqlReader, type SqlWriter } from './database';
import { jsonColumn, parseRows } from './parseStored';
import { profileFolder } from '../base/files';
import { measuredPoseSchema } from '../model/fields';
import { freeNameAmong } from '../model/freeName';

const rowSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  name: z.string(),
  width: z.number(),
  height: z.number(),
  resolution: z.number(),
  origin: jsonColumn(measuredPoseSchema),
  /** Relative to the document folder. */
  cellsFile: z.string(),
  createdAt: z.number(),
});

export type SavedMap = z.output<typeof rowSchema>;

async function selectMaps(
  sql: SqlReader,
  column: 'id' | 'profile_id',
  id: string,
): Promise<SavedMap[]> {
  const query = `SELECT id, profile_id AS profileId, name, width, height, resolution, origin,
      cells_file AS cellsFile, created_at AS createdAt
    FROM maps WHERE ${column} = ? ORDER BY created_at DESC, rowid DESC`;
  return parseRows('map', rowSchema, await sql.all(query, [id]));
}

export const mapsFolder = (profileId: string): string => `${profileFolder(profileId)}/maps`;

/** Those of damaged records too, and of one that a merge has yet to settle. */
export function listMapFiles(sql: SqlReader, profileId: string): Promise<string[]> {
  const query = `SELECT cells_file FROM maps WHERE profile_id = ?1
    UNION SELECT ?2 || '/' || id || '.grid' FROM spare_versions
    WHERE table_name = 'maps' AND profile_id = ?1`;
  return listValues(sql, query, [profileId, mapsFolder(profileId)]);
}

/** The newest first. */
export function listMaps(sql: SqlReader, profileId: string): Promise<SavedMap[]> {
  return selectMaps(sql, 'profile_id', profileId);
}

export async function findMap(sql: SqlReader, id: string): Promise<SavedMap | null> {
  const [map] = await selectMaps(sql, 'id', id);
  return map ?? null;
}

export function insertMap(sql: SqlWriter, map: SavedMap): Promise<void> {
  const { id, profileId, name, width, height, resolution, origin, cellsFile, createdAt } = map;
  return sql.run(
    `INSERT INTO maps (id, profile_id, name, width, height, resolution, origin, cells_file, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, profileId, name, width, height, resolution, JSON.stringify(origin), cellsFile, createdAt],
  );
}

export function renameMap(db: Database, id: string, wanted: string): Promise<void> {
  return db.write(['maps'], async (sql) => {
    const others = await sql.all<{ id: string; name: string }>(
      'SELECT id, name FROM maps WHERE profile_id = (SELECT profile_id FROM maps WHERE id = ?)',
      [id],
    );
    const name = freeNameAmong(others, { id, name: wanted });
    await sql.run('UPDATE maps SET name = ? WHERE id = ?', [name, id]);
  });
}

export function deleteMapRecord(db: Database, id: string): Promise<void> {
  return db.write(['maps'], (sql) => sql.run('DELETE FROM maps WHERE id = ?', [id]));
}
