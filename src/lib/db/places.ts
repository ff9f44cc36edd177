/* Bookmarks and waypoints together, wherever they are stored. */
import { z } from 'zod';

import { listBookmarks, putBookmark } from './bookmarks';
import type { SqlReader, SqlWriter } from './database';
import { jsonColumn } from './parseStored';
import { type Pose2D, shifted } from '../base/geometry/pose';
import { measuredPoseSchema } from '../model/fields';
import { type Place, type PlaceMap, placeMapsSchema, poseKey } from '../model/placeMaps';

const mapsColumn = jsonColumn<PlaceMap[]>(placeMapsSchema).catch([]);
const placeSchema = z.object({ label: z.string(), pose: jsonColumn(measuredPoseSchema) });
const waypointSchema = z.looseObject({ type: z.literal('waypoint'), pose: measuredPoseSchema });
const photoPlaceColumn = jsonColumn(
  z.looseObject({ pose: measuredPoseSchema.nullable(), taughtPose: measuredPoseSchema }),
);

/** Each holds JSON with steps at `path`. */
const STEP_COLUMNS = [
  { table: 'missions', column: 'steps', path: '$' },
  { table: 'mission_drafts', column: 'draft', path: '$.draft.steps' },
];

export async function readPlaceMaps(sql: SqlReader, profileId: string): Promise<PlaceMap[]> {
  const query = 'SELECT place_maps AS maps FROM profiles WHERE id = ?';
  const [row] = await sql.all<{ maps: string }>(query, [profileId]);
  return mapsColumn.parse(row?.maps);
}

export function putPlaceMaps(
  sql: SqlWriter,
  profileId: string,
  maps: readonly PlaceMap[],
): Promise<void> {
  return sql.run('UPDATE profiles SET place_maps = ? WHERE id = ?', [
    JSON.stringify(maps),
    profileId,
  ]);
}

/** Those of a backup and those that are here, since places may be kept from both. */
export function joinPlaceMaps(here: PlaceMap[], incomingColumn: unknown): PlaceMap[] {
  const byWalls = new Map(here.map((map) => [JSON.stringify(map.walls), map]));
  for (const { walls, poseKeys } of mapsColumn.parse(incomingColumn)) {
    const key = JSON.stringify(walls);
    const known = byWalls.get(key)?.poseKeys ?? [];
    byWalls.set(key, { walls, poseKeys: [...new Set([...known, ...poseKeys])] });
  }
  return [...byWalls.values()];
}

/** Places that were copied to another robot stay those of the map that they were made on. */
export async function copyPlaceMaps(sql: SqlWriter, fromId: string, toId: string): Promise<void> {
  const held = new Set((await listPlaces(sql, toId)).map(({ pose }) => poseKey(pose)));
  const copied = (await readPlaceMaps(sql, fromId))
    .map(({ walls, poseKeys }) => ({ walls, poseKeys: poseKeys.filter((key) => held.has(key)) }))
    .filter(({ poseKeys }) => poseKeys.length > 0);
  await putPlaceMaps(
    sql,
    toId,
    joinPlaceMaps(await readPlaceMaps(sql, toId), JSON.stringify(copied)),
  );
}

/** Bookmarks come first. Read without the rest of the steps, since every edit of a draft asks. */
export async function listPlaces(sql: SqlReader, profileId: string): Promise<Place[]> {
  const waypoints = STEP_COLUMNS.map(
    ({ table, column, path }) => `SELECT value ->> 'label', value -> 'pose'
      FROM ${table}, json_each(iif(json_valid(${column}), ${column}, '[]'), '${path}')
      WHERE profile_id = ? AND iif(type = 'object', value ->> 'type', '') = 'waypoint'`,
  );
  const query = ['SELECT label, pose FROM bookmarks WHERE profile_id = ?', ...waypoints];
  const rows = await sql.all(
    query.join(' UNION ALL '),
    query.map(() => profileId),
  );
  return rows.flatMap((row) => placeSchema.safeParse(row).data ?? []);
}

/**
 * A photo goes along with the pose that it was taught at, so that it stays that waypoint's own.
 * Runs keep their plans and trails as they were. `move` gives null for a pose that stays.
 */
export async function movePlaces(
  sql: SqlWriter,
  profileId: string,
  move: (pose: Pose2D) => Pose2D | null,
): Promise<void> {
  for (const bookmark of await listBookmarks(sql, profileId)) {
    const pose = move(bookmark.pose);
    if (pose) await putBookmark(sql, { ...bookmark, pose });
  }

  async function rewrite(
    table: string,
    column: string,
    change: (text: string) => string,
  ): Promise<void> {
    const query = `SELECT rowid AS rowNumber, ${column} AS text FROM ${table}
      WHERE profile_id = ? AND json_valid(${column})`;
    for (const row of await sql.all<{ rowNumber: number; text: string }>(query, [profileId])) {
      const text = change(row.text);
      if (text !== row.text)
        await sql.run(`UPDATE ${table} SET ${column} = ? WHERE rowid = ?`, [text, row.rowNumber]);
    }
  }

  const moveWaypoint = (_key: string, value: unknown): unknown => {
    const old = waypointSchema.safeParse(value).data?.pose;
    const pose = old && move(old);
    return pose ? { ...(value as object), pose } : value;
  };
  for (const { table, column } of STEP_COLUMNS)
    await rewrite(table, column, (text) => JSON.stringify(JSON.parse(text), moveWaypoint));

  await rewrite('photos', 'place', (text) => {
    const place = photoPlaceColumn.safeParse(text).data;
    const taughtPose = place && move(place.taughtPose);
    if (!taughtPose) return text;
    const pose = place.pose && shifted(place.pose, { from: place.taughtPose, to: taughtPose });
    return JSON.stringify({ ...place, pose, taughtPose });
  });
}
