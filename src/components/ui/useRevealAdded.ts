import { useRef } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface Scroller {
  scrollToEnd(options: { animated: boolean }): void;
  /** A FlatList has the first, and a ScrollView the second. */
  scrollToOffset?(options: { offset: number; animated: boolean }): void;
  scrollTo?(options: { y: number; animated: boolean }): void;
}

export interface RevealAdded {
  ref(list: Scroller | null): void;
  onContentSizeChange(): void;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollEventThrottle: number;
}

/**
 * Props for a list that grows at its end: it scrolls to a row that has been added, and otherwise
 * comes back where it was left. Call it above `Screen`, whose content goes while another screen
 * covers it.
 */
export function useRevealAdded(rowCount: number | undefined): RevealAdded {
  const list = useRef<Scroller | null>(null);
  const placed = useRef<Scroller | null>(null);
  const seenCount = useRef<number>(undefined);
  const leftAtY = useRef(0);
  return {
    ref(scroller) {
      list.current = scroller;
    },
    onContentSizeChange() {
      const [scroller, y, animated] = [list.current, leftAtY.current, false];
      if ((rowCount ?? 0) > (seenCount.current ?? Infinity)) scroller?.scrollToEnd({ animated });
      else if (scroller !== placed.current) {
        scroller?.scrollToOffset?.({ offset: y, animated });
        scroller?.scrollTo?.({ y, animated });
      }
      placed.current = scroller;
      seenCount.current = rowCount;
    },
    onScroll({ nativeEvent }) {
      leftAtY.current = nativeEvent.contentOffset.y;
    },
    scrollEventThrottle: 16,
  };
}
