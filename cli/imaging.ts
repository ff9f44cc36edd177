/* What a phone's image manipulator does for the app, in plain Node. */
import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';

import type { FileStore } from '@/lib/base/files';
import { runWhole } from '@/lib/base/time/slices';
import type { Imaging } from '@/lib/capture/imaging';
import { type Grey, resize } from '@/lib/capture/subject/grey';
import { lumaOf } from '@/lib/capture/subject/greyOfPng';

const THUMBNAIL_QUALITY = 75;

function decodeRgba(bytes: Uint8Array): { width: number; height: number; data: Uint8Array } {
  const isJpeg = bytes[0] === 0xff;
  return isJpeg ? decode(bytes, { useTArray: true }) : PNG.sync.read(Buffer.from(bytes));
}

export function decodeGrey(bytes: Uint8Array): Grey {
  const { width, height, data } = decodeRgba(bytes);
  const values = new Uint8Array(width * height);
  for (let to = 0, at = 0; to < values.length; to++, at += 4) {
    values[to] = lumaOf(data[at]!, data[at + 1]!, data[at + 2]!);
  }
  return { width, height, values };
}

function thumbnailOf(bytes: Uint8Array, longerSidePx: number): Uint8Array {
  const { width, height, data } = decodeRgba(bytes);
  const smallWidth = Math.ceil(width * Math.min(1, longerSidePx / Math.max(width, height)));
  const channels = [0, 1, 2].map((channel) => {
    const values = new Uint8Array(width * height).map((_, at) => data[4 * at + channel]!);
    return runWhole(resize({ width, height, values }, smallWidth)).values;
  });
  const rgba = new Uint8Array(4 * channels[0]!.length).map(
    (_, at) => channels[at % 4]?.[at >> 2] ?? 255,
  );
  const small = { width: smallWidth, height: rgba.length / 4 / smallWidth, data: rgba };
  return encode(small, THUMBNAIL_QUALITY).data;
}

export function nodeImaging(files: FileStore): Imaging {
  return {
    makeThumbnail: async (filePath, longerSidePx) =>
      thumbnailOf(await files.read(filePath), longerSidePx),
    readGrey: async (source) =>
      decodeGrey('filePath' in source ? await files.read(source.filePath) : source.bytes),
  };
}
