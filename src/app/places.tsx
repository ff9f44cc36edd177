import type { ReactNode } from 'react';

import { MovePlacesScreen } from '@/components/bookmarks/MovePlacesScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function PlacesRoute(): ReactNode {
  return (
    <NeedsRobot>
      <MovePlacesScreen />
    </NeedsRobot>
  );
}
