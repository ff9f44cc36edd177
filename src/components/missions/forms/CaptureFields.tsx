import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { splitChoices } from '@/lib/model/mission';
import { offersFor } from '@/lib/robot/discovery/offers';
import { useRobotValue, useSession } from '@/store/session';

import { ShownOnFault, StepField } from './StepField';
import { FailureFields, LabelField } from './commonFields';
import { CaptureSubject } from '../../photos/CaptureSubject';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldRow } from '../../ui/form/FormLayout';
import { useEditorState } from '../editor/editorContext';

/** A reading is a number with limits, or one of a few states. */
function ReadingFields(): ReactNode {
  const { control } = useFormContext<StepDraft>();
  const states = splitChoices(useWatch({ control, name: 'choices' }) ?? '');
  const expected = useWatch({ control, name: 'expected' }) ?? '';
  const { errors } = useFormState({ control });
  const hasFaultyLimits = ['unit', 'low', 'high'].some((name) => name in errors);
  return (
    <>
      {(states.length === 0 || hasFaultyLimits) && (
        <FieldRow>
          <StepField
            name="unit"
            label="Unit"
            placeholder="None"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <StepField name="low" label="Low limit" placeholder="None" kind="signed" />
          <StepField name="high" label="High limit" placeholder="None" kind="signed" />
        </FieldRow>
      )}
      <StepField
        name="choices"
        label="States"
        placeholder="None"
        hint="For a lamp or a lever, in place of a number: Open, Closed"
      />
      {(states.length > 0 || expected !== '') && (
        <ShownOnFault name="expected">
          <ChoiceField
            control={control}
            name="expected"
            label="It should be"
            choices={['', ...states].map((value) => ({ value, label: value || 'Any' }))}
          />
        </ShownOnFault>
      )}
    </>
  );
}

export function CaptureFields(): ReactNode {
  const { imageTopic, namespace } = useSession().profile;
  const stepId = useEditorState(({ openId }) => openId);
  const catalog = useRobotValue((robot) => robot.discovery.catalog);
  return (
    <>
      <LabelField />
      {stepId !== null && <CaptureSubject stepId={stepId} />}
      <ReadingFields />
      <StepField
        name="target"
        label="Image topic"
        kind="code"
        placeholder={imageTopic}
        hint="Leave it empty for the robot’s usual camera."
        suggestions={offersFor('imageTopic', catalog, namespace)}
      />
      <FailureFields />
    </>
  );
}
