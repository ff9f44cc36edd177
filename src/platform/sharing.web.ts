import type { OutgoingFile } from '@/lib/files/outgoingFile';

const DOWNLOAD_START_MS = 60_000;

/** Starts a download. Each piece becomes a Blob at once, which the browser can keep on disk. */
export async function shareFile({ name, mimeType, writeTo }: OutgoingFile): Promise<void> {
  const pieces: Blob[] = [];
  await writeTo(async (bytes) => {
    pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>]));
  });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
}

export function forgetSharedFiles(): void {}
