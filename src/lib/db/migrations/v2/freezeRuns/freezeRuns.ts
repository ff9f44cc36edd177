/* Database 1 kept a run's events and replayed them for every look. This replays them a last time. */
import { eventSchema, planSchema } from './logShapes';
import { RunReplay } from './replayEvents';
import { logError } from '../../../../base/diagnostics';
import type { SqlConnection } from '../../../database';

function replay(plan: string, events: readonly { event: string }[]): RunReplay | null {
  try {
    const run = new RunReplay(planSchema.parse(JSON.parse(plan)));
    for (const { event } of events) run.take(eventSchema.parse(JSON.parse(event)));
    return run;
  } catch (error) {
    logError('storage', 'convert a run', error);
    return null;
  }
}

const sparse = (record: object): string =>
  JSON.stringify(record, (_, value: unknown) => (value === 0 ? 0 : value || undefined));

async function store(sql: SqlConnection, id: string, run: RunReplay): Promise<void> {
  const { state, laps, timeline } = run;
  const results = laps.flatMap((lap, lapIndex) =>
    lap.flatMap((result, step) => (result ? [[lapIndex + 1, step, sparse(result)]] : [])),
  );
  await sql.run(
    'INSERT INTO run_results SELECT ?, value ->> 0, 1, value ->> 1, value ->> 2 FROM json_each(?)',
    [id, JSON.stringify(results)],
  );
  await sql.run('INSERT INTO run_timeline SELECT ?, key, value FROM json_each(?)', [
    id,
    JSON.stringify(timeline.map(sparse)),
  ]);
  const { endMessage, endedAt, lastEventAt } = state;
  const durationMs = (endedAt ?? lastEventAt) - state.passStartedAt;
  const ending = 'UPDATE runs SET end_message = ?, duration_ms = ? WHERE id = ?';
  await sql.run(ending, [endMessage, durationMs, id]);
  if (endedAt === null) {
    const checkpoint = [id, JSON.stringify(state), lastEventAt, lastEventAt];
    await sql.run('INSERT INTO run_checkpoints VALUES (?, ?, ?, ?)', checkpoint);
  }
  await sql.run('DELETE FROM run_events WHERE run_id = ?', [id]);
}

/** A run whose log cannot be read keeps that log, its line in the list and its photos. */
export async function freezeRuns(sql: SqlConnection): Promise<void> {
  for (const { id } of await sql.all<{ id: string }>('SELECT run_id AS id FROM run_plans')) {
    const [row] = await sql.all<{ plan: string }>('SELECT plan FROM run_plans WHERE run_id = ?', [
      id,
    ]);
    const query = 'SELECT event FROM run_events WHERE run_id = ? ORDER BY position';
    const run = row && replay(row.plan, await sql.all(query, [id]));
    if (run) await store(sql, id, run);
  }
}
