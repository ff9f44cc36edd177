/* What has been dealt with, and this device's cache of each run's findings. */
import { IN_LIST, listValues, type SqlReader, type SqlWriter } from './database';
import type { Finding } from '../model/finding';

/** A sample was never driven, and a test of one step was watched. */
const COUNTED_RUNS = `profile_id = ? AND ended_at IS NOT NULL AND scope NOT IN ('sample', 'oneStep')`;
const WITH_OPEN = `run_findings INDEXED BY runs_with_open_findings CROSS JOIN runs ON id = run_id
  WHERE open_count > 0 AND ${COUNTED_RUNS}`;

/** The newest first. */
export function listUnjudgedRunIds(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<string[]> {
  const query = `SELECT id FROM runs WHERE ${COUNTED_RUNS}
    AND id NOT IN (SELECT run_id FROM run_findings) ORDER BY started_at DESC LIMIT ?`;
  return listValues(sql, query, [profileId, limit]);
}

/** Null where the run has changed since it was last judged. */
export async function findCachedFindings(sql: SqlReader, runId: string): Promise<Finding[] | null> {
  const query = 'SELECT findings FROM run_findings WHERE run_id = ?';
  const [json = 'null'] = await listValues(sql, query, [runId]);
  return JSON.parse(json) as Finding[] | null;
}

/** Of a run's findings, those that nobody has dealt with. */
export async function openAmong(
  sql: SqlReader,
  runId: string,
  findings: readonly Finding[],
): Promise<Finding[]> {
  const query = 'SELECT id FROM dealt_findings WHERE run_id = ?';
  const dealtIds = new Set(await listValues(sql, query, [runId]));
  return findings.filter(({ id }) => !dealtIds.has(id));
}

export async function cacheFindings(
  sql: SqlWriter,
  runId: string,
  findings: readonly Finding[],
): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO run_findings SELECT id, ?, ? FROM runs WHERE id = ?', [
    (await openAmong(sql, runId, findings)).length,
    JSON.stringify(findings),
    runId,
  ]);
}

/** The newest first. */
export function listRunsWithOpenFindings(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<{ runId: string; missionName: string }[]> {
  const query = `SELECT id AS runId, mission_name AS missionName FROM ${WITH_OPEN}
    ORDER BY started_at DESC LIMIT ?`;
  return sql.all(query, [profileId, limit]);
}

export async function countOpenFindings(sql: SqlReader, profileId: string): Promise<number> {
  const query = `SELECT total(open_count) FROM ${WITH_OPEN}`;
  return (await listValues<number>(sql, query, [profileId]))[0] ?? 0;
}

/** The run's findings stay cached, so that dealing with a year of them judges no run again. */
export async function setDealtWith(
  sql: SqlWriter,
  runId: string,
  findingIds: readonly string[],
  isDealtWith: boolean,
): Promise<void> {
  const cached = await findCachedFindings(sql, runId);
  await sql.run(
    isDealtWith
      ? `INSERT OR IGNORE INTO dealt_findings (id, profile_id, run_id)
         SELECT value, profile_id, runs.id FROM runs, json_each(?) WHERE runs.id = ?`
      : `DELETE FROM dealt_findings WHERE id ${IN_LIST} AND run_id = ?`,
    [JSON.stringify(findingIds), runId],
  );
  if (cached) await cacheFindings(sql, runId, cached);
}
