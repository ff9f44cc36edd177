import Snail from 'lucide-react-native/icons/snail';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { watchDriveKeys } from '@/platform/driveKeys';
import { useOverlay } from '@/store/overlays';
import { usePreferences } from '@/store/preferences';
import { useIsConnected, useRobotValue } from '@/store/session';
import { size, space } from '@/theme';

import { Joystick } from './Joystick';
import { useStickHold } from './useStickHold';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';

function useKeyboardDriving(isEnabled: boolean): void {
  const hold = useStickHold(isEnabled);
  useEffect(() => {
    if (!isEnabled) return;
    return watchDriveKeys({ onPress: hold.begin, onDirection: hold.move, onRelease: hold.end });
  }, [hold, isEnabled]);
}

/** What the stick commands, shown only while it does: the robot's real speed is not known. */
function CommandedSpeed(): ReactNode {
  const { linear, angular } = useRobotValue((robot) => robot.motion.velocity);
  if (linear === 0 && angular === 0) return null;
  return (
    <Island style={styles.reading}>
      <Text variant="mono" testID="speed">
        {linear.toFixed(2)} m/s · {angular.toFixed(2)} rad/s
      </Text>
    </Island>
  );
}

/** The stick, its Slow toggle and its reading, for a `CanvasScreen`'s footer. */
export function DrivePad(): ReactNode {
  const isConnected = useIsConnected();
  const isCovered = useOverlay((state) => state.overlay !== null);
  const isSlow = usePreferences((preferences) => preferences.isDrivingSlowly);
  const canDrive = isConnected && !isCovered;
  useKeyboardDriving(canDrive);
  return (
    <>
      <Joystick isEnabled={canDrive} />
      <ToolButton
        label="Slow"
        icon={Snail}
        isOn={isSlow}
        testID="drive-slow"
        onPress={() => usePreferences.setState({ isDrivingSlowly: !isSlow })}
        style={styles.slow}
      />
      {isConnected ? (
        <CommandedSpeed />
      ) : (
        <Island style={styles.reading}>
          <Text variant="secondary" tone="second">
            Connect to drive
          </Text>
        </Island>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  slow: { width: size.toolHeight },
  reading: { minHeight: size.chip, paddingHorizontal: space.md, pointerEvents: 'none' },
});
