import { createExpiring } from './expiring';
import type { Point } from '../../base/geometry/pose';
import { floorProjection } from '../../base/geometry/transform';
import { createLive, type Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { PATH_TYPE, pathPoints, pathSchema } from '../../ros/sensorMessages';
import { isUnderWay } from '../isUnderWay';
import { listenTo } from '../listening';
import type { RobotFrames } from '../localization/robotFrames';
import type { NavGoal } from '../motion/motion';
import type { PartContext } from '../robot';

const THROTTLE_MS = 900;
/** A plan weighs 8 kB for each metre, so a long one comes rarely. */
const MOST_BYTES_PER_SEC = 10_000;
/** The plan and the result come on different sockets, so a goal's last plan can follow its end. */
const LATE_PLAN_MS = 1500;
/** For the plan of a goal that this app cannot see, and whose end it will not hear of. */
const STRAY_PLAN_LIFETIME_MS = 10_000;

export function followPlan(
  context: PartContext,
  frames: RobotFrames,
  goal: Live<NavGoal | null>,
): Live<readonly Point[]> {
  const { profile, clock, closed } = context;
  const plan = createExpiring<readonly Point[]>(context, []);
  const hurries = createLive(0);
  let goalEndedAtMs = -Infinity;

  const stopFollowingGoal = goal.subscribe((next, before) => {
    const hasEnded = isUnderWay(before) && !isUnderWay(next);
    const isReplaced = next?.state === 'sending' && before?.state !== 'sending';
    if (hasEnded) goalEndedAtMs = clock.uptimeMs();
    if (isReplaced) hurries.set(hurries.getState() + 1);
    if (hasEnded || isReplaced) plan.clear();
  });
  closed.addEventListener('abort', stopFollowingGoal);

  const topic = inNamespace(profile, profile.pathTopic);
  const pace = { throttleMs: THROTTLE_MS, mostBytesPerSec: MOST_BYTES_PER_SEC, hurries };
  listenTo(context, { topic, type: PATH_TYPE, delivery: 'bulk', ...pace }, (message) => {
    const hasGoal = isUnderWay(goal.getState());
    if (!hasGoal && clock.uptimeMs() - goalEndedAtMs < LATE_PLAN_MS) return;
    const { data: path } = pathSchema.safeParse(message);
    const frame = path && frames.onMap(path.header.frame_id || profile.mapFrame, null);
    if (!path || !frame) return;
    const points = pathPoints(path.poses, floorProjection(frame));
    plan.set(points, hasGoal ? undefined : STRAY_PLAN_LIFETIME_MS);
  });

  return plan.value;
}
