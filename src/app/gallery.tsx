import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GalleryScreen } from '@/components/gallery/GalleryScreen';
import type { Album } from '@/lib/model/album';

type Params = { runId?: string; stepId?: string; album?: 'manual' };

function albumOf({ runId, stepId, album }: Params): Album | undefined {
  if (runId) return { kind: 'run', id: runId };
  if (stepId) return { kind: 'capture', id: stepId };
  return album === 'manual' ? { kind: album } : undefined;
}

export default function GalleryRoute(): ReactNode {
  const params = useLocalSearchParams<Params>();
  return <GalleryScreen asked={albumOf(params)} />;
}
