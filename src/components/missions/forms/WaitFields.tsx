import type { ReactNode } from 'react';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { LabelField } from './commonFields';
import { TextField } from '../../ui/form/TextField';

/** A wait cannot fail, so it has no failure rules. */
export function WaitFields({ control }: StepFieldsProps): ReactNode {
  return (
    <>
      <FieldGroup control={control} names={['durationSec']}>
        <TextField
          control={control}
          name="durationSec"
          label="Duration (s)"
          hint="From 0.1 to 3600 seconds."
          kind="decimal"
          selectTextOnFocus
        />
      </FieldGroup>
      <LabelField control={control} />
    </>
  );
}
