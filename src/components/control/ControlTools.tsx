import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';

import { useIsLocalized, useSession } from '@/store/session';

import { bookmarkHere } from '../bookmarks/bookmarkHere';
import { PipTool } from '../camera/PipTool';
import { ToolStopPlace } from '../shell/StopLayer';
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
      <ToolStopPlace />
    </>
  );
}
