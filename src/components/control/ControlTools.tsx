import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Flag from 'lucide-react-native/icons/flag';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { togglePip, useCameraChoices } from '@/store/camera';
import { useIsLocalized, useSession } from '@/store/session';

import { bookmarkHere } from '../bookmarks/bookmarkHere';
import { AddWaypointButton } from '../camera/teaching/AddWaypointButton';
import { ToolStopPlace } from '../shell/StopLayer';
import { ToolButton, ToolGroup } from '../ui/ToolButton';

interface Props {
  canPlaceGoal: boolean;
  isPlacingGoal: boolean;
  onGoalTool(): void;
}

export function ControlTools({ canPlaceGoal, isPlacingGoal, onGoalTool }: Props): ReactNode {
  const session = useSession();
  const isLocalized = useIsLocalized();
  const isPipShown = useCameraChoices((choices) => choices.isPipShown);
  return (
    <>
      <ToolButton
        label="Goal"
        icon={Flag}
        weight="primary"
        testID="tool-goal"
        isOn={isPlacingGoal}
        disabled={!canPlaceGoal}
        onPress={onGoalTool}
      />
      <ToolGroup>
        <ToolButton
          label="Bookmark"
          icon={BookmarkPlus}
          testID="bookmark-here"
          disabled={!isLocalized}
          onPress={() => bookmarkHere(session)}
        />
        <ToolButton
          label="Camera"
          icon={Video}
          testID="tool-camera"
          isOn={isPipShown}
          onPress={togglePip}
        />
      </ToolGroup>
      <ToolStopPlace />
      {isPipShown && <AddWaypointButton />}
    </>
  );
}
