import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConnectionStatus } from '@/lib/robot/connection';
import { type Colors, radius, size, useColors } from '@/theme';

export const STATUS_WORDS: Record<ConnectionStatus, string> = {
  disconnected: 'Disconnected',
  connecting: 'Connecting',
  connected: 'Connected',
  error: 'Error',
};

const STATUS_COLORS: Record<ConnectionStatus, keyof Colors> = {
  disconnected: 'faintText',
  connecting: 'warning',
  connected: 'success',
  error: 'danger',
};

export function StatusDot({ status }: { status: ConnectionStatus }): ReactNode {
  const fill = { backgroundColor: useColors()[STATUS_COLORS[status]] };
  return (
    <View style={styles.light}>
      <View style={[StyleSheet.absoluteFill, styles.halo, fill]} />
      <View style={[styles.dot, fill]} />
    </View>
  );
}

const styles = StyleSheet.create({
  light: { width: size.icon, height: size.icon, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: radius.full, opacity: 0.25 },
  dot: { width: size.statusDot, height: size.statusDot, borderRadius: radius.full },
});
