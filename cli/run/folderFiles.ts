import { existsSync, fstatSync, openSync, readSync } from 'node:fs';
import { mkdir, open, readdir, readFile, rename, rm, statfs } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import writeFileAtomic from 'write-file-atomic';

import type { FileStore, IncomingFile, OutgoingFile } from '@/lib/base/files';

export function folderFiles(root: string): FileStore {
  const at = (path: string): string => join(root, path);
  return {
    async write(path, bytes) {
      await mkdir(dirname(at(path)), { recursive: true });
      await writeFileAtomic(at(path), Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length));
    },
    // A Buffer's `slice` does not copy, as the app's code expects.
    read: async (path) => new Uint8Array(await readFile(at(path))),
    async list(folder) {
      if (!existsSync(at(folder))) return [];
      const entries = await readdir(at(folder), { withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
    },
    async remove(...paths) {
      for (const path of paths) await rm(at(path), { force: true });
    },
    removeFolder: (folder) => rm(at(folder), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = await statfs(root);
      return bavail * bsize;
    },
  };
}

/** It stays open, so that a file which is replaced meanwhile is still read as one. */
export function openIncoming(path: string): IncomingFile {
  const descriptor = openSync(path, 'r');
  const byteCount = fstatSync(descriptor).size;
  // A folder opens like a file, and fails only here.
  readSync(descriptor, new Uint8Array(1), 0, 1, 0);
  return {
    byteCount,
    async read(start = 0, end = byteCount) {
      const bytes = new Uint8Array(end - start);
      return bytes.subarray(0, readSync(descriptor, bytes, 0, bytes.length, start));
    },
  };
}

/** Gives its path. Whatever copies from the folder finds it whole or not at all. */
export async function saveOutgoing(
  folder: string,
  { name, writeTo }: OutgoingFile,
): Promise<string> {
  const [draft, path] = [join(folder, '.unfinished'), join(folder, name)];
  const handle = await open(draft, 'w');
  try {
    await writeTo((bytes) => handle.writeFile(bytes));
    await handle.sync();
  } finally {
    await handle.close();
  }
  await rename(draft, path);
  return path;
}
