import { type Backup, readBackup, refuseOversizedBackup, writeBackup } from './backupFormat';
import { type IncomingFile, type OutgoingFile, safeFileName, wholeFile } from '../base/files';
import { listBookmarks, putBookmark } from '../db/bookmarks';
import type { SqlReader } from '../db/database';
import { listMissions, putMission } from '../db/missions';
import { listProfiles, putProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import type { Bookmark } from '../model/bookmark';
import { freeName } from '../model/freeName';
import type { MissionStep } from '../model/mission';
import type { RobotProfile } from '../model/profile';

async function gatherBackup(sql: SqlReader, profile: RobotProfile): Promise<Backup> {
  const { id: profileId, isDemo, lastUsedAt: _lastUsedAt, ...settings } = profile;
  const bookmarks = await listBookmarks(sql, profileId);
  const missions = await listMissions(sql, profileId);
  return {
    isDemo,
    profile: settings,
    bookmarks: bookmarks.map(({ id, label, icon, pose }) => ({ id, label, icon, pose })),
    missions: missions.map(({ name, loop, carryOnAfterLinkLoss, steps }) => ({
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

/** All or nothing, and every record gets a new id, so that nothing stored is overwritten. */
export function addProfileFrom(storage: Storage, backup: Backup): Promise<RobotProfile> {
  const { db, clock, newId } = storage;
  return db.write(['profiles', 'bookmarks', 'missions'], async (sql) => {
    const now = clock.now();
    const profileId = newId();
    const name = freeName(backup.profile.name, await listProfiles(sql));
    const { isDemo } = backup;
    const profile = { ...backup.profile, name, id: profileId, isDemo, lastUsedAt: null };
    await putProfile(sql, profile);

    const bookmarks = new Map<string, Bookmark>();
    for (const content of backup.bookmarks) {
      const bookmark = { ...content, id: newId(), profileId, createdAt: now };
      bookmarks.set(content.id, bookmark);
      await putBookmark(sql, bookmark);
    }
    for (const content of backup.missions) {
      const steps = content.steps.map((step) => ({ ...relink(step, bookmarks), id: newId() }));
      await putMission(sql, { ...content, steps, id: newId(), profileId, updatedAt: now });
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
