import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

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

/** Show it with `showOverlay`. It is a plain view, since a native modal would cover Stop. */
export function Dialog({ title, children, actions, isWide }: Props): ReactNode {
  const styles = useStyles();
  const { insets, isCramped } = useRoom();
  const { isUpright } = useBreakpoints();
  const { box } = useSafetyBox();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View
        style={[
          styles.area,
          isUpright && styles.upright,
          insets,
          box && { top: insets.top + box.bottom },
        ]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, (isWide || isCramped) && styles.wide, isCramped && styles.strip]}
        >
          <FormScroll style={styles.body}>
            <Text variant="section" role="heading">
              {title}
            </Text>
            {children}
          </FormScroll>
          <View style={[styles.actions, isCramped && styles.actionsBeside]}>{actions}</View>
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
