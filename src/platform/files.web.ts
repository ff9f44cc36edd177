import { createStore, delMany, get, promisifyRequest, set, setMany } from 'idb-keyval';

import type { FileStore } from '@/lib/base/files';

const store = createStore('robot-navigation-control-files', 'files');

const under = (folder: string): IDBKeyRange => IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);

async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = await get<Uint8Array<ArrayBuffer>>(path, store);
  if (!bytes) throw new Error('The file is missing');
  return bytes;
}

export const files: FileStore = {
  // IndexedDB would keep the whole buffer behind a view.
  write: (path, bytes) => set(path, bytes.slice(), store),
  writeAll: (all) =>
    setMany(
      all.map(([path, bytes]) => [path, bytes.slice()]),
      store,
    ),
  read,
  async list(folder) {
    const paths = await store('readonly', (all) => promisifyRequest(all.getAllKeys(under(folder))));
    const names = paths.map((path) => String(path).slice(folder.length + 1));
    return names.filter((name) => !name.includes('/'));
  },
  remove: (...paths) => delMany(paths, store),
  removeFolder: (folder) =>
    store('readwrite', (all) => {
      all.delete(under(folder));
      return promisifyRequest<void>(all.transaction);
    }),
  async freeBytes() {
    if (!window.isSecureContext) return null;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};

export async function openFileUri(path: string): Promise<{ uri: string; release(): void }> {
  const uri = URL.createObjectURL(new Blob([await read(path)]));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}
