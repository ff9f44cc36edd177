import { type ReactNode, useEffect, useState } from 'react';
import { FormProvider, type Resolver, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { openStep } from '@/lib/mission/editing/editor';
import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { faultsOn, type TypeLookup } from '@/lib/mission/editing/targets';
import type { StepType } from '@/lib/model/mission';
import { useSession } from '@/store/session';
import { size } from '@/theme';

import { CaptureFields } from './CaptureFields';
import { CommandFields } from './CommandFields';
import { StepFormBar } from './StepFormBar';
import { WaitFields } from './WaitFields';
import { WaypointFields } from './WaypointFields';
import { FormScroll } from '../../ui/form/FormScroll';
import { useEditor, useEditorState } from '../editor/editorContext';

interface Props {
  onPickOnMap(): void;
}

/** The form shows the very faults that block a save. */
const resolver: Resolver<StepDraft, TypeLookup> = async (values, robot) => {
  const faults = Object.entries((await faultsOn(robot!, { ...values })) ?? {});
  const errors = faults.map(([field, message]) => [field, { type: 'validate', message }]);
  return { values: {}, errors: Object.fromEntries(errors) as never };
};

/** A phone's keyboard leaves less than this, and all of that is needed for the field in use. */
const LEAST_HEIGHT_WITH_BAR = 4 * size.target;

function Fields({ type, onPickOnMap }: Props & { type: StepType }): ReactNode {
  switch (type) {
    case 'waypoint':
      return <WaypointFields onPickOnMap={onPickOnMap} />;
    case 'wait':
      return <WaitFields />;
    case 'capture':
      return <CaptureFields />;
    default:
      return <CommandFields type={type} />;
  }
}

/** The open step's form. Each key goes straight into the draft, so closing it loses nothing. */
export function StepForm({ onPickOnMap }: Props): ReactNode {
  const editor = useEditor();
  const [step] = useState(() => openStep(editor.state.getState())!);
  const context = useSession().robot.discovery;
  const form = useForm<StepDraft, TypeLookup>({
    resolver,
    context,
    defaultValues: step,
    shouldFocusError: false,
  });
  const { subscribe, handleSubmit } = form;
  const [isCramped, setIsCramped] = useState(false);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => editor.type({ ...values }),
      }),
    [editor, subscribe],
  );

  // Submitting shows the errors, and from then on each clears as it is mended.
  const fault = useEditorState((state) => (state.fault?.stepId === step.id ? state.fault : null));
  useEffect(() => {
    if (fault) void handleSubmit(() => undefined)();
  }, [fault, handleSubmit]);

  return (
    <View
      style={styles.form}
      onLayout={({ nativeEvent }) =>
        setIsCramped(nativeEvent.layout.height < LEAST_HEIGHT_WITH_BAR)
      }
    >
      {!isCramped && <StepFormBar type={step.type} />}
      <FormScroll>
        <FormProvider {...form}>
          <Fields type={step.type} onPickOnMap={onPickOnMap} />
        </FormProvider>
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 } });
