import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type RefObject, useLayoutEffect, useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewInstance,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissOverlay, useSafetyBox } from '@/store/overlays';
import { size, space, themedStyles } from '@/theme';

import { Icon } from '../Icon';
import { cardFace } from '../Surfaces';
import { Touchable } from '../Touchable';
import { useSize } from '../useSize';

const SCROLL_GAP_MS = 100;

interface Props {
  /** The button that it unfolds from. */
  anchor: RefObject<ViewInstance | null>;
  width?: number;
  /** Keeps it beside the tool strip, whose Stop is drawn over it. */
  clearsTools?: boolean;
  children: ReactNode;
}

/** Show it with `showOverlay`. It stays on screen and below the bar and any safety notice, and a tap outside closes it. */
export function Popover(props: Props): ReactNode {
  const { anchor, width: wanted = size.popover, clearsTools, children } = props;
  const styles = useStyles();
  const screen = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = Math.min(wanted, screen.width - insets.left - insets.right - space.lg);
  const { box } = useSafetyBox();
  const [corner, setCorner] = useState<{ x: number; y: number } | null>(null);
  const [{ height }, onLayout] = useSize();
  const [contentHeight, setContentHeight] = useState(0);
  const [scrolledY, setScrolledY] = useState(0);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    anchor.current?.measureInWindow((x, y, anchorWidth, anchorHeight) => {
      const opensLeftwards = x > screen.width / 2;
      setCorner({
        x: opensLeftwards ? x + anchorWidth - width : x,
        y: y + anchorHeight + space.xs,
      });
    });
  }, [anchor, screen.width, width]);

  const right = screen.width - insets.right;
  const margin = clearsTools ? size.toolStrip : space.sm;
  const left = Math.max(insets.left + space.sm, Math.min(corner?.x ?? 0, right - margin - width));
  const isUnderNotices = box !== null && left + width > right - box.reach;
  const minTop = insets.top + (isUnderNotices ? box.bottom + space.xs : size.bar - space.xs);
  const bottom = screen.height - insets.bottom - space.xs;
  const place = {
    width,
    maxHeight: bottom - minTop,
    left,
    top: Math.max(minTop, Math.min(corner?.y ?? 0, bottom - height)),
    opacity: corner && height > 0 ? 1 : 0,
  };
  return (
    <>
      <Touchable aria-label="Close" style={StyleSheet.absoluteFill} onPress={dismissOverlay} />
      <View style={[styles.popover, place]} onLayout={onLayout}>
        <ScrollView
          contentContainerStyle={styles.content}
          onContentSizeChange={(_width, whole) => setContentHeight(whole)}
          onScroll={({ nativeEvent }) => setScrolledY(nativeEvent.contentOffset.y)}
          scrollEventThrottle={SCROLL_GAP_MS}
        >
          {children}
        </ScrollView>
        {contentHeight - scrolledY - height > space.xs && (
          <View testID="more-below" style={styles.more}>
            <Icon glyph={ChevronDown} tone="second" size={size.iconSmall} />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  popover: {
    position: 'absolute',
    overflow: 'hidden',
    ...cardFace(colors),
  },
  content: { padding: space.xs },
  more: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    backgroundColor: colors.button,
    pointerEvents: 'none',
  },
}));
