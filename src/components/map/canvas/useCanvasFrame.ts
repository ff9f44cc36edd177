import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Insets } from '@/lib/base/geometry/viewport';
import { size, space, STICK_INSET, useBreakpoints } from '@/theme';

/** The stick and the switches beside it. */
const DRIVE_PAD_WIDTH = size.joystick + size.toolHeight + space.lg;
/** The bar, five tools and the view buttons under them. */
const HEIGHT_FOR_A_FULL_COLUMN = size.bar + 5 * (size.toolHeight + 6) + size.target + space.sm;

interface CanvasFrame {
  /** What the screen's controls cover. */
  insets: Insets;
  /** Where the view buttons go. */
  corner: { right: number; bottom: number };
}

const IN_A_CARD: CanvasFrame = {
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
  corner: { right: space.xs, bottom: space.xs },
};

const OVER_BUTTONS: CanvasFrame = {
  ...IN_A_CARD,
  insets: { ...IN_A_CARD.insets, bottom: size.target },
};

function useFitsUnderTools(): boolean {
  const { top, bottom } = useSafeAreaInsets();
  return useWindowDimensions().height - top - bottom >= HEIGHT_FOR_A_FULL_COLUMN;
}

/** How much of the footer's right end the view buttons take. */
export function useViewButtonsWidthInFooter(): number {
  return 3 * size.target + space.sm - (useFitsUnderTools() ? size.toolStrip - space.sm : 0);
}

export function useCanvasFrame(isFullScreen: boolean, hasButtons: boolean): CanvasFrame {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const fitsUnderTools = useFitsUnderTools();
  const { isUpright } = useBreakpoints();
  return useMemo(() => {
    if (!isFullScreen) return hasButtons ? OVER_BUTTONS : IN_A_CARD;
    return {
      insets: {
        top: top + size.bar,
        right: right + size.toolStrip,
        bottom: bottom + (isUpright ? size.tabletJoystick + space.sm : 0),
        left: left + (isUpright ? 0 : STICK_INSET + DRIVE_PAD_WIDTH),
      },
      corner: {
        right: right + (fitsUnderTools ? space.sm : size.toolStrip),
        bottom: bottom + space.sm,
      },
    };
  }, [isFullScreen, hasButtons, top, right, bottom, left, fitsUnderTools, isUpright]);
}
