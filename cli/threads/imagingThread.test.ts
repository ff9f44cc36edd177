import { encode } from 'jpeg-js';
import { expect, test, vi } from 'vitest';

import { startThread } from './startThread';
import { decodePixels, nodeImaging, pixelWork, type PixelWork } from '../imaging';

const [WIDTH, HEIGHT] = [1000, 600];
const isBright = (at: number) => (at >> 2) % WIDTH < WIDTH / 2;
const data = new Uint8Array(4 * WIDTH * HEIGHT).map((_, at) => (isBright(at) ? 200 : 40));
const PHOTO = new Uint8Array(encode({ width: WIDTH, height: HEIGHT, data }, 90).data);
const CROP = { x: 490, y: 0, width: 20, height: 10 };

test('the thread reads a photo, and goes on after a damaged one', async () => {
  const work = startThread<PixelWork>('imagingThread', 48);
  await expect(work.grey(PHOTO.slice(0, 200), 320)).rejects.toThrow('cannot be decoded');
  const { width, values } = await work.grey(PHOTO, 320);
  expect([width, values[0], values[319]]).toEqual([320, 200, 40]);
  const small = decodePixels(await work.thumbnail(PHOTO, 400));
  expect([small.width, small.height]).toEqual([400, 240]);
  expect([small.data[0]! > 190, small.data[4 * 399]! < 50]).toEqual([true, true]);
});

test('a photo is decoded once, from the camera to its thumbnail', async () => {
  const decode = vi.fn(async (bytes: Uint8Array) => decodePixels(bytes));
  const imaging = nodeImaging({ read: async () => PHOTO.slice() }, pixelWork(decode));
  await imaging.readGrey({ format: 'jpeg', bytes: PHOTO }, 320);
  await imaging.readCrop({ format: 'jpeg', bytes: PHOTO }, CROP, 20);
  await imaging.makeThumbnail('stored.jpg', 400);
  expect(decode).toHaveBeenCalledOnce();
});
