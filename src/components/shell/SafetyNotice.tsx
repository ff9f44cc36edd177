import type { ReactNode } from 'react';

import type { StopState } from '@/lib/robot/motion/motion';
import { useRobotValue } from '@/store/session';

import { Notice } from '../ui/Notice';

const MAY_BE_MOVING = 'Link lost. The robot may still be moving';
const CANCEL_UNCONFIRMED = 'Cancel sent, not confirmed. The robot may still be moving';

const STOP_NOTICES: Record<
  StopState,
  { text: string; tone: 'second' | 'warning' | 'danger' } | null
> = {
  idle: null,
  stopping: { text: 'Stopping', tone: 'warning' },
  unconfirmed: { text: 'Stop sent, not confirmed', tone: 'danger' },
  owed: { text: 'No link. Stop will be sent when it returns', tone: 'danger' },
  stopped: { text: 'Stopped: zero speed sent, and no goal is known to be running', tone: 'second' },
};

/** What is known, and no more, about a Stop or a lost link. */
export function SafetyNotice(): ReactNode {
  const stopNotice = STOP_NOTICES[useRobotValue((robot) => robot.motion.stopState)];
  const mayStillBeMoving = useRobotValue((robot) => robot.motion.mayStillBeMoving);
  const isCancelUnconfirmed = useRobotValue((robot) => robot.motion.isCancelUnconfirmed);
  return (
    <>
      {mayStillBeMoving && <Notice testID="link-notice" tone="danger" text={MAY_BE_MOVING} />}
      {stopNotice && <Notice testID="stop-notice" {...stopNotice} />}
      {isCancelUnconfirmed && !stopNotice && (
        <Notice testID="cancel-notice" tone="danger" text={CANCEL_UNCONFIRMED} />
      )}
    </>
  );
}
