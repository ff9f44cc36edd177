import type { ReactNode } from 'react';

import { useOptionalSession } from '@/store/session';

import { SafetyNotice } from './SafetyNotice';
import { RunBanner } from '../run/RunBanner';
import { useRoom } from '../ui/useRoom';

/** What every screen shows under its bar. */
export function Banners(): ReactNode {
  const { isCramped } = useRoom();
  return (
    useOptionalSession() && (
      <>
        {!isCramped && <RunBanner />}
        <SafetyNotice />
      </>
    )
  );
}
