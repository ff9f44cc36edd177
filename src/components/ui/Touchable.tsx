import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/theme';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'ref' | 'onPress'
> {
  onPress?(): unknown;
  ref?: Ref<ViewInstance>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Whatever can be tapped: a button by default, which shrinks when pressed and fades when off. */
export function Touchable({ style, disabled, onPress, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.8 },
  disabled: { opacity: DISABLED_OPACITY },
});
