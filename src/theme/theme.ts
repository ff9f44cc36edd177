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

/**
 * `isNarrow` is a small phone, or one that its notch or large text leaves as little room, where
 * small buttons lose their labels. `isShort` is any phone. `isUpright` is a portrait window, which
 * a tablet or a split screen can give whatever the app asks for. `isRoomy` is a tablet or a
 * desktop, with room for a map beside a list.
 */
export function useBreakpoints(): Record<
  'isNarrow' | 'isShort' | 'isUpright' | 'isRoomy',
  boolean
> {
  const { width, height, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const widthForWords = (width - left - right) / Math.min(fontScale, MAX_FONT_SCALE);
  const isShort = height < 500;
  return {
    isNarrow: widthForWords < 720,
    isShort,
    isUpright: width < height,
    isRoomy: !isShort && widthForWords >= 960,
  };
}
