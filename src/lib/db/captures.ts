import { listValues, type SqlReader } from './database';
import { findMission } from './missions';
import { findRunPlan } from './runRecords';
import { type Capture, capturesOf } from '../model/capture';
import type { MissionContent } from '../model/mission';
import type { PhotoFiling } from '../model/photo';

type Filed = Pick<PhotoFiling, 'missionId' | 'runId' | 'stepId'>;

/**
 * Finds a photo's capture in the saved mission. One that is no longer there, or whose mission is
 * damaged, is found in the photo's run. A finder reads each once, so make a new one for each query.
 */
export function createCaptureFinder(sql: SqlReader): (photo: Filed) => Promise<Capture | null> {
  const known = new Map<string, Capture>();
  const readIds = new Set<string>();

  async function learn(
    id: string | null,
    read: (id: string) => Promise<MissionContent | null | undefined>,
  ): Promise<void> {
    if (id === null || readIds.has(id)) return;
    readIds.add(id);
    const mission = await read(id);
    for (const capture of mission ? capturesOf(mission) : []) {
      if (!known.has(capture.stepId)) known.set(capture.stepId, capture);
    }
  }

  return async ({ missionId, runId, stepId }) => {
    if (stepId === null) return null;
    await learn(missionId, (id) => findMission(sql, id).catch(() => null));
    if (!known.has(stepId)) await learn(runId, async (id) => (await findRunPlan(sql, id))?.mission);
    return known.get(stepId) ?? null;
  };
}

/** Gives a run's captures. Most runs have the steps of the one before, which are not parsed again. */
export function createRunCaptureReader(sql: SqlReader): (runId: string) => Promise<Capture[]> {
  const query = `SELECT plan -> '$.mission.steps' FROM run_plans WHERE run_id = ? AND json_valid(plan)`;
  let last: { steps: string | undefined; captures: Capture[] } = { steps: undefined, captures: [] };
  return async (runId) => {
    const [steps] = await listValues(sql, query, [runId]);
    if (steps === last.steps) return last.captures;
    const plan = await findRunPlan(sql, runId);
    last = { steps, captures: plan ? capturesOf(plan.mission) : [] };
    return last.captures;
  };
}
