import { type StepContext, type StepKind, toAttemptOutcome } from './stepKind';
import { distanceM } from '../../base/geometry/pose';
import { formatDistance } from '../../base/text';
import type { StepOf } from '../../model/mission';
import { captureStepsAt } from '../../model/stepGroups';
import { stepTitle } from '../../model/stepTitle';
import { poseOf } from '../../robot/localization/localization';
import { untilSettled } from '../../robot/localization/settling';
import type { GoalProgress, GoalRequest } from '../../robot/motion/motion';
import type { Outcome } from '../../robot/outcome';
import type { AttemptOutcome } from '../events';
import { createLegTracker } from '../progress/legTracker';

/** Progress is sampled, so that Nav2's 100 messages a second do not each reach the screen. */
const SAMPLE_PERIOD_MS = 500;
/** Nav2's stock recoveries take this long to give up on a goal with no route. */
const GIVING_UP_MS = 18_000;
/** A camera that still shows at the waypoint what it showed on the way from here has frozen. */
const GLANCE_FROM_M = 1;

/** Nav2's stock goal tolerance. A pose within it confirms an arrival, with no need to wait. */
const ARRIVED_WITHIN_M = 0.25;
const SETTLING = { stillMs: 300, timeoutMs: 2000 };

/** Nav2 can report success from afar. Only live TF is quick enough to overrule it. */
async function checkArrival(
  { pose: target }: StepOf<'waypoint'>,
  { robot, clock, signal }: StepContext,
): Promise<AttemptOutcome | null> {
  const { localization, profile } = robot;
  const atOnce = localization.estimate.getState();
  if (atOnce.kind === 'notLocalized') return null;
  if (atOnce.kind === 'localized' && distanceM(atOnce.pose, target) <= ARRIVED_WITHIN_M)
    return null;
  await untilSettled(localization, clock, { ...SETTLING, signal });
  const settled = localization.estimate.getState();
  if (settled.kind !== 'localized' || settled.source !== 'tf') return null;
  const missM = distanceM(settled.pose, target);
  if (missM <= profile.arrivalToleranceM) return null;
  const message = `Nav2 reported success, but the robot is ${formatDistance(missM)} away`;
  return { kind: 'failed', code: 'notArrived', message };
}

async function doubleCheck(
  step: StepOf<'waypoint'>,
  outcome: Outcome,
  context: StepContext,
): Promise<AttemptOutcome> {
  const reported = toAttemptOutcome(outcome);
  if (reported.kind === 'succeeded') return (await checkArrival(step, context)) ?? reported;
  // A navigator that names a cause is at work. One that is shut down rejects, or aborts without one.
  const isUnexplained = reported.kind === 'failed' && reported.errorCode === undefined;
  if (isUnexplained && (await context.robot.discovery.navigatorState()) === 'inactive') {
    return { kind: 'held', reason: 'navigatorInactive', message: reported.message };
  }
  return reported;
}

async function travel(
  step: StepOf<'waypoint'>,
  context: StepContext,
  send: (request: GoalRequest) => Promise<Outcome>,
): Promise<AttemptOutcome> {
  const { robot, clock, signal, report } = context;
  const track = createLegTracker(step.pose);
  let feedback: GoalProgress | null = null;
  const cameras = new Set(
    captureStepsAt(context.run.plan.mission.steps, step.id).map(({ target }) => target),
  );
  const legEnded = new AbortController();
  const sample = (): void => {
    const isHeard = robot.connection.status.getState() === 'connected';
    const pose = poseOf(robot.localization.estimate.getState());
    report(track({ atMs: clock.uptimeMs(), isHeard, feedback, pose }));
    if (!pose || distanceM(pose, step.pose) > GLANCE_FROM_M) return;
    for (const topic of cameras)
      robot.camera.glance(topic || robot.profile.imageTopic, legEnded.signal);
    cameras.clear();
  };
  sample();
  legEnded.signal.addEventListener('abort', clock.every(SAMPLE_PERIOD_MS, sample));
  signal.addEventListener('abort', () => legEnded.abort());
  const outcome = await send({
    owner: 'mission',
    pose: step.pose,
    label: stepTitle(step),
    signal,
    onProgress: (progress) => (feedback = progress),
  });
  const verdict = await doubleCheck(step, outcome, context);
  legEnded.abort();
  return verdict;
}

export const waypointKind: StepKind<StepOf<'waypoint'>> = {
  isEndedBy: ['pause', 'takeover'],
  isRepeatable: true,
  isTimedByRun: true,
  canMoveRobot: true,
  guessMs: () => GIVING_UP_MS,
  perform: (step, context) => travel(step, context, (request) => context.motion.navigate(request)),
  rejoin: (step, context) =>
    travel(step, context, (request) => context.robot.motion.rejoinGoal(request)),
};
