import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { targetsFor } from '@/lib/mission/editing/targets';
import { useRobotValue, useSession } from '@/store/session';

import { StepField } from './StepField';
import { FailureFields, LabelField } from './commonFields';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldRow } from '../../ui/form/FormLayout';

const CHOICES = [
  { value: 'time', label: 'A time' },
  { value: 'person', label: 'A person' },
  { value: 'topic', label: 'A topic' },
];

function TopicFields(): ReactNode {
  const { namespace } = useSession().profile;
  const catalog = useRobotValue(({ discovery }) => discovery.catalog);
  const topic = useWatch<StepDraft, 'topic'>({ name: 'topic' }) ?? '';
  return (
    <>
      <StepField
        name="topic"
        label="Topic"
        kind="code"
        placeholder="/door/is_open"
        suggestions={targetsFor('publish', catalog, namespace, topic)}
      />
      <FieldRow>
        <StepField name="field" label="Field" kind="code" placeholder="data" />
        <StepField name="value" label="Has the value" kind="code" placeholder="true" />
      </FieldRow>
    </>
  );
}

/** A wait for a time cannot fail, so it has no failure rules. A field with an error is never hidden. */
export function WaitFields(): ReactNode {
  const { control } = useFormContext<StepDraft>();
  const until = useWatch({ control, name: 'until' });
  const { errors } = useFormState({ control });
  const hasError = (...names: string[]): boolean => names.some((name) => name in errors);
  const canFail = until !== 'time' || hasError('timeoutSec', 'retries');
  return (
    <>
      <ChoiceField control={control} name="until" label="Wait for" choices={CHOICES} />
      {(until === 'time' || hasError('durationSec')) && (
        <StepField
          name="durationSec"
          label="Duration (s)"
          hint="From 0.1 to 3600 seconds."
          kind="decimal"
          selectTextOnFocus
        />
      )}
      {(until === 'person' || hasError('prompt')) && (
        <StepField
          name="prompt"
          label="Message"
          placeholder="Load the tray"
          hint="The run goes on when someone taps it."
        />
      )}
      {(until === 'topic' || hasError('topic', 'field', 'value')) && <TopicFields />}
      {canFail && (
        <StepField
          name="timeoutSec"
          label="Wait at most (s)"
          hint="Then the step fails. 900 s are 15 minutes."
          kind="decimal"
        />
      )}
      <LabelField />
      {canFail && <FailureFields />}
    </>
  );
}
