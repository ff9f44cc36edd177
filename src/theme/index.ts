export { type Colors, type Scheme, SCHEMES, type Tone, TONE_ROLES } from './colors';
export { DISABLED_OPACITY, radius, size, space, STICK_INSET } from './metrics';
export { SchemeContext, themedStyles, useBreakpoints, useColors } from './theme';
export { FONT_FILES, MAX_FONT_SCALE, TEXT_STYLES, type TextVariant } from './type';
