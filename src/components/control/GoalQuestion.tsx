import Flag from 'lucide-react-native/icons/flag';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { formatPose } from '@/lib/base/text';
import { cellAt } from '@/lib/map/cells';
import { useSession } from '@/store/session';

import { sendGoal } from './sendGoal';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { confirm } from '../ui/overlays/confirm';

export interface DraftGoal {
  pose: Pose2D;
  /** A bookmark's label, or empty. */
  label: string;
}

const DOUBTS = {
  free: null,
  occupied: {
    title: 'This goal is in an obstacle',
    message: 'The robot may stop up to a metre short of it, or find no route.',
  },
  unknown: {
    title: 'This goal is outside the known map',
    message: 'Nothing has been mapped there, so the robot may plan through walls it has not seen.',
  },
  outside: {
    title: 'This goal is outside the known map',
    message: 'It lies beyond the edge of the map, where the robot will probably find no route.',
  },
};

/** Asks before a placed goal is sent, and again where the map gives reason to. */
export function GoalQuestion({ draft, onDone }: { draft: DraftGoal; onDone(): void }): ReactNode {
  const { robot } = useSession();
  const { pose, label } = draft;
  const send = async (): Promise<void> => {
    const grid = robot.map.grid.getState();
    const doubt = DOUBTS[grid ? cellAt(grid, pose) : 'outside'];
    if (doubt && !(await confirm({ ...doubt, confirmLabel: 'Send anyway' }))) return;
    onDone();
    sendGoal(robot, pose, label);
  };
  return (
    <Chip icon={Flag} title="Go here?" detail={label || formatPose(pose)}>
      <Button
        label="Discard"
        icon={X}
        hidesLabel="always"
        variant="bare"
        testID="goal-discard"
        onPress={onDone}
      />
      <Button label="Send" variant="primary" testID="goal-send" onPress={send} />
    </Chip>
  );
}
