import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunScreen } from '@/components/run/RunScreen';

export default function RunRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <RunScreen id={id} />;
}
