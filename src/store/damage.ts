import { create, useStore } from 'zustand';

import { type DamagedRecord, damagedRecords } from '@/lib/db/parseStored';

const useAcknowledgedCount = create(() => 0);

/** The damaged records that the user has not yet been told of. */
export function useNewlyDamaged(): DamagedRecord[] {
  return useStore(damagedRecords).slice(useAcknowledgedCount());
}

export function acknowledgeDamage(): void {
  useAcknowledgedCount.setState(damagedRecords.getState().length, true);
}
