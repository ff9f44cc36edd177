import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { readingWords } from '@/lib/model/reading';
import { assess, type Observation } from '@/lib/readings/observations';
import { useReferenceOf } from '@/store/photos';
import { radius, SchemeContext, space, themedStyles, useBreakpoints } from '@/theme';
import { gallerySize } from '@/theme/gallery';

import { PhotoView } from '../photos/PhotoView';
import { markSubject, MarkSubjectButton } from '../photos/markSubject';
import { Sparkline } from '../readings/Sparkline';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function Reference({ photo }: Pick<Observation, 'photo'>): ReactNode {
  const styles = useStyles();
  const { data: reference } = useReferenceOf(photo);
  if (reference === null)
    return photo.stepId && <MarkSubjectButton stepId={photo.stepId} icon={undefined} />;
  return (
    <Touchable
      aria-label="The reference photo. Mark its subject"
      testID="review-reference"
      onPress={() => reference && markSubject(reference)}
      style={[styles.part, styles.reference]}
    >
      {reference && <PhotoView photo={reference} isSmall />}
      <SchemeContext value="dark">
        <Tag label="Reference" tone="plain" />
      </SchemeContext>
    </Touchable>
  );
}

interface Props {
  observation: Observation;
  /** Beside the photo, and not under it. */
  isBeside: boolean;
  onOpenTrend(): void;
}

/** What the photo should show, and what was read before. */
export function History({ observation, isBeside, onOpenTrend }: Props): ReactNode {
  const styles = useStyles();
  const { isNarrow } = useBreakpoints();
  const { photo } = observation;
  const { last, trend, scale } = assess(observation);
  const beside = isNarrow ? styles.narrowColumn : styles.column;
  return (
    <View style={[styles.history, isBeside ? beside : styles.row]}>
      <Reference photo={photo} />
      <Touchable
        testID="review-trend"
        onPress={onOpenTrend}
        style={[styles.part, styles.trend, !isBeside && styles.wideTrend]}
      >
        <Text variant="secondary" tone="second" numberOfLines={1}>
          {last ? `Last, ${dayjs(last.takenAt).format('D MMM')}` : 'No earlier reading'}
        </Text>
        {last && (
          <Text variant="section" numberOfLines={2} testID="review-last">
            {readingWords(last)}
          </Text>
        )}
        <Sparkline trend={trend} scale={scale} style={styles.sparkline} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  history: { gap: space.xs },
  column: { width: gallerySize.history },
  narrowColumn: { width: gallerySize.narrowHistory },
  row: { height: gallerySize.history, flexDirection: 'row' },
  part: { flex: 1, overflow: 'hidden', borderRadius: radius.button },
  reference: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.xs,
    backgroundColor: colors.picture,
  },
  trend: { padding: space.sm, backgroundColor: colors.well },
  wideTrend: { flex: 2 },
  sparkline: { flex: 1, marginTop: space.xs },
}));
