/* What cheap cameras and their drivers do to a frame. */
import { formatOf } from './frameNote';
import { joinBytes } from '../../base/bytes/words';
import type { Fault } from '../faults';

const HUFFMAN_TABLES = 0xc4;
const START_OF_SCAN = 0xda;
const PADDING_BYTES = 4096;

function withoutHuffmanTables(jpeg: Uint8Array): Uint8Array {
  const kept = [jpeg.subarray(0, 2)];
  let at = 2;
  while (at + 3 < jpeg.length && jpeg[at + 1] !== START_OF_SCAN) {
    const end = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    if (jpeg[at + 1] !== HUFFMAN_TABLES) kept.push(jpeg.subarray(at, end));
    at = end;
  }
  return joinBytes([...kept, jpeg.subarray(at)]);
}

export function damaged(frame: Uint8Array, faults: Set<Fault>): Uint8Array {
  const losesTables = faults.has('no-huffman-tables') && formatOf(frame) === 'jpeg';
  const made = losesTables ? withoutHuffmanTables(frame) : frame;
  const sent = faults.has('cut-frames') ? made.subarray(0, made.length >> 1) : made;
  return faults.has('padded-frames') ? joinBytes([sent, new Uint8Array(PADDING_BYTES)]) : sent;
}
