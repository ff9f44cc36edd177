/* The three ways in which a runner comes by a run: new, redone, or found unfinished. */
import { z } from 'zod';

import { hasReserve } from './journal';
import type { LiveRun } from './liveRun';
import type { Point } from '../../base/geometry/pose';
import {
  findCheckpoint,
  findRunPlan,
  type LastSeen,
  readEarlierTimes,
  readPasses,
  readRun,
  readTrail,
  readUsedPercents,
} from '../../db/runRecords';
import { findUnfinishedRun, putRunSummary } from '../../db/runs';
import type { Storage } from '../../db/storage';
import { NO_CONSENT } from '../../model/consent';
import { joinPasses, type LapResults, type RunPlan } from '../../model/run';
import { addLap } from '../history/totals';
import { firstResults, type Redo, type RunRequest } from '../plan';
import { withTimes } from '../progress/stepTimes';
import { checkpointSchema, type Ending, initialState, type Run } from '../state';

export interface LoadedRun {
  run: LiveRun;
  /** The run's clock goes on from here. */
  since: LastSeen;
  trail: readonly Point[];
  /** It was found unfinished only because its end could not be stored. */
  hasEnded?: boolean;
}

async function withHistory({ db }: Storage, { plan, state }: Run): Promise<LiveRun> {
  const earlierTimes = withTimes(new Map(), await readEarlierTimes(db, plan));
  const usualUsedPercent = Math.max(0, ...(await readUsedPercents(db, plan.missionId)));
  return { plan, state, earlierTimes, times: earlierTimes, usualUsedPercent };
}

export async function createRun(
  storage: Storage,
  profileId: string,
  request: RunRequest,
  mapId: string | null,
): Promise<LoadedRun> {
  const { missionId, mission, home = null, isUnattended = false, consent = NO_CONSENT } = request;
  const results = firstResults(request);
  const isWhole = request.scope.kind === 'fromStep' && !results.includes(null);
  const at = storage.clock.now();
  const plan: RunPlan = {
    id: storage.newId(),
    profileId,
    missionId,
    mission,
    scope: isWhole ? { kind: 'whole' } : request.scope,
    startedAt: at,
    home,
    isUnattended,
    mapId,
  };
  const state = { ...initialState(plan, results, at), consent };
  return { run: await withHistory(storage, { plan, state }), since: { at, wallAt: at }, trail: [] };
}

/** Null where the run has been deleted. */
export async function createRedo(
  storage: Storage,
  { mission, home = null, consent = NO_CONSENT }: RunRequest,
  { runId, lap, results }: Redo,
): Promise<LoadedRun | null> {
  const { db, clock } = storage;
  const record = await readRun(db, runId);
  if (!record) return null;
  const { summary, laps, timeline } = record;
  const plan = {
    ...record.plan,
    mission: { ...mission, usesHome: home !== null },
    home: home ?? record.plan.home,
    isUnattended: false,
  };
  const wallAt = clock.now();
  const at = Math.max(wallAt, summary.endedAt ?? wallAt);
  const fresh = initialState(plan, results, at);
  const state = {
    ...fresh,
    consent,
    earlierEnding: {
      status: summary.status,
      code: summary.endCode,
      message: summary.endMessage,
    } as Ending,
    pass: summary.passes + 1,
    earlierPassesMs: summary.durationMs,
    lap,
    earlierResults: laps[lap - 1] ?? null,
    otherLaps: laps
      .filter((_, index) => index !== lap - 1)
      .reduce((sum, other) => addLap(sum, plan, other), fresh.otherLaps),
    entryCount: timeline.reduce((count, { position }) => Math.max(count, position + 1), 0),
  };
  const run = await withHistory(storage, { plan, state });
  return { run, since: { at, wallAt }, trail: await readTrail(db, runId, lap) };
}

const storedCheckpointSchema = checkpointSchema.extend({ heldReserve: z.boolean().default(false) });

/** One that is too damaged to go on is ended, so that it can be looked at and deleted. */
export async function restoreRun(storage: Storage, profileId: string): Promise<LoadedRun | null> {
  const { db } = storage;
  const summary = await findUnfinishedRun(db, profileId);
  if (!summary) return null;
  const plan = await findRunPlan(db, summary.id);
  const checkpoint = await findCheckpoint(db, summary.id, storedCheckpointSchema);
  const lap = checkpoint?.state.lap ?? 1;
  const [passes = []] = plan ? await readPasses(db, plan, { first: lap, last: lap }) : [];
  const results = passes.pop();
  if (!plan || !checkpoint || !results || results[checkpoint.state.index] === null) {
    const endedAt = summary.startedAt + summary.durationMs;
    const ending = { status: 'aborted', endCode: 'damaged', endedAt } as const;
    await db.write(['runs'], (sql) => putRunSummary(sql, { ...summary, ...ending }));
    return null;
  }
  const { state: stored, ...since } = checkpoint;
  const { heldReserve, ...state } = stored;
  const hasEnded = heldReserve && !(await hasReserve(storage, profileId));
  const earlierResults = passes.reduce<LapResults | null>(joinPasses, null);
  const trail = await readTrail(db, plan.id, lap);
  const run = await withHistory(storage, { plan, state: { ...state, results, earlierResults } });
  return { run, since, trail, hasEnded };
}
