import type { ReactNode } from 'react';

import { ControlScreen } from '@/components/control/ControlScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function ControlRoute(): ReactNode {
  return (
    <NeedsRobot>
      <ControlScreen />
    </NeedsRobot>
  );
}
