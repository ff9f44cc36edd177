import { commandKind } from './command';

export const serviceKind = commandKind({
  method: 'callService',
  phase: 'waitingForReply',
  isEndedBy: [],
  guessMs: 1000,
});
