/* What the app keeps in the browser's IndexedDB. Bytes cross to and from the page as base64. */
import { expect, type Page } from '@playwright/test';

import { untilIdle } from './idle';

const RECORDS = { name: 'robot-navigation-control-records', key: 'records.db' };
const FILES = 'robot-navigation-control-files';

/** To a page of the same origin, since a running app would write over what a test stores. */
export async function leaveApp(page: Page) {
  await untilIdle(page);
  await page.goto('/metadata.json');
}

/** The entries of every database whose key has this in it. */
export async function storedEntries(page: Page, keyPart = '') {
  const entries = await page.evaluate(async (part) => {
    const resultOf = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const found: { key: string; base64: string }[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([
          resultOf(store.getAllKeys()),
          resultOf<Uint8Array[]>(store.getAll()),
        ]);
        keys.map(String).forEach((key, at) => {
          if (!key.includes(part)) return;
          const text = Array.from(values[at]!, (byte) => String.fromCharCode(byte)).join('');
          found.push({ key, base64: btoa(text) });
        });
      }
      database.close();
    }
    return found;
  }, keyPart);
  return entries.map(({ key, base64 }) => ({ key, bytes: Buffer.from(base64, 'base64') }));
}

/** The files in a profile's folder of this name. */
export const storedFiles = async (page: Page, folder: string) =>
  (await storedEntries(page, `/${folder}/`)).map(({ bytes }) => bytes);

/** A map is drawn before it is stored, so a reload has to wait for this. */
export const untilLastMapStored = (page: Page) =>
  expect.poll(() => storedEntries(page, 'last-seen')).toHaveLength(1);

export const readDatabaseFile = async (page: Page) =>
  (await storedEntries(page, RECORDS.key))[0]!.bytes;

/** By their keys: the database file, and the files of the profiles' folders. */
export function writeEntries(page: Page, entries: Record<string, Uint8Array>) {
  const encoded = Object.entries(entries).map(([key, bytes]) => ({
    name: key === RECORDS.key ? RECORDS.name : FILES,
    key,
    base64: Buffer.from(bytes).toString('base64'),
  }));
  return page.evaluate(async (all) => {
    for (const { name, key, base64 } of all) {
      await new Promise((resolve) => {
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('files', 'readwrite');
          const file = Uint8Array.from(atob(base64), (text) => text.charCodeAt(0));
          transaction.objectStore('files').put(file, key);
          transaction.oncomplete = resolve;
        };
      });
    }
  }, encoded);
}

export const replaceDatabaseFile = (page: Page, bytes: Uint8Array) =>
  writeEntries(page, { [RECORDS.key]: bytes });
