import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { size, space } from '@/theme';

import { Field } from './FormLayout';
import { Input, type InputProps } from './Input';
import { MenuButton } from '../overlays/Menu';

/** What binds a field to a react-hook-form form. */
export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** A nested field, such as `steps.2.payload`, is known to tests by its last part. */
export function fieldName(path: string): string {
  return path.slice(path.lastIndexOf('.') + 1);
}

export interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, InputProps {
  /** Offered in a menu beside the field, so not for use inside a dialog. */
  suggestions?: readonly string[];
  onSuggestion?(suggestion: string): void;
}

export function TextField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  const { control, name, label, hint, suggestions = [], onSuggestion, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const items = suggestions.map((suggestion) => ({
    label: suggestion,
    isSelected: suggestion === value,
    testID: 'suggestion',
    onPress() {
      onChange(suggestion);
      onSuggestion?.(suggestion);
    },
  }));
  return (
    <Field name={fieldName(name)} label={label} hint={hint} error={fieldState.error?.message}>
      <View style={styles.line}>
        <Input
          ref={ref}
          testID={`field-${fieldName(name)}`}
          aria-label={label}
          value={String(value ?? '')}
          onChangeText={(typed) => void onChange(typed)}
          onBlur={onBlur}
          isFaulty={fieldState.invalid}
          style={styles.input}
          {...input}
        />
        {items.length > 0 && (
          <MenuButton
            label={`Suggestions for ${label}`}
            icon={ChevronDown}
            hidesLabel="always"
            testID={`suggest-${fieldName(name)}`}
            menuWidth={size.dialog}
            items={items}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  input: { flex: 1 },
});
