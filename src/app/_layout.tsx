import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';

/** No swipe-back: the stick lies at the left edge. */
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack screenOptions={SCREEN_OPTIONS} />
    </AppShell>
  );
}
