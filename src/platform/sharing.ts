import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { OutgoingFile } from '@/lib/files/outgoingFile';

const outbox = (): Directory => new Directory(Paths.cache, 'outbox');

/** Opens the share sheet. */
export async function shareFile({ name, mimeType, writeTo }: OutgoingFile): Promise<void> {
  outbox().create({ idempotent: true });
  const file = new File(outbox(), name);
  file.create({ overwrite: true });
  await writeTo((bytes) => file.write(bytes, { append: true }));
  await shareAsync(file.uri, { mimeType });
}

/** Run at start: another app may still be reading a shared file when the sheet closes. */
export function forgetSharedFiles(): void {
  if (outbox().exists) outbox().delete();
}
