/*
 * Database 2 listed each map's places by their rounded poses, in a column of the profile. Each map
 * becomes a row, and its id goes into those poses: of bookmarks, missions, drafts and runs' plans.
 */
import { strToU8 } from 'fflate';
import { z } from 'zod';

import { crc32 } from '../../../base/bytes/crc32';
import type { SqlConnection } from '../../database';

const PAGE_ROWS = 200;

const oldMapsSchema = z.array(
  z.object({
    walls: z.array(z.object({ x: z.number(), y: z.number() })),
    poseKeys: z.array(z.string()),
  }),
);

const OF_ROBOT = 'profile_id = ?';
const POSE_COLUMNS = [
  { table: 'bookmarks', column: 'pose', owner: OF_ROBOT },
  { table: 'missions', column: 'steps', owner: OF_ROBOT },
  { table: 'mission_drafts', column: 'draft', owner: OF_ROBOT },
  {
    table: 'run_plans',
    column: 'plan',
    owner: `run_id IN (SELECT id FROM runs WHERE ${OF_ROBOT})`,
  },
];

/** A pose that was confirmed on a second map is listed under both, and the later one counts. */
async function storeMaps(
  sql: SqlConnection,
  profileId: string,
  column: string,
): Promise<Map<string, string>> {
  const idsByPose = new Map<string, string>();
  for (const map of oldMapsSchema.catch([]).parse(JSON.parse(column))) {
    const walls = JSON.stringify(map.walls.map(({ x, y }) => [x, y]));
    const id = crc32(strToU8(walls)).toString(36);
    await sql.run('INSERT OR IGNORE INTO known_maps VALUES (?, ?, ?, ?)', [
      `${profileId.slice(-48)}_${id}`,
      profileId,
      id,
      walls,
    ]);
    for (const key of map.poseKeys) idsByPose.set(key, id);
  }
  return idsByPose;
}

function withMapIds(text: string, idsByPose: ReadonlyMap<string, string>): string {
  return JSON.stringify(JSON.parse(text), (_name, value: Record<string, unknown> | null) => {
    if (typeof value?.theta !== 'number') return value;
    const millis = [value.x, value.y, value.theta].map((figure) =>
      Math.round(Number(figure) * 1000),
    );
    const mapId = idsByPose.get([...millis, value.frame].join());
    return mapId ? { ...value, mapId } : value;
  });
}

async function markPoses(
  sql: SqlConnection,
  profileId: string,
  idsByPose: ReadonlyMap<string, string>,
): Promise<void> {
  for (const { table, column, owner } of POSE_COLUMNS) {
    const query = `SELECT rowid AS rowNumber, ${column} AS text FROM ${table}
      WHERE ${owner} AND rowid > ? AND json_valid(${column}) ORDER BY rowid LIMIT ${PAGE_ROWS}`;
    let rows: { rowNumber: number; text: string }[] = [];
    do {
      rows = await sql.all(query, [profileId, rows.at(-1)?.rowNumber ?? 0]);
      for (const { rowNumber, text } of rows) {
        const marked = withMapIds(text, idsByPose);
        await sql.run(`UPDATE ${table} SET ${column} = ? WHERE rowid = ?`, [marked, rowNumber]);
      }
    } while (rows.length === PAGE_ROWS);
  }
}

export async function givePlacesTheirMaps(sql: SqlConnection): Promise<void> {
  await sql.exec(`
    CREATE TABLE known_maps (
      id TEXT PRIMARY KEY,
      profile_id TEXT NOT NULL REFERENCES profiles ON DELETE CASCADE,
      map_id TEXT NOT NULL,
      walls TEXT NOT NULL
    );
    CREATE INDEX known_maps_by_profile ON known_maps (profile_id);
  `);
  const profiles = await sql.all<{ id: string; maps: string }>(
    'SELECT id, place_maps AS maps FROM profiles WHERE json_valid(place_maps)',
  );
  for (const { id, maps } of profiles) {
    const idsByPose = await storeMaps(sql, id, maps);
    if (idsByPose.size > 0) await markPoses(sql, id, idsByPose);
  }
  await sql.exec('ALTER TABLE profiles DROP COLUMN place_maps');
}
