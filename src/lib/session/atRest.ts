import { type Checked, type Question, ready, refused } from './checked';
import type { Session } from './session';

const NOT_AT_REST = 'Stop would be out of reach meanwhile, so this waits until the robot stands.';

/** Without a link, Stop cannot reach the robot either way. */
function needsStop(session: Session | null): boolean {
  if (!session?.busy.getState()) return false;
  return ['connected', 'connecting'].includes(session.robot.connection.status.getState());
}

/** Call it right before a system sheet opens over Stop, or work that holds the thread. */
export function requireRest(session: Session | null): void {
  if (needsStop(session)) throw new Error(NOT_AT_REST);
}

/** For such work that asks first. The robot can set off while a question is open. */
export function checkAtRest<Result>(
  session: Session | null,
  questions: readonly Question[],
  work: () => Promise<Result>,
): Checked<Result> {
  if (needsStop(session)) return refused(NOT_AT_REST);
  return ready(questions, async () => {
    requireRest(session);
    return work();
  });
}
