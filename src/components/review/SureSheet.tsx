import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { countOf } from '@/lib/base/text';
import { numberedTitle } from '@/lib/model/photoTitle';
import { ALERT_LABELS } from '@/lib/model/reading';
import { assess, type Observation } from '@/lib/readings/observations';
import { acceptReadings } from '@/store/photoReviews';
import { useBusy } from '@/store/useBusy';
import { radius, space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { leaveReview } from './openReview';
import type { ReviewRoute } from './useReviewRoute';
import { PhotoView } from '../photos/PhotoView';
import { Screen } from '../shell/Screen';
import { Button } from '../ui/Button';
import { Card, Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useSize } from '../ui/useSize';

function Tile(props: { observation: Observation; width: number; onPress(): void }): ReactNode {
  const { observation, width, onPress } = props;
  const { photo } = observation;
  const { words, alert } = assess(observation);
  return (
    <Touchable testID="sure-reading" onPress={onPress} style={[styles.tile, { width }]}>
      <View style={styles.crop}>
        <PhotoView photo={photo} isSmall showsNeedle />
      </View>
      <Text variant="strong" isTabular tone={alert ? 'warning' : 'plain'} numberOfLines={2}>
        {alert ? `${words} · ${ALERT_LABELS[alert.kind]}` : words}
      </Text>
      <Text variant="label" tone="second" numberOfLines={1}>
        {numberedTitle(photo)}
      </Text>
    </Touchable>
  );
}

/** The app's sure readings within limits, each beside its needle, to be accepted together. */
export function SureSheet({ route: { sure, ordered, show } }: { route: ReviewRoute }): ReactNode {
  const [{ width }, onLayout] = useSize();
  const leastWidth = gallerySize[useBreakpoints().isShort ? 'sheetTile' : 'tile'];
  const columns = Math.max(1, Math.floor(width / leastWidth));
  const [busyWith, perform] = useBusy();
  const accept = async (): Promise<void> => {
    await acceptReadings(sure.map(({ photo }) => photo.id));
    if (ordered[0]) leaveReview(ordered[0].photo);
  };
  return (
    <Screen title="Read by the app" parent="missions">
      <Card style={styles.card}>
        <View style={styles.fill} onLayout={onLayout}>
          {width > 0 && (
            <FlatList
              key={columns}
              data={sure}
              numColumns={columns}
              keyExtractor={({ photo }) => photo.id}
              renderItem={({ item }) => (
                <Tile
                  observation={item}
                  width={width / columns}
                  onPress={() => show({ photoId: item.photo.id })}
                />
              )}
            />
          )}
        </View>
        <Row style={styles.foot}>
          <Text variant="secondary" tone="second" style={styles.fill}>
            All within their limits. Tap one to correct it.
          </Text>
          <Button
            label={`Accept ${countOf(sure.length, 'reading')}`}
            icon={CheckCheck}
            variant="primary"
            testID="review-accept"
            disabled={busyWith !== null}
            onPress={() => perform('accept the readings', accept)}
          />
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { padding: space.xs },
  tile: { padding: space.xs },
  crop: { aspectRatio: 5 / 4, overflow: 'hidden', borderRadius: radius.chip },
  foot: { padding: space.xs, paddingLeft: space.sm },
});
