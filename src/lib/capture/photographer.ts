import type { ReadingRules } from './instruments';
import type { Subjects } from './subjects';
import type { Pose2D } from '../base/geometry/pose';
import type { CapturedImage, PhotoFiling } from '../model/photo';
import type { TakenFrame } from '../robot/camera/cameraFrame';

export const MANUAL_FILING: PhotoFiling = {
  kind: 'manual',
  missionId: null,
  runId: null,
  lap: null,
  stepId: null,
  stepLabel: '',
  waypoint: null,
};

export type CapturePhase =
  'facing' | 'settling' | 'waitingForFrame' | 'checking' | 'retaking' | 'saving';

export interface CaptureRequest {
  filing: PhotoFiling;
  /** For a run's step. A photo from before this time was an earlier pass's, and does not serve. */
  passStartedAt?: number;
  /** For a step's photo, which is read where its instrument has been taught. */
  rules?: ReadingRules;
  /** Empty means the profile's. */
  topic: string;
  /** How long the robot must have stood still. At 0 nothing is waited for. */
  settleSec: number;
  /** On top of the settle time. */
  timeoutSec: number;
  signal?: AbortSignal;
  /** Points the camera first, outside the timeout. It must not reject. */
  aim?(): Promise<void>;
  onPhase?(phase: CapturePhase): void;
}

export type CaptureResult =
  | { kind: 'saved'; photo: CapturedImage }
  | { kind: 'failed'; code: 'noImage' | 'timeout' | 'storage'; message: string }
  | { kind: 'canceled' };

/** A frame in hand, and where the robot stood. */
export interface Sighting extends TakenFrame {
  filing: PhotoFiling;
  pose: Pose2D | null;
}

/** Takes a fresh frame and keeps it: the file first, then its record. It never rejects. */
export interface Photographer {
  capture(request: CaptureRequest): Promise<CaptureResult>;
  keep(sighting: Sighting): Promise<CaptureResult>;
  subjects: Subjects;
  /** For photos and references that came from another device. */
  catchUp(): void;
}
