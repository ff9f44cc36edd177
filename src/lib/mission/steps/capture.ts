import { faceSubject } from './faceSubject';
import type { StepKind } from './stepKind';
import { withDeadline } from '../../base/time/waiting';
import type { StepOf } from '../../model/mission';
import type { PhotoFiling, PhotoKind } from '../../model/photo';
import type { RunPlan } from '../../model/run';
import type { AttemptOutcome } from '../events';
import { stepAt, waypointOf } from '../plan';

const FRAME_GUESS_MS = 700;

export function filingFor(plan: RunPlan, lap: number, index: number, kind: PhotoKind): PhotoFiling {
  const waypoint = waypointOf(plan, index);
  const step = stepAt(plan, index);
  return {
    kind: kind === 'notAtWaypoint' && !waypoint ? 'step' : kind,
    missionId: plan.missionId,
    runId: plan.id,
    lap,
    stepId: step.id,
    stepLabel: step.type === 'capture' ? step.label : '',
    waypoint,
  };
}

/** Once anyone drives off, the next still frame would be of some other place. */
export const captureKind: StepKind<StepOf<'capture'>> = {
  isEndedBy: ['takeover', 'outage'],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: false,
  guessMs: ({ settleSec }) => settleSec * 1000 + FRAME_GUESS_MS,
  async perform(step, context) {
    const { target, settleSec, timeoutSec } = step;
    const { robot, photographer, clock, run, attempt, report } = context;
    const { plan, state } = run;
    const kind = state.place === 'atWaypoint' ? 'step' : 'notAtWaypoint';
    const left = new AbortController();
    let hold: AttemptOutcome | null = null;
    const stopWatching = robot.localization.estimate.subscribe(() => {
      hold ??= context.strayed();
      if (hold) left.abort();
    });
    const result = await withDeadline(clock, { signals: [context.signal, left.signal] }, (signal) =>
      photographer.capture({
        filing: filingFor(plan, state.lap, attempt.index, kind),
        passStartedAt: state.passStartedAt,
        rules: step,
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
