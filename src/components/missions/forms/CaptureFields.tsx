import type { ReactNode } from 'react';

import { offersFor } from '@/lib/robot/discovery/offers';
import { useRobotValue, useSession } from '@/store/session';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { FailureFields, LabelField } from './commonFields';
import { CaptureSubject } from '../../photos/CaptureSubject';
import { FieldRow } from '../../ui/form/FormLayout';
import { TextField } from '../../ui/form/TextField';
import { useEditorState } from '../editor/editorContext';

export function CaptureFields({ control }: StepFieldsProps): ReactNode {
  const { imageTopic, namespace } = useSession().profile;
  const stepId = useEditorState(({ openId }) => openId);
  const catalog = useRobotValue((robot) => robot.discovery.catalog);
  return (
    <>
      <LabelField control={control} />
      {stepId !== null && <CaptureSubject stepId={stepId} />}
      <FieldGroup control={control} names={['unit', 'low', 'high']}>
        <FieldRow>
          <TextField
            control={control}
            name="unit"
            label="Unit"
            placeholder="None"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <TextField
            control={control}
            name="low"
            label="Low limit"
            placeholder="None"
            kind="signed"
          />
          <TextField
            control={control}
            name="high"
            label="High limit"
            placeholder="None"
            kind="signed"
          />
        </FieldRow>
      </FieldGroup>
      <FieldGroup control={control} names={['target']}>
        <TextField
          control={control}
          name="target"
          label="Image topic"
          kind="code"
          placeholder={imageTopic}
          hint="Leave it empty for the robot’s usual camera."
          suggestions={offersFor('imageTopic', catalog, namespace)}
        />
      </FieldGroup>
      <FieldGroup control={control} names={['settleSec']}>
        <TextField
          control={control}
          name="settleSec"
          label="Settle time (s)"
          kind="decimal"
          hint="How long the robot must stand still before the photo is taken."
        />
      </FieldGroup>
      <FailureFields control={control} />
    </>
  );
}
