/* Nav2 stops up to 14° off a waypoint's heading, which takes a quarter of a camera's view. */
import type { StepContext } from './stepKind';
import { logEvent } from '../../base/diagnostics';
import { clamp, wrapAngle } from '../../base/geometry/pose';
import { toDegrees } from '../../base/text';
import { withDeadline } from '../../base/time/waiting';
import type { MissionStep } from '../../model/mission';
import { inNamespace } from '../../model/profile';
import { untilSettled } from '../../robot/localization/settling';
import { waypointIndexOf } from '../plan';

const SPIN = { target: '/spin', type: 'nav2_msgs/action/Spin' };
const DEGREE_RAD = Math.PI / 180;
const CLOSE_ENOUGH_RAD = 5 * DEGREE_RAD;
const MOST_TURN_RAD = 20 * DEGREE_RAD;
const ALLOWANCE_SEC = 5;
const SETTLING = { stillMs: 200, timeoutMs: 3000 };

/** After one of these, the heading is the mission's own choice, or has had its turn. */
function settlesHeading(step: MissionStep): boolean {
  if (step.type === 'publish') return /\/Twist(Stamped)?$/.test(step.msgType);
  return step.type === 'action' || step.type === 'capture';
}

function isTurnDue({ run: { plan, state }, attempt: { index }, robot }: StepContext): boolean {
  const before = plan.mission.steps.slice(waypointIndexOf(plan, index) ?? 0, index);
  const { actions } = robot.discovery.catalog.getState();
  return (
    state.place === 'atWaypoint' &&
    !state.wasTakenOver &&
    state.results[index]?.attemptNumber === 1 &&
    !before.some(settlesHeading) &&
    !!actions?.includes(inNamespace(robot.profile, SPIN.target))
  );
}

/** One turn toward the taught heading. However that ends, the photo is taken. */
export async function faceSubject(context: StepContext): Promise<void> {
  const { robot, clock, waypoint, report } = context;
  if (!waypoint?.facesSubject || !isTurnDue(context)) return;
  await withDeadline(clock, { signals: [context.signal, context.paused] }, async (signal) => {
    report({ phase: 'settling' });
    const standing = await untilSettled(robot.localization, clock, { ...SETTLING, signal });
    // A pose topic is not published for the last few degrees, so it cannot say how many are left.
    if (standing.kind !== 'settled' || standing.estimate?.source !== 'tf') return;
    const offRad = wrapAngle(waypoint.pose.theta - standing.estimate.pose.theta);
    if (Math.abs(offRad) <= CLOSE_ENOUGH_RAD || robot.motion.mover.getState() !== 'nobody') return;

    report({ phase: 'facing' });
    const turnRad = clamp(offRad, -MOST_TURN_RAD, MOST_TURN_RAD);
    const payload = { target_yaw: turnRad, time_allowance: { sec: ALLOWANCE_SEC } };
    const { kind } = await robot.motion.sendAction({
      ...SPIN,
      payload,
      timeoutSec: ALLOWANCE_SEC + 1,
      signal,
    });
    logEvent('goal', `A turn of ${toDegrees(turnRad)}° before a photo ended: ${kind}`);
  });
  await untilSettled(robot.localization, clock, { ...SETTLING, signal: context.signal });
}
