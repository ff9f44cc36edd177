/* expo-sqlite cannot open on plain http, which is how a robot's network serves this page. */
import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { CONNECTION_PRAGMAS, type SqlDriver } from '@/lib/db/database';
import { sqlJsDriver } from '@/lib/db/sqlJsDriver';

const FILE_KEY = 'records.db';

export async function openSqlDriver(): Promise<SqlDriver> {
  const store = createStore('robot-navigation-control-records', 'files');
  const [SQL, stored] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(FILE_KEY, store),
  ]);
  let saved = stored;
  let database = new SQL.Database(saved?.slice());
  return {
    exec: (script) => sqlJsDriver(database).exec(script),
    run: (sql, params) => sqlJsDriver(database).run(sql, params),
    all: (sql, params) => sqlJsDriver(database).all(sql, params),
    async persist() {
      try {
        const file = database.export();
        await set(FILE_KEY, file, store);
        saved = file;
      } catch (error) {
        // A commit that was not saved must not stay readable.
        database.close();
        database = new SQL.Database(saved?.slice());
        throw error;
      } finally {
        // An export reopens the connection.
        database.exec(CONNECTION_PRAGMAS);
      }
    },
  };
}
