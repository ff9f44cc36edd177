import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CapturedImage } from '@/lib/model/photo';
import { showOverlay } from '@/store/overlays';
import { changeReview, useReview } from '@/store/photoReviews';
import { space } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { Button } from '../ui/Button';
import { Field } from '../ui/form/FormLayout';
import { Input } from '../ui/form/Input';
import { Dialog } from '../ui/overlays/Dialog';

const MOST_CHARACTERS = 2000;

function NoteField({ photo }: { photo: CapturedImage }): ReactNode {
  const review = useReview(photo);
  const { note, isUnsaved } = review;
  return (
    <Field name="note" label="Note" error={isUnsaved ? 'Not saved yet' : undefined}>
      <Input
        multiline
        returnKeyType="default"
        autoFocus
        testID="field-note"
        aria-label="Note"
        placeholder="Saved as you type"
        value={note}
        maxLength={MOST_CHARACTERS}
        isFaulty={isUnsaved}
        onChangeText={(text) => changeReview(photo.id, { ...review, note: text })}
        style={styles.note}
      />
    </Field>
  );
}

export function editNote(photo: CapturedImage, title: string): Promise<void> {
  return showOverlay((close) => (
    <Dialog
      title={title}
      isWide
      actions={<Button label="Done" variant="primary" testID="dialog-confirm" onPress={close} />}
    >
      <NoteField photo={photo} />
    </Dialog>
  ));
}

const styles = StyleSheet.create({
  note: { height: gallerySize.note, paddingVertical: space.sm, textAlignVertical: 'top' },
});
