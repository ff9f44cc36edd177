import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { sessionStore } from '@/store/session';

export function stopRobot(): void {
  sessionStore.getState().session?.robot.motion.stop();
}

/**
 * Stops the robot on touch-down, which a Pressable never reports while another finger holds the
 * stick. The button inside calls `stopRobot` too, for keyboards and screen readers.
 */
export function StopTarget({ children }: { children: ReactNode }): ReactNode {
  const touch = useTapGesture({ testID: 'stop', runOnJS: true, onBegin: stopRobot });
  return (
    <GestureDetector gesture={touch}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
