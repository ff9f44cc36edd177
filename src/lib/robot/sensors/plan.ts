import { createExpiring } from './expiring';
import { distanceM, type Point } from '../../base/geometry/pose';
import { floorProjection } from '../../base/geometry/transform';
import { createLive, type Live } from '../../base/live';
import { inNamespace } from '../../model/profile';
import { PATH_TYPE, pathPoints, pathSchema } from '../../ros/sensorMessages';
import { hasBegun, isUnderWay } from '../isUnderWay';
import { listenTo } from '../listening';
import { type FramedLocalization, poseOf } from '../localization/localization';
import type { NavGoal } from '../motion/motion';
import type { PartContext } from '../partContext';
import type { Planner } from '../planner';

const THROTTLE_MS = 1900;
/** Nav2 plans once a second. */
const ROOMY_GAP_MS = 900;
/** A plan weighs 8 kB for each metre, so on a slow link a long one comes rarely. */
const MOST_BYTES_PER_SEC = 7000;
/** A robot this far from the plan shown follows a newer one. */
const OFF_PLAN_M = 0.75;
/** The plan and the result come on different sockets, so a goal's last plan can follow its end. */
const LATE_PLAN_MS = 1500;
/** For the plan of a goal that this app cannot see, and whose end it will not hear of. */
const GOALLESS_PLAN_LIFETIME_MS = 10_000;

export function followPlan(
  context: PartContext,
  { frames, estimate }: FramedLocalization,
  goal: Live<NavGoal | null>,
  planner: Pick<Planner, 'wasJustAsked'>,
): Live<readonly Point[]> {
  const { profile, clock, closed } = context;
  const plan = createExpiring<readonly Point[]>(context, []);
  const hurries = createLive(0);
  let goalEndedAtMs = -Infinity;
  let wasOnPlan = false;

  const hurry = (): void => hurries.set(hurries.getState() + 1);

  const stopFollowingGoal = goal.subscribe((next, before) => {
    if (isUnderWay(before) && !isUnderWay(next)) {
      goalEndedAtMs = clock.uptimeMs();
      plan.clear();
    }
    if (!hasBegun(next, before)) return;
    // Another client's goal may be heard of after its first plan, which must stay.
    if (next?.state === 'sending') plan.clear();
    hurry();
  });
  const stopFollowingPose = estimate.subscribe((next) => {
    const pose = poseOf(next);
    if (!pose) return;
    const points = plan.value.getState();
    // Some planners give corners alone, which lie further apart.
    const isOnPlan = points.some(
      (point, at) =>
        distanceM(point, pose) < OFF_PLAN_M + distanceM(point, points[at + 1] ?? point),
    );
    if (wasOnPlan && !isOnPlan && points.length > 0) {
      plan.clear();
      hurry();
    }
    wasOnPlan = isOnPlan;
  });
  closed.addEventListener('abort', stopFollowingPose);
  closed.addEventListener('abort', stopFollowingGoal);

  const topic = inNamespace(profile, profile.pathTopic);
  const pace = {
    throttleMs: THROTTLE_MS,
    mostBytesPerSec: MOST_BYTES_PER_SEC,
    roomyGapMs: ROOMY_GAP_MS,
    hurries,
  };
  listenTo(context, { topic, type: PATH_TYPE, delivery: 'bulk', ...pace }, (message) => {
    const hasGoal = isUnderWay(goal.getState());
    const isLate = clock.uptimeMs() - goalEndedAtMs < LATE_PLAN_MS;
    if (!hasGoal && (isLate || planner.wasJustAsked())) return;
    const { data: path } = pathSchema.safeParse(message);
    const frame = path && frames.onMap(path.header.frame_id || profile.mapFrame, null);
    if (!path || !frame) return;
    const points = pathPoints(path.poses, floorProjection(frame));
    plan.set(points, hasGoal ? undefined : GOALLESS_PLAN_LIFETIME_MS);
  });

  return plan.value;
}
