import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  type NeedsAttention,
  readFindings,
  readNeedsAttention,
} from '@/lib/mission/findings/needsAttention';
import type { Finding } from '@/lib/model/finding';

import { useSession } from './session';
import { useStored } from './stored';

/** Leaves the thread to the screen between two parts of a long history. */
const BETWEEN_LOOKS_MS = 100;

/** Whether dealt with or not. None without a run. */
export function useFindings(runId: string | undefined): UseQueryResult<Finding[]> {
  return useStored(['runs', 'photos'], ['findings', runId], async (db) =>
    runId === undefined ? [] : readFindings(db, runId),
  );
}

/** It lists the first `limit`, and counts them all. */
export function useNeedsAttention(limit: number): UseQueryResult<NeedsAttention> {
  const { storage, profile } = useSession();
  const query = useStored(
    ['runs', 'photos', 'findings'],
    ['needsAttention', profile.id, limit],
    () => readNeedsAttention(storage, profile.id, limit),
    { keepsLast: true },
  );
  const { data, isFetching, isError, refetch } = query;
  const isMoreLeft = data?.isComplete === false && !isFetching && !isError;
  useEffect(() => {
    if (isMoreLeft) return storage.clock.after(BETWEEN_LOOKS_MS, () => void refetch());
  }, [isMoreLeft, storage, refetch]);
  return query;
}
