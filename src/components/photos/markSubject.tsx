import { useQuery } from '@tanstack/react-query';
import Gauge from 'lucide-react-native/icons/gauge';
import Scan from 'lucide-react-native/icons/scan';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { errorWords } from '@/lib/base/text';
import type { DialDraft } from '@/lib/capture/reader/dialDraft';
import type { Distinctness } from '@/lib/capture/subjects';
import type { CapturedImage } from '@/lib/model/photo';
import { showOverlay } from '@/store/overlays';
import { usePhotoToMark } from '@/store/photos';
import { useSession } from '@/store/session';
import { dropOldGoodNews, showToast, type Toast } from '@/store/toasts';

import { SubjectCanvas } from './SubjectCanvas';
import { SubjectLayout } from './SubjectLayout';
import { DialPane } from './dial/DialPane';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';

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

const HINTS = {
  untaught: 'Drag a box round what matters. This step’s photos are then shown cropped to it.',
  taught: 'Drag the box round the dial. With Box only, the app stops reading it.',
};

const DIAL_TAUGHT: Toast = { text: 'Dial taught. Each photo of it is now read.', tone: 'success' };

interface Props {
  photo: CapturedImage;
  /** Null where the capture cannot be read as a dial. */
  offered: DialDraft | null;
  close(): void;
}

function SubjectDialog({ photo, offered, close }: Props): ReactNode {
  const { subjects } = useSession().photographer;
  const markedBox = photo.kind === 'reference' ? photo.subjectBox : null;
  const [box, setBox] = useState(markedBox);
  const [draft, setDraft] = useState(offered);
  const isTaught = !!photo.dial && !!offered;
  const [isOnDial, setOnDial] = useState(isTaught);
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

  if (isOnDial && box && draft) {
    return (
      <DialPane
        {...{ photo, box, draft, problem, isSaving }}
        onChange={setDraft}
        onBack={() => setOnDial(false)}
        onSave={(taught) =>
          save(async () => {
            const distinctness = await subjects.mark(photo, box, taught);
            return distinctness === 'distinct' ? DIAL_TAUGHT : MARKED[distinctness];
          })
        }
      />
    );
  }
  return (
    <SubjectLayout
      photo={photo}
      canvas={<SubjectCanvas photo={photo} box={box} onChange={setBox} />}
      actions={
        <>
          {draft && (
            <Button
              label="Read a dial"
              icon={Gauge}
              variant={isTaught ? 'primary' : 'secondary'}
              testID="subject-dial"
              style={styles.wholeRow}
              disabled={!box}
              onPress={() => setOnDial(true)}
            />
          )}
          {markedBox && (
            <Button
              label="Remove"
              variant="danger"
              testID="subject-remove"
              style={styles.wholeRow}
              disabled={isSaving}
              onPress={remove}
            />
          )}
          <Button label="Cancel" testID="dialog-cancel" style={styles.action} onPress={close} />
          <Button
            label={isTaught ? 'Box only' : 'Save'}
            variant={isTaught ? 'secondary' : 'primary'}
            testID="subject-save"
            style={styles.action}
            disabled={isSaving || !box}
            onPress={() => box && save(async () => MARKED[await subjects.mark(photo, box)])}
          />
        </>
      }
    >
      <Text variant="secondary" tone={problem ? 'danger' : 'second'} role="status">
        {problem ?? (isTaught ? HINTS.taught : HINTS.untaught)}
      </Text>
    </SubjectLayout>
  );
}

/** The offer is read once, since the dialog's fields start from it. */
function OfferedDialog({ photo, close }: Omit<Props, 'offered'>): ReactNode {
  const { subjects } = useSession().photographer;
  const { data: offered = null, isPending } = useQuery({
    queryKey: [[], 'offerDial', photo.id],
    queryFn: () => subjects.offerDial(photo),
    gcTime: 0,
  });
  return !isPending && <SubjectDialog photo={photo} offered={offered} close={close} />;
}

/** Lets the user drag a box on a capture's reference, or on a photo that then becomes it. */
export function markSubject(photo: CapturedImage): Promise<void> {
  // The toast that offers this would lie over the photo.
  dropOldGoodNews();
  return showOverlay((close) => <OfferedDialog photo={photo} close={close} />);
}

function markWords({ kind, subjectBox, dial }: CapturedImage): string {
  if (dial) return 'Change dial';
  return kind === 'reference' && subjectBox ? 'Change subject' : 'Mark subject';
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
        label={markWords(photo)}
        icon={Scan}
        testID="mark-subject"
        onPress={() => void markSubject(photo)}
        {...look}
      />
    )
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 }, wholeRow: { width: '100%' } });
