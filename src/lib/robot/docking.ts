import type { Home } from '../model/home';
import { stampedPose } from '../ros/geometry';

export const DOCK_ACTIONS = {
  nav2: {
    undock: { target: '/undock_robot', msgType: 'nav2_msgs/action/UndockRobot' },
    dock: { target: '/dock_robot', msgType: 'nav2_msgs/action/DockRobot' },
  },
  turtlebot4: {
    undock: { target: '/undock', msgType: 'irobot_create_msgs/action/Undock' },
    dock: { target: '/dock', msgType: 'irobot_create_msgs/action/Dock' },
  },
};

export function dockActionsOf({ dock }: Home): string[] {
  return dock === 'none' ? [] : Object.values(DOCK_ACTIONS[dock]).map(({ target }) => target);
}

export function dockGoal({ dock, dockId, pose }: Home): object {
  if (dock !== 'nav2') return {};
  if (dockId !== '') return { use_dock_id: true, dock_id: dockId };
  return { use_dock_id: false, dock_pose: stampedPose(pose) };
}
