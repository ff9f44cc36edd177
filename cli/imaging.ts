/* What a phone's image manipulator does for the app, in plain Node. */
import { decode, encode } from 'jpeg-js';
import { PNG } from 'pngjs';

import type { FileStore } from '@/lib/base/files';
import { clamp } from '@/lib/base/geometry/pose';
import { runWhole } from '@/lib/base/time/slices';
import type { Crop } from '@/lib/capture/crop';
import type { Imaging, PhotoSource } from '@/lib/capture/imaging';
import { greyOf, type Pixels } from '@/lib/capture/pixels';
import { type Grey, resize } from '@/lib/capture/subject/grey';

const THUMBNAIL_QUALITY = 75;
const PHOTOS_HELD = 2;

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

/** Averages whole squares of pixels, which is far quicker than resizing by any factor. */
function shrunkBy(factor: number, photo: Pixels): Pixels {
  const [width, height] = [Math.floor(photo.width / factor), Math.floor(photo.height / factor)];
  const { data: from } = photo;
  const data = new Uint8Array(4 * width * height);
  const area = factor * factor;
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0; x < width; x++, to += 4) {
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = 4 * (row * photo.width + x * factor);
        for (let at = start; at < start + 4 * factor; at += 4) {
          red += from[at]!;
          green += from[at + 1]!;
          blue += from[at + 2]!;
        }
      }
      data[to] = red / area;
      data[to + 1] = green / area;
      data[to + 2] = blue / area;
    }
  }
  return { width, height, data };
}

function thumbnailOf(whole: Pixels, longerSidePx: number): Uint8Array {
  const factor = Math.floor(Math.max(whole.width, whole.height) / longerSidePx);
  const photo = shrunkBy(clamp(factor, 1, Math.min(whole.width, whole.height)), whole);
  const { width, height } = photo;
  const widthPx = Math.ceil(width * Math.min(1, longerSidePx / Math.max(width, height)));
  return encode(cropPixels(photo, { x: 0, y: 0, width, height }, widthPx), THUMBNAIL_QUALITY).data;
}

export type PixelWork = {
  thumbnail(bytes: Uint8Array, longerSidePx: number): Promise<Uint8Array>;
  grey(bytes: Uint8Array, widthPx: number): Promise<Grey>;
  crop(bytes: Uint8Array, crop: Crop, widthPx: number): Promise<Pixels>;
};

/** A photo is searched, read and shrunk in turn, with its reference in between, and decoded once. */
export function pixelWork(
  decodePhoto = async (bytes: Uint8Array): Promise<Pixels> => decodePixels(bytes),
): PixelWork {
  const recent: { bytes: Uint8Array; pixels: Promise<Pixels> }[] = [];
  function decoded(bytes: Uint8Array): Promise<Pixels> {
    const at = recent.findIndex((photo) => Buffer.compare(photo.bytes, bytes) === 0);
    const [known] = at < 0 ? [] : recent.splice(at, 1);
    recent.splice(PHOTOS_HELD - 1);
    recent.unshift(known ?? { bytes, pixels: decodePhoto(bytes) });
    return recent[0]!.pixels;
  }
  return {
    thumbnail: async (bytes, longerSidePx) => thumbnailOf(await decoded(bytes), longerSidePx),
    async grey(bytes, widthPx) {
      const grey = runWhole(greyOf(await decoded(bytes)));
      return grey.width > widthPx ? runWhole(resize(grey, widthPx)) : grey;
    },
    crop: async (bytes, crop, widthPx) => cropPixels(await decoded(bytes), crop, widthPx),
  };
}

export function nodeImaging(
  files: Pick<FileStore, 'read'>,
  work: PixelWork = pixelWork(),
): Imaging {
  const bytesOf = async (source: PhotoSource): Promise<Uint8Array> =>
    'filePath' in source ? files.read(source.filePath) : source.bytes;
  return {
    makeThumbnail: async (filePath, longerSidePx) =>
      work.thumbnail(await files.read(filePath), longerSidePx),
    readGrey: async (source, widthPx) => work.grey(await bytesOf(source), widthPx),
    readCrop: async (source, crop, widthPx) => work.crop(await bytesOf(source), crop, widthPx),
  };
}
