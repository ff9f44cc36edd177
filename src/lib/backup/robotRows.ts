/*
 * A robot's rows as they lie in the tables. They are not parsed on the way, so a new column
 * travels without a change here, and a damaged record does not hold up the rest.
 */
import type { CarriedTable } from './archiveFormat';
import { IN_LIST, listValues, type SqlReader, type StoredRow } from '../db/database';
import {
  ownerColumn,
  RECORD_TABLES,
  type RecordTable,
  RULES,
  RUN_PART_TABLES,
} from '../merge/recordTables';
import { DELETED } from '../merge/versions';

const PAGE_ROWS = 200;
const VERSION_COLUMNS = 'table_name, id, profile_id, history, digest, is_result';

/** An export is `setup`: a backup without the results. */
export type Extent = 'everything' | 'setup' | { runId: string };

export interface Selection {
  profileId: string;
  extent: Extent;
}

function conditionFor(table: RecordTable, { profileId, extent }: Selection): [string, string[]] {
  const owned = `${ownerColumn(table)} = ?`;
  const { isResult, parent, file } = RULES[table];
  if (extent === 'everything') return [owned, [profileId]];
  if (extent === 'setup') {
    const query = `SELECT id FROM record_versions WHERE table_name = '${table}' AND NOT is_result`;
    return [`${owned} AND id IN (${query})`, [profileId]];
  }
  if (isResult) return [`${parent?.column ?? 'id'} = ?`, [extent.runId]];
  return [file ? 'false' : owned, file ? [] : [profileId]];
}

type Take = (table: CarriedTable, row: StoredRow) => Promise<void>;

async function readPaged(
  sql: SqlReader,
  query: string,
  rowNumbers: readonly number[],
  takePage: (rows: StoredRow[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < rowNumbers.length; start += PAGE_ROWS) {
    const page = JSON.stringify(rowNumbers.slice(start, start + PAGE_ROWS));
    await takePage(await sql.all(`${query} WHERE rowid ${IN_LIST} ORDER BY rowid`, [page]));
  }
}

async function readRunParts(sql: SqlReader, runId: string, take: Take): Promise<void> {
  for (const table of RUN_PART_TABLES) {
    const query = `SELECT * FROM ${table} WHERE run_id = ? LIMIT ${PAGE_ROWS} OFFSET ?`;
    for (let start = 0, isLast = false; !isLast; start += PAGE_ROWS) {
      const page = await sql.all<StoredRow>(query, [runId, start]);
      for (const row of page) await take(table, row);
      isLast = page.length < PAGE_ROWS;
    }
  }
}

async function readVersions(
  sql: SqlReader,
  table: RecordTable,
  rows: readonly StoredRow[],
  take: Take,
): Promise<void> {
  const query = `SELECT ${VERSION_COLUMNS} FROM record_versions
    WHERE table_name = '${table}' AND id ${IN_LIST} AND history <> ''`;
  const ids = JSON.stringify(rows.map(({ id }) => id));
  for (const row of await sql.all<StoredRow>(query, [ids])) await take('record_versions', row);
}

/** What was deleted, and the versions that are not shown. A run's ZIP has neither. */
async function readUnshown(
  sql: SqlReader,
  { profileId, extent }: Selection,
  take: Take,
): Promise<void> {
  if (typeof extent === 'object') return;
  const wanted = `record_versions.profile_id = ? ${extent === 'setup' ? 'AND NOT is_result' : ''}`;
  const sources = [
    ['record_versions', VERSION_COLUMNS, `WHERE digest = '${DELETED}'`],
    ['spare_versions', '*', 'JOIN record_versions USING (table_name, id) WHERE true'],
  ] as const;
  for (const [table, columns, clauses] of sources) {
    const query = `SELECT ${table}.rowid FROM ${table} ${clauses} AND ${wanted}`;
    const rowNumbers = await listValues<number>(sql, query, [profileId]);
    await readPaged(sql, `SELECT ${columns} FROM ${table}`, rowNumbers, async (rows) => {
      for (const row of rows) await take(table, row);
    });
  }
}

/** Gives `take` one row at a time: each table in the order it was filled, and a run before its parts. */
export async function readRobotRows(
  sql: SqlReader,
  selection: Selection,
  take: (table: CarriedTable, row: StoredRow, doneFraction: number) => Promise<void>,
): Promise<void> {
  const rowNumbers = new Map<RecordTable, number[]>();
  for (const table of RECORD_TABLES) {
    const [condition, params] = conditionFor(table, selection);
    const query = `SELECT rowid FROM ${table} WHERE ${condition} ORDER BY rowid`;
    rowNumbers.set(table, await listValues<number>(sql, query, params));
  }
  const total = [...rowNumbers.values()].reduce((sum, { length }) => sum + length, 0);
  let doneCount = 0;
  const takeRow: Take = (table, row) => take(table, row, doneCount / total);

  for (const [table, numbers] of rowNumbers) {
    await readPaged(sql, `SELECT * FROM ${table}`, numbers, async (rows) => {
      for (const row of rows) {
        doneCount++;
        await takeRow(table, row);
        if (table === 'runs') await readRunParts(sql, String(row.id), takeRow);
      }
      await readVersions(sql, table, rows, takeRow);
    });
  }
  await readUnshown(sql, selection, takeRow);
}
