import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from '@/components/shell/AppShell';
import { NeedsRobot } from '@/components/shell/NeedsRobot';

/** No swipe-back: the stick lies at the left edge. */
const SCREEN_OPTIONS = { headerShown: false, animation: 'none', gestureEnabled: false } as const;

const ROUTES_WITHOUT_ROBOT = ['index', 'profile', '+not-found'];

export default function RootLayout(): ReactNode {
  return (
    <AppShell>
      <Stack
        screenOptions={SCREEN_OPTIONS}
        screenLayout={({ route, children }) =>
          ROUTES_WITHOUT_ROBOT.includes(route.name) ? children : <NeedsRobot>{children}</NeedsRobot>
        }
      />
    </AppShell>
  );
}
