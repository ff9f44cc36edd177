import type { ReactNode } from 'react';

import { CameraScreen } from '@/components/camera/CameraScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function CameraRoute(): ReactNode {
  return (
    <NeedsRobot>
      <CameraScreen />
    </NeedsRobot>
  );
}
