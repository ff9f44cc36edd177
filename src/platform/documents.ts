import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { IncomingFile } from '@/lib/base/files';

/** Null where the user picks none. Any type is offered: mail and chat apps often lose a file's own. */
export async function pickDocument(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync();
  if (!assets?.[0]) return null;
  const file = new File(assets[0].uri);
  return { byteCount: file.size ?? 0, read: () => file.bytes() };
}
