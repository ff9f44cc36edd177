import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import type { ConnectionStatus } from '@/lib/robot/connection';
import { showOverlay } from '@/store/overlays';
import { useOptionalSession, useRobotValue, useSession } from '@/store/session';
import { radius, size, space } from '@/theme';

import { STATUS_WORDS, StatusDot } from './StatusDot';
import { ConnectionCheck } from '../connection/ConnectionCheck';
import { Button } from '../ui/Button';
import { Island } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Popover } from '../ui/overlays/Popover';

function StatusWord({ status }: { status: ConnectionStatus }): ReactNode {
  return (
    <>
      <StatusDot status={status} />
      <Text variant="label" aria-live="polite">
        {STATUS_WORDS[status]}
      </Text>
    </>
  );
}

function RobotBadge(): ReactNode {
  const anchor = useRef<ViewInstance>(null);
  const status = useRobotValue((robot) => robot.connection.status);
  const showCheck = (): void =>
    void showOverlay(() => (
      <Popover anchor={anchor} width={size.wideDialog}>
        <ConnectionCheck />
      </Popover>
    ));
  return (
    <Touchable
      ref={anchor}
      testID="link-badge"
      accessibilityHint="Shows the connection check"
      onPress={showCheck}
      style={styles.badge}
    >
      <StatusWord status={status} />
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
