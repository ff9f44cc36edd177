import type { Pose2D } from '@/lib/base/geometry/pose';
import { onRobotsMap } from '@/lib/session/poses';
import type { Session } from '@/store/session';
import { showToast } from '@/store/toasts';

/** Where the robot is at this moment. Where that is not known, it says why and gives null. */
export function takeRobotPose(session: Session): Pose2D | null {
  const { connection, localization } = session.robot;
  const estimate = localization.estimate.getState();
  const isConnected = connection.status.getState() === 'connected';
  if (isConnected && estimate.kind === 'localized') return onRobotsMap(session, estimate.pose);
  const reason =
    isConnected && estimate.kind !== 'localized' ? estimate.reason : 'It is not connected.';
  showToast({ text: `The robot’s pose is not known. ${reason}`, tone: 'warning' });
  return null;
}
