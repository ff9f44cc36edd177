import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatDateTime } from '@/lib/base/text';
import { type PhotoMark, photoMarks, type PhotoSubject } from '@/lib/capture/photoMarks';
import type { CapturedImage } from '@/lib/model/photo';
import { photoTitle } from '@/lib/model/photoTitle';
import { radius, SchemeContext, size, space, themedStyles } from '@/theme';

import { PhotoView } from './PhotoView';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  photo: CapturedImage;
  shownAs?: PhotoSubject | null;
  /** Too small for words: one sign stands for its warnings, which are still read out. */
  isCompact?: boolean;
  onPress?(): unknown;
  /** Give it a width or a height. It is 16:9. */
  style?: StyleProp<ViewStyle>;
  /** Goes on the image. */
  testID?: string;
}

function Marks({ marks, isCompact }: { marks: PhotoMark[]; isCompact?: boolean }): ReactNode {
  const styles = useStyles();
  const shown = isCompact ? marks.filter(({ isWarning }) => isWarning).slice(0, 1) : marks;
  return shown.map(({ words, isWarning }) => (
    <View key={words} style={styles.mark}>
      {isWarning && <Icon glyph={TriangleAlert} tone="warning" size={size.iconSmall} />}
      {!isCompact && (
        <Text variant="label" tone={isWarning ? 'warning' : 'plain'} style={styles.words}>
          {words}
        </Text>
      )}
    </View>
  ));
}

/** A photo in a list, never without the marks that say how far it can be trusted. */
export function PhotoThumbnail(props: Props): ReactNode {
  const { photo, shownAs, isCompact, onPress, style, testID } = props;
  const marks = photoMarks(photo, shownAs);
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const label = [
    photo.waypoint || photo.stepLabel ? `Photo of ${photoTitle(photo)}` : 'Photo',
    formatDateTime(photo.takenAt),
    ...marks.map(({ words }) => words),
  ].join(', ');
  return (
    <Frame
      accessible
      aria-label={label}
      style={[styles.frame, style]}
      {...(onPress ? { onPress } : { role: 'img' })}
    >
      <PhotoView photo={photo} isSmall testID={testID} />
      <SchemeContext value="dark">
        <Marks marks={marks} isCompact={isCompact} />
      </SchemeContext>
    </Frame>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: space.xxs,
    padding: space.xs,
    overflow: 'hidden',
    borderRadius: radius.chip,
    backgroundColor: colors.picture,
  },
  mark: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.xxs,
    borderRadius: space.xs,
    backgroundColor: colors.overPicture,
    pointerEvents: 'none',
  },
  words: { flexShrink: 1 },
}));
