import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';

import { showOverlay } from '@/store/overlays';

import { saveMission } from './editorActions';
import { useEditor, useHasChanges } from './editorContext';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Dialog } from '../../ui/overlays/Dialog';

type Answer = 'discard' | 'keep' | 'save';

function askToSave(canKeep: boolean): Promise<Answer | undefined> {
  return showOverlay<Answer>((close) => (
    <Dialog
      title="Save your changes?"
      isWide
      actions={
        <>
          <Button
            label="Discard"
            variant="danger"
            testID="dialog-confirm"
            onPress={() => close('discard')}
          />
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close()} />
          <Button
            label="Keep draft"
            testID="dialog-keep"
            disabled={!canKeep}
            onPress={() => close('keep')}
          />
          <Button
            label="Save"
            variant="primary"
            testID="dialog-save"
            onPress={() => close('save')}
          />
        </>
      }
    >
      <Text tone="second">
        {canKeep
          ? 'A draft waits in Missions, and is not run until it is saved.'
          : 'The draft could not be stored on this device.'}
      </Text>
    </Dialog>
  ));
}

/**
 * Offers Save as the editor is left. One that closes under another screen just keeps its draft.
 * Returns `leave`, which navigates without asking, for after a save.
 */
export function useLeaveQuestion(): (navigate: () => void) => void {
  const editor = useEditor();
  const isFocused = useIsFocused();
  const hasChanges = useHasChanges();
  const [exit, setExit] = useState<{ navigate(): void } | null>(null);
  const leave = (navigate: () => void): void => setExit({ navigate });

  async function mayLeave(): Promise<boolean> {
    await editor.keeper.keepNow();
    const answer = await askToSave(!editor.keeper.isFailing.getState());
    if (answer === 'discard') await editor.discard();
    return answer === 'save' ? saveMission(editor) : answer !== undefined;
  }

  usePreventRemove(hasChanges && isFocused && exit === null, ({ repeat }) => {
    void mayLeave().then((isAgreed) => isAgreed && leave(repeat));
  });
  useEffect(() => exit?.navigate(), [exit]);
  return leave;
}
