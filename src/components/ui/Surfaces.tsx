import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Colors, radius, size, space, themedStyles, useBreakpoints } from '@/theme';

/** A card's look, for one that floats and so has a size of its own. */
export function cardFace(colors: Colors): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: size.border,
    borderRadius: radius.card,
  };
}

/** Fills its share of a screen. Lists run to its edges; forms bring their own padding. */
export function Card({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...rest} />;
}

/** A row of controls or text that floats over the map or sits in the bar. */
export function Island({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().island, style]} {...rest} />;
}

/** Children side by side and centred, 8 apart. */
export function Row({ style, ...rest }: ViewProps): ReactNode {
  return <View style={[useStyles().row, style]} {...rest} />;
}

/** Cards that fill the screen: side by side, or one over another where it is too narrow. */
export function Columns({ style, ...rest }: ViewProps): ReactNode {
  const flexDirection = useBreakpoints().isStacked ? 'column' : 'row';
  return <View style={[useStyles().columns, { flexDirection }, style]} {...rest} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    flex: 1,
    overflow: 'hidden',
    ...cardFace(colors),
  },
  island: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.floating,
    // An outline takes no room, so an island of 44 holds buttons of 44.
    outlineColor: colors.border,
    outlineWidth: size.border,
    outlineStyle: 'solid',
    outlineOffset: -size.border,
    borderRadius: radius.button,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  columns: { flex: 1, gap: space.sm },
}));
