/* Every finding that nobody has dealt with, across a robot's runs. */
import { findingsOf, mostUrgentFirst } from './findingsOf';
import { createPacer } from '../../base/time/slices';
import type { SqlReader } from '../../db/database';
import {
  countOpenFindings,
  listDealtIds,
  listRunsWithFindings,
  listUnjudgedRunIds,
  markDealtWith,
  putOpenFindings,
  readOpenFindings,
  reopenFindings,
} from '../../db/findings';
import { listRunPhotos } from '../../db/photos';
import { findRunPlan, readLaps } from '../../db/runRecords';
import { findRunSummary } from '../../db/runs';
import type { Storage } from '../../db/storage';
import type { Finding } from '../../model/finding';

/** A long history that is new to this device is worked through a part at a time. */
const RUNS_PER_LOOK = 100;
const MOST_MS_PER_WRITE = 20;

/** None where the run has been deleted, or its plan is damaged. */
export async function readFindings(sql: SqlReader, runId: string): Promise<Finding[]> {
  const [summary, plan] = [await findRunSummary(sql, runId), await findRunPlan(sql, runId)];
  if (!summary || !plan) return [];
  const laps = await readLaps(sql, plan, { first: 1, last: summary.lap });
  return findingsOf({ plan, summary, laps }, await listRunPhotos(sql, runId));
}

/** Each run is read and noted in one transaction, so no change can come between. */
async function judgeRuns({ db, clock }: Storage, runIds: readonly string[]): Promise<void> {
  const pace = createPacer(clock);
  const left = [...runIds];
  while (left.length > 0) {
    await db.write([], async (sql) => {
      const startMs = clock.uptimeMs();
      do {
        const runId = left.shift()!;
        const dealtIds = await listDealtIds(sql, runId);
        const open = (await readFindings(sql, runId)).filter(({ id }) => !dealtIds.has(id));
        await putOpenFindings(sql, runId, mostUrgentFirst(open));
      } while (left.length > 0 && clock.uptimeMs() - startMs < MOST_MS_PER_WRITE);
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
  await judgeRuns(storage, unjudged.slice(0, RUNS_PER_LOOK));
  const pace = createPacer(clock);
  const listed: OpenFinding[] = [];
  for (const { runId, missionName } of await listRunsWithFindings(db, profileId, limit)) {
    for (const finding of await readOpenFindings(db, runId)) listed.push({ finding, missionName });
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
  { db }: Storage,
  findings: readonly Finding[],
): Promise<() => Promise<void>> {
  const ids = findings.map(({ id }) => id);
  await markDealtWith(db, findings);
  return () => reopenFindings(db, ids);
}
