import type { CapturedImage, PhotoFiling } from '../model/photo';

export type CapturePhase = 'settling' | 'waitingForFrame' | 'saving';

export interface CaptureRequest {
  filing: PhotoFiling;
  /** Empty means the profile's. */
  topic: string;
  /** How long the pose must have stopped changing. At 0 nothing is waited for. */
  settleSec: number;
  timeoutSec: number;
  signal?: AbortSignal;
  onPhase?(phase: CapturePhase): void;
}

export type CaptureResult =
  | { kind: 'saved'; photo: CapturedImage }
  | { kind: 'failed'; code: 'noImage' | 'timeout' | 'storage'; message: string }
  | { kind: 'canceled' };

/** Takes a fresh frame and keeps it: the file first, then its record. It never rejects. */
export interface Photographer {
  capture(request: CaptureRequest): Promise<CaptureResult>;
}
