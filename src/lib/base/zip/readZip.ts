import { Inflate, strFromU8 } from 'fflate';

import { METHODS, SEE_ZIP64, SIGNATURES, ZIP64_EXTRA_ID } from './layout';
import { crc32 } from '../bytes/crc32';
import type { IncomingFile } from '../files';

/** The end record, its longest comment, and the ZIP64 records before it. */
const TAIL_BYTES = 22 + 0xffff + 76;
/** Of an entry in the list, before its name. */
const ENTRY_BYTES = 46;
const MOST_DEFLATE_GROWTH = 1032;
/** So that a false size is noticed within a few megabytes. */
const INFLATE_STEP_BYTES = 4096;
const READ_AHEAD_BYTES = 2 * 1024 ** 2;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  path: string;
  byteCount: number;
  packedByteCount: number;
  offset: number;
  method: number;
  checksum: number;
}

export function damagedZipError(detail: string, cause?: unknown): Error {
  return new Error(`This archive is damaged: ${detail}. Copy it again from where it came.`, {
    cause,
  });
}

function numberAt(bytes: Uint8Array, at: number, byteCount: 2 | 4 | 8): number {
  if (at < 0 || at + byteCount > bytes.length) throw damagedZipError('it is cut short');
  return bytes.subarray(at, at + byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
}

async function readPart(file: IncomingFile, start: number, length: number): Promise<Uint8Array> {
  if (start + length > file.byteCount) throw damagedZipError('it is cut short');
  return file.read(start, start + length);
}

/** For reading entries in their order. Each read of a picked file is a call to another process. */
export function readingAhead(file: IncomingFile): IncomingFile {
  let held: { start: number; bytes: Uint8Array } = { start: 0, bytes: new Uint8Array() };
  return {
    byteCount: file.byteCount,
    async read(start = 0, end = file.byteCount) {
      if (start < held.start || end > held.start + held.bytes.length) {
        const aheadEnd = Math.min(file.byteCount, Math.max(end, start + READ_AHEAD_BYTES));
        held = { start, bytes: await file.read(start, aheadEnd) };
      }
      return held.bytes.subarray(start - held.start, end - held.start);
    },
  };
}

export async function isZip(file: IncomingFile): Promise<boolean> {
  const [first, second] = await file.read(0, Math.min(2, file.byteCount));
  return first === 0x50 && second === 0x4b;
}

async function findList(file: IncomingFile): Promise<{ start: number; end: number }> {
  const tail = await file.read(Math.max(0, file.byteCount - TAIL_BYTES), file.byteCount);
  let end = tail.length - 22;
  while (numberAt(tail, end, 4) !== SIGNATURES.end) end--;
  const isZip64 = end >= 76 && numberAt(tail, end - 20, 4) === SIGNATURES.locator64;
  const size = isZip64 ? numberAt(tail, end - 36, 8) : numberAt(tail, end + 12, 4);
  const start = isZip64 ? numberAt(tail, end - 28, 8) : numberAt(tail, end + 16, 4);
  return { start, end: start + size };
}

/** Gives each of an entry's three large numbers in turn, from its ZIP64 field where it is there. */
function widener(extra: Uint8Array): (short: number) => number {
  let at = 0;
  return (short) => {
    if (short !== SEE_ZIP64) return short;
    if (at === 0) {
      while (numberAt(extra, at, 2) !== ZIP64_EXTRA_ID) at += 4 + numberAt(extra, at + 2, 2);
      at += 4;
    } else at += 8;
    return numberAt(extra, at, 8);
  };
}

/** Reads the end of the archive alone. Sizes are as it claims them, and `readZipEntry` holds it to them. */
export async function listZip(file: IncomingFile): Promise<ZipEntry[]> {
  const list = await findList(file);
  const ahead = readingAhead(file);
  const entries: ZipEntry[] = [];
  for (let start = list.start; start < list.end;) {
    const fixed = await readPart(ahead, start, ENTRY_BYTES);
    const field = (at: number, byteCount: 2 | 4): number => numberAt(fixed, at, byteCount);
    if (field(0, 4) !== SIGNATURES.entry) throw damagedZipError('its list of files is unreadable');
    if (field(8, 2) & ENCRYPTED_FLAG) throw new Error('An archive with a password cannot be read.');
    const nameLength = field(28, 2);
    const rest = await readPart(ahead, start + ENTRY_BYTES, nameLength + field(30, 2));
    const widen = widener(rest.subarray(nameLength));
    entries.push({
      // Some Windows tools write their own separator.
      path: strFromU8(rest.subarray(0, nameLength)).replace(/\\/g, '/'),
      byteCount: widen(field(24, 4)),
      packedByteCount: widen(field(20, 4)),
      offset: widen(field(42, 4)),
      method: field(10, 2),
      checksum: field(16, 4),
    });
    start += ENTRY_BYTES + rest.length + field(32, 2);
  }
  return entries;
}

function inflate(packed: Uint8Array, { path, byteCount }: ZipEntry): Uint8Array {
  const bytes = new Uint8Array(Math.min(byteCount, packed.length * MOST_DEFLATE_GROWTH));
  let filled = 0;
  const inflater = new Inflate((part) => {
    // Throws past the end.
    bytes.set(part, filled);
    filled += part.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP_BYTES) {
      const end = at + INFLATE_STEP_BYTES;
      inflater.push(packed.subarray(at, end), end >= packed.length);
    }
  } catch (cause) {
    throw damagedZipError(`${path} cannot be unpacked`, cause);
  }
  return bytes;
}

export async function readZipEntry(file: IncomingFile, entry: ZipEntry): Promise<Uint8Array> {
  const { path, offset, method } = entry;
  if (method !== METHODS.stored && method !== METHODS.deflated) {
    throw new Error(`${path} is packed in a way that cannot be read. Use plain ZIP (Deflate).`);
  }
  const header = await readPart(file, offset, 30);
  const start = offset + 30 + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  const packed = await readPart(file, start, entry.packedByteCount);
  const bytes = method === METHODS.stored ? packed : inflate(packed, entry);
  if (bytes.length !== entry.byteCount || crc32(bytes) !== entry.checksum) {
    throw damagedZipError(`${path} is not as it was written`);
  }
  return bytes;
}
