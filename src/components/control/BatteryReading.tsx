import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { percentOf } from '@/lib/robot/power/powerState';
import { useRobotValue, useSession } from '@/store/session';
import { space } from '@/theme';

import { Icon } from '../ui/Icon';
import { Island, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

/** Shown only while the robot reports one. */
export function BatteryReading({ isBare }: { isBare?: boolean }): ReactNode {
  const { lowBatteryPercent } = useSession().profile;
  const { charge, volts, supply } = useRobotValue((robot) => robot.power.state);
  const percent = percentOf(charge);
  const isCharging = supply === 'charging' || supply === 'full';
  const reading = percent !== null ? `${percent}%` : volts !== null && `${volts.toFixed(1)} V`;
  if (!reading) return null;
  const isLow = percent !== null && percent < lowBatteryPercent;
  const Frame = isBare ? Row : Island;
  return (
    <Frame
      accessible
      role="img"
      aria-label={`Battery ${reading}${isLow ? ', low' : ''}${isCharging ? ', charging' : ''}`}
      style={[styles.battery, !isBare && styles.padded]}
    >
      <Icon
        glyph={isCharging ? BatteryCharging : isLow ? BatteryLow : BatteryMedium}
        tone={isLow ? 'danger' : 'second'}
      />
      <Text variant="label" tone={isLow ? 'danger' : 'plain'} isTabular testID="battery">
        {reading}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  battery: { gap: space.xs },
  padded: { paddingHorizontal: space.md },
});
