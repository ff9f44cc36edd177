import { create } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { logError } from '@/lib/base/diagnostics';
import { keyValues } from '@/platform/keyValues';
import type { Scheme } from '@/theme';

interface Preferences {
  scheme: Scheme;
  lastProfileId: string | null;
  isDrivingSlowly: boolean;
  /** It bears on holonomic robots alone. */
  isStrafing: boolean;
  /** The origin yaw whose notice has been read. */
  dismissedYawDegrees: number | null;
}

/** Nothing awaits these writes, so on a full disk one would count as an uncaught error. */
const bestEffort: StateStorage = {
  getItem: (key) => keyValues.getItem(key),
  removeItem: (key) => keyValues.removeItem(key),
  setItem: (key, value) =>
    keyValues
      .setItem(key, value)
      .catch((error: unknown) => logError('storage', 'keep the preferences', error)),
};

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      scheme: 'light',
      lastProfileId: null,
      isDrivingSlowly: false,
      isStrafing: false,
      dismissedYawDegrees: null,
    }),
    { name: 'preferences', storage: createJSONStorage(() => bestEffort), skipHydration: true },
  ),
);
