import { faceSubject } from './faceSubject';
import type { StepKind } from './stepKind';
import type { StepOf } from '../../model/mission';

const FRAME_GUESS_MS = 700;

/** Once the operator drives off, the next still frame would be of some other place. */
export const captureKind: StepKind<StepOf<'capture'>> = {
  isEndedBy: ['takeover', 'outage'],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: false,
  guessMs: ({ settleSec }) => settleSec * 1000 + FRAME_GUESS_MS,
  async perform({ target, settleSec, timeoutSec }, context) {
    const { photographer, filing, signal, report } = context;
    const result = await photographer.capture({
      filing: filing(),
      topic: target,
      settleSec,
      timeoutSec,
      signal,
      aim: () => faceSubject(context),
      onPhase: (phase) => report({ phase }),
    });
    return result.kind === 'saved'
      ? { kind: 'succeeded', message: '', photoId: result.photo.id }
      : result;
  },
};
