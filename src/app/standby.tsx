import type { ReactNode } from 'react';

import { StandbyScreen } from '@/components/schedule/StandbyScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function StandbyRoute(): ReactNode {
  return (
    <NeedsRobot>
      <StandbyScreen />
    </NeedsRobot>
  );
}
