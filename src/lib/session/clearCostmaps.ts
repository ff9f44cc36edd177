import type { Session } from './session';
import { logEvent } from '../base/diagnostics';
import { CLEAR_COSTMAPS } from '../mission/editing/templates';
import { withPreemptions } from '../mission/runner/preemption';

const TIMEOUT_SEC = 8;

/** Makes Nav2 forget the obstacles that it has seen. Null where a retry may follow, else why not. */
export function clearCostmaps({ robot }: Session): Promise<string | null> {
  return withPreemptions(robot, async (preemptions) => {
    const outcomes = await Promise.all(
      CLEAR_COSTMAPS.map(({ target, msgType: type }) =>
        robot.motion.callService({ target, type, payload: {}, timeoutSec: TIMEOUT_SEC }),
      ),
    );
    logEvent('goal', `clear the costmaps: ${outcomes.map(({ kind }) => kind).join(', ')}`);
    const failure = outcomes.find(({ kind }) => kind !== 'succeeded');
    if (failure)
      return `The costmaps were not cleared. ${'message' in failure ? failure.message : ''}`;
    return preemptions[0] ? 'The costmaps were cleared, and the retry was called off.' : null;
  });
}
