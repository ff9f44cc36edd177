import type { CameraFrame } from './cameraFrame';
import type { Pose2D } from '../../base/geometry/pose';
import { hasMoved, type Localization, poseOf } from '../localization/localization';

/** A simulated camera repeats itself while the robot stands, but none can over such a move. */
const SEEN_MOVE = { distanceM: 0.2, turnRad: 0.15 };

/** What each topic's frames have shown of its camera, across subscriptions. */
export interface FrameMemory {
  note(frame: CameraFrame, isFirstOfSubscription: boolean): void;
  /** The topic's last frame is, byte for byte, one that came while the robot was elsewhere. */
  isFrozen(topic: string): boolean;
  /** The camera was watched after its last frame, and sent no other. */
  noteSilence(topic: string): void;
  /** Whether it has been seen to run or to stop, and so does not just answer each subscriber once. */
  isStream(topic: string): boolean;
}

interface Remembered {
  base64: string;
  firstSeenFrom: Pose2D | null;
  isFrozen: boolean;
  isStream: boolean;
}

export function createFrameMemory({ odometry, estimate }: Localization): FrameMemory {
  const topics = new Map<string, Remembered>();

  /** Odometry comes first, since the estimate jumps when a pose is set. */
  function whereabouts(): Pose2D | null {
    const heard = odometry.getState();
    return heard.kind === 'unheard' ? poseOf(estimate.getState()) : heard.pose;
  }

  return {
    note({ topic, base64 }, isFirstOfSubscription) {
      const last = topics.get(topic);
      const here = whereabouts();
      if (last?.base64 !== base64) {
        topics.set(topic, { base64, firstSeenFrom: here, isFrozen: false, isStream: !!last });
        return;
      }
      const from = (last.firstSeenFrom ??= here);
      if (here && from?.frame === here.frame) last.isFrozen ||= hasMoved(SEEN_MOVE, from, here);
      last.isStream ||= !isFirstOfSubscription;
    },
    isFrozen: (topic) => topics.get(topic)?.isFrozen ?? false,
    noteSilence(topic) {
      const last = topics.get(topic);
      if (last) last.isStream = true;
    },
    isStream: (topic) => topics.get(topic)?.isStream ?? false,
  };
}
