/* Runs as lists show them. The rest of each is in runRecords.ts. */
import type { SqlReader, SqlValue, SqlWriter } from './database';
import { parseRows } from './parseStored';
import { type RunSummary, runSummarySchema } from '../model/runSummary';

const COLUMNS: Record<keyof RunSummary, string> = {
  id: 'id',
  profileId: 'profile_id',
  missionId: 'mission_id',
  missionName: 'mission_name',
  scope: 'scope',
  status: 'status',
  startedAt: 'started_at',
  endedAt: 'ended_at',
  durationMs: 'duration_ms',
  endCode: 'end_code',
  endMessage: 'end_message',
  lap: 'lap',
  passes: 'passes',
  currentStep: 'current_step',
  waypointCount: 'waypoint_count',
  waypointsReached: 'waypoints_reached',
  waypointsMissed: 'waypoints_missed',
  stepsNotDone: 'steps_not_done',
  stepsAway: 'steps_away',
};
const FIELDS = Object.keys(COLUMNS) as (keyof RunSummary)[];

const SELECT = `SELECT ${FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join(', ')} FROM runs`;
const NEWEST_FIRST = 'ORDER BY started_at DESC, rowid DESC';
const UPSERT = `
  INSERT INTO runs (${Object.values(COLUMNS).join(', ')}) VALUES (${FIELDS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${Object.values(COLUMNS)
    .slice(1)
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}`;

export function putRunSummary(sql: SqlWriter, summary: RunSummary): Promise<void> {
  return sql.run(
    UPSERT,
    FIELDS.map((field) => summary[field]),
  );
}

async function selectRuns(
  sql: SqlReader,
  condition: string,
  value: SqlValue,
  limit: number,
): Promise<RunSummary[]> {
  const query = `${SELECT} WHERE ${condition} ${NEWEST_FIRST} LIMIT ?`;
  return parseRows('run', runSummarySchema, await sql.all(query, [value, limit]));
}

async function newestWhere(
  sql: SqlReader,
  condition: string,
  value: SqlValue,
): Promise<RunSummary | null> {
  return (await selectRuns(sql, condition, value, 1))[0] ?? null;
}

export function findRunSummary(sql: SqlReader, id: string): Promise<RunSummary | null> {
  return newestWhere(sql, 'id = ?', id);
}

export function findUnfinishedRun(sql: SqlReader, profileId: string): Promise<RunSummary | null> {
  return newestWhere(sql, 'profile_id = ? AND ended_at IS NULL', profileId);
}

/** A test of one step is not a result of the mission. */
export function findLastRun(sql: SqlReader, missionId: string): Promise<RunSummary | null> {
  return newestWhere(sql, "mission_id = ? AND scope <> 'oneStep'", missionId);
}

/** The newest first, of one mission or of a whole profile. */
export function listRuns(
  sql: SqlReader,
  of: { missionId: string } | { profileId: string },
  limit: number,
): Promise<RunSummary[]> {
  const [column, id] =
    'missionId' in of ? ['mission_id', of.missionId] : ['profile_id', of.profileId];
  return selectRuns(sql, `${column} = ?`, id, limit);
}
