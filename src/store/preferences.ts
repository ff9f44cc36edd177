import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { newId } from '@/platform/ids';
import { keyValues } from '@/platform/keyValues';
import type { Scheme } from '@/theme';

interface Preferences {
  scheme: Scheme;
  lastProfileId: string | null;
  isDrivingSlowly: boolean;
  /** The origin yaw whose notice has been read. */
  dismissedYawDegrees: number | null;
  /** Names this install's heartbeat topic. */
  installId: string;
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      scheme: 'light',
      lastProfileId: null,
      isDrivingSlowly: false,
      dismissedYawDegrees: null,
      installId: newId(),
    }),
    { name: 'preferences', storage: createJSONStorage(() => keyValues), skipHydration: true },
  ),
);
