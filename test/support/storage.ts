import initSqlJs from 'sql.js';

import { openDatabase } from '@/lib/db/openDatabase';
import { saveProfile } from '@/lib/db/profiles';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';

import { aProfile } from './builders';
import { ManualClock } from './manualClock';
import { MemoryFiles } from './memoryFiles';

export const SQL = await initSqlJs();

/** Real SQLite and files in memory, holding the profile of `aProfile()`. */
export async function testStorage(clock = new ManualClock()) {
  const sqlite = new SQL.Database();
  const db = await openDatabase(sqlJsDriver(sqlite));
  await saveProfile(db, aProfile());
  let idCount = 0;
  return { db, sqlite, files: new MemoryFiles(), clock, newId: () => `id-${++idCount}` };
}
