import { joinBytes } from '@/lib/base/bytes/words';
import type { Dial } from '@/lib/base/socket';
import { webSocketDial } from '@/lib/base/webSocketDial';

/** React Native decodes bytes from base64 in JavaScript, and a whole map would hold up the stick. */
const PIECE_BYTES = 96 * 1024;

const readPiece = (piece: Blob): Promise<Uint8Array> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(new Uint8Array(reader.result as ArrayBuffer));
    reader.onerror = () => reject(reader.error);
    reader.readAsArrayBuffer(piece);
  });

/** Its bytes lie outside the JavaScript heap, and are freed once it and its slices are closed. */
type PhoneBlob = Blob & { close(): void };

async function readBlob(blob: Blob): Promise<Uint8Array> {
  const opened = [blob];
  const pieces: Uint8Array[] = [];
  try {
    for (let at = 0; at < blob.size; at += PIECE_BYTES) {
      opened.push(blob.slice(at, at + PIECE_BYTES));
      pieces.push(await readPiece(opened.at(-1)!));
    }
    return joinBytes(pieces);
  } finally {
    for (const each of opened) (each as PhoneBlob).close();
  }
}

export const dial: Dial = (url, handlers) => webSocketDial(WebSocket, readBlob)(url, handlers);
