import { z } from 'zod';

import { type Database, putRow, type SqlReader, type SqlWriter } from './database';
import { listMissions, putMission } from './missions';
import { jsonColumn, parseRows } from './parseStored';
import { changeWaypoints, PLACE_KINDS } from './places';
import { type Bookmark, bookmarkContentSchema, followBookmarks } from '../model/bookmark';
import { measuredPoseSchema } from '../model/fields';
import { freeName } from '../model/freeName';
import { type HomeRole, homeRoleSchema } from '../model/home';

const rowSchema = bookmarkContentSchema.extend({
  id: z.string(),
  profileId: z.string(),
  pose: jsonColumn(measuredPoseSchema),
  home: jsonColumn(homeRoleSchema).nullable(),
  createdAt: z.number(),
});

/** A merge can bring a second Home. The older bookmark is Home, on every device. */
export async function listBookmarks(sql: SqlReader, profileId: string): Promise<Bookmark[]> {
  const query = `SELECT id, profile_id AS profileId, label, icon, pose, created_at AS createdAt,
      iif(id = (SELECT id FROM bookmarks WHERE profile_id = ? AND home IS NOT NULL
        ORDER BY created_at, id), home, NULL) AS home
    FROM bookmarks WHERE profile_id = ? ORDER BY created_at, rowid`;
  return parseRows('bookmark', rowSchema, await sql.all(query, [profileId, profileId]));
}

/** Null leaves the robot without a Home. */
export async function putHome(
  sql: SqlWriter,
  profileId: string,
  home: { bookmarkId: string; role: HomeRole } | null,
): Promise<void> {
  await sql.run('UPDATE bookmarks SET home = iif(id = ?, ?, NULL) WHERE profile_id = ?', [
    home && home.bookmarkId,
    home && JSON.stringify(home.role),
    profileId,
  ]);
}

/** Leaves it Home or not, as it was. */
export function putBookmark(sql: SqlWriter, bookmark: Bookmark): Promise<void> {
  const { id, profileId, label, icon, pose, createdAt } = bookmark;
  const fixed = { id, profile_id: profileId, created_at: createdAt };
  return putRow(sql, 'bookmarks', fixed, { label, icon, pose: JSON.stringify(pose) });
}

/** For missions and bookmarks that were stored apart. */
export async function relinkWaypoints(sql: SqlWriter, profileId: string): Promise<void> {
  const bookmarks = await listBookmarks(sql, profileId);
  for (const mission of await listMissions(sql, profileId)) {
    const steps = followBookmarks(mission.steps, bookmarks);
    if (JSON.stringify(steps) !== JSON.stringify(mission.steps))
      await putMission(sql, { ...mission, steps });
  }
}

/** Its waypoints move with it, and those that bore its label take the new one, which is made unique. */
export function saveBookmark(db: Database, wanted: Bookmark): Promise<Bookmark> {
  return db.write(PLACE_KINDS, async (sql) => {
    const all = await listBookmarks(sql, wanted.profileId);
    const before = all.find(({ id }) => id === wanted.id);
    const taken = all.filter((other) => other !== before).map(({ label }) => label);
    const bookmark = { ...wanted, label: freeName(wanted.label, taken) };
    await putBookmark(sql, bookmark);
    if (!before) return bookmark;
    await changeWaypoints(sql, bookmark.profileId, ({ bookmarkId, label }) =>
      bookmarkId === bookmark.id
        ? { pose: bookmark.pose, label: label === before.label ? bookmark.label : label }
        : null,
    );
    return bookmark;
  });
}

/** Its waypoints become fixed poses. */
export function deleteBookmark(db: Database, bookmark: Bookmark): Promise<void> {
  return db.write(['bookmarks', 'missions'], async (sql) => {
    if (bookmark.home) await putHome(sql, bookmark.profileId, null);
    await sql.run('DELETE FROM bookmarks WHERE id = ?', [bookmark.id]);
    await relinkWaypoints(sql, bookmark.profileId);
  });
}

/** One that can be read is left alone. */
export function deleteDamagedBookmark(db: Database, id: string): Promise<void> {
  return db.write(['bookmarks', 'missions'], async (sql) => {
    const query = 'SELECT profile_id AS profileId FROM bookmarks WHERE id = ?';
    const [row] = await sql.all<{ profileId: string }>(query, [id]);
    if (!row || (await listBookmarks(sql, row.profileId)).some((whole) => whole.id === id)) return;
    await sql.run('DELETE FROM bookmarks WHERE id = ?', [id]);
    await relinkWaypoints(sql, row.profileId);
  });
}
