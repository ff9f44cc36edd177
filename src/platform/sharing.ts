import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from '@/lib/base/files';

import { fillFile } from './fillFile';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, writeTo }: OutgoingFile): Promise<void> {
  // Joined by the library, a name keeps its square brackets, and Android refuses the URI.
  const file = new File(`${outbox().uri}/${encodeURIComponent(name)}`);
  try {
    await fillFile(file, writeTo);
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

/** Run at start: another app may still be reading a shared file when the sheet closes. */
export function forgetSharedFiles(): void {
  // The picker leaves its copy of each picked file in the second.
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}
