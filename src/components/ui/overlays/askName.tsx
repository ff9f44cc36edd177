import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { errorWords } from '@/lib/base/text';
import { labelField } from '@/lib/model/fields';
import { showOverlay } from '@/store/overlays';

import { Button } from '../Button';
import { Text } from '../Text';
import { Dialog } from './Dialog';
import { TextField } from '../form/TextField';

interface NameRequest {
  title: string;
  hint?: string;
  initial?: string;
  /** More fields, under the name. */
  options?: ReactNode;
  /** Where this fails the dialog stays open, with the reason and the typed name. */
  save(name: string): Promise<unknown>;
}

const nameSchema = z.object({ name: labelField('a name') });

function NameDialog(props: NameRequest & { close(isSaved: boolean): void }): ReactNode {
  const { title, hint, initial = '', options, save, close } = props;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(nameSchema),
    defaultValues: { name: initial },
  });
  const isSaving = useRef(false);
  /** The keyboard's Done key is not disabled with the button, and each save makes a new record. */
  async function saveOnce({ name }: { name: string }): Promise<void> {
    if (isSaving.current) return;
    isSaving.current = true;
    try {
      await save(name);
      close(true);
    } catch (error) {
      isSaving.current = false;
      setError('name', { message: `Could not save. ${errorWords(error)}` });
    }
  }
  const submit = (): Promise<void> => handleSubmit(saveOnce)();
  return (
    <Dialog
      title={title}
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={() => close(false)} />
          <Button
            label="Save"
            variant="primary"
            testID="save"
            disabled={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <TextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={submit}
      />
      {options}
      {hint !== undefined && (
        <Text variant="secondary" tone="second">
          {hint}
        </Text>
      )}
    </Dialog>
  );
}

/** Asks for a name and saves under it. Resolves with whether it was saved. */
export async function askName(request: NameRequest): Promise<boolean> {
  return (
    (await showOverlay<boolean>((close) => <NameDialog {...request} close={close} />)) === true
  );
}
