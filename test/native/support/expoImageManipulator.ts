import { File, Paths } from 'expo-file-system';
import type {
  ActionCrop,
  ImageLoadOptions,
  ImageResult,
  SaveOptions,
} from 'expo-image-manipulator';
import { imageDimensionsFromData } from 'image-dimensions';
import { PNG } from 'pngjs';

import { cropPixels, decodePixels } from '../../../cli/imaging';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

let savedCount = 0;

interface Edits {
  crop?: ActionCrop['crop'];
  width?: number;
}

function asRgbaPng(bytes: Uint8Array, { crop, width }: Edits) {
  const whole = decodePixels(bytes);
  const pixels = crop
    ? cropPixels(whole, { ...crop, x: crop.originX, y: crop.originY }, width ?? crop.width)
    : whole;
  return new Uint8Array(
    PNG.sync.write({ ...pixels, data: Buffer.from(pixels.data) } as PNG, {
      filterType: 0,
      deflateLevel: 1,
    }),
  );
}

/** Reads a real picture file and leaves another in the cache, as on a phone, but shrinks only a crop. */
async function render(
  uri: string,
  { maxWidth = Infinity, maxHeight = Infinity }: ImageLoadOptions,
  edits: Edits,
) {
  const bytes = await new File(uri).bytes();
  const original = imageDimensionsFromData(bytes);
  if (!original) throw new Error(`Could not load the image: ${uri}`);
  const scale = Math.min(1, maxWidth / original.width, maxHeight / original.height);
  const size = { width: original.width * scale, height: original.height * scale };
  async function saveAsync({ format }: SaveOptions): Promise<ImageResult> {
    const saved = new File(Paths.cache, `manipulated-${++savedCount}.jpg`);
    await saved.write(format === 'png' ? asRgbaPng(bytes, edits) : bytes);
    return { uri: saved.uri, ...size };
  }
  return { ...size, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(uri: string, options: ImageLoadOptions = {}) {
    const edits: Edits = {};
    const context = {
      crop: (crop: Edits['crop']) => (Object.assign(edits, { crop }), context),
      resize: (size: Edits) => (Object.assign(edits, size), context),
      renderAsync: () => render(uri, options, edits),
      release() {},
    };
    return context;
  },
};
