import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useSafetyBox } from '@/store/overlays';
import { size, space } from '@/theme';

import { SafetyNotice } from './SafetyNotice';
import { useRoom } from '../ui/useRoom';

const BESIDE_STOP = size.stopWidth + space.lg;
const LEAST_WIDTH = 300;

/** Drawn once, over every screen, dialog and error, which leave room for what it measures. */
export function SafetyLayer(): ReactNode {
  const { insets, isCramped } = useRoom();
  const room = useWindowDimensions().width - insets.left - insets.right - BESIDE_STOP - space.sm;
  const top = isCramped ? space.sm : size.bar;
  const maxWidth = Math.min(room, Math.max(LEAST_WIDTH, room / 2));
  return (
    <View
      style={[styles.layer, { top: insets.top + top, right: insets.right + BESIDE_STOP, maxWidth }]}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        const box = { height, bottom: top + height, reach: BESIDE_STOP + width };
        useSafetyBox.setState({ box: height > 0 ? box : null });
      }}
    >
      <SafetyNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', alignItems: 'flex-end', gap: space.xs, pointerEvents: 'box-none' },
});
