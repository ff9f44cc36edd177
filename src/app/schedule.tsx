import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

export default function ScheduleRoute(): ReactNode {
  const { missionId = '' } = useLocalSearchParams<{ missionId?: string }>();
  return <ScheduleScreen missionId={missionId} />;
}
