import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function ScheduleRoute(): ReactNode {
  const { missionId = '' } = useLocalSearchParams<{ missionId?: string }>();
  return (
    <NeedsRobot>
      <ScheduleScreen missionId={missionId} />
    </NeedsRobot>
  );
}
