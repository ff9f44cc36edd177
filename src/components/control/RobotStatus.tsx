import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRobotValue } from '@/store/session';
import { space } from '@/theme';

import { Icon } from '../ui/Icon';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';

/** Shown only while the robot reports one. */
export function BatteryReading(): ReactNode {
  const battery = useRobotValue((robot) => robot.sensors.battery);
  const { percent = null, volts = null, isCharging = false } = battery ?? {};
  const reading =
    percent !== null ? `${Math.round(percent)}%` : volts !== null && `${volts.toFixed(1)} V`;
  if (!reading) return null;
  return (
    <Island
      accessible
      role="img"
      aria-label={`Battery ${reading}${isCharging ? ', charging' : ''}`}
      style={styles.battery}
    >
      <Icon glyph={isCharging ? BatteryCharging : BatteryMedium} tone="second" />
      <Text variant="label" isTabular testID="battery">
        {reading}
      </Text>
    </Island>
  );
}

const styles = StyleSheet.create({ battery: { gap: space.xs, paddingHorizontal: space.md } });
