import { commandKind } from './command';

/** A spin or a docking would fight the stick, so taking over cancels it. */
export const actionKind = commandKind({
  method: 'sendAction',
  phase: 'waitingForReply',
  isEndedBy: ['takeover'],
  guessMs: 10_000,
});
