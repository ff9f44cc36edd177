import type { Pose2D } from '@/lib/base/geometry/pose';
import { checkGoal } from '@/lib/session/poses';
import type { Session } from '@/store/session';
import { showToast } from '@/store/toasts';

import { ask } from '../ui/overlays/confirm';

/** True once it is handed over, and the goal chip follows it. One that never leaves says why. */
export async function sendGoal(
  session: Session,
  pose: Pose2D,
  label: string,
  { onSend, onNotSent }: { onSend?(): void; onNotSent?(): void } = {},
): Promise<boolean> {
  const proceed = await ask(checkGoal(session, pose, label));
  if (proceed) onSend?.();
  void proceed?.().then((outcome) => {
    if (outcome.kind !== 'notSent') return;
    showToast({ text: outcome.message, tone: 'warning' });
    onNotSent?.();
  });
  return proceed !== null;
}
