import { createContext, type ReactNode, useContext } from 'react';
import type { ViewProps } from 'react-native';

import { radius, size, space, themedStyles, type Tone, useColors } from '@/theme';

import { type Glyph, Icon } from './Icon';
import { Island } from './Surfaces';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  tone?: Tone;
  /** For the tools that move and stop the robot, which stand out from the rest. */
  weight?: 'primary' | 'danger';
  /** Set it for a tool that is on or off. */
  isOn?: boolean;
}

const IsGrouped = createContext(false);

/** Tools that share one panel. */
export function ToolGroup({ style, ...rest }: ViewProps): ReactNode {
  return (
    <IsGrouped value>
      <Island style={[useStyles().group, style]} {...rest} />
    </IsGrouped>
  );
}

/** An icon over a label, for the tool strip and for tiles. */
export function ToolButton({ label, icon, tone, weight, isOn, style, ...rest }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isGrouped = useContext(IsGrouped);
  const ink = weight && isOn ? colors.onPrimary : undefined;
  return (
    <Touchable
      {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
      style={[
        styles.tool,
        !isGrouped && styles.alone,
        isOn && styles.on,
        weight && { borderWidth: space.xxs, borderColor: colors[weight] },
        weight && isOn && { backgroundColor: colors[weight] },
        style,
      ]}
      {...rest}
    >
      <Icon
        glyph={icon}
        tone={weight ?? (isOn ? 'primary' : tone)}
        color={ink}
        size={isGrouped ? size.icon : size.iconLarge}
      />
      <Text
        variant="label"
        tone={weight}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={ink !== undefined && { color: ink }}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'column', alignItems: 'stretch' },
  tool: {
    minHeight: size.toolHeight,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxs,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.clear,
  },
  alone: { borderColor: colors.border, backgroundColor: colors.floating },
  on: { backgroundColor: colors.selectedFill, borderColor: colors.activeIcon },
}));
