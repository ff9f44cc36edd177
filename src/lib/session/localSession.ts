import type { Busy } from './busy';
import type { ShownMap } from './lastSeenMap';
import type { SessionMaps } from './watchMaps';
import type { Live } from '../base/live';
import type { Photographer } from '../capture/photographer';
import type { Storage } from '../db/storage';
import type { RouteChecker } from '../mission/preflight/routeCheck';
import type { Countdown } from '../mission/runner/countdown';
import type { Runner } from '../mission/runner/runner';
import type { RobotProfile } from '../model/profile';
import type { HealthWatch } from '../robot/health/watchHealth';
import type { Robot } from '../robot/robot';

/** The part of a session that runs a mission on this device. Schedules and hosts are built on it. */
export interface LocalSession {
  profile: RobotProfile;
  storage: Storage;
  robot: Robot;
  photographer: Photographer;
  runner: Runner;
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
}
