import { Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

const [SHOWN, HIDDEN] =
  Platform.OS === 'ios'
    ? (['keyboardWillShow', 'keyboardWillHide'] as const)
    : (['keyboardDidShow', 'keyboardDidHide'] as const);

/** How far down the display the keyboard begins. Null while it is away, and in a browser. */
export const useKeyboardTop = create<number | null>(() => null);

// With "Prefer Cross-Fade Transitions" on, iOS reports a keyboard that is leaving at 0.
Keyboard.addListener(SHOWN, ({ endCoordinates }) =>
  useKeyboardTop.setState(endCoordinates.screenY || null, true),
);
Keyboard.addListener(HIDDEN, () => useKeyboardTop.setState(null, true));
