/* rosbridge's `png` encoding: the RGB bytes of the picture are the text of the whole frame. */
import { toByteArray } from 'base64-js';
import { strFromU8, Unzlib } from 'fflate';

import { refuseOversizedStart, refuseOversizedText } from './gridFaults';
import { PIXEL_BYTES, type Rows, unfilterRow } from './unfilter';
import { joinBytes, wordsOf } from '../../base/bytes/words';
import type { Sliced } from '../../base/time/slices';

const SIGNATURE_BYTES = 8;
const CHUNK_FRAME_BYTES = 12;
/** 8 bits, RGB, deflate, adaptive filters, not interlaced. */
const RGB_FORMAT = '8,2,0,0,0';
/** A map's text packs down to a thousandth, so even this much can unpack to 400 KB. */
const PACKED_SLICE_BYTES = 400;
/** Whole groups of four. */
const BASE64_SLICE = 64 * 1024;
const START_BYTES = 2048;

function readChunks(png: Uint8Array): { width: number; height: number; packed: Uint8Array[] } {
  const view = new DataView(png.buffer, png.byteOffset, png.length);
  const packed: Uint8Array[] = [];
  for (let at = SIGNATURE_BYTES; at + CHUNK_FRAME_BYTES <= png.length;) {
    const length = view.getUint32(at);
    const type = String.fromCharCode(...png.subarray(at + 4, at + 8));
    if (type === 'IDAT') packed.push(png.subarray(at + 8, at + 8 + length));
    at += length + CHUNK_FRAME_BYTES;
  }
  if (png.subarray(24, 29).join() !== RGB_FORMAT) throw new Error('Not an 8-bit RGB PNG');
  return { width: view.getUint32(16), height: view.getUint32(20), packed };
}

/** Takes the unpacked stream in pieces of any length, and unfilters each row as it completes. */
class RowWriter {
  private readonly rows: Rows;
  private readonly end: number;
  private start: number;
  private filter = 0;
  /** Of the row in hand. -1 until its filter byte has come. */
  private filledBytes = -1;

  constructor(rowBytes: number, rowCount: number) {
    const filtered = new Uint8Array(Math.ceil(rowBytes / 4) * 4);
    this.start = rowBytes;
    this.end = rowBytes * (rowCount + 1);
    const image = new Uint8Array(this.end + 4);
    this.rows = { filtered, filteredWords: wordsOf(filtered), rowBytes, image };
  }

  get isComplete(): boolean {
    return this.start === this.end;
  }

  get written(): Uint8Array {
    return this.rows.image.subarray(this.rows.rowBytes, this.start);
  }

  write(bytes: Uint8Array): void {
    const { filtered, rowBytes } = this.rows;
    for (let at = 0; at < bytes.length && !this.isComplete;) {
      if (this.filledBytes < 0) {
        this.filter = bytes[at++]!;
        this.filledBytes = 0;
      }
      const part = bytes.subarray(at, at + rowBytes - this.filledBytes);
      filtered.set(part, this.filledBytes);
      at += part.length;
      this.filledBytes += part.length;
      if (this.filledBytes < rowBytes) return;
      unfilterRow(this.filter, this.rows, this.start);
      this.start += rowBytes;
      this.filledBytes = -1;
    }
  }
}

export function* textOfPng(base64: string): Sliced<string> {
  const parts: Uint8Array[] = [];
  for (let at = 0; at < base64.length; at += BASE64_SLICE) {
    parts.push(toByteArray(base64.slice(at, at + BASE64_SLICE)));
    yield;
  }
  const { width, height, packed } = readChunks(joinBytes(parts));
  refuseOversizedText(Math.max(1, width) * Math.max(1, height) * PIXEL_BYTES);
  const writer = new RowWriter(width * PIXEL_BYTES, height);
  const inflater = new Unzlib((bytes) => writer.write(bytes));
  let isSizeChecked = false;
  for (const chunk of packed) {
    for (let at = 0; at < chunk.length && !writer.isComplete; at += PACKED_SLICE_BYTES) {
      yield;
      inflater.push(chunk.subarray(at, at + PACKED_SLICE_BYTES));
      if (isSizeChecked || writer.written.length < START_BYTES) continue;
      isSizeChecked = true;
      refuseOversizedStart(strFromU8(writer.written.subarray(0, START_BYTES), true));
    }
  }
  if (!writer.isComplete) inflater.push(new Uint8Array(), true);
  if (!writer.isComplete) throw new Error('The PNG ends early');
  yield;
  return strFromU8(writer.written);
}
