import { skipToken, useQuery } from '@tanstack/react-query';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { errorWords } from '@/lib/base/text';
import {
  checkDraft,
  type DialDraft,
  type DialField,
  MARK_FIELDS,
} from '@/lib/capture/reader/dialDraft';
import type { Dial } from '@/lib/model/dial';
import { MAX_UNIT_LENGTH } from '@/lib/model/mission';
import type { Box, CapturedImage } from '@/lib/model/photo';
import type { Limits } from '@/lib/model/scale';
import { useSession } from '@/store/session';
import { size, space, TEXT_STYLES } from '@/theme';

import { DialCanvas } from './DialCanvas';
import { dialStatus } from './dialWords';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Field } from '../../ui/form/FormLayout';
import { Input, type InputProps } from '../../ui/form/Input';
import { SubjectLayout } from '../SubjectLayout';

const MARK_LABELS = ['Lowest', '2nd', '3rd', '4th', 'Highest'];
const DIGIT_WIDTH = 0.62 * TEXT_STYLES.body.fontSize!;

/** A field grows with its number, since a cut one reads as a smaller one. */
const roomFor = (text = ''): { minWidth: number } => ({
  minWidth: Math.max(size.target, text.length * DIGIT_WIDTH + 2 * (space.xs + size.border)),
});

interface Props {
  photo: CapturedImage;
  box: Box;
  draft: DialDraft;
  /** Why the last save failed. */
  problem?: string;
  isSaving: boolean;
  onChange(draft: DialDraft): void;
  onBack(): void;
  onSave(taught: { dial: Dial; limits: Limits }): unknown;
}

/** Teaches the marked subject as a dial, and shows at once what the app reads on it. */
export function DialPane(props: Props): ReactNode {
  const { photo, box, draft, isSaving, onChange, onBack, onSave } = props;
  const { subjects } = useSession().photographer;
  const checked = checkDraft(draft, photo);
  const { dial, values, limits, fault } = checked;
  const { data: trial, error } = useQuery({
    queryKey: [[], 'tryDial', photo.id, box, dial],
    queryFn: dial ? () => subjects.tryDial(photo, box, dial) : skipToken,
  });
  const readable = trial?.kind === 'readable' ? trial : null;
  const problem = error ? `The photo cannot be opened. ${errorWords(error)}` : props.problem;
  const status = dialStatus(draft.spots.length, checked, trial);

  const field = (name: DialField, label: string, input?: InputProps): ReactNode => (
    <View key={name} style={[styles.cell, roomFor(draft.typed[name] || input?.placeholder)]}>
      <Field name={name} label={label}>
        <Input
          kind="signed"
          testID={`field-dial-${name}`}
          aria-label={label}
          selectTextOnFocus
          value={draft.typed[name]}
          isFaulty={fault?.field === name}
          style={styles.input}
          onChangeText={(text) => onChange({ ...draft, typed: { ...draft.typed, [name]: text } })}
          {...input}
        />
      </Field>
    </View>
  );

  return (
    <SubjectLayout
      photo={photo}
      isWide
      canvas={
        <DialCanvas
          photo={{ ...photo, subjectBox: box }}
          spots={draft.spots}
          arc={checked.arc}
          values={values}
          needle={readable?.needle ?? null}
          onChange={(spots) => onChange({ ...draft, spots })}
        />
      }
      actions={
        <>
          <Button label="Back" testID="dial-back" style={styles.cell} onPress={onBack} />
          <Button
            label="Undo the last point"
            icon={Undo}
            hidesLabel="always"
            testID="dial-undo"
            disabled={draft.spots.length === 0}
            onPress={() => onChange({ ...draft, spots: draft.spots.slice(0, -1) })}
          />
          <Button
            label="Save"
            variant="primary"
            testID="dial-save"
            style={styles.cell}
            disabled={isSaving || !readable}
            onPress={() => readable && onSave({ dial: readable.dial, limits })}
          />
        </>
      }
    >
      <Text
        variant="secondary"
        tone={problem ? 'danger' : status.tone}
        role="status"
        testID="dial-status"
        style={styles.status}
      >
        {problem ?? status.text}
      </Text>
      <View style={styles.row}>
        {MARK_FIELDS.map((name, at) =>
          field(name, MARK_LABELS[at]!, { placeholder: String(values[at] ?? '') }),
        )}
      </View>
      <View style={styles.row}>
        {field('reading', 'Reading', { placeholder: String(readable?.seen ?? '') })}
        {field('unit', 'Unit', {
          kind: 'words',
          autoCapitalize: 'none',
          autoCorrect: false,
          maxLength: MAX_UNIT_LENGTH,
        })}
        {field('low', 'Low limit', { placeholder: 'None' })}
        {field('high', 'High limit', { placeholder: 'None' })}
      </View>
    </SubjectLayout>
  );
}

const styles = StyleSheet.create({
  // Two lines, so that the fields stay put as the words change.
  status: { minHeight: 2 * (space.lg + space.xxs) },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  cell: { flex: 1 },
  input: { paddingHorizontal: space.xs, textAlign: 'center' },
});
