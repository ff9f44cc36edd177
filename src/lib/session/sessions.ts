import { removeOrphanedProfileFiles } from './deleteProfile';
import { type Device, openSession, type Session } from './session';
import { logError } from '../base/diagnostics';
import { createLive, type Live } from '../base/live';
import { createSerialQueue } from '../base/time/serialQueue';
import { reconcilePhotos } from '../capture/reconcile';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import type { RobotProfile } from '../model/profile';

/** One session at a time, over the life of the app. */
export interface Sessions {
  storage: Storage;
  current: Live<Session | null>;
  /** Stops what this app started on the robot in use, without a question. `profiles.ts` asks. */
  switchTo(profile: RobotProfile | null): Promise<void>;
}

const UPKEEP_PERIOD_MS = 3000;

async function finishInterruptedWrites(storage: Storage): Promise<void> {
  try {
    await removeOrphanedProfileFiles(storage);
    await reconcilePhotos(storage);
  } catch (error) {
    logError('storage', 'check the stored files', error);
  }
}

/** Tidies what a kill left behind, and reconnects to the last robot. */
export async function openSessions(
  device: Device,
  lastProfileId: string | null,
): Promise<Sessions> {
  const { storage } = device;
  const { db, clock } = storage;
  const current = createLive<Session | null>(null);
  const enqueue = createSerialQueue();
  const switchTo = (profile: RobotProfile | null): Promise<void> =>
    enqueue(async () => {
      const left = current.getState();
      const owed = await left?.close();
      const pending = left?.profile.id === profile?.id ? owed : undefined;
      current.set(profile && (await openSession(device, profile, pending)));
    });

  await finishInterruptedWrites(storage);
  await switchTo(lastProfileId === null ? null : await findProfile(db, lastProfileId));
  // Upkeep shares its thread with velocity and Stop, so it waits until the robot is at rest.
  clock.every(UPKEEP_PERIOD_MS, () => {
    if (current.getState()?.busy.getState()) return;
    db.tidy().catch((error: unknown) => logError('storage', 'tidy the stored data', error));
  });
  return { storage, current, switchTo };
}
