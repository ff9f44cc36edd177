import { logError } from '../base/diagnostics';
import type { FileStore } from '../base/files';

/** Null where it cannot be read. An export says so in its place, and goes on. */
export function readPhotoFile(files: FileStore, path: string): Promise<Uint8Array | null> {
  return files.read(path).catch((error: unknown) => {
    logError('storage', 'read a photo', error);
    return null;
  });
}

/**
 * A multiple of 3, so that the pieces' base64 joins up. Small enough that, without a JIT, encoding
 * or writing one does not hold up a velocity command.
 */
const PIECE_BYTES = 3 * 64 * 1024;

export function* piecesOf(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    yield bytes.subarray(start, start + PIECE_BYTES);
  }
}
