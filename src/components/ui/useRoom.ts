import {
  type EdgeInsets,
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { useKeyboardTop } from '@/platform/keyboard';

/** Under this height there is no room for a bar, a form's own heading and a field. */
const CRAMPED_HEIGHT = 260;

interface Room {
  /** The margins that keep a view clear of the notch, the home bar and the keyboard. */
  insets: EdgeInsets;
  /** True while the keyboard leaves only a strip, as it does on any phone on its side. */
  isCramped: boolean;
}

export function useRoom(): Room {
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const keyboardTop = useKeyboardTop();
  if (keyboardTop === null) return { insets, isCramped: false };
  return {
    insets: { ...insets, bottom: Math.max(0, height - keyboardTop) },
    isCramped: keyboardTop < CRAMPED_HEIGHT,
  };
}
