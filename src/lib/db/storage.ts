import type { Database } from './database';
import type { FileStore } from '../base/files';
import type { Clock } from '../base/time/clock';

/** All that it takes to keep a record and its files. */
export interface Storage {
  db: Database;
  files: FileStore;
  clock: Clock;
  newId(): string;
}
