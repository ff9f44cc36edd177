import { z } from 'zod';

import type { Pose2D } from '../../base/geometry/pose';
import type { BridgeTraits } from '../bridge/kinds';
import type { SimContext } from '../context';
import type { Base, Move } from './base';
import { turn } from './route';
import { Trip } from './trip';
import { ActionServer, type Execution } from '../graph/actionServer';
import { poseMessage } from '../graph/messages';
import { fields, flag, flatPose, number, poseStamped, text, time } from '../graph/schemas';
import { seededRandom } from '../random';
import type { Terrain } from '../world/terrain';

export interface Navigation {
  liveGoals(): { action: string; pose: Pose2D | null }[];
  /** Sends a goal as another client would. */
  sendGoal(pose: Pose2D): void;
  /** Call when the robot or its surroundings have changed. */
  replan(): void;
  freeze(): void;
  thaw(): void;
  rememberEarlierGoal(): void;
}

const JUMPY_FEEDBACK_HZ = 100;
const DOCK_UNREACHABLE = 903;
const UNDOCKING: Move = { linear: -0.15, angular: 0, durationMs: 1000 };

const navigationGoal = fields({ pose: poseStamped, behavior_tree: text });
const spinGoal = fields({
  target_yaw: number,
  time_allowance: time,
  disable_collision_checks: flag,
});
const undockGoal = fields({ dock_type: text, max_undocking_time: number });
const dockGoal = fields({
  use_dock_id: flag,
  dock_id: text,
  dock_pose: poseStamped,
  dock_type: text,
  max_staging_time: number,
  navigate_to_staging_pose: z.boolean().default(true),
});

const targetOf = ({ pose }: z.output<typeof navigationGoal>): Pose2D =>
  flatPose(pose.pose, pose.header.frame_id);

/** Nav2's action servers. The dock is where the robot started. */
export function serveNavigation(
  context: SimContext,
  { terrain, base, distro }: { terrain: Terrain; base: Base; distro: BridgeTraits['distro'] },
): Navigation {
  const { graph, faults, settings, timers } = context;
  const planTopic = graph.addTopic('/plan', { type: 'nav_msgs/msg/Path', isBasic: true });
  const dock = base.poseAt();
  const random = seededRandom(settings.seed);
  const trips = new Set<Trip>();

  const travel = (goal: Pose2D, finish: (errorCode: number) => void): Execution => {
    const pace = 1 / (1 + settings.legVariation * (2 * random() - 1));
    const trip = new Trip({ context, terrain, base, planTopic }, goal, pace, finish);
    trips.add(trip);
    const stop = (): void => {
      trips.delete(trip);
      trip.stop();
    };
    return { feedback: () => trip.feedback(), stop };
  };
  const manoeuvre = (move: Move, finish: (errorCode: number) => void): Execution => {
    const execution = {
      feedback: () => ({}),
      stop(): void {
        cancel();
        base.release(execution);
      },
    };
    const cancel = timers.after(base.steer(execution, [base.untilCollision(move)]), () =>
      finish(0),
    );
    return execution;
  };
  const result = (errorCode: number): object =>
    distro === 'humble' ? { result: {} } : { error_code: errorCode, error_msg: '' };
  const dockingResult = (errorCode: number, success: boolean): object => ({
    success,
    error_code: errorCode,
  });

  const navigator = new ActionServer(context, {
    name: '/navigate_to_pose',
    type: 'nav2_msgs/action/NavigateToPose',
    goal: navigationGoal,
    target: targetOf,
    result,
    execute: (args, finish) => travel(targetOf(args), finish),
    refusal() {
      if (faults.has('ignore-goals')) return 'silent';
      return faults.has('reject-goals') ? 'spoken' : null;
    },
    feedbackHz: () =>
      faults.has('jumpy-feedback') ? JUMPY_FEEDBACK_HZ : settings.rates.feedbackHz,
  });
  const spinner = new ActionServer(context, {
    name: '/spin',
    type: 'nav2_msgs/action/Spin',
    goal: spinGoal,
    result,
    execute({ target_yaw: yaw }, finish) {
      const startedMs = timers.nowMs;
      const turned = (): number =>
        (Math.sign(yaw) * settings.turnRadps * (timers.nowMs - startedMs)) / 1000;
      const { stop } = manoeuvre(turn(yaw, settings.turnRadps), finish);
      return { stop, feedback: () => ({ angular_distance_traveled: turned() }) };
    },
  });
  const docker = new ActionServer(context, {
    name: '/dock_robot',
    type: 'nav2_msgs/action/DockRobot',
    goal: dockGoal,
    result: dockingResult,
    execute: (_, finish) => ({
      stop: travel(dock, (errorCode) => finish(errorCode && DOCK_UNREACHABLE)).stop,
      feedback: () => ({ state: 1, num_retries: 0 }),
    }),
  });
  const undocker = new ActionServer(context, {
    name: '/undock_robot',
    type: 'nav2_msgs/action/UndockRobot',
    goal: undockGoal,
    result: dockingResult,
    execute: (_, finish) => manoeuvre(UNDOCKING, finish),
  });
  const others = { '/spin': spinner, '/dock_robot': docker, '/undock_robot': undocker };
  const servers = [navigator, ...Object.values(others)];

  return {
    liveGoals: () => [
      ...navigator.liveGoals.map(({ args }) => ({
        action: '/navigate_to_pose',
        pose: targetOf(args),
      })),
      ...Object.entries(others).flatMap(([action, server]) =>
        server.liveGoals.map(() => ({ action, pose: null })),
      ),
    ],
    sendGoal(pose) {
      const goal = { pose: { header: { frame_id: pose.frame }, pose: poseMessage(pose) } };
      navigator.send(goal, { onResult() {}, onRejected() {} });
    },
    replan: () => trips.forEach((trip) => trip.replan()),
    freeze: () => servers.forEach((server) => server.freeze()),
    thaw: () => servers.forEach((server) => server.thaw()),
    rememberEarlierGoal: () => navigator.rememberEarlierGoal(),
  };
}
