/* What is known of a mission's legs before they are driven. */
import { distanceM, type Point, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { RouteAnswer } from '../../robot/planner';

export interface CheckedLeg {
  from: Point;
  answer: Exclude<RouteAnswer, { kind: 'unknown' }>;
}

export interface Travel {
  /** Nav2's own, where the robot can say, and else the profile's limit. */
  speedMps: number;
  isSpeedKnown: boolean;
  /** How much longer than the straight line a route is taken to be, where it is not known. */
  detour: number;
  /** By where they end. */
  legs: ReadonlyMap<string, readonly CheckedLeg[]>;
}

const USUAL_DETOUR = 1.25;
/** The usual detour counts as this many straight metres, against those that have been planned. */
const USUAL_DETOUR_M = 20;
const UNKNOWN_LEG_M = 5;
/** A robot rests near its waypoint, not on it. */
const SAME_START_M = 0.5;
const LEGS_KEPT_PER_END = 4;
const USUAL_TURN_RAD = Math.PI;
/** Planning, speeding up and the slow approach. */
const START_AND_STOP_MS = 1000;
const TURN_MS_PER_RAD = 800;

const keyOf = ({ x, y }: Point): string => `${x} ${y}`;
const startsAt = (leg: CheckedLeg, from: Point): boolean =>
  distanceM(leg.from, from) <= SAME_START_M;

export function uncheckedTravel(speedMps: number): Travel {
  return { speedMps, isSpeedKnown: false, detour: USUAL_DETOUR, legs: new Map() };
}

export function checkedLeg({ legs }: Travel, from: Point, to: Point): CheckedLeg['answer'] | null {
  return legs.get(keyOf(to))?.find((leg) => startsAt(leg, from))?.answer ?? null;
}

export function withLeg(travel: Travel, to: Point, leg: CheckedLeg): Travel {
  const others = travel.legs.get(keyOf(to))?.filter((other) => !startsAt(other, leg.from)) ?? [];
  const kept = [leg, ...others].slice(0, LEGS_KEPT_PER_END);
  return { ...travel, legs: new Map(travel.legs).set(keyOf(to), kept) };
}

export function lengthM(points: readonly Point[]): number {
  return points.reduce((sum, point, at) => sum + distanceM(points[at - 1] ?? point, point), 0);
}

export function detourOf(routes: readonly (readonly Point[])[]): number {
  let routeM = USUAL_DETOUR * USUAL_DETOUR_M;
  let straightM = USUAL_DETOUR_M;
  for (const points of routes) {
    routeM += lengthM(points);
    straightM += lengthM([...points.slice(0, 1), ...points.slice(-1)]);
  }
  return routeM / straightM;
}

const bearing = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

/** The turns on the spot, to set out and to face the waypoint's way. */
function turnRad(points: readonly Point[], from: Point | Pose2D, to: Pose2D): number {
  const [first, second = to] = points;
  const setOut = first && 'theta' in from ? wrapAngle(bearing(first, second) - from.theta) : null;
  const arrival = bearing(points.at(-3) ?? first ?? from, points.at(-1) ?? to);
  return Math.abs(setOut ?? USUAL_TURN_RAD / 2) + Math.abs(wrapAngle(to.theta - arrival));
}

/** The metres to drive, and the time that comes on top of them. */
export function legGuess(
  travel: Travel,
  from: Point | Pose2D | null,
  to: Point | Pose2D,
): { routeM: number; extraMs: number } {
  const answer = from && checkedLeg(travel, from, to);
  const points = answer?.kind === 'found' ? answer.points : null;
  const straightM = from ? distanceM(from, to) : UNKNOWN_LEG_M;
  const turn = points && from && 'theta' in to ? turnRad(points, from, to) : USUAL_TURN_RAD;
  return {
    routeM: points ? lengthM(points) : straightM * travel.detour,
    extraMs: START_AND_STOP_MS + turn * TURN_MS_PER_RAD,
  };
}
