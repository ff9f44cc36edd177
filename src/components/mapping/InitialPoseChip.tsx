import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { isUnderWay } from '@/lib/robot/isUnderWay';
import { useSession } from '@/store/session';
import { showToast, type Toast } from '@/store/toasts';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';

const ANSWERS = {
  confirmed: { text: 'The robot took the pose', tone: 'success' },
  sent: { text: 'Pose sent. The robot has not confirmed it', tone: 'warning' },
  notSent: { text: 'The pose was not sent: no link to the robot', tone: 'danger' },
} satisfies Record<string, Toast>;

/** Moving the pose under a goal or a run would send the robot somewhere else. */
function useIsBusy(): boolean {
  const { robot, runner } = useSession();
  const hasGoal = useStore(robot.motion.goal, isUnderWay);
  const isRunning = useStore(runner.run, (run) => run?.state.status === 'running');
  return hasGoal || isRunning;
}

export function InitialPoseChip({
  pose,
  onDone,
}: {
  pose: Pose2D | null;
  onDone(): void;
}): ReactNode {
  const { localization } = useSession().robot;
  const isBusy = useIsBusy();
  if (isBusy) {
    return <Notice tone="warning" text="The robot is under way. Stop it before setting its pose" />;
  }
  if (!pose) return <Notice text="Press where the robot stands, and drag the way it faces" />;
  const send = async (): Promise<void> => {
    onDone();
    showToast(ANSWERS[await localization.setInitialPose(pose)]);
  };
  return (
    <Chip icon={Crosshair} title="Is it here?" detail={formatPose(pose)}>
      <Button label="Cancel" variant="bare" testID="goal-discard" onPress={onDone} />
      <Button label="Set pose" variant="primary" testID="goal-send" onPress={send} />
    </Chip>
  );
}
