/* The runner on the robot's computer: the app's own sessions, with the robot's records and no screen. */
import { serveOnboard } from './serve';
import { bulkMethods } from './sync/bulkMethods';
import { addressOf, type OwnAddress } from './sync/ownAddress';
import { logError } from '../../base/diagnostics';
import { createSerialQueue } from '../../base/time/serialQueue';
import { waitUntil } from '../../base/time/waiting';
import { listCopiedPhotoIds } from '../../db/copiedPhotos';
import { findProfile, saveProfile } from '../../db/profiles';
import { type RobotProfile, STOCK_NAV2_SETTINGS } from '../../model/profile';
import { deleteProfile } from '../deleteProfile';
import type { Device } from '../device';
import { prunePhotoFiles } from '../prunePhotos';
import type { Session } from '../session';
import { openSessions, type Sessions } from '../sessions';
import { unfinishedRun } from '../startRun';
import type { ScheduleEntry } from '../unattended/scheduleStore';

const ROBOT_KEY = 'robot id';
/** Stands in for the robot until a phone has joined and sent its settings. */
const UNJOINED_ID = 'unjoined';
/** For the pose and the map to be heard again, before a preflight can be asked for. */
const SETTLE_MS = 3000;

/** From before a start's countdown until its run has begun, or it has been given up. */
const isOwed = ({ owedAt }: ScheduleEntry): boolean => owedAt !== null;

export interface OpenRunner {
  sessions: Sessions;
  /** Removes photo files that a phone has stored, until the rest fit. False where that is not enough. */
  prune(mostBytes: number): Promise<boolean>;
  /** Stops what it has started. Its schedules stay armed for the next time. */
  close(): Promise<void>;
}

/** `watch` is called before the first session opens, and so misses nothing of it. */
export async function openRunner(
  own: Device,
  address: OwnAddress,
  watch?: (sessions: Sessions) => void,
): Promise<OpenRunner> {
  const device = { ...own, isOnboard: true };
  const { storage, keyValues } = device;
  const { db, clock } = storage;
  const sessions = await openSessions(device, null);
  watch?.(sessions);
  const session = (): Session => sessions.current.getState()!;
  const inTurn = createSerialQueue();
  let robotId = await keyValues.getItem(ROBOT_KEY);
  let isClosed = false;

  async function storedProfile(): Promise<RobotProfile> {
    const blank = {
      ...STOCK_NAV2_SETTINGS,
      name: 'New robot',
      id: UNJOINED_ID,
      isDemo: false,
      lastUsedAt: null,
    };
    const stored =
      (await findProfile(db, robotId ?? UNJOINED_ID)) ??
      (await saveProfile(db, { ...blank, ...addressOf(address) }));
    return { ...stored, ...addressOf(address), isDemo: false, lastUsedAt: null };
  }

  /** New settings wait for the run that is under way, or about to be. */
  async function followSettings(): Promise<void> {
    const [now, profile] = [sessions.current.getState(), await storedProfile()];
    const isInUse =
      now && (unfinishedRun(now) !== null || now.scheduler.entries.getState().some(isOwed));
    if (isClosed || isInUse || JSON.stringify(now?.profile) === JSON.stringify(profile)) return;
    await sessions.switchTo(profile);
    session().runs.view.subscribe(
      (view) => view?.outline.summary.endedAt && void takeUp().catch(log),
    );
    session().scheduler.entries.subscribe(
      (_entries, before) => before.some(isOwed) && void takeUp().catch(log),
    );
    if (profile.id !== UNJOINED_ID && (await findProfile(db, UNJOINED_ID)))
      await deleteProfile(storage, UNJOINED_ID);
    const { robot, map } = session();
    const isSettled = (): boolean =>
      robot.localization.estimate.getState().kind === 'localized' && map.getState().isLive;
    if (now) await waitUntil(clock, { timeoutMs: SETTLE_MS }, isSettled);
  }

  const log = (error: unknown): void => logError('app', 'take up the robot’s settings', error);
  const takeUp = (): Promise<void> => inTurn(followSettings);

  async function robotIdOr(offered?: string): Promise<string> {
    if (robotId === null && offered !== undefined)
      await keyValues.setItem(ROBOT_KEY, (robotId = offered));
    if (robotId === null) throw new Error('No phone has joined this runner yet.');
    return robotId;
  }

  await takeUp();
  const served = await serveOnboard(
    sessions,
    device,
    bulkMethods({ storage, address, robotId: robotIdOr, takeUp }),
  );
  return {
    sessions,
    async prune(mostBytes) {
      const copied = new Set(await listCopiedPhotoIds(db));
      return prunePhotoFiles(storage, session().profile.id, mostBytes, ({ id }) => copied.has(id));
    },
    async close() {
      isClosed = true;
      served.close();
      await inTurn(() => sessions.switchTo(null));
    },
  };
}
