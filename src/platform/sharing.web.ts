import type { OutgoingFile } from '@/lib/base/files';

const DOWNLOAD_START_MS = 60_000;
/** Each Blob costs a call to another process, so small pieces are gathered first. */
const BLOB_BYTES = 1024 * 1024;

/** Starts a download. The pieces become Blobs as they come, which the browser can keep on disk. */
export async function shareFile({ name, mimeType, writeTo }: OutgoingFile): Promise<void> {
  const blobs: Blob[] = [];
  const gathered: BlobPart[] = [];
  let gatheredBytes = 0;
  await writeTo(async (bytes) => {
    gathered.push(bytes.slice());
    gatheredBytes += bytes.length;
    if (gatheredBytes < BLOB_BYTES) return;
    blobs.push(new Blob(gathered.splice(0)));
    gatheredBytes = 0;
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([...blobs, ...gathered], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export function forgetSharedFiles(): void {}
