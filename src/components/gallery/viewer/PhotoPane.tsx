import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { PhotoZoom } from '@/components/gallery/viewer/photoZoom';
import { formatDateTime } from '@/lib/base/text';
import type { CapturedImage } from '@/lib/model/photo';
import { VERDICT_WORDS } from '@/lib/model/photo';
import { photoTitle } from '@/lib/model/photoTitle';
import { assess, marksOf, type Observation } from '@/lib/readings/observations';
import { radius, SchemeContext, size, space, themedStyles, useBreakpoints } from '@/theme';

import { PhotoView } from '../../photos/PhotoView';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';

interface Props {
  observation: Observation;
  /** Beside another, it also shows when it was taken, and its review. */
  beside?: CapturedImage;
  isWhole: boolean;
  showsNeedle?: boolean;
  zoom: SharedValue<PhotoZoom>;
  testID: string;
}

/** Where either of the two is past its first lap. */
function lapWords({ lap }: CapturedImage, beside: CapturedImage): string {
  return lap !== null && Math.max(lap, beside.lap ?? 1) > 1 ? ` · Lap ${lap}` : '';
}

export function PhotoPane(props: Props): ReactNode {
  const { observation, beside, isWhole, showsNeedle, zoom, testID } = props;
  const styles = useStyles();
  const noteLines = useBreakpoints().isShort ? 2 : 6;
  const { photo, capture } = observation;
  const { takenAt, topic, verdict, note } = photo;
  const placed = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const when = formatDateTime(takenAt);
  const marks = [
    ...(beside && beside.topic !== topic ? [{ words: `Camera ${topic}`, isWarning: true }] : []),
    ...marksOf(observation, capture?.waypoint),
  ];
  const reading = assess(observation).words;
  return (
    <View testID={`${testID}-pane`} style={styles.pane}>
      <Animated.View style={[StyleSheet.absoluteFill, placed]}>
        <PhotoView
          photo={photo}
          isWhole={isWhole}
          showsNeedle={showsNeedle}
          label={`${photoTitle(photo)}, ${when}`}
          testID={testID}
        />
      </Animated.View>
      <SchemeContext value="dark">
        <View style={styles.tags}>
          {beside && <Tag label={when + lapWords(photo, beside)} tone="plain" />}
          {beside && verdict === 'ok' && (
            <Tag label={VERDICT_WORDS.ok} tone="success" icon={CircleCheck} />
          )}
          {marks.map(({ words, isWarning }) => (
            <Tag
              key={words}
              label={words}
              {...(isWarning && { tone: 'warning', icon: TriangleAlert })}
            />
          ))}
        </View>
        {beside && reading + note !== '' && (
          <View style={styles.review}>
            {reading !== '' && (
              <Text variant="section" testID={`${testID}-reading`}>
                {reading}
              </Text>
            )}
            {note !== '' && (
              <Text variant="secondary" numberOfLines={noteLines} testID={`${testID}-note`}>
                {note}
              </Text>
            )}
          </View>
        )}
      </SchemeContext>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pane: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.picture,
    // Touches go to the gestures around it.
    pointerEvents: 'none',
  },
  tags: { width: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, padding: space.xs },
  review: {
    margin: space.xs,
    // Clear of the button that shows the whole photo.
    marginRight: size.target + space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    backgroundColor: colors.overPicture,
  },
}));
