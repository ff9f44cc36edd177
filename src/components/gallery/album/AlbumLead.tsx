import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { isInUnit, isNumeric } from '@/lib/model/reading';
import type { Observation } from '@/lib/readings/observations';
import { type ProfileAlbum, useAlbumFacts } from '@/store/gallery';
import { useReadings } from '@/store/readings';
import { space } from '@/theme';

import { TrendChart } from '../../readings/TrendChart';
import { ReviewButton, ReviewTally } from '../../review/ReviewButton';
import { Row } from '../../ui/Surfaces';

interface Props {
  album: ProfileAlbum;
  first: Observation | undefined;
  onOpen(photoId: string): void;
}

function Trend({ stepId, first, onOpen }: Omit<Props, 'album'> & { stepId: string }): ReactNode {
  const readings = useReadings(stepId).data?.filter(isNumeric) ?? [];
  const [latest, capture] = [readings.at(-1), first?.capture];
  if (!latest) return null;
  const scale = capture?.unit && isInUnit(latest, capture) ? capture : latest;
  return <TrendChart readings={readings} scale={scale} onOpen={onOpen} />;
}

/** Of a loop, its last lap. The summary has the others. */
function RunReview({ album }: Pick<Props, 'album'>): ReactNode {
  const run = useAlbumFacts(album).data?.run;
  if (!run) return null;
  return (
    <Row style={styles.review}>
      <View style={styles.tally}>
        <ReviewTally runId={run.id} lap={run.lap} namesLap={run.lap > 1} />
      </View>
      <ReviewButton runId={run.id} lap={run.lap} />
    </Row>
  );
}

/** Over an album's photos: how far a run's review has got, or a capture's chart. */
export function AlbumLead({ album, ...trend }: Props): ReactNode {
  if (album.kind === 'capture') return <Trend stepId={album.id} {...trend} />;
  return <RunReview album={album} />;
}

const styles = StyleSheet.create({
  review: { padding: space.xs },
  tally: { flex: 1 },
});
