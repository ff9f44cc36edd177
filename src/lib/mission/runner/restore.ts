import type { SqlReader } from '../../db/database';
import { findRunPlan, forEachRunEvent } from '../../db/runLogs';
import { findUnfinishedRun } from '../../db/runs';
import { advance } from '../rules/advance';
import { initialState, type Run } from '../state';

/** The profile's unfinished run, as its stored events leave it. */
export async function readUnfinishedRun(
  sql: SqlReader,
  profileId: string,
): Promise<{ run: Run; eventCount: number } | null> {
  const heading = await findUnfinishedRun(sql, profileId);
  const plan = heading && (await findRunPlan(sql, heading.id));
  if (!plan) return null;
  let state = initialState(plan);
  let eventCount = 0;
  await forEachRunEvent(sql, plan.id, (event) => {
    state = advance(plan, state, event).state;
    eventCount += 1;
  });
  return { run: { plan, state }, eventCount };
}
