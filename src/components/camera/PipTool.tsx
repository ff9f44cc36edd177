import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { togglePip, useCameraChoices } from '@/store/camera';

import { ToolButton } from '../ui/ToolButton';

export function PipTool(): ReactNode {
  const isShown = useCameraChoices(({ isPipShown }) => isPipShown);
  return (
    <ToolButton
      label="Camera"
      icon={Video}
      isOn={isShown}
      testID="tool-camera"
      onPress={togglePip}
    />
  );
}
