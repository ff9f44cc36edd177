/* Runs as lists show them. Their events are in runLogs.ts. */
import type { SqlReader, SqlValue, SqlWriter } from './database';
import type { RunSummary } from '../mission/history/summary';

const COLUMNS: Record<keyof RunSummary, string> = {
  id: 'id',
  profileId: 'profile_id',
  missionId: 'mission_id',
  missionName: 'mission_name',
  scope: 'scope',
  status: 'status',
  startedAt: 'started_at',
  endedAt: 'ended_at',
  lap: 'lap',
  currentStep: 'current_step',
  waypointCount: 'waypoint_count',
  waypointsReached: 'waypoints_reached',
  waypointsMissed: 'waypoints_missed',
  stepsNotDone: 'steps_not_done',
};
const FIELDS = Object.keys(COLUMNS) as (keyof RunSummary)[];

const SELECT = `SELECT ${FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join(', ')} FROM runs`;
const NEWEST_FIRST = 'ORDER BY started_at DESC, rowid DESC';
const UPSERT = `
  INSERT INTO runs (${Object.values(COLUMNS).join(', ')}) VALUES (${FIELDS.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET
    status = excluded.status, ended_at = excluded.ended_at, lap = excluded.lap,
    current_step = excluded.current_step, waypoint_count = excluded.waypoint_count,
    waypoints_reached = excluded.waypoints_reached, waypoints_missed = excluded.waypoints_missed,
    steps_not_done = excluded.steps_not_done`;

export function putRunSummary(sql: SqlWriter, heading: RunSummary): Promise<void> {
  return sql.run(
    UPSERT,
    FIELDS.map((field) => heading[field]),
  );
}

async function newestWhere(
  sql: SqlReader,
  condition: string,
  value: SqlValue,
): Promise<RunSummary | null> {
  const query = `${SELECT} WHERE ${condition} ${NEWEST_FIRST} LIMIT 1`;
  return (await sql.all<RunSummary>(query, [value]))[0] ?? null;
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
  return sql.all(`${SELECT} WHERE ${column} = ? ${NEWEST_FIRST} LIMIT ?`, [id, limit]);
}
