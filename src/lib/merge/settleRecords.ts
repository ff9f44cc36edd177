/* What follows from several records together, once a merge has them all. */
import { readHeld } from './heldRecords';
import { digestOf } from './versions';
import { listBookmarks } from '../db/bookmarks';
import type { SqlWriter } from '../db/database';
import { listMissions, putMission } from '../db/missions';
import { listProfiles } from '../db/profiles';
import { asItReads, freeName, freeNameAmong } from '../model/freeName';

/** A waypoint whose bookmark is not here keeps its link, since the bookmark may yet come. */
export async function followMergedBookmarks(sql: SqlWriter, profileId: string): Promise<void> {
  const poses = new Map((await listBookmarks(sql, profileId)).map(({ id, pose }) => [id, pose]));
  for (const mission of await listMissions(sql, profileId)) {
    const steps = mission.steps.map((step) => {
      const pose = step.type === 'waypoint' && poses.get(step.bookmarkId ?? '');
      return pose ? { ...step, pose } : step;
    });
    if (JSON.stringify(steps) !== JSON.stringify(mission.steps))
      await putMission(sql, { ...mission, steps });
  }
}

const NAMED = [
  { table: 'bookmarks', column: 'label', order: 'created_at, id' },
  { table: 'missions', column: 'name', order: 'id' },
  { table: 'maps', column: 'name', order: 'created_at, id' },
];

/** Every device numbers the same one of two records that got one name, so they stay agreed. */
export async function numberTwins(sql: SqlWriter, profileId: string): Promise<void> {
  for (const { table, column, order } of NAMED) {
    const records = await sql.all<{ id: string; name: string }>(
      `SELECT id, ${column} AS name FROM ${table} WHERE profile_id = ? ORDER BY ${order}`,
      [profileId],
    );
    const names = records.map(({ name }) => name);
    const seen = new Set<string>();
    for (const { id, name } of records) {
      const isTwin = seen.has(asItReads(name));
      seen.add(asItReads(name));
      if (!isTwin) continue;
      const numbered = freeName(name, names);
      names.push(numbered);
      await sql.run(`UPDATE ${table} SET ${column} = ? WHERE id = ?`, [numbered, id]);
    }
  }
}

/** Its namesake is on this device alone, so the number does not count as a change to the robot. */
export async function numberRobot(sql: SqlWriter, profileId: string): Promise<void> {
  const profiles = await listProfiles(sql);
  const profile = profiles.find(({ id }) => id === profileId);
  const name = profile && freeNameAmong(profiles, profile);
  if (!name || name === profile.name) return;
  await sql.run(`UPDATE profiles SET settings = json_set(settings, '$.name', ?) WHERE id = ?`, [
    name,
    profileId,
  ]);
  const [held] = await readHeld(sql, 'profiles', [profileId]);
  await sql.run(`UPDATE record_versions SET digest = ? WHERE table_name = 'profiles' AND id = ?`, [
    digestOf('profiles', held!.shown!.row),
    profileId,
  ]);
}
