import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';

import { currentSession } from '@/store/session';
import { radius, SCHEMES, size, space, TEXT_STYLES } from '@/theme';

export function stopRobot(): void {
  currentSession()?.robot.motion.stop();
}

/** Stands in where the real Stop cannot be drawn, so it uses no hook and no part of the kit. */
export function PlainStop(): ReactNode {
  return (
    <Pressable
      testID="stop"
      role="button"
      aria-label="Stop the robot"
      style={styles.button}
      onPressIn={stopRobot}
      onPress={stopRobot}
    >
      <Text style={styles.label}>STOP</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: space.sm,
    // Clear of any notch, since the insets are not read here.
    right: size.target,
    width: size.stopWidth,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: SCHEMES.light.stopTop,
  },
  label: { ...TEXT_STYLES.section, color: SCHEMES.light.onPrimary },
});
