import type { ReactNode } from 'react';

import { offersFor } from '@/lib/robot/discovery/offers';
import { useRobotValue, useSession } from '@/store/session';

import { StepField } from './StepField';
import { FailureFields, LabelField } from './commonFields';
import { CaptureSubject } from '../../photos/CaptureSubject';
import { FieldRow } from '../../ui/form/FormLayout';
import { useEditorState } from '../editor/editorContext';

export function CaptureFields(): ReactNode {
  const { imageTopic, namespace } = useSession().profile;
  const stepId = useEditorState(({ openId }) => openId);
  const catalog = useRobotValue((robot) => robot.discovery.catalog);
  return (
    <>
      <LabelField />
      {stepId !== null && <CaptureSubject stepId={stepId} />}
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
      <StepField
        name="target"
        label="Image topic"
        kind="code"
        placeholder={imageTopic}
        hint="Leave it empty for the robot’s usual camera."
        suggestions={offersFor('imageTopic', catalog, namespace)}
      />
      <StepField
        name="settleSec"
        label="Settle time (s)"
        kind="decimal"
        hint="How long the robot must stand still before the photo is taken."
      />
      <FailureFields />
    </>
  );
}
