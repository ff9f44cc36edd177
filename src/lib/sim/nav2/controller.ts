/* The planner and controller servers. */
import type { Pose2D } from '../../base/geometry/pose';
import type { Random } from '../random';
import { Course, drawManner, pathMessage } from './course';
import { errorFields, nav2Action, type Nav2Parts } from './parts';
import { lengthM } from './route';
import { ActionServer } from '../graph/actionServer';
import { header, stampOf } from '../graph/messages';
import { getParameters, listParameters } from '../graph/parameters';
import { fields, flag, path, poseStamped, targetOf, text } from '../graph/schemas';
import { sampleOf } from '../graph/topic';
import { type Plan, planRoute } from '../world/planner';

export const PLANNING_MS = 100;

const CODES = {
  noTransform: 102,
  invalidPath: 103,
  noWay: 104,
  noProgress: 105,
  noPlugin: 201,
  noPosition: 202,
};
const MEMORY_MS = 10_000;
const WATCH_HZ = 5;
const PATIENCE_MS = 10_000;

/** What the controller is asked to drive. An empty path has no course. */
export interface Pursuit {
  course: Course | null;
  movedAtMs: number;
}

export function plan(parts: Nav2Parts, from: Pose2D, to: Pose2D): Plan {
  const { context, terrain, rosout } = parts;
  if (context.faults.has('unlocalized') || to.frame !== 'map')
    return { errorCode: CODES.noPosition };
  const found = planRoute(terrain, from, to);
  if (found.errorCode !== undefined) {
    const [start, end] = [from, to].map(({ x, y }) => `(${x.toFixed(2)}, ${y.toFixed(2)})`);
    rosout('warn', '/planner_server', `GridBased plugin failed to plan from ${start} to ${end}`);
  }
  return found;
}

export function serveControllerParameters({ context: { graph, settings } }: Nav2Parts): void {
  const read = (): Record<string, { double: number }> => ({
    'FollowPath.desired_linear_vel': { double: settings.speedMps },
  });
  graph.services.add('/controller_server/list_parameters', listParameters(read));
  graph.services.add('/controller_server/get_parameters', getParameters(read));
}

export function servePlanner(parts: Nav2Parts): ActionServer<unknown> {
  const { context, base, planTopic } = parts;
  const goal = fields({ goal: poseStamped, start: poseStamped, planner_id: text, use_start: flag });
  const { plannerPlugins: plugins } = context.settings;
  const readParameters = getParameters(() => ({ planner_plugins: plugins }));
  context.graph.services.add('/planner_server/get_parameters', readParameters);
  return new ActionServer(context, {
    ...nav2Action(parts, '/compute_path_to_pose', 'ComputePathToPose'),
    isQuestion: true,
    goal,
    result: (errorCode) => ({
      path: { header: header(stampOf(0), ''), poses: [] },
      planning_time: stampOf(0),
      ...errorFields(parts, errorCode),
    }),
    execute(args, finish) {
      let result = {};
      const stop = context.timers.after(PLANNING_MS, () => {
        const isKnown = args.planner_id ? plugins.includes(args.planner_id) : plugins.length === 1;
        if (!isKnown) return finish(CODES.noPlugin);
        const target = targetOf(args.goal);
        const found = plan(parts, args.use_start ? targetOf(args.start) : base.poseAt(), target);
        if (found.errorCode !== undefined) return finish(found.errorCode);
        const message = pathMessage(parts, found.corners, target.theta);
        result = { path: message, planning_time: stampOf(PLANNING_MS) };
        planTopic.publish(sampleOf(() => message));
        finish(0);
      });
      return { stop, result: () => result };
    },
  });
}

export function serveController(parts: Nav2Parts, random: Random): ActionServer<Pursuit> {
  const { context, base, smoother, rosout } = parts;
  const { timers, faults } = context;
  const names = { controller_id: text, goal_checker_id: text, progress_checker_id: text };
  const goal = fields({ path, ...names }).transform((args): Pursuit => {
    const poses = args.path.poses.map(targetOf);
    const end = poses.at(-1);
    return {
      course: end ? new Course(parts, poses, end.theta, drawManner(parts, random)) : null,
      movedAtMs: timers.nowMs,
    };
  });

  return new ActionServer<Pursuit>(context, {
    ...nav2Action(parts, '/follow_path', 'FollowPath'),
    memoryMs: MEMORY_MS,
    goal,
    result: (errorCode) => ({ result: {}, ...errorFields(parts, errorCode) }),
    execute(pursuit, finish) {
      const { course } = pursuit;
      if (!course || faults.has('silent-lidar')) {
        finish(course ? CODES.noTransform : CODES.invalidPath);
        return { stop() {} };
      }
      const fail = (errorCode: number, reason: string): [] => {
        rosout('error', '/controller_server', reason);
        finish(errorCode);
        return [];
      };
      const release = smoother.steer({
        moves: () => course.moves() ?? fail(CODES.noWay, 'Controller patience exceeded'),
        onDone: () => finish(0),
      });
      const stopWatching = timers.atRate(WATCH_HZ, () => {
        if (faults.has('silent-lidar'))
          fail(CODES.noTransform, 'Unable to transform goal pose into costmap frame');
        else if (!faults.has('wheels-held')) pursuit.movedAtMs = timers.nowMs;
        else if (timers.nowMs - pursuit.movedAtMs >= PATIENCE_MS)
          fail(CODES.noProgress, 'Failed to make progress');
      });
      return {
        feedback: () => ({
          distance_to_goal: Math.fround(lengthM(course.ahead())),
          speed: Math.fround(Math.abs(base.velocityAt().linear)),
        }),
        stop() {
          stopWatching();
          release();
        },
      };
    },
  });
}
