import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { MakeThumbnail } from '@/lib/capture/thumbnails';

import { openFileUri } from './files';
import { takeScratchFile } from './scratchFile';

const JPEG_QUALITY = 0.75;

/** Shrunk while it is decoded, so that the whole picture is never in memory. */
export const makeThumbnail: MakeThumbnail = async (filePath, longerSidePx) => {
  const original = await openFileUri(filePath);
  const bounds = { maxWidth: longerSidePx, maxHeight: longerSidePx };
  const context = ImageManipulator.manipulate(original.uri, bounds);
  const image = await context.renderAsync().finally(() => {
    context.release();
    original.release();
  });
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })
    .finally(() => image.release());
  return takeScratchFile(saved.uri);
};
