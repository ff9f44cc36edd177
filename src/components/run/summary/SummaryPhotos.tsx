import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '@/lib/base/text';
import { type CapturedImage, isReviewed } from '@/lib/model/photo';
import { numberedTitle } from '@/lib/model/photoTitle';
import type { Observation } from '@/lib/readings/observations';
import { useLapReview } from '@/store/readings';
import { useLapPhotos } from '@/store/runRecords';
import { space } from '@/theme';

import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { ReviewTally } from '../../review/ReviewButton';
import { ReviewLine } from '../../review/ReviewLine';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';

const COLUMNS = 2;
const FIRST_ROWS = 25;

function Tile({ photo, reviewed }: { photo: CapturedImage; reviewed?: Observation }): ReactNode {
  const { id, kind, waypoint, stepLabel, takenAt } = photo;
  return (
    <View style={styles.tile}>
      <PhotoThumbnail
        photo={photo}
        testID={kind === 'failure' ? 'failure-image' : 'summary-image'}
        onPress={() => router.push({ pathname: '/photo', params: { id } })}
      />
      <Text variant="label" tone="second" numberOfLines={1}>
        {waypoint || stepLabel ? numberedTitle(photo) : formatTimeOfDay(takenAt)}
      </Text>
      {reviewed && (isReviewed(photo) || photo.answer) && <ReviewLine observation={reviewed} />}
    </View>
  );
}

export function SummaryPhotos({ runId, lap }: { runId: string; lap: number }): ReactNode {
  const query = useLapPhotos(runId, lap);
  const observations = useLapReview(runId, lap).data?.observations;
  const openGallery = (): void => router.push({ pathname: '/gallery', params: { runId } });
  return (
    <Loaded query={query}>
      {(photos) =>
        photos.length === 0 ? (
          <EmptyState icon={Images} title={`No photos from this ${lap > 1 ? 'lap' : 'run'}`} />
        ) : (
          <FlatList
            data={photos}
            numColumns={COLUMNS}
            initialNumToRender={FIRST_ROWS}
            keyExtractor={({ id }) => id}
            contentContainerStyle={styles.grid}
            renderItem={({ item }) => (
              <Tile
                photo={item}
                reviewed={observations?.find(({ photo }) => photo.id === item.id)}
              />
            )}
            ListHeaderComponent={<ReviewTally runId={runId} lap={lap} />}
            ListHeaderComponentStyle={styles.grid}
            ListFooterComponent={
              <Button
                label="Open in the gallery"
                icon={Images}
                variant="bare"
                testID="open-gallery"
                onPress={openGallery}
              />
            }
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  grid: { padding: space.xs },
  tile: { width: `${100 / COLUMNS}%`, gap: space.xxs, padding: space.xs },
});
