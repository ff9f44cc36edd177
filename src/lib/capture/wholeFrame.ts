import { toByteArray } from 'base64-js';
import { imageDimensionsFromData } from 'image-dimensions';

import { wholeJpeg } from './wholeJpeg';
import { joinBytes } from '../base/bytes/words';
import type { Sliced } from '../base/time/slices';
import type { CameraFrame } from '../robot/camera/cameraFrame';

/** A multiple of 4. */
const BASE64_PER_SLICE = 65_536;
const PNG_SIGNATURE_BYTES = 8;
const PNG_CHUNK_FRAME_BYTES = 12;
const PNG_END = 'IEND';

/** A frame that is known to open, with nothing missing. */
export interface WholeFrame extends Pick<CameraFrame, 'topic' | 'format'> {
  bytes: Uint8Array;
  width: number;
  height: number;
}

function* wholePng(bytes: Uint8Array): Sliced<Uint8Array | null> {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = PNG_SIGNATURE_BYTES; at + PNG_CHUNK_FRAME_BYTES <= bytes.length;) {
    const name = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    if (!/^[a-z]{4}$/i.test(name)) return null;
    at += view.getUint32(at) + PNG_CHUNK_FRAME_BYTES;
    if (name === PNG_END) return bytes.subarray(0, at);
    yield;
  }
  return null;
}

/** Null where the frame is cut short or damaged. */
export function* wholeFrame({ topic, format, base64 }: CameraFrame): Sliced<WholeFrame | null> {
  if (base64.length % 4 !== 0) return null;
  const pieces: Uint8Array[] = [];
  for (let at = 0; at < base64.length; at += BASE64_PER_SLICE) {
    pieces.push(toByteArray(base64.slice(at, at + BASE64_PER_SLICE)));
    yield;
  }
  const bytes = yield* (format === 'jpeg' ? wholeJpeg : wholePng)(joinBytes(pieces));
  const size = bytes && imageDimensionsFromData(bytes);
  return size ? { topic, format, bytes, width: size.width, height: size.height } : null;
}
