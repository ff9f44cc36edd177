import { createContext, type ReactNode, type Ref, useContext, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import type { Point } from '@/lib/base/geometry/pose';
import { DISABLED_OPACITY } from '@/theme';

import { takeTap } from './secondTap';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'ref' | 'onPress'
> {
  onPress?(): unknown;
  /** For one that stays put and is meant to be tapped in a row, as Zoom in or Next is. */
  canRepeat?: boolean;
  ref?: Ref<ViewInstance>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whether a thumb is on this screen's stick. Null on a screen without one. */
export const IsStickTouched = createContext<boolean | null>(null);

const ROLES_THAT_STAY_PUT = ['switch', 'checkbox', 'radio', 'tab'];
const LONGEST_TAP_MS = 2000;

/** A keyboard or a screen reader presses at no place. */
function placeOf(event?: GestureResponderEvent): Point | null {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  return x && y ? { x, y } : null;
}

function press({ onPress, canRepeat, role = 'button' }: TouchableProps, at: Point | null): void {
  if (!at || canRepeat || ROLES_THAT_STAY_PUT.includes(role) || takeTap(at)) void onPress?.();
}

function Face(props: TouchableProps & { isPressed?: boolean }): ReactNode {
  const { style, canRepeat, isPressed, ...rest } = props;
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => press(props, placeOf(event))}
      style={({ pressed }) => [
        style,
        (pressed || isPressed) && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

/** A Pressable hears nothing while another finger holds a gesture. Another gesture does. */
function BesideStick(props: TouchableProps): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const tap = useTapGesture({
    testID: props.testID,
    enabled: useContext(IsStickTouched) === true && !props.disabled,
    runOnJS: true,
    maxDuration: LONGEST_TAP_MS,
    shouldCancelWhenOutside: true,
    onBegin: () => setIsPressed(true),
    onActivate: ({ absoluteX, absoluteY }) => press(props, { x: absoluteX, y: absoluteY }),
    onFinalize: () => setIsPressed(false),
  });
  return (
    <GestureDetector gesture={tap}>
      <Face {...props} isPressed={isPressed} />
    </GestureDetector>
  );
}

/** Whatever can be tapped: a button by default, which shrinks when pressed and fades when off. */
export function Touchable(props: TouchableProps): ReactNode {
  return useContext(IsStickTouched) === null ? <Face {...props} /> : <BesideStick {...props} />;
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
});
