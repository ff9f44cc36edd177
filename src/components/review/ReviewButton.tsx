import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { isReviewed } from '@/lib/model/photo';
import { reviewWords } from '@/lib/readings/lapReview';
import { isFlagged } from '@/lib/readings/observations';
import { useLapReview } from '@/store/readings';

import { reviewLap } from './openReview';
import { Button, type ButtonProps } from '../ui/Button';
import { Text } from '../ui/Text';

interface Lap {
  runId: string;
  lap: number;
}

/** Nothing where the lap has no photo to review. */
export function ReviewButton(props: Lap & Pick<ButtonProps, 'hidesLabel' | 'style'>): ReactNode {
  const { runId, lap, ...look } = props;
  const observations = useLapReview(runId, lap).data?.observations ?? [];
  if (observations.length === 0) return null;
  return (
    <Button
      {...look}
      label="Review"
      icon={ClipboardCheck}
      variant={observations.every(({ photo }) => isReviewed(photo)) ? 'secondary' : 'primary'}
      testID="review-start"
      onPress={() => reviewLap(runId, lap)}
    />
  );
}

/** "38 reviewed, 1 flagged, 1 missing". */
export function ReviewTally({ runId, lap, namesLap }: Lap & { namesLap?: boolean }): ReactNode {
  const { data: review } = useLapReview(runId, lap);
  const words = review && reviewWords(review);
  if (!words) return null;
  const needsALook = review.missingCount > 0 || review.observations.some(isFlagged);
  return (
    <Text variant="strong" tone={needsALook ? 'warning' : 'second'} testID="review-tally">
      {namesLap ? `Lap ${lap}: ${words}` : words}
    </Text>
  );
}
