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

import { systemClock } from '@/lib/base/time/clock';
import { useKeyboardTop } from '@/platform/keyboard';
import { space } from '@/theme';

type Reveal = (part: Pick<ViewInstance, 'measureLayout'>) => void;

/** A blocked save shows all its errors within this time. */
const AT_ONCE_MS = 100;

const RevealContext = createContext<Reveal>(() => undefined);

/** Inside a `FormScroll`: scrolls a part of the form into view. */
export const useReveal = (): Reveal => useContext(RevealContext);

const RevealFaultContext = createContext<Reveal>(() => undefined);

/** The same for a field with an error, if it is out of view. Of several, the first is shown. */
export const useRevealFault = (): Reveal => useContext(RevealFaultContext);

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
  const scrolledY = useRef(0);
  const lastFault = useRef({ atMs: -Infinity, top: 0 });

  const reveal: Reveal = (part) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, top, _width, height) => {
      const y = top - Math.max(0, shownHeight.current - height) / 2;
      scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  };
  const revealFault: Reveal = (part) => {
    if (!content.current) return;
    part.measureLayout(content.current, (_x, top, _width, height) => {
      const atMs = systemClock.uptimeMs();
      if (atMs - lastFault.current.atMs < AT_ONCE_MS && top >= lastFault.current.top) return;
      lastFault.current = { atMs, top };
      const leastY = top + height + space.xs - shownHeight.current;
      scrolledY.current = Math.max(leastY, Math.min(scrolledY.current, top));
      scroller.current?.scrollTo({ y: scrolledY.current, animated: false });
    });
  };
  const followTyping = ({ nativeEvent }: LayoutChangeEvent): void => {
    shownHeight.current = nativeEvent.layout.height;
    const field = useKeyboardTop.getState() !== null && TextInput.State.currentlyFocusedInput();
    if (field) reveal(field);
  };

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={followTyping}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrolledY.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={style ?? styles.form}>
        <RevealContext value={reveal}>
          <RevealFaultContext value={revealFault}>{children}</RevealFaultContext>
        </RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ form: { padding: space.md, gap: space.md } });
