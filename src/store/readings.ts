import type { UseQueryResult } from '@tanstack/react-query';

import { listReadings } from '@/lib/db/readings';
import type { Reading } from '@/lib/model/reading';
import { type Review, readLapReview } from '@/lib/readings/lapReview';

import { useSession } from './session';
import { useStored } from './stored';

export function useLapReview(runId: string, lap: number): UseQueryResult<Review | null> {
  return useStored(['photos', 'runs', 'missions'], ['lapReview', runId, lap], (db) =>
    readLapReview(db, runId, lap),
  );
}

export function useReadings(stepId: string): UseQueryResult<Reading[]> {
  const { id } = useSession().profile;
  return useStored(['photos'], ['readings', id, stepId], (db) => listReadings(db, id, stepId));
}
