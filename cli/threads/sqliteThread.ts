/* A commit waits for the disk, which on an SD card can take longer than a Stop may. */
import { rmSync } from 'node:fs';

import { Database } from 'node-sqlite3-wasm';

import type { SqlValue } from '@/lib/db/database';

import { serveMethods } from './startThread';

const databases = new Map<string, Database>();

function at(path: string): Database {
  const database = databases.get(path);
  if (!database) throw new Error(`${path} is not open.`);
  return database;
}

const methods = {
  /** The caller holds the folder's lock, so a lock of the library's own is one that a kill left. */
  open(path: string): void {
    rmSync(`${path}.lock`, { recursive: true, force: true });
    databases.set(path, new Database(path));
  },
  exec: (path: string, script: string): void => at(path).exec(script),
  run: (path: string, sql: string, params: SqlValue[]): void => void at(path).run(sql, params),
  all: (path: string, sql: string, params: SqlValue[]): unknown[] => at(path).all(sql, params),
  close(path: string): void {
    at(path).close();
    databases.delete(path);
  },
};

export type SqliteMethods = typeof methods;

serveMethods(methods);
