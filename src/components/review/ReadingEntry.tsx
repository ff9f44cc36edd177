import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useEffect, useRef } from 'react';
import { type TextInputInstance, View } from 'react-native';

import { changeWords, limitWords, quantityWords } from '@/lib/model/reading';
import { pressKey } from '@/lib/readings/keys';
import { type Assessment, assess } from '@/lib/readings/observations';
import { radius, size, space, TEXT_STYLES, themedStyles } from '@/theme';

import { Keypad } from './Keypad';
import type { Reviewing } from './useReviewing';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Input } from '../ui/form/Input';

const MOST_CHARACTERS = 40;

function hintOf({ change, scale }: Assessment): string {
  if (change === 0) return 'Same as last time';
  if (change !== null) return `${quantityWords(changeWords(change), scale.unit)} since last time`;
  return limitWords(scale) && `Limits: ${limitWords(scale)}`;
}

/** The field says what it makes of a number as it is typed, so a slip shows before it is saved. */
export function ReadingEntry({ reviewing }: { reviewing: Reviewing }): ReactNode {
  const { shown, text, isUntouched, error, isLast, type, goOn } = reviewing;
  const styles = useStyles();
  const assessment = assess(shown);
  const { alert, scale } = assessment;
  const field = useRef<TextInputInstance>(null);
  // A tap on a key takes a browser's focus, and a real keyboard must go on working.
  useEffect(() => field.current?.focus(), [shown.photo.id, text]);
  const isEmpty = isUntouched && text === '';
  const problem = error ?? alert?.words;
  const tone = error ? 'danger' : alert ? 'warning' : 'second';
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
          onChangeText={type}
          onSubmitEditing={() => goOn()}
          style={styles.field}
        />
        <Text variant="section" tone="second" numberOfLines={1} style={styles.unit}>
          {scale.unit}
        </Text>
      </Row>
      <Row aria-live="polite" style={styles.hint}>
        {problem !== undefined && <Icon glyph={TriangleAlert} tone={tone} size={size.iconSmall} />}
        <Text
          variant="secondary"
          tone={tone}
          testID={error ? 'error-reading' : 'reading-hint'}
          style={styles.hintWords}
        >
          {problem ?? hintOf(assessment)}
        </Text>
      </Row>
      <Keypad
        onKey={(key) => type(pressKey(text, key, isUntouched))}
        onErased={() => type('')}
        enterLabel={isLast ? 'Done' : isEmpty ? 'Skip' : 'Save'}
        isLast={isLast}
        onEnter={() => goOn()}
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
  hint: { minHeight: size.icon, gap: space.xs, paddingHorizontal: space.xs },
  hintWords: { flex: 1 },
}));
