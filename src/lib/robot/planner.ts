/* Routes from Nav2's planner, without driving them. */
import { z } from 'zod';

import type { Discovery } from './discovery/discovery';
import { createQuestions } from './discovery/questions';
import type { Motion } from './motion/motion';
import type { PartContext } from './partContext';
import { distanceM, type Point, type Pose2D } from '../base/geometry/pose';
import { formatDistance } from '../base/text';
import { firstValue } from '../base/time/waiting';
import type { GoalEnd } from '../link/robotLink';
import { inNamespace } from '../model/profile';
import { stampedPose } from '../ros/geometry';
import { failureOf } from '../ros/navigation';
import { pathPoints, pathSchema } from '../ros/sensorMessages';

const ACTION = '/compute_path_to_pose';
const TYPE = 'nav2_msgs/action/ComputePathToPose';
const PARAMETERS = '/planner_server/get_parameters';
/** The plugin that Nav2's default behavior trees ask for. */
const USUAL_PLUGIN = 'GridBased';
const ANSWER_WITHIN_MS = 10_000;
/** Goal outside the map, goal in an obstacle, no route. Any other code says nothing of the goal. */
const UNREACHABLE_CODES = [204, 206, 208];
/** A grid planner's path zigzags from cell to cell, which the robot does not. */
const POINT_GAP_M = 0.3;
/** The planner publishes each route as the robot's plan, and that comes on a slower socket. */
const PLAN_LINGERS_MS = 3000;

export type RouteAnswer =
  | { kind: 'found'; points: readonly Point[] }
  | { kind: 'unreachable'; message: string }
  | { kind: 'unknown' };

export interface Planner {
  /** Why it cannot be asked now, or null. */
  refusal(): string | null;
  findRoute(from: Pose2D, to: Pose2D, signal?: AbortSignal): Promise<RouteAnswer>;
  /** A plan that is published now is an answer to this app, and not where the robot is going. */
  wasJustAsked(): boolean;
}

const UNKNOWN: RouteAnswer = { kind: 'unknown' };
const foundSchema = z.object({ path: pathSchema });
/** Humble's result has no code. */
const abortedSchema = z.object({ error_code: z.number().optional() });
const pluginsSchema = z
  .object({ values: z.array(z.object({ string_array_value: z.array(z.string()) })) })
  .transform(({ values }) => values.flatMap((value) => value.string_array_value));

function thinned(points: readonly Point[]): Point[] {
  const kept: Point[] = [];
  points.forEach((point, index) => {
    const last = kept.at(-1);
    if (!last || index === points.length - 1 || distanceM(last, point) >= POINT_GAP_M)
      kept.push(point);
  });
  return kept;
}

/** A planner counts a path as found that ends anywhere within its own tolerance of the goal. */
function routeAnswer(points: Point[], to: Point, toleranceM: number): RouteAnswer {
  const last = points.at(-1);
  if (!last) return UNKNOWN;
  const shortM = distanceM(last, to);
  if (shortM <= toleranceM) return { kind: 'found', points };
  return { kind: 'unreachable', message: `The route ends ${formatDistance(shortM)} short` };
}

function answerOf(end: GoalEnd | null, to: Point, toleranceM: number): RouteAnswer {
  if (end?.kind === 'succeeded') {
    const poses = foundSchema.safeParse(end.values).data?.path.poses ?? [];
    return routeAnswer(thinned(pathPoints(poses, (x, y) => ({ x, y }))), to, toleranceM);
  }
  if (end?.kind !== 'aborted') return UNKNOWN;
  const code = abortedSchema.safeParse(end.values).data?.error_code;
  if (code !== undefined && !UNREACHABLE_CODES.includes(code)) return UNKNOWN;
  return { kind: 'unreachable', message: failureOf(TYPE, end.values)?.message ?? 'No route' };
}

export function createPlanner(
  context: PartContext,
  { discovery, motion }: { discovery: Discovery; motion: Motion },
): Planner {
  const { profile, link, clock } = context;
  const questions = createQuestions(context);
  const action = inNamespace(profile, ACTION);
  let askedUntilMs = -Infinity;
  let plugins: string[] | null = null;
  link.on('status', () => (plugins = null));

  /** A planner with several plugins refuses a request that names none. */
  async function choosePlugin(): Promise<string> {
    const service = inNamespace(profile, PARAMETERS);
    if (!discovery.catalog.getState().services?.includes(service)) return '';
    const type = 'rcl_interfaces/srv/GetParameters';
    const args = { names: ['planner_plugins'] };
    plugins ??= await questions.askBriefly({ service, type, args, answer: pluginsSchema });
    return plugins?.find((name) => name === USUAL_PLUGIN) ?? plugins?.[0] ?? '';
  }

  function refusal(): string | null {
    if (link.status !== 'connected') return 'The robot is not connected.';
    // The planner serves one request at a time, so ours would preempt a goal's own.
    if (motion.mover.getState() !== 'nobody') return 'The robot is under way.';
    const isListed = discovery.catalog.getState().actions?.includes(action);
    return isListed ? null : `The robot does not list ${action}.`;
  }

  return {
    refusal,
    wasJustAsked: () => clock.uptimeMs() < askedUntilMs,
    async findRoute(from, to, signal) {
      const planner_id = await choosePlugin();
      if (refusal()) return UNKNOWN;
      const args = { start: stampedPose(from), goal: stampedPose(to), use_start: true, planner_id };
      const end = await firstValue<GoalEnd | null>(
        clock,
        { timeoutMs: ANSWER_WITHIN_MS, signal },
        (report) => {
          askedUntilMs = Infinity;
          const sent = link.sendGoal(
            { action, type: TYPE, args, wantsFeedback: false },
            { onFeedback: () => undefined, onEnd: report },
          );
          const stopWatching = motion.mover.subscribe(() => report(null));
          return () => {
            askedUntilMs = clock.uptimeMs() + PLAN_LINGERS_MS;
            stopWatching();
            // A cancel that reached the planner would end a goal's request along with ours.
            if (!sent.hasLeft) sent.cancel();
            sent.forget();
          };
        },
      );
      return answerOf(end, to, profile.arrivalToleranceM);
    },
  };
}
