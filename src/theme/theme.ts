import { createContext, useContext } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  type ViewStyle,
  useWindowDimensions,
} from 'react-native';

import { type Colors, type Scheme, SCHEMES } from './colors';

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

/** `isNarrow` is a small phone, where small buttons lose their labels. `isShort` is any phone. */
export function useBreakpoints(): { isNarrow: boolean; isShort: boolean } {
  const { width, height } = useWindowDimensions();
  return { isNarrow: width < 720, isShort: height < 500 };
}
