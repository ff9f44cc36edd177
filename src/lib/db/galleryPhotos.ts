/* The photos of one album. Each query walks an index, so its time does not grow with the others. */
import { countRows, IN_LIST, listValues, type SqlReader, type SqlValue } from './database';
import { NEWEST_FIRST, newestPhoto, OLDEST_FIRST, selectPhotos } from './photos';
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

const ONWARD = { order: OLDEST_FIRST, beyond: '>' };
const BACK = { order: NEWEST_FIRST, beyond: '<' };

/** A run reads in the order it was driven. Everywhere else the newest comes first. */
function directions({ kind }: Album): Record<'forward' | 'backward', typeof ONWARD> {
  return kind === 'run' ? { forward: ONWARD, backward: BACK } : { forward: BACK, backward: ONWARD };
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

export function listAlbumIds(sql: SqlReader, album: ProfileAlbum): Promise<string[]> {
  const [condition, params] = membership(album);
  return listValues(sql, `SELECT id FROM photos WHERE ${condition}`, params);
}

export function countAlbumPhotos(sql: SqlReader, album: ProfileAlbum): Promise<number> {
  const [condition, params] = membership(album);
  return countRows(sql, `photos WHERE ${condition}`, params);
}

/** In the order they were taken. */
export function listPhotosById(sql: SqlReader, ids: readonly string[]): Promise<CapturedImage[]> {
  return selectPhotos(sql, `WHERE id ${IN_LIST} ${OLDEST_FIRST}`, [JSON.stringify(ids)]);
}

/** Those among these photos that are the newest reference of their capture. */
export function listReferencesInUse(
  sql: SqlReader,
  ids: readonly string[],
): Promise<CapturedImage[]> {
  const clauses = `WHERE id ${IN_LIST} AND kind = 'reference' AND id = (
    SELECT id FROM photos AS other WHERE other.profile_id = photos.profile_id
      AND other.step_id = photos.step_id AND other.kind = 'reference' ${NEWEST_FIRST} LIMIT 1
  )`;
  return selectPhotos(sql, clauses, [JSON.stringify(ids)]);
}

export function findNewestPhoto(sql: SqlReader, profileId: string): Promise<CapturedImage | null> {
  return newestPhoto(sql, 'profile_id = ?', [profileId]);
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
    return (await listValues(sql, query, params))[0] ?? null;
  };
  return {
    position: (await countRows(sql, `photos WHERE ${past(backward)}`, params)) + 1,
    count: await countAlbumPhotos(sql, album),
    previousId: await neighbour(backward),
    nextId: await neighbour(forward),
  };
}

/** Its capture's photo from the last run or lap before its own. */
export function findEarlierPhoto(
  sql: SqlReader,
  { profileId, takenAt, runId, lap, stepId }: CapturedImage,
): Promise<CapturedImage | null> {
  const condition = `profile_id = ? AND step_id = ? AND kind = 'step' AND taken_at < ?
    AND (run_id, lap) IS NOT (?, ?)`;
  return newestPhoto(sql, condition, [profileId, stepId, takenAt, runId, lap]);
}
