import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import type { Size } from '@/lib/base/geometry/viewport';
import type { Needle } from '@/lib/model/dial';
import { useColors } from '@/theme';

interface Props {
  needle: Needle;
  frame: Size;
  /** Where the whole photo lies in the frame. */
  place: Size & { left: number; top: number };
}

const TIP_RADIUS = 5;

/** The needle as the app saw it: dashed, so that the real one shows through. */
export function NeedleLine({ needle: { from, to }, frame, place }: Props): ReactNode {
  const { primary, onPrimary } = useColors();
  const xOf = (share: number): number => place.left + share * place.width;
  const yOf = (share: number): number => place.top + share * place.height;
  const line = { x1: xOf(from.x), y1: yOf(from.y), x2: xOf(to.x), y2: yOf(to.y) };
  const tip = { cx: line.x2, cy: line.y2, r: TIP_RADIUS, fill: 'none' };
  return (
    <Svg testID="needle" width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
      <Line {...line} stroke={onPrimary} strokeWidth={3.5} strokeDasharray="5 5" />
      <Line {...line} stroke={primary} strokeWidth={2} strokeDasharray="5 5" />
      <Circle {...tip} stroke={onPrimary} strokeWidth={3.5} />
      <Circle {...tip} stroke={primary} strokeWidth={2} />
    </Svg>
  );
}
