import type { ReactNode } from 'react';

import { MissionsScreen } from '@/components/missions/list/MissionsScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function MissionsRoute(): ReactNode {
  return (
    <NeedsRobot>
      <MissionsScreen />
    </NeedsRobot>
  );
}
