/* Every frame carries a comment that says when and where it was made. */
import { strFromU8, strToU8 } from 'fflate';

import { PNG_HEAD_BYTES, pngChunk } from './png';
import { joinBytes } from '../../base/bytes/words';
import type { Pose2D } from '../../base/geometry/pose';

export interface FrameNote {
  /** By the uptime of the simulator's clock. */
  madeAtMs: number;
  pose: Pose2D;
}

const JPEG_COMMENT = [0xff, 0xfe];
/** A JPEG's first segment, which the note follows, can be 64 KB long. */
const SEARCHED_BYTES = 66_000;

export function formatOf(picture: Uint8Array): 'jpeg' | 'png' {
  return picture[0] === 0xff ? 'jpeg' : 'png';
}

export function withFrameNote(picture: Uint8Array, note: FrameNote): Uint8Array {
  const text = `<simulator>${JSON.stringify(note)}</simulator>`;
  const insert = (at: number, bytes: Uint8Array): Uint8Array =>
    joinBytes([picture.subarray(0, at), bytes, picture.subarray(at)]);
  if (formatOf(picture) === 'png') {
    return insert(PNG_HEAD_BYTES, pngChunk('tEXt', strToU8(`Comment\0${text}`)));
  }
  const length = text.length + 2;
  const marker = Uint8Array.of(...JPEG_COMMENT, length >> 8, length);
  return insert(4 + picture[4]! * 256 + picture[5]!, joinBytes([marker, strToU8(text)]));
}

export function readFrameNote(frame: Uint8Array): FrameNote | null {
  const head = strFromU8(frame.subarray(0, SEARCHED_BYTES), true);
  const found = /<simulator>(.*?)<\/simulator>/.exec(head);
  return found ? (JSON.parse(found[1]!) as FrameNote) : null;
}
