import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { formatDistance } from '@/lib/base/text';
import { isUnderWay } from '@/lib/robot/isUnderWay';
import type { GoalState, NavGoal } from '@/lib/robot/motion/motion';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import type { Tone } from '@/theme';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import type { Glyph } from '../ui/Icon';

const LOOKS: Record<GoalState, { word: string; icon: Glyph; tone: Tone }> = {
  sending: { word: 'Sending', icon: Navigation, tone: 'second' },
  navigating: { word: 'Navigating', icon: Navigation, tone: 'primary' },
  canceling: { word: 'Canceling', icon: CircleSlash, tone: 'warning' },
  succeeded: { word: 'Succeeded', icon: CircleCheck, tone: 'success' },
  aborted: { word: 'Aborted', icon: CircleAlert, tone: 'danger' },
  canceled: { word: 'Canceled', icon: CircleSlash, tone: 'second' },
  rejected: { word: 'Rejected', icon: CircleAlert, tone: 'danger' },
  unknown: { word: 'Unknown', icon: CircleAlert, tone: 'warning' },
};

function detailOf(goal: NavGoal, isConnected: boolean): string {
  const { label, message, distanceRemainingM } = goal;
  if (isUnderWay(goal) && !isConnected) return 'when last heard';
  const distance = distanceRemainingM === null ? '' : `${formatDistance(distanceRemainingM)} to go`;
  return [label, distance, message].filter(Boolean).join(' · ');
}

/** The state of a goal that is not a mission's, which the run banner covers. */
export function GoalChip(): ReactNode {
  const { motion } = useSession().robot;
  const goal = useRobotValue((robot) => robot.motion.goal);
  const isConnected = useIsConnected();
  if (!goal || goal.owner === 'mission') return null;
  const { word, icon, tone } = LOOKS[goal.state];
  return (
    <Chip
      icon={icon}
      tone={tone}
      title={word}
      detail={detailOf(goal, isConnected)}
      testID="goal-status"
    >
      {(isUnderWay(goal) || goal.state === 'unknown') && (
        <Button
          label="Cancel"
          variant="bare"
          testID="goal-cancel"
          onPress={() => motion.cancelGoal()}
        />
      )}
      {!isUnderWay(goal) && (
        <Button
          label="Dismiss"
          icon={X}
          hidesLabel="always"
          variant="bare"
          testID="goal-dismiss"
          onPress={() => motion.dismissGoal()}
        />
      )}
    </Chip>
  );
}
