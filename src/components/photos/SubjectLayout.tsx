import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CapturedImage } from '@/lib/model/photo';
import { photoTitle } from '@/lib/model/photoTitle';
import { size, space, themedStyles, useBreakpoints } from '@/theme';

import { cardFace } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { FormScroll } from '../ui/form/FormScroll';
import { useRoom } from '../ui/useRoom';

interface Props {
  photo: CapturedImage;
  canvas: ReactNode;
  /** With room for fields beside the photo. */
  isWide?: boolean;
  /** Under the title. They scroll. */
  children: ReactNode;
  actions: ReactNode;
}

/** The dialog in which a subject is marked: the photo, with words and buttons beside it. */
export function SubjectLayout({ photo, canvas, isWide, children, actions }: Props): ReactNode {
  const styles = useStyles();
  const { insets, isCramped } = useRoom();
  const { isStacked } = useBreakpoints();
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View role="dialog" aria-label="Mark the subject" style={[styles.area, insets]}>
        <View style={[styles.card, !isStacked && styles.beside]}>
          {canvas}
          <View style={[styles.side, !isStacked && (isWide ? styles.wide : styles.narrow)]}>
            <FormScroll style={styles.side}>
              <Text variant="section" role="heading" numberOfLines={isWide ? 1 : 2}>
                {photoTitle(photo)}
              </Text>
              {children}
            </FormScroll>
            {!isCramped && <View style={styles.actions}>{actions}</View>}
          </View>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  // The top bar stays clear for Stop.
  area: { position: 'absolute', padding: space.sm, paddingTop: size.bar },
  card: { flex: 1, gap: space.md, padding: space.md, ...cardFace(colors) },
  beside: { flexDirection: 'row' },
  side: { gap: space.sm },
  narrow: { width: 2 * size.toolWidth },
  wide: { width: '50%', maxWidth: size.dialog },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
}));
