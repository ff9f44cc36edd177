import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/base/files';

import { fillFile } from './fillFile';
import { newId } from './ids';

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
    return directory.list().flatMap((entry) => (entry instanceof File ? entry.name : []));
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
