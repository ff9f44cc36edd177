import type { ReactNode } from 'react';

import { radius, size, space, themedStyles, useBreakpoints, useColors } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: Glyph;
  /** `floating` is for use over the map or a photo, and `bare` for inside a row or an island. */
  variant?: 'primary' | 'secondary' | 'danger' | 'floating' | 'bare';
  /** When the icon stands alone. The label is still read out. */
  hidesLabel?: 'always' | 'whenNarrow';
}

export function Button(props: ButtonProps): ReactNode {
  const { label, icon, variant = 'secondary', hidesLabel, style, ...rest } = props;
  const styles = useStyles();
  const colors = useColors();
  const { isNarrow } = useBreakpoints();
  const isIconOnly = hidesLabel === 'always' || (hidesLabel === 'whenNarrow' && isNarrow);
  const inks = { primary: colors.onPrimary, danger: colors.dangerText };
  const color = variant === 'primary' || variant === 'danger' ? inks[variant] : colors.text;
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, styles[variant], !isIconOnly && styles.labelled, style]}
      {...rest}
    >
      {icon && <Icon glyph={icon} color={color} />}
      {!isIconOnly && (
        <Text variant="strong" numberOfLines={1} style={[styles.label, { color }]}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

/** A bare icon, for a bar, a row or an island. */
export function IconButton(props: ButtonProps & { icon: Glyph }): ReactNode {
  return <Button variant="bare" hidesLabel="always" {...props} />;
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.target,
    minWidth: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  labelled: { paddingHorizontal: space.md },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.button },
  danger: { backgroundColor: colors.card, borderColor: colors.danger },
  floating: { backgroundColor: colors.floating, borderColor: colors.border },
  bare: {},
}));
