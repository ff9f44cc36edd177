import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { BOOKMARK_ICONS } from '@/lib/model/bookmark';
import { radius, size, space, themedStyles } from '@/theme';

import { BOOKMARK_GLYPHS } from './bookmarkIcons';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Field } from '../ui/form/FormLayout';
import type { FieldBinding } from '../ui/form/TextField';

export function IconField<Values extends FieldValues, Output>({
  control,
  name,
  label,
}: FieldBinding<Values, Output>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const styles = useStyles();
  return (
    <Field name={name} label={label}>
      <View role="radiogroup" aria-label={label} style={styles.icons}>
        {BOOKMARK_ICONS.map((icon) => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={icon}
            aria-checked={icon === value}
            testID={`field-icon-${icon}`}
            onPress={() => onChange(icon)}
            style={[styles.icon, icon === value && styles.chosen]}
          >
            <Icon glyph={BOOKMARK_GLYPHS[icon]} tone={icon === value ? 'primary' : 'second'} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  icons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  icon: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  chosen: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
