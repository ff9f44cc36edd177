import { router, usePathname } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsConnected, useSession } from '@/store/session';
import { space } from '@/theme';

import { CheckLine } from './CheckLine';
import { FixButtons } from './FixButtons';
import { useHealth } from './useHealth';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';

/** The panel behind the badge. */
export function ConnectionCheck(): ReactNode {
  const { profile, robot } = useSession();
  const isConnected = useIsConnected();
  const isEditing = usePathname() === '/profile';
  const report = useHealth(robot);
  if (!report) return null;
  const { lines, namespaceFixes, timeoutWarning } = report;
  return (
    <View testID="connection-check">
      <Row style={styles.heading}>
        <Text variant="section" role="heading" numberOfLines={1} style={styles.name}>
          {profile.name}
        </Text>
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
      {namespaceFixes.length > 0 && (
        <View style={styles.block}>
          <Text>The robot’s topics are under another namespace.</Text>
          <FixButtons fixes={namespaceFixes} testID="check-namespace" />
        </View>
      )}
      {lines.map((line) => (
        <CheckLine key={line.item} line={line} />
      ))}
      {timeoutWarning !== null && (
        <View style={styles.block}>
          <Notice text={timeoutWarning} tone="warning" testID="check-timeout" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.sm, paddingBottom: space.xs },
  name: { flex: 1 },
  block: { padding: space.sm, gap: space.sm },
});
