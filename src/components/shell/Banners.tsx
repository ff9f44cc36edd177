import type { ReactNode } from 'react';

import { useOptionalSession } from '@/store/session';

import { SafetyNotice } from './SafetyNotice';
import { RunBanner } from '../run/RunBanner';

/** What every screen shows under its bar. */
export function Banners(): ReactNode {
  return (
    useOptionalSession() && (
      <>
        <RunBanner />
        <SafetyNotice />
      </>
    )
  );
}
