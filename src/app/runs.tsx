import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunsScreen } from '@/components/run/RunsScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function RunsRoute(): ReactNode {
  const { missionId } = useLocalSearchParams<{ missionId?: string }>();
  return (
    <NeedsRobot>
      <RunsScreen missionId={missionId} />
    </NeedsRobot>
  );
}
