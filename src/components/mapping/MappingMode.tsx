import { type ReactNode, useEffect, useState } from 'react';

import type { MappingMode } from '@/lib/robot/discovery/discovery';
import { useRobotValue, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { Notice } from '../ui/Notice';

const HOW_TO_ENTER: Record<MappingMode, string> = {
  mapping: 'The robot is localizing. To map, relaunch Nav2 with slam:=True',
  localization:
    'The robot is mapping. To localize, save the map, then relaunch Nav2 with map:=MAP.yaml',
};

interface ModeChoice {
  mode: MappingMode;
  isSwitching: boolean;
  choose(mode: MappingMode): void;
  /** Changes the screen's tools, and asks nothing of the robot. */
  show(mode: MappingMode): void;
}

/** It starts on the robot's own mode. A choice always holds on screen, whatever the robot does. */
export function useMappingMode(): ModeChoice {
  const { discovery } = useSession().robot;
  const robotMode = useRobotValue((robot) => robot.discovery.mappingMode);
  const [chosen, setChosen] = useState<MappingMode | null>(null);
  const [pendingCount, setPendingCount] = useState(0);
  useEffect(() => void discovery.refresh(), [discovery]);
  const askRobot = async (mode: MappingMode): Promise<void> => {
    setPendingCount((count) => count + 1);
    const answer = await discovery.requestMappingMode(mode);
    setPendingCount((count) => count - 1);
    if (answer === 'switched')
      showToast({ text: `The robot switched to ${mode}`, tone: 'success' });
    if (answer === 'failed')
      showToast({ text: `The robot did not switch to ${mode}`, tone: 'danger' });
  };
  return {
    mode: chosen ?? robotMode ?? 'mapping',
    isSwitching: pendingCount > 0,
    show: setChosen,
    choose(mode) {
      setChosen(mode);
      if (mode !== robotMode) void askRobot(mode);
    },
  };
}

export function ModeNotice({ mode }: { mode: MappingMode }): ReactNode {
  const robotMode = useRobotValue((robot) => robot.discovery.mappingMode);
  if (robotMode === null || robotMode === mode) return null;
  return <Notice testID="mode-notice" tone="warning" text={HOW_TO_ENTER[mode]} />;
}
