import { type Interruption, type StepKind, toAttemptOutcome } from './stepKind';
import type { StepOf } from '../../model/mission';
import { readPayload, roundingFault } from '../../model/payload';

type CommandStep = StepOf<'service' | 'publish' | 'action'>;

interface CommandTraits {
  method: 'callService' | 'publish' | 'sendAction';
  phase: 'sending' | 'waitingForReply';
  isEndedBy: readonly Interruption[];
  guessMs: number;
}

/** A step that tells the robot something of the user's own, which could be anything. */
export function commandKind(traits: CommandTraits): StepKind<CommandStep> {
  return {
    isEndedBy: traits.isEndedBy,
    isRepeatable: false,
    isTimedByRun: false,
    canMoveRobot: true,
    guessMs: () => traits.guessMs,
    async perform({ target, msgType, payload, timeoutSec }, { robot, signal, report }) {
      const message = roundingFault(payload);
      if (message) return { kind: 'failed', code: 'refused', message };
      report({ phase: traits.phase });
      const command = { target, type: msgType, payload: readPayload(payload), timeoutSec, signal };
      return toAttemptOutcome(await robot.motion[traits.method](command));
    },
  };
}
