import type { MapIdentity } from '../model/knownMap';
import type { LivePose } from '../robot/localization/localization';
import type { Charge, Contact } from '../robot/power/powerState';

/** `unknown`: the wheels turn with no goal in sight, as they also do while the robot brakes. */
export type Driver = 'run' | 'operator' | 'externalGoal' | 'unknown';

/** The robot as it is seen at one moment. The rules of a run know nothing else of it. */
export interface Observation {
  isConnected: boolean;
  isOnScreen: boolean;
  /** A Stop or a cancel is not confirmed, or the link went while the robot moved. */
  isNotSeenToStop: boolean;
  driver: Driver | null;
  estimate: LivePose | null;
  isLocalizerLost: boolean;
  arrivalToleranceM: number;
  map: MapIdentity;
  charge: Charge;
  /** With the dock of the run's Home. */
  contact: Contact;
  /** What the robot has logged during its latest goal. */
  robotWarnings: readonly string[];
}
