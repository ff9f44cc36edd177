import type { UseQueryResult } from '@tanstack/react-query';

import { listReadings } from '@/lib/db/readings';
import type { CapturedImage } from '@/lib/model/photo';
import type { Reading } from '@/lib/model/reading';
import { findMisreadDial } from '@/lib/readings/corrections';
import { listToReview, type Review, readLapReview, type ToReview } from '@/lib/readings/lapReview';
import type { Observation } from '@/lib/readings/observations';

import { useSession } from './session';
import { storage, useStored } from './stored';

export function useLapReview(runId: string, lap: number): UseQueryResult<Review | null> {
  return useStored(['photos', 'runs', 'missions'], ['lapReview', runId, lap], (db) =>
    readLapReview(db, runId, lap),
  );
}

export function useToReview(of: ToReview): UseQueryResult<Observation[]> {
  return useStored(['photos', 'runs', 'missions'], ['toReview', of], (db) => listToReview(db, of));
}

export function misreadDialOf(corrected: CapturedImage): ReturnType<typeof findMisreadDial> {
  return findMisreadDial(storage().db, corrected);
}

export function useReadings(stepId: string): UseQueryResult<Reading[]> {
  const { id } = useSession().profile;
  return useStored(['photos'], ['readings', id, stepId], (db) => listReadings(db, id, stepId));
}
