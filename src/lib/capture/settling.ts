import { offsetBetween, type Pose2D } from '../geometry/pose';
import type { Live } from '../live/live';
import { type Fix, poseOf } from '../robot/localization/localization';
import type { Clock } from '../time/clock';
import { firstValue } from '../time/waiting';

/** A localizer's estimate wanders this much under a robot that stands still. */
const JITTER = { distanceM: 0.02, turnRad: 0.02 };

function hasMoved(from: Pose2D, to: Pose2D): boolean {
  const { distanceM, turnRad } = offsetBetween(from, to);
  return distanceM > JITTER.distanceM || turnRad > JITTER.turnRad;
}

/** True once no movement has been seen for `stillMs`, which with no pose is a plain wait. */
export async function untilStill(
  clock: Clock,
  fix: Live<Fix>,
  stillMs: number,
  signal: AbortSignal,
): Promise<boolean> {
  const isStill = await firstValue<true>(clock, { signal }, (report) => {
    let anchor = poseOf(fix.getState());
    let cancelWait = clock.after(stillMs, () => report(true));
    const unsubscribe = fix.subscribe((next) => {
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
