import { logError } from './diagnostics';
import type { Dial } from './socket';

/** A `Dial` over the standard WebSocket: React Native's, the browser's, or `ws` in Node. */
export function webSocketDial(Implementation: typeof WebSocket): Dial {
  return (url, handlers) => {
    let isAbandoned = false;
    let socket: WebSocket | undefined;
    const reportClosed = (): void => {
      if (isAbandoned) return;
      isAbandoned = true;
      handlers.onClose();
    };
    try {
      const dialled = new Implementation(url);
      // Android ignores close() while connecting, so an abandoned socket is closed once it opens.
      dialled.onopen = () => (isAbandoned ? dialled.close() : handlers.onOpen());
      dialled.onmessage = ({ data }: { data: unknown }) => {
        if (!isAbandoned && typeof data === 'string') handlers.onText(data);
      };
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
