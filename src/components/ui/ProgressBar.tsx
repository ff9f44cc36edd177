import type { ReactNode } from 'react';
import { View } from 'react-native';

import { clamp } from '@/lib/base/geometry/pose';
import { radius, space, themedStyles, useColors } from '@/theme';

interface Props {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: 'primary' | 'success' | 'warning' | 'danger';
}

export function ProgressBar({ fraction, label, tone = 'primary' }: Props): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors()[tone];
  const percent = clamp(fraction, 0, 1) * 100;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: space.xs + space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.button,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radius.full },
}));
