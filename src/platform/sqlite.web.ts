/* expo-sqlite cannot open on plain http, which is how a robot's network serves this page. */
import { createStore, entries, promisifyRequest, set } from 'idb-keyval';
import initSqlJs, { type SqlJsStatic } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { logError, logEvent } from '@/lib/base/diagnostics';
import type { SqlDriver } from '@/lib/db/database';
import { type JournalStore, openJournaledDriver } from '@/lib/db/journaledDriver';
import { withMemoryDatabase } from '@/lib/db/sqlJsDriver';

const FILE_KEY = 'records.db';

const loadSqlite = (): Promise<SqlJsStatic> => initSqlJs({ locateFile: () => wasmUrl });

/** The journal's entries lie beside the file, under rising numbers. */
function indexedDbStore(): JournalStore {
  const store = createStore('robot-navigation-control-records', 'files');
  let lastKey = 0;
  return {
    async read() {
      const stored = new Map(await entries<string | number, Uint8Array>(store));
      const file = stored.get(FILE_KEY);
      stored.delete(FILE_KEY);
      lastKey = Number([...stored.keys()].at(-1) ?? 0);
      return { file, journal: [...stored.values()] };
    },
    append: (entry) => set(++lastKey, entry, store),
    replaceFile: (file) =>
      store('readwrite', (all) => {
        // The file comes first: were this call to throw, what came before it would still commit.
        all.put(file, FILE_KEY);
        all.delete(IDBKeyRange.bound(0, Infinity));
        return promisifyRequest<void>(all.transaction);
      }),
  };
}

export function openSqlDriver(): Promise<SqlDriver> {
  // Else the browser may erase everything when the disk runs low. Plain http has no such request.
  navigator.storage?.persist().then(
    (isGranted) => logEvent('storage', `Persistent storage is ${isGranted ? 'granted' : 'denied'}`),
    (error: unknown) => logError('storage', 'ask for persistent storage', error),
  );
  return openJournaledDriver(loadSqlite(), indexedDbStore());
}

export async function withScratch<T>(work: (driver: SqlDriver) => Promise<T>): Promise<T> {
  return withMemoryDatabase(await loadSqlite(), work);
}
