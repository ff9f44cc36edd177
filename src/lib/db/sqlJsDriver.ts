import type { Database as SqlJsDatabase } from 'sql.js';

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
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
  };
}
