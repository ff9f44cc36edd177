/*
 * A JPEG that has lost its end still opens, grey below the cut, and may even have an end marker. So
 * its codes are walked, without making pixels, to see that every block is there (ITU-T T.81, F.2.2).
 */
import { toByteArray } from 'base64-js';

import { joinBytes } from '../base/bytes/words';
import type { Sliced } from '../base/time/slices';

const MARKERS = { huffmanTables: 0xc4, restartInterval: 0xdd, scan: 0xda, end: 0xd9 };
const SEQUENTIAL_FRAMES = [0xc0, 0xc1];
const END = Uint8Array.of(0xff, MARKERS.end);
const BLOCKS_PER_SLICE = 200;
/** Padding can be megabytes long. */
const BYTES_PER_SLICE = 32_768;

/** The segment with the tables of T.81's annex K, which Motion JPEG takes for granted. */
const USUAL_TABLES = toByteArray(
  '/8QBogAAAQUBAQEBAQEAAAAAAAAAAAECAwQFBgcICQoLEAACAQMDAgQDBQUEBAAAAX0BAgMABBEFEiExQQYTUWEHInEU' +
    'MoGRoQgjQrHBFVLR8CQzYnKCCQoWFxgZGiUmJygpKjQ1Njc4OTpDREVGR0hJSlNUVVZXWFlaY2RlZmdoaWpzdHV2d3h5' +
    'eoOEhYaHiImKkpOUlZaXmJmaoqOkpaanqKmqsrO0tba3uLm6wsPExcbHyMnK0tPU1dbX2Nna4eLj5OXm5+jp6vHy8/T1' +
    '9vf4+foBAAMBAQEBAQEBAQEAAAAAAAABAgMEBQYHCAkKCxEAAgECBAQDBAcFBAQAAQJ3AAECAxEEBSExBhJBUQdhcRMi' +
    'MoEIFEKRobHBCSMzUvAVYnLRChYkNOEl8RcYGRomJygpKjU2Nzg5OkNERUZHSElKU1RVVldYWVpjZGVmZ2hpanN0dXZ3' +
    'eHl6goOEhYaHiImKkpOUlZaXmJmaoqOkpaanqKmqsrO0tba3uLm6wsPExcbHyMnK0tPU1dbX2Nna4uPk5ebn6Onq8vP0' +
    '9fb3+Pn6',
);

const wordAt = (bytes: Uint8Array, at: number): number => (bytes[at]! << 8) | bytes[at + 1]!;

/** For the next 16 bits: the length of their code times 256, plus its symbol. 0 is no code. */
type HuffmanTable = Uint16Array;

function readTables(segment: Uint8Array, tables: Map<number, HuffmanTable>): void {
  for (let at = 4; at + 17 <= segment.length;) {
    const table = new Uint16Array(1 << 16);
    tables.set(segment[at]!, table);
    const counts = segment.subarray(at + 1, (at += 17));
    let start = 0;
    counts.forEach((count, index) => {
      for (const symbol of segment.subarray(at, (at += count))) {
        table.fill(((index + 1) << 8) | symbol, start, (start += 1 << (15 - index)));
      }
    });
  }
}

interface Block {
  dc: HuffmanTable;
  ac: HuffmanTable;
}

/** The blocks of one coded unit, and how many units there are. Null for any other than a single scan. */
function layOut(
  frame: Uint8Array,
  scan: Uint8Array,
  tables: Map<number, HuffmanTable>,
): { blocks: Block[]; unitCount: number } | null {
  const componentCount = frame[9]!;
  if (scan[4] !== componentCount) return null;
  const blocks: Block[] = [];
  let [unitWidth, unitHeight] = [8, 8];
  for (let index = 0; index < componentCount; index++) {
    const sampling = componentCount === 1 ? 0x11 : frame[11 + 3 * index]!;
    const [across, down] = [sampling >> 4, sampling & 15];
    [unitWidth, unitHeight] = [Math.max(unitWidth, 8 * across), Math.max(unitHeight, 8 * down)];
    const selectors = scan[6 + 2 * index]!;
    const none = new Uint16Array();
    const block = {
      dc: tables.get(selectors >> 4) ?? none,
      ac: tables.get(16 | (selectors & 15)) ?? none,
    };
    blocks.push(...Array<Block>(across * down).fill(block));
  }
  return {
    blocks,
    unitCount: Math.ceil(wordAt(frame, 7) / unitWidth) * Math.ceil(wordAt(frame, 5) / unitHeight),
  };
}

/** Where the next marker starts, or else the end of the bytes. */
function* nextMarker(bytes: Uint8Array, from: number): Sliced<number> {
  for (let start = from; start < bytes.length; start += BYTES_PER_SLICE) {
    const upToEnd = bytes.subarray(0, start + BYTES_PER_SLICE);
    for (let at = upToEnd.indexOf(0xff, start); at >= 0; at = upToEnd.indexOf(0xff, at + 1)) {
      if (bytes[at + 1] !== 0 && bytes[at + 1] !== 0xff) return at;
    }
    yield;
  }
  return bytes.length;
}

