/*
 * Plain http has no Web Locks. An IndexedDB upgrade serves instead: it waits until every other
 * connection has closed, and a tab holds its own until the tab ends.
 */
import { promisifyRequest } from 'idb-keyval';

const LOCK_NAME = 'robot-navigation-control-lock';

/** Kept so that the connection is not garbage-collected. */
const held: IDBDatabase[] = [];

export async function becomeSoleInstance(): Promise<void> {
  while (held.length === 0) {
    const current = await promisifyRequest(indexedDB.open(LOCK_NAME));
    current.close();
    const request = indexedDB.open(LOCK_NAME, current.version + 1);
    request.onupgradeneeded = () => held.push(request.result);
    const connection = await promisifyRequest(request);
    // Another tab made the same upgrade first.
    if (held.length === 0) connection.close();
  }
}
