import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PhotoScreen } from '@/components/gallery/viewer/PhotoScreen';

export default function PhotoRoute(): ReactNode {
  const { id = '', along } = useLocalSearchParams<{ id?: string; along?: 'capture' }>();
  return <PhotoScreen id={id} isAlongCapture={along === 'capture'} />;
}
