import dayjs from 'dayjs';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, formatDistance, formatPose, toDegrees } from '@/lib/base/text';
import type { Viewing } from '@/store/viewing';
import { space, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoPlace } from './PhotoPlace';
import { ReviewFacts } from './ReviewFacts';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { FormScroll } from '../../ui/form/FormScroll';

const TABS = [
  { value: 'review', label: 'Notes' },
  { value: 'place', label: 'Details' },
] as const;

function factsOf({ shown, missionName }: Viewing): Record<string, string | null | undefined> {
  const { takenAt, lap, pose, offset, width, height, format, byteCount, topic } = shown.photo;
  return {
    Taken: dayjs(takenAt).format('D MMM YYYY, HH:mm:ss'),
    Run: missionName && (lap !== null && lap > 1 ? `${missionName}, lap ${lap}` : missionName),
    Offset: offset && `${formatDistance(offset.distanceM)} · ${toDegrees(offset.turnRad)}°`,
    Pose: pose ? formatPose(pose) : 'Not localized',
    File: `${width} × ${height} ${format.toUpperCase()}, ${formatBytes(byteCount)}`,
    Topic: topic,
  };
}

function Facts({ viewing }: { viewing: Viewing }): ReactNode {
  const facts = Object.entries(factsOf(viewing)).filter(([, value]) => value);
  return (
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
  );
}

/** A phone has room for the review or for the map, so there they are tabs. */
export function PhotoDetails({ viewing }: { viewing: Viewing }): ReactNode {
  const { isShort } = useBreakpoints();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('review');
  return (
    <FormScroll style={styles.details}>
      {isShort && <Segments segments={TABS} selected={tab} onSelect={setTab} />}
      {(!isShort || tab === 'review') && <ReviewFacts observation={viewing.shown} />}
      {(!isShort || tab === 'place') && (
        <>
          <PhotoPlace photo={viewing.shown.photo} />
          <Facts viewing={viewing} />
        </>
      )}
    </FormScroll>
  );
}

const styles = StyleSheet.create({
  details: { padding: space.sm, gap: space.sm },
  facts: { gap: space.xxs },
  fact: { flexDirection: 'row', flexWrap: 'wrap' },
  name: { minWidth: gallerySize.factName, flexShrink: 0 },
  value: { flexShrink: 1, minWidth: 0 },
});
