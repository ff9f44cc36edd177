/* The one place where a robot, a runner and storage are wired together. */
import { type Busy, watchBusy } from './busy';
import { followUse } from './inUse';
import { openLastSeenMap, type ShownMap } from './lastSeenMap';
import type { RunnerLink } from './onboard/runnerLink';
import type { Reopen, Sync } from './onboard/sync/sync';
import { wireRuns } from './onboard/wireRuns';
import { pendingMotionWriter } from './pendingMotion';
import type { RunHost } from './runHost';
import { removeStrayMapFiles } from './savedMaps';
import { createScheduler, type Scheduler } from './unattended/scheduler';
import { withdrawConsentOnDisarm } from './unattended/startUnattended';
import { keepVelocityKind } from './velocityKind';
import { type SessionMaps, watchMaps } from './watchMaps';
import { logError } from '../base/diagnostics';
import type { Live } from '../base/live';
import type { Dial } from '../base/socket';
import { createPhotographer } from '../capture/createPhotographer';
import type { Imaging } from '../capture/imaging';
import type { Photographer } from '../capture/photographer';
import type { Storage } from '../db/storage';
import { createRouteChecker, type RouteChecker } from '../mission/preflight/routeCheck';
import type { Countdown } from '../mission/runner/countdown';
import { createRunner, type Runner } from '../mission/runner/runner';
import type { RobotProfile } from '../model/profile';
import { createRobot } from '../robot/createRobot';
import { type HealthWatch, watchHealth } from '../robot/health/watchHealth';
import type { PendingMotion } from '../robot/motion/pendingMotion';
import type { Robot } from '../robot/robot';
import type { SharedLink } from '../robot/sharedLink';
import { createDemoRobot } from '../sim/demo';

export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What a phone, a browser or a Node program supplies. The clock comes with `storage`. */
export interface Device {
  storage: Storage;
  /** For what must be kept even where the database cannot be written. */
  keyValues: KeyValues;
  dial: Dial;
  imaging: Imaging;
  /**
   * The robot's own computer. It often keeps UTC, so each schedule goes by the zone in which it was
   * set. It is always at the same robot, so closing a session disarms none.
   */
  isOnboard?: boolean;
}

/** The robot in use, connected or not, and what works with it. */
export interface Session {
  profile: RobotProfile;
  storage: Storage;
  robot: Robot;
  photographer: Photographer;
  runner: Runner;
  /** What screens see of runs and schedules, and how they command them, wherever those are. */
  runs: RunHost;
  runnerLink: RunnerLink;
  sync: Sync;
  routes: RouteChecker;
  /** The robot's live map, else the last one seen. */
  map: Live<ShownMap>;
  /** The name under which the latest map that a different one replaced was saved. */
  keptMapName: Live<string | null>;
  /** Which map `map` is, and so which places hold on it. */
  maps: SessionMaps;
  busy: Live<Busy | null>;
  health: HealthWatch;
  countdown: Countdown;
  scheduler: Scheduler;
  /** Stops what this app started, and closes every socket and timer. */
  close(): Promise<PendingMotion | null>;
}

/** Connects, and takes up what an earlier session left `pending` at this address. */
export function createSession(
  device: Device,
  profile: RobotProfile,
  pending: PendingMotion | null,
  sharedLink: SharedLink | null,
  reopen: Reopen,
): Session {
  const { storage, imaging } = device;
  const { clock } = storage;
  const demo = profile.isDemo ? createDemoRobot(clock) : null;
  const robot = createRobot({
    profile,
    dial: demo?.dial ?? device.dial,
    clock,
    sharedLink,
    pending,
  });
  const keepPending = pendingMotionWriter(device.keyValues, profile);
  const stopKeeping = robot.motion.pending.subscribe((next) => void keepPending(next));
  void keepPending(robot.motion.pending.getState());
  keepVelocityKind(device.keyValues, robot);
  const photographer = createPhotographer({ robot, storage, imaging });
  const lastSeenMap = openLastSeenMap(storage, profile.id, robot.map, robot.motion.velocity);
  const maps = watchMaps(storage, profile.id, lastSeenMap.shown);
  const runner = createRunner({ robot, storage, photographer, maps });
  const routes = createRouteChecker(robot);
  const health = watchHealth(robot, clock);
  // A phone may end the app at any moment once it has left the screen.
  robot.isInForeground.subscribe(lastSeenMap.flush);
  removeStrayMapFiles(storage, profile.id).catch((error: unknown) =>
    logError('storage', 'tidy the saved maps', error),
  );

  async function close(): Promise<PendingMotion | null> {
    lastSeenMap.close();
    maps.close();
    photographer.subjects.close();
    health.close();
    const disarmed = scheduler.close();
    // Side by side, so that stopping the robot does not wait for storage.
    const [, left] = await Promise.all([runner.close(), robot.close(), disarmed]);
    hosts.close();
    demo?.close();
    stopKeeping();
    await keepPending(left);
    return left;
  }

  const busy = watchBusy(robot.motion, runner);
  const scheduler = createScheduler({ robot, storage, profile }, device, () => session);
  const hosts = wireRuns(device, { robot, runner, routes, scheduler, busy, reopen }, () => session);
  const session: Session = {
    profile,
    storage,
    robot,
    photographer,
    runner,
    runs: hosts.runs,
    runnerLink: hosts.runnerLink,
    sync: hosts.sync,
    routes,
    map: lastSeenMap.shown,
    keptMapName: lastSeenMap.keptAs,
    maps,
    busy,
    health,
    countdown: runner.countdown,
    scheduler,
    close,
  };
  hosts.sync.arrivalCount.subscribe(photographer.catchUp);
  followUse(session);
  withdrawConsentOnDisarm(session);
  return session;
}
