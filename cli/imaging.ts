/* What a phone's image manipulator does for the app, in plain Node. */
import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';

import type { FileStore } from '@/lib/base/files';
import { runWhole } from '@/lib/base/time/slices';
import type { Crop } from '@/lib/capture/crop';
import type { Imaging, PhotoSource } from '@/lib/capture/imaging';
import { greyOf, type Pixels } from '@/lib/capture/pixels';
import { type Grey, resize } from '@/lib/capture/subject/grey';

const THUMBNAIL_QUALITY = 75;

export function decodePixels(bytes: Uint8Array): Pixels {
  const isJpeg = bytes[0] === 0xff;
  return isJpeg ? decode(bytes, { useTArray: true }) : PNG.sync.read(Buffer.from(bytes));
}

export const decodeGrey = (bytes: Uint8Array): Grey => runWhole(greyOf(decodePixels(bytes)));

export function cropPixels(photo: Pixels, { x, y, width, height }: Crop, widthPx: number): Pixels {
  const channels = [0, 1, 2].map((channel) => {
    const values = new Uint8Array(width * height);
    for (let row = 0, to = 0; row < height; row++) {
      let at = 4 * ((y + row) * photo.width + x) + channel;
      for (let column = 0; column < width; column++, at += 4) values[to++] = photo.data[at]!;
    }
    return runWhole(resize({ width, height, values }, widthPx));
  });
  const data = new Uint8Array(4 * channels[0]!.values.length).fill(255);
  channels.forEach(({ values }, channel) => {
    for (let at = 0; at < values.length; at++) data[4 * at + channel] = values[at]!;
  });
  return { width: widthPx, height: channels[0]!.height, data };
}

function thumbnailOf(bytes: Uint8Array, longerSidePx: number): Uint8Array {
  const photo = decodePixels(bytes);
  const { width, height } = photo;
  const widthPx = Math.ceil(width * Math.min(1, longerSidePx / Math.max(width, height)));
  return encode(cropPixels(photo, { x: 0, y: 0, width, height }, widthPx), THUMBNAIL_QUALITY).data;
}

export function nodeImaging(files: Pick<FileStore, 'read'>): Imaging {
  const bytesOf = async (source: PhotoSource): Promise<Uint8Array> =>
    'filePath' in source ? files.read(source.filePath) : source.bytes;
  return {
    makeThumbnail: async (filePath, longerSidePx) =>
      thumbnailOf(await files.read(filePath), longerSidePx),
    readGrey: async (source) => decodeGrey(await bytesOf(source)),
    readCrop: async (source, crop, widthPx) =>
      cropPixels(decodePixels(await bytesOf(source)), crop, widthPx),
  };
}
