import { type ReactNode, useEffect, useRef } from 'react';
import { type Path, useFormContext, useFormState } from 'react-hook-form';
import { View, type ViewInstance } from 'react-native';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';

import { useReveal } from '../../ui/form/FormScroll';
import { TextField, type TextFieldProps } from '../../ui/form/TextField';
import { useEditorState } from '../editor/editorContext';

const shownFaults = new WeakSet<object>();

/** When its step has blocked a save, the form's first field with an error scrolls into view. */
export function ShownOnFault(props: { name: Path<StepDraft>; children: ReactNode }): ReactNode {
  const part = useRef<ViewInstance>(null);
  const reveal = useReveal();
  const { errors } = useFormState();
  const fault = useEditorState((state) =>
    state.fault?.stepId === state.openId ? state.fault : null,
  );
  const shownFault = props.name in errors ? fault : null;
  useEffect(() => {
    if (!shownFault || !part.current || shownFaults.has(shownFault)) return;
    shownFaults.add(shownFault);
    reveal(part.current);
  }, [shownFault, reveal]);
  return (
    <View ref={part} collapsable={false}>
      {props.children}
    </View>
  );
}

/** A text field of the open step. */
export function StepField(props: Omit<TextFieldProps<StepDraft, StepDraft>, 'control'>): ReactNode {
  return (
    <ShownOnFault name={props.name}>
      <TextField control={useFormContext<StepDraft>().control} {...props} />
    </ShownOnFault>
  );
}
