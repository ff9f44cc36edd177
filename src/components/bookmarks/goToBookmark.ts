import type { Bookmark } from '@/lib/model/bookmark';
import type { Robot } from '@/lib/robot/robot';
import { showToast } from '@/store/toasts';

/** Sends the robot there, and says why where it cannot. False where nothing was sent. */
export function goToBookmark(robot: Robot, { pose, label }: Bookmark): boolean {
  const { mapFrame } = robot.profile;
  if (pose.frame !== mapFrame) {
    const text = `${label} lies in the frame “${pose.frame}”, not “${mapFrame}”. Edit it and place it again.`;
    showToast({ text, tone: 'warning' });
    return false;
  }
  void robot.motion.navigate({ owner: 'operator', pose, label }).then((outcome) => {
    if (outcome.kind === 'notSent') showToast({ text: outcome.message, tone: 'warning' });
  });
  return true;
}
