import { z } from 'zod';

import type { SqlReader, SqlWriter } from './database';
import { jsonColumn } from './parseStored';
import { type KnownMap, wallsSchema } from '../model/knownMap';

const rowSchema = z.object({ id: z.string(), walls: jsonColumn(wallsSchema) });

/** One that cannot be read is left out, so that its places count as from another map. */
export async function listKnownMaps(sql: SqlReader, profileId: string): Promise<KnownMap[]> {
  const query = 'SELECT map_id AS id, walls FROM known_maps WHERE profile_id = ? ORDER BY map_id';
  return (await sql.all(query, [profileId])).flatMap((row) => rowSchema.safeParse(row).data ?? []);
}

/** A row's id is the same on every device, and within the 64 characters that any id may have. */
export function putKnownMap(sql: SqlWriter, profileId: string, map: KnownMap): Promise<void> {
  return sql.run(
    `INSERT INTO known_maps (id, profile_id, map_id, walls)
     SELECT substr(id, -48) || '_' || ?, id, ?, ? FROM profiles WHERE id = ?
     ON CONFLICT (id) DO UPDATE SET walls = excluded.walls`,
    [map.id, map.id, JSON.stringify(map.walls), profileId],
  );
}

/** Places that are copied to another robot stay those of the map that they were made on. */
export async function copyKnownMaps(sql: SqlWriter, fromId: string, toId: string): Promise<void> {
  const theirs = new Set((await listKnownMaps(sql, toId)).map(({ id }) => id));
  for (const map of await listKnownMaps(sql, fromId))
    if (!theirs.has(map.id)) await putKnownMap(sql, toId, map);
}
