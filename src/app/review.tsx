import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ReviewScreen } from '@/components/review/ReviewScreen';

export default function ReviewRoute(): ReactNode {
  const params = useLocalSearchParams<{ runId?: string; lap?: string; photoId?: string }>();
  const { runId = '', lap = '1', photoId } = params;
  return <ReviewScreen of={photoId ? { photoId } : { runId, lap: Number(lap) || 1 }} />;
}
