import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Card, Columns } from '../ui/Surfaces';

interface Props {
  headline: ReactNode;
  /** The steps. */
  left: ReactNode;
  right: ReactNode;
}

/** A run and its summary share one frame, so the steps stay where they are when it ends. */
export function RunLayout({ headline, left, right }: Props): ReactNode {
  return (
    <>
      <Card style={styles.headline}>{headline}</Card>
      <Columns>
        <View style={[styles.column, styles.left]}>{left}</View>
        <View style={[styles.column, styles.right]}>{right}</View>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexGrow: 0,
    flexBasis: 'auto',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  column: { gap: space.sm },
  left: { flex: 5 },
  right: { flex: 4 },
});
