import { createContext, type ReactNode, useContext, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewInstance,
  type StyleProp,
  StyleSheet,
  TextInput,
  View,
  type ViewInstance,
  type ViewStyle,
} from 'react-native';

import { useKeyboardTop } from '@/platform/keyboard';
import { space } from '@/theme';

type Reveal = (part: Pick<ViewInstance, 'measureLayout'>) => void;

const RevealContext = createContext<Reveal>(() => undefined);

/** Inside a `FormScroll`: scrolls a part of the form into view. */
export const useReveal = (): Reveal => useContext(RevealContext);

interface Props {
  /** Instead of a form's usual spacing. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the field being typed in within view when the keyboard takes most of the height. */
export function FormScroll({ style, children }: Props): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const shownHeight = useRef(0);

  const reveal: Reveal = (part) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, top, _width, height) => {
      const y = top - Math.max(0, shownHeight.current - height) / 2;
      scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  };
  const followTyping = ({ nativeEvent }: LayoutChangeEvent): void => {
    shownHeight.current = nativeEvent.layout.height;
    const field = useKeyboardTop.getState() !== null && TextInput.State.currentlyFocusedInput();
    if (field) reveal(field);
  };

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={followTyping}>
      <View ref={content} collapsable={false} style={style ?? styles.form}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { padding: space.md, gap: space.md } });
