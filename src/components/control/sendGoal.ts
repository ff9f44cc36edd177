import type { Pose2D } from '@/lib/base/geometry/pose';
import type { Robot } from '@/lib/robot/robot';
import { showToast } from '@/store/toasts';

/** The goal chip follows it from here. One that never leaves the phone says why in a toast. */
export function sendGoal(robot: Robot, pose: Pose2D, label: string): void {
  void robot.motion.navigate({ owner: 'operator', pose, label }).then((outcome) => {
    if (outcome.kind === 'notSent') showToast({ text: outcome.message, tone: 'warning' });
  });
}
