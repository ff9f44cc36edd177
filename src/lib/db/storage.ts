import type { Database, SqlDriver } from './database';
import type { FileStore } from '../base/files';
import type { Clock } from '../base/time/clock';

/** All that it takes to keep a record and its files. */
export interface Storage {
  db: Database;
  files: FileStore;
  clock: Clock;
  newId(): string;
  /** Lends an empty database, which is gone afterwards. One at a time. */
  withScratch<T>(work: (driver: SqlDriver) => Promise<T>): Promise<T>;
}
