import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { countOf, formatDateTime } from '@/lib/base/text';
import { isInUnit, limitWords, quantityWords, type Reading } from '@/lib/model/reading';
import type { Scale } from '@/lib/model/scale';
import { driftWords, type Plot, plotReadings } from '@/lib/readings/plot';
import { space, TEXT_STYLES, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PlotLines } from './PlotLines';
import { Button } from '../ui/Button';
import { Row } from '../ui/Surfaces';
import { Text } from '../ui/Text';
import { useSize } from '../ui/useSize';

/** As many as a thumb can still pick among. */
const LATEST_COUNT = 20;
const LABEL_HEIGHT = TEXT_STYLES.mono.lineHeight ?? 0;

interface Props {
  readings: readonly Reading<number>[];
  scale: Scale;
  onOpen(photoId: string): void;
}

/** The limits, and the ends of the axis where they have room. */
function Axis({ plot: { limits, ends } }: { plot: Plot }): ReactNode {
  const levels = [...limits, ...ends].filter(({ y }, index, all) =>
    all.slice(0, index).every((other) => Math.abs(other.y - y) >= LABEL_HEIGHT),
  );
  return (
    <View>
      {levels.map(({ value, y }, index) => (
        // Each takes no height, and the widest sets the column's width.
        <View key={value} style={{ height: 0, top: y - LABEL_HEIGHT / 2 }}>
          <Text
            variant="mono"
            tone={index < limits.length ? 'plain' : 'second'}
            style={styles.level}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A capture's readings with their limits. A tap opens the photo of the nearest. */
export function TrendChart({ readings, scale, onOpen }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const [size, onLayout] = useSize();
  const height = useBreakpoints().isShort ? gallerySize.chart : gallerySize.tabletChart;
  const inUnit = readings.filter((reading) => isInUnit(reading, scale));
  const shown = showsAll ? inUnit : inUnit.slice(-LATEST_COUNT);
  const plot = plotReadings(inUnit, scale, { ...size, inset: space.md }, shown.length);
  const tap = useTapGesture({
    testID: 'trend-tap',
    runOnJS: true,
    maxDistance: space.md,
    onActivate({ x }) {
      const gaps = plot.points.map((point) => Math.abs(point.x - x));
      const nearest = shown[gaps.indexOf(gaps.reduce((a, b) => Math.min(a, b), Infinity))];
      if (nearest) onOpen(nearest.photoId);
    },
  });
  const [first, last] = [shown[0], shown.at(-1)];
  if (!first || !last) return null;

  const otherCount = readings.length - inUnit.length;
  const facts = [
    driftWords(shown, scale.unit),
    limitWords(scale) && `limits ${limitWords(scale)}`,
    otherCount > 0 && `${countOf(otherCount, 'reading')} in another unit left out`,
  ];
  return (
    <View style={styles.trend}>
      <Row>
        <Text variant="title" isTabular testID="trend-latest">
          {quantityWords(last.value, scale.unit)}
        </Text>
        <Text variant="secondary" tone="second" testID="trend-facts" style={styles.fill}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {inUnit.length > LATEST_COUNT && (
          <Button
            label={showsAll ? `Last ${LATEST_COUNT}` : `All ${inUnit.length}`}
            testID="trend-range"
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </Row>
      <View style={styles.chart}>
        {size.width > 0 && <Axis plot={plot} />}
        <View style={styles.fill}>
          <GestureDetector gesture={tap} touchAction="pan-y">
            <View
              accessible
              role="img"
              aria-label={`Chart of ${countOf(shown.length, 'reading')}. Their photos follow.`}
              testID="trend-chart"
              collapsable={false}
              style={{ height }}
              onLayout={onLayout}
            >
              <PlotLines plot={plot} {...size} marksEach={shown.length <= LATEST_COUNT} />
            </View>
          </GestureDetector>
          <Row style={styles.dates}>
            {[...new Set([first, last])].map(({ photoId, takenAt }) => (
              <Text key={photoId} variant="secondary" tone="second">
                {formatDateTime(takenAt)}
              </Text>
            ))}
          </Row>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  trend: { gap: space.xs, padding: space.sm },
  fill: { flex: 1 },
  chart: { flexDirection: 'row', gap: space.sm },
  level: { minHeight: LABEL_HEIGHT, textAlign: 'right' },
  dates: { justifyContent: 'space-between' },
});
