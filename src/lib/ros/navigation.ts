import { z } from 'zod';

import { poseToRos, zeroStampHeader } from './geometry';
import type { Pose2D } from '../base/geometry/pose';
import { isRecord, type Payload } from '../model/payload';

export const NAVIGATE_TYPE = 'nav2_msgs/action/NavigateToPose';

export function navigationGoal(pose: Pose2D): Payload {
  return {
    pose: { header: zeroStampHeader(pose.frame), pose: poseToRos(pose) },
    behavior_tree: '',
  };
}

/** Nav2 reports a distance of 0 until it has a plan. */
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
  ['Nav2 failed without saying why', 100, 200, 700, 710, 999, 9000],
  ['The controller is not set up', 101],
  ['The planner is not set up', 201],
  ['The behavior tree is not set up', 9001],
  ["The robot's position is unavailable", 102, 202, 702, 712, 9002],
  ['The route is unusable', 103],
  ['No safe way to move', 104, 106],
  ['The robot is stuck', 105],
  ['Nav2 timed out', 107, 108, 207, 701, 711, 907, 9003],
  ['The robot is outside the map', 203],
  ['The goal is outside the map', 204],
  ['The robot is inside an obstacle', 205],
  ['The goal is inside an obstacle', 206],
  ['No route to the goal', 208],
  ['An obstacle is in the way', 703, 714],
  ['The back-up request is invalid', 713],
  ['The dock is unknown', 901],
  ['The dock is invalid', 902],
  ['Could not reach the dock', 903],
  ['Could not see the dock', 904],
  ['Could not enter the dock', 905],
  ['Could not charge at the dock', 906],
];

/** The text that a service or an action gives with its reply, if any. */
export function replyText(reply: unknown): string {
  const texts = isRecord(reply) ? [reply.message, reply.error_msg] : [];
  return texts.find((text): text is string => typeof text === 'string' && text !== '') ?? '';
}

/** Null where the result names no cause: on Humble, and for a goal that was replaced. */
export function failureWords(actionType: string, result: unknown): string | null {
  const code = isRecord(result) && typeof result.error_code === 'number' ? result.error_code : 0;
  const text = replyText(result);
  if (code === 0) return text || null;
  // Other packages number their errors in their own way.
  const known = actionType.startsWith('nav2_msgs/') ? ERROR_WORDS : [];
  const words = known.find((row) => row.includes(code))?.[0] ?? 'The robot reported an error';
  return `${words} (code ${code})${text && `: ${text}`}`;
}
