import { Children, type ReactNode, useRef } from 'react';
import { StyleSheet, View, type ViewInstance } from 'react-native';

import { space } from '@/theme';

import { Text } from '../Text';
import { useRevealFault } from './FormScroll';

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
  const field = useRef<ViewInstance>(null);
  const revealFault = useRevealFault();
  return (
    <View ref={field} collapsable={false} style={styles.field}>
      <Text variant="label" tone="second">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text
          variant="secondary"
          tone="danger"
          role="alert"
          testID={`error-${name}`}
          onLayout={() => field.current && revealFault(field.current)}
        >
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
