/* What has been dealt with, and this device's cache of what each ended run has left. */
import { type Database, IN_LIST, listValues, type SqlReader, type SqlWriter } from './database';
import { groupBy } from '../base/groupBy';
import type { Finding } from '../model/finding';

/** A sample was never driven, and a test of one step was watched. */
const COUNTED_RUNS = `profile_id = ? AND ended_at IS NOT NULL AND scope NOT IN ('sample', 'oneStep')`;

/** The newest first. */
export function listUnjudgedRunIds(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<string[]> {
  const query = `SELECT id FROM runs WHERE ${COUNTED_RUNS}
    AND id NOT IN (SELECT run_id FROM open_findings) ORDER BY started_at DESC LIMIT ?`;
  return listValues(sql, query, [profileId, limit]);
}

export async function listDealtIds(sql: SqlReader, runId: string): Promise<Set<string>> {
  return new Set(await listValues(sql, 'SELECT id FROM dealt_findings WHERE run_id = ?', [runId]));
}

export function putOpenFindings(
  sql: SqlWriter,
  runId: string,
  findings: readonly Finding[],
): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO open_findings SELECT id, ?, ? FROM runs WHERE id = ?', [
    findings.length,
    JSON.stringify(findings),
    runId,
  ]);
}

export interface RunWithFindings {
  runId: string;
  missionName: string;
}

/** The newest first. */
export function listRunsWithFindings(
  sql: SqlReader,
  profileId: string,
  limit: number,
): Promise<RunWithFindings[]> {
  const query = `SELECT id AS runId, mission_name AS missionName
    FROM runs JOIN open_findings ON run_id = id
    WHERE profile_id = ? AND count > 0 ORDER BY started_at DESC LIMIT ?`;
  return sql.all(query, [profileId, limit]);
}

export async function countOpenFindings(sql: SqlReader, profileId: string): Promise<number> {
  const query = `SELECT total(count) FROM open_findings JOIN runs ON run_id = id
    WHERE profile_id = ? AND count > 0`;
  return (await listValues<number>(sql, query, [profileId]))[0] ?? 0;
}

export async function readOpenFindings(sql: SqlReader, runId: string): Promise<Finding[]> {
  const query = 'SELECT findings FROM open_findings WHERE run_id = ?';
  const [json = '[]'] = await listValues(sql, query, [runId]);
  return JSON.parse(json) as Finding[];
}

/** What is left of each run is known, so a year of them need not be judged again. */
export function markDealtWith(
  db: Database,
  findings: readonly Pick<Finding, 'id' | 'runId'>[],
): Promise<void> {
  return db.write(['findings'], async (sql) => {
    for (const [runId, dealt] of groupBy(findings, (finding) => finding.runId)) {
      const ids = new Set(dealt.map(({ id }) => id));
      const open = await readOpenFindings(sql, runId);
      await sql.run(
        `INSERT OR IGNORE INTO dealt_findings (id, profile_id, run_id)
         SELECT value, profile_id, runs.id FROM runs, json_each(?) WHERE runs.id = ?`,
        [JSON.stringify([...ids]), runId],
      );
      const left = open.filter(({ id }) => !ids.has(id));
      if (open.length > 0) await putOpenFindings(sql, runId, left);
    }
  });
}

export function reopenFindings(db: Database, ids: readonly string[]): Promise<void> {
  return db.write(['findings'], (sql) =>
    sql.run(`DELETE FROM dealt_findings WHERE id ${IN_LIST}`, [JSON.stringify(ids)]),
  );
}
