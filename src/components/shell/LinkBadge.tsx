import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ConnectionStatus } from '@/lib/robot/connection';
import { faultsOf } from '@/lib/robot/health/checkHealth';
import { useHealth } from '@/store/health';
import { useOptionalSession, useRobotValue, useSession } from '@/store/session';
import { radius, size, space } from '@/theme';

import { STATUS_WORDS, StatusDot } from './StatusDot';
import { hangCheckFrom, showCheck } from '../connection/showCheck';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function StatusWord({
  status,
  hasFault,
}: {
  status: ConnectionStatus;
  hasFault?: boolean;
}): ReactNode {
  return (
    <>
      {hasFault ? (
        <View testID="badge-fault">
          <Icon glyph={TriangleAlert} tone="warning" />
        </View>
      ) : (
        <StatusDot status={status} />
      )}
      <Text variant="label" tone={hasFault ? 'warning' : undefined} aria-live="polite">
        {STATUS_WORDS[status]}
      </Text>
    </>
  );
}

function RobotBadge(): ReactNode {
  const status = useRobotValue((robot) => robot.connection.status);
  const faults = useHealth((report) =>
    faultsOf(report)
      .map(({ title }) => title)
      .join(', '),
  );
  const hasFault = status === 'connected' && faults !== '';
  return (
    <Touchable
      ref={hangCheckFrom}
      testID="link-badge"
      aria-label={hasFault ? `Connected, with a fault: ${faults}` : undefined}
      accessibilityHint="Shows the connection check"
      onPress={showCheck}
      style={styles.badge}
    >
      <StatusWord status={status} hasFault={hasFault} />
    </Touchable>
  );
}

function RetryButton(): ReactNode {
  const { connection } = useSession().robot;
  if (useRobotValue((robot) => robot.connection.status) !== 'error') return null;
  return (
    <Button
      label="Retry"
      aria-label="Retry the connection"
      icon={RefreshCw}
      variant="bare"
      hidesLabel="whenNarrow"
      testID="badge-retry"
      onPress={() => connection.retry()}
    />
  );
}

export function LinkBadge(): ReactNode {
  const session = useOptionalSession();
  return (
    <Island>
      {session ? (
        <>
          <RobotBadge />
          <RetryButton />
        </>
      ) : (
        <View testID="link-badge" style={styles.badge}>
          <StatusWord status="disconnected" />
        </View>
      )}
    </Island>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + space.xxs,
    paddingLeft: space.sm,
    paddingRight: space.md,
    borderRadius: radius.button,
  },
});
