/* What is stored of runs. The one in progress is in run.ts. */
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Point } from '@/lib/base/geometry/pose';
import { listLapPhotos } from '@/lib/db/photos';
import { readEarlierTimes, readRun, readTrail, type RunRecord } from '@/lib/db/runRecords';
import { findLastRun, listRuns } from '@/lib/db/runs';
import { withLatest } from '@/lib/mission/history/totals';
import { type UsualTimes, usualTimes, withTimes } from '@/lib/mission/progress/stepTimes';
import type { RedoPlan } from '@/lib/mission/redo';
import type { CapturedImage } from '@/lib/model/photo';
import type { RunSummary } from '@/lib/model/runSummary';
import { readRedo } from '@/lib/session/runAgain';

import { useSession } from './session';
import { useStored } from './stored';
import { usePaged } from './usePaged';

export type { RunRecord };

export interface PastRun {
  record: RunRecord;
  usualTimes: UsualTimes;
}

/** The end of the latest run may not be stored yet, so that is taken from the runner. */
export function usePastRun(id: string): { query: UseQueryResult<unknown>; run: PastRun | null } {
  const { runner, profile } = useSession();
  const latest = useStore(runner.run, (run) => (run?.plan.id === id ? run : null));
  const query = useStored(['runs'], ['pastRun', id], async (db): Promise<PastRun | null> => {
    const record = await readRun(db, id);
    if (record?.plan.profileId !== profile.id) return null;
    const times = withTimes(new Map(), await readEarlierTimes(db, record.plan));
    return { record, usualTimes: usualTimes(times, record.plan) };
  });
  const { data = null } = query;
  const run = useMemo(
    () => (data && latest ? { ...data, record: withLatest(data.record, latest) } : data),
    [data, latest],
  );
  return { query, run };
}

export function useLastRun(missionId: string): UseQueryResult<RunSummary | null> {
  return useStored(['runs'], ['lastRun', missionId], (db) => findLastRun(db, missionId));
}

/** One mission's runs, or without a mission all of this robot's. */
export function useRunList(missionId?: string): ReturnType<typeof usePaged<RunSummary>> {
  const profileId = useSession().profile.id;
  const of = missionId === undefined ? { profileId } : { missionId };
  return usePaged(['runs'], ['runList', of], (db, limit) => listRuns(db, of, limit));
}

export function useLapPhotos(runId: string, lap: number): UseQueryResult<CapturedImage[]> {
  return useStored(['photos'], ['lapPhotos', runId, lap], (db) => listLapPhotos(db, runId, lap));
}

export function useStoredTrail(runId: string, lap: number): readonly Point[] {
  return useStored(['runs'], ['trail', runId, lap], (db) => readTrail(db, runId, lap)).data ?? [];
}

/** With every command that it could repeat. */
export function useRedoPlan(runId: string, lap: number): RedoPlan | undefined {
  return useStored(['runs', 'photos', 'missions'], ['redo', runId, lap], (db) =>
    readRedo({ db }, { runId, lap, repeatsCommands: true }),
  ).data;
}
