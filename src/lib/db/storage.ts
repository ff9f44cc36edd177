import type { Database } from './database';
import type { FileStore } from '../files/fileStore';
import type { Clock } from '../time/clock';

/** All that it takes to keep a record and its files. */
export interface Storage {
  db: Database;
  files: FileStore;
  clock: Clock;
  newId(): string;
}
