import type { Clock } from '../base/time/clock';
import type { RobotLink } from '../link/robotLink';
import type { RobotProfile } from '../model/profile';

/** What each part of a robot is built from. */
export interface PartContext {
  profile: RobotProfile;
  link: RobotLink;
  clock: Clock;
  /** Aborts when the robot closes. Each part then ends its timers and subscriptions. */
  closed: AbortSignal;
}
