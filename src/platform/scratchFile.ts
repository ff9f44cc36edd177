import { File, Paths } from 'expo-file-system';

import { fillFile } from './fillFile';
import { newId } from './ids';

/** A URI for bytes that a library wants as a file, good until released. */
export async function openScratchUri(
  bytes: Uint8Array,
  extension: string,
): Promise<{ uri: string; release(): void }> {
  const file = new File(Paths.cache, `scratch-${newId()}.${extension}`);
  await fillFile(file, (append) => append(bytes));
  return { uri: file.uri, release: () => file.delete() };
}

/** Reads and removes a file that a library has left in the cache. */
export function takeScratchFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  return file.bytes().finally(() => file.delete());
}
