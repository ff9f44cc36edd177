/* The photos of one album. Each query walks an index, so its time does not grow with the others. */
import { IN_LIST, type SqlReader, type SqlValue } from './database';
import { selectPhotos } from './photos';
import type { Album } from '../model/album';
import type { CapturedImage } from '../model/photo';

export type ProfileAlbum = Album & { profileId: string };

export const AT_WAYPOINT = `kind IN ('step', 'reference')`;

/** A `+` keeps SQLite off the index of all the profile's photos. */
function membership(album: ProfileAlbum): [condition: string, params: SqlValue[]] {
  const { profileId } = album;
  switch (album.kind) {
    case 'run':
      return ['run_id = ? AND +profile_id = ?', [album.id, profileId]];
    case 'capture':
      return [`profile_id = ? AND step_id = ? AND ${AT_WAYPOINT}`, [profileId, album.id]];
    case 'manual':
      return [`run_id IS NULL AND +profile_id = ? AND kind <> 'reference'`, [profileId]];
    case 'references':
      return [`run_id IS NULL AND +profile_id = ? AND kind = 'reference'`, [profileId]];
  }
}

const OLDEST_FIRST = { order: 'ORDER BY taken_at, rowid', beyond: '>' };
const NEWEST_FIRST = { order: 'ORDER BY taken_at DESC, rowid DESC', beyond: '<' };

/** A run reads in the order it was driven. Everywhere else the newest comes first. */
function directions({ kind }: Album): Record<'forward' | 'backward', typeof OLDEST_FIRST> {
  return kind === 'run'
    ? { forward: OLDEST_FIRST, backward: NEWEST_FIRST }
    : { forward: NEWEST_FIRST, backward: OLDEST_FIRST };
}

export function listAlbumPhotos(
  sql: SqlReader,
  album: ProfileAlbum,
  limit: number,
): Promise<CapturedImage[]> {
  const [condition, params] = membership(album);
  const { order } = directions(album).forward;
  return selectPhotos(sql, `WHERE ${condition} ${order} LIMIT ?`, [...params, limit]);
}

export async function listAlbumIds(sql: SqlReader, album: ProfileAlbum): Promise<string[]> {
  const [condition, params] = membership(album);
  const rows = await sql.all<{ id: string }>(`SELECT id FROM photos WHERE ${condition}`, params);
  return rows.map(({ id }) => id);
}

async function countWhere(sql: SqlReader, condition: string, params: SqlValue[]): Promise<number> {
  const query = `SELECT count(*) AS count FROM photos WHERE ${condition}`;
  return (await sql.all<{ count: number }>(query, params))[0]?.count ?? 0;
}

export function countAlbumPhotos(sql: SqlReader, album: ProfileAlbum): Promise<number> {
  return countWhere(sql, ...membership(album));
}

/** In the order they were taken. */
export function listPhotosById(sql: SqlReader, ids: readonly string[]): Promise<CapturedImage[]> {
  const clauses = `WHERE id ${IN_LIST} ${OLDEST_FIRST.order}`;
  return selectPhotos(sql, clauses, [JSON.stringify(ids)]);
}

export async function findNewestPhoto(
  sql: SqlReader,
  profileId: string,
): Promise<CapturedImage | null> {
  const clauses = `WHERE profile_id = ? ${NEWEST_FIRST.order} LIMIT 1`;
  return (await selectPhotos(sql, clauses, [profileId]))[0] ?? null;
}

export interface PlaceInAlbum {
  /** Counts from 1. */
  position: number;
  count: number;
  previousId: string | null;
  nextId: string | null;
}

export async function findPlaceInAlbum(
  sql: SqlReader,
  album: ProfileAlbum,
  photoId: string,
): Promise<PlaceInAlbum> {
  const [condition, albumParams] = membership(album);
  const params = [...albumParams, photoId];
  const { forward, backward } = directions(album);
  const past = ({ beyond }: typeof forward): string =>
    `${condition} AND (taken_at, rowid) ${beyond} (SELECT taken_at, rowid FROM photos WHERE id = ?)`;
  const neighbour = async (direction: typeof forward): Promise<string | null> => {
    const query = `SELECT id FROM photos WHERE ${past(direction)} ${direction.order} LIMIT 1`;
    return (await sql.all<{ id: string }>(query, params))[0]?.id ?? null;
  };
  return {
    position: (await countWhere(sql, past(backward), params)) + 1,
    count: await countAlbumPhotos(sql, album),
    previousId: await neighbour(backward),
    nextId: await neighbour(forward),
  };
}

/** Its capture's photo from the last run or lap before its own. */
export async function findEarlierPhoto(
  sql: SqlReader,
  { profileId, takenAt, runId, lap, stepId }: CapturedImage,
): Promise<CapturedImage | null> {
  const clauses = `WHERE profile_id = ? AND step_id = ? AND kind = 'step' AND taken_at < ?
    AND (run_id, lap) IS NOT (?, ?) ${NEWEST_FIRST.order} LIMIT 1`;
  return (await selectPhotos(sql, clauses, [profileId, stepId, takenAt, runId, lap]))[0] ?? null;
}
