import { useIsFocused } from 'expo-router';
import Undo from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useMission, useOpenedEditor } from '@/store/missions';
import { storage } from '@/store/stored';
import { attempt } from '@/store/toasts';
import { useBusy } from '@/store/useBusy';
import { useBreakpoints } from '@/theme';

import { AddStepButton } from './AddStepButton';
import { MissionHeader } from './MissionHeader';
import { Workspace } from './Workspace';
import { askToSave, saveMission } from './editorActions';
import { EditorContext, useEditor, useEditorState, useHasChanges } from './editorContext';
import { Screen } from '../../shell/Screen';
import { goBack } from '../../shell/navigation';
import { Button } from '../../ui/Button';
import { Loaded } from '../../ui/Loaded';
import { Notice } from '../../ui/Notice';
import { Card, Columns } from '../../ui/Surfaces';
import { SaveButton } from '../../ui/form/SaveButton';
import { useUnsavedGuard } from '../../ui/form/useUnsavedGuard';
import { StepList } from '../steps/StepList';

function UndoButton(): ReactNode {
  const editor = useEditor();
  const canUndo = useEditorState(({ past }) => past.length > 0);
  return (
    <Button
      label="Undo"
      icon={Undo}
      hidesLabel="whenNarrow"
      variant="floating"
      testID="undo"
      canRepeat
      disabled={!canUndo}
      onPress={editor.undo}
    />
  );
}

function EditorScreen(): ReactNode {
  const editor = useEditor();
  const stored = useMission(editor.key.id).data;
  const isDraftLost = useStore(editor.keeper.isFailing);
  const [busyWith, perform] = useBusy();
  const { isNarrow } = useBreakpoints();
  const title = stored === null ? 'New mission' : 'Edit mission';
  const hasChanges = useHasChanges();
  const isFocused = useIsFocused();
  // An editor that closes under another screen just keeps its draft.
  const leave = useUnsavedGuard(isFocused && hasChanges, () => askToSave(editor));
  useEffect(() => {
    if (isFocused) void attempt('read the mission', editor.catchUp);
  }, [editor, isFocused, stored]);

  const save = (): Promise<boolean> =>
    perform('save', async () => {
      if (await saveMission(editor)) leave(() => goBack('missions'));
    });

  return (
    <Screen
      title={isNarrow ? undefined : title}
      parent="missions"
      actions={
        <>
          <UndoButton />
          <AddStepButton />
          <SaveButton disabled={busyWith !== null} onPress={save} />
        </>
      }
    >
      {isDraftLost && (
        <Notice tone="warning" text="The draft cannot be stored. Free some room, then save." />
      )}
      <Columns>
        <Card style={styles.steps}>
          <MissionHeader />
          <StepList />
        </Card>
        <Workspace />
      </Columns>
    </Screen>
  );
}

/** An id that no mission has starts a new one. */
export function MissionEditor({ id }: { id: string | undefined }): ReactNode {
  const [newId] = useState(storage().newId);
  const query = useOpenedEditor(id ?? newId);
  if (!query.data) {
    return (
      <Screen parent="missions">
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  return (
    <EditorContext key={id} value={query.data}>
      <EditorScreen />
    </EditorContext>
  );
}

const styles = StyleSheet.create({ steps: { flex: 0.8 } });
