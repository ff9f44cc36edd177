import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { pressKey, typingOn } from '@/lib/readings/keys';
import { assess } from '@/lib/readings/observations';
import { radius, space, TEXT_STYLES, themedStyles } from '@/theme';

import { EntryHint } from './EntryHint';
import { Keypad } from './Keypad';
import type { Reviewing } from './useReviewing';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Input } from '../ui/form/Input';

const MOST_CHARACTERS = 40;

function enterWord({ typing, isUntouched, isLast }: Reviewing): string {
  if (isLast) return 'Done';
  return isUntouched && typing.text === '' ? 'Skip' : 'Save';
}

export function ReadingEntry({ reviewing }: { reviewing: Reviewing }): ReactNode {
  const { shown, typing, isUntouched, error, isLast, type, goOn } = reviewing;
  const { text } = typing;
  const styles = useStyles();
  const { reading, alert, scale } = assess(shown);
  const field = useRef<TextInputInstance>(null);
  // A tap on a key takes a browser's focus, and a real keyboard must go on working.
  useEffect(() => field.current?.focus(), [shown.photo.id, text]);
  // A person who has checked the app's number against the photo makes it their own.
  const isConfirming = isUntouched && reading?.reader === 'app';
  const enter = (): void => goOn(isConfirming ? { reading: reading.value } : undefined);
  return (
    <View style={styles.entry}>
      <Row style={[styles.display, alert && styles.flagged, error !== null && styles.faulty]}>
        <Input
          ref={field}
          kind="signed"
          inputMode="none"
          testID="field-reading"
          aria-label={scale.unit === '' ? 'Reading' : `Reading in ${scale.unit}`}
          placeholder="Reading"
          value={text}
          maxLength={MOST_CHARACTERS}
          selection={isUntouched ? { start: 0, end: text.length } : undefined}
          blurOnSubmit={false}
          onChangeText={(typed) => type(typingOn(typed))}
          onSubmitEditing={enter}
          style={styles.field}
        />
        <Text variant="section" tone="second" numberOfLines={1} style={styles.unit}>
          {scale.unit}
        </Text>
      </Row>
      <EntryHint observation={shown} error={error} />
      <Keypad
        onKey={(key) => type(pressKey(typing, key))}
        onErased={() => type(typingOn(''))}
        enterLabel={isConfirming ? 'Agree' : enterWord(reviewing)}
        isLast={isLast}
        onEnter={enter}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { flexShrink: 1, gap: space.xs, padding: space.sm },
  display: {
    paddingRight: space.md,
    borderRadius: radius.button,
    borderWidth: space.xxs,
    borderColor: colors.activeIcon,
    backgroundColor: colors.well,
  },
  flagged: { borderColor: colors.warning },
  faulty: { borderColor: colors.danger },
  field: {
    flex: 1,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
    borderWidth: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    backgroundColor: colors.clear,
  },
  unit: { maxWidth: '40%' },
}));
