import { type ReactNode, useEffect, useRef } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import { View, type ViewInstance } from 'react-native';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';

import { useReveal } from '../../ui/form/FormScroll';
import { useEditorState } from '../editor/editorContext';

export interface StepFieldsProps {
  control: Control<StepDraft>;
}

interface Props extends StepFieldsProps {
  names: readonly string[];
  children: ReactNode;
}

const shownFaults = new WeakSet<object>();

/** When its step has blocked a save, the form's first group with an error scrolls into view. */
export function FieldGroup({ control, names, children }: Props): ReactNode {
  const group = useRef<ViewInstance>(null);
  const reveal = useReveal();
  const { errors } = useFormState({ control });
  const fault = useEditorState((state) =>
    state.fault?.stepId === state.openId ? state.fault : null,
  );
  const shownFault = names.some((name) => name in errors) ? fault : null;
  useEffect(() => {
    if (!shownFault || !group.current || shownFaults.has(shownFault)) return;
    shownFaults.add(shownFault);
    reveal(group.current);
  }, [shownFault, reveal]);
  return (
    <View ref={group} collapsable={false}>
      {children}
    </View>
  );
}
