/* Runs as lists show them. The rest of each is in runRecords.ts. */
import { putRow, type SqlReader, type SqlValue, type SqlWriter } from './database';
import { jsonColumn, parseRows } from './parseStored';
import { type RunSummary, runSummarySchema } from '../model/runSummary';

const COLUMNS: Record<Exclude<keyof RunSummary, 'id'>, string> = {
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
  notHome: 'not_home',
  lap: 'lap',
  passes: 'passes',
  currentStep: 'current_step',
  waypointCount: 'waypoint_count',
  waypointsReached: 'waypoints_reached',
  waypointsMissed: 'waypoints_missed',
  stepsNotDone: 'steps_not_done',
  stepsAway: 'steps_away',
};
const FIELDS = Object.keys(COLUMNS) as (keyof typeof COLUMNS)[];

const SELECT = `SELECT id, ${FIELDS.map((field) => `${COLUMNS[field]} AS ${field}`).join(', ')} FROM runs`;

const rowSchema = runSummarySchema.extend({
  notHome: jsonColumn(runSummarySchema.shape.notHome),
});

export function putRunSummary(sql: SqlWriter, summary: RunSummary): Promise<void> {
  const row = { ...summary, notHome: summary.notHome && JSON.stringify(summary.notHome) };
  const values = Object.fromEntries(FIELDS.map((field) => [COLUMNS[field], row[field]]));
  return putRow(sql, 'runs', { id: summary.id }, values);
}

async function selectRuns(
  sql: SqlReader,
  condition: string,
  value: SqlValue,
  limit: number,
): Promise<RunSummary[]> {
  const query = `${SELECT} WHERE ${condition} ORDER BY started_at DESC, rowid DESC LIMIT ?`;
  return parseRows('run', rowSchema, await sql.all(query, [value, limit]));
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
