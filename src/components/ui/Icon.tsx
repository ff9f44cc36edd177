import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { size as sizes, type Tone, TONE_ROLES, useColors } from '@/theme';

/** A default import from `lucide-react-native/icons/…`. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  tone?: Tone;
  /** Instead of a tone, on a filled ground. */
  color?: string;
  size?: number;
}

const UNSHRINKING = { flexShrink: 0 };

export function Icon({ glyph: Shape, tone = 'plain', color, size = sizes.icon }: Props): ReactNode {
  const colors = useColors();
  return (
    <Shape aria-hidden size={size} color={color ?? colors[TONE_ROLES[tone]]} style={UNSHRINKING} />
  );
}
