import { Image } from 'expo-image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { PictureZoom } from '@/lib/base/geometry/pictureZoom';
import { formatDateTime } from '@/lib/base/text';
import { photoMarks, type PhotoSubject } from '@/lib/capture/photoMarks';
import type { CapturedImage } from '@/lib/model/photo';
import { photoTitle } from '@/lib/report/photoWords';
import { useReview } from '@/store/photoReviews';
import { useFileUri } from '@/store/useFileUri';
import { SchemeContext, space, themedStyles } from '@/theme';

import { Tag } from '../../ui/Tag';

interface Props {
  photo: CapturedImage;
  shownAs?: PhotoSubject | null;
  zoom: SharedValue<PictureZoom>;
  /** Beside another, it shows its date and its reading. */
  isCompared: boolean;
  testID: string;
}

export function PicturePane({ photo, shownAs, zoom, isCompared, testID }: Props): ReactNode {
  const styles = useStyles();
  const uri = useFileUri(photo.filePath);
  const { note } = useReview(photo);
  const [failedUri, setFailedUri] = useState<string>();
  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const when = formatDateTime(photo.takenAt);
  const marks = [
    ...(uri === failedUri ? [{ words: 'The picture cannot be read', isWarning: true }] : []),
    ...photoMarks(photo, shownAs),
  ];
  return (
    <View style={styles.pane}>
      <Animated.View style={[StyleSheet.absoluteFill, placed]}>
        {uri !== null && (
          <Image
            key={uri}
            testID={testID}
            source={{ uri }}
            accessibilityLabel={`${photoTitle(photo)}, ${when}`}
            contentFit="contain"
            cachePolicy="none"
            // It is laid out small and then scaled up, so it needs all its pixels.
            allowDownscaling={false}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Animated.View>
      <SchemeContext value="dark">
        <View style={styles.tags}>
          {isCompared && <Tag label={when} tone="plain" />}
          {marks.map(({ words, isWarning }) => (
            <Tag
              key={words}
              label={words}
              {...(isWarning && { tone: 'warning', icon: TriangleAlert })}
            />
          ))}
        </View>
        <View style={styles.tags}>
          {isCompared && note !== '' && <Tag label={note} tone="plain" testID={`${testID}-note`} />}
        </View>
      </SchemeContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: {
    flex: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.picture,
    // Touches go to the stage, and a browser never starts to drag the image.
    pointerEvents: 'none',
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.sm },
}));
