import { LinearGradient } from 'expo-linear-gradient';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { watchStopKey } from '@/platform/driveKeys';
import { useIsConnected, useOptionalSession } from '@/store/session';
import { radius, size, space, useColors } from '@/theme';

import { stopRobot, StopTarget } from './StopTarget';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** Offline it is hollow, and a press is owed until the link returns. */
function StopFace({ isLive }: { isLive: boolean }): ReactNode {
  const colors = useColors();
  const color = isLive ? colors.onPrimary : colors.dangerText;
  return (
    <LinearGradient
      colors={isLive ? [colors.stopTop, colors.stopBottom] : [colors.card, colors.card]}
      style={[styles.face, { borderColor: colors.danger }]}
    >
      <Icon glyph={OctagonX} color={color} />
      <Text variant="section" maxFontSizeMultiplier={1.1} style={{ color }}>
        STOP
      </Text>
    </LinearGradient>
  );
}

function RobotStopFace(): ReactNode {
  return <StopFace isLive={useIsConnected()} />;
}

/** Drawn once, over every screen, dialog and error. */
export function StopButton(): ReactNode {
  const session = useOptionalSession();
  const insets = useSafeAreaInsets();
  useEffect(() => watchStopKey(stopRobot), []);
  const top = insets.top + (size.bar - size.target) / 2;
  return (
    <View style={[styles.place, { top, right: insets.right + space.sm }]}>
      <StopTarget>
        <Touchable
          testID="stop"
          aria-label="Stop the robot"
          disabled={!session}
          onPress={stopRobot}
        >
          {session ? <RobotStopFace /> : <StopFace isLive={false} />}
        </Touchable>
      </StopTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  face: {
    width: size.stopWidth,
    height: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.button,
    borderWidth: size.border,
  },
});
