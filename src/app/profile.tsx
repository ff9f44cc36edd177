import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProfileEditor } from '@/components/profiles/ProfileEditor';

export default function ProfileRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ProfileEditor id={id} />;
}
