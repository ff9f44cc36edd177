import { faceSubject } from './faceSubject';
import type { StepKind } from './stepKind';
import { withDeadline } from '../../base/time/waiting';
import type { StepOf } from '../../model/mission';
import type { AttemptOutcome } from '../events';

const FRAME_GUESS_MS = 700;

/** Once anyone drives off, the next still frame would be of some other place. */
export const captureKind: StepKind<StepOf<'capture'>> = {
  isEndedBy: ['takeover', 'outage'],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: false,
  guessMs: ({ settleSec }) => settleSec * 1000 + FRAME_GUESS_MS,
  async perform({ target, settleSec, timeoutSec }, context) {
    const { robot, photographer, clock, run, filing, report } = context;
    const left = new AbortController();
    let hold: AttemptOutcome | null = null;
    const stopWatching = robot.localization.estimate.subscribe(() => {
      hold ??= context.strayed();
      if (hold) left.abort();
    });
    const result = await withDeadline(clock, { signals: [context.signal, left.signal] }, (signal) =>
      photographer.capture({
        filing: filing(),
        passStartedAt: run.state.passStartedAt,
        topic: target,
        settleSec,
        timeoutSec,
        signal,
        aim: () => faceSubject({ ...context, signal }),
        onPhase: (phase) => report({ phase }),
      }),
    );
    stopWatching();
    return result.kind === 'saved'
      ? { kind: 'succeeded', message: '', photoId: result.photo.id }
      : (hold ?? result);
  },
};
