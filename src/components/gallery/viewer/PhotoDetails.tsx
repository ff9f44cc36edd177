import dayjs from 'dayjs';
import { router } from 'expo-router';
import History from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { isStray } from '@/lib/report/photoWords';
import { formatBytes, formatDistance, formatPose, toDegrees } from '@/lib/text/format';
import { space } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoPlace } from './PhotoPlace';
import { ReviewFields } from './ReviewFields';
import type { Viewing } from './useViewing';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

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

interface Props {
  viewing: Viewing;
  isAlongWaypoint: boolean;
}

export function PhotoDetails({ viewing, isAlongWaypoint }: Props): ReactNode {
  const { photo } = viewing;
  const facts = Object.entries(factsOf(viewing)).filter(([, value]) => value);
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.details}>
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
      {photo.waypoint && !isStray(photo) && !isAlongWaypoint && (
        <Button
          label="Across runs"
          icon={History}
          testID="photo-history"
          onPress={() =>
            router.push({ pathname: '/gallery', params: { waypointId: photo.waypoint?.id } })
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  details: { padding: space.md, gap: space.sm },
  facts: { gap: space.xxs },
  fact: { flexDirection: 'row' },
  name: { width: gallerySize.factName },
  value: { flex: 1 },
});
