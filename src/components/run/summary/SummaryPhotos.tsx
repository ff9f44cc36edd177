import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { formatTimeOfDay } from '@/lib/base/text';
import type { CapturedImage } from '@/lib/model/photo';
import { useLapPhotos } from '@/store/runRecords';
import { space } from '@/theme';

import { PhotoThumbnail } from '../../photos/PhotoThumbnail';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Loaded } from '../../ui/Loaded';
import { Text } from '../../ui/Text';

const COLUMNS = 2;
const FIRST_ROWS = 25;

function Tile({ photo }: { photo: CapturedImage }): ReactNode {
  const { id, kind, waypoint, takenAt } = photo;
  return (
    <View style={styles.tile}>
      <PhotoThumbnail
        photo={photo}
        testID={kind === 'failure' ? 'failure-image' : 'summary-image'}
        onPress={() => router.push({ pathname: '/photo', params: { id } })}
      />
      <Text variant="label" tone="second" numberOfLines={1}>
        {waypoint ? `${waypoint.number}. ${waypoint.label}` : formatTimeOfDay(takenAt)}
      </Text>
    </View>
  );
}

export function SummaryPhotos({ runId, lap }: { runId: string; lap: number }): ReactNode {
  const query = useLapPhotos(runId, lap);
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
            renderItem={({ item }) => <Tile photo={item} />}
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
