/* Rows from a backup, joined by id to those that are here. */
import {
  type Database,
  IN_LIST,
  listValues,
  type SqlReader,
  type SqlWriter,
  type StoredRow,
} from './database';
import {
  isRecordTable,
  ownerColumn,
  type RecordTable,
  type Rows,
  RUN_PART_TABLES,
} from './robotRows';
import { freeNameAmong } from '../model/freeName';

/** A phone's SQLite takes 32,766 parameters. */
const ROWS_PER_INSERT = 500;
/** These change without the user. */
const UNCOMPARED_COLUMNS = [
  'last_used_at',
  'updated_at',
  'thumbnail_path',
  'is_searched',
  'place_maps',
  'walls',
];
const NAMES: Partial<Record<RecordTable, string>> = {
  profiles: `iif(json_valid(settings), settings ->> 'name', '')`,
  bookmarks: 'label',
  missions: 'name',
  maps: 'name',
};

const isUnfinishedRun = (table: RecordTable, row: StoredRow): boolean =>
  table === 'runs' &&
  (row.ended_at === null || row.status === 'running' || row.status === 'paused');

/** A newcomer does not take a name that is in use here. */
async function withFreeNames(
  sql: SqlReader,
  table: RecordTable,
  rows: StoredRow[],
): Promise<StoredRow[]> {
  const column = NAMES[table];
  if (!column) return rows;
  const here = await sql.all<{ id: string; name: string }>(
    `SELECT id, ${column} AS name FROM ${table} ${table === 'profiles' ? '' : 'WHERE profile_id = ?'}`,
    table === 'profiles' ? [] : [rows[0]?.profile_id ?? null],
  );
  const incoming = rows.map((row) => {
    const settings = table === 'profiles' && (JSON.parse(String(row.settings)) as StoredRow);
    return {
      row,
      settings,
      id: String(row.id),
      name: String(settings ? settings.name : row[column]),
    };
  });
  const taken: { id: string; name: string }[] = [...here, ...incoming];
  return incoming.map(({ row, settings, ...wanted }) => {
    const hasIt = here.some(({ id, name }) => id === wanted.id && name === wanted.name);
    if (hasIt || freeNameAmong(here, wanted) === wanted.name) return row;
    const name = freeNameAmong(taken, wanted);
    taken.push({ ...wanted, name });
    return settings
      ? { ...row, settings: JSON.stringify({ ...settings, name }) }
      : { ...row, [column]: name };
  });
}

export interface SortedRows {
  added: StoredRow[];
  /** Here already, and not the same. Never a run that is unfinished on either side. */
  differing: StoredRow[];
}

export async function sortRows(
  sql: SqlReader,
  table: RecordTable,
  incoming: StoredRow[],
): Promise<SortedRows> {
  const rows = await withFreeNames(sql, table, incoming);
  const ids = JSON.stringify(rows.map(({ id }) => id));
  const found = await sql.all<StoredRow>(`SELECT * FROM ${table} WHERE id ${IN_LIST}`, [ids]);
  const hereById = new Map(found.map((row) => [row.id, row]));
  const sorted: SortedRows = { added: [], differing: [] };
  for (const row of rows) {
    const here = hereById.get(row.id);
    if (!here) sorted.added.push(row);
    else if (here[ownerColumn(table)] !== row[ownerColumn(table)]) {
      throw new Error(`Some of its ${table} belong to another robot on this device.`);
    } else if (!isUnfinishedRun(table, here) && !isUnfinishedRun(table, row)) {
      const columns = Object.keys(row).filter((column) => !UNCOMPARED_COLUMNS.includes(column));
      if (columns.some((column) => here[column] !== row[column])) sorted.differing.push(row);
    }
  }
  return sorted;
}

/** The rows have the same columns, which have been checked against the table's. */
async function putRows(sql: SqlWriter, { table, rows }: Rows): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const blanks = `(${columns.map(() => '?').join()})`;
  // Not REPLACE, which would delete what refers to the row.
  const update = columns.map((column) => `${column} = excluded.${column}`).join();
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    const batch = rows.slice(start, start + ROWS_PER_INSERT);
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => blanks).join()}
       ON CONFLICT DO UPDATE SET ${update}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
  }
}

/** They end where the backup left them, so that none can be resumed from here. */
async function endRuns(sql: SqlWriter, runIds: readonly string[]): Promise<void> {
  const ids = JSON.stringify(runIds);
  await sql.run(
    `UPDATE runs SET status = 'aborted', end_code = 'imported', ended_at = started_at + duration_ms
     WHERE id ${IN_LIST}`,
    [ids],
  );
  await sql.run(
    `UPDATE run_results SET result = json_patch(result, ?)
     WHERE run_id ${IN_LIST} AND iif(json_valid(result), result ->> 'state', '') = 'active'`,
    [JSON.stringify({ state: 'skipped', isCutShort: true, code: 'imported', message: '' }), ids],
  );
}

export interface Merge {
  /** A run comes before its parts and its photos. */
  put(rows: Rows): Promise<void>;
  end(): Promise<void>;
}

/** Inside one transaction. */
export function startMerge(sql: SqlWriter, profileId: string, replaces: boolean): Merge {
  const takenRunIds = new Set<unknown>();
  const unfinishedRunIds: string[] = [];

  async function takeRuns(
    rows: readonly StoredRow[],
    replaced: readonly StoredRow[],
  ): Promise<void> {
    for (const row of rows) {
      takenRunIds.add(row.id);
      if (isUnfinishedRun('runs', row)) unfinishedRunIds.push(String(row.id));
    }
    if (replaced.length === 0) return;
    const ids = JSON.stringify(replaced.map(({ id }) => id));
    for (const table of RUN_PART_TABLES)
      await sql.run(`DELETE FROM ${table} WHERE run_id ${IN_LIST}`, [ids]);
  }

  return {
    async put({ table, rows }) {
      if (!isRecordTable(table)) {
        return putRows(sql, { table, rows: rows.filter((row) => takenRunIds.has(row.run_id)) });
      }
      const { added, differing } = await sortRows(sql, table, rows);
      const replaced = replaces ? differing : [];
      if (table === 'runs') await takeRuns([...added, ...replaced], replaced);
      await putRows(sql, { table, rows: [...added, ...replaced] });
    },
    async end() {
      await endRuns(sql, unfinishedRunIds);
      // A deletion that was cut short must not be finished on what has come back.
      await sql.run('DELETE FROM deleted_profiles WHERE id = ?', [profileId]);
      await sql.run('DELETE FROM discarded_photos WHERE id IN (SELECT id FROM photos)');
      await sql.run('DELETE FROM incoming_files');
    },
  };
}

/** Noted before they are written, and forgotten by the merge that gives them their records. */
export function noteIncomingFiles(db: Database, paths: readonly string[]): Promise<void> {
  const statement = 'INSERT OR IGNORE INTO incoming_files SELECT value FROM json_each(?)';
  return db.write([], (sql) => sql.run(statement, [JSON.stringify(paths)]));
}

export function listIncomingFiles(sql: SqlReader): Promise<string[]> {
  return listValues(sql, 'SELECT path FROM incoming_files');
}

export function forgetIncomingFiles(db: Database): Promise<void> {
  return db.write([], (sql) => sql.run('DELETE FROM incoming_files'));
}
