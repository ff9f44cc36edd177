import {
  type ImageLoadOptions,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
  type SaveOptions,
} from 'expo-image-manipulator';

import { systemClock } from '@/lib/base/time/clock';
import { runSliced } from '@/lib/base/time/slices';
import type { Imaging, PhotoSource } from '@/lib/capture/imaging';
import { PHOTO_FORMATS } from '@/lib/capture/photoPaths';
import { greyOf } from '@/lib/capture/pixels';
import { pixelsOfPng } from '@/lib/capture/pixelsOfPng';

import { openFileUri } from './files';
import { openScratchUri, takeScratchFile } from './scratchFile';

const JPEG_QUALITY = 0.75;

/** With `bounds` it is shrunk while it is decoded, so that the whole photo is never in memory. */
async function convert(
  source: PhotoSource,
  bounds: ImageLoadOptions | undefined,
  options: SaveOptions,
  edit?: (context: ImageManipulatorContext) => void,
): Promise<Uint8Array> {
  const original = await ('filePath' in source
    ? openFileUri(source.filePath)
    : openScratchUri(source.bytes, PHOTO_FORMATS[source.format].extension));
  const context = ImageManipulator.manipulate(original.uri, bounds);
  edit?.(context);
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
    return convert({ filePath }, bounds, { format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  },
  async readGrey(source, widthPx) {
    const png = await convert(source, { maxWidth: widthPx }, { format: SaveFormat.PNG });
    return runSliced(systemClock, greyOf(await runSliced(systemClock, pixelsOfPng(png))));
  },
  async readCrop(source, { x, y, width, height }, widthPx) {
    const png = await convert(source, undefined, { format: SaveFormat.PNG }, (context) =>
      context.crop({ originX: x, originY: y, width, height }).resize({ width: widthPx }),
    );
    return runSliced(systemClock, pixelsOfPng(png));
  },
};
