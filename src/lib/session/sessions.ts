import { removeOrphanedProfileFiles } from './deleteProfile';
import type { Device, KeyValues } from './device';
import { reopenAs } from './onboard/adoptRobot';
import { isSameRobot, readPendingMotion } from './pendingMotion';
import { isSameBridge, prepareLink } from './prepareLink';
import { createSession, type Session } from './session';
import { undoUnfinishedImport } from '../backup/incomingFiles';
import { logError } from '../base/diagnostics';
import { createLive, type Live } from '../base/live';
import { createSerialQueue } from '../base/time/serialQueue';
import { sleep } from '../base/time/waiting';
import { reconcilePhotos } from '../capture/reconcile';
import { findProfile } from '../db/profiles';
import type { Storage } from '../db/storage';
import { stampChanges } from '../merge/stampChanges';
import type { RobotProfile } from '../model/profile';
import type { SharedLink } from '../robot/sharedLink';

/** One session at a time, over the life of the app. */
export interface Sessions {
  storage: Storage;
  keyValues: KeyValues;
  current: Live<Session | null>;
  /** Stops what this app started on the robot in use, without a question. `profiles.ts` asks. */
  switchTo(profile: RobotProfile | null): Promise<void>;
}

const UPKEEP_PERIOD_MS = 3000;

async function finishInterruptedWrites(storage: Storage): Promise<void> {
  try {
    await undoUnfinishedImport(storage);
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
  /** It outlives a session where the next has the same address, since leaving can hang a bridge. */
  let link: SharedLink | null = null;

  async function leave(): Promise<void> {
    await current.getState()?.close();
    await link?.close();
    link = null;
    current.set(null);
  }

  async function open(profile: RobotProfile): Promise<void> {
    const left = current.getState();
    // Read first, so that there is no wait between two sessions in which Stop would reach neither.
    const stored = await readPendingMotion(device.keyValues, profile);
    const dialLink = profile.isDemo ? null : await prepareLink({ ...device, clock }, profile);
    const leftPending = (await left?.close()) ?? null;
    if (left && isSameBridge(left.profile, profile)) link?.attach();
    else {
      await link?.close();
      link = dialLink?.() ?? null;
    }
    const pending = left && isSameRobot(left.profile, profile) ? leftPending : stored;
    current.set(createSession(device, profile, pending, link, reopen));
  }

  const switchTo = (profile: RobotProfile | null): Promise<void> =>
    enqueue(() => (profile ? open(profile) : leave()));

  const reopen = (profileId: string): Promise<void> =>
    reopenAs(device, current.getState()!.profile, profileId, switchTo);

  const sessions = { storage, keyValues: device.keyValues, current, switchTo };

  await finishInterruptedWrites(storage);
  // What an older release stored gets its first version before anybody edits it.
  stampChanges(db, () => sleep(clock, 0)).catch((error: unknown) =>
    logError('storage', 'note the changes', error),
  );
  await switchTo(lastProfileId === null ? null : await findProfile(db, lastProfileId));
  // Upkeep shares its thread with velocity and Stop, so it waits until the robot is at rest.
  clock.every(UPKEEP_PERIOD_MS, () => {
    if (current.getState()?.busy.getState()) return;
    db.tidy().catch((error: unknown) => logError('storage', 'tidy the stored data', error));
  });
  return sessions;
}
