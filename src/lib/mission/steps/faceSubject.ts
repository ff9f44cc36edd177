/* Nav2 stops up to 14° off a waypoint's heading, which takes a quarter of a camera's view. */
import type { StepContext } from './stepKind';
import { logEvent } from '../../base/diagnostics';
import { clamp, wrapAngle } from '../../base/geometry/pose';
import { toDegrees } from '../../base/text';
import { withDeadline } from '../../base/time/waiting';
import type { MissionStep } from '../../model/mission';
import { inNamespace } from '../../model/profile';
import { untilSettled } from '../../robot/localization/settling';
import type { Robot } from '../../robot/robot';
import { waypointIndexOf } from '../plan';

const SPIN = { target: '/spin', type: 'nav2_msgs/action/Spin' };
const DEGREE_RAD = Math.PI / 180;
const CLOSE_ENOUGH_RAD = 5 * DEGREE_RAD;
const MOST_TURN_RAD = 20 * DEGREE_RAD;
const ALLOWANCE_SEC = 5;
/** Longer than TF lags on a busy robot, or the heading could be one from before its last turn. */
const SETTLING = { stillMs: 500, timeoutMs: 3000 };

/**
 * Spin ends once it has passed its target, and the base then has to brake: by 4° to 7° on a stock
 * Nav2. Each robot's overshoot is measured as it turns. The first guess leaves one that has none
 * within `CLOSE_ENOUGH_RAD`.
 */
const OVERSHOOT_RAD = { guess: 4.5 * DEGREE_RAD, most: 15 * DEGREE_RAD };
const overshootsRad = new WeakMap<Robot, number>();

/** After one of these, the heading is the mission's own choice, or has had its turn. */
function settlesHeading(step: MissionStep, isInThisPass: boolean): boolean {
  if (step.type === 'publish') return /\/Twist(Stamped)?$/.test(step.msgType);
  return step.type === 'action' || (step.type === 'capture' && isInThisPass);
}

function isTurnDue({ run: { plan, state }, attempt: { index }, robot }: StepContext): boolean {
  const first = waypointIndexOf(plan, index) ?? 0;
  const before = plan.mission.steps.slice(first, index);
  const { actions } = robot.discovery.catalog.getState();
  return (
    state.place === 'atWaypoint' &&
    !state.wasTakenOver &&
    state.results[index]?.attemptNumber === 1 &&
    !before.some((step, offset) => settlesHeading(step, !!state.results[first + offset])) &&
    !!actions?.includes(inNamespace(robot.profile, SPIN.target))
  );
}

/** Null where the robot does not stand, or its heading is known only from a pose topic, which lags. */
async function standingHeading({ robot, clock, signal }: StepContext): Promise<number | null> {
  // Poses that are held up on the link come in first.
  await robot.localization.readRobotClock(signal);
  const standing = await untilSettled(robot.localization, clock, { ...SETTLING, signal });
  const estimate = standing.kind === 'settled' ? standing.estimate : null;
  return estimate?.source === 'tf' ? estimate.pose.theta : null;
}

/** One turn toward the taught heading. However that ends, the photo is taken. */
export async function faceSubject(context: StepContext): Promise<void> {
  const { robot, motion, clock, run, attempt, paused, report } = context;
  const waypoint = run.plan.mission.steps[waypointIndexOf(run.plan, attempt.index) ?? -1];
  if (waypoint?.type !== 'waypoint' || !waypoint.facesSubject || !isTurnDue(context)) return;
  report({ phase: 'settling' });
  const beforeRad = await standingHeading(context);
  if (beforeRad === null || paused.aborted || robot.motion.mover.getState() !== 'nobody') return;
  const offRad = wrapAngle(waypoint.pose.theta - beforeRad);
  if (Math.abs(offRad) <= CLOSE_ENOUGH_RAD) return;

  report({ phase: 'facing' });
  const direction = Math.sign(offRad);
  const overshootRad = overshootsRad.get(robot) ?? OVERSHOOT_RAD.guess;
  const askedRad = Math.max(DEGREE_RAD, Math.min(Math.abs(offRad), MOST_TURN_RAD) - overshootRad);
  const payload = { target_yaw: direction * askedRad, time_allowance: { sec: ALLOWANCE_SEC } };
  const { kind } = await withDeadline(clock, { signals: [context.signal, paused] }, (signal) =>
    motion.sendAction({ ...SPIN, payload, timeoutSec: ALLOWANCE_SEC + 1, signal }),
  );
  const afterRad = await standingHeading(context);
  logEvent('goal', `A turn of ${toDegrees(askedRad)}° before a photo ended: ${kind}`);
  if (kind !== 'succeeded' || afterRad === null) return;
  const turnedRad = direction * wrapAngle(afterRad - beforeRad);
  overshootsRad.set(robot, clamp(turnedRad - askedRad, 0, OVERSHOOT_RAD.most));
}
