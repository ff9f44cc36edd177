export interface CameraFrame {
  topic: string;
  /** By its signature, whatever the message says. */
  format: 'jpeg' | 'png';
  /** The camera's own bytes, as the bridge sent them. */
  base64: string;
  /** On the robot's clock. Null where the stamp is zero. */
  stampMs: number | null;
}

export interface CameraState {
  frame: CameraFrame | null;
  framesPerSec: number;
  /** Why there is no frame, or why this one is old. */
  notice: string | null;
}

export interface TakenFrame {
  frame: CameraFrame;
  isVerifiedFresh: boolean;
  /** The camera sent the very same one while the robot was elsewhere. */
  isFrozen: boolean;
}

export type FreshFrame = ({ kind: 'frame' } & TakenFrame) | { kind: 'none'; message: string };
