import { createContext, useContext } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type Colors, type Scheme, SCHEMES } from './colors';
import { MAX_FONT_SCALE } from './type';

export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return SCHEMES[useContext(SchemeContext)];
}

/** Makes a hook that gives these styles in the current colours. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(SCHEMES.light)),
    dark: StyleSheet.create(build(SCHEMES.dark)),
  };
  return function useStyles() {
    return sheets[useContext(SchemeContext)];
  };
}

interface Breakpoints {
  /** A small phone, or one that its notch or large text leaves as little room. */
  isNarrow: boolean;
  /** Any phone on its side. */
  isShort: boolean;
  /** A portrait window, which a tablet or a split screen can give whatever the app asks for. */
  isUpright: boolean;
  /** Upright and narrow, so that cards lie one over another and the bar's actions under it. */
  isStacked: boolean;
  /** A tablet or a desktop, with room for a map beside a list. */
  isRoomy: boolean;
}

export function useBreakpoints(): Breakpoints {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const widthForWords = (width - left - right) / Math.min(fontScale, MAX_FONT_SCALE);
  const isNarrow = widthForWords < 720;
  const isShort = height < 500;
  const isUpright = width < height;
  return {
    isNarrow,
    isShort,
    isUpright,
    isStacked: isUpright && isNarrow,
    isRoomy: !isShort && widthForWords >= 960,
  };
}
