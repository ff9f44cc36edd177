/* Work on a large photo takes longer than a Stop may. */
import decodeJpeg, { dispose } from '@jsquash/jpeg/decode';
import { imageDimensionsFromData } from 'image-dimensions';

import type { Pixels } from '@/lib/capture/pixels';

import { serveMethods } from './startThread';
import { decodePixels, pixelWork } from '../imaging';

const MOST_PIXELS = 100_000_000;

/** MozJPEG takes a seventh of the time of the plain decoder, and leaves far less garbage. */
async function decodePhoto(bytes: Uint8Array): Promise<Pixels> {
  const size = imageDimensionsFromData(bytes);
  if (!size || size.width * size.height > MOST_PIXELS) throw new Error('This is no photo');
  if (size.type !== 'jpeg') return decodePixels(bytes);
  try {
    const { width, height, data } = await decodeJpeg(bytes.slice().buffer);
    return { width, height, data: new Uint8Array(data.buffer, data.byteOffset, data.length) };
  } catch (cause) {
    // It gives up without freeing its memory.
    dispose();
    throw new Error('The JPEG cannot be decoded', { cause });
  }
}

serveMethods(pixelWork(decodePhoto));
