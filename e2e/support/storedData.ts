import type { Page } from '@playwright/test';

/** Every entry of every IndexedDB database, with its bytes as Latin-1 text. */
export function storedEntries(page: Page) {
  return page.evaluate(async () => {
    const resultOf = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const entries: { key: string; text: string }[] = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await resultOf(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        const [keys, values] = await Promise.all([
          resultOf(store.getAllKeys()),
          resultOf(store.getAll()),
        ]);
        const decoder = new TextDecoder('latin1');
        keys.forEach((key, at) =>
          entries.push({ key: String(key), text: decoder.decode(values[at]) }),
        );
      }
      database.close();
    }
    return entries;
  });
}
