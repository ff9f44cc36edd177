import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SavedMapScreen } from '@/components/mapping/SavedMapScreen';

export default function SavedMapRoute(): ReactNode {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  return <SavedMapScreen id={id} />;
}
