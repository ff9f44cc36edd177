/* The actions and goals of the two kinds of dock. */
import { type Pose2D, wrapAngle } from '../../base/geometry/pose';
import type { Home } from '../../model/home';
import type { Payload } from '../../model/payload';
import { stampedPose } from '../../ros/geometry';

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

/** A TurtleBot 4 docks only from within sight. Nav2's docking drives there by itself. */
const STAGING_M = 0.6;

/** A Home that is a dock. Its pose is the robot's own while it is docked. */
export type Dock = Pick<Home, 'dockId' | 'label' | 'pose'> & { dock: keyof typeof DOCK_ACTIONS };

export function isDock<Place extends Pick<Home, 'dock'>>(
  home: Place | null,
): home is Place & Pick<Dock, 'dock'> {
  return home !== null && home.dock !== 'none';
}

export function dockActionsOf({ dock }: Home): string[] {
  return dock === 'none' ? [] : Object.values(DOCK_ACTIONS[dock]).map(({ target }) => target);
}

export function stagingPose({ pose }: Pick<Dock, 'pose'>): Pose2D {
  const [x, y] = [
    pose.x - STAGING_M * Math.cos(pose.theta),
    pose.y - STAGING_M * Math.sin(pose.theta),
  ];
  return { ...pose, x, y };
}

/** Nav2's `dock_pose` points the way into the dock, which is behind a robot that backs in. */
export function dockGoal(
  { dock, dockId, pose }: Omit<Home, 'lowPercent' | 'chargedPercent'>,
  backsIn = false,
): Payload {
  if (dock !== 'nav2') return {};
  if (dockId !== '') return { use_dock_id: true, dock_id: dockId };
  const theta = backsIn ? wrapAngle(pose.theta + Math.PI) : pose.theta;
  return { use_dock_id: false, dock_pose: stampedPose({ ...pose, theta }) };
}
