import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { IncomingFile } from '@/lib/base/files';

/** Null where the user picks none. Any type is offered: mail and chat apps often lose a file's own. */
export async function askForFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  const byteCount = file.size ?? 0;
  return {
    byteCount,
    async read(start = 0, end = byteCount) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return await handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
  };
}
