import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { openStep } from '@/lib/mission/editing/editor';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import type { MissionStep, StepType } from '@/lib/model/mission';
import { STEP_TYPE_NAMES } from '@/lib/model/stepTitle';

import { StepField } from './StepField';
import { Button } from '../../ui/Button';
import { ChoiceField } from '../../ui/form/ChoiceField';
import { FieldRow } from '../../ui/form/FormLayout';
import { confirm } from '../../ui/overlays/confirm';
import { useEditor, useEditorState } from '../editor/editorContext';

export function LabelField(): ReactNode {
  return <StepField name="label" label="Label" placeholder="Optional" />;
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

/** Saves setting the same rules forty times. */
function ShareRulesButton({ type }: { type: StepType }): ReactNode {
  const editor = useEditor();
  const count = useEditorState(
    ({ draft }) => draft.steps.filter((step) => step.type === type).length,
  );
  if (count < 2) return null;
  const all = `all ${count} ${type === 'waypoint' ? 'waypoints' : `${STEP_TYPE_NAMES[type]} steps`}`;
  const share = async (): Promise<void> => {
    const source = openStep(editor.state.getState());
    if (!source || !(await editor.checkOpenStep())) return;
    const isConfirmed = await confirm({
      title: `Apply to ${all}?`,
      message: 'Each gets this timeout, these retries and this choice for a failure.',
      confirmLabel: 'Apply',
    });
    if (isConfirmed) editor.shareRules(source);
  };
  return (
    <Button label={`Apply to ${all}`} variant="floating" testID="share-rules" onPress={share} />
  );
}

const MORE_FIELDS = ['timeoutSec', 'retries', 'settleSec'];

/** Few change these, so they wait behind a button, unless one of them has an error. */
function MoreFields({ type, hasTimeout }: { type: StepType; hasTimeout: boolean }): ReactNode {
  const { errors } = useFormState();
  const [isShown, setIsShown] = useState(false);
  if (!isShown && MORE_FIELDS.some((name) => name in errors)) setIsShown(true);
  if (!isShown) {
    const names = [hasTimeout && 'timeout', 'retries', type === 'capture' && 'settle time'];
    return (
      <Button
        label={`More: ${names.filter(Boolean).join(', ')}`}
        icon={ChevronDown}
        variant="bare"
        testID="tab-more"
        onPress={() => setIsShown(true)}
      />
    );
  }
  return (
    <>
      <FieldRow>
        {hasTimeout && <StepField name="timeoutSec" label="Timeout (s)" kind="decimal" />}
        <StepField name="retries" label="Retries" kind="whole" />
      </FieldRow>
      {type === 'capture' && (
        <StepField
          name="settleSec"
          label="Settle time (s)"
          kind="decimal"
          hint="How long the robot must stand still before the photo is taken."
        />
      )}
      <ShareRulesButton type={type} />
    </>
  );
}

/** A wait shows its timeout itself. */
export function FailureFields(): ReactNode {
  const { control } = useFormContext<StepDraft>();
  const [type, onFailure] = useWatch({ control, name: ['type', 'onFailure'] });
  const isWaypoint = type === 'waypoint';
  return (
    <>
      <ChoiceField
        control={control}
        name="onFailure"
        label="If it fails"
        choices={isWaypoint ? WAYPOINT_CHOICES : CHOICES}
        hint={isWaypoint ? WAYPOINT_HINTS[onFailure] : undefined}
      />
      <MoreFields type={type} hasTimeout={type !== 'wait'} />
    </>
  );
}