/** How many of the bytes these units take. Null where they run out first. */
function* walkUnits(
  coded: Uint8Array,
  blocks: readonly Block[],
  unitCount: number,
): Sliced<number | null> {
  let [at, bits, bitCount] = [0, 0, 0];
  for (let index = 0; index < unitCount * blocks.length; index++) {
    const { dc, ac } = blocks[index % blocks.length]!;
    for (let coefficient = 0, table = dc; coefficient < 64; table = ac) {
      for (; bitCount < 16; bitCount += 8) {
        const byte = coded[at] ?? 0;
        at += byte === 0xff ? 2 : 1;
        bits = ((bits & 0xffff) << 8) | byte;
      }
      const entry = table[(bits >> (bitCount - 16)) & 0xffff];
      if (!entry) return null;
      bitCount -= (entry >> 8) + (entry & 15);
      const isEndOfBlock = coefficient > 0 && (entry & 0xff) === 0;
      coefficient = isEndOfBlock ? 64 : coefficient + ((entry >> 4) & 15) + 1;
    }
    if (at > coded.length + 4) return null;
    if (index % BLOCKS_PER_SLICE === 0) yield;
  }
  return bytesUsed(coded, at, bitCount);
}

/** Settles the bits that were read ahead, or skipped without being read. */
function bytesUsed(coded: Uint8Array, readTo: number, bitsLeft: number): number | null {
  let at = readTo;
  for (let bits = bitsLeft; bits < 0; bits += 8) at += coded[at] === 0xff ? 2 : 1;
  for (let bits = bitsLeft; bits >= 8; bits -= 8) at -= coded[at - 2] === 0xff ? 2 : 1;
  return at <= coded.length ? at : null;
}

function* withoutZerosAtEnd(bytes: Uint8Array): Sliced<Uint8Array> {
  let end = bytes.length;
  while (bytes[end - 1] === 0 && bytes[end - 2] !== 0xff) {
    if (--end % BYTES_PER_SLICE === 0) yield;
  }
  return bytes.subarray(0, end);
}

/** The pieces of a scan, without what a camera has put before its markers. */
function* walkScan(
  rest: Uint8Array,
  blocks: Block[],
  unitCount: number,
  interval: number,
): Sliced<Uint8Array[] | null> {
  const pieces: Uint8Array[] = [];
  for (let at = 0, done = 0; done < unitCount; done += interval) {
    const end = yield* nextMarker(rest, at);
    const coded = rest.subarray(at, end);
    const used = yield* walkUnits(coded, blocks, Math.min(interval, unitCount - done));
    // Zeros are valid codes, so those that pad a cut frame would pass for its second half.
    const isPadded = used !== coded.length || end === rest.length;
    if (used === null || (isPadded && used > (yield* withoutZerosAtEnd(coded)).length + 1))
      return null;
    // Some encoders fill a whole last byte with ones, which every decoder takes.
    const isFilled = coded.length === used + 2 && wordAt(coded, used) === 0xff00;
    pieces.push(isFilled ? coded : coded.subarray(0, used));
    if (done + interval >= unitCount) break;
    if (rest[end + 1] !== 0xd0 + ((done / interval) % 8)) return null;
    pieces.push(rest.subarray(end, (at = end + 2)));
  }
  return pieces;
}

/** What follows a proper end, such as a preview, is the camera's own, unless it is only padding. */
function* endingOf(tail: Uint8Array): Sliced<Uint8Array> {
  const hasTrailer =
    wordAt(tail, 0) === wordAt(END, 0) && (yield* withoutZerosAtEnd(tail)).length > END.length;
  return hasTrailer ? tail : END;
}

/**
 * The same picture as any decoder takes it: with the tables and the end that USB cameras leave out,
 * and without their padding. A sound JPEG comes back as it is. Null where some of it is missing.
 */
export function* wholeJpeg(bytes: Uint8Array): Sliced<Uint8Array | null> {
  const head = [bytes.subarray(0, 2)];
  const tables = new Map<number, HuffmanTable>();
  let [at, marker, interval] = [2, 0, 0];
  let frame: Uint8Array | undefined;
  while (marker !== MARKERS.scan) {
    const start = yield* nextMarker(bytes, at);
    at = start + 2 + wordAt(bytes, start + 2);
    if (at > bytes.length) return null;
    const segment = bytes.subarray(start, at);
    marker = segment[1]!;
    if (SEQUENTIAL_FRAMES.includes(marker)) frame = segment;
    if (marker === MARKERS.restartInterval) interval = wordAt(segment, 4);
    if (marker === MARKERS.huffmanTables) readTables(segment, tables);
    if (marker === MARKERS.scan && tables.size === 0) {
      readTables(USUAL_TABLES, tables);
      head.push(USUAL_TABLES);
    }
    head.push(segment);
    yield;
  }

  const rest = bytes.subarray(at);
  const layout = frame && layOut(frame, head.at(-1)!, tables);
  if (!layout) {
    // No camera sends several scans, so for those the end marker has to do.
    const trimmed = yield* withoutZerosAtEnd(rest);
    return wordAt(trimmed, trimmed.length - 2) === wordAt(END, 0)
      ? joinBytes([...head, trimmed])
      : null;
  }
  const { blocks, unitCount } = layout;
  const scan = unitCount > 0 && (yield* walkScan(rest, blocks, unitCount, interval || unitCount));
  if (!scan) return null;
  const last = scan.at(-1)!;
  const tail = rest.subarray(last.byteOffset - rest.byteOffset + last.length);
  return joinBytes([...head, ...scan, yield* endingOf(tail)]);
}
