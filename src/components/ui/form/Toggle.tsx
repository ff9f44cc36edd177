import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { radius, size, space, themedStyles } from '@/theme';

import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type FieldBinding, fieldName } from './TextField';

interface Props {
  label: string;
  hint?: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  testID?: string;
}

/** A switch whose label is part of its target. */
export function Toggle({ label, hint, isOn, onChange, testID }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      testID={testID}
      onPress={() => onChange(!isOn)}
      style={styles.toggle}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {hint !== undefined && (
          <Text variant="secondary" tone="faint">
            {hint}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

export function ToggleField<Values extends FieldValues, Output>(
  props: FieldBinding<Values, Output>,
): ReactNode {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return (
    <Toggle
      label={label}
      hint={hint}
      isOn={field.value}
      onChange={field.onChange}
      testID={`field-${fieldName(name)}`}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  toggle: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  track: {
    width: size.target,
    padding: space.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.faintText,
  },
  trackOn: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: size.icon,
    height: size.icon,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
  },
  words: { flexShrink: 1 },
}));
