import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDistance } from '@/lib/base/text';
import type { RunOutline } from '@/lib/mission/view/runView';
import { isUnderWay } from '@/lib/robot/isUnderWay';
import type { GoalState, NavGoal } from '@/lib/robot/motion/motion';
import { useUnfinishedRun } from '@/store/run';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import type { Tone } from '@/theme';

import { showStuck } from '../stuck/showStuck';
import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import type { Glyph } from '../ui/Icon';

interface Looks {
  word: string;
  icon: Glyph;
  tone: Tone;
}

const LOOKS: Record<GoalState, Looks> = {
  sending: { word: 'Sending', icon: Navigation, tone: 'second' },
  navigating: { word: 'Navigating', icon: Navigation, tone: 'primary' },
  canceling: { word: 'Canceling', icon: CircleSlash, tone: 'warning' },
  succeeded: { word: 'Succeeded', icon: CircleCheck, tone: 'success' },
  aborted: { word: 'Aborted', icon: CircleAlert, tone: 'danger' },
  canceled: { word: 'Canceled', icon: CircleSlash, tone: 'second' },
  replaced: { word: 'Replaced', icon: CircleSlash, tone: 'warning' },
  rejected: { word: 'Rejected', icon: CircleAlert, tone: 'danger' },
  unknown: { word: 'Unknown', icon: CircleAlert, tone: 'warning' },
};

/** Nav2's own goal tolerance. A robot this near has arrived, and needs no figure. */
const ON_THE_SPOT_M = 0.3;

function looksOf({ state, missM }: NavGoal, toleranceM: number, isConnected: boolean): Looks {
  if (state === 'canceling' && !isConnected) return { ...LOOKS[state], word: 'Cancel not sent' };
  if (missM === null || missM <= toleranceM) return LOOKS[state];
  return { ...LOOKS.unknown, word: `Succeeded, but ${formatDistance(missM)} away` };
}

function detailOf(goal: NavGoal, toleranceM: number, isConnected: boolean): string {
  const { state, label, message, distanceRemainingM, recoveries, missM } = goal;
  if (state === 'canceling' && !isConnected) return 'It will be sent when the link returns';
  if (isUnderWay(goal) && !isConnected) return 'when last heard';
  const isOffTheSpot = missM !== null && missM > ON_THE_SPOT_M && missM <= toleranceM;
  const parts = [
    label,
    distanceRemainingM !== null && `${formatDistance(distanceRemainingM)} to go`,
    recoveries > 0 && `${recoveries} ${recoveries === 1 ? 'recovery' : 'recoveries'}`,
    isOffTheSpot && `${formatDistance(missM)} away`,
    message,
  ];
  return parts.filter(Boolean).join(' · ');
}

/** The goals of a run on the robot reach this device as another client's. */
function isOfRun(goal: NavGoal, run: RunOutline | null): boolean {
  if (goal.owner !== 'external') return goal.owner === 'mission';
  return run?.place.kind === 'robot' && (run.attempt !== null || !isUnderWay(goal));
}

/** The state of a goal that is not a mission's, which the run banner covers. */
export function GoalChip(): ReactNode {
  const { motion, profile } = useSession().robot;
  const goal = useRobotValue((robot) => robot.motion.goal);
  const isConnected = useIsConnected();
  const run = useUnfinishedRun();
  if (!goal || isOfRun(goal, run)) return null;
  const { word, icon, tone } = looksOf(goal, profile.arrivalToleranceM, isConnected);
  const { state, recoveries } = goal;
  const isStuck = state === 'aborted' || (state === 'navigating' && recoveries > 0);
  const canCancel = isUnderWay(goal) || state === 'unknown';
  return (
    <Chip
      icon={icon}
      tone={tone}
      title={word}
      detail={detailOf(goal, profile.arrivalToleranceM, isConnected)}
      testID="goal-status"
      pinned={
        canCancel && (
          <Button label="Cancel" testID="goal-cancel" onPress={() => motion.cancelGoal()} />
        )
      }
      style={styles.chip}
    >
      {isStuck && isConnected && (
        <Button
          label="Why?"
          aria-label="Why is it stuck?"
          variant="bare"
          testID="why-stuck"
          onPress={() => showStuck()}
        />
      )}
      {!isUnderWay(goal) && (
        <IconButton
          label="Dismiss"
          icon={X}
          testID="goal-dismiss"
          onPress={() => motion.dismissGoal()}
        />
      )}
    </Chip>
  );
}

// It holds to the left, where other chips are centred, so that Cancel has one place.
const styles = StyleSheet.create({ chip: { marginRight: 'auto' } });
