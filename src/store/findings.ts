import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { logError } from '@/lib/base/diagnostics';
import { listLapPhotos } from '@/lib/db/photos';
import { lapFindings } from '@/lib/mission/findings/findingsOf';
import {
  type NeedsAttention,
  readFindings,
  readNeedsAttention,
} from '@/lib/mission/findings/needsAttention';
import type { RunOutline } from '@/lib/mission/view/runView';
import { type Finding, isAppsOwn } from '@/lib/model/finding';

import { useSession } from './session';
import { storage, useStored } from './stored';

/** Leaves the thread to the screen between two parts of a long history. */
const BETWEEN_LOOKS_MS = 100;

/** Whether dealt with or not. None without a run. */
export function useFindings(runId: string | undefined): UseQueryResult<Finding[]> {
  return useStored(['runs', 'photos'], ['findings', runId], async (db) =>
    runId === undefined ? [] : readFindings(db, runId),
  );
}

/** Of the lap on show, whose last results may not be stored yet. It never rejects. */
export async function instrumentFindingsOf({ plan, lap, results }: RunOutline): Promise<Finding[]> {
  const photos = await listLapPhotos(storage().db, plan.id, lap).catch((error: unknown) =>
    logError('storage', 'read a run’s photos', error),
  );
  const judged = { plan, lap, results, photos: photos ?? [], hasAllPhotos: false };
  return lapFindings(judged).filter(isAppsOwn);
}

/** It lists the first `limit`, and counts them all. */
export function useNeedsAttention(limit: number): UseQueryResult<NeedsAttention> {
  const { profile } = useSession();
  const query = useStored(
    ['runs', 'photos', 'findings'],
    ['needsAttention', profile.id, limit],
    () => readNeedsAttention(storage(), profile.id, limit),
    { keepsLast: true },
  );
  const { data, isFetching, isError, refetch } = query;
  const isMoreLeft = data?.isComplete === false && !isFetching && !isError;
  useEffect(() => {
    if (isMoreLeft) return storage().clock.after(BETWEEN_LOOKS_MS, () => void refetch());
  }, [isMoreLeft, refetch]);
  return query;
}
