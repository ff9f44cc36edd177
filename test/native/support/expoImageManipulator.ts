import { File, Paths } from 'expo-file-system';
import type { ImageLoadOptions, ImageResult, SaveOptions } from 'expo-image-manipulator';
import { imageDimensionsFromData } from 'image-dimensions';
import { decode } from 'jpeg-js';
import { PNG } from 'pngjs';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

let savedCount = 0;

function asRgbaPng(bytes: Uint8Array) {
  const pixels = bytes[0] === 0xff ? decode(bytes) : PNG.sync.read(Buffer.from(bytes));
  return new Uint8Array(PNG.sync.write(pixels as PNG, { filterType: 0, deflateLevel: 1 }));
}

/** Reads a real picture file and leaves another in the cache, as on a phone, but keeps its pixels. */
async function render(
  uri: string,
  { maxWidth = Infinity, maxHeight = Infinity }: ImageLoadOptions,
) {
  const bytes = await new File(uri).bytes();
  const original = imageDimensionsFromData(bytes);
  if (!original) throw new Error(`Could not load the image: ${uri}`);
  const scale = Math.min(1, maxWidth / original.width, maxHeight / original.height);
  const size = { width: original.width * scale, height: original.height * scale };
  async function saveAsync({ format }: SaveOptions): Promise<ImageResult> {
    const saved = new File(Paths.cache, `manipulated-${++savedCount}.jpg`);
    await saved.write(format === 'png' ? asRgbaPng(bytes) : bytes);
    return { uri: saved.uri, ...size };
  }
  return { ...size, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate: (uri: string, options: ImageLoadOptions = {}) => ({
    renderAsync: () => render(uri, options),
    release() {},
  }),
};
