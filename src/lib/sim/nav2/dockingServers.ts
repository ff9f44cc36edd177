/* Nav2's docking server with its stock SimpleChargingDock, and a TurtleBot 4's base. */
import { z } from 'zod';

import { CONTACT_M, type Dock, stepped } from './dock';
import type { Destination } from './navigators';
import { nav2Action, type Nav2Parts } from './parts';
import { distanceM, type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import { ActionServer, type Execution, type Finish } from '../graph/actionServer';
import { STATUS } from '../graph/goalList';
import { header, stampOf } from '../graph/messages';
import { getParameters, listParameters } from '../graph/parameters';
import { fields, nothing, number, poseStamped, targetOf, text } from '../graph/schemas';
import { sampleOf } from '../graph/topic';
import { framesOf } from '../robot/frames';

const CODES = { failedToStage: 903, dockNotSeen: 904, failedToControl: 905, failedToCharge: 906 };
const STATES = { staging: 1, perceiving: 2, controlling: 3, waitingForCharge: 4 };
/** As in nav2_bringup's parameters. */
const STOCK = { stagingM: 0.7, prestagingM: 0.5, perceptionMs: 5000, chargeMs: 5000, retries: 3 };
const TURTLEBOT_UNDOCK_M = 0.3;
const STUCK_MS = 3000;

const yes = z.boolean().default(true);
const dockGoal = fields({
  use_dock_id: yes,
  dock_id: text,
  dock_pose: poseStamped,
  dock_type: text,
  max_staging_time: number,
  navigate_to_staging_pose: yes,
});

export class DockingServer {
  readonly actions: ActionServer<unknown>[];
  /** The plugin knows of the dock only once it has seen it while docking. */
  hasSeenDock = false;

  constructor(
    private readonly parts: Nav2Parts,
    private readonly dock: Dock,
    private readonly navigator: ActionServer<Destination>,
  ) {
    const { context, isHumble } = parts;
    const action = (name: string, type: string): ReturnType<typeof nav2Action> => ({
      ...nav2Action(parts, name, type),
      ...(isHumble && { type: `opennav_docking_msgs/action/${type}` }),
    });
    const result = (errorCode: number, success: boolean): object => ({
      success,
      error_code: errorCode,
      ...(!isHumble && { error_msg: '' }),
    });
    const parameters = (): Record<string, boolean> => ({ dock_backwards: dock.way < 0 });
    context.graph.services.add('/docking_server/list_parameters', listParameters(parameters));
    context.graph.services.add('/docking_server/get_parameters', getParameters(parameters));
    this.actions = [
      new ActionServer(context, {
        ...action('/dock_robot', 'DockRobot'),
        goal: dockGoal,
        result: (...outcome) => ({ ...result(...outcome), num_retries: 0 }),
        execute: (args, finish) => this.dockRobot(args, finish),
      }),
      new ActionServer(context, {
        ...action('/undock_robot', 'UndockRobot'),
        goal: fields({ dock_type: text, max_undocking_time: number }),
        result,
        execute: (_, finish) => this.undockRobot(finish),
      }),
    ];
  }

  private get isDocked(): boolean {
    const { base, context } = this.parts;
    if (context.faults.has('dock-checks-charge') && this.dock.isPowered) return true;
    return this.hasSeenDock && distanceM(base.poseAt(), this.dock.pose) < CONTACT_M;
  }

  private stagingPose(args: z.output<typeof dockGoal>): Pose2D {
    const { pose, way } = this.dock;
    if (args.use_dock_id) return stepped(pose, -way * STOCK.stagingM);
    const staging = stepped(targetOf(args.dock_pose), -STOCK.stagingM);
    return way > 0 ? staging : { ...staging, theta: wrapAngle(staging.theta + Math.PI) };
  }

  private dockRobot(args: z.output<typeof dockGoal>, finish: Finish): Execution {
    const { dock } = this;
    const { base, context } = this.parts;
    const { timers, faults } = context;
    const startedMs = timers.nowMs;
    let [state, retries] = [STATES.staging, 0];
    let stop: Unsubscribe = () => undefined;

    const retry = (): void => {
      if (++retries > STOCK.retries) return finish(CODES.failedToCharge);
      state = STATES.perceiving;
      stop = dock.leave(STOCK.stagingM, approach);
    };
    const awaitCharge = (): void => {
      if (dock.isPowered || !faults.has('dock-checks-charge')) return finish(0);
      state = STATES.waitingForCharge;
      stop = timers.after(STOCK.chargeMs, retry);
    };
    const approach = (): void => {
      const isSeen = dock.isInSight();
      this.hasSeenDock ||= isSeen;
      state = isSeen ? STATES.controlling : STATES.perceiving;
      stop = isSeen
        ? dock.approach(awaitCharge)
        : timers.after(STOCK.perceptionMs, () => finish(CODES.dockNotSeen));
    };

    const pose = this.stagingPose(args);
    if (this.isDocked) {
      state = STATES.controlling;
      finish(0);
    } else if (
      !args.navigate_to_staging_pose ||
      distanceM(base.poseAt(), pose) < STOCK.prestagingM
    ) {
      approach();
    } else {
      stop = this.navigator.delegate({ pose, behavior_tree: '' }, (status) =>
        status === STATUS.succeeded ? approach() : finish(CODES.failedToStage),
      ).halt;
    }
    return {
      feedback: () => ({
        state,
        docking_time: stampOf(timers.nowMs - startedMs),
        num_retries: retries,
      }),
      // A cancel on the way reaches it as a navigation that failed.
      result: () => ({
        num_retries: retries,
        ...(state === STATES.staging && { error_code: CODES.failedToStage }),
      }),
      stop: () => stop(),
    };
  }

  private undockRobot(finish: Finish): Execution {
    const { timers, faults } = this.parts.context;
    if (!this.isDocked) {
      // Jazzy's leaves the goal to be aborted, with a result that was never filled in.
      const stop = timers.after(0, () => finish(0, faults.has('idle-undock-succeeds')));
      return { stop, result: () => ({ success: true }) };
    }
    if (faults.has('stuck-on-dock'))
      return { stop: timers.after(STUCK_MS, () => finish(CODES.failedToControl)) };
    return { stop: this.dock.leave(STOCK.stagingM, () => finish(0)) };
  }
}

/** A Create 3 base refuses to do what is already done, and to dock where it sees no dock. */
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
      refusal: () => (dock.isOccupied || !dock.isInSight() ? 'spoken' : null),
      execute: (_, finish) => ({
        stop: dock.approach(() => finish(0)),
        feedback: () => ({ sees_dock: dock.isInSight() }),
      }),
    }),
    new ActionServer(context, {
      ...shared,
      name: '/undock',
      type: 'irobot_create_msgs/action/Undock',
      refusal: () => (dock.isOccupied ? null : 'spoken'),
      execute: (_, finish) => ({
        stop: faults.has('stuck-on-dock')
          ? timers.after(STUCK_MS, () => finish(0, false))
          : dock.leave(TURTLEBOT_UNDOCK_M, () => finish(0)),
      }),
    }),
  ];
}
