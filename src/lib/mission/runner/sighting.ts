import type { Clock } from '../../base/time/clock';
import { waitUntil } from '../../base/time/waiting';
import type { Robot } from '../../robot/robot';
import type { Sighting } from '../rules/place';

/** A base coasts, and its controller's goal lingers, for a moment after a goal of ours has ended. */
const COME_TO_REST_MS = 2000;
const POSE_BACK_WITHIN_MS = 5000;

export function sight({ localization, motion, profile }: Robot): Sighting {
  const estimate = localization.estimate.getState();
  const mover = motion.mover.getState();
  const isByHand =
    mover === 'stick' || (mover === 'ownGoal' && motion.goal.getState()?.owner === 'operator');
  return {
    estimate: estimate.kind === 'localized' ? estimate : null,
    driver: mover === 'externalGoal' || mover === 'unknown' ? mover : isByHand ? 'operator' : null,
    toleranceM: profile.arrivalToleranceM,
  };
}

interface Look {
  isAfterOutage: boolean;
  /** A leg that follows a leg sets out while the wheels still turn. */
  followsOwnDrive: boolean;
  signal: AbortSignal;
}

/** Waits a little for a pose that is due, and for a robot that may only be coming to rest. */
export async function lookAtRobot(
  robot: Robot,
  clock: Clock,
  { isAfterOutage, followsOwnDrive, signal }: Look,
): Promise<Sighting> {
  const { estimate } = robot.localization;
  await waitUntil(clock, { timeoutMs: POSE_BACK_WITHIN_MS, signal }, () => {
    const now = estimate.getState();
    if (now.kind === 'localized') return true;
    return now.kind === 'notLocalized' && !(isAfterOutage && now.lastPose);
  });
  const look = (): Sighting => {
    const seen = sight(robot);
    return followsOwnDrive && seen.driver === 'unknown' ? { ...seen, driver: null } : seen;
  };
  await waitUntil(
    clock,
    { timeoutMs: COME_TO_REST_MS, signal },
    () => look().driver === null || look().driver === 'operator',
  );
  return look();
}
