/* What one process of the app sees of the world, up to the moment when it is killed. */
import type { Dial } from '@/lib/base/socket';
import type { Clock } from '@/lib/base/time/clock';
import type { Database } from '@/lib/db/database';
import type { Storage } from '@/lib/db/storage';
import type { Simulator } from '@/lib/sim/simulator';

import type { testStorage } from './storage';

export type TestStorage = Awaited<ReturnType<typeof testStorage>>;

/** After `kill` its timers are gone, and so is whatever else it was given to `hold`. */
export function mortalClock(outer: Clock) {
  const held = new Set<() => void>();
  let isDead = false;
  const hold = (release: () => void) => {
    const letGo = () => (held.delete(letGo), release());
    held.add(letGo);
    if (isDead) letGo();
    return letGo;
  };
  const clock: Clock = {
    now: outer.now,
    uptimeMs: outer.uptimeMs,
    after(delayMs, action) {
      const cancel = hold(outer.after(delayMs, () => (cancel(), action())));
      return cancel;
    },
    every: (periodMs, action) => hold(outer.every(periodMs, action)),
  };
  const kill = () => {
    isDead = true;
    for (const letGo of [...held]) letGo();
  };
  return { clock, held, hold, kill, isDead: () => isDead };
}

/** The clock and the database. After `kill` no write returns. */
export function mortal(storage: TestStorage, beforeWrite: () => void = () => {}) {
  const { clock, kill, isDead } = mortalClock(storage.clock);
  const never = new Promise<never>(() => {});
  const db: Database = {
    ...storage.db,
    async write(changes, work) {
      if (!isDead()) beforeWrite();
      if (isDead()) return never;
      const result = await storage.db.write(changes, work);
      return isDead() ? never : result;
    },
  };
  return { storage: { ...storage, clock, db }, kill, isDead };
}

/** The same with a dial. `kill` drops every socket of the simulator, with what is still on its way. */
export function mortalApp(stored: TestStorage, simulator: Simulator) {
  const { storage, kill, isDead } = mortal(stored);
  const dial: Dial = (url, handlers) =>
    simulator.dial(url, { ...handlers, onClose: () => isDead() || handlers.onClose() });
  return { storage, dial, isDead, kill: () => (kill(), simulator.dropSockets()) };
}

/** The storage of an app that dies after this many writes: no later one returns. */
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
