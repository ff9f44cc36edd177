import type { StepKind } from './stepKind';
import type { StepOf } from '../../model/mission';

const FRAME_GUESS_MS = 700;

/** Once the operator drives off, the next still picture would be of some other place. */
export const captureKind: StepKind<StepOf<'capture'>> = {
  isEndedBy: ['takeover', 'outage'],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: false,
  guessMs: ({ settleSec }) => settleSec * 1000 + FRAME_GUESS_MS,
  async perform({ target, settleSec, timeoutSec }, { photographer, filing, signal, report }) {
    const result = await photographer.capture({
      filing: filing(),
      topic: target,
      settleSec,
      timeoutSec,
      signal,
      onPhase: (phase) => report({ phase }),
    });
    if (result.kind !== 'saved') return result;
    const { id, kind } = result.photo;
    const message = kind === 'notAtWaypoint' ? 'Not at waypoint' : '';
    return { kind: 'succeeded', message, photoId: id };
  },
};
