/* The records of a folder, in a SQLite file. */
import { existsSync, statSync } from 'node:fs';
import { copyFile, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import {
  CONNECTION_PRAGMAS,
  type Database,
  inTransaction,
  type SqlDriver,
} from '@/lib/db/database';
import { replayEntry } from '@/lib/db/journaledDriver';
import { damagedDataError, openDatabase } from '@/lib/db/openDatabase';

import type { SqliteMethods } from '../threads/sqliteThread';
import { startThread } from '../threads/startThread';

const FILE_NAME = 'records.db';
/** A year's records would hold up each start for many seconds. */
const MOST_CHECKED_BYTES = 32 * 1024 ** 2;
/** Where release 0.2 kept whole copies of the database, and a journal, under rising numbers. */
const OLD_FOLDER = 'records';

/**
 * In the library's default mode a kill can leave half a transaction, and it has WAL only with an
 * exclusive lock. A commit writes whole pages, so small ones spare an SD card.
 */
const DURABLE = `PRAGMA page_size = 1024; PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`;
const THROWAWAY = 'PRAGMA journal_mode = MEMORY; PRAGMA synchronous = OFF';

const sqlite = startThread<SqliteMethods>('sqliteThread');

type OpenFile = SqlDriver & { close(): Promise<void> };

async function openFile(path: string, pragmas: string): Promise<OpenFile> {
  await sqlite.open(path);
  const file: OpenFile = {
    exec: (script) => sqlite.exec(path, script),
    run: (sql, params = []) => sqlite.run(path, sql, [...params]),
    all: async <Row>(sql: string, params: Parameters<SqlDriver['all']>[1] = []) =>
      (await sqlite.all(path, sql, [...params])) as Row[],
    close: () => sqlite.close(path),
  };
  await file.exec(pragmas).catch(async (cause: unknown) => {
    await file.close();
    throw damagedDataError(cause);
  });
  return file;
}

export async function withScratchIn<T>(
  folder: string,
  work: (driver: SqlDriver) => Promise<T>,
): Promise<T> {
  const path = join(folder, 'scratch.db');
  await rm(path, { force: true });
  const file = await openFile(path, THROWAWAY);
  try {
    return await work(file);
  } finally {
    await file.close();
    await rm(path);
  }
}

/** The old files go only once the new one is whole and in place. */
async function convertOldFolder(folder: string): Promise<void> {
  const [old, draft] = [join(folder, OLD_FOLDER), join(folder, `${FILE_NAME}.unfinished`)];
  const names = (await readdir(old)).filter((name) => /^\d+\.(db|json)$/.test(name)).sort();
  const newest = names.findLastIndex((name) => name.endsWith('.db'));
  for (const path of [draft, `${draft}-journal`]) await rm(path, { force: true });
  if (newest >= 0) await copyFile(join(old, names[newest]!), draft);
  const file = await openFile(draft, CONNECTION_PRAGMAS);
  try {
    await inTransaction(file, async (sql) => {
      for (const name of names.slice(newest + 1))
        await replayEntry(sql, await readFile(join(old, name)));
    }).catch((cause: unknown) => {
      throw damagedDataError(cause);
    });
    await openDatabase(file);
  } finally {
    await file.close();
  }
  await rename(draft, join(folder, FILE_NAME));
  await rm(old, { recursive: true });
}

/** The caller holds the folder's lock. */
export async function openFolderDatabase(
  folder: string,
): Promise<{ db: Database; close(): Promise<void> }> {
  const path = join(folder, FILE_NAME);
  if (!existsSync(path) && existsSync(join(folder, OLD_FOLDER))) await convertOldFolder(folder);
  const file = await openFile(path, DURABLE);
  const isTooLargeToCheck = statSync(path).size > MOST_CHECKED_BYTES;
  const db = await openDatabase({ ...file, isTooLargeToCheck });
  // Behind whatever is still being written.
  return { db, close: () => db.all('SELECT 1').then(file.close) };
}
