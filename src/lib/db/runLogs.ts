import type { Database, SqlReader } from './database';
import { putRunSummary } from './runs';
import type { RunEvent } from '../mission/events';
import { replayHistory, type RunHistory } from '../mission/history/history';
import { summaryOf } from '../mission/history/summary';
import type { RunPlan } from '../mission/plan';
import { type StepTime, type StepTimes, withTimes } from '../mission/progress/stepTimes';
import type { Run } from '../mission/state';

const EVENTS_PER_PAGE = 1000;
const RUNS_THAT_SET_THE_USUAL = 10;

export interface LogAddition {
  /** As it stands after the last of these events. */
  run: Run;
  /** How many events come before these. At 0 the run itself is stored too. */
  position: number;
  events: readonly RunEvent[];
  times: readonly StepTime[];
}

/** Safe to repeat, since a write that reports failure may have been committed all the same. */
export function appendToRun(db: Database, addition: LogAddition): Promise<void> {
  const { run, position, events, times } = addition;
  const runId = run.plan.id;
  return db.write(['runs'], async (sql) => {
    await putRunSummary(sql, summaryOf(run));
    if (position === 0) {
      const plan = JSON.stringify(run.plan);
      await sql.run('INSERT OR REPLACE INTO run_plans VALUES (?, ?)', [runId, plan]);
    }
    for (const [offset, event] of events.entries()) {
      const row = [runId, position + offset, JSON.stringify(event)];
      await sql.run('INSERT OR REPLACE INTO run_events VALUES (?, ?, ?)', row);
    }
    for (const time of times) {
      const row = [runId, time.stepId, JSON.stringify(time)];
      await sql.run('INSERT OR REPLACE INTO run_step_times VALUES (?, ?, ?)', row);
    }
  });
}

export async function findRunPlan(sql: SqlReader, runId: string): Promise<RunPlan | null> {
  const query = 'SELECT plan FROM run_plans WHERE run_id = ?';
  const [row] = await sql.all<{ plan: string }>(query, [runId]);
  return row ? (JSON.parse(row.plan) as RunPlan) : null;
}

/** In order, and a page at a time, so that a long loop is never in memory as a whole. */
export async function forEachRunEvent(
  sql: SqlReader,
  runId: string,
  visit: (event: RunEvent) => void,
): Promise<void> {
  for (let position = 0; ; position += EVENTS_PER_PAGE) {
    const rows = await sql.all<{ event: string }>(
      'SELECT event FROM run_events WHERE run_id = ? AND position >= ? ORDER BY position LIMIT ?',
      [runId, position, EVENTS_PER_PAGE],
    );
    for (const row of rows) visit(JSON.parse(row.event) as RunEvent);
    if (rows.length < EVENTS_PER_PAGE) return;
  }
}

export async function readRunHistory(sql: SqlReader, runId: string): Promise<RunHistory | null> {
  const plan = await findRunPlan(sql, runId);
  if (!plan) return null;
  const events: RunEvent[] = [];
  await forEachRunEvent(sql, runId, (event) => events.push(event));
  return replayHistory(plan, events);
}

/** From the runs of the same mission that came before this one. */
export async function readEarlierTimes(sql: SqlReader, plan: RunPlan): Promise<StepTimes> {
  const rows = await sql.all<{ time: string }>(
    `SELECT time FROM run_step_times JOIN (
       SELECT id, started_at FROM runs
       WHERE mission_id = ? AND started_at <= ? AND id <> ? AND scope <> 'oneStep'
       ORDER BY started_at DESC LIMIT ?
     ) ON id = run_id ORDER BY started_at`,
    [plan.missionId, plan.startedAt, plan.id, RUNS_THAT_SET_THE_USUAL],
  );
  return withTimes(
    new Map(),
    rows.map((row) => JSON.parse(row.time) as StepTime),
  );
}
