import { type StepContext, type StepKind, toAttemptOutcome } from './stepKind';
import type { StepOf } from '../../model/mission';
import { stepTitle } from '../../model/stepTitle';
import { poseOf } from '../../robot/localization/localization';
import type { GoalProgress, GoalRequest } from '../../robot/motion/motion';
import type { Outcome } from '../../robot/outcome';
import type { AttemptOutcome } from '../events';
import { createLegTracker } from '../progress/legTracker';

/** Progress is sampled, so that Nav2's 100 messages a second do not each reach the screen. */
const SAMPLE_PERIOD_MS = 500;
const TURNING_GUESS_MS = 4000;

async function travel(
  step: StepOf<'waypoint'>,
  { robot, clock, signal, report, onGoalIdentified }: StepContext,
  send: (request: GoalRequest) => Promise<Outcome>,
): Promise<AttemptOutcome> {
  const track = createLegTracker(step.pose);
  let feedback: GoalProgress | null = null;
  const sample = (): void => {
    const isHeard = robot.connection.status.getState() === 'connected';
    const pose = poseOf(robot.localization.estimate.getState());
    report(track({ atMs: clock.uptimeMs(), isHeard, feedback, pose }));
  };
  sample();
  const stopSampling = clock.every(SAMPLE_PERIOD_MS, sample);
  signal.addEventListener('abort', stopSampling);
  const outcome = await send({
    owner: 'mission',
    pose: step.pose,
    label: stepTitle(step),
    signal,
    onProgress: (progress) => (feedback = progress),
    onIdentified: onGoalIdentified,
  });
  stopSampling();
  return toAttemptOutcome(outcome);
}

export const waypointKind: StepKind<StepOf<'waypoint'>> = {
  isEndedBy: ['pause', 'takeover'],
  isRepeatable: true,
  isTimedByRun: true,
  canMoveRobot: true,
  guessMs: () => TURNING_GUESS_MS,
  perform: (step, context) =>
    travel(step, context, (request) => context.robot.motion.navigate(request)),
  rejoin: (step, context) =>
    travel(step, context, (request) =>
      context.robot.motion.rejoinGoal(context.attempt.goalId, request),
    ),
};
