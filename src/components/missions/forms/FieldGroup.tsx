import { createContext, type ReactNode, useContext, useEffect, useRef } from 'react';
import { type Control, useFormState } from 'react-hook-form';
import {
  ScrollView,
  type ScrollViewInstance,
  StyleSheet,
  View,
  type ViewInstance,
} from 'react-native';

import type { StepDraft } from '@/lib/mission/editing/stepDraft';
import { space } from '@/theme';

import { useEditorState } from '../editor/editorContext';

export interface StepFieldsProps {
  control: Control<StepDraft>;
}

const RevealContext = createContext<(group: ViewInstance) => void>(() => undefined);

/** A form that scrolls to the `FieldGroup` whose field has blocked a save. */
export function FieldGroups({ children }: { children: ReactNode }): ReactNode {
  const scroller = useRef<ScrollViewInstance>(null);
  const content = useRef<ViewInstance>(null);
  const reveal = (group: ViewInstance): void => {
    if (!content.current) return;
    group.measureLayout(content.current, (_, y) =>
      scroller.current?.scrollTo({ y: y - space.sm, animated: false }),
    );
  };
  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.form}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

interface Props extends StepFieldsProps {
  names: readonly string[];
  children: ReactNode;
}

export function FieldGroup({ control, names, children }: Props): ReactNode {
  const group = useRef<ViewInstance>(null);
  const reveal = useContext(RevealContext);
  const { errors } = useFormState({ control });
  const fault = useEditorState((state) =>
    state.fault?.stepId === state.openId ? state.fault : null,
  );
  const shownFault = fault && names.includes(fault.field) && fault.field in errors ? fault : null;
  useEffect(() => {
    if (shownFault && group.current) reveal(group.current);
  }, [shownFault, reveal]);
  return (
    <View ref={group} collapsable={false}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ form: { padding: space.md, gap: space.md } });
