/* Asks Nav2's planner for each leg of a mission, and remembers the answers for this connection. */
import { type Point, type Pose2D } from '../../base/geometry/pose';
import { createLive, type Live } from '../../base/live';
import { poseOf } from '../../robot/localization/localization';
import type { RouteAnswer } from '../../robot/planner';
import type { Robot } from '../../robot/robot';
import {
  type CheckedLeg,
  checkedLeg,
  detourOf,
  type Travel,
  uncheckedTravel,
  withLeg,
} from '../progress/travel';

export interface Route {
  /** In the order that they are driven to. */
  poses: readonly Pose2D[];
  loop: boolean;
}

export interface RouteLeg {
  /** Into the route's poses. */
  index: number;
  /** Null for the first leg of a robot that is not localized. */
  from: Pose2D | null;
  to: Pose2D;
  /** Null where the planner has not said. */
  answer: CheckedLeg['answer'] | null;
}

interface CheckOptions {
  signal?: AbortSignal;
  /** Asks again for the legs that were found before. */
  isFresh?: boolean;
  onProgress?(fraction: number): Promise<void>;
}

export interface RouteChecker {
  travel: Live<Travel>;
  /** Ends early, with what it has, once the robot is under way or the signal aborts. */
  check(route: Route, options: CheckOptions): Promise<RouteLeg[]>;
}

/** A planner that is inactive or gone would refuse every leg, and each costs the bridge. */
const MOST_UNKNOWNS_IN_A_ROW = 2;

function orderOf({ poses, loop }: Route): [index: number, to: Pose2D][] {
  const once = [...poses.entries()];
  return loop && once.length > 1 ? [...once, ...once.slice(0, 1)] : once;
}

/** The leg after a waypoint that cannot be reached begins where the robot would still be. */
export function legsOf(travel: Travel, route: Route, start: Pose2D | null): RouteLeg[] {
  let from = start;
  return orderOf(route).map(([index, to]) => {
    const leg = { index, from, to, answer: from && checkedLeg(travel, from, to) };
    if (leg.answer?.kind !== 'unreachable') from = to;
    return leg;
  });
}

export function foundRoutes(legs: readonly RouteLeg[]): (readonly Point[])[] {
  return legs.flatMap(({ answer }) => (answer?.kind === 'found' ? [answer.points] : []));
}

export function isUnreachable(legs: readonly RouteLeg[], index: number): boolean {
  return legs[index]?.answer?.kind === 'unreachable';
}

export function createRouteChecker(robot: Robot): RouteChecker {
  const { planner, discovery, localization, map, profile } = robot;
  const travel = createLive(uncheckedTravel(profile.maxLinear));
  let plannedOn = map.grid.getState();

  async function refreshTravel(isFresh = false): Promise<void> {
    const speedMps = await discovery.cruisingSpeedMps();
    if (speedMps) travel.set({ ...travel.getState(), speedMps, isSpeedKnown: true });
    const grid = map.grid.getState();
    if (isFresh || grid !== plannedOn) travel.set({ ...travel.getState(), legs: new Map() });
    plannedOn = grid;
  }

  /** A route that was found before is not asked for again. */
  async function planLeg(
    from: Pose2D,
    restsAt: Point | undefined,
    to: Pose2D,
    signal?: AbortSignal,
  ): Promise<RouteAnswer> {
    const known = checkedLeg(travel.getState(), from, to);
    if (known?.kind === 'found') return known;
    const answer = await planner.findRoute({ ...from, ...restsAt }, to, signal);
    if (answer.kind !== 'unknown') travel.set(withLeg(travel.getState(), to, { from, answer }));
    return answer;
  }

  async function check(
    route: Route,
    { signal, isFresh, onProgress }: CheckOptions,
  ): Promise<RouteLeg[]> {
    await refreshTravel(isFresh);
    const start = poseOf(localization.estimate.getState());
    const order = orderOf(route);
    let from = start;
    // The planner may end a route beside a blocked waypoint, and could not set out from inside it.
    let restsAt: Point | undefined;
    let unknownsInARow = 0;
    for (const [done, [, to]] of order.entries()) {
      if (signal?.aborted || planner.refusal() || unknownsInARow >= MOST_UNKNOWNS_IN_A_ROW) break;
      await onProgress?.(done / order.length);
      const answer: RouteAnswer | null = from && (await planLeg(from, restsAt, to, signal));
      unknownsInARow = answer?.kind === 'unknown' ? unknownsInARow + 1 : 0;
      if (answer?.kind === 'unreachable') continue;
      from = to;
      restsAt = answer?.kind === 'found' ? answer.points.at(-1) : undefined;
    }
    const legs = legsOf(travel.getState(), route, start);
    travel.set({ ...travel.getState(), detour: detourOf(foundRoutes(legs)) });
    return legs;
  }

  return { travel, check };
}
