import { getDocumentAsync } from 'expo-document-picker';

import type { IncomingFile } from '@/lib/base/files';

export async function askForFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  if (!file) return null;
  return {
    byteCount: file.size,
    read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  };
}
