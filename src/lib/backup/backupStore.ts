import { type Backup, readBackup, refuseOversizedBackup, writeBackup } from './backupFormat';
import { type IncomingFile, type OutgoingFile, safeFileName, wholeFile } from '../base/files';
import { listBookmarks, putBookmark } from '../db/bookmarks';
import { IN_LIST, type SqlReader } from '../db/database';
import { listMissions, putMission } from '../db/missions';
import { listProfiles, putProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import type { Bookmark } from '../model/bookmark';
import { copyName } from '../model/freeName';
import type { MissionStep } from '../model/mission';
import type { RobotProfile } from '../model/profile';

async function gatherBackup(sql: SqlReader, profile: RobotProfile): Promise<Backup> {
  const { id: profileId, isDemo, lastUsedAt: _lastUsedAt, ...settings } = profile;
  const bookmarks = await listBookmarks(sql, profileId);
  const missions = await listMissions(sql, profileId);
  return {
    profileId,
    isDemo,
    profile: settings,
    bookmarks: bookmarks.map(({ id, label, icon, pose }) => ({ id, label, icon, pose })),
    missions: missions.map(({ id, name, loop, carryOnAfterLinkLoss, steps }) => ({
      id,
      name,
      loop,
      carryOnAfterLinkLoss,
      steps,
    })),
  };
}

/** A waypoint whose bookmark is not in the backup keeps its pose, as when a bookmark is deleted. */
function relink(step: MissionStep, bookmarks: ReadonlyMap<string, Bookmark>): MissionStep {
  if (step.type !== 'waypoint' || step.bookmarkId === null) return step;
  const bookmark = bookmarks.get(step.bookmarkId);
  return { ...step, bookmarkId: bookmark?.id ?? null, pose: bookmark?.pose ?? step.pose };
}

/** Only a robot that is new here keeps its ids, and with them its runs' and photos' ties to it. */
async function canKeepIds(sql: SqlReader, backup: Backup): Promise<boolean> {
  const steps = backup.missions.flatMap((mission) => mission.steps);
  const ids = [
    backup.profileId,
    ...[...backup.bookmarks, ...backup.missions, ...steps].map(({ id }) => id),
  ];
  if (ids.includes(undefined) || new Set(ids).size < ids.length) return false;
  const taken = await sql.all(
    `SELECT id FROM (SELECT id FROM profiles UNION SELECT id FROM deleted_profiles
       UNION SELECT id FROM bookmarks UNION SELECT id FROM missions) WHERE id ${IN_LIST}`,
    [JSON.stringify(ids)],
  );
  return taken.length === 0;
}

/** All or nothing, and nothing stored is overwritten: a robot that is here already is copied. */
export function addProfileFrom(storage: Storage, backup: Backup): Promise<RobotProfile> {
  const { db, clock, newId } = storage;
  return db.write(['profiles', 'bookmarks', 'missions'], async (sql) => {
    const now = clock.now();
    const keepsIds = await canKeepIds(sql, backup);
    const idFor = (id?: string): string => (keepsIds && id) || newId();
    const profileId = idFor(backup.profileId);
    const name = copyName(
      backup.profile.name,
      (await listProfiles(sql)).map((other) => other.name),
    );
    const { isDemo } = backup;
    const profile = { ...backup.profile, name, id: profileId, isDemo, lastUsedAt: null };
    await putProfile(sql, profile);

    const bookmarks = new Map<string, Bookmark>();
    for (const content of backup.bookmarks) {
      const bookmark = { ...content, id: idFor(content.id), profileId, createdAt: now };
      bookmarks.set(content.id, bookmark);
      await putBookmark(sql, bookmark);
    }
    for (const content of backup.missions) {
      const id = idFor(content.id);
      const steps = content.steps.map((step) => ({
        ...relink(step, bookmarks),
        id: idFor(step.id),
      }));
      await putMission(sql, { ...content, steps, id, profileId, updatedAt: now });
    }
    return profile;
  });
}

/** Copies its bookmarks and missions too, and not its maps, runs or photos. */
export async function duplicateProfile(
  storage: Storage,
  profile: RobotProfile,
): Promise<RobotProfile> {
  return addProfileFrom(storage, await gatherBackup(storage.db, profile));
}

export async function exportProfile(sql: SqlReader, profile: RobotProfile): Promise<OutgoingFile> {
  const bytes = writeBackup(await gatherBackup(sql, profile));
  return wholeFile(`${safeFileName(profile.name)}.robot.json`, 'application/json', bytes);
}

export async function importProfile(storage: Storage, file: IncomingFile): Promise<RobotProfile> {
  refuseOversizedBackup(file.byteCount);
  return addProfileFrom(storage, readBackup(await file.read()));
}
