/*
 * A grid as a file: one line of JSON, then a zlib stream of byte pairs, each a cell's value and how
 * many more times it repeats. Pairs are a thirtieth of the cells, so packing them is that much quicker.
 */
import { strFromU8, strToU8, Unzlib, Zlib } from 'fflate';
import { z } from 'zod';

import type { Grid } from './grid';
import { crc32 } from '../base/bytes/crc32';
import { endOfRun, joinBytes, wordsOf } from '../base/bytes/words';
import type { Sliced } from '../base/time/slices';
import { LIMITS } from '../model/limits';

const FORMAT = 'robot-navigation-control/map';
const VERSION = 1;
const NEWLINE = 0x0a;
const LONGEST_RUN = 256;
const PAIR_SLICE_BYTES = 4096;
const PACKED_SLICE_BYTES = 2048;
const DAMAGED = "This map's file is damaged.";

const versionSchema = z.object({ format: z.literal(FORMAT), version: z.number() });

const headerSchema = z
  .object({
    width: z.number().int().positive(),
    height: z.number().int().positive(),
    resolution: z.number().positive(),
    origin: z.object({ x: z.number(), y: z.number(), theta: z.number(), frame: z.string() }),
    checksum: z.number(),
  })
  .refine(({ width, height }) => width * height <= LIMITS.gridCells);

function pairsFrom(
  cells: Int8Array,
  words: Int32Array,
  start: number,
): { pairs: Uint8Array; end: number } {
  const pairs = new Uint8Array(PAIR_SLICE_BYTES);
  let at = start;
  let length = 0;
  while (at < cells.length && length < PAIR_SLICE_BYTES) {
    const value = cells[at]!;
    const end = endOfRun(cells, words, value, at + 1, Math.min(cells.length, at + LONGEST_RUN));
    pairs[length++] = value;
    pairs[length++] = end - at - 1;
    at = end;
  }
  return { pairs: pairs.subarray(0, length), end: at };
}

export function* packGrid({ width, height, resolution, origin, cells }: Grid): Sliced<Uint8Array> {
  const parts: Uint8Array[] = [];
  const deflater = new Zlib({ level: 3 }, (part) => parts.push(part));
  const words = wordsOf(cells);
  for (let at = 0; at < cells.length;) {
    const { pairs, end } = pairsFrom(cells, words, at);
    deflater.push(pairs, end === cells.length);
    // Left to itself it would save up its work, and do it all in one long slice.
    if (end < cells.length) deflater.flush();
    at = end;
    yield;
  }
  const packed = joinBytes(parts);
  const header = { format: FORMAT, version: VERSION, width, height, resolution, origin };
  return joinBytes([
    strToU8(`${JSON.stringify({ ...header, checksum: crc32(packed) })}\n`),
    packed,
  ]);
}

function readHeader(line: Uint8Array): z.output<typeof headerSchema> {
  let header: unknown;
  try {
    header = JSON.parse(strFromU8(line));
  } catch {
    throw new Error(DAMAGED);
  }
  const version = versionSchema.safeParse(header).data?.version;
  if (version !== undefined && version > VERSION) {
    throw new Error('This map was saved by a newer version of the app. Update the app to open it.');
  }
  const known = version === VERSION ? headerSchema.safeParse(header).data : undefined;
  if (!known) throw new Error(DAMAGED);
  return known;
}

/** Throws, in words for the user, where the file is damaged or from a newer version. */
export function* unpackGrid(file: Uint8Array): Sliced<Grid> {
  const lineEnd = Math.max(0, file.indexOf(NEWLINE));
  const { checksum, ...info } = readHeader(file.subarray(0, lineEnd));
  const packed = file.subarray(lineEnd + 1);
  if (crc32(packed) !== checksum) throw new Error(DAMAGED);
  const cells = new Int8Array(info.width * info.height);
  let filled = 0;
  let value: number | null = null;
  const inflater = new Unzlib((bytes) => {
    for (let at = 0; at < bytes.length; at++) {
      if (value === null) value = bytes[at]!;
      else {
        cells.fill(value, filled, (filled += bytes[at]! + 1));
        value = null;
      }
    }
  });
  for (let at = 0; at < packed.length && filled <= cells.length; at += PACKED_SLICE_BYTES) {
    const end = at + PACKED_SLICE_BYTES;
    inflater.push(packed.subarray(at, end), end >= packed.length);
    yield;
  }
  if (filled !== cells.length) throw new Error(DAMAGED);
  return { ...info, cells };
}
