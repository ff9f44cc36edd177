import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CapturedImage } from '@/lib/model/photo';
import { changeReview, useReview } from '@/store/photoReviews';

import { Button } from '../../ui/Button';
import { Row } from '../../ui/Surfaces';
import { ToolButton } from '../../ui/ToolButton';
import { Field } from '../../ui/form/FormLayout';
import { Input } from '../../ui/form/Input';

const MOST_NOTE_CHARACTERS = 2000;
const NOTE_LABEL = 'Reading or note';

const VERDICTS = [
  { value: 'ok', label: 'OK', icon: CircleCheck, tone: 'success' },
  { value: 'flagged', label: 'Flag', icon: Flag, tone: 'danger' },
] as const;

/** The note comes first, where a landscape keyboard leaves it in view. */
export function ReviewFields({ photo }: { photo: CapturedImage }): ReactNode {
  const review = useReview(photo);
  const { verdict, note, isUnsaved } = review;
  return (
    <>
      <Field name="note" label={NOTE_LABEL} error={isUnsaved ? 'Not saved yet' : undefined}>
        <Input
          testID="field-note"
          aria-label={NOTE_LABEL}
          placeholder="Saved as you type"
          value={note}
          maxLength={MOST_NOTE_CHARACTERS}
          isFaulty={isUnsaved}
          onChangeText={(text) => changeReview(photo.id, { ...review, note: text })}
        />
      </Field>
      {isUnsaved && (
        <Button
          label="Save again"
          testID="review-retry"
          onPress={() => changeReview(photo.id, review)}
        />
      )}
      <Row>
        {VERDICTS.map(({ value, ...look }) => (
          <ToolButton
            key={value}
            {...look}
            testID={`review-${value}`}
            isOn={verdict === value}
            style={styles.verdict}
            onPress={() =>
              changeReview(photo.id, { ...review, verdict: verdict === value ? null : value })
            }
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ verdict: { flex: 1 } });
