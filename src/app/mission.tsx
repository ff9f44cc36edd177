import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissionEditor } from '@/components/missions/editor/MissionEditor';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function MissionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <NeedsRobot>
      <MissionEditor id={id} />
    </NeedsRobot>
  );
}
