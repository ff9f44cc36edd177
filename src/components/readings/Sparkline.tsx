import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Assessment } from '@/lib/readings/observations';
import { plotReadings } from '@/lib/readings/plot';
import { space } from '@/theme';

import { PlotLines } from './PlotLines';
import { useSize } from '../ui/useSize';

interface Props extends Pick<Assessment, 'trend' | 'scale'> {
  /** Give it a size. */
  style: StyleProp<ViewStyle>;
}

export function Sparkline({ trend, scale, style }: Props): ReactNode {
  const [size, onLayout] = useSize();
  const plot = plotReadings(trend, scale, { ...size, inset: space.xs });
  return (
    <View testID="sparkline" style={style} onLayout={onLayout}>
      {size.width > 0 && <PlotLines plot={plot} {...size} />}
    </View>
  );
}
