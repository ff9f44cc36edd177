import { commandKind } from './command';

export const publishKind = commandKind({
  method: 'publish',
  phase: 'sending',
  isEndedBy: [],
  guessMs: 100,
});
