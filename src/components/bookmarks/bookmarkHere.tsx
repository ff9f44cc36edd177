import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { errorWords, formatPose } from '@/lib/base/text';
import { type Bookmark, bookmarkContentSchema } from '@/lib/model/bookmark';
import { keepBookmark, newBookmark } from '@/lib/session/bookmarks';
import { showOverlay } from '@/store/overlays';
import { type Session, useSession } from '@/store/session';
import { showToast } from '@/store/toasts';

import { IconField } from './IconField';
import { takeRobotPose } from './takeRobotPose';
import { Button } from '../ui/Button';
import { TextField } from '../ui/form/TextField';
import { Dialog } from '../ui/overlays/Dialog';

const schema = bookmarkContentSchema.omit({ pose: true });

function BookmarkDialog({ bookmark, close }: { bookmark: Bookmark; close(): void }): ReactNode {
  const session = useSession();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { label: bookmark.label, icon: bookmark.icon },
  });
  const { isSubmitting } = useFormState({ control });
  const save = handleSubmit((content) =>
    keepBookmark(session, { ...bookmark, ...content }).then(
      ({ label }) => {
        close();
        showToast({ text: `Bookmarked ${label}`, tone: 'success' });
      },
      (error: unknown) => setError('label', { message: `Could not save. ${errorWords(error)}` }),
    ),
  );
  return (
    <Dialog
      title={`Bookmark at ${formatPose(bookmark.pose)}`}
      isWide
      actions={
        <>
          <Button label="Cancel" testID="dialog-cancel" onPress={close} />
          <Button
            label="Save"
            variant="primary"
            testID="save"
            disabled={isSubmitting}
            onPress={save}
          />
        </>
      }
    >
      <TextField control={control} name="label" label="Label" autoFocus onSubmitEditing={save} />
      <IconField control={control} name="icon" label="Icon" />
    </Dialog>
  );
}

/** The pose is taken at the tap, since the robot can move on while the label is typed. */
export async function bookmarkHere(session: Session): Promise<void> {
  const pose = takeRobotPose(session);
  if (!pose) return;
  const bookmark = newBookmark(session, pose);
  await showOverlay((close) => <BookmarkDialog bookmark={bookmark} close={close} />);
}
