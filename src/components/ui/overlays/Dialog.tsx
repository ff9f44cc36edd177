import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { systemClock } from '@/lib/base/time/clock';
import { useSafetyBox } from '@/store/overlays';
import { size, space, themedStyles, useBreakpoints } from '@/theme';

import { cardFace } from '../Surfaces';
import { Text } from '../Text';
import { FormScroll } from '../form/FormScroll';
import { useRoom } from '../useRoom';

interface Props {
  title: string;
  children?: ReactNode;
  /** Buttons, the main one last. One of them closes the dialog: a tap outside it does not. */
  actions: ReactNode;
  isWide?: boolean;
}

/** As long as a slow tap takes. */
const HOLD_STILL_MS = 500;

/** Show it with `showOverlay`. It is a plain view, since a native modal would cover Stop. */
export function Dialog({ title, children, actions, isWide }: Props): ReactNode {
  const styles = useStyles();
  const { insets, isCramped } = useRoom();
  const { isUpright } = useBreakpoints();
  const { box } = useSafetyBox();
  const room: ViewStyle = { ...insets, top: insets.top + (box?.bottom ?? 0) };
  // An error line, a notice or the keyboard's leaving would move a button from under the finger.
  const [held, hold] = useState<{ room: ViewStyle; isCramped: boolean; height?: number }>();
  const height = useRef<number>(undefined);
  useEffect(() => held && systemClock.after(HOLD_STILL_MS, () => hold(undefined)), [held]);
  const frame = held ?? { room, isCramped };
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={[styles.area, isUpright && styles.upright, frame.room]}>
        <View
          role="dialog"
          aria-label={title}
          onLayout={({ nativeEvent }) => (height.current = nativeEvent.layout.height)}
          onTouchStart={() => hold({ ...frame, height: height.current })}
          style={[
            styles.dialog,
            (isWide || frame.isCramped) && styles.wide,
            frame.isCramped && styles.strip,
            { height: held?.height },
          ]}
        >
          <FormScroll style={styles.body}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {children}
          </FormScroll>
          <View style={[styles.actions, frame.isCramped && styles.actionsBeside]}>{actions}</View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  area: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: size.stopStrip,
  },
  upright: { paddingLeft: space.sm },
  dialog: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    ...cardFace(colors),
  },
  wide: { maxWidth: size.wideDialog },
  strip: { flexDirection: 'row' },
  body: { padding: space.lg, paddingBottom: space.xs, gap: space.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
  },
  actionsBeside: { flexDirection: 'column', flexWrap: 'nowrap', paddingLeft: 0 },
}));
