import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { targetsFor } from '@/lib/mission/editing/targets';
import { useRobotValue, useSession } from '@/store/session';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { FailureFields, LabelField } from './commonFields';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldRow } from '../../ui/form/FormLayout';
import { TextField } from '../../ui/form/TextField';

const CHOICES = [
  { value: 'time', label: 'A time' },
  { value: 'person', label: 'A person' },
  { value: 'topic', label: 'A topic' },
];

function TopicFields({ control }: StepFieldsProps): ReactNode {
  const { namespace } = useSession().profile;
  const catalog = useRobotValue(({ discovery }) => discovery.catalog);
  const topic = useWatch({ control, name: 'topic' }) ?? '';
  return (
    <>
      <FieldGroup control={control} names={['topic']}>
        <TextField
          control={control}
          name="topic"
          label="Topic"
          kind="code"
          placeholder="/door/is_open"
          suggestions={targetsFor('publish', catalog, namespace, topic)}
        />
      </FieldGroup>
      <FieldGroup control={control} names={['field', 'value']}>
        <FieldRow>
          <TextField control={control} name="field" label="Field" kind="code" placeholder="data" />
          <TextField
            control={control}
            name="value"
            label="Has the value"
            kind="code"
            placeholder="true"
          />
        </FieldRow>
      </FieldGroup>
    </>
  );
}

/** A wait for a time cannot fail, so it has no failure rules. A field with an error is never hidden. */
export function WaitFields({ control }: StepFieldsProps): ReactNode {
  const until = useWatch({ control, name: 'until' });
  const { errors } = useFormState({ control });
  const hasError = (...names: string[]): boolean => names.some((name) => name in errors);
  return (
    <>
      <ChoiceField control={control} name="until" label="Wait for" choices={CHOICES} />
      {(until === 'time' || hasError('durationSec')) && (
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
      )}
      {(until === 'person' || hasError('prompt')) && (
        <FieldGroup control={control} names={['prompt']}>
          <TextField
            control={control}
            name="prompt"
            label="Message"
            placeholder="Load the tray"
            hint="The run goes on when someone taps it."
          />
        </FieldGroup>
      )}
      {(until === 'topic' || hasError('topic', 'field', 'value')) && (
        <TopicFields control={control} />
      )}
      <LabelField control={control} />
      {(until !== 'time' || hasError('timeoutSec', 'retries')) && (
        <FailureFields control={control} />
      )}
    </>
  );
}
