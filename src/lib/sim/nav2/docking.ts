/* One dock, where the robot started, reached by Nav2's actions or by a TurtleBot 4's. */
import { z } from 'zod';

import { Course, EXACT } from './course';
import type { Destination } from './navigators';
import { nav2Action, type Nav2Parts } from './parts';
import { distanceM, type Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import { ActionServer, type Execution, type Finish } from '../graph/actionServer';
import { STATUS } from '../graph/goalList';
import { header, stampOf } from '../graph/messages';
import { fields, nothing, number, poseStamped, targetOf, text } from '../graph/schemas';
import { sampleOf } from '../graph/topic';
import type { Battery } from '../robot/battery';
import { framesOf } from '../robot/frames';

const CODES = { failedToStage: 903, dockNotSeen: 904, failedToControl: 905, failedToCharge: 906 };
const STATES = { staging: 1, controlling: 3 };
const IN_SIGHT_M = 1.5;
const CONTACT_M = 0.05;
const CHARGER_M = 0.3;
const UNDOCKING = { distanceM: 0.3, speedMps: 0.15 };

const yes = z.boolean().default(true);
const dockGoal = fields({
  use_dock_id: yes,
  dock_id: text,
  dock_pose: poseStamped,
  dock_type: text,
  max_staging_time: number,
  navigate_to_staging_pose: yes,
});

export class Dock {
  readonly pose: Pose2D;
  isOccupied = false;

  constructor(
    private readonly parts: Nav2Parts,
    private readonly battery: Battery,
  ) {
    this.pose = parts.base.poseAt();
    parts.base.onDrive = () => this.isOccupied && this.setOccupied(false);
  }

  isInSight(pose = this.pose): boolean {
    return distanceM(this.parts.base.poseAt(), pose) <= IN_SIGHT_M;
  }

  setOccupied(isOccupied: boolean): void {
    this.isOccupied = isOccupied;
    this.battery.set({ isCharging: isOccupied });
  }

  /** The last stretch, which is exact. There is a charger only at the dock's own pose. */
  approach(pose: Pose2D, finish: Finish): Unsubscribe {
    const { context, base, smoother } = this.parts;
    if (!this.isInSight(pose)) return context.timers.after(0, () => finish(CODES.dockNotSeen));
    const course = new Course(this.parts, [pose], pose.theta, EXACT);
    return smoother.steer({
      moves: () => course.moves() ?? [],
      onDone: () => {
        if (distanceM(base.poseAt(), pose) > CONTACT_M) return finish(CODES.failedToControl);
        const isLive = distanceM(pose, this.pose) < CHARGER_M && !context.faults.has('dead-dock');
        this.setOccupied(isLive);
        finish(isLive ? 0 : CODES.failedToCharge);
      },
    });
  }

  leave(finish: Finish): Execution {
    const { base, smoother } = this.parts;
    const endM = base.odometer().drivenM - UNDOCKING.distanceM;
    const leftMs = (): number =>
      (1000 * Math.max(0, base.odometer().drivenM - endM)) / UNDOCKING.speedMps;
    this.setOccupied(false);
    const stop = smoother.steer({
      moves: () => [
        base.untilCollision({ linear: -UNDOCKING.speedMps, angular: 0, durationMs: leftMs() }),
      ],
      onDone: () => finish(0),
    });
    return { stop };
  }
}

export function serveNav2Docking(
  parts: Nav2Parts,
  dock: Dock,
  navigator: ActionServer<Destination>,
): ActionServer<unknown>[] {
  const { context } = parts;
  const result = (errorCode: number, success: boolean): object => ({
    success,
    error_code: errorCode,
    error_msg: '',
  });
  const docker = new ActionServer(context, {
    ...nav2Action(parts, '/dock_robot', 'DockRobot'),
    goal: dockGoal,
    result: (...outcome) => ({ ...result(...outcome), num_retries: 0 }),
    execute(args, finish) {
      const pose = args.use_dock_id ? dock.pose : targetOf(args.dock_pose);
      const startedMs = context.timers.nowMs;
      let release: Unsubscribe | undefined;
      const approach = (): void => void (release = dock.approach(pose, finish));
      const staging = args.navigate_to_staging_pose
        ? navigator.delegate({ pose, behavior_tree: '' }, (status) =>
            status === STATUS.succeeded ? approach() : finish(CODES.failedToStage),
          )
        : approach();
      return {
        feedback: () => ({
          state: release ? STATES.controlling : STATES.staging,
          docking_time: stampOf(context.timers.nowMs - startedMs),
          num_retries: 0,
        }),
        stop() {
          if (staging) staging.halt();
          release?.();
        },
      };
    },
  });
  const undocker = new ActionServer(context, {
    ...nav2Action(parts, '/undock_robot', 'UndockRobot'),
    goal: fields({ dock_type: text, max_undocking_time: number }),
    result,
    execute: (_, finish) => dock.leave(finish),
  });
  return [docker, undocker];
}

/** A Create 3 base docks only from within sight, and refuses to do what is already done. */
export function serveTurtleBotDocking({ context }: Nav2Parts, dock: Dock): ActionServer<unknown>[] {
  const { graph, timers, faults, stamp } = context;
  const shared = { goal: nothing, result: () => ({ is_docked: dock.isOccupied }) };
  graph.addTopic('/dock_status', {
    type: 'irobot_create_msgs/msg/DockStatus',
    stream: (publish) =>
      timers.atRate(1, () => {
        const head = header(stamp(), framesOf(faults).base);
        const message = {
          header: head,
          dock_visible: dock.isInSight(),
          is_docked: dock.isOccupied,
        };
        publish(sampleOf(() => message));
      }),
  });
  return [
    new ActionServer(context, {
      ...shared,
      name: '/dock',
      type: 'irobot_create_msgs/action/Dock',
      refusal: () => (dock.isOccupied ? 'spoken' : null),
      execute: (_, finish) => ({
        stop: dock.approach(dock.pose, finish),
        feedback: () => ({ sees_dock: dock.isInSight() }),
      }),
    }),
    new ActionServer(context, {
      ...shared,
      name: '/undock',
      type: 'irobot_create_msgs/action/Undock',
      refusal: () => (dock.isOccupied ? null : 'spoken'),
      execute: (_, finish) => dock.leave(finish),
    }),
  ];
}
