import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RunScreen } from '@/components/run/RunScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function RunRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return (
    <NeedsRobot>
      <RunScreen id={id} />
    </NeedsRobot>
  );
}
