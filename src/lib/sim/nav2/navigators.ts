/* The two navigators, and the waypoint follower that drives through one of them. */
import { z } from 'zod';

import type { Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { Random } from '../random';
import { drawManner } from './course';
import { errorFields, nav2Action, type Nav2Parts } from './parts';
import { Trip, type TripParts } from './trip';
import { ActionServer, type Errand, type Execution, type Finish } from '../graph/actionServer';
import { STATUS } from '../graph/goalList';
import { stampedPose, stampOf } from '../graph/messages';
import { fields, poseStamped, targetOf, text } from '../graph/schemas';

export interface Destination {
  pose: Pose2D;
  behavior_tree: string;
}

const JUMPY_FEEDBACK_HZ = 100;
const BETWEEN_WAYPOINTS_MS = 500;

const pose = poseStamped.transform(targetOf);
const poses = z.array(pose).default([]);
const count = z.int().default(0);

/** Planning through poses has the planner's codes, from 300. */
const throughPosesCode = (code: number): number => (code >= 200 ? code + 100 : code);

export function serveNavigators(
  parts: TripParts,
  random: Random,
): [toPose: ActionServer<Destination>, throughPoses: ActionServer<unknown>] {
  const { context } = parts;
  const { faults, settings } = context;
  const shared = {
    result: (errorCode: number) =>
      parts.isHumble ? { result: {} } : errorFields(parts, errorCode),
    feedbackHz: () =>
      faults.has('jumpy-feedback') ? JUMPY_FEEDBACK_HZ : settings.rates.feedbackHz,
  };
  const travel = (
    goals: Pose2D[],
    tree: string,
    finish: Finish,
    isThroughPoses = false,
  ): Execution => {
    // A tree is named by its file, and only one navigator works at a time.
    if (tree.includes('<') || (isThroughPoses ? toPose : throughPoses).isBusy) {
      finish(0, false);
      return { stop() {} };
    }
    const trip = new Trip(parts, goals, drawManner(parts, random), finish);
    return {
      stop: () => trip.stop(),
      abandon: () => trip.abandon(),
      result: () =>
        errorFields(parts, isThroughPoses ? throughPosesCode(trip.errorCode) : trip.errorCode),
      feedback: () => ({
        ...trip.feedback(),
        ...(isThroughPoses && { number_of_poses_remaining: trip.goals.length }),
      }),
    };
  };

  const toPoseAction = nav2Action(parts, '/navigate_to_pose', 'NavigateToPose');
  const toPose: ActionServer<Destination> = new ActionServer(context, {
    ...toPoseAction,
    ...shared,
    goal: fields({ pose, behavior_tree: text }),
    target: (args) => args.pose,
    refusal: () => (faults.has('ignore-goals') ? 'silent' : toPoseAction.refusal()),
    execute: (args, finish) => travel([args.pose], args.behavior_tree, finish),
  });
  const throughPoses: ActionServer<{ poses: Pose2D[]; behavior_tree: string }> = new ActionServer(
    context,
    {
      ...nav2Action(parts, '/navigate_through_poses', 'NavigateThroughPoses'),
      ...shared,
      goal: fields({ poses, behavior_tree: text }),
      execute: (args, finish) => travel([...args.poses], args.behavior_tree, finish, true),
    },
  );
  return [toPose, throughPoses];
}

/** It goes on after a leg that failed or was canceled, and succeeds even if it reached nothing. */
export function serveWaypointFollower(
  parts: Nav2Parts,
  navigator: ActionServer<Destination>,
): ActionServer<unknown> {
  const { context } = parts;
  return new ActionServer(context, {
    ...nav2Action(parts, '/follow_waypoints', 'FollowWaypoints'),
    goal: fields({ number_of_loops: count, goal_index: count, poses }),
    result: (errorCode) => ({ missed_waypoints: [], ...errorFields(parts, errorCode) }),
    execute(args, finish) {
      const missed: unknown[] = [];
      let [index, loopsLeft] = [args.goal_index, args.number_of_loops];
      let leg: Errand | undefined;
      let cancelPause: Unsubscribe | undefined;
      const drive = (): void => {
        if (index >= args.poses.length && loopsLeft-- > 0) index = 0;
        const target = args.poses[index];
        if (!target) return finish(0);
        leg = navigator.delegate({ pose: target, behavior_tree: '' }, (status, errorCode) => {
          const miss = { index, goal: stampedPose(stampOf(0), target), error_code: errorCode };
          if (status !== STATUS.succeeded) missed.push(parts.isHumble ? index : miss);
          cancelPause = context.timers.after(BETWEEN_WAYPOINTS_MS, () => {
            index++;
            drive();
          });
        });
      };
      drive();
      return {
        feedback: () => ({ current_waypoint: index }),
        result: () => ({ missed_waypoints: missed }),
        stop() {
          cancelPause?.();
          leg?.halt();
        },
      };
    },
  });
}
