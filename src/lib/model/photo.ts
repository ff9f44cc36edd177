import type { Pose2D, PoseOffset } from '../base/geometry/pose';

/**
 * - `step`: a capture step's photo. Only this kind counts as its waypoint's photo.
 * - `notAtWaypoint`: a capture step's photo, taken after its waypoint was missed or left.
 * - `failure`: what the robot saw when a waypoint failed.
 * - `reference`: taken when the waypoint was taught.
 * - `manual`: taken with the capture button.
 */
export type PhotoKind = 'step' | 'notAtWaypoint' | 'failure' | 'reference' | 'manual';

export type PhotoFlag = 'offPose' | 'sameAsPrevious' | 'freshnessUnverified';

export interface PhotoWaypoint {
  /** The waypoint's step id. */
  id: string;
  number: number;
  label: string;
  taughtPose: Pose2D;
}

/** Where a photo belongs. */
export interface PhotoFiling {
  kind: PhotoKind;
  missionId: string | null;
  runId: string | null;
  /** Counts from 1. */
  lap: number | null;
  stepId: string | null;
  waypoint: PhotoWaypoint | null;
}

export interface PhotoReview {
  verdict: 'ok' | 'flagged' | null;
  /** A reading or a remark. */
  note: string;
}

export interface CapturedImage extends PhotoFiling, PhotoReview {
  id: string;
  profileId: string;
  /** Relative to the document folder, which can move on an iOS update. */
  filePath: string;
  thumbnailPath: string | null;
  format: 'jpeg' | 'png';
  byteCount: number;
  width: number;
  height: number;
  topic: string;
  pose: Pose2D | null;
  /** From the waypoint's taught pose. */
  offset: PoseOffset | null;
  flags: PhotoFlag[];
  takenAt: number;
}
