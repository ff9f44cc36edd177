/* What can be asked for from a run's summary. Each request goes on through `checkRun`. */
import type { SqlReader } from '../db/database';
import { findMission } from '../db/missions';
import { listLapPhotos } from '../db/photos';
import { readRun } from '../db/runRecords';
import { requestAgain, type RunRequest } from '../mission/plan';
import { planRedo, type RedoPlan } from '../mission/redo';
import type { Mission } from '../model/mission';
import type { RunPlan, RunScope } from '../model/run';

async function savedMission(sql: SqlReader, { missionId }: RunPlan): Promise<Mission | null> {
  return missionId === null ? null : findMission(sql, missionId);
}

export async function readRunAgain(
  { db }: { db: SqlReader },
  plan: RunPlan,
  scope: RunScope,
): Promise<RunRequest> {
  return requestAgain(plan, await savedMission(db, plan), scope);
}

export interface RedoChoice {
  runId: string;
  lap: number;
  /** Whether a service, publish or action that was sent before may be sent again. */
  repeatsCommands: boolean;
}

export async function readRedo({ db }: { db: SqlReader }, choice: RedoChoice): Promise<RedoPlan> {
  const { runId, lap, repeatsCommands } = choice;
  const record = await readRun(db, runId);
  if (!record || record.summary.endedAt === null) return { request: null, repeats: [] };
  const photos = await listLapPhotos(db, runId, lap);
  const saved = await savedMission(db, record.plan);
  return planRedo({ record, lap, photos, saved }, repeatsCommands);
}
