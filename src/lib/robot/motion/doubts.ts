import type { Motion } from './motion';
import type { Navigation } from './navigation';
import type { OwnGoals } from './ownGoals';
import { createLive } from '../../base/live';
import type { PartContext } from '../robot';

/** The two ways in which the robot may be moving though nobody wants it to, and no Stop is pressed. */
export function watchDoubts(
  { link, closed }: PartContext,
  { own, navigation }: { own: OwnGoals; navigation: Navigation },
  wasLeftMoving: boolean,
): Pick<Motion, 'mayStillBeMoving' | 'isCancelUnconfirmed'> {
  const mayStillBeMoving = createLive(wasLeftMoving);
  const isCancelUnconfirmed = createLive(false);
  let wasConnected = link.status === 'connected';

  function followLink(): void {
    const isConnected = link.status === 'connected';
    const { owesZeros } = link.health;
    if (isConnected && !owesZeros) mayStillBeMoving.set(false);
    if (wasConnected && !isConnected) {
      const hasGoal = navigation.isUnderWay || own.running.length > 0;
      if (owesZeros || hasGoal) mayStillBeMoving.set(true);
    }
    wasConnected = isConnected;
  }

  link.on('health', followLink);
  closed.addEventListener('abort', () => link.off('health', followLink));
  own.on('change', () => isCancelUnconfirmed.set(own.running.some((goal) => goal.isCancelOverdue)));
  return { mayStillBeMoving, isCancelUnconfirmed };
}
