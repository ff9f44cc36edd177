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

export async function openRobot(profile: RobotProfile): Promise<void> {
  const isAnother = sessionStore.getState().session?.profile.id !== profile.id;
  if (isAnother && !(await mayInterruptRobot('Switch robot'))) return;
  await connectTo(profile);
  openSection('control');
}
