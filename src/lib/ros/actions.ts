/* The topics and the service that every ROS 2 action has under `<action>/_action`. */
import { z } from 'zod';

import type { Payload } from '../model/payload';

export const GOAL_LIST_TYPE = 'action_msgs/msg/GoalStatusArray';
export const CANCEL_TYPE = 'action_msgs/srv/CancelGoal';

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

export const feedbackMessageSchema = z.object({ goal_id: goalIdSchema, feedback: z.unknown() });

const EVERY_GOAL = 'AAAAAAAAAAAAAAAAAAAAAA==';

/** A zero id with a zero stamp cancels every goal, whoever sent it. */
export function cancelRequest(goalId: string | null): Payload {
  return { goal_info: { goal_id: { uuid: goalId ?? EVERY_GOAL }, stamp: { sec: 0, nanosec: 0 } } };
}

/** 3, "terminated", proves no end: a goal that is still canceling gets it too. */
const UNKNOWN_GOAL = 2;

export const cancelReplySchema = z
  .object({ return_code: z.number(), goals_canceling: z.array(z.unknown()) })
  .transform(({ return_code, goals_canceling }) => ({
    isGoalGone: return_code === UNKNOWN_GOAL,
    foundNothing: return_code === 0 && goals_canceling.length === 0,
  }));
