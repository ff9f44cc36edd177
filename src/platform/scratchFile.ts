import { File } from 'expo-file-system';

/** Reads and removes a file that a library has left in the cache. */
export function takeScratchFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
