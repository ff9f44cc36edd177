import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { errorWords } from '@/lib/base/text';
import type { Distinctness } from '@/lib/capture/subjects';
import type { CapturedImage } from '@/lib/model/photo';
import { photoTitle } from '@/lib/model/photoTitle';
import { showOverlay } from '@/store/overlays';
import { usePhotoToMark } from '@/store/photos';
import { useSession } from '@/store/session';
import { dropOldGoodNews, showToast, type Toast } from '@/store/toasts';
import { size, space, themedStyles, useBreakpoints } from '@/theme';

import { SubjectCanvas } from './SubjectCanvas';
import { Button, type ButtonProps } from '../ui/Button';
import { cardFace } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { useRoom } from '../ui/useRoom';

const MARKED: Record<Distinctness, Toast> = {
  distinct: { text: 'Subject marked', tone: 'success' },
  hasLookAlike: {
    text: 'Subject marked, but something else in view looks like it',
    tone: 'warning',
  },
  indistinct: {
    text: 'Subject marked, but hard to recognize. Take in more of it.',
    tone: 'warning',
  },
};

function SubjectDialog({ photo, close }: { photo: CapturedImage; close(): void }): ReactNode {
  const styles = useStyles();
  const { insets } = useRoom();
  const { isStacked } = useBreakpoints();
  const { subjects } = useSession().photographer;
  const markedBox = photo.kind === 'reference' ? photo.subjectBox : null;
  const [box, setBox] = useState(markedBox);
  const [isSaving, setSaving] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function save(change: () => Promise<Toast>): Promise<void> {
    setSaving(true);
    try {
      showToast(await change());
      close();
    } catch (error) {
      setProblem(`Could not save. ${errorWords(error)}`);
      setSaving(false);
    }
  }
  const remove = (): Promise<void> =>
    save(() => subjects.unmark(photo).then(() => ({ text: 'Subject removed', tone: 'success' })));

  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-label="Mark the subject" style={[styles.area, insets]}>
        <View style={[styles.card, !isStacked && styles.beside]}>
          <SubjectCanvas photo={photo} box={box} onChange={setBox} />
          <View style={[styles.side, !isStacked && styles.narrow]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
              <Text variant="section" role="heading" numberOfLines={2}>
                {photoTitle(photo)}
              </Text>
              <Text variant="secondary" tone={problem ? 'danger' : 'second'} role="status">
                {problem ??
                  'Drag a box round what matters. This step’s photos are then shown cropped to it.'}
              </Text>
            </ScrollView>
            {markedBox && (
              <Button
                label="Remove"
                variant="danger"
                testID="subject-remove"
                disabled={isSaving}
                onPress={remove}
              />
            )}
            <View style={styles.actions}>
              <Button label="Cancel" testID="dialog-cancel" style={styles.action} onPress={close} />
              <Button
                label="Save"
                variant="primary"
                testID="subject-save"
                style={styles.action}
                disabled={isSaving || !box}
                onPress={() => box && save(async () => MARKED[await subjects.mark(photo, box)])}
              />
            </View>
          </View>
        </View>
      </View>
    </View>
  );
}

/** Lets the user drag a box on a capture's reference, or on a photo that then becomes it. */
export function markSubject(photo: CapturedImage): Promise<void> {
  // The toast that offers this would lie over the photo.
  dropOldGoodNews();
  return showOverlay((close) => <SubjectDialog photo={photo} close={close} />);
}

/** Nothing, where the capture step has no photo yet. */
export function MarkSubjectButton({
  stepId,
  ...look
}: { stepId: string } & Partial<ButtonProps>): ReactNode {
  const { data: photo } = usePhotoToMark(stepId);
  return (
    photo && (
      <Button
        label={photo.kind === 'reference' && photo.subjectBox ? 'Change subject' : 'Mark subject'}
        icon={Scan}
        testID="mark-subject"
        onPress={() => void markSubject(photo)}
        {...look}
      />
    )
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  // The top bar stays clear for Stop.
  area: { position: 'absolute', padding: space.sm, paddingTop: size.bar },
  card: {
    flex: 1,
    gap: space.md,
    padding: space.md,
    ...cardFace(colors),
  },
  beside: { flexDirection: 'row' },
  side: { gap: space.sm },
  narrow: { width: 2 * size.toolWidth },
  words: { gap: space.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
}));
