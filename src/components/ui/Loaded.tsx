import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface Props<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().activeIcon} style={styles.fill} />
  );
}

/** Shows stored records once they are read, and says so where they cannot be. */
export function Loaded<Data>({ query, children }: Props<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Spinner />;
  return (
    <EmptyState icon={TriangleAlert} title="This could not be read" hint={query.error.message}>
      <Button label="Try again" onPress={() => query.refetch()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
