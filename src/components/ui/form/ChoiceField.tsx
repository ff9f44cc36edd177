import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type Segment, Segments } from '../Segments';
import { Field } from './FormLayout';
import { type FieldBinding, fieldName } from './TextField';

interface Props<Values extends FieldValues, Output> extends FieldBinding<Values, Output> {
  choices: readonly Segment<string>[];
}

export function ChoiceField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  const { control, label, hint, choices } = props;
  const { field, fieldState } = useController({ control, name: props.name });
  const name = fieldName(props.name);
  return (
    <Field name={name} label={label} hint={hint} error={fieldState.error?.message}>
      <Segments
        segments={choices}
        selected={field.value}
        onSelect={field.onChange}
        field={{ name, label }}
      />
    </Field>
  );
}
