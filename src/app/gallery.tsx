import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GalleryScreen } from '@/components/gallery/GalleryScreen';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

export default function GalleryRoute(): ReactNode {
  const { runId, waypointId } = useLocalSearchParams<{ runId?: string; waypointId?: string }>();
  const id = runId ?? waypointId;
  return (
    <NeedsRobot>
      <GalleryScreen asked={id ? { kind: runId ? 'run' : 'waypoint', id } : undefined} />
    </NeedsRobot>
  );
}
