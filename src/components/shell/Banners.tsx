import type { ReactNode } from 'react';

import { useOptionalSession } from '@/store/session';

import { SafetyNotice } from './SafetyNotice';

/** What every screen shows under its bar. */
export function Banners(): ReactNode {
  return useOptionalSession() && <SafetyNotice />;
}
