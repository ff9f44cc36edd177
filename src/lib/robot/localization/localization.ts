import type { Odometry } from './odometry';
import type { Pose2D } from '../../base/geometry/pose';
import type { Live } from '../../base/live';

/** One standard deviation of the position, as an ellipse. */
export interface Uncertainty {
  majorM: number;
  minorM: number;
  angleRad: number;
}

export interface LivePose {
  kind: 'localized';
  pose: Pose2D;
  source: 'tf' | 'poseTopic';
}

export type PoseEstimate =
  | LivePose
  /**
   * `late`: poses arrive, but too long after the robot stood there. `lastPose` is where it was last
   * known, for drawing dimmed and for nothing else.
   */
  | { kind: 'notLocalized' | 'late'; reason: string; lastPose: Pose2D | null };

export interface Localization {
  /** In the map frame. Changes 10 times a second at most, and not while the robot stands still. */
  estimate: Live<PoseEstimate>;
  uncertainty: Live<Uncertainty | null>;
  /** Changes 10 times a second at most, and not while the robot stands still. */
  odometry: Live<Odometry>;
  /** A time on the robot's clock, in ms, no earlier than this call. Null where it is not known. */
  readRobotClock(signal?: AbortSignal): Promise<number | null>;
  /**
   * The newest stamp heard from the robot's odometry, laser or pose. Its clock has passed this, so
   * whatever bears an earlier stamp is old, also where `readRobotClock` cannot prove what is new.
   */
  latestStampMs(): number | null;
  /** The newest stamp as `estimate` last changed. What is older may be from another place. */
  movedAtStampMs(): number | null;
  /** The frames in TF that could be the robot's base, the likeliest first. */
  baseFrameOffers(): string[];
  /** `confirmed` once a pose near this one has come back. */
  setInitialPose(pose: Pose2D): Promise<'confirmed' | 'sent' | 'notSent'>;
}

export function poseOf(estimate: PoseEstimate): Pose2D | null {
  return estimate.kind === 'localized' ? estimate.pose : null;
}
