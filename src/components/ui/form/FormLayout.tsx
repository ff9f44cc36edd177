import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Text } from '../Text';

/** Fields side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A label above a control, and its error or hint below. */
export function Field({ name, label, hint, error, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="second">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text variant="secondary" tone="danger" role="alert" testID={`error-${name}`}>
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="secondary" tone="faint">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  field: { gap: space.xs },
});
