import type { File } from 'expo-file-system';

import type { OutgoingFile } from '@/lib/base/files';

/**
 * Writes through a handle, which rejects on a full disk. `File.write` does not: on Android it can
 * write a part and succeed, and on iOS its append raises an exception that ends the app.
 */
export async function fillFile(file: File, writeTo: OutgoingFile['writeTo']): Promise<void> {
  file.create({ intermediates: true, overwrite: true });
  const handle = file.open();
  try {
    await writeTo((bytes) => handle.writeBytes(bytes));
  } finally {
    handle.close();
  }
}
