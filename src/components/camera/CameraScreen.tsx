import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { inNamespace } from '@/lib/model/profile';
import { useCameraChoices, useCameraTopic } from '@/store/camera';
import { useSession } from '@/store/session';
import { size, space, themedStyles } from '@/theme';

import { CameraFeed } from './CameraFeed';
import { CaptureTool } from './CaptureTool';
import { TopicSwitcher } from './TopicSwitcher';
import { DriveScreen } from '../control/DriveScreen';
import { ReferencePhoto } from '../photos/ReferencePhoto';
import { openSection } from '../shell/navigation';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';
import { AddWaypointButton } from './teaching/AddWaypointButton';
import { TeachSessionChip } from './teaching/TeachSessionChip';

function FrameRate(): ReactNode {
  const styles = useStyles();
  const reading = useStore(useSession().robot.camera.view, ({ framesPerSec }) =>
    framesPerSec.toFixed(framesPerSec > 0 && framesPerSec < 5 ? 1 : 0),
  );
  return (
    <Island style={styles.rate}>
      <Text variant="mono" testID="frame-rate">
        {reading} fps
      </Text>
    </Island>
  );
}

/** To line the robot up by, while a waypoint is taught again. */
function EarlierView(): ReactNode {
  const styles = useStyles();
  const waypoint = useCameraChoices(({ teachSession }) => teachSession?.waypoint);
  const camera = inNamespace(useSession().profile, useCameraTopic());
  return (
    waypoint && (
      <View style={styles.earlierRow}>
        <ReferencePhoto waypoint={waypoint} camera={camera} style={styles.earlier} />
      </View>
    )
  );
}

function shrinkToControl(): void {
  useCameraChoices.setState({ isPipShown: true });
  openSection('control');
}

export function CameraScreen(): ReactNode {
  return (
    <DriveScreen
      canvas={<CameraFeed />}
      isOverMap={false}
      actions={<TopicSwitcher />}
      notices={<EarlierView />}
      notes={<TeachSessionChip />}
      tools={
        <>
          <CaptureTool />
          <AddWaypointButton />
          <ToolButton
            label="With map"
            icon={PictureInPicture}
            testID="tool-pip"
            onPress={shrinkToControl}
          />
          <FrameRate />
        </>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  rate: { minHeight: size.chip, justifyContent: 'center', paddingHorizontal: space.xs },
  earlierRow: { width: '100%', pointerEvents: 'box-none' },
  earlier: {
    width: size.pip,
    borderWidth: space.xxs,
    borderColor: colors.onPicture,
  },
}));
