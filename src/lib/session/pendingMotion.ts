/* Our goals and the recent Stops belong to an address, whichever profile dials it next. */
import type { KeyValues } from './device';
import { logError } from '../base/diagnostics';
import { createSerialQueue } from '../base/time/serialQueue';
import { bridgeUrl } from '../model/address';
import type { RobotProfile } from '../model/profile';
import { type PendingMotion, pendingMotionSchema } from '../robot/motion/pendingMotion';

const keyOf = (profile: RobotProfile): string =>
  `pending ${bridgeUrl(profile)} ${profile.namespace}`;

/** The demo robot has no address: it starts afresh with each session. */
export function isSameRobot(one: RobotProfile, other: RobotProfile): boolean {
  return !one.isDemo && !other.isDemo && keyOf(one) === keyOf(other);
}

export async function readPendingMotion(
  keyValues: KeyValues,
  profile: RobotProfile,
): Promise<PendingMotion | null> {
  try {
    const text = profile.isDemo ? null : await keyValues.getItem(keyOf(profile));
    return text === null ? null : pendingMotionSchema.parse(JSON.parse(text));
  } catch (error) {
    logError('storage', 'read the pending Stop and goals', error);
    return null;
  }
}

/** Gives the function that stores one value after another. It never rejects. */
export function pendingMotionWriter(
  keyValues: KeyValues,
  profile: RobotProfile,
): (pending: PendingMotion | null) => Promise<void> {
  const key = keyOf(profile);
  const enqueue = createSerialQueue();
  const write = async (pending: PendingMotion | null): Promise<void> => {
    if (profile.isDemo) return;
    await (pending ? keyValues.setItem(key, JSON.stringify(pending)) : keyValues.removeItem(key));
  };
  return (pending) =>
    enqueue(() => write(pending)).catch((error: unknown) =>
      logError('storage', 'keep the pending Stop and goals', error),
    );
}
