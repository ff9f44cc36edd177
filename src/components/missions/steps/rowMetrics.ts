import { useWindowDimensions } from 'react-native';

import { clamp } from '@/lib/base/geometry/pose';
import { MAX_FONT_SCALE, size, space } from '@/theme';

/** All rows are one height, so that any row's place is known without laying the others out. */
export function useRowHeight(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round((size.target + space.xs) * clamp(fontScale, 1, MAX_FONT_SCALE));
}
