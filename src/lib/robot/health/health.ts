import type { GridInfo } from '../../map/grid';
import type { ProfileSettings, RobotProfile } from '../../model/profile';
import type { VelocityKind } from '../../ros/velocity';
import type { CameraState } from '../camera/cameraFrame';
import type { Connection, ConnectionStatus } from '../connection';
import type { Catalog } from '../discovery/catalog';
import type { LifecycleState, MappingMode } from '../discovery/discovery';
import type { PoseEstimate } from '../localization/localization';
import type { StickRoute } from '../motion/motion';
import type { PowerState } from '../power/powerState';

/** All that the connection check goes by. Null means that it is not known. */
export interface HealthFacts {
  profile: RobotProfile;
  status: ConnectionStatus;
  linkFault: ReturnType<Connection['fault']['getState']>;
  /** Connected a moment ago, so what has not come yet is not missing. */
  isSettling: boolean;
  roundTripMs: number | null;
  catalog: Catalog;
  mappingMode: MappingMode | null;
  grid: GridInfo | null;
  mapFault: string | null;
  estimate: PoseEstimate;
  baseFrameOffers: readonly string[];
  isLaserHeard: boolean;
  isOdometryHeard: boolean;
  unplacedLaserFrame: string | null;
  camera: CameraState;
  power: PowerState;
  isCameraPublished: boolean | null;
  navigatorState: LifecycleState;
  isVelocityHeard: boolean | null;
  velocityKind: VelocityKind;
  stickRoute: StickRoute | null;
}

/** A change to the profile that one tap saves. */
export interface ProfileFix {
  label: string;
  changes: Partial<ProfileSettings>;
}

export interface Verdict {
  state: 'fine' | 'unknown' | 'fault';
  finding: string;
  advice?: string;
  /** To run on the robot. */
  command?: string;
  fixes?: ProfileFix[];
  /** What the app can do about it. */
  remedy?: 'setPose' | 'restartNav2' | 'bridgeChanged';
}

export type HealthItem =
  'bridge' | 'map' | 'localization' | 'laser' | 'camera' | 'navigation' | 'velocity' | 'battery';

export interface HealthLine extends Verdict {
  item: HealthItem;
  title: string;
}

export interface HealthReport {
  isSettling: boolean;
  lines: HealthLine[];
  /** Where nothing is heard under the profile's namespace, and the robot's names are under another. */
  namespaceFixes: ProfileFix[];
  /** Neither the robot nor its profile has named the velocity type, and a wrong one moves nothing. */
  isVelocityGuessed: boolean;
  /** Null where the robot is seen to have a controller that stops by itself. */
  timeoutWarning: string | null;
}
