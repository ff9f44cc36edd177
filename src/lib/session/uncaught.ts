import { isOurDoing } from './busy';
import type { Session } from './session';
import { logEvent } from '../base/diagnostics';
import { errorWords } from '../base/text';

/**
 * After an error that nothing caught, the app may no longer be steering what it set going, so that
 * is stopped. Another client's goal is left alone. Gives what to tell the operator.
 */
export function stopAfterUncaught(session: Session | null, error: unknown): string {
  const mustStop = session !== null && isOurDoing(session.busy.getState());
  if (mustStop) session.robot.motion.stop();
  const words = errorWords(error);
  logEvent('app', `Uncaught: ${words} ${error instanceof Error ? (error.stack ?? '') : ''}`);
  return `The app ran into a fault${mustStop ? ', and pressed Stop' : ''}. ${words}`;
}
