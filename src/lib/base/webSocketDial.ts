import { logError } from './diagnostics';
import type { Dial } from './socket';
import { createSerialQueue } from './time/serialQueue';

/**
 * A `Dial` over the standard WebSocket: React Native's, the browser's, or `ws` in Node. With
 * `readBlob`, binary frames are taken as blobs, and later frames wait while one is read.
 */
export function webSocketDial(
  Implementation: typeof WebSocket,
  readBlob?: (blob: Blob) => Promise<Uint8Array>,
): Dial {
  return (url, handlers) => {
    let isAbandoned = false;
    let socket: WebSocket | undefined;
    const reportClosed = (): void => {
      if (isAbandoned) return;
      isAbandoned = true;
      handlers.onClose();
    };
    const deliver = (frame: string | Uint8Array): void => {
      if (isAbandoned) return;
      if (typeof frame === 'string') handlers.onText(frame);
      else handlers.onBytes?.(frame);
    };
    try {
      const dialled = new Implementation(url);
      // Android ignores close() while connecting, so an abandoned socket is closed once it opens.
      dialled.onopen = () => (isAbandoned ? dialled.close() : handlers.onOpen());
      if (readBlob && handlers.onBytes) {
        const inTurn = createSerialQueue();
        dialled.binaryType = 'blob';
        dialled.onmessage = ({ data }: { data: string | Blob }) =>
          void inTurn(async () =>
            deliver(typeof data === 'string' ? data : await readBlob(data)),
          ).catch((error: unknown) => logError('link', 'read a binary frame', error));
      } else {
        dialled.binaryType = 'arraybuffer';
        dialled.onmessage = ({ data }: { data: string | ArrayBuffer }) =>
          deliver(typeof data === 'string' ? data : new Uint8Array(data));
      }
      dialled.onerror = reportClosed;
      dialled.onclose = reportClosed;
      socket = dialled;
    } catch (error) {
      // A browser throws for ws:// from an https page, and for ports that it blocks.
      logError('link', 'open a socket', error);
      void Promise.resolve().then(reportClosed);
    }
    return {
      send(text) {
        if (!isAbandoned && socket?.readyState === Implementation.OPEN) socket.send(text);
      },
      close() {
        isAbandoned = true;
        socket?.close();
      },
    };
  };
}
