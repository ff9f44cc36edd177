import { EventEmitter } from 'eventemitter3';

import { logError } from '../base/diagnostics';
import type { Unsubscribe } from '../base/time/clock';
import { createSerialQueue } from '../base/time/serialQueue';

export type SqlValue = string | number | null;

export interface SqlReader {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/** `id ${IN_LIST}` takes a whole list as one JSON parameter, since SQLite limits their number. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

export type StoredRow = Record<string, SqlValue>;

/** The one column that the query selects. */
export async function listValues<Value extends SqlValue = string>(
  sql: SqlReader,
  query: string,
  params?: readonly SqlValue[],
): Promise<Value[]> {
  return (await sql.all<Record<string, Value>>(query, params)).flatMap(Object.values<Value>);
}

/** `source` is the SQL that follows `FROM`. */
export async function countRows(
  sql: SqlReader,
  source: string,
  params: readonly SqlValue[],
): Promise<number> {
  return (await listValues<number>(sql, `SELECT count(*) FROM ${source}`, params))[0] ?? 0;
}

/**
 * A row whose id is there already gets the `changing` columns, and keeps its place in the table.
 * REPLACE would delete what refers to it.
 */
export function putRow(
  sql: SqlWriter,
  table: string,
  fixed: StoredRow,
  changing: StoredRow = {},
): Promise<void> {
  const whole = { ...fixed, ...changing };
  const columns = Object.keys(whole);
  const update = Object.keys(changing).map((column) => `${column} = excluded.${column}`);
  return sql.run(
    `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})
     ON CONFLICT (id) DO ${update.length > 0 ? `UPDATE SET ${update.join()}` : 'NOTHING'}`,
    Object.values(whole),
  );
}

/** A phone's SQLite takes 32,766. */
const MOST_PARAMETERS = 20_000;

/** A row whose key is there already gets the columns that are given. Their names are trusted. */
export async function putRows(
  sql: SqlWriter,
  table: string,
  rows: readonly StoredRow[],
): Promise<void> {
  for (let start = 0; start < rows.length;) {
    const columns = Object.keys(rows[start]!);
    const most = rows.slice(start, start + Math.floor(MOST_PARAMETERS / columns.length));
    const unlike = most.findIndex((row) => Object.keys(row).length !== columns.length);
    const batch = unlike < 0 ? most : most.slice(0, unlike);
    const blanks = `(${columns.map(() => '?').join()})`;
    // Setting an id, even to itself, makes SQLite look at every row that refers to it.
    const update = columns
      .filter((name) => name !== 'id')
      .map((name) => `${name} = excluded.${name}`);
    await sql.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => blanks).join()}
       ON CONFLICT DO UPDATE SET ${update.join()}`,
      batch.flatMap((row) => columns.map((column) => row[column] ?? null)),
    );
    start += batch.length;
  }
}

/** What a SQLite library has to supply. */
export interface SqlConnection extends SqlWriter {
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
}

/** `transact` and `tidy` are for a driver whose commit is not yet on disk. */
export interface SqlDriver extends SqlConnection {
  transact?<T>(work: (sql: SqlConnection) => Promise<T>): Promise<T>;
  tidy?(): Promise<void>;
  /** Checking a file reads all of it. Without that, damage is reported where it is met. */
  isTooLargeToCheck?: boolean;
}

/** The groups of records that a screen can watch. */
export const RECORD_KINDS = [
  'profiles',
  'bookmarks',
  'maps',
  'missions',
  'drafts',
  'runs',
  'photos',
  'findings',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface Database extends SqlReader {
  /** One transaction, durable when it resolves. Inside it, use `sql` and not the database. */
  write<T>(changes: readonly RecordKind[], work: (sql: SqlWriter) => Promise<T>): Promise<T>;
  onChange(listener: (changes: readonly RecordKind[]) => void): Unsubscribe;
  /** Does any upkeep that is due. It can hold the thread, so call it while the robot is at rest. */
  tidy(): Promise<void>;
}

/** Deleted records are overwritten, so that nothing of a deleted robot stays in the file. */
export const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

export async function inTransaction<T>(
  driver: SqlDriver,
  work: (sql: SqlConnection) => Promise<T>,
): Promise<T> {
  if (driver.transact) return driver.transact(work);
  await driver.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(driver);
    await driver.exec('COMMIT');
    return result;
  } catch (error) {
    logError('storage', 'write to the database', error);
    // SQLite has already rolled back after some errors, such as a full disk.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** All share one connection, so they take turns: no read sees half a transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const events = new EventEmitter<{ change: [readonly RecordKind[]] }>();
  const enqueue = createSerialQueue();
  return {
    all: (sql, params) => enqueue(() => driver.all(sql, params)),
    async write(changes, work) {
      const result = await enqueue(() => inTransaction(driver, work));
      events.emit('change', changes);
      return result;
    },
    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
    tidy: () => enqueue(async () => driver.tidy?.()),
  };
}
