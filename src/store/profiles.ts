import type { UseQueryResult } from '@tanstack/react-query';

import { putBookmark } from '@/lib/db/bookmarks';
import { putMission } from '@/lib/db/missions';
import { listProfiles, markProfileUsed, putProfile, saveProfile } from '@/lib/db/profiles';
import type { RobotProfile } from '@/lib/model/profile';
import { deleteProfile } from '@/lib/session/deleteProfile';
import { demoContent } from '@/lib/sim/demo';

import { sessionStore, switchSession } from './session';
import { storage, useStored } from './stored';
import { attempt } from './toasts';

export function useProfiles(): UseQueryResult<RobotProfile[]> {
  return useStored(['profiles'], ['profiles'], listProfiles);
}

function isInUse(profile: RobotProfile): boolean {
  return sessionStore.getState().session?.profile.id === profile.id;
}

export async function connectTo(profile: RobotProfile): Promise<void> {
  if (isInUse(profile)) sessionStore.getState().session?.robot.connection.retry();
  else await switchSession(profile);
  const { db, clock } = storage();
  // On a full disk the robot must still open.
  await attempt('note the time of use', () => markProfileUsed(db, profile.id, clock.now()));
}

/** The robot in use reconnects with its new settings. */
export async function storeProfile(profile: RobotProfile): Promise<void> {
  await saveProfile(storage().db, profile);
  if (isInUse(profile)) await switchSession(profile);
}

export async function removeProfile(profile: RobotProfile): Promise<void> {
  if (isInUse(profile)) await switchSession(null);
  await deleteProfile(storage(), profile.id);
}

export async function addDemo(): Promise<RobotProfile> {
  const { db, clock, newId } = storage();
  const { profile, bookmarks, mission } = demoContent(newId, clock.now());
  await db.write(['profiles', 'bookmarks', 'missions'], async (sql) => {
    await putProfile(sql, profile);
    for (const bookmark of bookmarks) await putBookmark(sql, bookmark);
    await putMission(sql, mission);
  });
  return profile;
}
