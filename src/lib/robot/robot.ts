import type { Connection } from './connection';
import type { Live } from '../base/live';
import type { Unsubscribe } from '../base/time/clock';
import type { RobotProfile } from '../model/profile';
import type { Camera } from './camera/camera';
import type { Discovery } from './discovery/discovery';
import type { Docking } from './docking/docking';
import type { Doze } from './doze';
import type { Layers } from './layers';
import type { Localization } from './localization/localization';
import type { MapFeed } from './map/mapFeed';
import type { Motion } from './motion/motion';
import type { PendingMotion } from './motion/pendingMotion';
import type { Planner } from './planner';
import type { Power } from './power/power';
import type { Sensors } from './sensors/sensors';
import type { Trouble } from './trouble';

/** One robot in the app's terms. It starts connecting when it is created. */
export interface Robot {
  profile: RobotProfile;
  connection: Connection;
  motion: Motion;
  localization: Localization;
  sensors: Sensors;
  power: Power;
  docking: Docking;
  discovery: Discovery;
  map: MapFeed;
  camera: Camera;
  planner: Planner;
  trouble: Trouble;
  layers: Layers;
  doze: Doze;
  /** Any topic, by its name within the namespace. At most ten messages a second arrive. */
  listen(topic: string, type: string | null, onMessage: (message: unknown) => void): Unsubscribe;
  isInForeground: Live<boolean>;
  /** Leaving the foreground zeroes the stick, and returning retries the link. */
  setInForeground(isInForeground: boolean): void;
  /** Stops what this app started, then closes every socket and timer. */
  close(): Promise<PendingMotion | null>;
}
