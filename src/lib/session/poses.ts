/* The two poses that an operator can give a robot: where to go, and where it stands. */
import { type Checked, type Question, ready, refused } from './checked';
import type { Session } from './session';
import type { Pose2D } from '../base/geometry/pose';
import { cellAt } from '../map/cells';
import { isRunning } from '../mission/view/runView';
import { placedOn } from '../model/place';
import type { Localization } from '../robot/localization/localization';
import { goalPoseFault, type Outcome } from '../robot/outcome';

type Doubts = Record<'occupied' | 'unknown' | 'outside' | 'noMap', [title: string, why: string]>;

const GOAL_DOUBTS: Doubts = {
  occupied: [
    'This goal is in an obstacle',
    'The robot may stop up to a metre short of it, or find no route.',
  ],
  unknown: [
    'This goal is outside the known map',
    'Nothing has been mapped there, so the robot may plan through walls it has not seen.',
  ],
  outside: [
    'This goal is outside the known map',
    'It lies beyond the edge of the map, where the robot will probably find no route.',
  ],
  noMap: [
    'No map has come from the robot',
    'The app cannot tell what is at this place, or whether the robot still uses the same map.',
  ],
};

const WRONG_POSE = 'From a wrong pose, every goal sends the robot to a wrong place.';

const POSE_DOUBTS: Doubts = {
  occupied: ['This pose is in an obstacle', `The robot cannot stand there. ${WRONG_POSE}`],
  unknown: ['This pose is outside the known map', `Nothing has been mapped there. ${WRONG_POSE}`],
  outside: ['This pose is outside the known map', `It lies beyond the map’s edge. ${WRONG_POSE}`],
  noMap: ['No map has come from the robot', `The app cannot check this pose. ${WRONG_POSE}`],
};

function placeQuestion(
  session: Session,
  pose: Pose2D,
  doubts: Doubts,
  confirmLabel: string,
): Question | null {
  const { grid, isLive } = session.map.getState();
  const place = grid && isLive ? cellAt(grid, pose) : 'noMap';
  if (place === 'free') return null;
  const [title, message] = doubts[place];
  return { title, message, confirmLabel };
}

export function runQuestion({ runs }: Session): Question | null {
  const run = runs.view.getState()?.outline;
  if (run?.summary.status !== 'running') return null;
  return {
    title: `${run.plan.mission.name} is running`,
    message: 'This goal pauses the run, which you can resume afterwards.',
    confirmLabel: 'Pause and go',
  };
}

/** `proceed` resolves once the goal has ended. `label` is a bookmark's, or empty. */
export function checkGoal(session: Session, pose: Pose2D, label: string): Checked<Outcome> {
  const { robot, profile } = session;
  if (robot.connection.status.getState() !== 'connected') {
    return refused('The robot is not connected.');
  }
  const fault = goalPoseFault(pose, profile.mapFrame);
  if (fault) return refused(fault);
  const questions = [
    session.maps.identity.getState().isOther(pose.mapId) && {
      title: 'This place is from another map',
      message: 'It may now point somewhere else. Move or confirm it under Bookmarks.',
      confirmLabel: 'Send anyway',
    },
    placeQuestion(session, pose, GOAL_DOUBTS, 'Send anyway'),
    runQuestion(session),
  ];
  return ready(questions, () => robot.motion.navigate({ owner: 'operator', pose, label }));
}

/** Moving the pose under a goal or a run would send the robot somewhere else. */
export const POSE_WHILE_BUSY = 'The robot is under way. Stop it before setting its pose';

export type PoseAnswer = Awaited<ReturnType<Localization['setInitialPose']>> | 'busy';

export function checkInitialPose(session: Session, pose: Pose2D): Checked<PoseAnswer> {
  const { robot, busy, runs } = session;
  // A run on the robot's computer makes this device busy only while it drives.
  const isUnderWay = (): boolean => busy.getState() !== null || isRunning(runs.view.getState());
  if (isUnderWay()) return refused(POSE_WHILE_BUSY);
  return ready([placeQuestion(session, pose, POSE_DOUBTS, 'Set anyway')], async () =>
    isUnderWay() ? 'busy' : robot.localization.setInitialPose(pose),
  );
}

/** A place that was chosen on the map that is shown, or typed for it. */
export function onShownMap({ maps }: Session, pose: Pose2D): Pose2D {
  return placedOn(maps.identity.getState().id, pose);
}

/** A place where the robot stands. Until it has sent its map, that need not be the one last seen. */
export function onRobotsMap(session: Session, pose: Pose2D): Pose2D {
  return session.map.getState().isLive ? onShownMap(session, pose) : placedOn(null, pose);
}
