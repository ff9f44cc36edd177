import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Pose2D } from '@/lib/base/geometry/pose';
import { figuresOf } from '@/lib/base/text';
import type { MapView } from '@/lib/map/view/mapView';
import type { Bookmark } from '@/lib/model/bookmark';
import { bookmarkFormSchema, figuresSchema, valuesOf, withFigures } from '@/lib/model/bookmarkForm';
import { checkSaveBookmark } from '@/lib/session/bookmarks';
import { useSession } from '@/store/session';
import { space } from '@/theme';

import { BookmarkMap } from './BookmarkMap';
import { IconField } from './IconField';
import { OffMapNotice } from './OffMapNotice';
import { PlaceButtons } from './PlaceButtons';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Card, Columns, Row } from '../ui/Surfaces';
import { FieldRow } from '../ui/form/FormLayout';
import { FormScroll } from '../ui/form/FormScroll';
import { SaveButton } from '../ui/form/SaveButton';
import { TextField } from '../ui/form/TextField';
import { confirmDiscard, useUnsavedGuard } from '../ui/form/useUnsavedGuard';
import { carryOut } from '../ui/overlays/confirm';
import { useRoom } from '../ui/useRoom';

interface Props {
  bookmark: Bookmark;
  isNew: boolean;
  view: MapView;
  onClose(): void;
}

export function BookmarkEditor({ bookmark, isNew, view, onClose }: Props): ReactNode {
  const session = useSession();
  const { isCramped } = useRoom();
  const [placed, setPlaced] = useState(bookmark.pose);
  const [isPicking, setIsPicking] = useState(false);
  const { control, handleSubmit, getValues, reset } = useForm({
    resolver: zodResolver(bookmarkFormSchema),
    defaultValues: valuesOf(bookmark),
  });
  const { isDirty, isSubmitting } = useFormState({ control });
  const typed = useWatch({ control });
  const hasChanges = isDirty || placed !== bookmark.pose;
  useUnsavedGuard(hasChanges);

  const place = (pose: Pose2D): void => {
    setPlaced(pose);
    setIsPicking(false);
    reset({ ...getValues(), ...figuresOf(pose) }, { keepDefaultValues: true });
  };
  const save = handleSubmit(async (values) => {
    const pose = withFigures(placed, values);
    const saved = { ...bookmark, label: values.label, icon: values.icon, pose };
    if (await carryOut('save', checkSaveBookmark(session, saved))) onClose();
  });
  const cancel = async (): Promise<void> => {
    if (!hasChanges || (await confirmDiscard())) onClose();
  };
  const shownPose = withFigures(placed, figuresSchema.safeParse(typed).data ?? figuresOf(placed));

  return (
    <Screen
      title={isNew ? 'New bookmark' : 'Edit bookmark'}
      actions={
        <>
          <Button label="Cancel" testID="cancel" onPress={cancel} />
          <SaveButton disabled={isSubmitting} onPress={save} />
        </>
      }
    >
      <Columns>
        <Card>
          <FormScroll>
            <OffMapNotice place={{ label: bookmark.label, pose: shownPose }} onConfirmed={place} />
            <TextField
              control={control}
              name="label"
              label="Label"
              autoFocus={isNew}
              onSubmitEditing={save}
            />
            <FieldRow>
              <TextField control={control} name="x" label="x (m)" kind="signed" />
              <TextField control={control} name="y" label="y (m)" kind="signed" />
              <TextField control={control} name="heading" label="Heading (°)" kind="signed" />
            </FieldRow>
            <IconField control={control} name="icon" label="Icon" />
          </FormScroll>
          {!isCramped && (
            <Row style={styles.sources}>
              <PlaceButtons
                onPickOnMap={() => setIsPicking(true)}
                onPose={place}
                style={styles.source}
              />
            </Row>
          )}
        </Card>
        <BookmarkMap
          view={view}
          edited={{
            ...bookmark,
            label: typed.label ?? '',
            icon: typed.icon ?? bookmark.icon,
            pose: shownPose,
          }}
          picking={isPicking ? { onPose: place, onEnd: () => setIsPicking(false) } : null}
        />
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({ sources: { padding: space.sm }, source: { flex: 1 } });
