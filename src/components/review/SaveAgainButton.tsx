import type { ReactNode } from 'react';

import { countOf } from '@/lib/base/text';
import { changeReview, useReviewDrafts } from '@/store/photoReviews';

import { Button } from '../ui/Button';

/** Shows while any review could not be stored. One more try covers them all. */
export function SaveAgainButton(): ReactNode {
  const unsaved = Object.entries(useReviewDrafts()).filter(([, { isUnsaved }]) => isUnsaved);
  const [first] = unsaved;
  if (!first) return null;
  return (
    <Button
      label={`Save ${countOf(unsaved.length, 'review')} again`}
      variant="danger"
      testID="review-retry"
      onPress={() => changeReview(...first)}
    />
  );
}
