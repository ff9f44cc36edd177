import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type ViewInstance } from 'react-native';

import type { Dock } from '@/lib/robot/docking/dockActions';
import { batteryWords } from '@/lib/robot/power/powerWords';
import { useContact, useDock } from '@/store/dock';
import { showOverlay } from '@/store/overlays';
import { useIsConnected, useRobotValue, useSession } from '@/store/session';
import { space } from '@/theme';

import { MANEUVERS, sendToDock } from '../dock/sendToDock';
import { Icon } from '../ui/Icon';
import { Island, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { MenuRow } from '../ui/overlays/Menu';
import { Popover } from '../ui/overlays/Popover';

const LOOKS = {
  charging: { glyph: BatteryCharging, tone: 'plain' },
  notCharging: { glyph: BatteryWarning, tone: 'danger' },
  silent: { glyph: BatteryWarning, tone: 'warning' },
  low: { glyph: BatteryLow, tone: 'danger' },
  fine: { glyph: BatteryMedium, tone: 'plain' },
} as const;

function useBatteryWords(dock: Dock | null): ReturnType<typeof batteryWords> {
  const { lowBatteryPercent } = useSession().profile;
  const power = useRobotValue((robot) => robot.power.state);
  return batteryWords(power, useContact(dock), lowBatteryPercent);
}

function DockMenu({ dock }: { dock: Dock }): ReactNode {
  const session = useSession();
  const isConnected = useIsConnected();
  return (
    <>
      <Text variant="secondary" tone="second" testID="power-state" style={styles.state}>
        {useBatteryWords(dock)?.label}
      </Text>
      {MANEUVERS.map(({ maneuver, ...item }) => (
        <MenuRow
          key={maneuver}
          item={{
            ...item,
            disabled: !isConnected,
            onPress: () => sendToDock(session, maneuver, dock),
          }}
        />
      ))}
    </>
  );
}

/** Shown only while the robot reports one. Where Home is a dock, it opens Dock and Undock. */
export function BatteryReading({ isBare }: { isBare?: boolean }): ReactNode {
  const dock = useDock();
  const words = useBatteryWords(dock);
  const anchor = useRef<ViewInstance>(null);
  if (!words) return null;
  const { glyph, tone } = LOOKS[words.state];
  const Frame = isBare ? Row : Island;
  const isMenu = dock !== null && !isBare;
  const reading = (
    <Frame
      {...(!isMenu && { accessible: true, role: 'img', 'aria-label': words.label })}
      style={[styles.battery, !isBare && styles.padded]}
    >
      <Icon glyph={glyph} tone={tone === 'plain' ? 'second' : tone} />
      <Text variant="label" tone={tone} isTabular testID="battery">
        {words.state === 'notCharging' ? `${words.level} · Not charging` : words.level}
      </Text>
    </Frame>
  );
  if (!isMenu) return reading;
  const open = (): Promise<void> =>
    showOverlay(() => (
      <Popover anchor={anchor}>
        <DockMenu dock={dock} />
      </Popover>
    ));
  return (
    <Touchable ref={anchor} aria-label={words.label} testID="battery-menu" onPress={open}>
      {reading}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  battery: { gap: space.xs },
  padded: { paddingHorizontal: space.md },
  state: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
