import { dial } from '@/platform/dial';

import { blobs, routeSocketsTo } from './support/sockets';

test('a binary frame is read in pieces, ahead of the text behind it, and then freed', async () => {
  const sent = new Uint8Array(250_001).map((_, at) => at % 251);
  routeSocketsTo((_url, robot) => {
    void Promise.resolve().then(() => {
      robot.onOpen();
      robot.onBytes?.(sent);
      robot.onText('behind');
    });
    return { send() {}, close() {} };
  });
  const reads = jest.spyOn(FileReader.prototype, 'readAsArrayBuffer');
  const received = await new Promise<Uint8Array | null>((resolve) => {
    let bytes: Uint8Array | null = null;
    dial('ws://127.0.0.1:9090', {
      onOpen() {},
      onBytes: (frame) => (bytes = frame),
      onText: () => resolve(bytes),
      onClose() {},
    });
  });
  expect(Buffer.compare(received!, sent)).toBe(0);
  expect([reads.mock.calls.length, blobs.size]).toEqual([3, 0]);
});
