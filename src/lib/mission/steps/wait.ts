import type { StepContext, StepKind } from './stepKind';
import { sleep } from '../../base/time/waiting';
import type { StepOf } from '../../model/mission';
import type { AttemptOutcome } from '../events';

async function waitOut(
  durationMs: number,
  leftMs: number,
  { clock, signal, report }: StepContext,
): Promise<AttemptOutcome> {
  report({ phase: 'counting', endsAt: clock.now() + leftMs, durationMs });
  const hasPassed = await sleep(clock, leftMs, signal);
  return hasPassed ? { kind: 'succeeded', message: '' } : { kind: 'canceled' };
}

export const waitKind: StepKind<StepOf<'wait'>> = {
  isEndedBy: [],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: false,
  guessMs: ({ durationSec }) => durationSec * 1000,
  perform: ({ durationSec }, context) => waitOut(durationSec * 1000, durationSec * 1000, context),
  rejoin({ durationSec }, context) {
    const durationMs = durationSec * 1000;
    const leftMs = context.attempt.startedAt + durationMs - context.clock.now();
    return waitOut(durationMs, Math.max(0, leftMs), context);
  },
};
