import {
  type ImageLoadOptions,
  ImageManipulator,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import { systemClock } from '@/lib/base/time/clock';
import { runSliced } from '@/lib/base/time/slices';
import type { Imaging } from '@/lib/capture/imaging';
import { PHOTO_FORMATS } from '@/lib/capture/photoPaths';
import { greyOfPng } from '@/lib/capture/subject/greyOfPng';

import { openFileUri } from './files';
import { openScratchUri, takeScratchFile } from './scratchFile';

const JPEG_QUALITY = 0.75;

/** Shrunk while it is decoded, so that the whole photo is never in memory. */
async function shrink(
  original: { uri: string; release(): void },
  bounds: ImageLoadOptions,
  options: SaveOptions,
): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(original.uri, bounds);
  const image = await context.renderAsync().finally(() => {
    context.release();
    original.release();
  });
  const saved = await image.saveAsync(options).finally(() => image.release());
  return takeScratchFile(saved.uri);
}

export const imaging: Imaging = {
  async makeThumbnail(filePath, longerSidePx) {
    const bounds = { maxWidth: longerSidePx, maxHeight: longerSidePx };
    return shrink(await openFileUri(filePath), bounds, {
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  },
  async readGrey(source, widthPx) {
    const original = await ('filePath' in source
      ? openFileUri(source.filePath)
      : openScratchUri(source.bytes, PHOTO_FORMATS[source.format].extension));
    const png = await shrink(original, { maxWidth: widthPx }, { format: SaveFormat.PNG });
    return runSliced(systemClock, greyOfPng(png));
  },
};
