import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DISABLED_OPACITY, size, useBreakpoints } from '@/theme';

import { Dish, Knob, PushArc } from './JoystickArt';
import { useStickHold } from './useStickHold';
import { useDragSurface } from '../ui/useDragSurface';

const TRAVEL_SHARE = 0.29;
const RECENTRE = { duration: 90 };

interface Props {
  isEnabled: boolean;
  onTouch(isTouched: boolean): void;
}

/** Deflection counts from where the finger went down, so a stray touch moves nothing. */
export function Joystick({ isEnabled, onTouch }: Props): ReactNode {
  const diameter = useBreakpoints().isShort ? size.joystick : size.tabletJoystick;
  const travel = diameter * TRAVEL_SHARE;
  const hold = useStickHold(isEnabled);
  const surface = useDragSurface();
  // Not a shared value, which on a phone would still hold the last touch when the first move came.
  const touchedAt = useRef({ x: 0, y: 0 });
  const right = useSharedValue(0);
  const down = useSharedValue(0);

  const follow = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void => {
    const x = (absoluteX - touchedAt.current.x) / travel;
    const y = (absoluteY - touchedAt.current.y) / travel;
    hold.move(x, y);
    const overshoot = Math.max(1, Math.hypot(x, y));
    right.set(x / overshoot);
    down.set(y / overshoot);
  };
  const pan = usePanGesture({
    testID: 'joystick',
    enabled: isEnabled,
    // The thread that drives hears the finger, and the knob shows only what that thread has heard.
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin({ absoluteX, absoluteY }) {
      touchedAt.current = { x: absoluteX, y: absoluteY };
      hold.begin();
      onTouch(true);
    },
    onActivate: follow,
    onUpdate: follow,
    onFinalize() {
      hold.end();
      onTouch(false);
      right.set(withTiming(0, RECENTRE));
      down.set(withTiming(0, RECENTRE));
    },
  });
  useEffect(() => () => onTouch(false), [onTouch, isEnabled]);

  const knobPlace = useAnimatedStyle(() => ({
    transform: [{ translateX: right.get() * travel }, { translateY: down.get() * travel }],
  }));
  const arcPlace = useAnimatedStyle(() => ({
    opacity: Math.hypot(right.get(), down.get()),
    transform: [{ rotate: `${Math.atan2(right.get(), -down.get())}rad` }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        ref={surface}
        testID="joystick"
        accessible
        role="application"
        aria-label="Joystick: drag to drive"
        aria-disabled={!isEnabled}
        collapsable={false}
        style={[{ width: diameter, height: diameter }, !isEnabled && styles.disabled]}
      >
        <View style={styles.layer}>
          <Dish />
        </View>
        <Animated.View style={[styles.layer, arcPlace]}>
          <PushArc />
        </Animated.View>
        <Animated.View style={[styles.layer, knobPlace]}>
          <Knob />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  disabled: { opacity: DISABLED_OPACITY },
});
