import { Platform, type TextStyle } from 'react-native';

import bold from '@assets/fonts/PretendardStd-Bold.otf';
import regular from '@assets/fonts/PretendardStd-Regular.otf';
import semiBold from '@assets/fonts/PretendardStd-SemiBold.otf';

export const FONT_FILES = {
  'Pretendard-Regular': regular,
  'Pretendard-SemiBold': semiBold,
  'Pretendard-Bold': bold,
};

const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily, fontSize, lineHeight };
}

export const TEXT_STYLES = {
  title: face('Pretendard-Bold', 22, 28),
  section: face('Pretendard-Bold', 16, 22),
  strong: face('Pretendard-SemiBold', 14, 20),
  body: face('Pretendard-Regular', 14, 20),
  secondary: face('Pretendard-Regular', 13, 18),
  label: face('Pretendard-Bold', 12, 16),
  /** For hosts, topics and readings. */
  mono: face(MONOSPACE, 12, 17),
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;

/** A landscape phone is 375 high, so large text stops growing here. */
export const MAX_FONT_SCALE = 1.5;
