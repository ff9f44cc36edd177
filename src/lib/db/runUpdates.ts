/* Storing a run as it goes. */
import type { Database, SqlValue, SqlWriter } from './database';
import type { LastSeen } from './runRecords';
import { putRunSummary } from './runs';
import type { Point } from '../base/geometry/pose';
import type { RunLog, RunPlan } from '../model/run';
import type { RunSummary } from '../model/runSummary';

export interface RunChange extends RunLog {
  summary: RunSummary;
  /** Given at the start of each pass. */
  plan: RunPlan | null;
  /** Null once the run has ended. */
  checkpoint: object | null;
}

export interface RunUpdate {
  runId: string;
  seen: LastSeen;
  /** To be added to their laps' trails. */
  trail: readonly (Point & { lap: number })[];
  change: RunChange | null;
}

/** One statement for any number of rows, each of which gets the run's id in front. */
async function putRunRows(
  sql: SqlWriter,
  table: string,
  runId: string,
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const columns = rows[0]?.map((_, index) => `value ->> ${index}`);
  if (!columns) return;
  const statement = `INSERT OR REPLACE INTO ${table} SELECT ?, ${columns.join(', ')} FROM json_each(?)`;
  await sql.run(statement, [runId, JSON.stringify(rows)]);
}

/** Most fields of a result or an entry are empty, and come back as their schema's defaults. */
function sparse(record: object): string {
  return JSON.stringify(record, (_, value: unknown) => (value === 0 ? 0 : value || undefined));
}

export async function putRunChange(
  sql: SqlWriter,
  change: RunChange,
  seen: LastSeen,
): Promise<void> {
  const { summary, plan, checkpoint, results, timeline, times } = change;
  const put = (table: string, rows: SqlValue[][]): Promise<void> =>
    putRunRows(sql, table, summary.id, rows);
  const { stringify } = JSON;
  await putRunSummary(sql, summary);
  if (plan) await put('run_plans', [[stringify(plan)]]);
  await put(
    'run_results',
    results.map(({ lap, pass, index, result }) => [lap, pass, index, sparse(result)]),
  );
  await put(
    'run_timeline',
    timeline.map((entry) => [entry.position, sparse(entry)]),
  );
  await put(
    'run_step_times',
    times.map((time) => [time.stepId, stringify(time)]),
  );
  if (checkpoint) await put('run_checkpoints', [[stringify(checkpoint), seen.at, seen.wallAt]]);
  else await sql.run('DELETE FROM run_checkpoints WHERE run_id = ?', [summary.id]);
}

/** A write that reports failure may have been committed all the same. Repeated, it only retraces the trail. */
export function updateRun(db: Database, { runId, seen, trail, change }: RunUpdate): Promise<void> {
  return db.write(change ? ['runs'] : [], async (sql) => {
    if (change) await putRunChange(sql, change, seen);
    else {
      const statement = 'UPDATE run_checkpoints SET seen_at = ?, seen_wall_at = ? WHERE run_id = ?';
      await sql.run(statement, [seen.at, seen.wallAt, runId]);
    }
    for (const lap of new Set(trail.map((point) => point.lap))) {
      const points = trail
        .filter((point) => point.lap === lap)
        .map(({ x, y }) => `[${x.toFixed(2)},${y.toFixed(2)}]`);
      await sql.run(
        `INSERT INTO run_trails VALUES (?, ?, ?)
         ON CONFLICT DO UPDATE SET points = points || ',' || excluded.points`,
        [runId, lap, points.join(',')],
      );
    }
  });
}
