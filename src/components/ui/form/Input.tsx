import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, radius, size, space, TEXT_STYLES, themedStyles, useColors } from '@/theme';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;

const KEYBOARDS = {
  words: {},
  /** Hosts, topics and types. */
  code: { ...VERBATIM, keyboardType: 'url' },
  /** iOS keeps its quotes straight on this keyboard. */
  json: { ...VERBATIM, keyboardType: 'ascii-capable', multiline: true },
  whole: { keyboardType: 'number-pad' },
  decimal: { keyboardType: 'decimal-pad' },
  /** The decimal pad has no minus on iOS. */
  signed: { ...VERBATIM, keyboardType: 'numbers-and-punctuation' },
} as const satisfies Record<string, TextInputProps>;

export interface InputProps extends Omit<TextInputProps, 'ref' | 'onSubmitEditing'> {
  onSubmitEditing?(): unknown;
  ref?: Ref<TextInputInstance>;
  kind?: keyof typeof KEYBOARDS;
  isFaulty?: boolean;
}

export function Input({
  kind = 'words',
  isFaulty,
  style,
  onSubmitEditing,
  ...rest
}: InputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      // Android's full-screen editor would hide Stop.
      disableFullscreenUI
      onSubmitEditing={() => onSubmitEditing?.()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.faintText}
      returnKeyType={kind === 'json' ? 'default' : 'done'}
      style={[
        styles.input,
        kind !== 'words' && styles.mono,
        kind === 'json' && styles.tall,
        isFaulty && styles.faulty,
        style,
      ]}
      {...KEYBOARDS[kind]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
    minHeight: size.target,
    minWidth: 0,
    paddingHorizontal: space.md,
    backgroundColor: colors.well,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.chip,
  },
  mono: { fontFamily: TEXT_STYLES.mono.fontFamily },
  tall: { minHeight: size.target * 2, paddingVertical: space.sm, textAlignVertical: 'top' },
  faulty: { borderColor: colors.danger },
}));
