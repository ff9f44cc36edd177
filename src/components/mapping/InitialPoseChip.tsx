import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { checkInitialPose, POSE_WHILE_BUSY, type PoseAnswer } from '@/lib/session/poses';
import { useRobotBusy, useSession } from '@/store/session';
import { showToast, type Toast } from '@/store/toasts';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { ask } from '../ui/overlays/confirm';

const ANSWERS = {
  confirmed: { text: 'The robot took the pose', tone: 'success' },
  sent: { text: 'Pose sent. The robot has not confirmed it', tone: 'warning' },
  notSent: { text: 'The pose was not sent: no link to the robot', tone: 'danger' },
  busy: { text: POSE_WHILE_BUSY, tone: 'warning' },
} satisfies Record<PoseAnswer, Toast>;

export function InitialPoseChip({
  pose,
  onDone,
}: {
  pose: Pose2D | null;
  onDone(): void;
}): ReactNode {
  const session = useSession();
  if (useRobotBusy()) return <Notice tone="warning" text={POSE_WHILE_BUSY} />;
  if (!pose) return <Notice text="Press where the robot stands, and drag the way it faces" />;
  const send = async (): Promise<void> => {
    const proceed = await ask(checkInitialPose(session, pose));
    if (!proceed) return;
    onDone();
    showToast(ANSWERS[await proceed()]);
  };
  return (
    <Chip icon={Crosshair} title="Is it here?" detail={formatPose(pose)}>
      <Button label="Cancel" variant="bare" testID="goal-discard" onPress={onDone} />
      <Button label="Set pose" variant="primary" testID="goal-send" onPress={send} />
    </Chip>
  );
}
