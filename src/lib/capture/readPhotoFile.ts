import { logError } from '../base/diagnostics';
import type { FileStore } from '../base/files';

/** Null where it cannot be read, for work that goes on without it. */
export function readPhotoFile(files: FileStore, path: string): Promise<Uint8Array | null> {
  return files.read(path).catch((error: unknown) => {
    logError('storage', 'read a photo', error);
    return null;
  });
}
