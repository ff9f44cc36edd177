/* A run's docking and undocking. How they are done, retries included, is `robot.docking`'s matter. */
import { type StepKind, toAttemptOutcome } from './stepKind';
import { isDock } from '../../robot/docking/dockActions';
import type { AttemptOutcome } from '../events';

const GUESSES_MS = { dock: 20_000, undock: 5000 };
const NO_DOCK: AttemptOutcome = { kind: 'succeeded', message: 'Home is no dock' };

/** Doing either twice does no more than once, since each first looks where the robot is. */
function dockingKind(what: 'dock' | 'undock'): StepKind {
  return {
    isEndedBy: ['pause', 'takeover'],
    isRepeatable: true,
    isTimedByRun: false,
    canMoveRobot: true,
    guessMs: () => GUESSES_MS[what],
    async perform(_step, { robot, motion, run: { plan }, signal, report }) {
      if (!isDock(plan.home)) return NO_DOCK;
      return toAttemptOutcome(
        await robot.docking[what](plan.home, {
          motion,
          signal,
          onPhase: (phase) => report({ phase }),
        }),
      );
    },
    async rejoin(_step, { robot, run: { plan }, signal, report }) {
      if (!isDock(plan.home)) return NO_DOCK;
      report({ phase: `${what}ing` });
      return toAttemptOutcome(await robot.docking.rejoin(plan.home, what, signal));
    },
  };
}

export const dockKind = dockingKind('dock');
export const undockKind = dockingKind('undock');
