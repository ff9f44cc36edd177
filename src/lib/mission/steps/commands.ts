/* The steps that tell the robot something of the user's own, which could be anything. */
import { type StepKind, toAttemptOutcome } from './stepKind';
import type { StepOf } from '../../model/mission';
import { readPayload, roundingFault } from '../../model/payload';

function commandKind(
  method: 'callService' | 'publish' | 'sendAction',
  guessMs: number,
): StepKind<StepOf<'service' | 'publish' | 'action'>> {
  return {
    isEndedBy: [],
    isRepeatable: false,
    isTimedByRun: false,
    canMoveRobot: true,
    guessMs: () => guessMs,
    async perform({ target, msgType, payload, timeoutSec }, { motion, signal, report }) {
      const message = roundingFault(payload);
      if (message) return { kind: 'failed', code: 'refused', message };
      report({ phase: method === 'publish' ? 'sending' : 'waitingForReply' });
      const command = { target, type: msgType, payload: readPayload(payload), timeoutSec, signal };
      return toAttemptOutcome(await motion[method](command));
    },
  };
}

export const serviceKind = commandKind('callService', 1000);

export const publishKind = commandKind('publish', 100);

export const actionKind: StepKind<StepOf<'action'>> = {
  ...commandKind('sendAction', 10_000),
  // A spin or a docking would fight the stick.
  isEndedBy: ['takeover'],
  reclaim: ({ target, msgType }, { robot, signal }) =>
    robot.motion.reclaimAction({ target, type: msgType, signal }),
};
