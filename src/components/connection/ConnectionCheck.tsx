import { router, usePathname } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHealthInView } from '@/store/health';
import { useIsConnected, useSession } from '@/store/session';
import { space } from '@/theme';

import { CheckLine } from './CheckLine';
import { FixButtons } from './FixButtons';
import { showLog } from './showLog';
import { RunnerLine } from '../onboard/RunnerLine';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

const TIMEOUT_RISK =
  'Without a command timeout, a robot that loses Wi-Fi while you drive keeps its last speed. Give it one, and keep its own stop within reach.';

/** The panel behind the badge. */
export function ConnectionCheck(): ReactNode {
  const session = useSession();
  const { profile, robot } = session;
  const isConnected = useIsConnected();
  const isEditing = usePathname() === '/profile';
  const report = useHealthInView();
  const { lines, namespaceFixes, timeoutWarning } = report;
  return (
    <View testID="connection-check">
      <Row style={styles.heading}>
        <View style={styles.name}>
          <Text variant="section" role="heading" numberOfLines={1}>
            {profile.name}
          </Text>
          {timeoutWarning !== null && (
            <Text variant="secondary" tone="warning" testID="check-timeout">
              {timeoutWarning}
            </Text>
          )}
        </View>
        <Button
          label="Log"
          icon={ScrollText}
          variant="bare"
          testID="check-log"
          onPress={() => showLog(session, report)}
        />
        {!isEditing && (
          <Button
            label="Edit"
            icon={Pencil}
            variant="bare"
            testID="check-edit"
            onPress={() => router.push({ pathname: '/profile', params: { id: profile.id } })}
          />
        )}
        {!isConnected && (
          <Button
            label="Retry"
            icon={RefreshCw}
            variant="primary"
            testID="link-retry"
            onPress={() => robot.connection.retry()}
          />
        )}
      </Row>
      <RunnerLine />
      {namespaceFixes.length > 0 && (
        <Row style={styles.offer}>
          <Text>Its topics are under another namespace.</Text>
          <FixButtons fixes={namespaceFixes} testID="check-namespace" />
        </Row>
      )}
      {lines.map((line) => (
        <CheckLine key={line.item} line={line} />
      ))}
      {timeoutWarning !== null && (
        <View style={styles.block}>
          <Notice text={TIMEOUT_RISK} tone="warning" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.sm, paddingBottom: space.xs },
  name: { flex: 1 },
  offer: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingBottom: space.xs,
  },
  block: { padding: space.sm },
});
