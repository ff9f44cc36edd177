import { useEffect } from 'react';
import { useStore } from 'zustand';

import { createLive } from '@/lib/base/live';
import { type Catalog, UNKNOWN_CATALOG } from '@/lib/robot/discovery/catalog';
import { useOptionalSession } from '@/store/session';

const NOT_IN_USE = createLive(UNKNOWN_CATALOG);

/** What this profile's robot offers. It is known only while that robot is in use and connected. */
export function useCatalog(profileId: string): Catalog {
  const session = useOptionalSession();
  const discovery = session?.profile.id === profileId ? session.robot.discovery : null;
  useEffect(() => void discovery?.refresh(), [discovery]);
  return useStore(discovery?.catalog ?? NOT_IN_USE);
}
