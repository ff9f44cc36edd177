import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/base/files';

import { fillFile } from './fillFile';
import { newId } from './ids';

/** No folder has one. */
const HAS_EXTENSION = /\.\w+$/;

export const files: FileStore = {
  async write(path, bytes) {
    // Written beside the documents and then moved, so that a kill leaves no half file among them.
    const draft = new File(Paths.cache, `draft-${newId()}`);
    const target = new File(Paths.document, path);
    try {
      await fillFile(draft, (append) => append(bytes));
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await draft.move(target, { overwrite: true });
    } catch (error) {
      if (draft.exists) draft.delete();
      throw error;
    }
  },
  read: (path) => new File(Paths.document, path).bytes(),
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    if (!directory.exists) return [];
    // `list()` would make a native object and parse several URLs for each of thousands of photos.
    const names = directory.info().files ?? [];
    return names.filter((name) => HAS_EXTENSION.test(name) || new File(directory, name).exists);
  },
  async remove(...paths) {
    for (const path of paths) {
      const file = new File(Paths.document, path);
      if (file.exists) file.delete();
    }
  },
  async removeFolder(folder) {
    const directory = new Directory(Paths.document, folder);
    if (directory.exists) directory.delete();
  },
  freeBytes: async () => Paths.availableDiskSpace,
};

/** A URI that an image view can load, good until released. */
export async function openFileUri(path: string): Promise<{ uri: string; release(): void }> {
  return { uri: new File(Paths.document, path).uri, release: () => undefined };
}
