import { wordsOf } from './words';

/** What a byte adds to the checksum when this many bytes, itself included, are taken in one step. */
const tableFor = (byteCount: number): Int32Array =>
  Int32Array.from({ length: 256 }, (_, byte) => {
    let remainder = byte;
    for (let bit = 0; bit < byteCount * 8; bit++) {
      remainder = (remainder >>> 1) ^ (remainder & 1 ? 0xedb88320 : 0);
    }
    return remainder;
  });

const TABLES = [tableFor(4), tableFor(3), tableFor(2), tableFor(1)] as const;

/** PNG's checksum, which fflate uses and does not export. */
export function crc32(bytes: Uint8Array): number {
  const [first, second, third, last] = TABLES;
  const words = wordsOf(bytes);
  const wordCount = words.length;
  let crc = -1;
  for (let word = 0; word < wordCount; word++) {
    crc ^= words[word]!;
    crc =
      first[crc & 0xff]! ^
      second[(crc >> 8) & 0xff]! ^
      third[(crc >> 16) & 0xff]! ^
      last[crc >>> 24]!;
  }
  for (const byte of bytes.subarray(wordCount * 4)) crc = last[(crc ^ byte) & 0xff]! ^ (crc >>> 8);
  return ~crc >>> 0;
}
