import type { Database as SqlJsDatabase, SqlJsStatic } from 'sql.js';

import type { SqlDriver, SqlValue } from './database';

/** SQLite in memory, for the browser and for tests. */
export function sqlJsDriver(database: SqlJsDatabase): SqlDriver {
  return {
    async exec(script) {
      database.exec(script);
    },
    async run(sql, params = []) {
      database.run(sql, [...params]);
    },
    async all<Row>(sql: string, params: readonly SqlValue[] = []) {
      const rows: Row[] = [];
      const statement = database.prepare(sql, [...params]);
      try {
        // getAsObject() would read the names out of SQLite again for each row.
        const names = statement.getColumnNames();
        while (statement.step()) {
          const row: Record<string, unknown> = {};
          statement.get().forEach((value, column) => (row[names[column]!] = value));
          rows.push(row as Row);
        }
      } finally {
        statement.free();
      }
      return rows;
    },
  };
}

export async function withMemoryDatabase<T>(
  SQL: SqlJsStatic,
  work: (driver: SqlDriver) => Promise<T>,
): Promise<T> {
  const database = new SQL.Database();
  try {
    database.exec('PRAGMA journal_mode = MEMORY');
    return await work(sqlJsDriver(database));
  } finally {
    database.close();
  }
}
