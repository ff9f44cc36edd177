import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { openStep } from '@/lib/mission/editing/editor';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import {
  type CommandType,
  retarget,
  targetsFor,
  USUAL_TYPES,
  withPayload,
} from '@/lib/mission/editing/targets';
import { useRobotValue, useSession } from '@/store/session';

import { StepField } from './StepField';
import { FailureFields, LabelField } from './commonFields';
import { useEditor } from '../editor/editorContext';

const WORDS = {
  service: { target: 'Service', example: '/lift/raise', payload: 'Request' },
  publish: { target: 'Topic', example: '/beacon', payload: 'Message' },
  action: { target: 'Action', example: '/spin', payload: 'Goal' },
};

/** A service call, a publish or an action goal. */
export function CommandFields({ type }: { type: CommandType }): ReactNode {
  const { profile, robot } = useSession();
  const editor = useEditor();
  const catalog = useRobotValue(({ discovery }) => discovery.catalog);
  const target = useWatch<StepDraft, 'target'>({ name: 'target' });
  const words = WORDS[type];

  const fillIn = (field: 'target' | 'msgType', fill: typeof retarget): void => {
    const step = openStep(editor.state.getState());
    if (step?.type === type)
      void editor.complete(step, field, (picked) => fill(picked, robot.discovery, target));
  };

  return (
    <>
      <StepField
        name="target"
        label={words.target}
        kind="code"
        placeholder={words.example}
        suggestions={targetsFor(type, catalog, profile.namespace, target)}
        onSuggestion={() => fillIn('target', retarget)}
      />
      <StepField
        name="msgType"
        label="Type"
        kind="code"
        placeholder={USUAL_TYPES[type][0]}
        suggestions={USUAL_TYPES[type]}
        onSuggestion={() => fillIn('msgType', withPayload)}
      />
      <StepField name="payload" label={`${words.payload} (JSON)`} kind="json" placeholder="{}" />
      <LabelField />
      <FailureFields />
    </>
  );
}
