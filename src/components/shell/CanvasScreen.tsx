import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themedStyles } from '@/theme';

import { FloatingBanners } from './Banners';
import { TOOLS_TOP } from './StopLayer';
import { ActionsUnderBar, TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  /** The map or the camera. It fills the display, under everything else. */
  canvas: ReactNode;
  /** `ToolButton`s, down the right edge. Five fit. */
  tools?: ReactNode;
  /** What the robot is doing, and what a tool asks, centred under the bar. */
  notices?: ReactNode;
  /** Along the bottom, from the left. */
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
        <TitleBar {...bar} />
        <FloatingBanners>
          {notices}
          <ActionsUnderBar actions={bar.actions} />
        </FloatingBanners>
        <View style={styles.tools}>{tools}</View>
        <View style={styles.footer}>{footer}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  tools: {
    position: 'absolute',
    top: TOOLS_TOP,
    right: space.sm,
    width: size.toolWidth,
    gap: space.xs + space.xxs,
    pointerEvents: 'box-none',
  },
  footer: {
    position: 'absolute',
    left: space.sm,
    right: size.toolStrip,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
}));
