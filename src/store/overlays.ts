import type { ReactNode } from 'react';
import { create } from 'zustand';

interface Overlay {
  key: number;
  content: ReactNode;
  dismiss(): void;
}

/** One dialog or menu at a time, drawn over the screen and under Stop. */
export const useOverlay = create<{ overlay: Overlay | null }>(() => ({ overlay: null }));

/** What the safety notices take of the safe area. `reach` counts from its right edge. */
interface SafetyBox {
  height: number;
  bottom: number;
  reach: number;
}

export const useSafetyBox = create<{ box: SafetyBox | null }>(() => ({ box: null }));

/** How far down the safe area the notices and chips over a canvas reach. */
export const useBannersBottom = create<number>(() => 0);

let overlayCount = 0;

export function dismissOverlay(): void {
  useOverlay.getState().overlay?.dismiss();
}

/** Resolves with what is passed to `close`, or undefined where it was dismissed or replaced. */
export function showOverlay<Result = void>(
  render: (close: (result?: Result) => void) => ReactNode,
): Promise<Result | undefined> {
  dismissOverlay();
  return new Promise((resolve) => {
    const key = ++overlayCount;
    const close = (result?: Result): void => {
      if (useOverlay.getState().overlay?.key === key) useOverlay.setState({ overlay: null });
      resolve(result);
    };
    useOverlay.setState({ overlay: { key, content: render(close), dismiss: () => close() } });
  });
}
