/* Every finding that nobody has dealt with, across a robot's runs. */
import { findingsOf, mostUrgentFirst } from './findingsOf';
import { groupBy } from '../../base/groupBy';
import { createPacer } from '../../base/time/slices';
import type { SqlReader, SqlWriter } from '../../db/database';
import {
  cacheFindings,
  countOpenFindings,
  findCachedFindings,
  listRunsWithOpenFindings,
  listUnjudgedRunIds,
  openAmong,
  setDealtWith,
} from '../../db/findings';
import { listRunPhotos } from '../../db/photos';
import { findRunPlan, readLaps } from '../../db/runRecords';
import { findRunSummary } from '../../db/runs';
import type { Storage } from '../../db/storage';
import type { Finding } from '../../model/finding';

/** A long history that is new to this device is worked through a part at a time. */
const RUNS_PER_LOOK = 100;
const MOST_MS_PER_WRITE = 20;

/** Whether dealt with or not. None where the run has been deleted, or its plan is damaged. */
export async function readFindings(sql: SqlReader, runId: string): Promise<Finding[]> {
  const cached = await findCachedFindings(sql, runId);
  if (cached) return cached;
  const [summary, plan] = [await findRunSummary(sql, runId), await findRunPlan(sql, runId)];
  if (!summary || !plan) return [];
  const laps = await readLaps(sql, plan, { first: 1, last: summary.lap });
  return findingsOf({ plan, summary, laps }, await listRunPhotos(sql, runId));
}

/** Each run's work is within one transaction, so no change can come between a read and its write. */
async function forEachRun(
  { db, clock }: Storage,
  runIds: readonly string[],
  work: (sql: SqlWriter, runId: string) => Promise<void>,
): Promise<void> {
  const pace = createPacer(clock);
  const left = [...runIds].reverse();
  while (left.length > 0) {
    await db.write([], async (sql) => {
      const startMs = clock.uptimeMs();
      do await work(sql, left.pop()!);
      while (left.length > 0 && clock.uptimeMs() - startMs < MOST_MS_PER_WRITE);
    });
    await pace();
  }
}

export interface OpenFinding {
  finding: Finding;
  missionName: string;
}

export interface NeedsAttention {
  /** The newest run's first. */
  listed: OpenFinding[];
  count: number;
  /** False while older runs are still to be looked through: ask again for more. */
  isComplete: boolean;
}

export async function readNeedsAttention(
  storage: Storage,
  profileId: string,
  limit: number,
): Promise<NeedsAttention> {
  const { db, clock } = storage;
  const unjudged = await listUnjudgedRunIds(db, profileId, RUNS_PER_LOOK + 1);
  await forEachRun(storage, unjudged.slice(0, RUNS_PER_LOOK), async (sql, runId) =>
    cacheFindings(sql, runId, await readFindings(sql, runId)),
  );
  const pace = createPacer(clock);
  const listed: OpenFinding[] = [];
  for (const { runId, missionName } of await listRunsWithOpenFindings(db, profileId, limit)) {
    const open = await openAmong(db, runId, await readFindings(db, runId));
    for (const finding of mostUrgentFirst(open)) listed.push({ finding, missionName });
    if (listed.length >= limit) break;
    await pace();
  }
  return {
    listed: listed.slice(0, limit),
    count: await countOpenFindings(db, profileId),
    isComplete: unjudged.length <= RUNS_PER_LOOK,
  };
}

/** Gives the way to undo it. */
export async function dealWith(
  storage: Storage,
  findings: readonly Finding[],
): Promise<() => Promise<void>> {
  const byRun = groupBy(findings, ({ runId }) => runId);
  const idsIn = (runId: string): string[] => byRun.get(runId)?.map(({ id }) => id) ?? [];
  async function set(isDealtWith: boolean): Promise<void> {
    await forEachRun(storage, [...byRun.keys()], (sql, runId) =>
      setDealtWith(sql, runId, idsIn(runId), isDealtWith),
    );
    // Screens read again once, and not after each part.
    await storage.db.write(['findings'], async () => undefined);
  }
  await set(true);
  return () => set(false);
}
