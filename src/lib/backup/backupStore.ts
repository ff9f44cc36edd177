import type { Backup } from './backupFormat';
import { copyReferences } from '../capture/copyReferences';
import { listBookmarks, putBookmark, putHome, relinkWaypoints } from '../db/bookmarks';
import { IN_LIST, type SqlReader, type SqlWriter } from '../db/database';
import { copyKnownMaps } from '../db/knownMaps';
import { listMissions, putMission } from '../db/missions';
import { listProfiles, putProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import { checksum } from '../merge/versions';
import { copyName } from '../model/freeName';
import type { MissionStep } from '../model/mission';
import type { ProfileSettings, RobotProfile } from '../model/profile';

const CHANGES = ['profiles', 'bookmarks', 'missions'] as const;

interface Identified extends Backup {
  profileId: string;
  missions: (Backup['missions'][number] & { id: string })[];
}

async function gatherBackup(sql: SqlReader, profile: RobotProfile): Promise<Identified> {
  const { id: profileId, isDemo, lastUsedAt: _lastUsedAt, ...settings } = profile;
  const bookmarks = await listBookmarks(sql, profileId);
  const missions = await listMissions(sql, profileId);
  return {
    profileId,
    isDemo,
    profile: settings,
    bookmarks: bookmarks.map(({ profileId: _profileId, createdAt: _createdAt, ...rest }) => rest),
    missions: missions.map(({ profileId: _profileId, updatedAt: _updatedAt, ...rest }) => rest),
  };
}

/** `idFor` gets each id that there is, or a mission's name in place of its own. */
function withIds(backup: Backup, profileId: string, idFor: (old: string) => string): Identified {
  const bookmarkIds = new Map(backup.bookmarks.map(({ id }) => [id, idFor(id)]));
  const renamed = (step: MissionStep): MissionStep => ({
    ...step,
    id: idFor(step.id),
    ...(step.type === 'waypoint' && { bookmarkId: bookmarkIds.get(step.bookmarkId ?? '') ?? null }),
  });
  return {
    ...backup,
    profileId,
    bookmarks: backup.bookmarks.map((bookmark) => ({
      ...bookmark,
      id: bookmarkIds.get(bookmark.id)!,
    })),
    missions: backup.missions.map((mission) => ({
      ...mission,
      id: idFor(mission.id ?? `mission-${checksum(mission.name)}`),
      steps: mission.steps.map(renamed),
    })),
  };
}

const madeProfileId = ({ name, host, port, namespace }: ProfileSettings): string =>
  `robot-${checksum(JSON.stringify([name, host, port, namespace]))}`;

/**
 * Ids that are missing or repeated are made from the file's content. So they are the same wherever
 * it is read, and the runs made from it elsewhere find their robot.
 */
export function identify(backup: Backup): Identified {
  const profileId = backup.profileId ?? madeProfileId(backup.profile);
  const uses = new Map<string, number>();
  return withIds(backup, profileId, (old) => {
    const isKept = backup.profileId !== undefined && !uses.has(old);
    const key = isKept ? old : `${checksum(profileId)}-${checksum(old)}`;
    const count = (uses.get(key) ?? 0) + 1;
    uses.set(key, count);
    return isKept ? old : `${key}-${count}`;
  });
}

const idsIn = ({ profileId, bookmarks, missions }: Identified): string[] => [
  profileId,
  ...[...bookmarks, ...missions, ...missions.flatMap(({ steps }) => steps)].map(({ id }) => id),
];

/**
 * For the results of a version 1 export, on the device that made it: from the ids that `identify`
 * gave its records elsewhere to their own. Empty for any other robot.
 */
export async function findOwnIds(sql: SqlReader, profileId: string): Promise<Map<string, string>> {
  const profiles = await listProfiles(sql);
  const [maker, twin] = profiles.filter((profile) => madeProfileId(profile) === profileId);
  if (!maker || twin || profiles.some(({ id }) => id === profileId)) return new Map();
  const own = await gatherBackup(sql, maker);
  const missions = own.missions.map((mission) => ({ ...mission, id: undefined }));
  const madeIds = idsIn(identify({ ...own, profileId: undefined, missions }));
  return new Map(idsIn(own).map((id, index) => [madeIds[index]!, id]));
}

async function hasTakenId(
  sql: SqlReader,
  { profileId, bookmarks, missions }: Identified,
): Promise<boolean> {
  const ids = [profileId, ...[...bookmarks, ...missions].map(({ id }) => id)];
  const taken = await sql.all(
    `SELECT id FROM (SELECT id FROM profiles UNION SELECT id FROM deleted_profiles
       UNION SELECT id FROM bookmarks UNION SELECT id FROM missions) WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return taken.length > 0;
}

export async function putBackup(
  sql: SqlWriter,
  backup: Identified,
  now: number,
): Promise<RobotProfile> {
  const { profileId, isDemo, bookmarks, missions } = backup;
  const profile = { ...backup.profile, id: profileId, isDemo, lastUsedAt: null };
  await putProfile(sql, profile);
  for (const bookmark of bookmarks)
    await putBookmark(sql, { ...bookmark, profileId, createdAt: now });
  const home = bookmarks.find((bookmark) => bookmark.home);
  await putHome(sql, profileId, home?.home ? { bookmarkId: home.id, role: home.home } : null);
  for (const mission of missions) await putMission(sql, { ...mission, profileId, updatedAt: now });
  await relinkWaypoints(sql, profileId);
  return profile;
}

/** The ids and the name under which it can stand beside all that is here. */
export async function asNewRobot(
  sql: SqlReader,
  backup: Backup,
  newId: () => string,
): Promise<Identified> {
  const own = identify(backup);
  const added = (await hasTakenId(sql, own)) ? withIds(own, newId(), newId) : own;
  const names = (await listProfiles(sql)).map((other) => other.name);
  return { ...added, profile: { ...backup.profile, name: copyName(backup.profile.name, names) } };
}

/** Copies its bookmarks, missions and references too, and not its saved maps or results. */
export async function duplicateProfile(
  storage: Storage,
  profile: RobotProfile,
): Promise<RobotProfile> {
  const { db, clock, newId } = storage;
  const original = await gatherBackup(db, profile);
  const copy = await asNewRobot(db, original, newId);
  const stored = await db.write(CHANGES, async (sql) => {
    const added = await putBackup(sql, copy, clock.now());
    await copyKnownMaps(sql, profile.id, added.id);
    return added;
  });
  for (const [index, { steps }] of original.missions.entries()) {
    const copied = { ...copy.missions[index]!, profileId: stored.id };
    await copyReferences(storage, { profileId: profile.id, steps }, copied);
  }
  return stored;
}
