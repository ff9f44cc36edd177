import type { Database, SqlReader, SqlWriter } from './database';
import type { GridInfo } from '../map/grid';

export interface SavedMap extends GridInfo {
  id: string;
  profileId: string;
  name: string;
  /** Relative to the document folder. */
  cellsFile: string;
  createdAt: number;
}

async function selectMaps(
  sql: SqlReader,
  column: 'id' | 'profile_id',
  id: string,
): Promise<SavedMap[]> {
  const rows = await sql.all<Omit<SavedMap, 'origin'> & { origin: string }>(
    `SELECT id, profile_id AS profileId, name, width, height, resolution, origin,
       cells_file AS cellsFile, created_at AS createdAt
     FROM maps WHERE ${column} = ? ORDER BY created_at DESC, rowid DESC`,
    [id],
  );
  return rows.map((row) => ({ ...row, origin: JSON.parse(row.origin) as SavedMap['origin'] }));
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

export function renameMap(db: Database, id: string, name: string): Promise<void> {
  return db.write(['maps'], (sql) => sql.run('UPDATE maps SET name = ? WHERE id = ?', [name, id]));
}

export function deleteMapRecord(db: Database, id: string): Promise<void> {
  return db.write(['maps'], (sql) => sql.run('DELETE FROM maps WHERE id = ?', [id]));
}
