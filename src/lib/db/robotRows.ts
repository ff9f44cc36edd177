/*
 * A robot's records as they lie in the tables, for a backup. They are not parsed on the way, so a
 * new column or field travels without a change here, and a damaged record does not hold up the rest.
 */
import { countRows, IN_LIST, type SqlReader, type StoredRow } from './database';

export interface Rows {
  table: CarriedTable;
  rows: StoredRow[];
}

/** Each row has an id of its own. Those that others refer to come first. */
const RECORD_TABLES = [
  'profiles',
  'bookmarks',
  'missions',
  'maps',
  'known_maps',
  'runs',
  'photos',
] as const;
export type RecordTable = (typeof RECORD_TABLES)[number];

/** Their rows go with the run of their `run_id`. Without its checkpoint, no run can be resumed. */
export const RUN_PART_TABLES = [
  'run_plans',
  'run_results',
  'run_timeline',
  'run_trails',
  'run_step_times',
  'run_events',
] as const;

export const CARRIED_TABLES = [...RECORD_TABLES, ...RUN_PART_TABLES] as const;
export type CarriedTable = (typeof CARRIED_TABLES)[number];

const FILE_COLUMNS = ['cells_file', 'file_path', 'thumbnail_path'];
const PAGE_ROWS = 200;

export function isRecordTable(table: CarriedTable): table is RecordTable {
  return (RECORD_TABLES as readonly string[]).includes(table);
}

export function ownerColumn(table: RecordTable): string {
  return table === 'profiles' ? 'id' : 'profile_id';
}

export function filesOf(row: StoredRow): string[] {
  return FILE_COLUMNS.map((column) => row[column]).filter((path) => typeof path === 'string');
}

export interface Selection {
  profileId: string;
  /** These runs with their photos, and no saved map. Null for everything. */
  runIds: readonly string[] | null;
}

function conditionFor(table: RecordTable, { profileId, runIds }: Selection): [string, string[]] {
  const owned = `${ownerColumn(table)} = ?`;
  if (runIds && table === 'maps') return ['false', []];
  if (!runIds || (table !== 'runs' && table !== 'photos')) return [owned, [profileId]];
  const column = table === 'runs' ? 'id' : 'run_id';
  return [`${owned} AND ${column} ${IN_LIST}`, [profileId, JSON.stringify(runIds)]];
}

export async function countRecords(sql: SqlReader, selection: Selection): Promise<number> {
  let total = 0;
  for (const table of RECORD_TABLES) {
    const [condition, params] = conditionFor(table, selection);
    total += await countRows(sql, `${table} WHERE ${condition}`, params);
  }
  return total;
}

/** Gives `take` one row at a time: each table in the order it was filled, and a run before its parts. */
export async function readRobotRows(
  sql: SqlReader,
  selection: Selection,
  take: (table: CarriedTable, row: StoredRow) => Promise<void>,
): Promise<void> {
  async function readParts(runId: string): Promise<void> {
    for (const table of RUN_PART_TABLES) {
      const query = `SELECT * FROM ${table} WHERE run_id = ? LIMIT ${PAGE_ROWS} OFFSET ?`;
      for (let start = 0, isLast = false; !isLast; start += PAGE_ROWS) {
        const page = await sql.all<StoredRow>(query, [runId, start]);
        for (const row of page) await take(table, row);
        isLast = page.length < PAGE_ROWS;
      }
    }
  }

  for (const table of RECORD_TABLES) {
    const [condition, params] = conditionFor(table, selection);
    // By an index, every page would sort all the rows again.
    const query = `SELECT rowid AS rowNumber, * FROM ${table} NOT INDEXED
      WHERE ${condition} AND rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
    for (let after = 0, isLast = false; !isLast;) {
      const page = await sql.all<StoredRow>(query, [...params, after]);
      for (const { rowNumber, ...row } of page) {
        after = Number(rowNumber);
        await take(table, row);
        if (table === 'runs') await readParts(String(row.id));
      }
      isLast = page.length < PAGE_ROWS;
    }
  }
}

export interface Column {
  name: string;
  isText: number;
  isRequired: number;
}

export function listColumns(sql: SqlReader, table: CarriedTable): Promise<Column[]> {
  const query = `SELECT name, type = 'TEXT' AS isText, "notnull" OR pk AS isRequired
    FROM pragma_table_info(?)`;
  return sql.all(query, [table]);
}
