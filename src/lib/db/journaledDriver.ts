/*
 * SQLite in memory, kept in a store that can only replace a file as a whole. A transaction is
 * saved as its statements, which costs the same however large the file is. Opening replays them,
 * so a write must not read SQLite's clock or random numbers.
 */
import { strFromU8, strToU8 } from 'fflate';
import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import { CONNECTION_PRAGMAS, inTransaction } from './database';
import type { SqlConnection, SqlDriver, SqlValue } from './database';
import { damagedDataError } from './openDatabase';
import { sqlJsDriver } from './sqlJsDriver';
import { logError } from '../base/diagnostics';

const MB = 1024 * 1024;
/** A file up to this size is rewritten after every commit. */
const SMALL_FILE_BYTES = MB;
/** A deletion waits for a file up to this size to be rewritten. In a larger one `tidy` erases it. */
const ERASABLE_FILE_BYTES = 16 * MB;
/** Bounds the replay at the next start. */
const LONG_JOURNAL_BYTES = MB / 2;

/** Each call is atomic, and they take effect in the order they were made. */
export interface JournalStore {
  read(): Promise<{ file: Uint8Array | undefined; journal: Uint8Array[] }>;
  append(entry: Uint8Array): Promise<void>;
  /** Also empties the journal. */
  replaceFile(file: Uint8Array): Promise<void>;
}

/** A script has no parameters. */
type Statement = [sql: string, params?: SqlValue[]];

const isDeletion = ([sql]: Statement): boolean => /\bDELETE\s+FROM\b/i.test(sql);

function recording(connection: SqlConnection, statements: Statement[]): SqlConnection {
  return {
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const rows = await connection.all<Row>(sql, params);
      if (/\bRETURNING\b/i.test(sql)) statements.push([sql, [...params]]);
      return rows;
    },
    async exec(script) {
      await connection.exec(script);
      statements.push([script]);
    },
    async run(sql, params = []) {
      await connection.run(sql, params);
      statements.push([sql, [...params]]);
    },
  };
}

export async function replayEntry(sql: SqlConnection, entry: Uint8Array): Promise<Statement[]> {
  const statements = JSON.parse(strFromU8(entry)) as Statement[];
  for (const [text, params] of statements) await (params ? sql.run(text, params) : sql.exec(text));
  return statements;
}

function bytesIn(database: SqlJsDatabase, pages: 'page_count' | 'freelist_count'): number {
  const pragma = (name: string): number =>
    Number(database.exec(`PRAGMA ${name}`)[0]?.values[0]?.[0]);
  return pragma(pages) * pragma('page_size');
}

/** Opening stores nothing, so data that turns out damaged or newer stays as it was. */
export async function openJournaledDriver(
  loadingSqlite: Promise<SqlJsStatic>,
  store: JournalStore,
): Promise<SqlDriver> {
  const [SQL, { file, journal }] = await Promise.all([loadingSqlite, store.read()]);
  const database = new SQL.Database(file);
  const memory = sqlJsDriver(database);
  let backlog = { byteCount: 0, hasDeletion: false };

  function noteEntry(entry: Uint8Array, statements: readonly Statement[]): void {
    backlog.byteCount += entry.length;
    backlog.hasDeletion ||= statements.some(isDeletion);
  }

  async function fold(): Promise<void> {
    backlog = { byteCount: 0, hasDeletion: false };
    // Else every later start would read the room that deleted records left.
    if (bytesIn(database, 'freelist_count') > bytesIn(database, 'page_count') / 2)
      database.exec('VACUUM');
    await store.replaceFile(database.export());
  }

  try {
    database.exec(`${CONNECTION_PRAGMAS} BEGIN`);
    for (const entry of journal) {
      noteEntry(entry, await replayEntry(memory, entry));
    }
    database.exec('COMMIT');
  } catch (cause) {
    throw damagedDataError(cause);
  }

  return {
    ...memory,
    async transact(work) {
      const statements: Statement[] = [];
      // Saved before the commit, so that a failed save is rolled back like any other failure.
      const result = await inTransaction(memory, async () => {
        const outcome = await work(recording(memory, statements));
        if (statements.length === 0) return outcome;
        const entry = strToU8(JSON.stringify(statements));
        await store.append(entry);
        noteEntry(entry, statements);
        return outcome;
      });
      if (statements.length === 0) return result;
      const deletes = statements.some(isDeletion);
      if (bytesIn(database, 'page_count') <= (deletes ? ERASABLE_FILE_BYTES : SMALL_FILE_BYTES)) {
        // Where this fails, the journal still has the commit.
        const folded = fold().catch((error: unknown) =>
          logError('storage', 'fold the journal', error),
        );
        if (deletes) await folded;
      }
      return result;
    },
    async tidy() {
      if (backlog.hasDeletion || backlog.byteCount > LONG_JOURNAL_BYTES) await fold();
    },
  };
}
