import { CONNECTION_PRAGMAS, createDatabase, inTransaction, listValues } from './database';
import type { Database, SqlDriver } from './database';
import { type Migration, MIGRATIONS } from './migrations/migrations';
import { logEvent } from '../base/diagnostics';

export function damagedDataError(cause: unknown): Error {
  const message = 'The database on this device is damaged. It has been left untouched.';
  return new Error(message, { cause });
}

async function storedVersion(driver: SqlDriver): Promise<number> {
  try {
    const [fault] = driver.isTooLargeToCheck
      ? []
      : await listValues(driver, 'PRAGMA quick_check(1)');
    if (fault && fault !== 'ok') throw new Error(fault);
    const [row] = await driver.all<{ user_version: number }>('PRAGMA user_version');
    return row?.user_version ?? 0;
  } catch (cause) {
    throw damagedDataError(cause);
  }
}

/** Each version in a transaction of its own. */
export async function migrate(
  driver: SqlDriver,
  fromVersion: number,
  migrations: readonly Migration[],
): Promise<void> {
  await driver.exec(CONNECTION_PRAGMAS);
  for (const [index, parts] of migrations.entries()) {
    if (index < fromVersion) continue;
    await inTransaction(driver, async (sql) => {
      for (const part of parts) await (typeof part === 'string' ? sql.exec(part) : part(sql));
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

/** Brings the schema up to date. */
export async function openDatabase(
  driver: SqlDriver,
  migrations: readonly Migration[] = MIGRATIONS,
): Promise<Database> {
  const version = await storedVersion(driver);
  if (version > migrations.length) {
    throw new Error(
      'The data on this device was saved by a newer version of the app. It has been left untouched. Update the app to open it.',
    );
  }
  await migrate(driver, version, migrations);
  if (version < migrations.length)
    logEvent('storage', `The database is now version ${migrations.length}`);
  return createDatabase(driver);
}
