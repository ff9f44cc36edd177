import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/db/database';

export async function openSqlDriver(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('records.db');
  return {
    exec: (script) => database.execAsync(script),
    async run(sql, params = []) {
      await database.runAsync(sql, [...params]);
    },
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
  };
}
