/* The velocity type that a robot last named is the guess for when it next does not answer. */
import type { KeyValues } from './device';
import { logError } from '../base/diagnostics';
import type { Robot } from '../robot/robot';

/** Present only for a robot that takes TwistStamped, since Twist is the guess anyway. */
export const stampedKey = (profileId: string): string => `stamped ${profileId}`;

export function keepVelocityKind(keyValues: KeyValues, { profile, motion }: Robot): void {
  const key = stampedKey(profile.id);
  const logFailure = (error: unknown): void => logError('storage', 'keep the velocity type', error);
  keyValues
    .getItem(key)
    .then((stored) => stored && motion.guessVelocityKind('twistStamped'), logFailure);
  motion.velocityKind.subscribe((kind) => {
    (kind === 'twistStamped' ? keyValues.setItem(key, 'yes') : keyValues.removeItem(key)).catch(
      logFailure,
    );
  });
}
