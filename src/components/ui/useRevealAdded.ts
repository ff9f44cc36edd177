import { useRef } from 'react';

interface Scroller {
  scrollToEnd(options: { animated: boolean }): void;
}

export interface RevealAdded {
  ref(list: Scroller | null): void;
  onContentSizeChange(): void;
}

/**
 * Props for a list that grows at its end: it scrolls to a row that has been added. Call it above
 * `Screen`, whose content goes while another screen covers it.
 */
export function useRevealAdded(rowCount: number | undefined): RevealAdded {
  const list = useRef<Scroller | null>(null);
  const seenCount = useRef<number>(undefined);
  return {
    ref(scroller) {
      list.current = scroller;
    },
    onContentSizeChange() {
      if ((rowCount ?? 0) > (seenCount.current ?? Infinity))
        list.current?.scrollToEnd({ animated: false });
      seenCount.current = rowCount;
    },
  };
}
