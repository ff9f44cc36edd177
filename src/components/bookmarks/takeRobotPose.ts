import type { Pose2D } from '@/lib/base/geometry/pose';
import type { Robot } from '@/lib/robot/robot';
import { showToast } from '@/store/toasts';

/** Where the robot is at this moment. Where that is not known, it says why and gives null. */
export function takeRobotPose({ connection, localization }: Robot): Pose2D | null {
  const estimate = localization.estimate.getState();
  const isConnected = connection.status.getState() === 'connected';
  if (isConnected && estimate.kind === 'localized') return estimate.pose;
  const reason =
    isConnected && estimate.kind !== 'localized' ? estimate.reason : 'It is not connected.';
  showToast({ text: `The robot’s pose is not known. ${reason}`, tone: 'warning' });
  return null;
}
