import type { SqlJsStatic } from 'sql.js';

import { sqlJsDriver } from '@/lib/db/sqlJsDriver';

let SQL: SqlJsStatic;

export async function loadSqlite() {
  SQL = await require('sql.js/dist/sql-wasm-inline.js')();
}

/** expo-sqlite's calls, on real SQLite in memory. */
export async function openDatabaseAsync() {
  const driver = sqlJsDriver(new SQL.Database());
  return { execAsync: driver.exec, runAsync: driver.run, getAllAsync: driver.all };
}
