import { deflateSync, strToU8 } from 'fflate';

import { METHODS, SEE_ZIP64, SIGNATURES, ZIP64_EXTRA_ID } from './layout';
import { crc32 } from '../bytes/crc32';
import { joinBytes } from '../bytes/words';
import { clamp } from '../geometry/pose';

/** A reader may take an archive that unpacks to more than this many times its size for a bomb. */
export const MOST_ZIP_GROWTH = 200;

const ZIP64_VERSION = 45;
/** `unzip` garbles the UTF-8 name of an entry that says it was made on DOS. */
const MADE_ON_UNIX = (3 << 8) | ZIP64_VERSION;
const UNIX_FILE_MODE = 0o100644 * 2 ** 16;
const UTF8_NAME_FLAG = 0x800;
const DATE_RANGE = [Date.UTC(1980, 0, 2), Date.UTC(2099, 0, 1)] as const;
const ENTRIES_PER_BLOCK = 500;

type Field = readonly [byteCount: 2 | 4 | 8, value: number];

function pack(...fields: Field[]): Uint8Array {
  const bytes: number[] = [];
  for (const [byteCount, value] of fields) {
    for (let at = 0; at < byteCount; at++) bytes.push(Math.floor(value / 256 ** at) % 256);
  }
  return Uint8Array.from(bytes);
}

function dosTime(at: number): Field[] {
  const date = new Date(clamp(at, ...DATE_RANGE));
  return [
    [2, (date.getHours() << 11) | (date.getMinutes() << 5) | (date.getSeconds() >> 1)],
    [2, ((date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate()],
  ];
}

function endRecords(count: number, start: number, end: number): Uint8Array {
  const size = end - start;
  const needsZip64 = count >= 0xffff || start >= SEE_ZIP64;
  const shortCount = Math.min(count, 0xffff);
  // prettier-ignore
  const zip64: Field[] = [
    [4, SIGNATURES.end64], [8, 44], [2, MADE_ON_UNIX], [2, ZIP64_VERSION], [8, 0],
    [8, count], [8, count], [8, size], [8, start],
    [4, SIGNATURES.locator64], [4, 0], [8, end], [4, 1],
  ];
  // prettier-ignore
  return pack(
    ...(needsZip64 ? zip64 : []),
    [4, SIGNATURES.end], [4, 0], [2, shortCount], [2, shortCount],
    [4, size], [4, Math.min(start, SEE_ZIP64)], [2, 0],
  );
}

export interface ZipWriter {
  /** Photos are compressed already, and text is worth compressing. */
  add(path: string, bytes: Uint8Array, options: { at: number; isText?: boolean }): Promise<void>;
  end(): Promise<void>;
}

/** Holds one file at a time, and about 100 bytes for each that has gone before. */
export function writeZip(append: (bytes: Uint8Array) => Promise<void>): ZipWriter {
  const blocks: Uint8Array[] = [];
  const entries: Uint8Array[] = [];
  let count = 0;
  let offset = 0;

  function put(bytes: Uint8Array): Promise<void> {
    offset += bytes.length;
    return append(bytes);
  }

  return {
    async add(path, bytes, { at, isText }) {
      const name = strToU8(path);
      const deflated = isText ? deflateSync(bytes, { level: 3 }) : null;
      const body = deflated && deflated.length * MOST_ZIP_GROWTH > bytes.length ? deflated : bytes;
      const isFar = offset >= SEE_ZIP64;
      const extra = isFar ? pack([2, ZIP64_EXTRA_ID], [2, 8], [8, offset]) : pack();
      // prettier-ignore
      const shared: Field[] = [
        [2, isFar ? ZIP64_VERSION : 20], [2, UTF8_NAME_FLAG],
        [2, body === bytes ? METHODS.stored : METHODS.deflated], ...dosTime(at),
        [4, crc32(bytes)], [4, body.length], [4, bytes.length], [2, name.length],
      ];
      // prettier-ignore
      const entry = pack(
        [4, SIGNATURES.entry], [2, MADE_ON_UNIX], ...shared, [2, extra.length],
        [2, 0], [2, 0], [2, 0], [4, UNIX_FILE_MODE], [4, Math.min(offset, SEE_ZIP64)],
      );
      entries.push(joinBytes([entry, name, extra]));
      if (++count % ENTRIES_PER_BLOCK === 0) blocks.push(joinBytes(entries.splice(0)));
      await put(joinBytes([pack([4, SIGNATURES.file], ...shared, [2, 0]), name]));
      await put(body);
    },
    async end() {
      const start = offset;
      for (const block of [...blocks, joinBytes(entries)]) await put(block);
      await put(endRecords(count, start, offset));
    },
  };
}
