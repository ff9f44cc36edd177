/* The Gallery's lists of albums. */
import type { SqlReader } from './database';
import { AT_WAYPOINT, countAlbumPhotos, listAlbumPhotos, listPhotosById } from './galleryPhotos';
import { countOf, formatDateTime } from '../base/text';
import type { Album } from '../model/album';
import type { CapturedImage } from '../model/photo';
import type { Alert } from '../model/reading';
import { type RunSummary, SCOPE_WORDS } from '../model/runSummary';

export interface AlbumListing {
  album: Album;
  title: string;
  detail: string;
  cover: CapturedImage | undefined;
  /** Of a capture's last reading. */
  alert?: Alert | null;
}

export const LOOSE_ALBUM_TITLES = { manual: 'Manual captures', references: 'Reference photos' };

async function looseAlbum(
  sql: SqlReader,
  profileId: string,
  kind: keyof typeof LOOSE_ALBUM_TITLES,
): Promise<AlbumListing[]> {
  const [cover] = await listAlbumPhotos(sql, { kind, profileId }, 1);
  if (!cover) return [];
  const detail = countOf(await countAlbumPhotos(sql, { kind, profileId }), 'photo');
  return [{ album: { kind }, title: LOOSE_ALBUM_TITLES[kind], detail, cover }];
}

async function coversById(
  sql: SqlReader,
  rows: readonly { coverId: string }[],
): Promise<Map<string, CapturedImage>> {
  const ids = rows.map(({ coverId }) => coverId);
  return new Map((await listPhotosById(sql, ids)).map((photo) => [photo.id, photo]));
}

/** The photos that belong to no run, then the newest `limit` runs that have any. */
export async function listRunAlbums(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<AlbumListing[]> {
  type Row = Pick<RunSummary, 'id' | 'scope' | 'startedAt'> & { title: string; coverId: string };
  const runs = await sql.all<Row>(
    `SELECT id, scope, mission_name AS title, started_at AS startedAt,
       (SELECT id FROM photos WHERE run_id = runs.id ORDER BY taken_at LIMIT 1) AS coverId
     FROM runs WHERE profile_id = ? AND coverId IS NOT NULL
     ORDER BY started_at DESC, rowid DESC LIMIT ?`,
    [profileId, limit],
  );
  const covers = await coversById(sql, runs);
  return [
    ...(await looseAlbum(sql, profileId, 'manual')),
    ...(await looseAlbum(sql, profileId, 'references')),
    ...runs.map(({ id, scope, title, startedAt, coverId }): AlbumListing => {
      const detail = [SCOPE_WORDS[scope], formatDateTime(startedAt)].filter(Boolean).join(' · ');
      return { album: { kind: 'run', id }, title, detail, cover: covers.get(coverId) };
    }),
  ];
}

/** The latest photo of each capture, by the name of its mission. */
export async function listCaptureCovers(
  sql: SqlReader,
  profileId: string,
): Promise<{ photo: CapturedImage; missionName: string }[]> {
  // It hops along the index from one capture to the next, where GROUP BY would read every photo.
  const rows = await sql.all<{ missionName: string; coverId: string }>(
    `WITH RECURSIVE known (id) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT min(step_id) FROM photos WHERE profile_id = ? AND step_id > known.id)
       FROM known WHERE id IS NOT NULL
     )
     SELECT latest.id AS coverId, coalesce(missions.name, runs.mission_name, '') AS missionName
     FROM known CROSS JOIN photos AS latest ON latest.rowid = (
       SELECT rowid FROM photos WHERE profile_id = ? AND step_id = known.id AND ${AT_WAYPOINT}
       ORDER BY taken_at DESC LIMIT 1
     )
     LEFT JOIN missions ON missions.id = latest.mission_id
     LEFT JOIN runs ON runs.id = latest.run_id
     ORDER BY missionName COLLATE NOCASE, latest.mission_id, waypoint_number`,
    [profileId, profileId],
  );
  const covers = await coversById(sql, rows);
  return rows.flatMap(({ coverId, missionName }) => {
    const photo = covers.get(coverId);
    return photo ? { photo, missionName } : [];
  });
}
