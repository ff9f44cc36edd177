import type { Pose2D } from '../base/geometry/pose';
import type { CapturedImage, PhotoFiling } from '../model/photo';
import type { CameraFrame } from '../robot/camera/camera';

export const MANUAL_FILING: PhotoFiling = {
  kind: 'manual',
  missionId: null,
  runId: null,
  lap: null,
  stepId: null,
  stepLabel: '',
  waypoint: null,
};

export type CapturePhase = 'settling' | 'waitingForFrame' | 'saving';

export interface CaptureRequest {
  filing: PhotoFiling;
  /** Empty means the profile's. */
  topic: string;
  /** How long the pose must have stopped changing. At 0 nothing is waited for. */
  settleSec: number;
  /** On top of the settle time. */
  timeoutSec: number;
  signal?: AbortSignal;
  onPhase?(phase: CapturePhase): void;
}

export type CaptureResult =
  | { kind: 'saved'; photo: CapturedImage }
  | { kind: 'failed'; code: 'noImage' | 'timeout' | 'storage'; message: string }
  | { kind: 'canceled' };

/** A frame in hand, and where the robot stood. */
export interface Shot {
  frame: CameraFrame;
  isVerifiedFresh: boolean;
  filing: PhotoFiling;
  pose: Pose2D | null;
}

/** Takes a fresh frame and keeps it: the file first, then its record. It never rejects. */
export interface Photographer {
  capture(request: CaptureRequest): Promise<CaptureResult>;
  keep(shot: Shot): Promise<CaptureResult>;
}
