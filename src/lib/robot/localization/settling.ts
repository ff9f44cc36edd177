import { hasMoved, type Localization, type LivePose, poseOf } from './localization';
import type { Clock } from '../../base/time/clock';
import { firstValue } from '../../base/time/waiting';

/** A localizer's estimate wanders this much under a robot that stands still. */
const JITTER = { distanceM: 0.02, turnRad: 0.02 };

export type Settling =
  /** `estimate` is null where the robot is not localized. */
  | { kind: 'settled'; estimate: LivePose | null }
  /** `moving` and `late` say what still stood in the way at the deadline. */
  | { kind: 'moving' | 'late' | 'aborted' };

/**
 * Waits until the robot has been seen to stand for `stillMs`, on data that is not late. Odometry
 * decides where it is heard, else the pose. With neither, it is a plain wait.
 */
export async function untilSettled(
  { estimate, odometry }: Pick<Localization, 'estimate' | 'odometry'>,
  clock: Clock,
  { stillMs, ...limits }: { stillMs: number; timeoutMs?: number; signal?: AbortSignal },
): Promise<Settling> {
  const isLate = (): boolean => {
    const heard = odometry.getState();
    return estimate.getState().kind === 'late' || (heard.kind === 'unheard' && heard.isLate);
  };

  const isSettled = await firstValue<true>(clock, limits, (report) => {
    let anchor = poseOf(estimate.getState());
    let cancelWait: (() => void) | null = null;
    const look = (): void => {
      const { kind } = odometry.getState();
      const pose = poseOf(estimate.getState());
      const hasPoseMoved = pose !== null && (!anchor || hasMoved(JITTER, anchor, pose));
      if (hasPoseMoved) anchor = pose;
      const isUnsettled = kind === 'moving' || isLate();
      if (isUnsettled || (kind === 'unheard' && hasPoseMoved)) {
        cancelWait?.();
        cancelWait = null;
      }
      if (!isUnsettled) cancelWait ??= clock.after(stillMs, () => report(true));
    };
    const cancels = [estimate.subscribe(look), odometry.subscribe(look), () => cancelWait?.()];
    look();
    return () => cancels.forEach((cancel) => cancel());
  });

  if (!isSettled)
    return { kind: limits.signal?.aborted ? 'aborted' : isLate() ? 'late' : 'moving' };
  const now = estimate.getState();
  return { kind: 'settled', estimate: now.kind === 'localized' ? now : null };
}
