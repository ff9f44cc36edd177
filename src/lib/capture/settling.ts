import { offsetBetween, type Pose2D } from '../base/geometry/pose';
import type { Live } from '../base/live';
import type { Clock } from '../base/time/clock';
import { firstValue } from '../base/time/waiting';
import { type PoseEstimate, poseOf } from '../robot/localization/localization';

/** A localizer's estimate wanders this much under a robot that stands still. */
const JITTER = { distanceM: 0.02, turnRad: 0.02 };

function hasMoved(from: Pose2D, to: Pose2D): boolean {
  const { distanceM, turnRad } = offsetBetween(from, to);
  return distanceM > JITTER.distanceM || turnRad > JITTER.turnRad;
}

/** True once no movement has been seen for `stillMs`, which with no pose is a plain wait. */
export async function untilStill(
  clock: Clock,
  estimate: Live<PoseEstimate>,
  stillMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  const isStill = await firstValue<true>(clock, { signal }, (report) => {
    let anchor = poseOf(estimate.getState());
    let cancelWait = clock.after(stillMs, () => report(true));
    const unsubscribe = estimate.subscribe((next) => {
      const pose = poseOf(next);
      if (!pose || (anchor && !hasMoved(anchor, pose))) return;
      anchor = pose;
      cancelWait();
      cancelWait = clock.after(stillMs, () => report(true));
    });
    return () => {
      unsubscribe();
      cancelWait();
    };
  });
  return isStill ?? false;
}
