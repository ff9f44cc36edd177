import type { FileStore } from '@/lib/base/files';

export class MemoryFiles implements FileStore {
  contents = new Map<string, Uint8Array>();
  isFull = false;

  async write(path: string, bytes: Uint8Array) {
    if (this.isFull) throw new Error('No space left on device');
    this.contents.set(path, bytes.slice());
  }

  async read(path: string) {
    const bytes = this.contents.get(path);
    if (!bytes) throw new Error(`No such file: ${path}`);
    return bytes;
  }

  async list(folder: string) {
    const names = this.under(folder).map((path) => path.slice(folder.length + 1));
    return names.filter((name) => !name.includes('/'));
  }

  async remove(...paths: string[]) {
    for (const path of paths) this.contents.delete(path);
  }

  async removeFolder(folder: string) {
    for (const path of this.under(folder)) this.contents.delete(path);
  }

  async freeBytes() {
    return this.isFull ? 0 : 2 ** 34;
  }

  private under(folder: string) {
    return [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
  }
}
