import type { Pose2D } from '@/lib/base/geometry/pose';
import { checkGoal } from '@/lib/session/poses';
import type { Session } from '@/store/session';
import { showToast } from '@/store/toasts';

import { ask } from '../ui/overlays/confirm';

/** True once it is on its way, and the goal chip follows it. One that never leaves says why. */
export async function sendGoal(session: Session, pose: Pose2D, label: string): Promise<boolean> {
  const proceed = await ask(checkGoal(session, pose, label));
  void proceed?.().then((outcome) => {
    if (outcome.kind === 'notSent') showToast({ text: outcome.message, tone: 'warning' });
  });
  return proceed !== null;
}
