import type { SqlJsStatic } from 'sql.js';

import { sqlJsDriver } from '@/lib/db/sqlJsDriver';

let SQL: SqlJsStatic;

export async function loadSqlite() {
  SQL = await require('sql.js/dist/sql-wasm-inline.js')();
}

/** expo-sqlite's calls, on real SQLite in memory. */
export async function openDatabaseAsync() {
  const database = new SQL.Database();
  const driver = sqlJsDriver(database);
  return {
    execAsync: driver.exec,
    runAsync: driver.run,
    getAllAsync: driver.all,
    closeAsync: async () => database.close(),
  };
}

export async function deleteDatabaseAsync() {}
