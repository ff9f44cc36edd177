import type { Pose2D } from '../../base/geometry/pose';
import type { Unsubscribe } from '../../base/time/clock';
import type { SimContext } from '../context';
import { seededRandom } from '../random';
import { serveBehaviors } from './behaviors';
import { serveController, serveControllerParameters, servePlanner } from './controller';
import { serveLocalCostmap } from './costmap';
import { Dock } from './dock';
import { DockingServer, serveTurtleBotDocking } from './dockingServers';
import { Lifecycle } from './lifecycle';
import { serveNavigators, serveWaypointFollower } from './navigators';
import type { Nav2Parts } from './parts';
import { serveRosout } from './rosout';
import { Smoother } from './smoother';
import { serveVelocityTopics } from './velocityTopics';
import { type ActionServer, DEAF_CLIENT } from '../graph/actionServer';
import { stampedPose, stampOf } from '../graph/messages';
import type { Base } from '../robot/base';
import type { Battery } from '../robot/battery';
import type { Terrain } from '../world/terrain';

/** What can befall Nav2. */
export interface Nav2Controls {
  /** Its goal aborts with code 0, and the controller drives on to the end of its path. */
  abortNavigator(): void;
  /** Its goal gets no result and no status, and the controller drives on. */
  killNavigator(): void;
  /** It knows nothing of earlier goals. */
  restartNavigator(): void;
  /** Goals abort with code 0 and new ones are rejected. No zero is sent, so the base keeps its velocity. */
  deactivate(): void;
  /** At once, or as soon as the robot is localized. */
  activate(): void;
}

export interface Nav2 {
  controls: Nav2Controls;
  dock: Dock;
  dockingServer: Pick<DockingServer, 'hasSeenDock'>;
  /** Outermost goals alone: the controller's shows only once no navigator waits for it. */
  liveGoals(): { action: string; pose: Pose2D | null }[];
  /** Sends a goal to an action, by its plain name, as another client would. Returns its cancel. */
  send(action: string, args?: object): Unsubscribe;
  /** The same for /navigate_to_pose. */
  sendGoal(pose: Pose2D): void;
  /** Call when the robot, its surroundings or its faults have changed. */
  notice(): void;
  freeze(): void;
  thaw(): void;
  rememberEarlierGoal(): void;
}

export function serveNav2(
  context: SimContext,
  robot: { terrain: Terrain; base: Base; battery: Battery; isHumble: boolean },
): Nav2 {
  const { graph, settings, recorder } = context;
  const random = seededRandom(settings.seed);
  const smoother = new Smoother(context, robot.base, !robot.isHumble);
  const lifecycle = new Lifecycle(context, () => {
    smoother.deactivate();
    for (const server of managed) server.abortAll();
  });
  const planTopic = graph.addTopic('/plan', { type: 'nav_msgs/msg/Path', isBasic: true });
  const rosout = serveRosout(context);
  const parts: Nav2Parts = { ...robot, context, smoother, lifecycle, rosout, planTopic };
  serveVelocityTopics(parts);
  serveLocalCostmap(parts);
  serveControllerParameters(parts);
  recorder.on('initialPoses', () => lifecycle.noticePose());

  const controller = serveController(parts, random);
  const behaviors = serveBehaviors(parts);
  const navigators = serveNavigators({ ...parts, controller, behaviors }, random);
  const [navigator] = navigators;
  const dock = new Dock(parts, robot.battery);
  const dockingServer = new DockingServer(parts, dock, navigator);
  // Outermost first, so that none starts anything new as they are ended.
  const managed: ActionServer<unknown>[] = [
    ...dockingServer.actions,
    serveWaypointFollower(parts, navigator),
    ...navigators,
    ...Object.values(behaviors),
    servePlanner(parts),
    controller,
  ];
  const servers = [...managed, ...serveTurtleBotDocking(parts, dock)];

  const send = (action: string, args = {}): Unsubscribe => {
    const server = servers.find(({ spec }) => spec.name === action);
    const sent = server?.send(args, DEAF_CLIENT) ?? `There is no action ${action}`;
    if (typeof sent === 'string') throw new Error(sent);
    return sent;
  };

  return {
    controls: {
      abortNavigator: () => navigators.forEach((each) => each.abortAll({ isAbandoning: true })),
      killNavigator() {
        for (const each of navigators) each.kill();
        graph.services.remove('/bt_navigator/get_state');
      },
      restartNavigator() {
        for (const each of navigators) each.launch();
        lifecycle.serveState('/bt_navigator');
      },
      deactivate: () => lifecycle.pause(),
      activate: () => lifecycle.bringUp(),
    },
    dock,
    dockingServer,
    liveGoals: () => servers.flatMap((server) => server.outermostGoals),
    send,
    sendGoal: (pose) => void send('/navigate_to_pose', { pose: stampedPose(stampOf(0), pose) }),
    notice() {
      lifecycle.noticePose();
      dock.notice();
      smoother.write();
    },
    freeze: () => servers.forEach((server) => server.freeze()),
    thaw: () => servers.forEach((server) => server.thaw()),
    rememberEarlierGoal: () => navigator.rememberEarlierGoal(),
  };
}
