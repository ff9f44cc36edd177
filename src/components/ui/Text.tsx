import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
  type Tone,
  TONE_ROLES,
  useColors,
} from '@/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  /** For figures that tick, so that they keep their width. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'plain',
  isTabular,
  style,
  ...rest
}: Props): ReactNode {
  const color = useColors()[TONE_ROLES[tone]];
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
