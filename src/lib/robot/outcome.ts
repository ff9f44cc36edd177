import type { Pose2D } from '../base/geometry/pose';
import { isRecord } from '../model/payload';
import type { GoalEnding } from '../ros/actions';
import { failureOf, missedWaypointsOf, replyText } from '../ros/navigation';

/** How a command ended, as far as there is evidence. `message` is in plain words. */
export type Outcome =
  | { kind: 'succeeded'; message: string; reply?: unknown }
  /** `errorCode` is the `error_code` of an action's result, where that is not 0. */
  | { kind: 'failed'; code: FailureCode; message: string; errorCode?: number; reply?: unknown }
  /** Seen to have ended because it was canceled, or canceled before it was sent. */
  | { kind: 'canceled' }
  /** Another goal took its place. */
  | { kind: 'replaced'; by: 'us' | 'anotherClient' }
  /** It never left the phone, so sending it again repeats nothing. */
  | { kind: 'notSent'; message: string }
  /** It left the phone, and nothing shows how it ended. Another client may have been at work. */
  | { kind: 'unknown'; message: string; sawOtherGoal?: true };

export type FailureCode =
  'rejected' | 'aborted' | 'refused' | 'timeout' | 'wrongType' | 'noImage' | 'storage';

export const CANCELED: Outcome = { kind: 'canceled' };
export const REPLACED_BY_US: Outcome = { kind: 'replaced', by: 'us' };
export const NOT_CONNECTED: Outcome = { kind: 'notSent', message: 'The robot is not connected' };

/** The bridge's reply where a server has rejected the goal. */
export const GOAL_REJECTED = 'Action goal was rejected';

const REFUSAL_WORDS = new Map([
  [GOAL_REJECTED, 'The robot rejected the goal. Check that Nav2 is active'],
  ['No action server available', 'No action server available. Check that it is running'],
]);

/** Why a goal at this pose cannot be sent, if so. */
export function goalPoseFault(pose: Pose2D, mapFrame: string): string | null {
  if (![pose.x, pose.y, pose.theta].every(Number.isFinite))
    return 'The goal is not a valid position';
  if (pose.frame === mapFrame) return null;
  return `This place is in the frame "${pose.frame}", but the robot's map frame is "${mapFrame}"`;
}

/** For a goal that the bridge or the server would not take. */
export function outcomeOfRefusal(reply: string): Outcome {
  return { kind: 'failed', code: 'rejected', message: REFUSAL_WORDS.get(reply) ?? reply, reply };
}

/** An answer that carries `success: false` is a failure, whatever the bridge made of it. */
function outcomeOfReply(reply: unknown, successWords: string): Outcome {
  if (!isRecord(reply) || reply.success !== false) {
    return { kind: 'succeeded', message: replyText(reply) || successWords, reply };
  }
  const message = replyText(reply) || 'The robot replied with success: false';
  return { kind: 'failed', code: 'refused', message, reply };
}

/** These say no in a field `result`, and not by `success: false`. */
const GOOD_RESULTS = new Map<string, unknown>([
  ['nav2_msgs/srv/LoadMap', 0],
  ['nav2_msgs/srv/SaveMap', true],
  ['slam_toolbox/srv/SaveMap', 0],
  ['slam_toolbox/srv/SerializePoseGraph', 0],
]);

export function outcomeOfServiceReply(serviceType: string, reply: unknown): Outcome {
  const good = GOOD_RESULTS.get(serviceType);
  const result = isRecord(reply) ? (reply.result ?? good) : good;
  if (good === undefined || result === good) return outcomeOfReply(reply, 'Answered');
  const message = `The robot replied with result: ${JSON.stringify(result)}`;
  return { kind: 'failed', code: 'refused', message, reply };
}

export function outcomeOfResult(actionType: string, ending: GoalEnding, reply: unknown): Outcome {
  if (ending === 'canceled') return CANCELED;
  const failure = failureOf(actionType, reply);
  if (ending === 'aborted') {
    const message = 'The robot gave up on the goal without saying why';
    return { kind: 'failed', code: 'aborted', message, ...failure, reply };
  }
  const missed = missedWaypointsOf(reply);
  if (missed) return { kind: 'failed', code: 'refused', ...missed, reply };
  const outcome = outcomeOfReply(reply, 'Succeeded');
  return outcome.kind === 'failed' ? { ...outcome, ...failure } : outcome;
}
