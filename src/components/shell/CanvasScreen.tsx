import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themedStyles } from '@/theme';

import { Banners } from './Banners';
import { TopBar, type TopBarProps } from './TopBar';

interface Props extends TopBarProps {
  /** The map or the picture. It fills the display, under everything else. */
  canvas: ReactNode;
  /** `ToolButton`s, down the right edge. Five fit. */
  tools?: ReactNode;
  /** Chips and notices, centred under the bar. */
  notices?: ReactNode;
  /** Along the bottom, from the left: usually `DrivePad`. */
  footer?: ReactNode;
  /** Free-floating views, over the rest. */
  children?: ReactNode;
}

/** Controls floating over a canvas. A covered screen draws nothing, which also lets go of the stick. */
export function CanvasScreen({
  canvas,
  tools,
  notices,
  footer,
  children,
  ...bar
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!useIsFocused()) return null;
  return (
    <View style={styles.page}>
      <View style={StyleSheet.absoluteFill}>{canvas}</View>
      <View style={[styles.controls, insets]}>
        <TopBar {...bar} />
        <View style={styles.notices}>
          <Banners />
          {notices}
        </View>
        <View style={styles.tools}>{tools}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
      {children}
    </View>
  );
}

const TOOLS_CLEARANCE = size.toolWidth + space.lg;

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  // Side by side where they fit, so that they leave the middle of the canvas clear.
  notices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: space.sm,
    marginRight: TOOLS_CLEARANCE,
    pointerEvents: 'box-none',
  },
  tools: {
    position: 'absolute',
    top: size.bar + space.xxs,
    right: space.sm,
    width: size.toolWidth,
    gap: space.xs + space.xxs,
    pointerEvents: 'box-none',
  },
  footer: {
    position: 'absolute',
    left: space.sm,
    right: TOOLS_CLEARANCE,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
