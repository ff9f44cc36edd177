import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { findMission } from '@/lib/db/missions';
import { createEditor } from '@/lib/mission/editing/editor';
import { EMPTY_MISSION, hasChanges } from '@/lib/mission/editing/missionDraft';
import type { Mission } from '@/lib/model/mission';
import { useSession } from '@/store/session';
import { storage, useStored } from '@/store/stored';
import { useBusy } from '@/store/useBusy';

import { AddStepButton } from './AddStepButton';
import { MissionHeader } from './MissionHeader';
import { Workspace } from './Workspace';
import { EditorContext } from './editorContext';
import { withdrawUndo } from './undoOffer';
import { Screen } from '../../shell/Screen';
import { goBack, SECTIONS } from '../../shell/navigation';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Card, Columns } from '../../ui/Surfaces';
import { SaveButton } from '../../ui/form/SaveButton';
import { useUnsavedGuard } from '../../ui/form/useUnsavedGuard';
import { StepList } from '../steps/StepList';

function EditorScreen({ id, stored }: { id: string; stored: Mission | null }): ReactNode {
  const profileId = useSession().profile.id;
  const [editor] = useState(() => createEditor(storage(), { id, profileId }, stored));
  const [busyWith, perform] = useBusy();
  const leave = useUnsavedGuard(
    useStore(editor.state, (state) => hasChanges(state.draft, state.stored ?? EMPTY_MISSION)),
  );
  useEffect(() => {
    if (stored) editor.absorb(stored);
  }, [editor, stored]);
  useEffect(() => withdrawUndo, []);

  const save = (): Promise<boolean> =>
    perform('save', async () => {
      if (await editor.save()) leave(() => goBack('missions'));
    });

  return (
    <EditorContext value={editor}>
      <Screen
        title={stored ? 'Edit mission' : 'New mission'}
        parent="missions"
        actions={
          <>
            <AddStepButton />
            <SaveButton disabled={busyWith !== null} onPress={save} />
          </>
        }
      >
        <Columns>
          <Card style={styles.steps}>
            <MissionHeader />
            <StepList />
          </Card>
          <Workspace />
        </Columns>
      </Screen>
    </EditorContext>
  );
}

function MissingMission(): ReactNode {
  return (
    <Screen title="Edit mission" parent="missions">
      <Card>
        <EmptyState
          icon={SECTIONS.missions.icon}
          title="This mission is not here"
          hint="It has been deleted, or belongs to another robot."
        />
      </Card>
    </Screen>
  );
}

/** Without an id it starts a new mission. */
export function MissionEditor({ id: givenId }: { id: string | undefined }): ReactNode {
  const profileId = useSession().profile.id;
  const [newId] = useState(storage().newId);
  const id = givenId ?? newId;
  const query = useStored(['missions'], ['mission', id], (db) => findMission(db, id));
  return (
    <Loaded query={query}>
      {(stored) =>
        givenId === undefined || stored?.profileId === profileId ? (
          <EditorScreen key={id} id={id} stored={stored} />
        ) : (
          <MissingMission />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({ steps: { flex: 0.8 } });
