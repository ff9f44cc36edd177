import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { Dial, Socket } from '@/lib/base/socket';

/** Puts React Native's own WebSocket in place, with its native half leading to a simulated robot. */
export function routeSocketsTo(dial: Dial) {
  const sockets = new Map<number, Socket>();
  const emit = (event: string, body: object) => DeviceEventEmitter.emit(`websocket${event}`, body);
  Object.assign(NativeModules.WebSocketModule, {
    connect(url: string, _protocols: unknown, _options: unknown, id: number) {
      const socket = dial(url, {
        onOpen: () => emit('Open', { id }),
        onText: (data) => emit('Message', { id, type: 'text', data }),
        onClose: () => emit('Failed', { id }),
      });
      sockets.set(id, socket);
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (_code: number, _reason: string, id: number) => sockets.get(id)?.close(),
  });
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
}
