import type { ReactNode } from 'react';

import { MappingScreen } from '@/components/mapping/MappingScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function MappingRoute(): ReactNode {
  return (
    <NeedsRobot>
      <MappingScreen />
    </NeedsRobot>
  );
}
