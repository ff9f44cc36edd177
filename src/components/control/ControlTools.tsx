import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Flag from 'lucide-react-native/icons/flag';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import type { ReactNode } from 'react';

import { useIsLocalized, useSession } from '@/store/session';

import { bookmarkHere } from '../bookmarks/bookmarkHere';
import { PipTool } from '../camera/PipTool';
import { stopRobot, StopTarget } from '../shell/StopTarget';
import { ToolButton } from '../ui/ToolButton';

interface Props {
  canPlaceGoal: boolean;
  isPlacingGoal: boolean;
  onGoalTool(): void;
}

export function ControlTools({ canPlaceGoal, isPlacingGoal, onGoalTool }: Props): ReactNode {
  const session = useSession();
  const isLocalized = useIsLocalized();
  return (
    <>
      <ToolButton
        label="Goal"
        icon={Flag}
        testID="tool-goal"
        isOn={isPlacingGoal}
        disabled={!canPlaceGoal}
        onPress={onGoalTool}
      />
      <ToolButton
        label="Bookmark"
        icon={BookmarkPlus}
        testID="bookmark-here"
        disabled={!isLocalized}
        onPress={() => bookmarkHere(session)}
      />
      <PipTool />
      <StopTarget>
        <ToolButton
          label="Stop"
          icon={OctagonX}
          tone="danger"
          testID="tool-stop"
          onPress={stopRobot}
        />
      </StopTarget>
    </>
  );
}
