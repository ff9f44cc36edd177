/* The one place where a robot, a runner and storage are wired together. */
import { watchBusy } from './busy';
import type { Device } from './device';
import { followUse } from './inUse';
import { openLastSeenMap } from './lastSeenMap';
import type { LocalSession } from './localSession';
import type { RunnerLink } from './onboard/runnerLink';
import type { Reopen, Sync } from './onboard/sync/sync';
import { wireRuns } from './onboard/wireRuns';
import { pendingMotionWriter } from './pendingMotion';
import type { RunHost } from './runHost';
import { removeStrayMapFiles } from './savedMaps';
import { createScheduler, type Scheduler } from './unattended/scheduler';
import { withdrawConsentOnDisarm } from './unattended/startUnattended';
import { keepVelocityKind } from './velocityKind';
import { watchMaps } from './watchMaps';
import { logError } from '../base/diagnostics';
import { createPhotographer } from '../capture/createPhotographer';
import { createRouteChecker } from '../mission/preflight/routeCheck';
import { createRunner } from '../mission/runner/runner';
import type { RobotProfile } from '../model/profile';
import { createRobot } from '../robot/createRobot';
import { watchHealth } from '../robot/health/watchHealth';
import type { PendingMotion } from '../robot/motion/pendingMotion';
import type { SharedLink } from '../robot/sharedLink';
import { createDemoRobot } from '../sim/demo';

/** The robot in use, connected or not, and what works with it. */
export interface Session extends LocalSession {
  /** What screens see of runs and schedules, and how they command them, wherever those are. */
  runs: RunHost;
  runnerLink: RunnerLink;
  sync: Sync;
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
  const local: LocalSession = {
    profile,
    storage,
    robot,
    photographer,
    runner,
    routes,
    map: lastSeenMap.shown,
    keptMapName: lastSeenMap.keptAs,
    maps,
    busy,
    health,
    countdown: runner.countdown,
  };
  const scheduler = createScheduler(local, device);
  const hosts = wireRuns(device, { ...local, scheduler }, reopen);
  const session: Session = {
    ...local,
    runs: hosts.runs,
    runnerLink: hosts.runnerLink,
    sync: hosts.sync,
    scheduler,
    close,
  };
  hosts.sync.arrivalCount.subscribe(photographer.catchUp);
  followUse(session);
  withdrawConsentOnDisarm(scheduler.entries, runner);
  return session;
}
