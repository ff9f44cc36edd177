import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { isEqual } from '@/lib/mission/editing/missionDraft';
import { useDock } from '@/store/dock';
import { useSession } from '@/store/session';

import { sendGoal } from './sendGoal';
import { sendToDock } from '../dock/sendToDock';
import { Button, IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';

export interface DraftGoal {
  pose: Pose2D;
  /** A bookmark's label, or empty. */
  label: string;
}

interface Props {
  draft: DraftGoal;
  onDone(): void;
  /** After `onDone`, where the goal did not leave the phone after all. */
  onNotSent(): void;
}

/** Asks before a placed goal is sent, and again where the map gives reason to. */
export function GoalQuestion({ draft, onDone, onNotSent }: Props): ReactNode {
  const session = useSession();
  const dock = useDock();
  const { pose, label } = draft;
  const send = async (): Promise<void> => {
    if (!dock || !isEqual(dock.pose, pose))
      await sendGoal(session, pose, label, { onSend: onDone, onNotSent });
    else if (await sendToDock(session, 'dock', dock)) onDone();
  };
  return (
    <Chip icon={Flag} title="Go here?" detail={label || formatPose(pose)}>
      <IconButton label="Discard" icon={X} testID="goal-discard" onPress={onDone} />
      <Button label="Send" variant="primary" testID="goal-send" onPress={send} />
    </Chip>
  );
}
