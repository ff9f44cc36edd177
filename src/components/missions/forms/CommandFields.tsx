import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import {
  type CommandType,
  targetsFor,
  typeOfTarget,
  typesFor,
} from '@/lib/mission/editing/targets';
import { useRobotValue, useSession } from '@/store/session';

import { FieldGroup, type StepFieldsProps } from './FieldGroup';
import { FailureFields, LabelField } from './commonFields';
import { TextField } from '../../ui/form/TextField';

const WORDS = {
  service: { target: 'Service', example: '/lift/raise', payload: 'Request' },
  publish: { target: 'Topic', example: '/beacon', payload: 'Message' },
  action: { target: 'Action', example: '/spin', payload: 'Goal' },
};

/** A service call, a publish or an action goal. */
export function CommandFields({
  control,
  type,
}: StepFieldsProps & { type: CommandType }): ReactNode {
  const { profile, robot } = useSession();
  const { getValues, setValue } = useFormContext<StepDraft>();
  const catalog = useRobotValue(({ discovery }) => discovery.catalog);
  const target = useWatch({ control, name: 'target' });
  const [robotsType, setRobotsType] = useState<string | null>(null);
  const types = typesFor(type, robotsType);
  const words = WORDS[type];

  const fillInType = async (picked: string): Promise<void> => {
    const typeBefore = getValues('msgType');
    const found = await typeOfTarget(type, robot.discovery, picked);
    if (getValues('target') !== picked) return;
    setRobotsType(found);
    const isTypeUntouched = getValues('msgType') === typeBefore;
    if (found && isTypeUntouched) setValue('msgType', found, { shouldValidate: true });
  };

  return (
    <>
      <FieldGroup control={control} names={['target']}>
        <TextField
          control={control}
          name="target"
          label={words.target}
          kind="code"
          placeholder={words.example}
          suggestions={targetsFor(type, catalog, profile.namespace, target)}
          onSuggestion={(picked) => void fillInType(picked)}
        />
      </FieldGroup>
      <FieldGroup control={control} names={['msgType']}>
        <TextField
          control={control}
          name="msgType"
          label="Type"
          kind="code"
          placeholder={types[0]}
          suggestions={types}
        />
      </FieldGroup>
      <FieldGroup control={control} names={['payload']}>
        <TextField
          control={control}
          name="payload"
          label={`${words.payload} (JSON)`}
          kind="json"
          placeholder="{}"
        />
      </FieldGroup>
      <LabelField control={control} />
      <FailureFields control={control} />
    </>
  );
}
