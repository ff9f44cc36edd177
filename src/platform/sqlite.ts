import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { SqlDriver } from '@/lib/db/database';

const SCRATCH_NAME = 'scratch.db';

function driverOf(database: SQLiteDatabase): SqlDriver {
  return {
    exec: (script) => database.execAsync(script),
    async run(sql, params = []) {
      await database.runAsync(sql, [...params]);
    },
    all: (sql, params = []) => database.getAllAsync(sql, [...params]),
  };
}

export async function openSqlDriver(): Promise<SqlDriver> {
  return driverOf(await openDatabaseAsync('records.db'));
}

/** A file, since a backup's records can outgrow a phone's memory. */
export async function withScratch<T>(work: (driver: SqlDriver) => Promise<T>): Promise<T> {
  // It rejects unless a kill has left one.
  await deleteDatabaseAsync(SCRATCH_NAME).catch(() => undefined);
  const database = await openDatabaseAsync(SCRATCH_NAME);
  try {
    await database.execAsync('PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF');
    return await work(driverOf(database));
  } finally {
    await database.closeAsync();
    await deleteDatabaseAsync(SCRATCH_NAME);
  }
}
