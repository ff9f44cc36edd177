import { LinearGradient } from 'expo-linear-gradient';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { watchStopKey } from '@/platform/driveKeys';
import { useIsConnected, useOptionalSession } from '@/store/session';
import { useDimDrift } from '@/store/standby';
import { radius, SchemeContext, size, space, useColors } from '@/theme';

import { stopRobot } from './PlainStop';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { ToolButton } from '../ui/ToolButton';
import { Touchable } from '../ui/Touchable';

export const TOOLS_TOP = size.bar + space.xxs;

/** How far down the tool strip its Stop lies. Null while no screen has one. */
const useToolStop = create<{ y: number | null }>(() => ({ y: null }));

/**
 * Stops the robot on touch-down, which a Pressable never reports while another finger holds the
 * stick. The button inside calls `stopRobot` too, for keyboards and screen readers.
 */
function StopTarget({ testID, children }: { testID: string; children: ReactNode }): ReactNode {
  const touch = useTapGesture({ testID, runOnJS: true, onBegin: stopRobot });
  return (
    <GestureDetector gesture={touch}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}

/** Offline it is hollow, and a press is pending until the link returns. */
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

/** On a dim standby it is an outline that drifts, which burns into no screen. Its target stays. */
function RobotStopFace(): ReactNode {
  const isConnected = useIsConnected();
  const drift = useDimDrift();
  if (!drift) return <StopFace isLive={isConnected} />;
  return (
    <SchemeContext value="dark">
      <View style={{ left: drift.x, top: drift.y }}>
        <StopFace isLive={false} />
      </View>
    </SchemeContext>
  );
}

/** Keeps a place in a screen's tool strip, over which `StopLayer` draws a second Stop. */
export function ToolStopPlace(): ReactNode {
  useEffect(() => () => useToolStop.setState({ y: null }), []);
  return (
    <View
      style={styles.toolPlace}
      onLayout={({ nativeEvent: { layout } }) => useToolStop.setState({ y: layout.y })}
    />
  );
}

/** Every Stop is drawn here, over every screen, dialog and error, so one that can be seen acts. */
export function StopLayer(): ReactNode {
  const session = useOptionalSession();
  const insets = useSafeAreaInsets();
  const { y } = useToolStop();
  useEffect(() => watchStopKey(stopRobot), []);
  const right = insets.right + space.sm;
  const button = { canRepeat: true, disabled: !session, onPress: stopRobot };
  return (
    <>
      <View style={[styles.place, { top: insets.top + (size.bar - size.target) / 2, right }]}>
        <StopTarget testID="stop">
          <Touchable {...button} testID="stop" aria-label="Stop the robot">
            {session ? <RobotStopFace /> : <StopFace isLive={false} />}
          </Touchable>
        </StopTarget>
      </View>
      {y !== null && (
        <View style={[styles.place, styles.tool, { top: insets.top + TOOLS_TOP + y, right }]}>
          <StopTarget testID="tool-stop">
            <ToolButton
              {...button}
              label="Stop"
              icon={OctagonX}
              weight="danger"
              testID="tool-stop"
            />
          </StopTarget>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute' },
  tool: { width: size.toolWidth },
  toolPlace: { height: size.toolHeight },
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
