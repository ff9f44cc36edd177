import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunsScreen } from '@/components/run/RunsScreen';

export default function RunsRoute(): ReactNode {
  const { missionId } = useLocalSearchParams<{ missionId?: string }>();
  return <RunsScreen missionId={missionId} />;
}
