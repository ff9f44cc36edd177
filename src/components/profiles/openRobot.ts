import type { RobotProfile } from '@/lib/model/profile';
import { connectTo } from '@/store/profiles';
import { sessionStore } from '@/store/session';

import { openSection } from '../shell/navigation';
import { confirm } from '../ui/overlays/confirm';

/** Leaving or reconnecting the robot in use ends its goal and its run, so it asks first. */
export async function mayInterruptRobot(confirmLabel: string): Promise<boolean> {
  const { session } = sessionStore.getState();
  if (!session?.isBusy()) return true;
  return confirm({
    title: `${session.profile.name} is busy`,
    message: 'This cancels the goal that the app sent it, and interrupts its mission.',
    confirmLabel,
    isDestructive: true,
  });
}

/** Null unless this is the robot in use, and the app would be giving up on stopping it. */
export function leavingWarning({ id }: RobotProfile): string | null {
  const { session } = sessionStore.getState();
  if (session?.profile.id !== id || !session.mayBeLeftMoving()) return null;
  return 'It has not been seen to stop, and the app gives up trying once you leave it.';
}

function mayLeaveRobot(): Promise<boolean> {
  const left = sessionStore.getState().session?.profile;
  const message = left && leavingWarning(left);
  const confirmLabel = 'Switch robot';
  if (!left || !message) return mayInterruptRobot(confirmLabel);
  const title = `${left.name} may still be moving`;
  return confirm({ title, message, confirmLabel, isDestructive: true });
}

export async function openRobot(profile: RobotProfile): Promise<void> {
  const isAnother = sessionStore.getState().session?.profile.id !== profile.id;
  if (isAnother && !(await mayLeaveRobot())) return;
  await connectTo(profile);
  openSection('control');
}
