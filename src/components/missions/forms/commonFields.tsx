import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { MissionStep } from '@/lib/model/mission';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldRow } from '../../ui/form/FormLayout';
import { TextField } from '../../ui/form/TextField';

export function LabelField({ control }: StepFieldsProps): ReactNode {
  return (
    <FieldGroup control={control} names={['label']}>
      <TextField control={control} name="label" label="Label" placeholder="Optional" />
    </FieldGroup>
  );
}

type OnFailure = MissionStep['onFailure'];

const CHOICES: { value: OnFailure; label: string }[] = [
  { value: 'stop', label: 'End the run' },
  { value: 'skip', label: 'Skip' },
];
const WAYPOINT_CHOICES = [...CHOICES, { value: 'skipWithSteps', label: 'Skip with its steps' }];

const WAYPOINT_HINTS: Record<OnFailure, string> = {
  stop: 'If the robot does not get here, the run ends as failed.',
  skip: 'Its steps still run, wherever the robot has got to.',
  skipWithSteps: 'The run goes on at the next waypoint.',
};

export function FailureFields({ control }: StepFieldsProps): ReactNode {
  const [type, onFailure] = useWatch({ control, name: ['type', 'onFailure'] });
  const isWaypoint = type === 'waypoint';
  return (
    <>
      <FieldGroup control={control} names={['timeoutSec', 'retries']}>
        <FieldRow>
          <TextField control={control} name="timeoutSec" label="Timeout (s)" kind="decimal" />
          <TextField control={control} name="retries" label="Retries" kind="whole" />
        </FieldRow>
      </FieldGroup>
      <ChoiceField
        control={control}
        name="onFailure"
        label="If it fails"
        choices={isWaypoint ? WAYPOINT_CHOICES : CHOICES}
        hint={isWaypoint ? WAYPOINT_HINTS[onFailure] : undefined}
      />
    </>
  );
}
