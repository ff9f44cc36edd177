import type { ReactNode } from 'react';

import { radius, size, space, themedStyles, type Tone } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  tone?: Tone;
  /** Set it for a tool that is on or off. */
  isOn?: boolean;
}

/** An icon over a label, for the tool strip and the home tiles. */
export function ToolButton({ label, icon, tone, isOn, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[styles.tool, isOn && styles.on, style]}
      {...rest}
    >
      <Icon glyph={icon} tone={isOn ? 'primary' : tone} size={size.iconLarge} />
      <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tool: {
    minHeight: size.toolHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.floating,
  },
  on: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
