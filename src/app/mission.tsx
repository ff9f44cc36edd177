import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissionEditor } from '@/components/missions/editor/MissionEditor';

export default function MissionRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <MissionEditor id={id} />;
}
