import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, formatDistance, formatPose, toDegrees } from '@/lib/base/text';
import type { Viewing } from '@/store/viewing';
import { space } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoPlace } from './PhotoPlace';
import { ReviewFields } from './ReviewFields';
import { Text } from '../../ui/Text';
import { FormScroll } from '../../ui/form/FormScroll';

function factsOf({ photo, missionName }: Viewing): Record<string, string | null | undefined> {
  const { takenAt, lap, pose, offset, width, height, format, byteCount, topic } = photo;
  return {
    Taken: dayjs(takenAt).format('D MMM YYYY, HH:mm:ss'),
    Run: missionName && (lap !== null && lap > 1 ? `${missionName}, lap ${lap}` : missionName),
    Offset: offset && `${formatDistance(offset.distanceM)} · ${toDegrees(offset.turnRad)}°`,
    Pose: pose ? formatPose(pose) : 'Not localized',
    Image: `${width} × ${height} ${format.toUpperCase()}, ${formatBytes(byteCount)}`,
    Topic: topic,
  };
}

export function PhotoDetails({ viewing }: { viewing: Viewing }): ReactNode {
  const { photo } = viewing;
  const facts = Object.entries(factsOf(viewing)).filter(([, value]) => value);
  return (
    <FormScroll style={styles.details}>
      <ReviewFields photo={photo} />
      <View testID="photo-facts" style={styles.facts}>
        {facts.map(([name, value]) => (
          <View key={name} style={styles.fact}>
            <Text variant="secondary" tone="second" style={styles.name}>
              {name}
            </Text>
            <Text variant="secondary" selectable style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
      </View>
      <PhotoPlace photo={photo} />
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  details: { padding: space.md, gap: space.sm },
  facts: { gap: space.xxs },
  fact: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: gallerySize.factName, flexShrink: 0 },
  value: { flexShrink: 1, minWidth: 0 },
});
