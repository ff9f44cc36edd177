import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { StickFault, StopDoubt, StopState } from '@/lib/robot/motion/motion';
import { useHealth } from '@/store/health';
import { useRobotValue, useSession } from '@/store/session';

import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const MAY_BE_MOVING = 'Link lost. The robot may still be moving';
const UNSENT_WHILE_MOVING = 'Stop has not been sent. The robot may still be moving';
const CANCEL_UNCONFIRMED = 'Cancel sent, not confirmed. The robot may still be moving';

const STOP_NOTICES: Record<
  StopState,
  { text: string; tone: 'second' | 'warning' | 'danger' } | null
> = {
  idle: null,
  pending: { text: 'No link. Stop has not been sent, and will be when it returns', tone: 'danger' },
  expired: {
    text: 'A Stop from over ten minutes ago may not have arrived. Send it now?',
    tone: 'danger',
  },
  stopping: { text: 'Stopping', tone: 'warning' },
  unconfirmed: { text: 'Stop sent, not confirmed', tone: 'danger' },
  stopped: { text: 'Stopped', tone: 'second' },
  sent: { text: 'Stop sent. Nothing on this robot can confirm it', tone: 'warning' },
};

const STOP_DOUBTS: Record<StopDoubt, string> = {
  noAnswer: 'the robot has not answered',
  goalRunning: 'a goal has not been seen to end',
  stillMoving: 'the robot is still moving',
};

const STICK_NOTICES: Record<StickFault, string> = {
  interrupted: 'Driving was interrupted. Lift your finger and touch the stick again',
  stillMoving: 'The robot moves though the stick is released. Zero speed was sent again',
  notMoving: 'The robot is not moving. Check its emergency stop, its motors and the velocity topic',
};
const WRONG_TYPE =
  'The robot is not moving. It may take another velocity message: tap Connected to try it';
const HELD_BY_MONITOR =
  "The robot is not moving. Nav2's collision monitor may be holding it: try driving directly";

function StopNotice({ words }: { words?: string }): ReactNode {
  const { motion } = useSession().robot;
  const state = useRobotValue((robot) => robot.motion.stopState);
  const doubt = useRobotValue((robot) => robot.motion.stopDoubt);
  const notice = STOP_NOTICES[state];
  if (!notice) return null;
  const text = words ?? (doubt ? `${notice.text}: ${STOP_DOUBTS[doubt]}` : notice.text);
  const isUnsent = state === 'pending' || state === 'expired';
  return (
    <Notice testID="stop-notice" tone={notice.tone} text={text}>
      {isUnsent && (
        <View>
          {state === 'expired' && (
            <Button label="Send" variant="bare" testID="stop-send" onPress={motion.stop} />
          )}
          <Button label="Don't send" variant="bare" testID="stop-drop" onPress={motion.dropStop} />
        </View>
      )}
    </Notice>
  );
}

/** What is known, and no more, about a Stop, a lost link or a stick that does not drive. */
export function SafetyNotice(): ReactNode {
  const stopState = useRobotValue((robot) => robot.motion.stopState);
  const hasStop = stopState !== 'idle';
  const mayStillBeMoving = useRobotValue((robot) => robot.motion.mayStillBeMoving);
  const isCancelUnconfirmed = useRobotValue((robot) => robot.motion.isCancelUnconfirmed);
  const stickFault = useRobotValue((robot) => robot.motion.stickFault);
  const stickRoute = useRobotValue((robot) => robot.motion.stickRoute);
  const isGuessed = useHealth((report) => report.isVelocityGuessed);
  const likelyCause = isGuessed ? WRONG_TYPE : stickRoute === 'smoother' && HELD_BY_MONITOR;
  // As two notices, these would reach into the map.
  if (mayStillBeMoving && stopState === 'pending')
    return <StopNotice words={UNSENT_WHILE_MOVING} />;
  return (
    <>
      {mayStillBeMoving && <Notice testID="link-notice" tone="danger" text={MAY_BE_MOVING} />}
      <StopNotice />
      {isCancelUnconfirmed && !hasStop && (
        <Notice testID="cancel-notice" tone="danger" text={CANCEL_UNCONFIRMED} />
      )}
      {stickFault && !hasStop && !mayStillBeMoving && (
        <Notice
          testID="stick-notice"
          tone="warning"
          text={(stickFault === 'notMoving' && likelyCause) || STICK_NOTICES[stickFault]}
        />
      )}
    </>
  );
}
