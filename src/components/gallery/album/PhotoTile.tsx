import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDateTime, formatTimeOfDay } from '@/lib/base/text';
import type { CapturedImage } from '@/lib/model/photo';
import { VERDICT_WORDS } from '@/lib/model/photo';
import { numberedTitle } from '@/lib/model/photoTitle';
import { assess, marksOf, type Observation } from '@/lib/readings/observations';
import { radius, size, space, themedStyles, useColors } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { ReviewLine } from '../../review/ReviewLine';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Surfaces';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export interface PhotoTileProps {
  observation: Observation;
  /** In a capture's album the date tells the photos apart. */
  isByCapture: boolean;
  /** Undefined while not selecting. */
  isChecked?: boolean;
  onPress(photo: CapturedImage): void;
  onLongPress(photo: CapturedImage): void;
}

function captionOf(photo: CapturedImage, isByCapture: boolean): { title: string; when: string } {
  const { takenAt, lap, kind } = photo;
  const lapWords = lap !== null && lap > 1 ? `Lap ${lap}` : '';
  if (isByCapture || kind === 'manual') return { title: formatDateTime(takenAt), when: lapWords };
  const when = [lapWords, formatTimeOfDay(takenAt)].filter(Boolean).join(' · ');
  return { title: numberedTitle(photo), when };
}

export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { observation, isByCapture, isChecked, onPress, onLongPress } = props;
  const { photo, capture } = observation;
  const shownAs = isByCapture ? capture?.waypoint : null;
  const reading = assess(observation).words;
  const { verdict, note } = photo;
  const styles = useStyles();
  const colors = useColors();
  const { title, when } = captionOf(photo, isByCapture);
  const marks = marksOf(observation, shownAs).map(({ words }) => words);
  // It ends with the visible words in their order, which voice control goes by.
  const label = [verdict === 'ok' && VERDICT_WORDS.ok, ...marks, title, reading, note, when];
  return (
    <Touchable
      testID="gallery-photo"
      aria-label={label.filter(Boolean).join(', ')}
      {...(isChecked !== undefined && { role: 'checkbox', 'aria-checked': isChecked })}
      onPress={() => onPress(photo)}
      onLongPress={() => onLongPress(photo)}
      style={[styles.tile, isChecked && styles.checkedTile]}
    >
      <PhotoThumbnail photo={photo} shownAs={shownAs} testID="gallery-image" />
      <View style={styles.caption}>
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        <Row style={styles.review}>
          <ReviewLine observation={observation} />
          <Text variant="secondary" tone="second" isTabular>
            {when}
          </Text>
        </Row>
      </View>
      {isChecked !== undefined && (
        <View style={[styles.check, isChecked && styles.checked]}>
          {isChecked && <Icon glyph={Check} color={colors.onPrimary} size={size.iconSmall} />}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    padding: space.xs,
    borderRadius: radius.button,
    borderWidth: size.border,
    borderColor: colors.divider,
    backgroundColor: colors.well,
  },
  checkedTile: { borderColor: colors.activeIcon, backgroundColor: colors.selectedFill },
  caption: { paddingHorizontal: space.xs, paddingTop: space.xs },
  review: { gap: space.xs },
  check: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    width: gallerySize.check,
    height: gallerySize.check,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: space.xxs,
    borderColor: colors.onPicture,
    backgroundColor: colors.overPicture,
  },
  checked: { backgroundColor: colors.primary },
}));
