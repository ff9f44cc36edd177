import initSqlJs from 'sql.js';

import type { Database } from '@/lib/db/database';
import { putMission } from '@/lib/db/missions';
import { openDatabase } from '@/lib/db/openDatabase';
import { saveProfile } from '@/lib/db/profiles';
import { sqlJsDriver, withMemoryDatabase } from '@/lib/db/sqlJsDriver';
import type { Storage } from '@/lib/db/storage';
import type { Mission } from '@/lib/model/mission';

import { aProfile } from './builders';
import { ManualClock } from './manualClock';
import { MemoryFiles } from './memoryFiles';

export const SQL = await initSqlJs();

const empty = new SQL.Database();
await openDatabase(sqlJsDriver(empty));
/** Migrated once, since some tests open thousands. */
const EMPTY_FILE = empty.export();

const withScratch: Storage['withScratch'] = (work) => withMemoryDatabase(SQL, work);

/** Real SQLite and files in memory, holding the profile of `aProfile()`. */
export async function testStorage(clock = new ManualClock()) {
  const sqlite = new SQL.Database(EMPTY_FILE);
  // sql.js would otherwise make and delete a journal file, in JavaScript, for each transaction.
  sqlite.exec('PRAGMA journal_mode = MEMORY; PRAGMA locking_mode = EXCLUSIVE');
  const db = await openDatabase(sqlJsDriver(sqlite));
  await saveProfile(db, aProfile());
  let idCount = 0;
  return {
    db,
    sqlite,
    files: new MemoryFiles(),
    clock,
    newId: () => `id-${++idCount}`,
    withScratch,
  };
}

export const saveMission = (db: Database, mission: Mission) =>
  db.write(['missions'], (sql) => putMission(sql, mission));
