import type { Clock } from '@/lib/base/time/clock';
import type { Database } from '@/lib/db/database';
import type { Storage } from '@/lib/db/storage';

import type { testStorage } from './storage';

export type TestStorage = Awaited<ReturnType<typeof testStorage>>;

/** What one process of the app sees of the clock and the database. After `kill`, nothing. */
export function mortal(storage: TestStorage, beforeWrite: () => void = () => {}) {
  let isDead = false;
  const timers = new Set<() => void>();
  const never = new Promise<never>(() => {});
  const track = (start: () => () => void) => {
    if (isDead) return () => {};
    const stop = start();
    const cancel = () => (timers.delete(cancel), stop());
    timers.add(cancel);
    return cancel;
  };
  const clock: Clock = {
    now: storage.clock.now,
    uptimeMs: storage.clock.uptimeMs,
    after(delayMs, action) {
      const cancel = track(() => storage.clock.after(delayMs, () => (cancel(), action())));
      return cancel;
    },
    every: (periodMs, action) => track(() => storage.clock.every(periodMs, action)),
  };
  const db: Database = {
    ...storage.db,
    async write(changes, work) {
      if (!isDead) beforeWrite();
      if (isDead) return never;
      const result = await storage.db.write(changes, work);
      return isDead ? never : result;
    },
  };
  const kill = () => {
    isDead = true;
    for (const cancel of [...timers]) cancel();
  };
  return { storage: { ...storage, clock, db }, kill };
}

/** The same storage, to an app that dies after this many writes: no later one returns. */
export function killedAfter(storage: Storage, writeCount: number) {
  const { db, files } = storage;
  const life = { writesLeft: writeCount, isDead: false };
  const unlessDead = <T>(write: () => Promise<T>) => {
    life.isDead ||= life.writesLeft-- <= 0;
    return life.isDead ? new Promise<T>(() => {}) : write();
  };
  const dying: Storage = {
    ...storage,
    db: { ...db, write: (changes, work) => unlessDead(() => db.write(changes, work)) },
    files: {
      write: (path, bytes) => unlessDead(() => files.write(path, bytes)),
      remove: (...paths) => unlessDead(() => files.remove(...paths)),
      removeFolder: (folder) => unlessDead(() => files.removeFolder(folder)),
      read: (path) => files.read(path),
      list: (folder) => files.list(folder),
      freeBytes: () => files.freeBytes(),
    },
  };
  return { ...dying, life };
}
