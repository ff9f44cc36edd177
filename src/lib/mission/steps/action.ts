import { commandKind } from './command';
import type { StepKind } from './stepKind';
import type { StepOf } from '../../model/mission';

/** A spin or a docking would fight the stick, so taking over cancels it. */
export const actionKind: StepKind<StepOf<'action'>> = {
  ...commandKind({
    method: 'sendAction',
    phase: 'waitingForReply',
    isEndedBy: ['takeover'],
    guessMs: 10_000,
  }),
  reclaim: ({ target, msgType }, { robot, signal }) =>
    robot.motion.reclaimAction({ target, type: msgType, signal }),
};
