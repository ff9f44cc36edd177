import { EventEmitter } from 'eventemitter3';

import type { Cancel } from '../time/clock';

export type SqlValue = string | number | null;

export interface SqlReader {
  all<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqlWriter extends SqlReader {
  run(sql: string, params?: readonly SqlValue[]): Promise<void>;
}

/** What a SQLite library has to supply. */
export interface SqlDriver extends SqlWriter {
  /** Several statements, without parameters. */
  exec(script: string): Promise<void>;
  /** Runs after each commit, for a driver whose commit is not yet on disk. */
  persist?(): Promise<void>;
}

/** The groups of records that a screen can watch. */
export const RECORD_KINDS = [
  'profiles',
  'bookmarks',
  'maps',
  'missions',
  'runs',
  'photos',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];

export interface Database extends SqlReader {
  /** One transaction, durable when it resolves. Inside it, use `sql` and not the database. */
  write<T>(changes: readonly RecordKind[], work: (sql: SqlWriter) => Promise<T>): Promise<T>;
  onChange(listener: (changes: readonly RecordKind[]) => void): Cancel;
}

/** Deleted records are overwritten, so that nothing of a deleted robot stays in the file. */
export const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

export async function inTransaction<T>(driver: SqlDriver, work: () => Promise<T>): Promise<T> {
  await driver.exec('BEGIN IMMEDIATE');
  let result: T;
  try {
    result = await work();
    await driver.exec('COMMIT');
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk.
    await driver.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
  await driver.persist?.();
  return result;
}

/** All share one connection, so they take turns: no read sees half a transaction. */
export function createDatabase(driver: SqlDriver): Database {
  const events = new EventEmitter<{ change: [readonly RecordKind[]] }>();
  let lastTurn: Promise<unknown> = Promise.resolve();
  const inTurn = <T>(work: () => Promise<T>): Promise<T> => {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  };
  return {
    all: (sql, params) => inTurn(() => driver.all(sql, params)),
    async write(changes, work) {
      const result = await inTurn(() => inTransaction(driver, () => work(driver)));
      events.emit('change', changes);
      return result;
    },
    onChange(listener) {
      events.on('change', listener);
      return () => events.off('change', listener);
    },
  };
}
