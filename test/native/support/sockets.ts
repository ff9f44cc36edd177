import { fromByteArray } from 'base64-js';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import type { Dial, Socket } from '@/lib/base/socket';

/** The binary frames that the native half still holds. */
export const blobs = new Map<string, Uint8Array>();
let blobCount = 0;

jest.mock('react-native/Libraries/Blob/NativeFileReaderModule', () => ({
  __esModule: true,
  default: { readAsDataURL: async (blob: BlobData) => mockDataUrl(blob) },
}));

interface BlobData {
  blobId: string;
  offset: number;
  size: number;
}

function mockDataUrl({ blobId, offset, size }: BlobData) {
  return `data:;base64,${fromByteArray(blobs.get(blobId)!.subarray(offset, offset + size))}`;
}

/** Puts React Native's own WebSocket in place, with its native half leading to a simulated robot. */
export function routeSocketsTo(dial: Dial) {
  const sockets = new Map<number, Socket>();
  const emit = (event: string, body: object) => DeviceEventEmitter.emit(`websocket${event}`, body);
  Object.assign(NativeModules.BlobModule, {
    addWebSocketHandler() {},
    removeWebSocketHandler() {},
    release: (blobId: string) => blobs.delete(blobId),
  });
  Object.assign(NativeModules.WebSocketModule, {
    connect(url: string, _protocols: unknown, _options: unknown, id: number) {
      const socket = dial(url, {
        onOpen: () => emit('Open', { id }),
        onText: (data) => emit('Message', { id, type: 'text', data }),
        onBytes(bytes) {
          const blobId = `blob ${blobCount++}`;
          blobs.set(blobId, bytes);
          emit('Message', { id, type: 'blob', data: { blobId, offset: 0, size: bytes.length } });
        },
        onClose: () => emit('Failed', { id }),
      });
      sockets.set(id, socket);
    },
    send: (text: string, id: number) => sockets.get(id)?.send(text),
    close: (_code: number, _reason: string, id: number) => sockets.get(id)?.close(),
  });
  globalThis.WebSocket = require('react-native/Libraries/WebSocket/WebSocket').default;
  globalThis.FileReader = require('react-native/Libraries/Blob/FileReader').default;
}
