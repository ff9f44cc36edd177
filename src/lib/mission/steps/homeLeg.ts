/* The legs to and from Home. None moves a robot that is where the leg would leave it. */
import { type StepContext, type StepKind, toAttemptOutcome } from './stepKind';
import { waypointKind } from './waypoint';
import { distanceM } from '../../base/geometry/pose';
import type { Home } from '../../model/home';
import type { StepOf } from '../../model/mission';
import { isRecord, readPayload } from '../../model/payload';
import { poseOf } from '../../robot/localization/localization';
import { isPluggedIn } from '../../robot/power/powerState';
import type { Robot } from '../../robot/robot';
import type { AttemptOutcome } from '../events';
import type { DockSign, HomeLeg } from '../homeLegs';

const BY_THE_DOCK_M = 1;
const GUESSES_MS = { dock: 10_000, undock: 5000 };
const ALREADY_HOME: AttemptOutcome = {
  kind: 'succeeded',
  message: 'Already there',
  wasSpared: true,
};

const isCharging = ({ power }: Robot): boolean => isPluggedIn(power.state.getState().supply);

export function seeDock(robot: Robot, home: Home | null): DockSign {
  if (!home || home.dock === 'none') return 'off';
  const pose = poseOf(robot.localization.estimate.getState());
  if (pose && distanceM(pose, home.pose) > BY_THE_DOCK_M) return 'off';
  return isCharging(robot) ? 'on' : 'maybe';
}

function isPluggedInAtHome({ robot, run: { plan } }: StepContext): boolean {
  const pose = poseOf(robot.localization.estimate.getState());
  if (!pose || !plan.home) return false;
  return isCharging(robot) && distanceM(pose, plan.home.pose) <= robot.profile.arrivalToleranceM;
}

async function send(
  { target, msgType, payload, timeoutSec }: StepOf<'action'>,
  { robot, signal, report }: StepContext,
  endsDocked: boolean,
): Promise<AttemptOutcome> {
  report({ phase: endsDocked ? 'docking' : 'undocking' });
  const goal = { target, type: msgType, payload: readPayload(payload) };
  const outcome = await robot.motion.sendAction({
    ...goal,
    timeoutSec,
    signal,
    outlastsOutage: true,
  });
  // A TurtleBot 4 ends its goal well either way, and says in the result where it is.
  if (
    outcome.kind === 'succeeded' &&
    isRecord(outcome.reply) &&
    outcome.reply.is_docked === !endsDocked
  ) {
    const message = endsDocked ? 'The robot did not dock' : 'The robot is still on the dock';
    return { kind: 'failed', code: 'refused', message };
  }
  return toAttemptOutcome(outcome);
}

const driveKind: StepKind<StepOf<'waypoint'>> = {
  ...waypointKind,
  perform: async (step, context) =>
    isPluggedInAtHome(context) ? ALREADY_HOME : waypointKind.perform(step, context),
};

/** A second goal does no more than the first: both servers know whether the robot is docked. */
const dockKind: StepKind<StepOf<'action'>> = {
  isEndedBy: ['pause', 'takeover'],
  isRepeatable: true,
  isTimedByRun: false,
  canMoveRobot: true,
  guessMs: () => GUESSES_MS.dock,
  perform: async (step, context) =>
    isPluggedInAtHome(context) ? ALREADY_HOME : send(step, context, true),
  async rejoin({ target, msgType }, { robot, signal }) {
    robot.motion.reclaimAction({ target, type: msgType, signal });
    return { kind: 'unknown', message: 'The app closed meanwhile' };
  },
};

const undockKind: StepKind<StepOf<'action'>> = {
  ...dockKind,
  guessMs: () => GUESSES_MS.undock,
  async perform(step, context) {
    const outcome = await send(step, context, false);
    // Off the dock, Nav2 aborts without a code and a TurtleBot 4 rejects.
    const isDeclined =
      outcome.kind === 'failed' &&
      outcome.errorCode === undefined &&
      ['aborted', 'rejected'].includes(outcome.code);
    return isDeclined && !isCharging(context.robot)
      ? { kind: 'succeeded', message: 'It was not on the dock', wasSpared: true }
      : outcome;
  },
};

export const HOME_LEG_KINDS: Record<HomeLeg['homeLeg'], StepKind> = {
  undock: undockKind,
  drive: driveKind,
  dock: dockKind,
};
