import { z } from 'zod';

import { stampedPose } from './geometry';
import type { Pose2D } from '../base/geometry/pose';
import { firstFew } from '../base/text';
import { isRecord, type Payload } from '../model/payload';

/** An action that moves the base. One of a lower `depth` sends goals to those below it. */
export interface BaseAction {
  name: string;
  type: string;
  depth: number;
}

const stock = (name: string, type: string, depth: number): BaseAction => ({
  name,
  type: `nav2_msgs/action/${type}`,
  depth,
});

export const NAVIGATOR = stock('/navigate_to_pose', 'NavigateToPose', 1);
export const CONTROLLER = stock('/follow_path', 'FollowPath', 3);
export const BASE_ACTIONS = [
  stock('/follow_waypoints', 'FollowWaypoints', 0),
  stock('/follow_gps_waypoints', 'FollowGPSWaypoints', 0),
  stock('/follow_object', 'FollowObject', 0),
  stock('/dock_robot', 'DockRobot', 0),
  stock('/undock_robot', 'UndockRobot', 0),
  stock('/navigate_through_poses', 'NavigateThroughPoses', 1),
  stock('/spin', 'Spin', 2),
  stock('/backup', 'BackUp', 2),
  stock('/drive_on_heading', 'DriveOnHeading', 2),
  stock('/assisted_teleop', 'AssistedTeleop', 2),
];

/** A navigator reports at each tick of its tree, so its silence means that it is dead or frozen. */
export const reportsSteadily = (type: string): boolean =>
  /\/Navigate(ToPose|ThroughPoses)$/.test(type);

export function navigationGoal(pose: Pose2D): Payload {
  return { pose: stampedPose(pose), behavior_tree: '' };
}

/** Nav2's distance is 0 until it has a plan, and jumps on a replan. */
export const navigationFeedbackSchema = z
  .object({
    distance_remaining: z.number().positive().nullable().catch(null),
    number_of_recoveries: z.number().int().nonnegative().catch(0),
  })
  .transform((feedback) => ({
    distanceRemainingM: feedback.distance_remaining,
    recoveries: feedback.number_of_recoveries,
  }));

/** The `error_code` values of nav2_msgs' actions, from Jazzy on. */
const ERROR_WORDS: readonly (readonly [words: string, ...codes: number[]])[] = [
  ['A Nav2 server refused or missed the request', 1, 2],
  ['Nav2 failed without saying why', 100, 200, 300, 400, 500, 600, 899, 999, 9000, 9100],
  ['The behavior failed without saying why', 700, 710, 720, 730, 740],
  ['The controller is not set up', 101],
  ['The planner is not set up', 201, 301],
  ['The path smoother is not set up', 501],
  ['The route graph is not set up', 402, 407],
  ['The behavior tree is not set up', 9001, 9101],
  ["The robot's position is unavailable", 102, 202, 302, 401, 702, 712, 722, 732, 801, 9002, 9102],
  ['The route is unusable', 103, 505],
  ['No safe way to move', 104, 106],
  ['The robot is stuck', 105],
  ['Nav2 timed out', 107, 108, 207, 307, 404, 502, 804, 907, 9003, 9103],
  ['The behavior ran out of time', 701, 711, 721, 731, 741],
  ['The robot is outside the map', 203, 303],
  ['The goal is outside the map', 204, 304],
  ['The robot is inside an obstacle', 205, 305],
  ['The goal is inside an obstacle', 206, 306],
  ['No route to the goal', 208, 308, 405],
  ['No poses were given', 309, 602],
  ['The robot or the goal is not on the route graph', 403],
  ['An operation on the route failed', 406],
  ['The smoothed route meets an obstacle', 503],
  ['The route could not be smoothed', 504],
  ["A waypoint's task failed", 601],
  ['A waypoint was missed', 603],
  ['An obstacle is in the way', 703, 714, 723],
  ['The distance or the speed is invalid', 713, 724],
  ['No command came for assisted driving in time', 733],
  ['Could not see the object', 802],
  ['Could not follow the object', 803],
  ['The dock is unknown', 901],
  ['The dock is invalid', 902],
  ['Could not reach the dock', 903],
  ['Could not see the dock', 904],
  ['Could not enter or leave the dock', 905],
  ['Could not charge at the dock', 906],
];

/** The first releases of FollowObject use the dock's numbers for errors of their own. */
const FOLLOW_OBJECT_WORDS: typeof ERROR_WORDS = [
  ["The robot's position is unavailable", 901],
  ['Could not see the object', 902],
  ['Could not follow the object', 903],
  ['Nav2 timed out', 904],
];

/** The text that a service or an action gives with its reply, if any. */
export function replyText(reply: unknown): string {
  const texts = isRecord(reply) ? [reply.message, reply.error_msg] : [];
  return texts.find((text): text is string => typeof text === 'string' && text !== '') ?? '';
}

interface Failure {
  message: string;
  errorCode?: number;
}

function codeWords(actionType: string, code: number): string {
  const own = actionType.endsWith('/FollowObject') ? FOLLOW_OBJECT_WORDS : [];
  // Other packages number their errors in their own way.
  const known = /^(nav2|opennav_docking)_msgs\//.test(actionType) ? [...own, ...ERROR_WORDS] : [];
  const words = known.find((row) => row.includes(code))?.[0] ?? 'The robot reported an error';
  return `${words} (code ${code})`;
}

/** Null where the result names no cause: on Humble, and for a goal that was replaced. */
export function failureOf(actionType: string, result: unknown): Failure | null {
  const code = isRecord(result) && typeof result.error_code === 'number' ? result.error_code : 0;
  const text = replyText(result);
  if (code === 0) return text ? { message: text } : null;
  return { message: `${codeWords(actionType, code)}${text && `: ${text}`}`, errorCode: code };
}

/** An index on Humble, and from Jazzy on a message whose index Kilted renames. */
const missedWaypointSchema = z.union([
  z.number().transform((index) => ({ index, code: 0 })),
  z
    .object({
      index: z.number().default(0),
      waypoint_index: z.number().optional(),
      error_code: z.number().default(0),
    })
    .transform((each) => ({ index: each.waypoint_index ?? each.index, code: each.error_code })),
]);
const missedSchema = z.object({ missed_waypoints: z.array(missedWaypointSchema) });

/** FollowWaypoints ends with status 4 even where it missed every pose. */
export function missedWaypointsOf(result: unknown): Failure | null {
  const missed = missedSchema.safeParse(result).data?.missed_waypoints ?? [];
  if (missed.length === 0) return null;
  const numbers = firstFew(missed.map(({ index }) => String(index + 1)));
  const message = `Missed ${missed.length === 1 ? 'pose' : 'poses'} ${numbers}`;
  const errorCode = missed.find(({ code }) => code !== 0)?.code;
  if (errorCode === undefined) return { message };
  return { message: `${message}: ${codeWords(NAVIGATOR.type, errorCode)}`, errorCode };
}
