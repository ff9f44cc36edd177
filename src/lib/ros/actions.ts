/* The topics and the service that every ROS 2 action has under `<action>/_action`. */
import { z } from 'zod';

import type { Payload } from '../model/payload';

/** `action_msgs/msg/GoalStatus`, which an `action_result` frame carries too. */
const GOAL_STATUS = {
  accepted: 1,
  executing: 2,
  canceling: 3,
  succeeded: 4,
  canceled: 5,
  aborted: 6,
} as const;

export type GoalEnding = 'succeeded' | 'canceled' | 'aborted';

export function goalEnding(status: number): GoalEnding | null {
  const endings = ['succeeded', 'canceled', 'aborted'] as const;
  return endings.find((ending) => GOAL_STATUS[ending] === status) ?? null;
}

export const GOAL_LIST_TYPE = 'action_msgs/msg/GoalStatusArray';

/** Goal id to status, oldest goal first. Finished goals stay listed for a while. */
export type GoalList = ReadonlyMap<string, number>;

const goalIdSchema = z.object({ uuid: z.base64().min(1).max(64) }).transform(({ uuid }) => uuid);

export const goalListSchema = z
  .object({
    status_list: z.array(
      z.object({ goal_info: z.object({ goal_id: goalIdSchema }), status: z.number() }),
    ),
  })
  .transform(
    ({ status_list }): GoalList =>
      new Map(status_list.map(({ goal_info, status }) => [goal_info.goal_id, status])),
  );

export function liveIdsOf(list: GoalList | null): string[] {
  return [...(list ?? [])].filter(([, status]) => goalEnding(status) === null).map(([id]) => id);
}

export function hasCancelingGoal(list: GoalList | null): boolean {
  return [...(list?.values() ?? [])].includes(GOAL_STATUS.canceling);
}

export const feedbackMessageSchema = z.object({ goal_id: goalIdSchema, feedback: z.unknown() });

const EVERY_GOAL = 'AAAAAAAAAAAAAAAAAAAAAA==';

/** A frozen server takes the cancel when it thaws, as long as the bridge has not given up. */
const CANCEL_TIMEOUT_SEC = 15;

/** It works on every release and from any socket. A null id cancels every goal, whoever sent it. */
export function cancelCall(
  action: string,
  goalId: string | null,
): { service: string; type: string; args: Payload; timeoutSec: number; isUrgent: true } {
  const goal_info = { goal_id: { uuid: goalId ?? EVERY_GOAL }, stamp: { sec: 0, nanosec: 0 } };
  const service = `${action}/_action/cancel_goal`;
  const type = 'action_msgs/srv/CancelGoal';
  return { service, type, args: { goal_info }, timeoutSec: CANCEL_TIMEOUT_SEC, isUrgent: true };
}

/** 3, "terminated", proves no end: a goal that is still canceling gets it too. */
const UNKNOWN_GOAL = 2;

const cancelReplySchema = z.object({
  return_code: z.number(),
  goals_canceling: z.array(z.unknown()),
});

/**
 * `absent`: the server does not have the goal, or for a null id any. `unserved`: there is no server.
 * `canceling`: a null id has hit a goal, which has yet to end.
 */
export function readCancelReply(
  reply: { values: unknown } | { message: string },
  goalId: string | null,
): 'absent' | 'unserved' | 'canceling' | null {
  if ('message' in reply) return reply.message.endsWith('does not exist') ? 'unserved' : null;
  const answer = cancelReplySchema.safeParse(reply.values).data;
  if (goalId !== null) return answer?.return_code === UNKNOWN_GOAL ? 'absent' : null;
  if (answer?.return_code !== 0) return null;
  return answer.goals_canceling.length === 0 ? 'absent' : 'canceling';
}
