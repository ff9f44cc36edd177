/* Bookmarks and waypoints together, wherever they are stored. */
import { z } from 'zod';

import { countRows, IN_LIST, type RecordKind, type SqlReader, type SqlWriter } from './database';
import { jsonColumn } from './parseStored';
import { distanceM, type Pose2D, shifted } from '../base/geometry/pose';
import { measuredPoseSchema } from '../model/fields';
import type { Place } from '../model/place';

export const PLACE_KINDS: readonly RecordKind[] = ['bookmarks', 'missions', 'drafts'];

/** A photo from further off is of where its waypoint used to be. */
const SAME_PLACE_M = 0.5;

const poseColumn = jsonColumn(measuredPoseSchema);
const placeSchema = z.object({ label: z.string(), pose: poseColumn });
const waypointSchema = z.object({
  type: z.literal('waypoint'),
  id: z.string(),
  label: z.string(),
  bookmarkId: z.string().nullish(),
  pose: measuredPoseSchema,
});
const photoPlaceColumn = jsonColumn(
  z.looseObject({ pose: measuredPoseSchema.nullable(), taughtPose: measuredPoseSchema }),
);

/** Each holds JSON with steps at `path`. */
const STEP_COLUMNS = [
  { table: 'missions', column: 'steps', path: '$' },
  { table: 'mission_drafts', column: 'draft', path: '$.draft.steps' },
];

const PLACE_QUERIES = [
  'SELECT label, pose FROM bookmarks WHERE profile_id = ? AND json_valid(pose)',
  ...STEP_COLUMNS.map(
    ({ table, column, path }) => `SELECT value ->> 'label', value -> 'pose'
      FROM ${table}, json_each(iif(json_valid(${column}), ${column}, '[]'), '${path}')
      WHERE profile_id = ? AND iif(type = 'object', value ->> 'type', '') = 'waypoint'`,
  ),
];
const ALL_PLACES = `(${PLACE_QUERIES.join(' UNION ALL ')})`;

/** Each pose once, and bookmarks first. */
export async function listPlaces(sql: SqlReader, profileId: string): Promise<Place[]> {
  const params = PLACE_QUERIES.map(() => profileId);
  const byPose = new Map<string, Place>();
  for (const row of await sql.all(`SELECT * FROM ${ALL_PLACES}`, params)) {
    const place = placeSchema.safeParse(row).data;
    const key = JSON.stringify(place?.pose);
    if (place && !byPose.has(key)) byPose.set(key, place);
  }
  return [...byPose.values()];
}

export async function hasPlacesWithoutMap(sql: SqlReader, profileId: string): Promise<boolean> {
  const source = `${ALL_PLACES} WHERE pose ->> 'x' IS NOT NULL AND pose ->> 'mapId' IS NULL`;
  const params = PLACE_QUERIES.map(() => profileId);
  return (await countRows(sql, source, params)) > 0;
}

const OF_ROBOT = 'profile_id = ?';

interface Rewrite {
  table: string;
  column: string;
  where: [condition: string, value: string];
  change(text: string, waypointId: string): string;
}

async function rewrite(sql: SqlWriter, { table, column, where, change }: Rewrite): Promise<void> {
  const [condition, value] = where;
  const rows = await sql.all<{ rowNumber: number; text: string; waypointId: string }>(
    `SELECT rowid AS rowNumber, ${column} AS text, ${table === 'photos' ? 'waypoint_id' : "''"} AS waypointId
     FROM ${table} WHERE ${condition} AND json_valid(${column})`,
    [value],
  );
  for (const { rowNumber, text, waypointId } of rows) {
    const changed = change(text, waypointId);
    if (changed !== text)
      await sql.run(`UPDATE ${table} SET ${column} = ? WHERE rowid = ?`, [changed, rowNumber]);
  }
}

type StoredWaypoint = z.output<typeof waypointSchema>;

/** In missions and drafts alike. `change` gives null for one that stays as it is. */
export async function changeWaypoints(
  sql: SqlWriter,
  profileId: string,
  change: (waypoint: StoredWaypoint) => Partial<StoredWaypoint> | null,
): Promise<void> {
  const replace = (_key: string, value: { type?: unknown } | null): unknown => {
    const waypoint = value?.type === 'waypoint' && waypointSchema.safeParse(value).data;
    return waypoint ? { ...value, ...change(waypoint) } : value;
  };
  for (const { table, column } of STEP_COLUMNS) {
    await rewrite(sql, {
      table,
      column,
      where: [OF_ROBOT, profileId],
      change: (text) => JSON.stringify(JSON.parse(text), replace),
    });
  }
}

type Move = Record<'from' | 'to', Pose2D>;

function movedPhotoPlace(text: string, moves: readonly Move[]): string {
  const place = photoPlaceColumn.safeParse(text).data;
  const move = place && moves.find(({ from }) => distanceM(from, place.taughtPose) <= SAME_PLACE_M);
  if (!move) return text;
  const { frame, mapId } = move.to;
  const taughtPose = { ...shifted(place.taughtPose, move), frame, mapId };
  return JSON.stringify({ ...place, pose: place.pose && shifted(place.pose, move), taughtPose });
}

/**
 * A waypoint's photos go along with it, so that they stay its own. Runs keep their plans and trails
 * as they were. `move` gives null for a pose that stays.
 */
export async function movePlaces(
  sql: SqlWriter,
  profileId: string,
  move: (pose: Pose2D) => Pose2D | null,
): Promise<void> {
  const where: Rewrite['where'] = [OF_ROBOT, profileId];
  const moveBookmark = (text: string): string => {
    const from = poseColumn.safeParse(text).data;
    const to = from && move(from);
    return to ? JSON.stringify(to) : text;
  };
  await rewrite(sql, { table: 'bookmarks', column: 'pose', where, change: moveBookmark });

  const movesById = new Map<string, Move[]>();
  await changeWaypoints(sql, profileId, ({ id, pose: from }) => {
    const to = move(from);
    if (to && (distanceM(from, to) > 0 || from.theta !== to.theta))
      movesById.set(id, [...(movesById.get(id) ?? []), { from, to }]);
    return to && { pose: to };
  });

  if (movesById.size === 0) return;
  await rewrite(sql, {
    table: 'photos',
    column: 'place',
    where: [`waypoint_id ${IN_LIST}`, JSON.stringify([...movesById.keys()])],
    change: (text, waypointId) => movedPhotoPlace(text, movesById.get(waypointId) ?? []),
  });
}
