import { distanceM, nearestTo, type Point, type Shift } from '../base/geometry/pose';
import { formatDistance } from '../base/text';

const LEAST_APART_M = 1;
/** What a fingertip and SLAM together can miss by. Beyond it, they are not the same two things. */
const MISMATCH = { leastM: 0.4, share: 0.05 };

export type Landmarks = readonly [Point, Point];

export type LandmarkMatch =
  { kind: 'matched'; shift: Shift } | { kind: 'refused'; message: string };

/** Once there are two, another corrects the nearer. */
export function withLandmark(landmarks: readonly Point[], { x, y }: Point): Point[] {
  if (landmarks.length < 2) return [...landmarks, { x, y }];
  const corrected = nearestTo({ x, y }, landmarks, (landmark) => landmark);
  return landmarks.map((landmark) => (landmark === corrected ? { x, y } : landmark));
}

function poseOf([first, second]: Landmarks): Shift['from'] {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    theta: Math.atan2(second.y - first.y, second.x - first.x),
  };
}

/** Maps differ by a shift and a turn, never by scale, so the two distances check each other. */
export function matchLandmarks(before: Landmarks, now: Landmarks): LandmarkMatch {
  const [beforeM, nowM] = [distanceM(...before), distanceM(...now)];
  if (Math.min(beforeM, nowM) < LEAST_APART_M) {
    return { kind: 'refused', message: 'Choose landmarks that are further apart.' };
  }
  if (Math.abs(beforeM - nowM) > Math.max(MISMATCH.leastM, beforeM * MISMATCH.share)) {
    const message = `They are ${formatDistance(beforeM)} apart on the old map, but ${formatDistance(nowM)} on this one. Tap again to correct one.`;
    return { kind: 'refused', message };
  }
  return { kind: 'matched', shift: { from: poseOf(before), to: poseOf(now) } };
}
